import { overlapsIntervals } from './createBoundaryIndex';
import { FootprintFlag, createRowFootprints } from './createRowFootprints';
import { OffReason } from './offReasons';

export const SectionOverride = { NONE: 0, OFF: 1, ON: 2 };

/** A section that moved backwards stays off until it moves forwards at least this fast. */
const RESTART_SPEED_MPS = 0.1;
const ALL_FLAGS = FootprintFlag.COVERED | FootprintFlag.OUTSIDE;

/** Decides the automatic state of one row of sections. */
export function createRowController(row, implement) {
  const { sectionIndexes } = row;
  const centersM = row.leftEdgesM.map((leftM, index) => (leftM + row.rightEdgesM[index]) / 2);
  const onFootprints = createRowFootprints(row, implement);
  const offFootprints = createRowFootprints(row, implement);
  const backwardStates = new Uint8Array(sectionIndexes.length);
  const isOnDelayLonger = implement.onDelayS > implement.offDelayS;
  // Sections that cannot be switched work wherever they go, and the map must show that.
  const rowFlagMask = row.isSwitchable ? ALL_FLAGS : 0;

  function selectOffReason(blockingFlags, hasBackwardSection) {
    if (blockingFlags & FootprintFlag.COVERED) return OffReason.COVERED;
    if (blockingFlags & FootprintFlag.OUTSIDE) return OffReason.OUTSIDE_FIELD;
    return hasBackwardSection ? OffReason.REVERSING : OffReason.FORCED_OFF;
  }

  return {
    /**
     * Writes the row's states into `commandedStates`, and returns the reason that holds if they
     * are all off. `ground` is `{layer, boundary, paintLeadM}`.
     */
    computeStates({ frame, halfPeriodS, ground, overrides, commandedStates }) {
      onFootprints.evaluate(frame, implement.onDelayS + halfPeriodS, ground);
      offFootprints.evaluate(frame, implement.offDelayS + halfPeriodS, ground);
      const { forwardMps, yawRateRadPerS } = frame.pose;
      const onFlags = onFootprints.flags;
      const offFlags = offFootprints.flags;
      const { OFF, ON } = SectionOverride;
      let blockingFlags = 0;
      let hasBackwardSection = false;
      for (let index = 0; index < sectionIndexes.length; index += 1) {
        const sectionIndex = sectionIndexes[index];
        const override = overrides[sectionIndex];
        const flagMask = rowFlagMask & (override === ON ? FootprintFlag.OUTSIDE : ALL_FLAGS);
        const onFlag = onFlags[index] & flagMask;
        const offFlag = offFlags[index] & flagMask;
        // The longer delay's footprint reaches an edge first: it starts the section early if it
        // is the on delay, and stops it early if it is the off delay.
        const needsProduct = isOnDelayLonger
          ? onFlag === 0 || offFlag === 0
          : (onFlag | offFlag) === 0;
        const speedMps = forwardMps - yawRateRadPerS * centersM[index];
        const isBackward = speedMps <= backwardStates[index] * RESTART_SPEED_MPS;
        backwardStates[index] = isBackward ? 1 : 0;
        commandedStates[sectionIndex] = needsProduct && !isBackward && override !== OFF ? 1 : 0;
        if (override !== OFF) blockingFlags |= onFlag | offFlag;
        hasBackwardSection ||= isBackward;
      }
      return selectOffReason(blockingFlags, hasBackwardSection);
    },

    /** Tells whether a section that is commanded on is outside the boundary now. */
    isApplyingOutside(frame, boundary, commandedStates) {
      const x = frame.originX + frame.forwardX * row.offsetXM;
      const y = frame.originY + frame.forwardY * row.offsetXM;
      const intervals = boundary.findOutsideIntervals(
        x,
        y,
        frame.rightX,
        frame.rightY,
        row.leftM,
        row.rightM,
      );
      const toleranceM = implement.boundaryToleranceM;
      return sectionIndexes.some(
        (sectionIndex, index) =>
          commandedStates[sectionIndex] === 1 &&
          overlapsIntervals(
            intervals,
            row.leftEdgesM[index] + toleranceM,
            row.rightEdgesM[index] - toleranceM,
          ),
      );
    },

    reset() {
      onFootprints.reset();
      offFootprints.reset();
    },
  };
}
