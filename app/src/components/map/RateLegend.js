import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { mapColors } from '../../theme/mapColors';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';
import { AppText } from '../AppText';

/** The color scale of a rate layer; `minRate` and `maxRate` are in the metric `unit`. */
export function RateLegend({ minRate, maxRate, unit, title, isInline, style }) {
  const { t } = useTranslation('map');
  const { formatValue, getUnitLabel } = useFormatters();
  const styles = useStyles();
  const [min, max] = [minRate, maxRate].map((rate) => formatValue(rate, unit));
  const unitLabel = unit ? getUnitLabel(unit) : '';
  const scale = mapColors.rateScale;
  const colors = maxRate > minRate ? [...scale] : [scale[Math.floor(scale.length / 2)]];
  if (minRate === 0) colors.unshift(mapColors.zeroRate);
  const textProps = { variant: 'small', maxFontSizeMultiplier: 1.2, numberOfLines: 1 };
  const scaleBar = (
    <View style={[styles.scale, isInline && styles.inlineScale]}>
      {colors.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.step, { backgroundColor }]} />
      ))}
    </View>
  );
  const unitText = (
    <AppText {...textProps} color="muted">
      {unitLabel}
    </AppText>
  );
  return (
    <View
      accessible
      aria-label={t('rateLegend', { min, max, unit: unitLabel })}
      role="img"
      style={[styles.legend, isInline && styles.inline, style]}
    >
      {title ? <AppText {...textProps}>{title}</AppText> : null}
      {!isInline && scaleBar}
      <View style={styles.labels}>
        <AppText {...textProps}>{min}</AppText>
        {isInline ? scaleBar : unitText}
        <AppText {...textProps}>{max}</AppText>
        {isInline && unitText}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    minWidth: 148,
    gap: 3,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  scale: { height: 8, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  inline: { minWidth: 0, paddingVertical: spacing.xs },
  inlineScale: { width: 54 },
  step: { flex: 1 },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
