import { createLocalProjection } from '../geometry/localProjection';
import { createSegmentIndex } from './createSegmentIndex';

const MIN_SEGMENT_LENGTH_M = 0.01;
/** A curve is extended in the direction of its last metres, since one short segment is noisy. */
const END_DIRECTION_LENGTH_M = 5;

function projectVertices(points, projection) {
  const eastsM = [];
  const northsM = [];
  for (const [lat, lon] of points) {
    const { eastM, northM } = projection.toLocal({ lat, lon });
    const lastIndex = eastsM.length - 1;
    if (
      lastIndex < 0 ||
      Math.hypot(eastM - eastsM[lastIndex], northM - northsM[lastIndex]) >= MIN_SEGMENT_LENGTH_M
    ) {
      eastsM.push(eastM);
      northsM.push(northM);
    }
  }
  return { eastsM, northsM };
}

/**
 * Prepares the `[lat, lon]` points of a line or curve for measuring, or returns null if they all
 * coincide. `measureOffset(eastM, northM)` takes a point in the path's `projection` and returns
 * `{offsetM, rightEast, rightNorth}`: the distance to the nearest point of the path, positive to
 * the right of A to B, and the unit vector in which it grows. Past an end the path runs straight on.
 */
export function createGuidancePath(points) {
  const [lat, lon] = points[points.length >> 1];
  const projection = createLocalProjection({ lat, lon });
  const { eastsM, northsM } = projectVertices(points, projection);
  const lastIndex = eastsM.length - 1;
  if (lastIndex < 1) return null;
  const findNearest = createSegmentIndex(eastsM, northsM);

  const computeLengthM = (from, to) =>
    Math.hypot(eastsM[to] - eastsM[from], northsM[to] - northsM[from]);

  function computeRightNormal(from, to) {
    const lengthM = computeLengthM(from, to);
    return {
      rightEast: (northsM[to] - northsM[from]) / lengthM,
      rightNorth: (eastsM[from] - eastsM[to]) / lengthM,
    };
  }

  /** Returns the first vertex that is far enough from an end to give its direction. */
  function findDirectionVertex(endIndex, step) {
    for (let index = endIndex + step; index >= 0 && index <= lastIndex; index += step) {
      if (computeLengthM(endIndex, index) >= END_DIRECTION_LENGTH_M) return index;
    }
    return endIndex + step;
  }

  const startNormal = computeRightNormal(0, findDirectionVertex(0, 1));
  const endNormal = computeRightNormal(findDirectionVertex(lastIndex, -1), lastIndex);

  function measureAlongNormal({ rightEast, rightNorth }, vertexIndex, eastM, northM) {
    const offsetM =
      (eastM - eastsM[vertexIndex]) * rightEast + (northM - northsM[vertexIndex]) * rightNorth;
    return { offsetM, rightEast, rightNorth };
  }

  /** Outside a corner the nearest point is the vertex, and both segments decide the side. */
  function measureFromCorner(vertexIndex, eastM, northM) {
    const before = measureAlongNormal(
      computeRightNormal(vertexIndex - 1, vertexIndex),
      vertexIndex,
      eastM,
      northM,
    );
    const after = measureAlongNormal(
      computeRightNormal(vertexIndex, vertexIndex + 1),
      vertexIndex,
      eastM,
      northM,
    );
    const deltaEastM = eastM - eastsM[vertexIndex];
    const deltaNorthM = northM - northsM[vertexIndex];
    const offsetM = Math.sign(before.offsetM + after.offsetM) * Math.hypot(deltaEastM, deltaNorthM);
    if (Math.abs(offsetM) < MIN_SEGMENT_LENGTH_M) return after;
    return { offsetM, rightEast: deltaEastM / offsetM, rightNorth: deltaNorthM / offsetM };
  }

  function measureOffset(eastM, northM) {
    const { segmentIndex, fraction } = findNearest(eastM, northM);
    if (fraction > 0 && fraction < 1) {
      return measureAlongNormal(
        computeRightNormal(segmentIndex, segmentIndex + 1),
        segmentIndex,
        eastM,
        northM,
      );
    }
    const vertexIndex = segmentIndex + fraction;
    if (vertexIndex === 0) return measureAlongNormal(startNormal, 0, eastM, northM);
    if (vertexIndex === lastIndex) return measureAlongNormal(endNormal, lastIndex, eastM, northM);
    return measureFromCorner(vertexIndex, eastM, northM);
  }

  return { projection, measureOffset, isStraight: lastIndex === 1 };
}
