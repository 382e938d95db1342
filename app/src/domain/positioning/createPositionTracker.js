import { millisecondsInSecond } from 'date-fns/constants';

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
const SPEED_SMOOTHING_TIME_S = 0.5;
const HEADING_JUMP_TOLERANCE_DEG = 45;
const MAX_YAW_RATE_DEG_PER_S = 60;
/** Fixes without timestamps can arrive together; no receiver reports more often than this. */
const MIN_FIX_INTERVAL_S = 0.05;
/** The true interval between two fixes without timestamps can exceed the estimate by this ratio. */
const MAX_INTERVAL_RATIO = 1.7;

function computeTravelTimeMs(previous, frame) {
  if (!previous || previous.fix === 'none' || frame.fix === 'none') return Infinity;
  const speedKmh = (previous.speedKmh + Math.abs(frame.speed ?? previous.speedKmh)) / 2;
  if (speedKmh < STANDSTILL_SPEED_KMH) return Infinity;
  return (1000 * computeDistanceM(previous, frame)) / (speedKmh / KMH_PER_MPS);
}

/** For a frame without a speed: one interval alone is too sensitive to the jitter of its arrival. */
function estimateSpeedKmh(previous, frame, elapsedS) {
  const speedKmh = (computeDistanceM(previous, frame) / elapsedS) * KMH_PER_MPS;
  const weight = Math.min(1, elapsedS / SPEED_SMOOTHING_TIME_S);
  return previous.speedKmh + weight * (speedKmh - previous.speedKmh);
}

function isContinuous(previous, frame, elapsedS) {
  if (!previous || previous.fix === 'none' || elapsedS * millisecondsInSecond > MAX_FIX_AGE_MS)
    return false;
  const speedMps = Math.max(previous.speedKmh, frame.speed ?? 0) / KMH_PER_MPS;
  const maxElapsedS = Number.isFinite(frame.timestampMs) ? elapsedS : elapsedS * MAX_INTERVAL_RATIO;
  return computeDistanceM(previous, frame) <= speedMps * maxElapsedS + JUMP_TOLERANCE_M[frame.fix];
}

/** Turns GNSS frames into fixes with a smoothed heading and a direction, and extrapolates them. */
export function createPositionTracker() {
  const timeline = createFixTimeline({ maxFixAgeMs: MAX_FIX_AGE_MS });
  let fix = null;
  let heading = createHeadingState(0);
  let trackId = 0;
  let motionOrigin = null;
  /** What the heading rests on: null, 'course' (taken as forwards) or 'antenna'. */
  let headingSource = null;
  let courseTimeS = 0;
  let dir = 'fwd';
  let isDirectionKnown = false;

  function resetMotion(frame) {
    motionOrigin = frame;
    courseTimeS = 0;
    isDirectionKnown = false;
  }

  function startTrack(frame) {
    trackId += 1;
    heading = createHeadingState(normalizeHeadingDeg(frame.hdg ?? heading.smoothedDeg));
    headingSource = Number.isFinite(frame.hdg) ? 'antenna' : null;
    resetMotion(frame);
  }

  /** Filtering a jump would sweep the boom across ground that it never passed over. */
  function isHeadingJump({ hdg, speed }, elapsedS) {
    if (!Number.isFinite(hdg) || !(speed >= STANDSTILL_SPEED_KMH)) return false;
    const turnDeg = Math.abs(computeAngleDifferenceDeg(heading.trackedDeg, hdg));
    return turnDeg > HEADING_JUMP_TOLERANCE_DEG + MAX_YAW_RATE_DEG_PER_S * elapsedS;
  }

  /** Returns the course since the last one, or null until the machine has moved far enough. */
  function updateDirection(frame) {
    const { eastM, northM } = createLocalProjection(motionOrigin).toLocal(frame);
    if (Math.hypot(eastM, northM) < MIN_DISPLACEMENT_M[frame.fix]) return null;
    const courseDeg = computeHeadingDeg(eastM, northM);
    const noseDeg = frame.hdg ?? (headingSource === 'antenna' ? heading.trackedDeg : courseDeg);
    const angleDeg = Math.abs(computeAngleDifferenceDeg(noseDeg, courseDeg));
    dir = angleDeg > REVERSE_ANGLE_DEG ? 'rev' : 'fwd';
    isDirectionKnown = true;
    motionOrigin = frame;
    return courseDeg;
  }

  /** Stands in for the antenna heading while the receiver reports none. */
  function followCourse(courseDeg, smoothingTimeS) {
    const noseDeg = normalizeHeadingDeg(dir === 'rev' ? courseDeg + 180 : courseDeg);
    heading =
      headingSource === null
        ? createHeadingState(noseDeg)
        : updateHeadingState(heading, noseDeg, courseTimeS, smoothingTimeS);
    headingSource ??= 'course';
  }

  function continueTrack(frame, speedKmh, elapsedS, smoothingTimeS) {
    if (speedKmh < STANDSTILL_SPEED_KMH) {
      heading = { ...heading, yawRateDegPerS: 0 };
      resetMotion(frame);
      return;
    }
    courseTimeS += elapsedS;
    const courseDeg = updateDirection(frame);
    if (Number.isFinite(frame.hdg)) {
      heading = updateHeadingState(heading, frame.hdg, elapsedS, smoothingTimeS);
      headingSource = 'antenna';
    } else if (courseDeg !== null) {
      followCourse(courseDeg, smoothingTimeS);
    }
    if (courseDeg !== null) courseTimeS = 0;
  }

  return {
    /** Adds a decoded `gnss` frame and returns the new fix; `t` is its monotonic time. */
    addFrame(frame, arrivalMs, smoothingTimeS) {
      const t = timeline.addFix({
        timestampMs: frame.timestampMs ?? null,
        arrivalMs,
        travelTimeMs: computeTravelTimeMs(fix, frame),
      });
      const elapsedS = Math.max(MIN_FIX_INTERVAL_S, (t - (fix?.t ?? t)) / millisecondsInSecond);
      const hasPosition = frame.fix !== 'none';
      let speedKmh = hasPosition ? Math.abs(frame.speed ?? 0) : 0;
      if (hasPosition && isContinuous(fix, frame, elapsedS) && !isHeadingJump(frame, elapsedS)) {
        if (frame.speed === null) speedKmh = estimateSpeedKmh(fix, frame, elapsedS);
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
      const elapsedS = Math.min(ageMs, MAX_FIX_AGE_MS) / millisecondsInSecond;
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
