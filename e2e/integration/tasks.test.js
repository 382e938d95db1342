import { createFieldRig } from '../support/createFieldRig';

let rig;
let tasks;

beforeEach(async () => {
  rig = await createFieldRig();
  tasks = rig.services.tasks;
  await rig.startWork();
  rig.simulator.tractor.setSpeed(18);
  await rig.advance(4000);
});

const listWorkKeys = () =>
  [...rig.keyValueStore.entries.keys()].filter((key) => key.includes(rig.taskId));

async function startSecondTask() {
  const task = await rig.settle(tasks.createTask({ fieldId: rig.field.id }));
  await rig.settle(tasks.startTask(task.id));
  return tasks.getTask(task.id);
}

test('starting a second task pauses the first', async () => {
  const secondTask = await startSecondTask();

  expect([rig.getTask().status, secondTask.status]).toEqual(['paused', 'running']);
  expect(tasks.store.getState().openTaskId).toBe(secondTask.id);
});

test('a new task starts without coverage', async () => {
  const secondTask = await startSecondTask();

  expect((await rig.services.coverage.openTaskCoverage(secondTask.id)).getAreaHa()).toBe(0);
});

test('a finished task can be reopened with its coverage and a new period', async () => {
  await rig.settle(tasks.finishTask(rig.taskId));
  const finishedTask = rig.getTask();

  await rig.settle(tasks.startTask(rig.taskId));

  expect(Date.parse(finishedTask.endedAt) - Date.parse(finishedTask.startedAt)).toBeCloseTo(
    4000,
    -2,
  );
  expect(finishedTask.areaCoveredHa).toBeGreaterThan(0.03);
  expect(rig.getTask()).toMatchObject({ endedAt: null, areaCoveredHa: finishedTask.areaCoveredHa });
  expect(rig.getTask().periods).toHaveLength(2);
});

test.each([
  ['deleting it', () => tasks.deleteTask(rig.taskId), 'tasks.taskRunning'],
  ['resetting its coverage', () => tasks.resetCoverage([rig.taskId]), 'tasks.taskRunning'],
  [
    'changing its products',
    () => tasks.updateTask(rig.taskId, { products: [] }),
    'tasks.taskRunning',
  ],
  ['deleting its field', () => rig.services.fields.deleteField(rig.field.id), 'tasks.fieldInUse'],
])('while a task runs, %s is refused', async (_, act, code) => {
  await expect(rig.settle(act())).rejects.toMatchObject({ code });
});

test('resetting coverage removes the coverage, totals and time log', async () => {
  await rig.settle(tasks.pauseTask());

  await rig.settle(tasks.resetCoverage([rig.taskId]));

  expect(rig.getTask()).toMatchObject({ areaCoveredHa: 0, totals: [] });
  expect((await rig.openCoverage()).layers).toEqual([]);
  expect(listWorkKeys()).toEqual([`record/tasks/${rig.taskId}`]);
});

test('deleting a field removes its tasks and their work', async () => {
  await rig.settle(tasks.pauseTask());

  await rig.settle(rig.services.fields.deleteField(rig.field.id));

  expect(tasks.store.getState()).toEqual({ tasks: [], openTaskId: null });
  expect(listWorkKeys()).toEqual([]);
});

test('reloading the tasks leaves the running one running', async () => {
  await rig.settle(tasks.load());

  expect(rig.getTask().status).toBe('running');
});

test('the time log continues after a restart', async () => {
  await rig.settle(tasks.pauseTask());
  const earlierSamples = await rig.settle(tasks.readTimeLog(rig.taskId));
  rig.killApp();
  await rig.launchApp();
  await rig.connect();

  await rig.settle(rig.services.tasks.startTask(rig.taskId));
  await rig.advance(2500);

  const samples = await rig.settle(rig.services.tasks.readTimeLog(rig.taskId));
  expect(samples.slice(0, -3)).toEqual(earlierSamples);
});
