import { createRing, createSquare } from '@drawbar/testing/fieldFixtures';
import { computeAreaHa } from '../geometry/geodesicArea';
import { createBoundary, listBoundaryRings } from './boundaryRings';
import { cleanDrivenRing } from './drivenRing';
import { findBoundaryError } from './findBoundaryError';
import { mergeRings } from './mergeRings';
import { createRingDraft, RING_EDITS } from './ringDraft';

const createVertices = (offsets) =>
  createRing(offsets)
    .slice(0, -1)
    .map(([lon, lat]) => ({ lat, lon }));
const createPart = (sideM, corner) => listBoundaryRings(createSquare(sideM, corner))[0];
const createHole = (sideM, corner) => ({ ...createPart(sideM, corner), isHole: true });
const computeDrivenAreaHa = (offsets) =>
  computeAreaHa(createBoundary([{ vertices: cleanDrivenRing(createVertices(offsets)) }]));

test('a hole joins the part that surrounds it', () => {
  const boundary = createBoundary([
    createPart(100),
    createPart(100, { eastM: 200 }),
    createHole(10, { eastM: 220, northM: 20 }),
  ]);
  expect(boundary.coordinates.map((rings) => rings.length)).toEqual([1, 2]);
});

test.each([
  [
    'fields.selfIntersection',
    [
      {
        vertices: createVertices([
          [0, 0],
          [100, 100],
          [100, 0],
          [0, 100],
        ]),
      },
    ],
  ],
  [
    'fields.noArea',
    [
      {
        vertices: createVertices([
          [0, 0],
          [50, 0],
          [100, 0],
        ]),
      },
    ],
  ],
  ['fields.holeOutside', [createPart(100), createHole(20, { eastM: 90, northM: 10 })]],
  ['fields.ringsOverlap', [createPart(100), createPart(100, { eastM: 50, northM: 50 })]],
])('an invalid boundary gives %s', (code, rings) => {
  expect(findBoundaryError(createBoundary(rings)).code).toBe(code);
});

test('two parts that share an edge are valid', () => {
  expect(
    findBoundaryError(createBoundary([createPart(100), createPart(100, { eastM: 100 })])),
  ).toBeNull();
});

test('two parts that cross without containing a corner overlap', () => {
  const across = {
    vertices: createVertices([
      [-50, 40],
      [150, 40],
      [150, 60],
      [-50, 60],
    ]),
  };
  expect(findBoundaryError(createBoundary([createPart(100), across])).code).toBe(
    'fields.ringsOverlap',
  );
});

test('one undo takes back a whole drag', () => {
  const initial = createRingDraft([createPart(100)]);
  let draft = RING_EDITS.beginChange(initial);
  draft = RING_EDITS.moveVertex(draft, 0, { lat: 1, lon: 1 });
  draft = RING_EDITS.moveVertex(draft, 0, { lat: 2, lon: 2 });
  expect(RING_EDITS.undoChange(draft)).toEqual(initial);
});

test('the loop that an inside offset leaves at a corner is cut off', () => {
  expect(
    computeDrivenAreaHa([
      [0, 0],
      [105, 0],
      [100, -5],
      [100, 100],
      [0, 100],
    ]),
  ).toBeCloseTo(1, 3);
});

test('driving on past the start adds no area', () => {
  expect(
    computeDrivenAreaHa([
      [-10, 0],
      [100, 0],
      [100, 100],
      [0, 100],
      [0, -10],
    ]),
  ).toBeCloseTo(1, 3);
});

test('pausing on a winding edge keeps the whole track', () => {
  const track = createVertices([
    [0, 0],
    [50, 10],
    [100, -10],
    [150, 10],
    [200, -10],
    [250, 0],
  ]);
  expect(cleanDrivenRing(track)).toHaveLength(track.length);
});

test('a loop on a straight, half-driven edge is cut off', () => {
  const track = createVertices([
    [0, 0],
    [55, 0],
    [55, 5],
    [50, 5],
    [50, -1],
    [200, 0],
  ]);
  expect(cleanDrivenRing(track).at(-1).lon).toBeCloseTo(track.at(-1).lon, 9);
});

test('the approach to the field is cut off where the track crosses it', () => {
  expect(
    computeDrivenAreaHa([
      [-80, 0],
      [100, 0],
      [100, 100],
      [0, 100],
      [0, -10],
    ]),
  ).toBeCloseTo(1, 3);
});

test('a hole of an island stays with the island', () => {
  const boundary = createBoundary([
    createPart(300),
    createHole(200, { eastM: 50, northM: 50 }),
    createPart(100, { eastM: 100, northM: 100 }),
    createHole(10, { eastM: 120, northM: 120 }),
  ]);
  expect(findBoundaryError(boundary)).toBeNull();
});

test.each([
  ['overlapping parts', createPart(100, { eastM: 50, northM: 50 }), 1.75],
  ['a hole across the outline', createHole(20, { eastM: 90, northM: 10 }), 0.98],
])('merging %s gives a valid boundary of the covered ground', (_, ring, expectedAreaHa) => {
  const boundary = createBoundary(mergeRings(createBoundary([createPart(100), ring])));
  expect(findBoundaryError(boundary)).toBeNull();
  expect(computeAreaHa(boundary)).toBeCloseTo(expectedAreaHa, 3);
});
