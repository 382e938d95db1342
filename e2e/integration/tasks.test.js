import { createFieldFixture } from '@drawbar/testing/createFieldFixture';

let fixture;
let tasks;

beforeEach(async () => {
  fixture = await createFieldFixture();
  tasks = fixture.services.tasks;
  await fixture.startWork();
  fixture.simulator.tractor.setSpeed(18);
  await fixture.advance(4000);
});

const listWorkKeys = () =>
  [...fixture.keyValueStore.entries.keys()].filter((key) => key.includes(fixture.taskId));

async function startSecondTask() {
  const task = await fixture.advanceUntilSettled(tasks.createTask({ fieldId: fixture.field.id }));
  await fixture.advanceUntilSettled(tasks.startTask(task.id));
  return tasks.getTask(task.id);
}

test('starting a second task pauses the first', async () => {
  const secondTask = await startSecondTask();

  expect([fixture.getTask().status, secondTask.status]).toEqual(['paused', 'running']);
  expect(tasks.store.getState().openTaskId).toBe(secondTask.id);
});

test('a new task starts without coverage', async () => {
  const secondTask = await startSecondTask();

  expect((await fixture.services.coverage.openTaskCoverage(secondTask.id)).getAreaHa()).toBe(0);
});

test('a finished task can be reopened with its coverage and a new period', async () => {
  await fixture.advanceUntilSettled(tasks.finishTask(fixture.taskId));
  const finishedTask = fixture.getTask();

  await fixture.advanceUntilSettled(tasks.startTask(fixture.taskId));

  expect(Date.parse(finishedTask.endedAt) - Date.parse(finishedTask.startedAt)).toBeCloseTo(
    4000,
    -2,
  );
  expect(finishedTask.areaCoveredHa).toBeGreaterThan(0.03);
  expect(fixture.getTask()).toMatchObject({
    endedAt: null,
    areaCoveredHa: finishedTask.areaCoveredHa,
  });
  expect(fixture.getTask().periods).toHaveLength(2);
});

test.each([
  ['deleting it', () => tasks.deleteTask(fixture.taskId), 'tasks.taskRunning'],
  ['resetting its coverage', () => tasks.resetCoverage([fixture.taskId]), 'tasks.taskRunning'],
  [
    'changing its products',
    () => tasks.updateTask(fixture.taskId, { products: [] }),
    'tasks.taskRunning',
  ],
  [
    'deleting its field',
    () => fixture.services.fields.deleteField(fixture.field.id),
    'tasks.fieldInUse',
  ],
])('while a task runs, %s is refused', async (_, act, code) => {
  await expect(fixture.advanceUntilSettled(act())).rejects.toMatchObject({ code });
});

test('resetting coverage removes the coverage, totals and time log', async () => {
  await fixture.advanceUntilSettled(tasks.pauseTask());

  await fixture.advanceUntilSettled(tasks.resetCoverage([fixture.taskId]));

  expect(fixture.getTask()).toMatchObject({ areaCoveredHa: 0, totals: [] });
  expect((await fixture.openCoverage()).layers).toEqual([]);
  expect(listWorkKeys()).toEqual([`record/tasks/${fixture.taskId}`]);
});

test('deleting a field removes its tasks and their work', async () => {
  await fixture.advanceUntilSettled(tasks.pauseTask());

  await fixture.advanceUntilSettled(fixture.services.fields.deleteField(fixture.field.id));

  expect(tasks.store.getState()).toEqual({ tasks: [], openTaskId: null });
  expect(listWorkKeys()).toEqual([]);
});

test('reloading the tasks leaves the running one running', async () => {
  await fixture.advanceUntilSettled(tasks.load());

  expect(fixture.getTask().status).toBe('running');
});

test('the time log continues after a restart', async () => {
  await fixture.advanceUntilSettled(tasks.pauseTask());
  const earlierSamples = await fixture.advanceUntilSettled(tasks.readTimeLog(fixture.taskId));
  fixture.killApp();
  await fixture.launchApp();
  await fixture.connect();

  await fixture.advanceUntilSettled(fixture.services.tasks.startTask(fixture.taskId));
  await fixture.advance(2500);

  const samples = await fixture.advanceUntilSettled(
    fixture.services.tasks.readTimeLog(fixture.taskId),
  );
  expect(samples.slice(0, -3)).toEqual(earlierSamples);
});
