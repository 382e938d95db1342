import {
  measureDistanceM,
  measureHeadingRad,
  measureOffset,
  translatePose,
  wrapSignedAngle,
} from './planarGeometry';
import { connectPoses, getEndPose, roundPolyline } from './routeSegments';

const MIN_TURN_RADIUS_M = 6;
/** A pass runs this far into the headland, so that a trailed boom finishes before the turn. */
const PASS_OVERRUN_M = 7;
const HOLE_CLEARANCE_M = 4;
/** The lap starts this far past the first corner, where the implement is inside the field. */
const LAP_LEAD_IN_M = 6;

const getVertex = (ring, index) => ring[(index + ring.length) % ring.length];

function orientClockwise(ring) {
  const doubleArea = ring.reduce((sum, point, index) => {
    const next = getVertex(ring, index + 1);
    return sum + point.eastM * next.northM - next.eastM * point.northM;
  }, 0);
  return doubleArea > 0 ? [...ring].reverse() : ring;
}

function rotateToLongestEdge(ring) {
  const lengthsM = ring.map((point, index) => measureDistanceM(point, getVertex(ring, index + 1)));
  const startIndex = lengthsM.indexOf(Math.max(...lengthsM));
  return ring.map((_, index) => getVertex(ring, startIndex + index));
}

/** Moves each edge of a clockwise ring inward; edges that the offset inverts are removed first. */
function insetRing(ring, distanceM) {
  const inset = ring.map((point, index) => {
    const headingRad = measureHeadingRad(getVertex(ring, index - 1), point);
    const turnRad = wrapSignedAngle(
      measureHeadingRad(point, getVertex(ring, index + 1)) - headingRad,
    );
    return translatePose({ ...point, headingRad }, -distanceM * Math.tan(turnRad / 2), distanceM);
  });
  const invertedIndex = inset.findIndex((point, index) => {
    const headingRad = measureHeadingRad(getVertex(ring, index - 1), ring[index]);
    return measureOffset({ ...getVertex(inset, index - 1), headingRad }, point).forwardM < 0;
  });
  if (invertedIndex < 0) return inset;
  const remainingRing = ring.filter((_, index) => index !== invertedIndex);
  return remainingRing.length < 3 ? [] : insetRing(remainingRing, distanceM);
}

/** One closed lap that starts on the ring's first edge and overlaps its start by `overlapM`. */
function planLap(ring, radiusM, overlapM) {
  const edgePose = { ...ring[0], headingRad: measureHeadingRad(ring[0], ring[1]) };
  const startM = Math.min(radiusM + LAP_LEAD_IN_M, measureDistanceM(ring[0], ring[1]) / 2);
  return roundPolyline(
    [
      translatePose(edgePose, startM),
      ...ring.slice(1),
      ring[0],
      translatePose(edgePose, startM + overlapM),
    ],
    radiusM,
  );
}

/** Returns the range of `forwardM` that a ring of offsets occupies between two lateral limits. */
function measureSwathExtent(offsets, leftM, rightM) {
  const positionsM = offsets.flatMap((start, index) => {
    const end = getVertex(offsets, index + 1);
    const crossingsM = [leftM, rightM]
      .map((limitM) => (limitM - start.rightM) / (end.rightM - start.rightM))
      .filter((fraction) => fraction >= 0 && fraction <= 1)
      .map((fraction) => start.forwardM + fraction * (end.forwardM - start.forwardM));
    const isInSwath = start.rightM >= leftM && start.rightM <= rightM;
    return isInSwath ? [start.forwardM, ...crossingsM] : crossingsM;
  });
  if (positionsM.length === 0) return null;
  return { startM: Math.min(...positionsM), endM: Math.max(...positionsM) };
}

/** Returns `[forwardM, rightM]` waypoints that lead a pass around a hole on the nearer side. */
function planDetour(holeOffsets, passM, radiusM) {
  const lateralsM = holeOffsets.map(({ rightM }) => rightM);
  const leftM = Math.min(...lateralsM) - HOLE_CLEARANCE_M;
  const rightM = Math.max(...lateralsM) + HOLE_CLEARANCE_M;
  if (passM <= leftM || passM >= rightM) return [];
  const sideM = passM - leftM < rightM - passM ? leftM : rightM;
  const { startM, endM } = measureSwathExtent(holeOffsets, leftM, rightM);
  const rampM = Math.abs(sideM - passM) / 2 + radiusM;
  return [
    [startM - rampM, passM],
    [startM, sideM],
    [endM, sideM],
    [endM + rampM, passM],
  ];
}

function planPasses({ outerRing, holes, widthM, radiusM }) {
  const frame = { ...outerRing[0], headingRad: measureHeadingRad(outerRing[0], outerRing[1]) };
  const toOffsets = (ring) => ring.map((point) => measureOffset(frame, point));
  const interior = toOffsets(insetRing(outerRing, widthM));
  const lateralsM = interior.map(({ rightM }) => rightM / widthM);
  const firstIndex = Math.floor(Math.min(...lateralsM) + 0.01);
  const passes = [];
  for (let index = firstIndex; index < Math.max(...lateralsM) - 0.01; index += 1) {
    const passM = (index + 0.5) * widthM;
    const { startM, endM } = measureSwathExtent(interior, passM - widthM / 2, passM + widthM / 2);
    const detours = holes.flatMap((hole) => planDetour(toOffsets(hole), passM, radiusM));
    const isReversed = passes.length % 2 === 1;
    const points = [
      [startM - PASS_OVERRUN_M, passM],
      ...detours
        .filter(([forwardM]) => forwardM > startM && forwardM < endM)
        .sort(([first], [second]) => first - second),
      [endM + PASS_OVERRUN_M, passM],
    ].map(([forwardM, rightM]) => translatePose(frame, forwardM, rightM));
    passes.push(roundPolyline(isReversed ? points.reverse() : points, radiusM));
  }
  return passes;
}

function planPolygon([boundaryRing, ...holeRings], { widthM, radiusM, hasHeadlandLap }) {
  const outerRing = rotateToLongestEdge(orientClockwise(boundaryRing));
  const holes = holeRings.map(orientClockwise);
  const lapRings = hasHeadlandLap
    ? [insetRing(outerRing, widthM / 2), ...holes.map((hole) => insetRing(hole, -widthM / 2))]
    : [];
  const laps = lapRings
    .filter((ring) => ring.length >= 3)
    .map((ring) => planLap(ring, radiusM, PASS_OVERRUN_M));
  return [...laps, ...planPasses({ outerRing, holes, widthM, radiusM })];
}

/**
 * Plans the work in a field: a lap of the headland and of each hole, then parallel passes along
 * the longest edge, joined by turns. `polygons` are arrays of open rings on the local plane.
 */
export function planFieldRoute({ polygons, widthM, hasHeadlandLap = true }) {
  const radiusM = Math.max(MIN_TURN_RADIUS_M, widthM / 2);
  const turnRadiusM = Math.max(MIN_TURN_RADIUS_M, widthM * 0.4);
  const [firstLeg, ...otherLegs] = polygons.flatMap((rings) =>
    planPolygon(rings, { widthM, radiusM, hasHeadlandLap }),
  );
  if (!firstLeg) throw new RangeError(`The boundary is too narrow for widthM=${widthM}`);
  return otherLegs.reduce(
    (route, leg) => [
      ...route,
      ...connectPoses(getEndPose(route), leg[0].startPose, turnRadiusM),
      ...leg,
    ],
    firstLeg,
  );
}
