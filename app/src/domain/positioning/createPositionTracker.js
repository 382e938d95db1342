import {
  computeAngleDifferenceDeg,
  computeHeadingDeg,
  normalizeHeadingDeg,
} from '../geometry/angles';
import {
  computeDistanceM,
  createLocalProjection,
  offsetPosition,
} from '../geometry/localProjection';
import { KMH_PER_MPS } from '../units/units';
import { createFixTimeline } from './createFixTimeline';
import { createHeadingState, updateHeadingState } from './headingFilter';

export const MAX_FIX_AGE_MS = 1500;
export const STANDSTILL_SPEED_KMH = 0.5;

const REVERSE_ANGLE_DEG = 120;
/** Displacement that exceeds the fix type's noise, and so gives a direction of travel. */
const MIN_DISPLACEMENT_M = { rtkFixed: 0.1, rtkFloat: 0.2, dgps: 0.5, gps: 1.5 };
const JUMP_TOLERANCE_M = { rtkFixed: 1, rtkFloat: 1, dgps: 2, gps: 10 };
/** Fixes without timestamps can arrive together; no receiver reports more often than this. */
const MIN_FIX_INTERVAL_S = 0.05;

function isContinuous(previous, frame, elapsedS) {
  if (!previous || previous.fix === 'none' || elapsedS * 1000 > MAX_FIX_AGE_MS) return false;
  const speedMps = Math.max(previous.speedKmh, frame.speed ?? 0) / KMH_PER_MPS;
  return computeDistanceM(previous, frame) <= speedMps * elapsedS + JUMP_TOLERANCE_M[frame.fix];
}

/** Turns GNSS frames into fixes with a smoothed heading and a direction, and extrapolates them. */
export function createPositionTracker() {
  const timeline = createFixTimeline();
  let fix = null;
  let heading = createHeadingState(0);
  let trackId = 0;
  let motionOrigin = null;
  let courseDeg = null;
  let dir = 'fwd';
  let isDirectionKnown = false;

  function startTrack(frame) {
    trackId += 1;
    heading = createHeadingState(normalizeHeadingDeg(frame.hdg ?? heading.smoothedDeg));
    motionOrigin = frame;
    isDirectionKnown = false;
  }

  function updateDirection(frame) {
    const { eastM, northM } = createLocalProjection(motionOrigin).toLocal(frame);
    if (Math.hypot(eastM, northM) < MIN_DISPLACEMENT_M[frame.fix]) return;
    courseDeg = computeHeadingDeg(eastM, northM);
    const angleDeg = Math.abs(computeAngleDifferenceDeg(frame.hdg ?? courseDeg, courseDeg));
    dir = angleDeg > REVERSE_ANGLE_DEG ? 'rev' : 'fwd';
    isDirectionKnown = true;
    motionOrigin = frame;
  }

  function continueTrack(frame, speedKmh, elapsedS, smoothingTimeS) {
    if (speedKmh < STANDSTILL_SPEED_KMH) {
      heading = { ...heading, yawRateDegPerS: 0 };
      motionOrigin = frame;
      isDirectionKnown = false;
      return;
    }
    updateDirection(frame);
    const measuredDeg = frame.hdg ?? courseDeg;
    if (measuredDeg !== null)
      heading = updateHeadingState(heading, measuredDeg, elapsedS, smoothingTimeS);
  }

  return {
    /** Adds a decoded `gnss` frame and returns the new fix; `t` is its monotonic time. */
    addFrame(frame, arrivalMs, smoothingTimeS) {
      const t = timeline.getFixTimeMs(frame.timestampMs ?? null, arrivalMs);
      const elapsedS = Math.max(MIN_FIX_INTERVAL_S, (t - (fix?.t ?? t)) / 1000);
      const hasPosition = frame.fix !== 'none';
      let speedKmh = hasPosition ? Math.abs(frame.speed ?? 0) : 0;
      if (hasPosition && isContinuous(fix, frame, elapsedS)) {
        if (frame.speed === null)
          speedKmh = (computeDistanceM(fix, frame) / elapsedS) * KMH_PER_MPS;
        continueTrack(frame, speedKmh, elapsedS, smoothingTimeS);
      } else if (hasPosition) {
        startTrack(frame);
      }
      const { lat = null, lon = null } = hasPosition ? frame : (fix ?? {});
      const { altM = null, hdop = null, correctionAgeS = null } = frame;
      fix = {
        t,
        lat,
        lon,
        altM,
        fix: frame.fix,
        hdop,
        correctionAgeS,
        speedKmh,
        headingDeg: heading.smoothedDeg,
        dir,
      };
      return fix;
    },

    /**
     * Returns the antenna's pose extrapolated to `nowMs`, or null before the first position.
     * `speedMps` stays 0 after a standstill until the motion shows which way the machine moves.
     */
    getPose(nowMs) {
      if (fix === null || fix.lat === null) return null;
      const ageMs = nowMs - fix.t;
      const elapsedS = Math.min(ageMs, MAX_FIX_AGE_MS) / 1000;
      const isMoving = isDirectionKnown && fix.fix !== 'none';
      const speedMps = isMoving ? ((dir === 'rev' ? -1 : 1) * fix.speedKmh) / KMH_PER_MPS : 0;
      const yawRateDegPerS = isMoving ? heading.yawRateDegPerS : 0;
      const turnDeg = yawRateDegPerS * elapsedS;
      const { lat, lon } = offsetPosition(
        fix,
        heading.trackedDeg + turnDeg / 2,
        speedMps * elapsedS,
      );
      const headingDeg = normalizeHeadingDeg(heading.trackedDeg + turnDeg);
      return { lat, lon, headingDeg, speedMps, yawRateDegPerS, dir, fix: fix.fix, ageMs, trackId };
    },
  };
}
