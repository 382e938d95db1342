import { computeBoundingBox, mergeBoundingBoxes } from '../geometry/polygons';

const CELLS_PER_SLICE = 65536;
const ZONES_PER_SLICE = 256;

/** Returns [west, south, east, north] of a rate map's grid. */
function getGridBounds({ minLat, minLon, cellHeightDeg, cellWidthDeg, columnCount, rowCount }) {
  return [minLon, minLat, minLon + columnCount * cellWidthDeg, minLat + rowCount * cellHeightDeg];
}

async function summarizeGrid(grid, slicer) {
  const { rates } = grid;
  const distinctRates = new Set();
  let minRate = Infinity;
  let maxRate = -Infinity;
  let previousRate = NaN;
  for (let start = 0; start < rates.length; start += CELLS_PER_SLICE) {
    const end = Math.min(rates.length, start + CELLS_PER_SLICE);
    for (let index = start; index < end; index++) {
      const rate = rates[index];
      if (rate === previousRate || !(rate >= 0)) continue;
      previousRate = rate;
      distinctRates.add(rate);
      if (rate < minRate) minRate = rate;
      if (rate > maxRate) maxRate = rate;
    }
    await slicer.yieldIfDue();
  }
  return { minRate, maxRate, zoneCount: distinctRates.size, bbox: getGridBounds(grid) };
}

async function summarizeZones(zones, slicer) {
  const boxes = [];
  let minRate = Infinity;
  let maxRate = -Infinity;
  for (let start = 0; start < zones.length; start += ZONES_PER_SLICE) {
    const slice = zones.slice(start, start + ZONES_PER_SLICE);
    const rates = slice.map((zone) => zone.rate);
    boxes.push(mergeBoundingBoxes(slice.map((zone) => computeBoundingBox(zone.polygon))));
    minRate = Math.min(minRate, ...rates);
    maxRate = Math.max(maxRate, ...rates);
    await slicer.yieldIfDue();
  }
  return { minRate, maxRate, zoneCount: zones.length, bbox: mergeBoundingBoxes(boxes) };
}

/** Resolves to `{minRate, maxRate, zoneCount, bbox}`. The cells of one rate count as one zone. */
export function summarizeRateMap(rateMap, slicer) {
  return rateMap.grid ? summarizeGrid(rateMap.grid, slicer) : summarizeZones(rateMap.zones, slicer);
}
