import { clamp } from '../clamp';
import {
  computeAngleDifferenceDeg,
  computeHeadingDeg,
  normalizeHeadingDeg,
  toRadians,
} from '../geometry/angles';
import { createLocalProjection, offsetPosition } from '../geometry/localProjection';

/** A drawbar meets the tractor's rear wheels at about this angle. */
const MAX_ARTICULATION_DEG = 80;
/** Only a jump of the measured heading puts the tractor at this angle to its trailer. */
const IMPOSSIBLE_ARTICULATION_DEG = 100;
/** A trailer's angle after a turn that was not seen is taken to be wrong by at most this. */
const MAX_UNCERTAINTY_DEG = 45;
const TRUSTED_UNCERTAINTY_DEG = 2;

function computeMountedPose(pose, { x, y }) {
  const yawRateRadPerS = toRadians(pose.yawRateDegPerS);
  return {
    hitch: offsetPosition(pose, pose.headingDeg, -x, -y),
    headingDeg: pose.headingDeg,
    forwardMps: pose.speedMps + yawRateRadPerS * y,
    rightMps: -yawRateRadPerS * x,
    yawRateRadPerS,
  };
}

/** The axle cannot slide sideways, so it moves along the line from itself to the new hitch. */
function computeArticulationDeg(previousPose, mountedPose, { eastM, northM }, hitchToAxleM) {
  const previousHeadingRad = toRadians(previousPose.headingDeg);
  const headingDeg = computeHeadingDeg(
    eastM + hitchToAxleM * Math.sin(previousHeadingRad),
    northM + hitchToAxleM * Math.cos(previousHeadingRad),
  );
  const articulationDeg = computeAngleDifferenceDeg(headingDeg, mountedPose.headingDeg);
  return clamp(articulationDeg, -MAX_ARTICULATION_DEG, MAX_ARTICULATION_DEG);
}

function computeTrailedPose(mountedPose, articulationDeg, hitchToAxleM) {
  const sine = Math.sin(toRadians(articulationDeg));
  const cosine = Math.cos(toRadians(articulationDeg));
  const rightMps = mountedPose.forwardMps * sine + mountedPose.rightMps * cosine;
  return {
    hitch: mountedPose.hitch,
    headingDeg: normalizeHeadingDeg(mountedPose.headingDeg - articulationDeg),
    forwardMps: mountedPose.forwardMps * cosine - mountedPose.rightMps * sine,
    rightMps,
    yawRateRadPerS: rightMps / hitchToAxleM,
  };
}

/**
 * Follows one implement. `updatePose(tractorPose, implement, isPoseCurrent)` returns its hitch
 * position, its heading, the hitch's velocity along the implement's own axes and its clockwise yaw
 * rate. A trailed implement is assumed to be in line at first and after a jump of the pose.
 */
export function createImplementKinematics() {
  let previousPose = null;
  let wasPoseCurrent = true;
  let uncertaintyDeg = 0;

  function followTrailer(mountedPose, hitchToAxleM) {
    if (previousPose === null) return 0;
    const step = createLocalProjection(previousPose.hitch).toLocal(mountedPose.hitch);
    const stepM = Math.hypot(step.eastM, step.northM);
    const turnDeg = Math.abs(
      computeAngleDifferenceDeg(previousPose.headingDeg, mountedPose.headingDeg),
    );
    if (stepM > hitchToAxleM || turnDeg > IMPOSSIBLE_ARTICULATION_DEG) {
      if (!wasPoseCurrent) uncertaintyDeg = Math.min(MAX_UNCERTAINTY_DEG, uncertaintyDeg + turnDeg);
      return 0;
    }
    // Driving forwards, the real and the assumed trailer converge over the trailer's length.
    if (mountedPose.forwardMps > 0) uncertaintyDeg *= Math.exp(-stepM / hitchToAxleM);
    return computeArticulationDeg(previousPose, mountedPose, step, hitchToAxleM);
  }

  return {
    updatePose(tractorPose, { mounting, hitchToAntenna, hitchToAxleM }, isPoseCurrent = true) {
      let pose = computeMountedPose(tractorPose, hitchToAntenna);
      if (mounting === 'trailed' && hitchToAxleM > 0) {
        pose = computeTrailedPose(pose, followTrailer(pose, hitchToAxleM), hitchToAxleM);
      } else {
        uncertaintyDeg = 0;
      }
      previousPose = pose;
      wasPoseCurrent = isPoseCurrent;
      return pose;
    },

    /** False while a trailer has not yet straightened out after a turn made without positions. */
    isHeadingTrusted: () => uncertaintyDeg <= TRUSTED_UNCERTAINTY_DEG,
  };
}

/** Returns where the implement's point (xM, yM) will be after `delayS` at its present velocity. */
export function projectImplementPoint(pose, xM, yM, delayS) {
  const forwardM = xM + (pose.forwardMps - pose.yawRateRadPerS * yM) * delayS;
  const rightM = yM + (pose.rightMps + pose.yawRateRadPerS * xM) * delayS;
  return offsetPosition(pose.hitch, pose.headingDeg, forwardM, rightM);
}
