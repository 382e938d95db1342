import { FULL_TURN_RAD, translatePose } from './planarGeometry';
import { compareRouteLengths, getEndPose, listConnections, sampleRoute } from './routeSegments';

/** Where a turn does not fit, the legs on both sides of it are shortened by these lengths. */
const SHORTENINGS_M = [0, 3, 6, 9, 12, 16, 20];
const SAMPLE_SPACING_M = 3;
/** The distance that the tractor keeps from the boundary on each side. */
const CLEARANCE_M = 1.5;

function containsPoint(rings, { eastM, northM }) {
  let isInside = false;
  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      const fraction = (northM - start.northM) / (end.northM - start.northM);
      const isCrossed = start.northM > northM !== end.northM > northM;
      if (isCrossed && eastM < start.eastM + fraction * (end.eastM - start.eastM))
        isInside = !isInside;
    });
  }
  return isInside;
}

function isRouteInside(rings, segments) {
  return sampleRoute(segments, SAMPLE_SPACING_M).every((pose) =>
    [-CLEARANCE_M, CLEARANCE_M].every((rightM) =>
      containsPoint(rings, translatePose(pose, 0, rightM)),
    ),
  );
}

function shortenLine(segment, shorteningM) {
  const removedM = segment.curvaturePerM === 0 ? Math.min(shorteningM, segment.lengthM) : 0;
  return { removedM, segment: { ...segment, lengthM: segment.lengthM - removedM } };
}

/** Lists the routes through one waypoint, which is passed in either direction. */
function listDetours(from, to, { waypoints, radiusM }) {
  return waypoints
    .flatMap((pose) => [pose, { ...pose, headingRad: pose.headingRad + FULL_TURN_RAD / 2 }])
    .flatMap((pose) =>
      listConnections(from, pose, radiusM).flatMap((approach) =>
        listConnections(pose, to, radiusM).map((departure) => [...approach, ...departure]),
      ),
    )
    .sort(compareRouteLengths);
}

/** Returns `lastSegment`, a turn and `firstSegment`; the turn leaves the field only if it must. */
function planTurn(lastSegment, firstSegment, field) {
  const listShortestConnection = (from, to) => listConnections(from, to, field.radiusM).slice(0, 1);
  for (const listTurns of [listShortestConnection, listDetours]) {
    for (const shorteningM of SHORTENINGS_M) {
      const { segment: exit } = shortenLine(lastSegment, shorteningM);
      const { segment: entry, removedM } = shortenLine(firstSegment, shorteningM);
      const startPose = translatePose(entry.startPose, removedM);
      const turn = listTurns(getEndPose([exit]), startPose, field).find((route) =>
        isRouteInside(field.rings, route),
      );
      if (turn) return [exit, ...turn, { ...entry, startPose }];
    }
  }
  const [turn] = listShortestConnection(getEndPose([lastSegment]), firstSegment.startPose);
  return [lastSegment, ...turn, firstSegment];
}

/**
 * Joins routes into one. `field` is `{rings, radiusM, waypoints}`: the boundary, the turning
 * radius, and the poses through which a turn may make a detour.
 */
export function joinLegs(legs, field) {
  return legs.reduce((route, [firstSegment, ...otherSegments]) => [
    ...route.slice(0, -1),
    ...planTurn(route[route.length - 1], firstSegment, field),
    ...otherSegments,
  ]);
}
