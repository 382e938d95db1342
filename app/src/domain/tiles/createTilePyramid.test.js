import fc from 'fast-check';
import { listTiles } from '../geometry/webMercator';
import { createTilePyramid, MIN_AREA_ZOOM } from './createTilePyramid';

const arbitraryArea = fc
  .record({
    west: fc.double({ min: -179, max: 179, noNaN: true }),
    south: fc.double({ min: -70, max: 70, noNaN: true }),
    zoomMax: fc.integer({ min: MIN_AREA_ZOOM, max: 17 }),
  })
  .map(({ west, south, zoomMax }) => ({ bbox: [west, south, west + 0.01, south + 0.01], zoomMax }));

test('numbers exactly the tiles that cover the area, coarse levels first', () => {
  fc.assert(
    fc.property(arbitraryArea, (area) => {
      const pyramid = createTilePyramid(area);
      const levelCount = area.zoomMax - MIN_AREA_ZOOM + 1;
      const expectedTiles = Array.from({ length: levelCount }, (_, index) =>
        listTiles(area.bbox, MIN_AREA_ZOOM + index),
      ).flat();
      const indexes = Array.from({ length: pyramid.tileCount }, (_, index) => index);
      expect(indexes.map(pyramid.getTile)).toEqual(expectedTiles);
      expect(expectedTiles.map(pyramid.findIndex)).toEqual(indexes);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('finds no index beside, above or below the area', () => {
  const pyramid = createTilePyramid({ bbox: [11, 48, 11.01, 48.01], zoomMax: 15 });
  const lastTile = pyramid.getTile(pyramid.tileCount - 1);
  const outsideTiles = [{ x: lastTile.x + 1 }, { zoom: 16 }, { zoom: MIN_AREA_ZOOM - 1 }];
  expect(outsideTiles.map((changes) => pyramid.findIndex({ ...lastTile, ...changes }))).toEqual([
    null,
    null,
    null,
  ]);
});
