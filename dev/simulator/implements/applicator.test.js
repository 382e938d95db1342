import { toDegrees } from '@drawbar/app/src/domain/geometry/angles';
import { computePlanarDistanceM } from '@drawbar/app/src/domain/geometry/localProjection';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { FARM_ORIGIN } from '../../demoFarm/farmLayout';
import { measureApplication } from '../application/measureApplication';
import { createTractor } from '../tractor/createTractor';
import { createApplicator } from './createApplicator';
import { createSprayerConfig } from './implementConfigs';

/** The tractor drives north from the origin at 2 m/s; its 24 m boom is 7.5 m behind the antenna. */
function setUpSprayer(overrides) {
  const clock = createSimulatedClock();
  const tractor = createTractor({ clock, origin: FARM_ORIGIN });
  const config = createSprayerConfig({ sectionCount: 2, ...overrides });
  const applicator = createApplicator({ clock, tractor, config, onSwitch: jest.fn() });
  tractor.setSpeed(7.2);
  function sprayForDuration(durationMs) {
    applicator.valves.commandSections(0, [1, 1]);
    clock.advance(durationMs);
    applicator.closeAllSections();
    clock.advance(1000);
  }
  return { clock, tractor, applicator, sprayForDuration };
}

test('the record holds the position of each switch after its valve delay', () => {
  const { tractor, applicator, sprayForDuration } = setUpSprayer({ onDelayS: 0.5, offDelayS: 0.3 });
  sprayForDuration(10_000);
  const events = applicator.record
    .listSwitchEvents()
    .filter(({ sectionIndex }) => sectionIndex === 1);
  expect(
    events.map(({ isOn, center }) => ({ isOn, ...tractor.getProjection().toLocal(center) })),
  ).toEqual([
    { isOn: true, eastM: expect.closeTo(6), northM: expect.closeTo(1 - 7.5) },
    { isOn: false, eastM: expect.closeTo(6), northM: expect.closeTo(20.6 - 7.5) },
  ]);
});

test('an off command that takes effect first cancels the on command', () => {
  const { applicator, sprayForDuration } = setUpSprayer({ onDelayS: 0.5, offDelayS: 0.1 });
  sprayForDuration(100);
  expect(applicator.record.listSwitchEvents()).toEqual([]);
});

test('the totals are the sprayed area times the rate', () => {
  const { applicator, sprayForDuration } = setUpSprayer({ onDelayS: 0, offDelayS: 0 });
  sprayForDuration(50_000);
  expect(applicator.totals.areaHa).toBeCloseTo(0.24, 5);
  expect(applicator.meteringUnits[0].appliedTotal).toBeCloseTo(36, 3);
});

test('the rate covers 63% of a setpoint step in one metering lag', () => {
  const { applicator } = setUpSprayer({ meteringLagS: 2 });
  const [unit] = applicator.meteringUnits;
  unit.setpointRate = 250;
  applicator.update(2);
  expect(unit.meteredRate).toBeCloseTo(213.2, 1);
});

test('a trailed axle settles on a smaller circle than the hitch', () => {
  const { clock, tractor, applicator } = setUpSprayer({ hitchOffsetXM: 0, hitchToAxleM: 6 });
  const turnRadiusM = 10;
  tractor.setSteering(toDegrees(Math.atan(2.9 / turnRadiusM)));
  clock.advance(60_000);
  const articulationRad = tractor.updatePose().headingRad - applicator.getHitchPose().headingRad;
  expect(
    computePlanarDistanceM(applicator.getHitchPose(), { eastM: turnRadiusM, northM: 0 }),
  ).toBeCloseTo(turnRadiusM);
  expect(articulationRad).toBeCloseTo(Math.asin(6 / turnRadiusM), 2);
});

test('measureApplication separates gaps, overlaps and product outside the field', () => {
  const { tractor, applicator, sprayForDuration } = setUpSprayer({ onDelayS: 0, offDelayS: 0 });
  const { toGeographic } = tractor.getProjection();
  const corners = [
    [-10, 0],
    [30, 0],
    [30, 100],
    [-10, 100],
    [-10, 0],
  ].map(([eastM, northM]) => toGeographic({ eastM, northM }));
  const boundary = { type: 'Polygon', coordinates: [corners.map(({ lat, lon }) => [lon, lat])] };
  for (const durationMs of [20_000, 5000]) {
    tractor.teleportTo(toGeographic({ eastM: 0, northM: 7.5 }));
    sprayForDuration(durationMs);
  }
  tractor.updatePose();

  expect(measureApplication({ record: applicator.record, boundary })).toEqual({
    fieldM2: expect.closeTo(40 * 100),
    passedOverM2: expect.closeTo(22 * 42),
    appliedM2: expect.closeTo(22 * 40),
    gapM2: expect.closeTo(22 * 2),
    overlapM2: expect.closeTo(22 * 10),
    outsideM2: expect.closeTo(2 * 40),
  });
});

test('more than 64 sections are refused', () => {
  expect(() =>
    createSprayerConfig({ booms: [{ sectionCount: 40 }, { sectionCount: 25 }] }),
  ).toThrow('sectionCount=65');
});
