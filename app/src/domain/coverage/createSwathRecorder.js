import { paintQuadrilateral } from './paintQuadrilateral';

/** Painting waits for this much travel, or for a section to switch. */
const PAINT_STEP_M = 0.3;
/** Neighbouring sections whose edges are this close are painted as one strip. */
const MAX_JOINT_GAP_M = 0.01;
/** Keeps a strip that ends at the pivot of a tight turn from crossing itself. */
const MIN_ADVANCE_M = 0.001;

/**
 * Paints the ground that one row of sections sweeps while they apply product. The line up to
 * which it has painted only moves forward, so position noise never counts as a second pass.
 * `onAreaSwept(areaM2)` reports the exact area of each strip, treated before or not.
 */
export function createSwathRecorder({ coverage, layer, row, onAreaSwept }) {
  const { sectionIndexes, leftEdgesM, rightEdgesM } = row;
  const sectionCount = sectionIndexes.length;
  const paintedStates = new Uint8Array(sectionCount);
  const corners = new Float64Array(8);
  const rates = new Float64Array(layer.productIds.length);
  let paintedLine = null;
  let line = null;
  // The distance from `paintedLine` to `line` at lateral offset y is advanceM + advanceSlope × y.
  let advanceM = 0;
  let advanceSlope = 0;

  function setPaintedLine(nextLine) {
    paintedLine = nextLine;
    advanceM = 0;
    advanceSlope = 0;
  }

  function setCorner(index, { x, y, rightX, rightY }, offsetM) {
    corners[index * 2] = x + rightX * offsetM;
    corners[index * 2 + 1] = y + rightY * offsetM;
  }

  function paintStrip(stripLeftM, stripRightM) {
    const pivotM = (MIN_ADVANCE_M - advanceM) / advanceSlope;
    const leftM = advanceSlope > 0 ? Math.max(stripLeftM, pivotM) : stripLeftM;
    const rightM = advanceSlope < 0 ? Math.min(stripRightM, pivotM) : stripRightM;
    if (leftM >= rightM) return;
    setCorner(0, paintedLine, leftM);
    setCorner(1, paintedLine, rightM);
    setCorner(2, line, rightM);
    setCorner(3, line, leftM);
    paintQuadrilateral(coverage, layer, corners, rates);
    onAreaSwept((rightM - leftM) * (advanceM + (advanceSlope * (leftM + rightM)) / 2));
  }

  function paintPendingStrips() {
    for (let index = 0; index < sectionCount; index += 1) {
      if (paintedStates[index] === 0) continue;
      const leftM = leftEdgesM[index];
      while (
        paintedStates[index + 1] === 1 &&
        leftEdgesM[index + 1] - rightEdgesM[index] < MAX_JOINT_GAP_M
      ) {
        index += 1;
      }
      paintStrip(leftM, rightEdgesM[index]);
    }
    setPaintedLine(line);
  }

  const getMaxAdvanceM = () =>
    advanceM + advanceSlope * (advanceSlope > 0 ? row.rightM : row.leftM);

  function moveLine(frame) {
    const { rightX, rightY, forwardPerXM, forwardPerYM } = frame;
    const x = frame.originX + frame.forwardX * row.offsetXM;
    const y = frame.originY + frame.forwardY * row.offsetXM;
    line = { x, y, rightX, rightY };
    paintedLine ??= line;
    advanceM = (x - paintedLine.x) * forwardPerXM + (y - paintedLine.y) * forwardPerYM;
    advanceSlope = -(paintedLine.rightX * forwardPerXM + paintedLine.rightY * forwardPerYM);
  }

  return {
    /** The applied rate of each of `layer.productIds`, for the caller to keep up to date. */
    rates,

    /** `appliedStates` is indexed by the implement's section indexes. */
    recordStep(frame, appliedStates) {
      moveLine(frame);
      // Below the standstill speed no direction is known, so creeping backwards shows only here.
      if (frame.pose.forwardMps === 0 && getMaxAdvanceM() < -PAINT_STEP_M) setPaintedLine(line);
      let hasSwitched = false;
      for (let index = 0; index < sectionCount && !hasSwitched; index += 1) {
        hasSwitched = paintedStates[index] !== appliedStates[sectionIndexes[index]];
      }
      if (getMaxAdvanceM() >= (hasSwitched ? MIN_ADVANCE_M : PAINT_STEP_M)) paintPendingStrips();
      if (!hasSwitched) return;
      for (let index = 0; index < sectionCount; index += 1) {
        paintedStates[index] = appliedStates[sectionIndexes[index]];
      }
    },

    /** Paints up to the last step and forgets it, so that nothing is painted across a gap. */
    endSwath() {
      if (paintedLine === null) return;
      if (getMaxAdvanceM() >= MIN_ADVANCE_M) paintPendingStrips();
      setPaintedLine(null);
    },

    /** Returns how far position noise has left the row's centre behind its own paint. */
    getPaintLeadM: () => Math.max(0, -advanceM - (advanceSlope * (row.leftM + row.rightM)) / 2),
  };
}
