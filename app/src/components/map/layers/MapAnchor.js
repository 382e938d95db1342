import { Animated, StyleSheet } from 'react-native';

import { isInBoundingBox } from '../../../domain/geometry/polygons';
import { useMapPlane, useMapRegion } from '../mapContext';

const BOX_SIZE_PX = 180;

/** Centers `children` on a position, upright and at their own size, while it is near the view. */
export function MapAnchor({ position, children }) {
  const { plane, uprightTransform } = useMapPlane();
  const region = useMapRegion();
  if (!isInBoundingBox(region.bbox, position)) return null;
  const offset = {
    left: plane.toPixelX(position.lon) - BOX_SIZE_PX / 2,
    top: plane.toPixelY(position.lat) - BOX_SIZE_PX / 2,
  };
  return (
    <Animated.View style={[styles.box, offset, { transform: uprightTransform }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_SIZE_PX,
    height: BOX_SIZE_PX,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
