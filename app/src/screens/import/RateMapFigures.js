import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components/InlineNotice';
import { StatGrid } from '../../components/StatGrid';
import { TOTAL_UNIT_BY_RATE_UNIT } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useRateMapAssessment } from './useRateMapAssessment';

const MIN_ZONED_FRACTION = 0.5;
const PENDING_VALUE = '…';

/** What one entry of listDraftRateMaps needs and leaves out on its field, with a warning if it misses. */
export function RateMapFigures({ entry: { rateMap, unit, defaultRate, targetField } }) {
  const { t } = useTranslation('import');
  const { formatArea, formatPercent, formatQuantity } = useFormatters();
  const assessment = useRateMapAssessment({
    rateMap,
    boundary: targetField?.boundary,
    defaultRate,
  });
  if (!targetField) return null;

  function formatTotal() {
    return unit ? formatQuantity(assessment.totalAmount, TOTAL_UNIT_BY_RATE_UNIT[unit]) : '–';
  }

  const stats = [
    { label: t('figures.productNeeded'), value: assessment ? formatTotal() : PENDING_VALUE },
    {
      label: t('figures.unzonedArea'),
      value: assessment ? formatArea(assessment.unzonedAreaHa) : PENDING_VALUE,
    },
  ];
  const zonedPercent = assessment && formatPercent(assessment.zonedFraction);
  return (
    <>
      <StatGrid stats={stats} />
      {assessment?.zonedFraction < MIN_ZONED_FRACTION && (
        <InlineNotice
          tone="warning"
          message={t(
            zonedPercent === formatPercent(0) ? 'figures.missesField' : 'figures.coversLittle',
            {
              name: targetField.name,
              percent: zonedPercent,
            },
          )}
        />
      )}
    </>
  );
}
