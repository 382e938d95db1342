import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

const MIN_COLUMN_WIDTH = 320;

/** Lays each child out as a column: side by side where they fit, and otherwise stacked. */
export function Columns({ children }) {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: spacing.lg },
});
