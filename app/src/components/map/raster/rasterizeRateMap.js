import { computeBoundingBox, getPolygons } from '../../../domain/geometry/polygons';

export const RATE_TILE_SIZE_PX = 256;
const ZONES_PER_SLICE = 64;
const SKIPPED_ZONES_PER_SLICE = 16384;

/**
 * Fills one polygon by the even-odd rule, sampling pixel centers. Pixel rows are evenly spaced in
 * latitude, which differs from Mercator by far less than a pixel at the scale of a field.
 */
function fillPolygon(pixels, rings, [west, south, east, north], colorIndex) {
  const size = RATE_TILE_SIZE_PX;
  const scaleX = size / (east - west);
  const scaleY = size / (north - south);
  const crossingsByRow = new Map();
  for (const ring of rings) {
    for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
      const startY = (north - ring[previous][1]) * scaleY;
      const endY = (north - ring[index][1]) * scaleY;
      const firstRow = Math.max(0, Math.ceil(Math.min(startY, endY) - 0.5));
      const endRow = Math.min(size, Math.ceil(Math.max(startY, endY) - 0.5));
      if (firstRow >= endRow) continue;
      const startX = (ring[previous][0] - west) * scaleX;
      const slope = ((ring[index][0] - west) * scaleX - startX) / (endY - startY);
      for (let row = firstRow; row < endRow; row++) {
        const x = startX + (row + 0.5 - startY) * slope;
        const column = Math.max(0, Math.min(size, Math.ceil(x - 0.5)));
        const crossings = crossingsByRow.get(row);
        if (crossings) crossings.push(column);
        else crossingsByRow.set(row, [column]);
      }
    }
  }
  crossingsByRow.forEach((crossings, row) => {
    crossings.sort((first, second) => first - second);
    for (let index = 0; index + 1 < crossings.length; index += 2) {
      pixels.fill(colorIndex, row * size + crossings[index], row * size + crossings[index + 1]);
    }
  });
}

async function computeZoneBounds(zones, slicer) {
  const bounds = new Float64Array(zones.length * 4);
  for (let index = 0; index < zones.length; index++) {
    bounds.set(computeBoundingBox(zones[index].polygon), index * 4);
    if (index % ZONES_PER_SLICE === 0) await slicer.yieldIfDue();
  }
  return bounds;
}

const boundsByZones = new WeakMap();

async function paintZones({ pixels, zones, bbox, getColorIndex, slicer }) {
  if (!boundsByZones.has(zones)) boundsByZones.set(zones, await computeZoneBounds(zones, slicer));
  const bounds = boundsByZones.get(zones);
  const [west, south, east, north] = bbox;
  let paintedCount = 0;
  // Painted in order, so that the later of two overlapping zones shows, as it is applied.
  for (let index = 0; index < zones.length; index++) {
    if (index % SKIPPED_ZONES_PER_SLICE === 0) await slicer.yieldIfDue();
    const offset = index * 4;
    if (bounds[offset] > east || bounds[offset + 2] < west) continue;
    if (bounds[offset + 1] > north || bounds[offset + 3] < south) continue;
    const colorIndex = getColorIndex(zones[index].rate);
    for (const rings of getPolygons(zones[index].polygon)) {
      fillPolygon(pixels, rings, bbox, colorIndex);
    }
    if (++paintedCount % ZONES_PER_SLICE === 0) await slicer.yieldIfDue();
  }
  return paintedCount > 0;
}

async function paintGrid({ pixels, grid, bbox, getColorIndex, slicer }) {
  const size = RATE_TILE_SIZE_PX;
  const [west, south, east, north] = bbox;
  const gridColumns = Int32Array.from({ length: size }, (_, column) => {
    const lon = west + ((column + 0.5) / size) * (east - west);
    return Math.floor((lon - grid.minLon) / grid.cellWidthDeg);
  });
  if (gridColumns[0] >= grid.columnCount || gridColumns[size - 1] < 0) return false;
  let previousGridRow = -1;
  for (let row = 0; row < size; row++) {
    const lat = north - ((row + 0.5) / size) * (north - south);
    const gridRow = Math.floor((lat - grid.minLat) / grid.cellHeightDeg);
    if (gridRow < 0 || gridRow >= grid.rowCount) continue;
    if (gridRow === previousGridRow) {
      pixels.copyWithin(row * size, (row - 1) * size, row * size);
      continue;
    }
    previousGridRow = gridRow;
    for (let column = 0; column < size; column++) {
      const gridColumn = gridColumns[column];
      if (gridColumn < 0 || gridColumn >= grid.columnCount) continue;
      const rate = grid.rates[gridRow * grid.columnCount + gridColumn];
      if (rate >= 0) pixels[row * size + column] = getColorIndex(rate);
    }
    await slicer.yieldIfDue();
  }
  return previousGridRow >= 0;
}

/**
 * Rasterizes the part of `rateMap` in `bbox` to palette indexes, 0 where it has no rate.
 * Resolves to null if the map does not reach into `bbox`.
 */
export async function rasterizeRateMap({ rateMap, bbox, getColorIndex, slicer }) {
  const pixels = new Uint8Array(RATE_TILE_SIZE_PX ** 2);
  const job = { pixels, bbox, getColorIndex, slicer };
  const hasPainted = rateMap.grid
    ? await paintGrid({ ...job, grid: rateMap.grid })
    : await paintZones({ ...job, zones: rateMap.zones });
  return hasPainted ? pixels : null;
}
