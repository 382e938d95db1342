import { clamp } from '@drawbar/app/src/domain/clamp';

import { FULL_TURN_RAD, advancePose, translatePose } from './planarGeometry';
import { measureRouteLengthM } from './routeSegments';

const STEERING_ERROR_WAVELENGTH_M = 47;

/** Follows a route exactly, apart from a lateral sine wave with amplitude `steeringErrorM`. */
export function createRouteFollower({ segments, steeringErrorM }) {
  const lengthM = measureRouteLengthM(segments);
  const wavenumber = FULL_TURN_RAD / STEERING_ERROR_WAVELENGTH_M;
  let distanceM = 0;
  let segmentIndex = 0;
  let segmentStartM = 0;

  function seekSegment() {
    while (
      segmentIndex < segments.length - 1 &&
      distanceM > segmentStartM + segments[segmentIndex].lengthM
    ) {
      segmentStartM += segments[segmentIndex].lengthM;
      segmentIndex += 1;
    }
    while (segmentIndex > 0 && distanceM < segmentStartM) {
      segmentIndex -= 1;
      segmentStartM -= segments[segmentIndex].lengthM;
    }
  }

  return {
    segments,
    lengthM,
    getDistanceM: () => distanceM,
    /** Moves by `stepM` (negative in reverse), within the route, and returns the new pose. */
    advance(stepM) {
      distanceM = clamp(distanceM + stepM, 0, lengthM);
      seekSegment();
      const { startPose, curvaturePerM } = segments[segmentIndex];
      const pose = translatePose(
        advancePose(startPose, distanceM - segmentStartM, curvaturePerM),
        0,
        steeringErrorM * Math.sin(wavenumber * distanceM),
      );
      pose.headingRad += steeringErrorM * wavenumber * Math.cos(wavenumber * distanceM);
      return pose;
    },
  };
}
