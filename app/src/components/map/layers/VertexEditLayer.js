import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../../theme/mapColors';
import { useMapPlane } from '../mapContext';
import { MapAnchor } from './MapAnchor';
import { PolygonShapes } from './PolygonShapes';
import { PolylineLayer } from './PolylineLayer';

const HIT_RADIUS_PX = 26;
const MIN_HANDLE_SPACING_PX = 14;
const MIN_SPLITTABLE_EDGE_PX = 4 * HIT_RADIUS_PX;

function computeDistancePx(plane, first, second) {
  return Math.hypot(
    plane.toPixelX(first.lon) - plane.toPixelX(second.lon),
    plane.toPixelY(first.lat) - plane.toPixelY(second.lat),
  );
}

/** Lists a handle per vertex, thinned where they would overlap, and one per edge worth splitting. */
function listHandles({ plane, vertices, isClosed, canInsert, selectedIndex }) {
  const handles = [];
  let previousVertex = null;
  vertices.forEach((position, index) => {
    const isCrowded =
      previousVertex && computeDistancePx(plane, previousVertex, position) < MIN_HANDLE_SPACING_PX;
    if (!isCrowded || index === selectedIndex) {
      handles.push({ index, position, isMidpoint: false });
      previousVertex = position;
    }
    const next = vertices[index + 1] ?? (isClosed && vertices.length > 2 ? vertices[0] : null);
    if (canInsert && next && computeDistancePx(plane, position, next) >= MIN_SPLITTABLE_EDGE_PX) {
      const midpoint = { lat: (position.lat + next.lat) / 2, lon: (position.lon + next.lon) / 2 };
      handles.push({ index: index + 1, position: midpoint, isMidpoint: true });
    }
  });
  return handles;
}

function findNearestHandle(handles, plane, position) {
  let nearest = null;
  let nearestDistancePx = HIT_RADIUS_PX;
  for (const handle of handles) {
    const distancePx = computeDistancePx(plane, handle.position, position);
    if (distancePx <= nearestDistancePx) [nearest, nearestDistancePx] = [handle, distancePx];
  }
  return nearest;
}

/**
 * Draws the polygon through `vertices` (`{lat, lon}`) with a draggable handle on each.
 * A drag calls `onDragStart(index)`, `onMoveVertex(index, position)` for each step and `onDragEnd()`;
 * a tap calls `onPressVertex(index)`. With `onInsertVertex(index, position)`, long edges get a
 * handle at their middle that adds a vertex.
 */
export function VertexEditLayer({
  vertices,
  selectedIndex = null,
  isClosed = true,
  isInvalid = false,
  onDragStart,
  onMoveVertex,
  onDragEnd,
  onPressVertex,
  onInsertVertex,
}) {
  const { t } = useTranslation('map');
  const { plane, registerDragHandler } = useMapPlane();
  const canInsert = Boolean(onInsertVertex);
  const handles = listHandles({ plane, vertices, isClosed, canInsert, selectedIndex });

  // Registered after every render, so that a drag in progress reaches the latest callbacks.
  useEffect(() =>
    registerDragHandler({
      findTarget: (position) => findNearestHandle(handles, plane, position),
      startDrag: ({ index, position, isMidpoint }) =>
        isMidpoint ? onInsertVertex(index, position) : onDragStart?.(index),
      moveTarget: ({ index }, position) => onMoveVertex(index, position),
      endDrag: () => onDragEnd?.(),
      pressTarget: ({ index, position, isMidpoint }) =>
        isMidpoint ? onInsertVertex(index, position) : onPressVertex?.(index),
    }),
  );

  const color = isInvalid ? mapColors.invalid : mapColors.boundary;
  const geometry = { type: 'Polygon', coordinates: [vertices.map(({ lat, lon }) => [lon, lat])] };
  return (
    <>
      {isClosed && vertices.length > 2 && (
        <PolygonShapes shapes={[{ geometry, fill: color, fillOpacity: 0.2 }]} />
      )}
      <PolylineLayer color={color} isClosed={isClosed} points={vertices} />
      {handles.map(({ index, position, isMidpoint }) => (
        <MapAnchor key={`${isMidpoint}-${index}`} position={position}>
          {isMidpoint ? (
            <View style={styles.midpoint} />
          ) : (
            <View
              accessible
              aria-label={t('vertex', { number: index + 1 })}
              role="img"
              style={[
                styles.vertex,
                { borderColor: color },
                index === selectedIndex && styles.selected,
              ]}
            />
          )}
        </MapAnchor>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  vertex: {
    width: 24,
    height: 24,
    borderRadius: 16,
    borderWidth: 4,
    backgroundColor: mapColors.outline,
  },
  selected: {
    width: 32,
    height: 32,
    borderColor: mapColors.outline,
    backgroundColor: mapColors.marker,
  },
  midpoint: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: mapColors.outline,
    backgroundColor: mapColors.labelBackground,
  },
});
