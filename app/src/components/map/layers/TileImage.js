import { Image } from 'expo-image';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { TILE_SIZE_PX } from '../../../domain/geometry/webMercator';
import { useMapPlane } from '../mapContext';

/**
 * Stretches an image over a geographic bounding box, with edges on whole device pixels so that
 * neighbors meet without a seam. A transform places it, because a resized image view loads its
 * source again. `overlapPx` enlarges an opaque image, to cover the antialiasing of a rotated map.
 */
export const TileImage = memo(function TileImage({
  west,
  south,
  east,
  north,
  uri,
  headers,
  overlapPx = 0,
  cachePolicy = 'none',
  onError,
  testID,
}) {
  const { plane } = useMapPlane();
  const [left, right] = [west, east].map((lon) =>
    PixelRatio.roundToNearestPixel(plane.toPixelX(lon)),
  );
  const [top, bottom] = [north, south].map((lat) =>
    PixelRatio.roundToNearestPixel(plane.toPixelY(lat)),
  );
  const transform = [
    { translateX: (left + right) / 2 },
    { translateY: (top + bottom) / 2 },
    { scaleX: (right - left + overlapPx) / TILE_SIZE_PX },
    { scaleY: (bottom - top + overlapPx) / TILE_SIZE_PX },
  ];
  return (
    <Image
      accessible={false}
      cachePolicy={cachePolicy}
      contentFit="fill"
      source={{ uri, headers }}
      style={[styles.image, { transform }]}
      testID={testID}
      onError={onError}
    />
  );
});

/** Converts a bounding box to the props of `TileImage`, which are primitives so that it memoizes. */
export function getEdgeProps([west, south, east, north]) {
  return { west, south, east, north };
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    left: -TILE_SIZE_PX / 2,
    top: -TILE_SIZE_PX / 2,
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
  },
});
