import { createGeometry, getPolygons } from '../domain/geometry/polygons';

// A rate map is one stream of numbers, cut into parts that are quick to serialize.
//   grid:  (rate or -1, cell count)…
//   zones: (rate, polygon count, (ring count, (point count, (Δlon, Δlat)…)…)…)…

const VALUES_PER_PART = 8192;
const CELLS_PER_PART = 65536;
const NO_RATE = -1;
/** Nine decimals, which is what ISO-XML carries. */
const UNITS_PER_DEGREE = 1e9;

function* encodeGrid({ rates }) {
  let values = [];
  let partStart = 0;
  for (let start = 0; start < rates.length;) {
    const rate = rates[start];
    const limit = Math.min(rates.length, partStart + CELLS_PER_PART);
    let end = start + 1;
    if (rate >= 0) while (end < limit && rates[end] === rate) end++;
    else while (end < limit && !(rates[end] >= 0)) end++;
    values.push(rate >= 0 ? rate : NO_RATE, end - start);
    start = end;
    if (values.length >= VALUES_PER_PART || end === limit) {
      yield values;
      values = [];
      partStart = end;
    }
  }
}

function* encodeZones(zones) {
  let values = [];
  let previousLon = 0;
  let previousLat = 0;
  for (const { polygon, rate } of zones) {
    const polygons = getPolygons(polygon);
    values.push(rate, polygons.length);
    for (const rings of polygons) {
      values.push(rings.length);
      for (const ring of rings) {
        values.push(ring.length);
        for (let index = 0; index < ring.length; index++) {
          const lon = Math.round(ring[index][0] * UNITS_PER_DEGREE);
          const lat = Math.round(ring[index][1] * UNITS_PER_DEGREE);
          values.push(lon - previousLon, lat - previousLat);
          previousLon = lon;
          previousLat = lat;
          if (values.length < VALUES_PER_PART) continue;
          yield values;
          values = [];
        }
      }
    }
  }
  if (values.length > 0) yield values;
}

/** Yields the parts of `rateMap`, each an array of numbers. */
export function encodeRateMap(rateMap) {
  return rateMap.grid ? encodeGrid(rateMap.grid) : encodeZones(rateMap.zones);
}

async function decodeGrid(values, gridLayout, slicer) {
  const rates = new Float64Array(gridLayout.columnCount * gridLayout.rowCount);
  let cellIndex = 0;
  for (let index = 0; index < values.length; index += 2) {
    const endIndex = cellIndex + values[index + 1];
    rates.fill(values[index] === NO_RATE ? NaN : values[index], cellIndex, endIndex);
    cellIndex = endIndex;
    if (index % VALUES_PER_PART === 0) await slicer.yieldIfDue();
  }
  return { grid: { ...gridLayout, rates } };
}

async function decodeZones(values, slicer) {
  let cursor = 0;
  let lon = 0;
  let lat = 0;

  function readList(readItem) {
    const items = new Array(values[cursor++]);
    for (let index = 0; index < items.length; index++) items[index] = readItem();
    return items;
  }
  function readPoint() {
    lon += values[cursor++];
    lat += values[cursor++];
    return [lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE];
  }
  const readRing = () => readList(readPoint);
  const readPolygon = () => readList(readRing);

  const zones = [];
  while (cursor < values.length) {
    const rate = values[cursor++];
    zones.push({ polygon: createGeometry(readList(readPolygon)), rate });
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  return { zones };
}

/** Rebuilds a rate map from its joined parts; `gridLayout` is null for zones. */
export function decodeRateMap(values, gridLayout, slicer) {
  return gridLayout ? decodeGrid(values, gridLayout, slicer) : decodeZones(values, slicer);
}
