import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import fc from 'fast-check';

import { createLocalProjection } from '../geometry/localProjection';
import { computeBoundingBox } from '../geometry/polygons';
import { createTimeSlicer } from '../time/createTimeSlicer';
import { computeGuidanceReading } from './computeGuidanceReading';
import { createGuidancePath } from './createGuidancePath';
import { createSegmentIndex } from './createSegmentIndex';
import { toPoint, toPosition } from './guidanceLines';
import { traceFieldPasses } from './traceFieldPasses';
import { tracePass } from './tracePass';

const projection = createLocalProjection({ lat: 48.11, lon: -1.68 });
const toGeographic = (eastM, northM) => projection.toGeographic({ eastM, northM });
const createPath = (...vertices) =>
  createGuidancePath(vertices.map((vertex) => toPoint(toGeographic(...vertex))));
const computeReading = (path, eastM, northM, headingDeg = 0) =>
  computeGuidanceReading(
    path,
    { widthM: 6, nudgeM: 0 },
    { ...toGeographic(eastM, northM), headingDeg },
  );

const NORTHWARD_LINE = createPath([0, 0], [0, 100]);
const RIGHT_TURN = createPath([0, 0], [0, 100], [100, 100]);

describe('reading', () => {
  test('7 m right of a 6 m line is pass 1, one metre too far right', () => {
    expect(computeReading(NORTHWARD_LINE, 7, 50)).toMatchObject({
      crossTrackErrorM: expect.closeTo(7, 3),
      passNumber: 1,
      passErrorM: expect.closeTo(1, 3),
      steerDirection: 'left',
    });
  });

  test('on the return pass the sign stays and the arrow turns', () => {
    expect(computeReading(NORTHWARD_LINE, 7, 50, 180)).toMatchObject({
      passNumber: 1,
      steerDirection: 'right',
    });
  });

  test('just left of the line is pass 0, with no arrow', () => {
    expect(computeReading(NORTHWARD_LINE, -0.01, 50)).toMatchObject({
      passNumber: 0,
      steerDirection: null,
    });
  });

  test.each([
    ['before A', 3, -400, 3],
    ['past B', 500, 104, -4],
    ['inside the bend', 10, 95, 5],
    ['outside the bend', -3, 104, -5],
  ])('a curve is measured %s', (_, eastM, northM, expectedErrorM) => {
    expect(computeReading(RIGHT_TURN, eastM, northM).crossTrackErrorM).toBeCloseTo(
      expectedErrorM,
      2,
    );
  });

  test('beyond the tip of a hairpin is its outside', () => {
    expect(
      computeReading(createPath([0, 0], [0, 100], [10, 0]), 3, 104).crossTrackErrorM,
    ).toBeCloseTo(-5, 2);
  });

  test.each([
    ['outward leg', 7, 0, 'left'],
    ['leg that doubles back', 53, 180, 'left'],
    ['leg that doubles back, driven towards A', 53, 0, 'right'],
  ])(
    'inside a U-shaped curve, the %s has its own pass 1',
    (_, eastM, headingDeg, steerDirection) => {
      const path = createPath([0, 0], [0, 100], [60, 100], [60, 0]);
      expect(computeReading(path, eastM, 40, headingDeg)).toMatchObject({
        passNumber: 1,
        passErrorM: expect.closeTo(1, 2),
        steerDirection,
      });
    },
  );

  test('points that coincide give no path', () => {
    expect(createPath([5, 5], [5, 5])).toBeNull();
  });
});

