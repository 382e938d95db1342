import { computePlanarDistanceM } from '@drawbar/app/src/domain/geometry/localProjection';

import { computeHeadingRad, measureOffset, translatePose, wrapSignedAngle } from './planarGeometry';
import { joinLegs } from './joinLegs';
import { roundPolyline } from './routeSegments';

const MIN_TURN_RADIUS_M = 6;
/** A pass runs this far into the headland, so that a trailed boom finishes before the turn. */
const PASS_OVERRUN_M = 7;
const MAX_WAYPOINT_COUNT = 24;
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
  const lengthsM = ring.map((point, index) =>
    computePlanarDistanceM(point, getVertex(ring, index + 1)),
  );
  const startIndex = lengthsM.indexOf(Math.max(...lengthsM));
  return ring.map((_, index) => getVertex(ring, startIndex + index));
}

/** Moves each edge of a clockwise ring inward; edges that the offset inverts are removed first. */
function insetRing(ring, distanceM) {
  const inset = ring.map((point, index) => {
    const headingRad = computeHeadingRad(getVertex(ring, index - 1), point);
    const turnRad = wrapSignedAngle(
      computeHeadingRad(point, getVertex(ring, index + 1)) - headingRad,
    );
    return translatePose({ ...point, headingRad }, -distanceM * Math.tan(turnRad / 2), distanceM);
  });
  const invertedIndex = inset.findIndex((point, index) => {
    const headingRad = computeHeadingRad(getVertex(ring, index - 1), ring[index]);
    return measureOffset({ ...getVertex(inset, index - 1), headingRad }, point).forwardM < 0;
  });
  if (invertedIndex < 0) return inset;
  const remainingRing = ring.filter((_, index) => index !== invertedIndex);
  return remainingRing.length < 3 ? [] : insetRing(remainingRing, distanceM);
}

