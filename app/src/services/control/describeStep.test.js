import { describeStep } from './describeStep';

function describeWarning(implement, { taskImplementCount = 1 } = {}) {
  const controllers = [{ implement, products: [] }];
  const step = {
    mode: 'auto',
    session: { coverage: { getAreaHa: () => 0 } },
    task: { implementIds: Array(taskImplementCount) },
    controllers,
  };
  return describeStep(step, { rates: [] }, { implementList: [] }).warning;
}

test.each([
  [{}, null],
  [{ isRateInManualMode: true }, 'rateManual'],
  [{ isWidthEstimated: true }, 'widthEstimated'],
])('an implement with %j gives the warning %s', (implement, expectedWarning) => {
  expect(describeWarning(implement)).toBe(expectedWarning);
});

test('an implement that ignores the commands outranks a missing one', () => {
  expect(describeWarning({ isInManualMode: true }, { taskImplementCount: 2 })).toBe(
    'implementManual',
  );
});
