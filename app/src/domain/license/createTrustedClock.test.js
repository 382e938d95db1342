import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { createTrustedClock } from './createTrustedClock';

const START_MS = Date.UTC(2027, 3, 1);

function createClocks(epochMs = START_MS) {
  const clock = createSimulatedClock({ epochMs });
  return { clock, trustedClock: createTrustedClock(clock, null) };
}

test('keeps advancing when the wall clock is set back', () => {
  const { clock, trustedClock } = createClocks();
  clock.setEpochMs(START_MS - 10 * DAY_MS);
  clock.advance(5000);
  expect(trustedClock.getEpochMs()).toBe(START_MS + 5000);
});

test('counts the days for which the app was closed while the wall clock is behind', () => {
  const { clock, trustedClock } = createClocks();
  clock.setEpochMs(START_MS - 100 * DAY_MS);
  const snapshot = trustedClock.getSnapshot();
  const laterClock = createSimulatedClock({ epochMs: START_MS - 97 * DAY_MS });
  expect(createTrustedClock(laterClock, snapshot).getEpochMs()).toBe(START_MS + 3 * DAY_MS);
});

test('does not count the correction of a wall clock that was years behind', () => {
  const { clock, trustedClock } = createClocks(0);
  trustedClock.synchronize(START_MS);
  clock.setEpochMs(START_MS - 1000);
  expect(trustedClock.getEpochMs()).toBe(START_MS);
});

test("follows the server's time when the wall clock is years ahead", () => {
  const { clock, trustedClock } = createClocks(START_MS + 900 * DAY_MS);
  trustedClock.synchronize(START_MS);
  clock.advance(DAY_MS);
  expect(trustedClock.getEpochMs()).toBe(START_MS + DAY_MS);
});

test('does not count the correction of a reset wall clock to a slightly early time', () => {
  const { clock, trustedClock } = createClocks(0);
  trustedClock.synchronize(START_MS);
  clock.setEpochMs(START_MS - DAY_MS);
  expect(trustedClock.getEpochMs()).toBe(START_MS);
});

test.each([
  [[365, 367, 2], 2],
  [[730, 365, 0], 0],
  [[365, -100], 0],
  [[365, 0, 5, 370, -50], 5],
  [[200, 0], 200],
])('a wall clock set to the days %j leaves it at day %i', (wallDays, expectedDay) => {
  const { clock, trustedClock } = createClocks();
  for (const wallDay of wallDays) {
    clock.setEpochMs(START_MS + wallDay * DAY_MS);
    trustedClock.getEpochMs();
  }
  expect(trustedClock.getEpochMs()).toBe(START_MS + expectedDay * DAY_MS);
});
