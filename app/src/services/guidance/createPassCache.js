import { computeDistanceM } from '../../domain/geometry/localProjection';
import { tracePass } from '../../domain/guidance/tracePass';

const NEIGHBOR_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
const RETRACE_DISTANCE_M = 60;

/**
 * Returns `getVisiblePasses(passNumber, position)` for one path, width and nudge. A call traces at
 * most one pass of a curve, so that no fix stalls the control loop, and returns the earlier array
 * while nothing has changed.
 */
export function createPassCache(path, { widthM, nudgeM }) {
  const traces = new Map();
  let passes = [];
  let currentPassNumber = null;

  return function getVisiblePasses(passNumber, position) {
    const passNumbers = NEIGHBOR_OFFSETS.map((offset) => passNumber + offset);
    const staleNumbers = passNumbers.filter(
      (number) =>
        !traces.has(number) ||
        computeDistanceM(traces.get(number).position, position) > RETRACE_DISTANCE_M,
    );
    if (staleNumbers.length === 0 && passNumber === currentPassNumber) return passes;

    for (const number of path.isStraight ? staleNumbers : staleNumbers.slice(0, 1)) {
      traces.set(number, { position, points: tracePass(path, nudgeM + number * widthM, position) });
    }
    for (const number of traces.keys()) if (!passNumbers.includes(number)) traces.delete(number);
    currentPassNumber = passNumber;
    passes = [...traces]
      .filter(([, { points }]) => points.length > 1)
      .map(([number, { points }]) => ({
        passNumber: number,
        points,
        isCurrent: number === passNumber,
      }));
    return passes;
  };
}
