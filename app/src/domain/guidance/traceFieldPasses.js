import { computePlanarDistanceM } from '../geometry/localProjection';
import { containsPosition, getPolygons } from '../geometry/polygons';
import { toPoint } from './guidanceLines';
import { traceLocalPass } from './tracePass';

const MAX_PASS_COUNT = 60;
const CURVE_STEP_COUNT = 60;

const interpolatePoint = (from, to, fraction) => ({
  eastM: from.eastM + fraction * (to.eastM - from.eastM),
  northM: from.northM + fraction * (to.northM - from.northM),
});

/** Returns the boundary's edges, each with the range of offsets from the path that it can reach. */
async function measureEdges(path, boundary, slicer) {
  const edges = [];
  for (const ring of getPolygons(boundary).flat()) {
    let from = null;
    for (const [lon, lat] of ring) {
      const to = path.projection.toLocal({ lat, lon });
      to.offsetM = path.measureOffset(to.eastM, to.northM).offsetM;
      if (from)
        edges.push({
          from,
          to,
          lengthM: computePlanarDistanceM(from, to),
        });
      from = to;
      if (slicer.isDue()) await slicer.yieldIfDue();
    }
  }
  return edges;
}

/** Returns where along the segment from `start` to `end`, from 0 to 1, it crosses an edge. */
function findCrossings(start, end, edges) {
  const fractions = [];
  const eastM = end.eastM - start.eastM;
  const northM = end.northM - start.northM;
  for (const { from, to } of edges) {
    const edgeEastM = to.eastM - from.eastM;
    const edgeNorthM = to.northM - from.northM;
    const gapEastM = from.eastM - start.eastM;
    const gapNorthM = from.northM - start.northM;
    const determinant = eastM * edgeNorthM - northM * edgeEastM;
    const fraction = (gapEastM * edgeNorthM - gapNorthM * edgeEastM) / determinant;
    const edgeFraction = (gapEastM * northM - gapNorthM * eastM) / determinant;
    if (fraction >= 0 && fraction < 1 && edgeFraction >= 0 && edgeFraction <= 1)
      fractions.push(fraction);
  }
  return fractions.sort((first, second) => first - second);
}

function splitAtEdges(points, edges) {
  const polylines = [points.slice(0, 1)];
  for (let index = 1; index < points.length; index++) {
    for (const fraction of findCrossings(points[index - 1], points[index], edges)) {
      const crossing = interpolatePoint(points[index - 1], points[index], fraction);
      polylines[polylines.length - 1].push(crossing);
      polylines.push([crossing]);
    }
    polylines[polylines.length - 1].push(points[index]);
  }
  return polylines.filter((polyline) => polyline.length > 1);
}

/** Returns the numbers of the passes that reach the field, those nearest to the line if there are many. */
function listPassNumbers(edges, { widthM, nudgeM }) {
  const positions = edges.map(({ from }) => (from.offsetM - nudgeM) / widthM);
  const lowest = Math.ceil(positions.reduce((first, second) => Math.min(first, second)));
  const highest = Math.floor(positions.reduce((first, second) => Math.max(first, second)));
  const first = Math.max(lowest, Math.min(-MAX_PASS_COUNT / 2, highest - MAX_PASS_COUNT + 1));
  return Array.from(
    { length: Math.min(MAX_PASS_COUNT, highest - first + 1) },
    (_, index) => first + index,
  );
}

/** Returns the passes over a field as `{passNumber, points}`, cut at its boundary and its holes. */
export async function traceFieldPasses(path, spacing, { boundary, bbox }, slicer) {
  const { projection } = path;
  const [west, south, east, north] = bbox;
  const southWest = projection.toLocal({ lat: south, lon: west });
  const northEast = projection.toLocal({ lat: north, lon: east });
  const center = interpolatePoint(southWest, northEast, 0.5);
  const reachM = computePlanarDistanceM(southWest, northEast);
  const edges = await measureEdges(path, boundary, slicer);
  const isInField = ([first, second]) =>
    containsPosition(boundary, projection.toGeographic(interpolatePoint(first, second, 0.5)));

  const passes = [];
  for (const passNumber of listPassNumbers(edges, spacing)) {
    const offsetM = spacing.nudgeM + passNumber * spacing.widthM;
    const points = traceLocalPass(path, offsetM, center, {
      reachM,
      stepCount: path.isStraight ? 1 : CURVE_STEP_COUNT,
    });
    // A traced curve strays from its offset by less than one step.
    const nearEdges = edges.filter(
      ({ from, lengthM }) =>
        Math.abs(from.offsetM - offsetM) <= lengthM + reachM / CURVE_STEP_COUNT,
    );
    for (const polyline of splitAtEdges(points, nearEdges).filter(isInField)) {
      passes.push({
        passNumber,
        points: polyline.map((point) => toPoint(projection.toGeographic(point))),
      });
    }
    await slicer.yieldIfDue();
  }
  return passes;
}
