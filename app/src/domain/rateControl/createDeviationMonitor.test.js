import { createDeviationMonitor } from './createDeviationMonitor';

const LOW_RATE = { target: 150, actual: 130, isApplying: true };

function evaluateAt(monitor, timesMs, reading) {
  return timesMs.map((nowMs) => monitor.evaluate({ ...reading, nowMs })).pop();
}

test('the deviation is relative to the target', () => {
  expect(evaluateAt(createDeviationMonitor(), [0], LOW_RATE).deviation).toBeCloseTo(-0.1333, 4);
});

test.each([
  [2999, false],
  [3000, true],
])('after %d ms beyond 10%% the alarm is %s', (nowMs, isAlarm) => {
  expect(evaluateAt(createDeviationMonitor(), [0, nowMs], LOW_RATE).isAlarm).toBe(isAlarm);
});

test('a deviation of exactly 10% raises no alarm', () => {
  const reading = { target: 7, actual: 7.7, isApplying: true };

  expect(evaluateAt(createDeviationMonitor(), [0, 5000], reading).isAlarm).toBe(false);
});

test('a moment within the limit restarts the 3 s', () => {
  const monitor = createDeviationMonitor();
  evaluateAt(monitor, [0], LOW_RATE);
  evaluateAt(monitor, [2000], { ...LOW_RATE, actual: 149 });

  expect(evaluateAt(monitor, [2100, 5000], LOW_RATE).isAlarm).toBe(false);
});

test.each([
  ['a target of 0', { target: 0 }],
  ['no target', { target: null }],
  ['no actual rate', { actual: null }],
  ['no section on', { isApplying: false }],
])('with %s there is no deviation and no alarm', (_, changes) => {
  const result = evaluateAt(createDeviationMonitor(), [0, 5000], { ...LOW_RATE, ...changes });

  expect(result).toEqual({ deviation: null, isAlarm: false });
});
