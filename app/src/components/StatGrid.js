import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

/** Shows `stats` (`[{label, value}]`) side by side, wrapping when they do not fit. */
export function StatGrid({ stats, minColumnWidth = 90 }) {
  const flexBasis = minColumnWidth * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={[styles.stat, { flexBasis }]}>
          <AppText variant="small" color="muted">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
