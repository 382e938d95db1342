import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';

const TWO_COLUMN_MIN_WIDTH = 760;
const MIN_HEADER_HEIGHT = 68;
const CELL_PADDING = 5;
/** A batch renders in one piece, on the thread of the control loop. */
const BATCH_ROW_COUNT = 2;

/**
 * A virtualized list of cards, in two columns when the window is wide for its text size. The first
 * render holds only the rows that fill the window at `minCardHeight`.
 */
export function CardList({ items, renderCard, minCardHeight, header, empty }) {
  const { width, height, fontScale } = useWindowDimensions();
  const columnCount = width >= TWO_COLUMN_MIN_WIDTH * Math.max(1, fontScale) ? 2 : 1;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];
  return (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      initialNumToRender={Math.max(
        1,
        Math.ceil((height - MIN_HEADER_HEIGHT) / (minCardHeight + 2 * CELL_PADDING)),
      )}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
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
  content: {
    flexGrow: 1,
    padding: spacing.lg - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  cell: { padding: CELL_PADDING },
});
