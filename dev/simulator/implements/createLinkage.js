import { measureHeadingRad, translatePose, wrapSignedAngle } from '../tractor/planarGeometry';

/** A trailer cannot fold further than this against the tractor. */
const MAX_ARTICULATION_RAD = 1.4;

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
        // Two half steps halve the integration error.
        const middle = {
          eastM: (hitchPose.eastM + nextPose.eastM) / 2,
          northM: (hitchPose.northM + nextPose.northM) / 2,
        };
        const middleHeadingRad = measureHeadingRad(translatePose(hitchPose, -hitchToAxleM), middle);
        const axle = translatePose({ ...middle, headingRad: middleHeadingRad }, -hitchToAxleM);
        const articulationRad = wrapSignedAngle(
          measureHeadingRad(axle, nextPose) - tractorPose.headingRad,
        );
        nextPose.headingRad += Math.max(
          -MAX_ARTICULATION_RAD,
          Math.min(MAX_ARTICULATION_RAD, articulationRad),
        );
      }
      hitchPose = nextPose;
    },
  };
}
