import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';

const TWO_COLUMN_MIN_WIDTH = 760;
const FIRST_ROW_COUNT = 6;

/** A virtualized list of cards, in two columns when the window is wide for its text size. */
export function CardList({ items, renderCard, header, empty }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= TWO_COLUMN_MIN_WIDTH * Math.max(1, fontScale) ? 2 : 1;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];
  return (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      initialNumToRender={FIRST_ROW_COUNT}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.cell}
      ListEmptyComponent={empty}
      renderItem={({ item }) => <View style={cellStyle}>{renderCard(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg - 5, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cell: { padding: 5 },
});
