import { StyleSheet, View } from 'react-native';

import { computeWorldSizePx } from '../../../domain/geometry/webMercator';
import { mapColors } from '../../../theme/mapColors';
import { useAppTheme } from '../../../theme/theme';
import { useMapPlane, useMapRegion } from '../mapContext';

const GRID_SPACING_PX = 64;

function listLineIndexes(min, max, spacing) {
  const firstIndex = Math.ceil(min / spacing);
  const lineCount = Math.floor(max / spacing) - firstIndex + 1;
  return Array.from({ length: lineCount }, (_, offset) => firstIndex + offset);
}

/** Draws the plain grid that shows movement where there is no imagery. */
export function GridLayer() {
  const { plane } = useMapPlane();
  const { bounds, rectangle } = useMapRegion();
  const backgroundColor = mapColors.gridLine[useAppTheme().dark ? 'night' : 'day'];
  const [left, top, right, bottom] = rectangle;
  const spacing = GRID_SPACING_PX / computeWorldSizePx(Math.round(plane.zoom));
  const column = { top, width: 1, height: bottom - top, backgroundColor };
  const row = { left, width: right - left, height: 1, backgroundColor };
  return (
    <View style={styles.line} testID="map-grid">
      {listLineIndexes(bounds.minX, bounds.maxX, spacing).map((index) => (
        <View
          key={`column-${index}`}
          style={[
            styles.line,
            column,
            { left: (index * spacing - plane.originX) * plane.worldSizePx },
          ]}
        />
      ))}
      {listLineIndexes(bounds.minY, bounds.maxY, spacing).map((index) => (
        <View
          key={`row-${index}`}
          style={[styles.line, row, { top: (index * spacing - plane.originY) * plane.worldSizePx }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute', left: 0, top: 0 } });
