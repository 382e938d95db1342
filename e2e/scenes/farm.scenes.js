import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';
import { clickLastButton } from '../support/buttonSteps';
import { drawField, openField, QUADRILATERAL, tapMap } from '../support/farmSteps';

const WORK_TIME_MS = 12_000;

/** Leaves one finished, one planned and one running task. */
async function createTasks(session) {
  await session.page.waitForFunction(() => {
    const { implementList } = globalThis.drawbar.implementRegistry.store.getState();
    return (
      implementList.filter(({ sectionCount, state }) => sectionCount > 0 && state === 'ready')
        .length === 2
    );
  });
  await session.callServices(async ({ fields, tasks, control }, homeName) => {
    const allFields = fields.store.getState().fields;
    const [firstField, secondField] = allFields.filter(({ name }) => name !== homeName);
    const createTask = ({ id }, name) =>
      tasks.createTask({ fieldId: id, name, ...tasks.proposeTaskSetup({ fieldId: id }) });
    await createTask(firstField, 'Second nitrogen');
    const finishedTask = await createTask(secondField, 'Spring herbicide');
    await tasks.startTask(finishedTask.id);
    await tasks.finishTask(finishedTask.id);
    await tasks.startTask(
      (
        await createTask(
          allFields.find(({ name }) => name === homeName),
          null,
        )
      ).id,
    );
    control.setMasterOn(true);
  }, HOME_FIELD.name);
}

async function openHomeFieldMenu({ page }) {
  await openField(page, HOME_FIELD.name);
  await clickLastButton(page, 'More actions');
}

const EMPTY_FARM = { hasDemoFarm: false };

export const scenes = [
  { name: 'fields-empty', path: '/fields', options: EMPTY_FARM },
  { name: 'fields-list', path: '/fields', prepare: createTasks },
  {
    name: 'fields-no-match',
    path: '/fields',
    prepare: ({ page }) => page.getByRole('searchbox').fill('qqq'),
  },
  { name: 'fields-map', path: '/fields', prepare: ({ page }) => clickLastButton(page, 'Map') },
  {
    name: 'fields-new',
    path: '/fields',
    prepare: ({ page }) => clickLastButton(page, 'New field'),
  },
  {
    name: 'fields-detail',
    path: '/fields',
    prepare: ({ page }) => openField(page, HOME_FIELD.name),
  },
  { name: 'fields-detail-menu', path: '/fields', prepare: openHomeFieldMenu },
  {
    name: 'fields-delete',
    path: '/fields',
    async prepare(session) {
      await openHomeFieldMenu(session);
      await clickLastButton(session.page, 'Delete field');
    },
  },
  {
    name: 'fields-reset',
    path: '/fields',
    async prepare(session) {
      await createTasks(session);
      await session.page.waitForTimeout(WORK_TIME_MS / 2);
      await session.callServices(({ tasks }) => tasks.pauseTask());
      await openHomeFieldMenu(session);
      await clickLastButton(session.page, 'Reset coverage');
    },
  },
  { name: 'fields-missing', path: '/fields/deleted' },
  {
    name: 'fields-draw',
    path: '/field-editor',
    prepare: ({ page }) => tapMap(page, QUADRILATERAL),
  },
  {
    name: 'fields-draw-crossing',
    path: '/field-editor',
    prepare: ({ page }) =>
      tapMap(
        page,
        [0, 2, 1, 3].map((index) => QUADRILATERAL[index]),
      ),
  },
  {
    name: 'fields-draw-overlap',
    path: '/field-editor',
    async prepare({ page }) {
      await tapMap(page, QUADRILATERAL);
      await clickLastButton(page, 'Part');
      await tapMap(page, [
        [0.5, 0.5],
        [0.8, 0.4],
        [0.8, 0.6],
      ]);
    },
  },
  {
    name: 'fields-name-taken',
    path: '/fields',
    prepare: ({ page }) => drawField(page, HOME_FIELD.name),
  },
  { name: 'fields-drive', path: '/field-editor?method=drive' },
  {
    name: 'fields-drive-recording',
    path: '/field-editor?method=drive',
    async prepare({ page, simulator }) {
      await clickLastButton(page, 'Start recording');
      simulator.tractor.setSpeed(20);
      await page.waitForTimeout(WORK_TIME_MS / 2);
    },
  },
  {
    name: 'fields-prescription',
    path: '/fields',
    async prepare({ page }) {
      await openField(page, HOME_FIELD.name);
      await clickLastButton(page, 'Add a prescription');
      await clickLastButton(page, 'Draw zones');
      await page.getByRole('textbox', { name: 'Rate' }).fill('140');
      await tapMap(page, QUADRILATERAL);
    },
  },
  { name: 'tasks-empty', path: '/tasks' },
  { name: 'tasks-list', path: '/tasks', prepare: createTasks },
  {
    name: 'tasks-select',
    path: '/tasks',
    async prepare(session) {
      await createTasks(session);
      await clickLastButton(session.page, 'Export several tasks');
      await session.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'tasks-detail',
    path: '/tasks',
    async prepare(session) {
      await createTasks(session);
      await session.page.getByRole('button', { name: new RegExp(HOME_FIELD.name) }).click();
      await session.page.waitForTimeout(WORK_TIME_MS);
    },
  },
  {
    name: 'tasks-editor',
    path: '/tasks',
    async prepare(session) {
      await createTasks(session);
      await clickLastButton(session.page, 'New task');
    },
  },
  {
    name: 'tasks-edit-planned',
    path: '/tasks',
    async prepare(session) {
      await createTasks(session);
      await session.page.getByRole('button', { name: /Second nitrogen/ }).click();
      await clickLastButton(session.page, 'Edit');
    },
  },
];
