import { clamp } from '../clamp';
import { NO_INTERVALS, overlapsIntervals } from './createBoundaryIndex';

/** Bit flags of a footprint; 0 means that it needs product. */
export const FootprintFlag = { COVERED: 1, OUTSIDE: 2 };

const MAX_SAMPLE_SPACING_M = 0.15;
const MIN_SAMPLE_COUNT = 3;
/** More than half a pixel's diagonal, so that a sample never reads what its section just painted. */
const MIN_LEAD_M = 0.12;
/**
 * A footprint changes between covered and not only if the ground PROBE_DISTANCE_M further on is
 * past the threshold by OVERLAP_HYSTERESIS_M. Crossing an edge is not delayed by this, while the
 * stepped outline of a neighbouring pass and hairline seams switch nothing.
 */
const PROBE_DISTANCE_M = 0.3;
const OVERLAP_HYSTERESIS_M = 0.1;
const BOUNDARY_HYSTERESIS_M = 0.04;

function describeSection(leftM, rightM, { overlapPct, boundaryToleranceM }) {
  const widthM = rightM - leftM;
  // An odd count puts the default threshold of 50% exactly on the centre sample.
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, Math.ceil(widthM / MAX_SAMPLE_SPACING_M)) | 1;
  const spacingM = widthM / sampleCount;
  const thresholdCount = (sampleCount * overlapPct) / 100;
  const marginCount = OVERLAP_HYSTERESIS_M / spacingM;
  const toleranceM = Math.min(boundaryToleranceM, widthM / 2);
  return {
    leftM,
    rightM,
    sampleCount,
    spacingM,
    firstSampleM: leftM + spacingM / 2,
    coveredCount: Math.min(sampleCount, Math.floor(thresholdCount) + 1),
    clearlyCoveredCount: clamp(Math.floor(thresholdCount + marginCount) + 1, 2, sampleCount),
    clearlyUncoveredCount: clamp(Math.ceil(thresholdCount - marginCount) - 1, 0, sampleCount - 2),
    innerLeftM: leftM + toleranceM,
    innerRightM: rightM - toleranceM,
  };
}

/**
 * Evaluates the footprints of one row of sections for one delay. A footprint is the section's
 * width, moved by that section's own velocity over the delay. `flags` holds the result.
 */
export function createRowFootprints(row, implement) {
  const sections = row.leftEdgesM.map((leftM, index) =>
    describeSection(leftM, row.rightEdgesM[index], implement),
  );
  const flags = new Uint8Array(sections.length);
  let hasHistory = false;

  /** A rigid row stays a straight line when each point moves by its own velocity. */
  function projectRow(frame, delayS) {
    const { forwardMps, rightMps, yawRateRadPerS } = frame.pose;
    const leadM = forwardMps * delayS;
    const leadSlope = -yawRateRadPerS * delayS;
    const forwardM = row.offsetXM + leadM;
    const rightM = (rightMps + yawRateRadPerS * row.offsetXM) * delayS;
    return {
      leadM,
      leadSlope,
      x: frame.originX + frame.forwardX * forwardM + frame.rightX * rightM,
      y: frame.originY + frame.forwardY * forwardM + frame.rightY * rightM,
      directionX: frame.rightX + frame.forwardX * leadSlope,
      directionY: frame.rightY + frame.forwardY * leadSlope,
    };
  }

  function updateCoverageFlags(frame, line, layer, minLeadM) {
    const { forwardX, forwardY } = frame;
    const { x, y, directionX, directionY, leadM, leadSlope } = line;
    const { COVERED } = FootprintFlag;
    for (let index = 0; index < sections.length; index += 1) {
      const section = sections[index];
      const { sampleCount, spacingM, firstSampleM } = section;
      const shortfallM =
        minLeadM - leadM - leadSlope * (leadSlope > 0 ? section.leftM : section.rightM);
      const shiftM = shortfallM > 0 ? shortfallM : 0;
      const startX = x + directionX * firstSampleM + forwardX * shiftM;
      const startY = y + directionY * firstSampleM + forwardY * shiftM;
      const stepX = directionX * spacingM;
      const stepY = directionY * spacingM;
      const count = layer.countCoveredSamples(startX, startY, stepX, stepY, sampleCount);
      const isCovered = count >= section.coveredCount;
      if (isCovered === ((flags[index] & COVERED) !== 0)) continue;
      const probeX = startX + forwardX * PROBE_DISTANCE_M;
      const probeY = startY + forwardY * PROBE_DISTANCE_M;
      const probeCount = layer.countCoveredSamples(probeX, probeY, stepX, stepY, sampleCount);
      const isConfirmed = isCovered
        ? probeCount >= section.clearlyCoveredCount
        : probeCount <= section.clearlyUncoveredCount;
      if (isConfirmed || !hasHistory) flags[index] ^= COVERED;
    }
  }

  function updateBoundaryFlags({ x, y, directionX, directionY }, boundary) {
    const { OUTSIDE } = FootprintFlag;
    const intervals =
      boundary?.findOutsideIntervals(x, y, directionX, directionY, row.leftM, row.rightM) ??
      NO_INTERVALS;
    const hasIntervals = intervals.length > 0;
    for (let index = 0; index < sections.length; index += 1) {
      const wasOutside = (flags[index] & OUTSIDE) !== 0;
      let isOutside = false;
      if (hasIntervals) {
        const { leftM, rightM, innerLeftM, innerRightM } = sections[index];
        const marginM = wasOutside && hasHistory ? BOUNDARY_HYSTERESIS_M : 0;
        const fromM = Math.max(leftM, innerLeftM - marginM);
        isOutside = overlapsIntervals(intervals, fromM, Math.min(rightM, innerRightM + marginM));
      }
      if (isOutside !== wasOutside) flags[index] ^= OUTSIDE;
    }
  }

  return {
    flags,

    /** `paintLeadM` is how far the row's own paint lies ahead of it. */
    evaluate(frame, delayS, { layer, boundary, paintLeadM }) {
      const line = projectRow(frame, delayS);
      updateCoverageFlags(frame, line, layer, MIN_LEAD_M + paintLeadM);
      updateBoundaryFlags(line, boundary);
      hasHistory = true;
    },

    /** Makes the next evaluation independent of the previous one. */
    reset() {
      hasHistory = false;
    },
  };
}
