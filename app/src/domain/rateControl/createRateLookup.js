import { getPolygons, isInRing } from '../geometry/polygons';
import { computeRingBounds } from '../geometry/rings';

/** A polygon with more vertices than this has its edges indexed by latitude. */
const BANDED_VERTEX_COUNT = 48;
const VERTICES_PER_BAND = 8;
const MAX_CELLS_PER_AXIS = 256;
const WORK_PER_YIELD_CHECK = 1000;

function createGridLookup({
  minLat,
  minLon,
  cellHeightDeg,
  cellWidthDeg,
  columnCount,
  rowCount,
  rates,
}) {
  return {
    getRate(lat, lon) {
      const row = Math.floor((lat - minLat) / cellHeightDeg);
      const column = Math.floor((lon - minLon) / cellWidthDeg);
      if (!(row >= 0 && row < rowCount && column >= 0 && column < columnCount)) return null;
      const rate = rates[row * columnCount + column];
      return Number.isNaN(rate) ? null : rate;
    },
  };
}

function computeBucketIndex(value, minimum, maximum, bucketCount) {
  const index = Math.floor(((value - minimum) / (maximum - minimum)) * bucketCount);
  if (index >= bucketCount) return bucketCount - 1;
  return index > 0 ? index : 0;
}

/** Returns, for each band of latitude, the end points of the edges that reach into it. */
async function indexEdgesByLatitude(rings, [, south, , north], bandCount, slicer) {
  const bands = Array.from({ length: bandCount }, () => []);
  for (const ring of rings) {
    let previousBand = computeBucketIndex(ring[0][1], south, north, bandCount);
    for (let index = 1; index < ring.length; index++) {
      const band = computeBucketIndex(ring[index][1], south, north, bandCount);
      const lastBand = Math.max(band, previousBand);
      for (let bandIndex = Math.min(band, previousBand); bandIndex <= lastBand; bandIndex++) {
        bands[bandIndex].push(ring[index - 1], ring[index]);
      }
      previousBand = band;
      if (index % WORK_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
    }
  }
  return bands;
}

function containsPoint({ rings, bounds, bands }, lon, lat) {
  if (lon < bounds[0] || lat < bounds[1] || lon > bounds[2] || lat > bounds[3]) return false;
  let isInside = false;
  if (!bands) {
    for (let index = 0; index < rings.length; index++) {
      if (isInRing(rings[index], lon, lat)) isInside = !isInside;
    }
    return isInside;
  }
  const edges = bands[computeBucketIndex(lat, bounds[1], bounds[3], bands.length)];
  for (let index = 0; index < edges.length; index += 2) {
    const from = edges[index];
    const to = edges[index + 1];
    if (from[1] > lat === to[1] > lat) continue;
    if (lon < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]))
      isInside = !isInside;
  }
  return isInside;
}

async function listZoneParts(zones, slicer) {
  const parts = [];
  const extent = [Infinity, Infinity, -Infinity, -Infinity];
  let pendingWork = 0;
  for (const { polygon, rate } of zones) {
    for (const rings of getPolygons(polygon)) {
      const bounds = computeRingBounds(rings[0]);
      const vertexCount = rings.reduce((sum, ring) => sum + ring.length, 0);
      const bands =
        vertexCount > BANDED_VERTEX_COUNT
          ? await indexEdgesByLatitude(
              rings,
              bounds,
              Math.ceil(vertexCount / VERTICES_PER_BAND),
              slicer,
            )
          : null;
      parts.push({ rings, bounds, bands, rate });
      extent[0] = Math.min(extent[0], bounds[0]);
      extent[1] = Math.min(extent[1], bounds[1]);
      extent[2] = Math.max(extent[2], bounds[2]);
      extent[3] = Math.max(extent[3], bounds[3]);
      pendingWork += vertexCount;
      if (pendingWork >= WORK_PER_YIELD_CHECK) {
        pendingWork = 0;
        await slicer.yieldIfDue();
      }
    }
  }
  return { parts, extent };
}

/** A uniform grid, unlike a packed R-tree, can be filled a few zones at a time. */
async function createZoneLookup(zones, slicer) {
  const { parts, extent } = await listZoneParts(zones, slicer);
  const [west, south, east, north] = extent;
  const axisCellCount = Math.min(MAX_CELLS_PER_AXIS, Math.ceil(Math.sqrt(parts.length)));
  const getColumn = (lon) => computeBucketIndex(lon, west, east, axisCellCount);
  const getRow = (lat) => computeBucketIndex(lat, south, north, axisCellCount);
  const cells = new Array(axisCellCount * axisCellCount).fill(null);

  let pendingWork = 0;
  for (const part of parts) {
    const firstColumn = getColumn(part.bounds[0]);
    const lastColumn = getColumn(part.bounds[2]);
    const lastRow = getRow(part.bounds[3]);
    for (let row = getRow(part.bounds[1]); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        (cells[row * axisCellCount + column] ??= []).push(part);
      }
      pendingWork += lastColumn - firstColumn + 1;
      if (pendingWork >= WORK_PER_YIELD_CHECK) {
        pendingWork = 0;
        await slicer.yieldIfDue();
      }
    }
  }

  return {
    getRate(lat, lon) {
      if (!(lon >= west && lon <= east && lat >= south && lat <= north)) return null;
      const candidates = cells[getRow(lat) * axisCellCount + getColumn(lon)];
      if (!candidates) return null;
      for (let index = candidates.length - 1; index >= 0; index--) {
        if (containsPoint(candidates[index], lon, lat)) return candidates[index].rate;
      }
      return null;
    },
  };
}

/**
 * Indexes `rateMap` (`{zones}` or `{grid}`) in slices and resolves to `{getRate(lat, lon)}`, which
 * returns null outside every zone. Where zones overlap the later one applies, as the map draws it.
 */
export async function createRateLookup(rateMap, slicer) {
  return rateMap.grid ? createGridLookup(rateMap.grid) : createZoneLookup(rateMap.zones, slicer);
}
