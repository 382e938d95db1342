import { useTranslation } from 'react-i18next';

import { computeLineHeadingDeg, computeLineLengthM } from '../../domain/guidance/guidanceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';

const NO_BREAK_SPACE = '\u00A0';
const TENTHS_PER_TURN = 3600;

/** Returns the functions that describe a line to the operator. */
export function useLineTexts() {
  const { t } = useTranslation('guidance');
  const { formatNumber, formatQuantity } = useFormatters();
  const defaultWidthM = useServiceState('guidance', (state) => state.defaultWidthM);

  // Rounding first turns 359.96° into 0.0°.
  const formatHeading = (headingDeg) =>
    `${formatNumber((Math.round(headingDeg * 10) % TENTHS_PER_TURN) / 10, 1)}°`;
  const formatWidth = (widthM) =>
    formatQuantity(widthM ?? defaultWidthM, 'm').replace(' ', NO_BREAK_SPACE);
  const formatLength = (points) => formatQuantity(computeLineLengthM(points), 'm', 0);

  /** A curve is described by its length, a straight line by its heading. */
  const formatShape = ({ kind, points }) =>
    kind === 'curve' ? formatLength(points) : formatHeading(computeLineHeadingDeg(points));

  return {
    formatHeading,
    formatWidth,
    formatLength,
    describeLine: (line) =>
      t('line.summary', { shape: formatShape(line), width: formatWidth(line.widthM) }),
  };
}
