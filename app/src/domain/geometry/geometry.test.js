import { createRing, createSquare } from '@drawbar/testing/fieldFixtures';
import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { computeAngleDifferenceDeg } from './angles';
import { computeAreaHa, computeRingAreaM2 } from './geodesicArea';
import { offsetPosition } from './localProjection';
import { containsPosition } from './polygons';

const toPosition = ([lon, lat]) => ({ lat, lon });

function computeReferenceAreaM2(ring) {
  const polygon = Geodesic.WGS84.Polygon(false);
  ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  return Math.abs(polygon.Compute(false, true).area);
}

test('a ring area is within 0.1% of the geodesic area anywhere that is farmed', () => {
  const origin = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.integer({ min: -179, max: 179 }),
  });
  const radii = fc.array(fc.integer({ min: 50, max: 3000 }), { minLength: 4, maxLength: 30 });
  const property = fc.property(origin, radii, (center, radiiM) => {
    const offsets = radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    });
    const ring = createRing(offsets, center);
    expect(Math.abs(computeRingAreaM2(ring) / computeReferenceAreaM2(ring) - 1)).toBeLessThan(
      0.001,
    );
  });
  fc.assert(property, { seed: 1 });
});

describe('a field with a hole', () => {
  const hole = createSquare(100, { eastM: 50, northM: 50 }).coordinates[0];
  const boundary = { type: 'Polygon', coordinates: [createSquare(200).coordinates[0], hole] };

  test('has the area of its outline less the hole', () => {
    expect(computeAreaHa(boundary)).toBeCloseTo(3, 3);
  });

  test.each([
    [25, true],
    [100, false],
    [225, false],
  ])('contains the point %d m along its diagonal: %s', (distanceM, expected) => {
    const [point] = createRing([[distanceM, distanceM]]);
    expect(containsPosition(boundary, toPosition(point))).toBe(expected);
  });
});

test('an offset to the right of an eastward heading points south', () => {
  const { lat, lon } = offsetPosition({ lat: 48, lon: 2 }, 90, 0, 100);
  const { s12: distanceM, azi1: azimuthDeg } = Geodesic.WGS84.Inverse(48, 2, lat, lon);
  expect([distanceM, Math.abs(azimuthDeg)]).toEqual([
    expect.closeTo(100, 2),
    expect.closeTo(180, 2),
  ]);
});

test('an angle difference takes the short way across north', () => {
  expect(computeAngleDifferenceDeg(350, 10)).toBe(20);
});
