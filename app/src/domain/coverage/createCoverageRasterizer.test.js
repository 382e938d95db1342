import { paintPixelBox } from '@drawbar/testing/coverageFixtures';

import { convertXToLon, convertYToLat } from './coverageGrid';
import { RASTER_SIZE, createCoverageRasterizer } from './createCoverageRasterizer';
import { TaskCoverage } from './TaskCoverage';

const X = 519520 * 256;
const Y = 402270 * 256;
const PIXEL_HEIGHT_M = 0.149;
const locatePixel = (x, y) => ({ lon: convertXToLon(X + x), lat: convertYToLat(Y + y) });

function createView(sizePx, level) {
  const [southWest, northEast] = [locatePixel(-1, -1), locatePixel(sizePx, sizePx)];
  return {
    bbox: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    metersPerSample: PIXEL_HEIGHT_M * 2 ** level,
  };
}

function drawCompletely(rasterizer, view) {
  for (;;) {
    const { rasters, isComplete } = rasterizer.update(view);
    if (isComplete) return rasters;
  }
}

function readSample(rasters, { lat, lon }) {
  const raster = rasters.find(
    ({ bbox }) => lon >= bbox[0] && lat >= bbox[1] && lon < bbox[2] && lat < bbox[3],
  );
  if (!raster) return 0;
  const [west, south, east, north] = raster.bbox;
  const column = Math.floor(((lon - west) / (east - west)) * RASTER_SIZE);
  const row = Math.floor(((north - lat) / (north - south)) * RASTER_SIZE);
  return raster.pixels[row * RASTER_SIZE + column];
}

let coverage;
let layer;
const paintBox = (west, south, east, north, rate = 100) =>
  paintPixelBox(coverage, layer, [X + west, Y + south, X + east, Y + north], [rate]);

beforeEach(() => {
  coverage = new TaskCoverage('task');
  layer = coverage.getOrCreateLayer('sprayer', ['herbicide']);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('pass counts are drawn in place at level %d', (level) => {
  paintBox(0, 0, 512, 700);
  paintBox(0, 0, 230, 230);

  const rasters = drawCompletely(createCoverageRasterizer(layer), createView(1024, level));

  const points = [
    [100.5, 100.5],
    [400.5, 600.5],
    [600.5, 100.5],
    [100.5, 900.5],
  ];
  expect(points.map(([x, y]) => readSample(rasters, locatePixel(x, y)))).toEqual([2, 1, 0, 0]);
});

test('an edge is drawn to the pixel at the finest level', () => {
  paintBox(0, 0, 77, 45);

  const rasters = drawCompletely(createCoverageRasterizer(layer), createView(256, 0));

  const points = [
    [76.5, 44.5],
    [77.5, 44.5],
    [76.5, 45.5],
  ];
  expect(points.map(([x, y]) => readSample(rasters, locatePixel(x, y)))).toEqual([1, 0, 0]);
});

test.each([1, 5])('applied rates are drawn as classes at level %d', (level) => {
  paintBox(0, 0, 128, 128, 100);
  paintBox(128, 0, 256, 128, 200);
  const rateScale = { productId: 'herbicide', minRate: 100, maxRate: 200, classCount: 5 };

  const rasters = drawCompletely(
    createCoverageRasterizer(layer, { rateScale }),
    createView(256, level),
  );

  expect([50.5, 200.5].map((x) => readSample(rasters, locatePixel(x, 50.5)))).toEqual([1, 5]);
});

test('only the raster that was painted gets a new revision', () => {
  paintBox(0, 0, 1000, 1000);
  const rasterizer = createCoverageRasterizer(layer);
  const view = createView(1024, 1);
  const revisions = new Map(
    drawCompletely(rasterizer, view).map(({ key, revision }) => [key, revision]),
  );

  paintBox(10, 10, 20, 20);

  const { rasters } = rasterizer.update(view);
  expect(rasters.filter(({ key, revision }) => revisions.get(key) !== revision)).toHaveLength(1);
});

test('one update draws a bounded part of a large view', () => {
  paintBox(0, 0, 2048, 2048);

  expect(createCoverageRasterizer(layer).update(createView(2048, 3)).isComplete).toBe(false);
});

test('a view of a whole continent lists only the rasters with coverage', () => {
  paintBox(0, 0, 256, 256);

  const view = { bbox: [-20, 30, 30, 60], metersPerSample: 5000 };
  expect(createCoverageRasterizer(layer).update(view).rasters).toHaveLength(1);
});
