import { computePixelSize, convertLatToY, convertLonToX, encodeCellGeohash } from './coverageGrid';

test.each([
  [57.64911, 10.40744, 'u4pruydqq'],
  [-25.382708, -49.265506, '6gkzwgjzn'],
])('the cell at %d, %d has the published geohash %s', (lat, lon, expectedGeohash) => {
  const geohash = encodeCellGeohash(Math.floor(convertLonToX(lon)), Math.floor(convertLatToY(lat)));

  expect(geohash).toBe(expectedGeohash);
});

test('a pixel is 15 cm high and narrows with the latitude', () => {
  const { widthM, heightM } = computePixelSize(60);

  expect(heightM).toBeCloseTo(0.149, 3);
  expect(widthM).toBeCloseTo(0.075, 3);
});
