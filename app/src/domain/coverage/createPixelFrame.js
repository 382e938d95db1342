import { toRadians } from '../geometry/angles';
import { computePixelSize, convertLatToY, convertLonToX } from './coverageGrid';

/**
 * Expresses an implement's pose in pixel coordinates: the hitch as the origin, and the pixels per
 * metre along its forward and right axes. The scale is that of the present latitude, so accuracy
 * does not depend on the size of the field.
 */
export function createPixelFrame(implementPose) {
  const { widthM, heightM } = computePixelSize(implementPose.hitch.lat);
  const sine = Math.sin(toRadians(implementPose.headingDeg));
  const cosine = Math.cos(toRadians(implementPose.headingDeg));
  return {
    pose: implementPose,
    originX: convertLonToX(implementPose.hitch.lon),
    originY: convertLatToY(implementPose.hitch.lat),
    forwardX: sine / widthM,
    forwardY: cosine / heightM,
    rightX: cosine / widthM,
    rightY: -sine / heightM,
    /** The forward distance in metres that one pixel east and one pixel north amount to. */
    forwardPerXM: sine * widthM,
    forwardPerYM: cosine * heightM,
  };
}
