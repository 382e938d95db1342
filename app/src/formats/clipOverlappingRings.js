import polygonClipping from 'polygon-clipping';

import { hasSelfIntersection } from '../domain/geometry/findSelfIntersection';
import { isInRing } from '../domain/geometry/polygons';
import { computeRingBounds, computeSignedRingArea } from '../domain/geometry/rings';
import { FileFormatError } from './createIssueLog';

const overlapsBounds = (first, second) =>
  first[0] < second[2] && first[2] > second[0] && first[1] < second[3] && first[3] > second[1];

async function isPartlyInside(ring, outerRing, slicer) {
  const isFirstInside = isInRing(outerRing, ring[0][0], ring[0][1]);
  for (const [lon, lat] of ring) {
    if (isInRing(outerRing, lon, lat) !== isFirstInside) return true;
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  return false;
}

async function hasPartialOverlap(sortedRings, slicer) {
  for (const [index, inner] of sortedRings.entries()) {
    for (const outer of sortedRings.slice(0, index)) {
      if (
        overlapsBounds(inner.bounds, outer.bounds) &&
        (await isPartlyInside(inner.ring, outer.ring, slicer))
      )
        return true;
    }
    await slicer.yieldIfDue();
  }
  return false;
}

/** The library gives up on some nearly coincident edges. */
function applyRing(polygons, ring, isHole) {
  try {
    return isHole
      ? polygonClipping.difference(polygons, [ring])
      : polygonClipping.union(polygons, [ring]);
  } catch (error) {
    throw new FileFormatError(
      'import.overlappingRings',
      `Rings cannot be clipped: ${error.message}`,
    );
  }
}

/**
 * Terminals record holes that reach beyond the boundary, and parts that overlap. Resolves to the
 * polygons that `[{ring, isHole}]` enclose after clipping, or to null when there is nothing to clip
 * or a ring crosses itself.
 */
export async function clipOverlappingRings(declaredRings, slicer) {
  if (declaredRings.length < 2) return null;
  const sortedRings = declaredRings
    .map((entry) => ({
      ...entry,
      bounds: computeRingBounds(entry.ring),
      size: Math.abs(computeSignedRingArea(entry.ring)),
    }))
    .sort((first, second) => second.size - first.size);
  if (!(await hasPartialOverlap(sortedRings, slicer))) return null;
  if (sortedRings.some(({ ring }) => hasSelfIntersection(ring))) return null;

  // From the largest exterior to the smallest ring, so that an island survives the hole around it.
  const largestExterior = sortedRings.find(({ isHole }) => !isHole);
  let polygons = largestExterior ? [[largestExterior.ring]] : [];
  for (const { ring, isHole } of sortedRings.filter((entry) => entry !== largestExterior)) {
    polygons = applyRing(polygons, ring, isHole);
    await slicer.yieldIfDue();
  }
  return polygons;
}
