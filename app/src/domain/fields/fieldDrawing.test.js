import { createRing, createSquare } from '@drawbar/testing/fieldFixtures';
import { computeAreaHa } from '../geometry/geodesicArea';
import { createBoundary, listBoundaryRings } from './boundaryRings';
import { cleanDrivenRing } from './drivenRing';
import { findBoundaryError } from './findBoundaryError';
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
