import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { mapColors } from '../../theme/mapColors';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';
import { AppText } from '../AppText';

/** The color scale of a rate layer; `minRate` and `maxRate` are in the metric `unit`. */
export function RateLegend({ minRate, maxRate, unit, title, style }) {
  const { t } = useTranslation('map');
  const { formatValue, getUnitLabel } = useFormatters();
  const styles = useStyles();
  const [min, max] = [minRate, maxRate].map((rate) => formatValue(rate, unit));
  const unitLabel = unit ? getUnitLabel(unit) : '';
  const scale = mapColors.rateScale;
  const colors = maxRate > minRate ? [...scale] : [scale[Math.floor(scale.length / 2)]];
  if (minRate === 0) colors.unshift(mapColors.zeroRate);
  const textProps = { variant: 'small', maxFontSizeMultiplier: 1.2, numberOfLines: 1 };
  return (
    <View
      accessible
      aria-label={t('rateLegend', { min, max, unit: unitLabel })}
      role="img"
      style={[styles.legend, style]}
    >
      {title ? <AppText {...textProps}>{title}</AppText> : null}
      <View style={styles.scale}>
        {colors.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.step, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.labels}>
        <AppText {...textProps}>{min}</AppText>
        <AppText {...textProps} color="muted">
          {unitLabel}
        </AppText>
        <AppText {...textProps}>{max}</AppText>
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
  step: { flex: 1 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
}));
