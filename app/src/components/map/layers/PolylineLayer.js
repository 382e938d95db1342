import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../../theme/mapColors';
import { useMapPlane, useMapRegion } from '../mapContext';
import { projectLine } from './projectPaths';

function getSegmentStyle(start, end, color, width) {
  // Extending by the line's width gives round joins.
  const length = Math.hypot(end.x - start.x, end.y - start.y) + width;
  return {
    width: length,
    height: width,
    borderRadius: width / 2,
    backgroundColor: color,
    transform: [
      { translateX: (start.x + end.x - length) / 2 },
      { translateY: (start.y + end.y - width) / 2 },
      { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
    ],
  };
}

/**
 * Draws the visible part of a line of GeoJSON `[lon, lat]` coordinates. Each segment is a rotated
 * view, because on Android an Svg would allocate and repaint a bitmap as large as the map.
 */
export const CoordinateLine = memo(function CoordinateLine({ coordinates, color, width }) {
  const { plane } = useMapPlane();
  const region = useMapRegion();
  return projectLine(coordinates, plane, region).flatMap((path, pathIndex) =>
    path
      .slice(1)
      .map((end, index) => (
        <View
          key={`${pathIndex}-${index}`}
          style={[styles.segment, getSegmentStyle(path[index], end, color, width)]}
        />
      )),
  );
});

/** Draws a line through `points`, each `[lat, lon]` or `{lat, lon}`; `width` is in dp. */
export const PolylineLayer = memo(function PolylineLayer({
  points,
  color = mapColors.line,
  width = 3,
  isClosed = false,
}) {
  const coordinates = points.map((point) =>
    Array.isArray(point) ? [point[1], point[0]] : [point.lon, point.lat],
  );
  if (isClosed && coordinates.length > 2) coordinates.push(coordinates[0]);
  return <CoordinateLine color={color} coordinates={coordinates} width={width} />;
});

const styles = StyleSheet.create({
  segment: { position: 'absolute', left: 0, top: 0 },
});
