import { IMMEDIATE_SLICER } from '@drawbar/testing/farmDataFixtures';
import fc from 'fast-check';

import { containsPosition } from '../geometry/polygons';
import { createBoxGeometry } from '../geometry/rings';
import { createRateLookup } from './createRateLookup';

function createStarRing([lon, lat], radius, pointCount) {
  const ring = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const distance = index % 2 === 0 ? radius : radius * 0.6;
    return [lon + distance * Math.cos(angle), lat + distance * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

test('gives the rate of the last zone that contains the position', async () => {
  const coordinate = fc.integer({ min: 0, max: 1e6 }).map((value) => value / 1e6 + 1e-8);
  const shape = fc.tuple(fc.tuple(coordinate, coordinate), fc.integer({ min: 4, max: 120 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(shape, { maxLength: 30 }),
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 30 }),
      async (shapes, points) => {
        const zones = shapes.map(([center, pointCount], rate) => ({
          rate,
          polygon: {
            type: 'Polygon',
            coordinates: [createStarRing(center, 0.3, pointCount), createStarRing(center, 0.1, 8)],
          },
        }));
        const lookup = await createRateLookup({ zones }, IMMEDIATE_SLICER);
        const findRate = ([lon, lat]) =>
          zones.findLast(({ polygon }) => containsPosition(polygon, { lat, lon }))?.rate ?? null;
        expect(points.map(([lon, lat]) => lookup.getRate(lat, lon))).toEqual(points.map(findRate));
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('a position on the edge between two zones has a rate', async () => {
  const zones = [0, 1].map((west) => ({
    polygon: createBoxGeometry([west, 0, west + 1, 1]),
    rate: 100 + west,
  }));
  expect((await createRateLookup({ zones }, IMMEDIATE_SLICER)).getRate(0.5, 1)).toBe(101);
});

test('a position beside a grid does not wrap to the next row', async () => {
  const grid = {
    minLat: 0,
    minLon: 0,
    cellHeightDeg: 1,
    cellWidthDeg: 1,
    columnCount: 2,
    rowCount: 2,
    rates: Float64Array.of(1, 2, 3, 4),
  };
  const { getRate } = await createRateLookup({ grid }, IMMEDIATE_SLICER);
  expect([getRate(0.5, 2.5), getRate(1.5, -0.5), getRate(1.5, 0.5)]).toEqual([null, null, 3]);
});
