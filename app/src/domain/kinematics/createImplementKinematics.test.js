import { computeAngleDifferenceDeg, toDegrees } from '../geometry/angles';
import {
  computeDistanceM,
  createLocalProjection,
  offsetPosition,
} from '../geometry/localProjection';
import { createImplementKinematics, projectImplementPoint } from './createImplementKinematics';

const ORIGIN = { lat: 48.11, lon: -1.68 };
const STRAIGHT_POSE = { ...ORIGIN, headingDeg: 90, speedMps: 3, yawRateDegPerS: 0 };
const TRAILER = { mounting: 'trailed', hitchToAntenna: { x: 0, y: 0 }, hitchToAxleM: 5 };
const { toLocal } = createLocalProjection(ORIGIN);

/** Drives one clockwise circle around ORIGIN, and returns the last tractor and implement poses. */
function driveCircle(kinematics, implement, radiusM) {
  let poses;
  for (let bearingDeg = 0; bearingDeg <= 360; bearingDeg += 0.25) {
    const tractorPose = {
      ...offsetPosition(ORIGIN, bearingDeg, radiusM),
      headingDeg: (bearingDeg + 90) % 360,
      speedMps: 3,
      yawRateDegPerS: toDegrees(3 / radiusM),
    };
    poses = { tractorPose, implementPose: kinematics.updatePose(tractorPose, implement) };
  }
  return poses;
}

test.each([
  ['rear', { x: 2, y: 0.5 }, { eastM: -2, northM: 0.5 }],
  ['front', { x: -3.5, y: 0 }, { eastM: 3.5, northM: 0 }],
])('the %s hitch is placed from the antenna offset', (mounting, hitchToAntenna, expectedHitch) => {
  const { hitch } = createImplementKinematics().updatePose(STRAIGHT_POSE, {
    mounting,
    hitchToAntenna,
  });

  expect(toLocal(hitch).eastM).toBeCloseTo(expectedHitch.eastM, 3);
  expect(toLocal(hitch).northM).toBeCloseTo(expectedHitch.northM, 3);
});

test('a rear-mounted implement swings outwards in a turn', () => {
  const implement = { mounting: 'rear', hitchToAntenna: { x: 2, y: 0 } };

  const { implementPose } = driveCircle(createImplementKinematics(), implement, 12);

  expect(implementPose.rightMps).toBeCloseTo(-0.5, 6);
});

test('a trailer settles at the articulation whose sine is its length over the radius', () => {
  const { tractorPose, implementPose } = driveCircle(createImplementKinematics(), TRAILER, 10);

  expect(computeAngleDifferenceDeg(implementPose.headingDeg, tractorPose.headingDeg)).toBeCloseTo(
    30,
    0,
  );
  expect(implementPose.yawRateRadPerS).toBeCloseTo(0.3, 2);
});

test('a trailer is put in line after a jump of the position', () => {
  const kinematics = createImplementKinematics();
  driveCircle(kinematics, TRAILER, 10);

  const pose = kinematics.updatePose(
    { ...STRAIGHT_POSE, ...offsetPosition(ORIGIN, 0, 200) },
    TRAILER,
  );

  expect(pose.headingDeg).toBe(90);
});

test('the outer end of a boom is projected further than the inner end', () => {
  const pose = { hitch: ORIGIN, headingDeg: 0, forwardMps: 3, rightMps: 0, yawRateRadPerS: 0.2 };

  const leadsM = [-10, 10].map((yM) =>
    computeDistanceM(projectImplementPoint(pose, 0, yM, 0), projectImplementPoint(pose, 0, yM, 1)),
  );

  expect(leadsM).toEqual([expect.closeTo(5, 3), expect.closeTo(1, 3)]);
});
