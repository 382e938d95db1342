import { useLayoutEffect, useMemo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import {
  COMPOSITING_TRANSFORM,
  createAnimatedPlacement,
  interpolateDegrees,
} from './camera/createAnimatedPlacement';
import { MapPlaneContext, MapRegionContext } from './mapContext';

function computePlacement(plane, view) {
  return {
    focusX: view.focusX,
    focusY: view.focusY,
    bearingDeg: view.bearingDeg,
    scale: 2 ** (view.zoom - plane.zoom),
    x: (plane.originX - view.x) * plane.worldSizePx,
    y: (plane.originY - view.y) * plane.worldSizePx,
  };
}

function createSceneTransforms(plane, view) {
  const { values, update } = createAnimatedPlacement(computePlacement(plane, view));
  return {
    update: (nextView) => update(computePlacement(plane, nextView)),
    transform: [
      COMPOSITING_TRANSFORM,
      { translateX: values.focusX },
      { translateY: values.focusY },
      { rotate: interpolateDegrees(values.bearingDeg, -1) },
      { scale: values.scale },
      { translateX: values.x },
      { translateY: values.y },
    ],
    uprightTransform: [
      { rotate: interpolateDegrees(values.bearingDeg) },
      { scale: Animated.divide(1, values.scale) },
    ],
  };
}

/** Holds the layers and moves them with the camera by a transform, without rendering them again. */
export function MapScene({
  camera,
  scene: { plane, region },
  poseStore,
  registerDragHandler,
  children,
}) {
  // Each plane has its own values, so that its layout and its transform appear in one commit.
  const transforms = useMemo(() => createSceneTransforms(plane, camera.getView()), [camera, plane]);
  const planeContext = useMemo(
    () => ({
      plane,
      uprightTransform: transforms.uprightTransform,
      poseStore,
      registerDragHandler,
    }),
    [plane, transforms, poseStore, registerDragHandler],
  );

  useLayoutEffect(() => {
    transforms.update(camera.getView());
    return camera.subscribe(transforms.update);
  }, [camera, transforms]);

  return (
    <Animated.View style={[styles.origin, { transform: transforms.transform }]}>
      <MapPlaneContext value={planeContext}>
        <MapRegionContext value={region}>{children}</MapRegionContext>
      </MapPlaneContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
});
