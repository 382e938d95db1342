import { createBoxRing, createPolygon, createTaskData } from '@drawbar/testing/farmDataFixtures';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { importFiles } from '@drawbar/testing/transferSteps';
import { pressButton, pressControl } from '@drawbar/testing/userActions';
import { screen, waitFor } from '@testing-library/react-native';

import { ExportDialog } from './ExportDialog';

const LONG_NAME = 'Second nitrogen dressing, spring 2027';
const BOUNDARY = createPolygon(1, createBoxRing(11, 48, 11.01, 48.01));
const TASK_DATA = createTaskData(
  `<PFD A="PFD1" C="Nord" D="0">${BOUNDARY}</PFD><TSK A="TSK1" B="Imported" E="PFD1" G="1"/>`,
  3,
);

async function renderDialog(...taskNames) {
  const services = await createTestServices();
  const { fields, tasks, device } = services;
  await importFiles(services, { 'TASKDATA.XML': TASK_DATA });
  await tasks.createTask({ fieldId: fields.store.getState().fields[0].id, name: 'Own' });
  await tasks.createTask({ fieldId: fields.store.getState().fields[0].id, name: LONG_NAME });
  const taskIds = taskNames.map(
    (name) => tasks.store.getState().tasks.find((task) => task.name === name).id,
  );
  const onDismiss = jest.fn();
  renderWithServices(() => <ExportDialog visible taskIds={taskIds} onDismiss={onDismiss} />, {
    services,
    routeName: 'Tasks',
  });
  return { fileSharer: device.fileSharer, onDismiss };
}

test('shares the chosen file type and version, then closes', async () => {
  const { fileSharer, onDismiss } = await renderDialog('Own');
  await pressControl('radio', 'XML only');
  await pressControl('radio', 'Version 3');
  await pressButton('Share');

  await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  const [[, { fileName, bytes }]] = fileSharer.calls;
  expect([fileName, Buffer.from(bytes).toString()]).toEqual([
    'TASKDATA.XML',
    expect.stringContaining('VersionMajor="3"'),
  ]);
});

test('tasks from two sources are shared one file after the other', async () => {
  const { fileSharer, onDismiss } = await renderDialog('Own', 'Imported');
  await pressButton('Share');
  expect(await screen.findByText(/Goes back as ISO-XML 3/)).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();

  await pressButton('Share');
  await waitFor(() => expect(fileSharer.calls).toHaveLength(2));
});

test('a failed share is explained and the dialog stays open', async () => {
  const { fileSharer, onDismiss } = await renderDialog('Own');
  fileSharer.shareFile = () => Promise.reject(new Error('No space left on device'));
  await pressButton('Share');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();
});

test('says that a name of more than 32 characters will be shortened', async () => {
  await renderDialog(LONG_NAME);
  expect(await screen.findByText(/32 characters.*Second nitrogen/)).toBeOnTheScreen();
});