test('the index finds a point as near as a dense search of every segment', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const vertex = fc.tuple(coordinate, coordinate);
  fc.assert(
    fc.property(
      fc.array(vertex, { minLength: 2, maxLength: 30 }),
      vertex,
      (vertices, [eastM, northM]) => {
        const computeDistanceM = (index, fraction) => {
          const [from, to] = vertices.slice(index);
          return Math.hypot(
            from[0] + fraction * (to[0] - from[0]) - eastM,
            from[1] + fraction * (to[1] - from[1]) - northM,
          );
        };
        const findNearest = createSegmentIndex(
          vertices.map(([east]) => east),
          vertices.map(([, north]) => north),
        );
        const { segmentIndex, fraction } = findNearest(eastM, northM);
        const sampledDistancesM = vertices
          .slice(1)
          .flatMap((_, index) =>
            Array.from({ length: 51 }, (__, step) => computeDistanceM(index, step / 50)),
          );
        expect(computeDistanceM(segmentIndex, fraction)).toBeLessThanOrEqual(
          Math.min(...sampledDistancesM) + 1e-9,
        );
      },
    ),
    { seed: 11783 },
  );
});

describe('passes', () => {
  const traceLocal = (path, offsetM, eastM, northM) =>
    tracePass(path, offsetM, toGeographic(eastM, northM)).map((point) =>
      projection.toLocal(toPosition(point)),
    );

  test('a straight pass extends far past A and B', () => {
    const points = traceLocal(NORTHWARD_LINE, -12, 0, 50);
    points.forEach(({ eastM }) => expect(eastM).toBeCloseTo(-12, 2));
    expect(points[0].northM).toBeLessThan(-1000);
    expect(points[points.length - 1].northM).toBeGreaterThan(1000);
  });

  test.each([24, 72, -48])(
    'the pass %i m from bends of 16 m radius never turns back',
    (offsetM) => {
      const path = createPath(
        ...Array.from({ length: 600 }, (_, index) => [25 * Math.sin(index / 20), index]),
      );
      const points = traceLocal(path, offsetM, offsetM, 300);
      expect(points).toHaveLength(81);
      points
        .slice(1)
        .forEach(({ northM }, index) => expect(northM).toBeGreaterThan(points[index].northM));
      points.forEach(({ eastM, northM }) =>
        expect(computeReading(path, eastM, northM).crossTrackErrorM).toBeCloseTo(offsetM, 0.9),
      );
    },
  );

  describe('inside a ring of 40 m radius', () => {
    const ring = createPath(
      ...Array.from({ length: 126 }, (_, index) => [
        -40 * Math.cos(index / 20),
        40 * Math.sin(index / 20),
      ]),
    );

    test('a pass closes after one round', () => {
      const points = traceLocal(ring, 24, 16, 1);
      expect(points[points.length - 1]).toEqual(points[0]);
    });

    test('a pass wider than the ring does not exist', () => {
      expect(traceLocal(ring, 48, 5, 1)).toEqual([]);
    });
  });
});

describe('passes over a field', () => {
  const createRing = (west, south, east, north) =>
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ].map((corner) => toPoint(toGeographic(...corner)).reverse());
  const boundary = {
    type: 'Polygon',
    coordinates: [createRing(-10, -50, 50, 150), createRing(20, 40, 30, 60)],
  };
  const tracePasses = (widthM) =>
    traceFieldPasses(
      NORTHWARD_LINE,
      { widthM, nudgeM: 0 },
      { boundary, bbox: computeBoundingBox(boundary) },
      createTimeSlicer(createSimulatedClock()),
    );

  test('end at the boundary and leave out a hole', async () => {
    const toNorthM = (point) => Math.round(projection.toLocal(toPosition(point)).northM);
    const extents = (await tracePasses(24)).map(({ passNumber, points }) => [
      passNumber,
      toNorthM(points[0]),
      toNorthM(points[points.length - 1]),
    ]);
    expect(extents).toEqual([
      [0, -50, 150],
      [1, -50, 40],
      [1, 60, 150],
      [2, -50, 150],
    ]);
  });

  test('are limited to 60, which include the line itself', async () => {
    const passNumbers = new Set((await tracePasses(0.7)).map(({ passNumber }) => passNumber));
    expect(passNumbers.size).toBe(60);
    expect(passNumbers).toContain(0);
  });
});
