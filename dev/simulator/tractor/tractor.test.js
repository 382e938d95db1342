import {
  computePlanarDistanceM,
  createLocalProjection,
} from '@drawbar/app/src/domain/geometry/localProjection';
import { containsPosition } from '@drawbar/app/src/domain/geometry/polygons';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import fc from 'fast-check';

import { DEMO_FIELDS, TRAMLINE_WIDTH_M } from '../../demoFarm/demoFields';
import { FARM_ORIGIN } from '../../demoFarm/farmLayout';
import { measureApplication } from '../application/measureApplication';
import { createApplicator } from '../implements/createApplicator';
import { createSprayerConfig } from '../implements/implementConfigs';
import { createTractor } from './createTractor';
import { wrapSignedAngle } from './planarGeometry';
import { getEndPose, listConnections } from './routeSegments';

const projection = createLocalProjection(FARM_ORIGIN);
const toPosition = ([eastM, northM]) => projection.toGeographic({ eastM, northM });
const expectPoint = (eastM, northM) => ({
  eastM: expect.closeTo(eastM),
  northM: expect.closeTo(northM),
});

function setUpTractor(options) {
  const clock = createSimulatedClock();
  return { clock, tractor: createTractor({ clock, origin: FARM_ORIGIN, ...options }) };
}

test.each([
  [false, 20],
  [true, -20],
])(
  'with isReversing=%s, 7.2 km/h for 10 s moves %d m along the heading',
  (isReversing, expectedEastM) => {
    const { clock, tractor } = setUpTractor();
    tractor.teleportTo({ ...FARM_ORIGIN, headingDeg: 90 });
    tractor.setReverse(isReversing);
    tractor.setSpeed(7.2);
    clock.advance(10_000);
    expect(tractor.updatePose()).toMatchObject(expectPoint(expectedEastM, 0));
    expect(tractor.getState()).toMatchObject({ headingDeg: 90, speedKmh: 7.2 });
  },
);

test('a limited acceleration ramps the speed', () => {
  const { clock, tractor } = setUpTractor({ accelerationMps2: 0.5 });
  tractor.setSpeed(7.2);
  clock.advance(10_000);
  expect(tractor.updatePose()).toMatchObject(expectPoint(0, 16));
});

test('45° of steering drives a circle with the radius of the wheelbase', () => {
  const { clock, tractor } = setUpTractor();
  tractor.setSteering(45);
  tractor.setSpeed(3.6);
  clock.advance(Math.PI * 2900);
  expect(tractor.updatePose()).toMatchObject(expectPoint(5.8, 0));
});

test('a track ends with the tractor standing at its last point', () => {
  const { clock, tractor } = setUpTractor();
  tractor.driveTrack({
    points: [
      [0, 0],
      [0, 50],
      [40, 50],
    ].map(toPosition),
    speedKmh: 10,
  });
  clock.advance(60_000);
  expect(tractor.updatePose()).toMatchObject(expectPoint(40, 50));
  expect(tractor.getState()).toMatchObject({ speedKmh: 0, route: null });
});

test('a Dubins path ends at its target pose', () => {
  const pose = fc.record({
    eastM: fc.integer({ min: -50, max: 50 }),
    northM: fc.integer({ min: -50, max: 50 }),
    headingRad: fc.integer({ min: 0, max: 23 }).map((step) => (step * Math.PI) / 12),
  });
  const property = fc.property(pose, pose, (from, to) => {
    fc.pre(computePlanarDistanceM(from, to) > 0);
    const endPose = getEndPose(listConnections(from, to, 8)[0]);
    expect(computePlanarDistanceM(endPose, to)).toBeCloseTo(0, 3);
    expect(wrapSignedAngle(endPose.headingRad - to.headingRad)).toBeCloseTo(0, 3);
  });
  fc.assert(property, { seed: 11783, numRuns: 300 });
});

describe.each(DEMO_FIELDS)('the autopilot in $name', ({ boundary }) => {
  function setUpRoute() {
    const { clock, tractor } = setUpTractor();
    tractor.workField({ boundary, widthM: TRAMLINE_WIDTH_M, speedKmh: 3.6 });
    const driveRoute = () => {
      clock.advance(tractor.getState().route.lengthM * 1000);
      tractor.updatePose();
    };
    return { clock, tractor, driveRoute };
  }

  test('takes the boom over 98% of the field', () => {
    const { clock, tractor, driveRoute } = setUpRoute();
    const { record } = createApplicator({
      clock,
      tractor,
      config: createSprayerConfig({ sectionCount: 1 }),
    });
    driveRoute();
    const { passedOverM2, fieldM2 } = measureApplication({ record, boundary, cellSizeM: 1 });
    expect(passedOverM2 / fieldM2).toBeGreaterThan(0.98);
  });

  test('keeps the tractor inside the boundary and out of its holes', () => {
    const { tractor, driveRoute } = setUpRoute();
    let outsideDistanceM = 0;
    tractor.events.on('moved', (pose, stepM) => {
      if (!containsPosition(boundary, projection.toGeographic(pose))) outsideDistanceM += stepM;
    });
    driveRoute();
    expect(outsideDistanceM).toBe(0);
  });
});
