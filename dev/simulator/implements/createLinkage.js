import { computePlanarDistanceM } from '@drawbar/app/src/domain/geometry/localProjection';

import { computeHeadingRad, translatePose, wrapSignedAngle } from '../tractor/planarGeometry';

/** A trailer cannot fold further than this against the tractor. */
const MAX_ARTICULATION_RAD = 1.4;

/** Returns a trailer's heading after its hitch moves in a straight line (the tractrix). */
function computeTrailerHeadingRad(hitchPose, nextHitch, hitchToAxleM) {
  const travelHeadingRad = computeHeadingRad(hitchPose, nextHitch);
  const decay = Math.exp(-computePlanarDistanceM(hitchPose, nextHitch) / hitchToAxleM);
  return (
    travelHeadingRad +
    2 * Math.atan(Math.tan((hitchPose.headingRad - travelHeadingRad) / 2) * decay)
  );
}

/** Tracks the hitch pose of an implement; a trailed one pivots so that its axle never slips. */
export function createLinkage({ mounting, hitchOffsetXM, hitchToAxleM }) {
  let hitchPose = null;

  return {
    getHitchPose: () => hitchPose,

    /** Aligns the implement with the tractor. */
    reset(tractorPose) {
      hitchPose = translatePose(tractorPose, hitchOffsetXM);
    },

    /** Follows one short step of the tractor. */
    follow(tractorPose) {
      const nextPose = translatePose(tractorPose, hitchOffsetXM);
      if (mounting === 'trailed') {
        const headingRad = computeTrailerHeadingRad(hitchPose, nextPose, hitchToAxleM);
        const articulationRad = wrapSignedAngle(headingRad - tractorPose.headingRad);
        nextPose.headingRad += Math.max(
          -MAX_ARTICULATION_RAD,
          Math.min(MAX_ARTICULATION_RAD, articulationRad),
        );
      }
      hitchPose = nextPose;
    },
  };
}
