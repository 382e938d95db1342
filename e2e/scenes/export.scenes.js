import { getButton } from '../support/buttonSteps';
import { chooseFiles, createDemoTaskData } from '../support/importFiles';

const OPTIONS = { isConnected: false };

function createTask(session, taskName = 'Spring herbicide') {
  return session.callServices(
    ({ fields, tasks }, name) =>
      tasks.createTask({ fieldId: fields.store.getState().fields[0].id, name }),
    taskName,
  );
}

async function exportAllTasks(page) {
  await getButton(page, 'Export several tasks').click();
  await page.getByRole('checkbox').first().waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await page.getByRole('button', { name: /^Export \d/ }).click();
}

export const scenes = [
  {
    name: 'export-own-task',
    path: '/tasks',
    options: OPTIONS,
    async prepare(session) {
      await createTask(session);
      await exportAllTasks(session.page);
    },
  },
  {
    name: 'export-long-name',
    path: '/tasks',
    options: OPTIONS,
    async prepare(session) {
      await createTask(session, 'Second nitrogen dressing, spring 2027');
      await exportAllTasks(session.page);
    },
  },
  {
    name: 'export-several-sets',
    path: '/import',
    options: OPTIONS,
    async prepare(session) {
      const { page } = session;
      await createTask(session);
      await chooseFiles(page, createDemoTaskData());
      await getButton(page, 'Import').click();
      await page.getByText('Import complete').waitFor();
      await page.getByRole('tab', { name: 'Tasks' }).click();
      await exportAllTasks(page);
    },
  },
];