/** One closed lap that starts on the ring's first edge and overlaps its start by `overlapM`. */
function planLap(ring, radiusM, overlapM) {
  const edgePose = { ...ring[0], headingRad: computeHeadingRad(ring[0], ring[1]) };
  const startM = Math.min(radiusM + LAP_LEAD_IN_M, computePlanarDistanceM(ring[0], ring[1]) / 2);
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

/** Lists, in order, the `forwardM` at which a ring of offsets crosses the line at `lateralM`. */
function listCrossingsM(offsets, lateralM) {
  return offsets
    .flatMap((start, index) => {
      const end = getVertex(offsets, index + 1);
      if (start.rightM > lateralM === end.rightM > lateralM) return [];
      const fraction = (lateralM - start.rightM) / (end.rightM - start.rightM);
      return start.forwardM + fraction * (end.forwardM - start.forwardM);
    })
    .sort((first, second) => first - second);
}

/** Lists the stretches of a pass that lie within the lap and whose swath reaches the interior. */
function listStretches({ lap, interior, passM, widthM }) {
  const workedPositionsM = [
    ...[-0.49, 0.49].flatMap((side) => listCrossingsM(interior, passM + side * widthM)),
    ...interior
      .filter(({ rightM }) => Math.abs(rightM - passM) < widthM / 2)
      .map(({ forwardM }) => forwardM),
  ];
  return listCrossingsM(lap, passM).flatMap((entryM, index, crossingsM) => {
    const exitM = crossingsM[index + 1];
    const positionsM = workedPositionsM.filter(
      (positionM) => positionM > entryM - widthM && positionM < exitM + widthM,
    );
    if (index % 2 === 1 || positionsM.length === 0) return [];
    return {
      startM: Math.max(entryM, Math.min(...positionsM) - PASS_OVERRUN_M),
      endM: Math.min(exitM, Math.max(...positionsM) + PASS_OVERRUN_M),
    };
  });
}

/** Returns `[forwardM, rightM]` waypoints that lead a pass around a hole on the nearer side. */
function planDetour(holeOffsets, passM, radiusM) {
  const lateralsM = holeOffsets.map(({ rightM }) => rightM);
  const leftM = Math.min(...lateralsM) - HOLE_CLEARANCE_M;
  const rightM = Math.max(...lateralsM) + HOLE_CLEARANCE_M;
  if (passM <= leftM || passM >= rightM) return [];
  const sideM = passM - leftM < rightM - passM ? leftM : rightM;
  const positionsM = holeOffsets.map(({ forwardM }) => forwardM);
  const [startM, endM] = [Math.min(...positionsM), Math.max(...positionsM)];
  const rampM = Math.abs(sideM - passM) / 2 + radiusM;
  return [
    [startM - rampM, passM],
    [startM, sideM],
    [endM, sideM],
    [endM + rampM, passM],
  ];
}

function planPasses({ outerRing, holes, widthM, radiusM }) {
  const frame = { ...outerRing[0], headingRad: computeHeadingRad(outerRing[0], outerRing[1]) };
  const toOffsets = (ring) => ring.map((point) => measureOffset(frame, point));
  const [lap, interior] = [widthM / 2, widthM].map((insetM) =>
    toOffsets(insetRing(outerRing, insetM)),
  );
  const laterals = interior.map(({ rightM }) => rightM / widthM);
  const passes = [];
  for (
    let index = Math.floor(Math.min(...laterals) + 0.01);
    index < Math.max(...laterals) - 0.01;
    index += 1
  ) {
    const passM = (index + 0.5) * widthM;
    const detours = holes
      .flatMap((hole) => planDetour(toOffsets(hole), passM, radiusM))
      .sort(([first], [second]) => first - second);
    const polylines = listStretches({ lap, interior, passM, widthM })
      .filter(({ startM, endM }) => endM > startM + 1)
      .map(({ startM, endM }) =>
        [
          [startM, passM],
          ...detours.filter(([forwardM]) => forwardM > startM && forwardM < endM),
          [endM, passM],
        ].map(([forwardM, rightM]) => translatePose(frame, forwardM, rightM)),
      );
    const isReversed = index % 2 === 0;
    passes.push(
      ...(isReversed ? polylines.reverse().map((points) => points.reverse()) : polylines),
    );
  }
  return passes.map((points) => roundPolyline(points, radiusM));
}

function planPolygon([boundaryRing, ...holeRings], widthM) {
  const radiusM = Math.max(MIN_TURN_RADIUS_M, widthM / 2);
  const outerRing = rotateToLongestEdge(orientClockwise(boundaryRing));
  const holes = holeRings.map(orientClockwise);
  const laps = [
    insetRing(outerRing, widthM / 2),
    ...holes.map((hole) => insetRing(hole, -widthM / 2)),
  ]
    .filter((ring) => ring.length >= 3)
    .map((ring) => planLap(ring, radiusM, PASS_OVERRUN_M));
  return { laps, passes: planPasses({ outerRing, holes, widthM, radiusM }) };
}

function selectWaypoints(laps) {
  const poses = laps.flat().map(({ startPose }) => startPose);
  const stride = Math.ceil(poses.length / MAX_WAYPOINT_COUNT);
  return poses.filter((_, index) => index % stride === 0);
}

/**
 * Plans the work in a field: a lap of the headland and of each hole, then parallel passes along
 * the longest edge, joined by turns. `polygons` are arrays of open rings on the local plane.
 */
export function planFieldRoute({ polygons, widthM, hasHeadlandLap = true }) {
  const plans = polygons.map((rings) => planPolygon(rings, widthM));
  const legs = plans.flatMap(({ laps, passes }) =>
    hasHeadlandLap ? [...laps, ...passes] : passes,
  );
  if (legs.length === 0) throw new RangeError(`The boundary is too narrow for widthM=${widthM}`);
  return joinLegs(legs, {
    rings: polygons.flat(),
    radiusM: Math.max(MIN_TURN_RADIUS_M, widthM * 0.4),
    waypoints: selectWaypoints(plans.flatMap(({ laps }) => laps)),
  });
}
