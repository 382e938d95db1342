import { computeAngleDifferenceDeg } from '../geometry/angles';
import { computeDistanceM, offsetPosition } from '../geometry/localProjection';
import { createPositionTracker } from './createPositionTracker';

const INTERVAL_MS = 100;

/** Feeds a tracker with 10 Hz frames of a machine that the test moves. */
function createDrive({ smoothingTimeS = 1 } = {}) {
  const tracker = createPositionTracker();
  const drive = {
    tracker,
    nowMs: 0,
    position: { lat: 48, lon: 2 },
    fix: null,
    sendFrame({ hdg = 0, courseDeg = hdg, speed = 7.2, delayMs = 0, ...frame } = {}) {
      drive.nowMs += INTERVAL_MS;
      drive.position = offsetPosition(drive.position, courseDeg, speed / 36);
      const fullFrame = {
        ...drive.position,
        fix: 'rtkFixed',
        speed,
        hdg,
        timestampMs: 5e6 + drive.nowMs,
        ...frame,
      };
      drive.fix = tracker.addFrame(fullFrame, drive.nowMs + delayMs, smoothingTimeS);
    },
    sendFrames(stepCount, options) {
      for (let index = 0; index < stepCount; index += 1) drive.sendFrame(options);
    },
    getPose: (aheadMs = 0) => tracker.getPose(drive.nowMs + aheadMs),
  };
  return drive;
}

test.each([0.5, 1, 2])(
  'the heading covers 63%% of a step in the smoothing time of %d s',
  (smoothingTimeS) => {
    const drive = createDrive({ smoothingTimeS });
    drive.sendFrame({ hdg: 100 });
    drive.sendFrames(smoothingTimeS * 10, { hdg: 110 });
    expect(drive.fix.headingDeg).toBeCloseTo(106.32, 1);
  },
);

test('the heading is averaged across north', () => {
  const drive = createDrive();
  for (let index = 0; index < 40; index += 1) drive.sendFrame({ hdg: index % 2 ? 359 : 1 });
  expect(Math.abs(computeAngleDifferenceDeg(0, drive.fix.headingDeg))).toBeLessThan(0.5);
});

test('the heading freezes below 0.5 km/h', () => {
  const drive = createDrive();
  drive.sendFrames(10, { hdg: 40 });
  drive.sendFrames(30, { hdg: 200, speed: 0.4 });
  expect(drive.fix.headingDeg).toBeCloseTo(40);
});

test.each([
  [119, 'fwd'],
  [121, 'rev'],
])('motion %d° from the antenna heading is %s', (courseDeg, expected) => {
  const drive = createDrive();
  drive.sendFrames(5, { hdg: 0, courseDeg });
  expect(drive.fix.dir).toBe(expected);
});

test('pulling away in reverse never reports a forward speed', () => {
  const drive = createDrive();
  drive.sendFrames(10);
  drive.sendFrames(5, { speed: 0 });
  const speeds = Array.from({ length: 10 }, () => {
    drive.sendFrame({ courseDeg: 180, speed: 0.8 });
    return drive.getPose().speedMps;
  });
  expect(Math.max(...speeds)).toBe(0);
});

test('the pose is extrapolated between fixes', () => {
  const drive = createDrive();
  drive.sendFrames(10);
  expect(computeDistanceM(drive.position, drive.getPose(50))).toBeCloseTo(0.1, 3);
});

test('the pose does not lag in a steady turn', () => {
  const drive = createDrive();
  for (let index = 0; index <= 40; index += 1) drive.sendFrame({ hdg: 2 * index });
  expect(drive.getPose().headingDeg).toBeCloseTo(80, 1);
});

test('a fix that arrives late keeps its true age', () => {
  const drive = createDrive();
  drive.sendFrames(10);
  drive.sendFrame({ delayMs: 1800 });
  expect(drive.getPose(1800).ageMs).toBeCloseTo(1800, 0);
});

test("fixes are current after the receiver's clock was set back during a silence", () => {
  const drive = createDrive();
  drive.sendFrames(10);
  drive.nowMs += 30_000;
  drive.sendFrame({ timestampMs: 5e6 + drive.nowMs - 18_000 });
  expect(drive.getPose().ageMs).toBe(0);
});

test('without timestamps, a fix that arrives late keeps its true age', () => {
  const drive = createDrive();
  drive.sendFrames(100, { timestampMs: null });
  drive.sendFrame({ timestampMs: null, delayMs: 800 });
  expect(drive.getPose(800).ageMs).toBeCloseTo(800, -2);
});

test('without timestamps, the fix after dropped ones is current', () => {
  const drive = createDrive();
  drive.sendFrames(100, { timestampMs: null });
  drive.nowMs += 800;
  drive.position = offsetPosition(drive.position, 0, 1.6);
  drive.sendFrame({ timestampMs: null });
  expect(drive.getPose().ageMs).toBe(0);
});

test('without timestamps, an overstated speed does not age the fixes', () => {
  const drive = createDrive();
  for (let index = 0; index < 200; index += 1) {
    drive.position = offsetPosition(drive.position, 180, 0.05);
    drive.sendFrame({ timestampMs: null });
  }
  expect(drive.getPose().ageMs).toBe(0);
});

test.each([
  ['a jump of 3 m', (drive) => (drive.position = offsetPosition(drive.position, 90, 3))],
  ['a gap of 2 s', (drive) => (drive.nowMs += 2000)],
  ['a lost fix', (drive) => drive.sendFrame({ fix: 'none' })],
])('%s starts a new track', (_, injectFault) => {
  const drive = createDrive();
  drive.sendFrames(10);
  const { trackId } = drive.getPose();
  injectFault(drive);
  drive.sendFrame();
  expect(drive.getPose().trackId).toBe(trackId + 1);
});

test('a heading that jumps by 90° starts a new track', () => {
  const drive = createDrive();
  drive.sendFrames(10);
  const { trackId } = drive.getPose();
  drive.sendFrame({ hdg: 90, courseDeg: 0 });
  expect(drive.getPose()).toMatchObject({ trackId: trackId + 1, headingDeg: 90 });
});
