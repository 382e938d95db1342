import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { clamp } from '../../../domain/clamp';
import { useServiceState } from '../../../stores/servicesContext';
import { useRunLayout } from '../useRunLayout';
import { RatePanel } from './RatePanel';

const MIN_PANEL_HEIGHT = 72;
const MAX_PANEL_HEIGHT = { phone: 104, tablet: 136 };
const TWO_COLUMN_MIN_WIDTH = 400;

/** Stacks the panels while each has room, else pairs them; beyond that the list scrolls. */
function computePanelSize({ width, height }, panelCount, gap, maxHeight) {
  const computeCellLength = (length, count) => (length - gap * (count - 1)) / count;
  const isPaired =
    panelCount > 1 &&
    (width >= TWO_COLUMN_MIN_WIDTH || computeCellLength(height, panelCount) < MIN_PANEL_HEIGHT);
  const columnCount = isPaired ? 2 : 1;
  const rowHeight = computeCellLength(height, Math.ceil(panelCount / columnCount));
  return {
    width: Math.floor(computeCellLength(width, columnCount)),
    height: Math.floor(clamp(rowHeight, MIN_PANEL_HEIGHT, maxHeight)),
  };
}

/** Returns the ids of the products whose rates are controlled. */
export function useProductIds() {
  return useServiceState(
    'control',
    useShallow(({ rates }) => rates.map(({ productId }) => productId)),
  );
}

/** One panel per product, sized to fill the space given by `style`. */
export function RatePanels({ onPressProduct, style }) {
  const { gap, isTablet } = useRunLayout();
  const productIds = useProductIds();
  const [space, setSpace] = useState(null);
  const maxHeight = MAX_PANEL_HEIGHT[isTablet ? 'tablet' : 'phone'];
  const size = space && computePanelSize(space, productIds.length, gap, maxHeight);
  return (
    <View
      style={[styles.space, style]}
      testID="rate-panels"
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {size && productIds.length > 0 && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.grid, { gap }]}
          style={styles.scroll}
        >
          {productIds.map((productId) => (
            <RatePanel key={productId} productId={productId} {...size} onPress={onPressProduct} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { pointerEvents: 'box-none' },
  scroll: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
