import { hasSelfIntersection } from '../domain/geometry/findSelfIntersection';
import { computeAreaHa } from '../domain/geometry/geodesicArea';
import { createGeometry, isInRing } from '../domain/geometry/polygons';
import {
  computeRingBounds,
  computeSignedRingArea,
  createBoxGeometry,
  listScanlineSpans,
} from '../domain/geometry/rings';

const MIN_CLOSED_RING_LENGTH = 4;
const INTERIOR_OFFSET_FRACTION = 1e-4;
const AREA_SCANLINE_COUNT = 64;

/** Closes `points` in place and returns them, or null when they are too few to enclose an area. */
export function closeRing(points) {
  if (points.length === 0) return null;
  const first = points[0];
  const last = points[points.length - 1];
  if (first[0] !== last[0] || first[1] !== last[1]) points.push(first);
  return points.length >= MIN_CLOSED_RING_LENGTH ? points : null;
}

/** Vertices may lie on a neighbouring ring, so containment is tested just inside the first edge. */
function findInteriorPoint(ring, signedArea) {
  const from = ring[0];
  const to = ring.find((point) => point[0] !== from[0] || point[1] !== from[1]) ?? from;
  const offset = Math.sign(signedArea) * INTERIOR_OFFSET_FRACTION;
  return [
    (from[0] + to[0]) / 2 - (to[1] - from[1]) * offset,
    (from[1] + to[1]) / 2 + (to[0] - from[0]) * offset,
  ];
}

/** `containers` is ordered by descending area, so the last match is the innermost. */
function findParent(containers, { ring, bounds, signedArea }) {
  const [x, y] = findInteriorPoint(ring, signedArea);
  for (let index = containers.length - 1; index >= 0; index--) {
    const outer = containers[index].bounds;
    if (
      outer[0] > bounds[0] ||
      outer[1] > bounds[1] ||
      outer[2] < bounds[2] ||
      outer[3] < bounds[3]
    )
      continue;
    if (isInRing(containers[index].ring, x, y)) return containers[index];
  }
  return null;
}

/**
 * Groups `[{ring, isHole}]` into polygon coordinates by containment, whatever their order and
 * orientation. A ring without `isHole` is a hole when it lies directly inside an exterior. A
 * declared ring that would change nothing, such as a hole outside every exterior, is dropped.
 */
export async function assemblePolygons(declaredRings, slicer) {
  const candidates = [];
  for (const { ring, isHole } of declaredRings) {
    const bounds = computeRingBounds(ring);
    const signedArea = computeSignedRingArea(ring);
    candidates.push({
      ring,
      isHole,
      bounds,
      signedArea,
      size: Math.abs(signedArea),
      polygon: null,
    });
  }
  candidates.sort((first, second) => second.size - first.size);

  const containers = [];
  const polygons = [];
  for (const candidate of candidates) {
    const parentPolygon = findParent(containers, candidate)?.polygon;
    if (slicer.isDue()) await slicer.yieldIfDue();
    if (candidate.isHole !== undefined && candidate.isHole !== Boolean(parentPolygon)) continue;
    if (parentPolygon) {
      parentPolygon.push(candidate.ring);
    } else {
      candidate.polygon = [candidate.ring];
      polygons.push(candidate.polygon);
    }
    containers.push(candidate);
  }
  return polygons;
}

/** The lobes of a crossed ring cancel in the signed area, so the enclosed area is scanned instead. */
function estimateEnclosedAreaHa(rings) {
  const [west, south, east, north] = computeRingBounds(rings[0]);
  let spanSumDeg = 0;
  for (let line = 0.5; line < AREA_SCANLINE_COUNT; line++) {
    const lat = south + ((north - south) * line) / AREA_SCANLINE_COUNT;
    for (const [start, end] of listScanlineSpans(rings, lat)) spanSumDeg += end - start;
  }
  const boxAreaHa = computeAreaHa(createBoxGeometry([west, south, east, north]));
  return (boxAreaHa * spanSumDeg) / (AREA_SCANLINE_COUNT * (east - west));
}

/**
 * Returns the GeoJSON geometry of those `polygons` that do not cross themselves, or null when none
 * remains. `onRejected(areaHa)` is called for each of the others.
 */
export function createValidGeometry(polygons, onRejected) {
  const validPolygons = polygons.filter((rings) => {
    if (!rings.some(hasSelfIntersection)) return true;
    onRejected(estimateEnclosedAreaHa(rings));
    return false;
  });
  return validPolygons.length > 0 ? createGeometry(validPolygons) : null;
}
