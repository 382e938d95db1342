import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { KMH_PER_MPS } from '../../../domain/units/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { DelayDiagram, OverlapDiagram } from '../drawings/SwitchingDiagrams';
import { EditorCard } from './EditorCard';
import { NumberField } from './NumberFields';
import { usePreview } from './usePreview';

const EXAMPLE_SPEED_KMH = 12;

function DelayCard({ edge, delayS, source }) {
  const { t } = useTranslation('implements');
  const { formatQuantity } = useFormatters();
  const distance = formatQuantity((delayS * EXAMPLE_SPEED_KMH) / KMH_PER_MPS, 'm', 1);
  const explanation = t(`delays.${edge}.example`, {
    distance,
    speed: formatQuantity(EXAMPLE_SPEED_KMH, 'km/h', 0),
  });
  return (
    <EditorCard title={t(`delays.${edge}.title`)}>
      <NumberField
        name={`${edge}DelayS`}
        label={t(`delays.${edge}.label`)}
        hint={t(`delays.sources.${source}`)}
      />
      <DelayDiagram edge={edge} delayS={delayS} distanceText={distance} label={explanation} />
      <AppText variant="caption" color="muted">
        {`${explanation} ${t(`delays.${edge}.advice`)}`}
      </AppText>
    </EditorCard>
  );
}

/** The two delays and the overlap, each with a diagram that follows what is typed. */
export function SwitchingCards({ implementForm }) {
  const { t } = useTranslation('implements');
  const { formatPercent } = useFormatters();
  const preview = usePreview(implementForm);
  const overlapText = formatPercent(preview.overlapPct / 100);
  const overlapExplanation =
    preview.overlapPct === 100
      ? t('overlap.whole')
      : t('overlap.example', { percent: overlapText });
  return (
    <>
      <DelayCard edge="on" delayS={preview.onDelayS} source={preview.onDelaySource} />
      <DelayCard edge="off" delayS={preview.offDelayS} source={preview.offDelaySource} />
      <EditorCard title={t('overlap.title')}>
        <NumberField name="overlapPct" label={t('overlap.label')} />
        <OverlapDiagram
          overlapPct={preview.overlapPct}
          overlapText={overlapText}
          label={overlapExplanation}
        />
        <AppText variant="caption" color="muted">
          {`${overlapExplanation} ${t('overlap.advice')}`}
        </AppText>
        <NumberField
          name="boundaryToleranceM"
          label={t('overlap.tolerance')}
          hint={t('overlap.toleranceHelp')}
        />
      </EditorCard>
    </>
  );
}
