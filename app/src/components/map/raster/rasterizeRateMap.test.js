import { RATE_TILE_SIZE_PX, rasterizeRateMap } from './rasterizeRateMap';

const BBOX = [0, 0, 8, 8];

const createRing = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const createZone = (rate, ...coordinates) => ({ rate, polygon: { type: 'Polygon', coordinates } });

/** Returns `getPixel(lon, lat)` for a raster whose palette index is the rate itself. */
async function rasterizeMap(rateMap) {
  const slicer = { yieldIfDue: async () => undefined };
  const pixels = await rasterizeRateMap({
    rateMap,
    bbox: BBOX,
    getColorIndex: (rate) => rate,
    slicer,
  });
  const toIndex = (degrees) => Math.floor((degrees / 8) * RATE_TILE_SIZE_PX);
  return pixels && ((lon, lat) => pixels[toIndex(8 - lat) * RATE_TILE_SIZE_PX + toIndex(lon)]);
}

test('fills a zone and leaves its hole and its surroundings empty', async () => {
  const getPixel = await rasterizeMap({
    zones: [createZone(5, createRing(1, 1, 5, 5), createRing(2, 2, 3, 3))],
  });

  expect([getPixel(4, 4), getPixel(2.5, 2.5), getPixel(4, 6)]).toEqual([5, 0, 0]);
});

test('shows the later of two overlapping zones, as rate control applies it', async () => {
  const getPixel = await rasterizeMap({
    zones: [createZone(1, createRing(0, 0, 5, 5)), createZone(2, createRing(3, 3, 8, 8))],
  });

  expect(getPixel(4, 4)).toBe(2);
});

test('fills a zone that is larger than the tile', async () => {
  const getPixel = await rasterizeMap({ zones: [createZone(3, createRing(-50, -50, 50, 50))] });

  expect([getPixel(0.01, 0.01), getPixel(7.99, 7.99)]).toEqual([3, 3]);
});

test('draws the first row of a grid in the south and leaves cells without a rate empty', async () => {
  const grid = {
    minLat: 0,
    minLon: 0,
    cellHeightDeg: 4,
    cellWidthDeg: 4,
    columnCount: 2,
    rowCount: 2,
  };
  const getPixel = await rasterizeMap({ grid: { ...grid, rates: Float64Array.of(1, 2, 3, NaN) } });

  expect([getPixel(2, 2), getPixel(6, 2), getPixel(2, 6), getPixel(6, 6)]).toEqual([1, 2, 3, 0]);
});

test('returns null for a tile that the map does not reach', async () => {
  expect(await rasterizeMap({ zones: [createZone(1, createRing(20, 20, 21, 21))] })).toBeNull();
});
