import { createValveModel } from './createValveModel';

const DELAYS = { onDelayS: 0.5, offDelayS: 0.2 };

/** Applies `[nowMs, command]` steps to one section and returns its estimated state after each. */
function listEstimates(steps) {
  const model = createValveModel(1);
  return steps.map(([nowMs, command]) => model.updateStates([command], nowMs, DELAYS)[0]);
}

test('a section opens after the on delay and closes after the off delay', () => {
  const steps = [
    [0, 1],
    [499, 1],
    [500, 1],
    [1000, 0],
    [1199, 0],
    [1200, 0],
  ];

  expect(listEstimates(steps)).toEqual([0, 0, 1, 1, 1, 0]);
});

test('a command withdrawn within its delay opens nothing', () => {
  expect(
    listEstimates([
      [0, 1],
      [100, 0],
      [600, 0],
    ]),
  ).toEqual([0, 0, 0]);
});
