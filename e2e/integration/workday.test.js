import { runWorkday } from '../support/runWorkday';

/** `WORKDAY_HOURS=10` runs the whole day; `WORKDAY_SEED` changes the faults. */
const hours = Number(process.env.WORKDAY_HOURS ?? 0.1);
const seed = Number(process.env.WORKDAY_SEED ?? 11783);
const faultIntervalMs = hours < 1 ? 12_000 : 120_000;
const TIMEOUT_MS = 60_000 + hours * 300_000;
const MAX_HEAP_GROWTH_BYTES = 40e6;

let report;

beforeAll(async () => {
  report = await runWorkday({ hours, seed, faultIntervalMs });
}, TIMEOUT_MS);

test('every kind of fault was injected', () => {
  expect(Object.keys(report.faultCounts).sort()).toEqual([
    'appRestart',
    'failedWrites',
    'gnssDropout',
    'implementRestart',
    'linkDrop',
  ]);
});

test('no section was on when it should have been off', () => {
  expect(report.unexpectedCommands).toEqual([]);
});

test('no restart lost coverage or totals that were 5 s old', () => {
  expect(report.losses).toEqual([]);
});

test('the finished task and its coverage are stored in full', async () => {
  const { fixture, finishedTask } = report;

  expect(fixture.getTask()).toEqual(finishedTask);
  expect((await fixture.openCoverage()).getAreaHa()).toBeCloseTo(finishedTask.areaCoveredHa, 6);
  expect(finishedTask.areaCoveredHa).toBeGreaterThan(10 * hours);
});

test('the totals never exceed what the implements applied', () => {
  const { fixture, finishedTask } = report;

  const shares = ['sprayer', 'spreader'].map((id) => {
    const total = finishedTask.totals.find(
      ({ productId }) => productId === fixture.getImplement(id).products[0].id,
    );
    return total.applied / fixture.getMachine(id).getState().products[0].appliedTotal;
  });

  // The rest fell while the app could not know: after a lost link or the end of its process.
  expect(Math.min(...shares)).toBeGreaterThan(0.75);
  expect(Math.max(...shares)).toBeLessThan(1.01);
});

test('the time log is in order and covers the working time', async () => {
  const { fixture, finishedTask } = report;

  const samples = await fixture.advanceUntilSettled(
    fixture.services.tasks.readTimeLog(fixture.taskId),
  );

  const computeDurationS = ({ startedAt, endedAt }) =>
    (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
  const workingTimeS = finishedTask.periods
    .map(computeDurationS)
    .reduce((sum, durationS) => sum + durationS);
  expect(
    samples.every(({ epochMs }, index) => index === 0 || epochMs > samples[index - 1].epochMs),
  ).toBe(true);
  expect(samples.length / workingTimeS).toBeGreaterThan(0.85);
});

test('memory stays bounded', () => {
  expect(report.maxExpandedTileCount).toBeLessThan(40);
  expect(report.heapGrowthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
