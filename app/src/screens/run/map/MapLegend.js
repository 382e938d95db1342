import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RateLegend } from '../../../components/map/RateLegend';
import { mapColors } from '../../../theme/mapColors';
import { radius, spacing } from '../../../theme/theme';
import { PanelText, RunPanel } from '../RunPanel';
import { useRunLayout } from '../useRunLayout';

const PASS_COUNT_LABELS = ['1', '2', '3+'];

/** Explains the colors of the map layer. Coverage needs none: each section bar shows its color. */
export function MapLegend({ mapLayer: { layer, subject } }) {
  const { t } = useTranslation('run');
  const { isTablet } = useRunLayout();
  if (layer === 'coverage') return null;
  if (layer !== 'passCount') {
    const title = [t(`layers.${layer}`), subject.name].filter(Boolean).join(' · ');
    return (
      <RateLegend
        isInline={!isTablet}
        maxRate={subject.maxRate}
        minRate={subject.minRate}
        style={styles.legend}
        title={isTablet ? title : null}
        unit={subject.unit}
      />
    );
  }
  return (
    <RunPanel style={[styles.legend, styles.passCounts]} testID="pass-count-legend">
      <PanelText color="muted">{t('layers.passes')}</PanelText>
      {PASS_COUNT_LABELS.map((label, index) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: mapColors.passCount[index] }]} />
          <PanelText>{label}</PanelText>
        </View>
      ))}
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'flex-start', maxWidth: 260 },
  passCounts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
