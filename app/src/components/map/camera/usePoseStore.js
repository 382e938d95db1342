import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { computeAngleDifferenceDeg } from '../../../domain/geometry/angles';
import {
  computeWorldSizePx,
  projectLatitude,
  projectLongitude,
} from '../../../domain/geometry/webMercator';
import { useServices } from '../../../stores/servicesContext';

// A smaller movement cannot be seen, and drawing it would cost battery for a whole working day.
const MIN_MOVEMENT_PX = 0.5 / PixelRatio.get();
const MIN_TURN_DEG = 0.1;

function hasPoseMoved(previous, next, worldSizePx) {
  const [from, to] = [previous.hitch ?? previous, next.hitch ?? next];
  const distance = Math.hypot(
    projectLongitude(to.lon) - projectLongitude(from.lon),
    projectLatitude(to.lat) - projectLatitude(from.lat),
  );
  const turnDeg = computeAngleDifferenceDeg(previous.headingDeg ?? 0, next.headingDeg ?? 0);
  return distance * worldSizePx >= MIN_MOVEMENT_PX || Math.abs(turnDeg) >= MIN_TURN_DEG;
}

function hasMachineMoved(previous, next, worldSizePx) {
  return (
    previous?.implementPoses.length !== next.implementPoses.length ||
    hasPoseMoved(previous.pose, next.pose, worldSizePx) ||
    next.implementPoses.some((pose, index) =>
      hasPoseMoved(previous.implementPoses[index], pose, worldSizePx),
    )
  );
}

/**
 * Returns a store that notifies once per display frame while the control loop has a pose. Its
 * `snapshot`, null at first, holds the poses, and is replaced once the machine has visibly moved.
 */
export function usePoseStore(camera) {
  const { control } = useServices();
  const [poseStore] = useState(() => createStore(() => ({ snapshot: null })));
  useEffect(() => {
    let latest = null;
    let frameId = null;

    function publishLatest() {
      frameId = null;
      const { snapshot } = poseStore.getState();
      const hasMoved = hasMachineMoved(snapshot, latest, computeWorldSizePx(camera.getView().zoom));
      poseStore.setState({ snapshot: hasMoved ? latest : snapshot });
    }

    const unsubscribe = control.subscribeToPose((next) => {
      latest = next;
      frameId ??= requestAnimationFrame(publishLatest);
    });
    return () => {
      unsubscribe();
      if (frameId !== null) cancelAnimationFrame(frameId);
    };
  }, [camera, control, poseStore]);
  return poseStore;
}
