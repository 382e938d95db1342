import fc from 'fast-check';

import { findSelfIntersection, hasSelfIntersection } from './findSelfIntersection';

const parseRing = (text) => text.split(' ').map((point) => point.split(',').map(Number));

function createCircle(vertexCount) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [Math.cos(angle), Math.sin(angle)];
  });
}

test('returns the crossing point of a bow tie', () => {
  expect(findSelfIntersection(parseRing('0,0 2,2 2,0 0,2 0,0'))).toEqual([1, 1]);
});

test.each([
  ['in the closing segment of an unclosed ring', '2,2 2,0 0,2 0,0'],
  ['at a shared vertex', '0,0 1,1 2,2 2,0 1,1 0,2 0,0'],
  ['at a vertex that lies on another segment', '0,0 2,2 2,0 1,1 0,2 0,0'],
])('finds a crossing %s', (_, text) => {
  expect(hasSelfIntersection(parseRing(text))).toBe(true);
});

test.each([
  ['a concave ring', '0,0 4,0 4,4 2,1 0,4 0,0'],
  ['repeated and collinear points', '0,0 0,0 1,0 2,0 2,2 2,2 0,2 0,0'],
  ['raster cells that touch at a corner', '0,0 1,0 1,1 2,1 2,2 1,2 1,1 0,1 0,0'],
  ['a vertex that touches another segment', '0,0 4,0 4,4 2,0 0,4 0,0'],
])('accepts %s', (_, text) => {
  expect(hasSelfIntersection(parseRing(text))).toBe(false);
});

test('finds the crossing caused by swapping two vertices of a convex ring of any size', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 400 }), fc.nat(), (vertexCount, seed) => {
      const ring = createCircle(vertexCount);
      expect(hasSelfIntersection(ring)).toBe(false);
      const index = seed % (vertexCount - 1);
      [ring[index], ring[index + 1]] = [ring[index + 1], ring[index]];
      expect(hasSelfIntersection(ring)).toBe(true);
    }),
    { seed: 1 },
  );
});
