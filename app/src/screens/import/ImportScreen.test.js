import {
  createBoxRing,
  createPickedFiles,
  createPolygon,
  createShapefile,
  createTaskData,
} from '@drawbar/testing/farmDataFixtures';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressButton, pressControl, typeText } from '@drawbar/testing/userActions';
import { screen } from '@testing-library/react-native';

import { AppError } from '../../domain/AppError';
import { ImportScreen } from './ImportScreen';

const RING = createBoxRing(11, 48, 11.01, 48.01);
const DISTANT_RING = createBoxRing(12, 49, 12.01, 49.01);
const BOW_TIE = [
  [11, 48],
  [11.01, 48.01],
  [11.01, 48],
  [11, 48.01],
];
const ZONE = { rings: [RING], rate: 100, area: 83 };
const TASK_SET = {
  'TASKDATA.XML': createTaskData(`<PFD A="PFD1" C="Nord" D="0">${createPolygon(1, RING)}</PFD>`),
};

async function renderImport(fieldRing = RING) {
  const services = await createTestServices();
  const field = await services.fields.createField({
    name: 'Nord',
    boundary: { type: 'Polygon', coordinates: [fieldRing] },
  });
  const view = renderWithServices(ImportScreen, {
    services,
    routeName: 'Import',
    params: { fieldId: field.id },
  });
  return { ...services, ...view, field };
}

async function chooseFiles(contents, fieldRing) {
  const context = await renderImport(fieldRing);
  context.device.filePicker.pickedFiles = createPickedFiles(contents);
  await pressButton('Choose files');
  return context;
}

async function selectOption(label, option) {
  await pressControl('combobox', label);
  await pressControl('radio', option);
}

test('a prescription needs its unit, shows the product needed, and leads to its field', async () => {
  const { navigation, field } = await chooseFiles(createShapefile('rx', [ZONE]));
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await selectOption('Unit', 'kg/ha');
  expect(await screen.findByText('8,297 kg')).toBeOnTheScreen();
  await pressButton('Import');
  await pressButton('Open field');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'FieldDetail',
    params: { fieldId: field.id },
  });
});

test('the rate column chooser shows the range of each column', async () => {
  await chooseFiles(createShapefile('rx', [ZONE, { ...ZONE, rate: 150, area: 90 }]));
  await pressControl('combobox', 'Rate column');
  expect(screen.getByText('From 83 to 90')).toBeOnTheScreen();
});

test('a prescription that misses its field gives a warning', async () => {
  await chooseFiles(createShapefile('rx', [ZONE]), DISTANT_RING);
  expect(await screen.findByText(/lies outside Nord/)).toBeOnTheScreen();
});

test('a crossed polygon is listed under its file, and the rest can be imported', async () => {
  await chooseFiles(createShapefile('rx', [{ ...ZONE, rings: [BOW_TIE] }, ZONE]));
  expect(screen.getByText('rx.shp')).toBeOnTheScreen();
  expect(
    screen.getByText('Polygon 1 (41.48 ha) crosses itself and is left out.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import the rest' })).toBeOnTheScreen();
});

test('a field whose name is taken can be imported under another name', async () => {
  const { fields } = await chooseFiles(TASK_SET);
  await pressButton('Nord');
  await pressButton(/^New field/);
  await typeText('Field name', 'Nord 2027');
  await pressButton('Done');
  await pressButton('Import');
  expect(fields.store.getState().fields.map(({ name }) => name)).toEqual(['Nord', 'Nord 2027']);
});

test('one choice settles all taken names', async () => {
  await chooseFiles(TASK_SET);
  await selectOption('1 name is already taken', 'Keep both');
  expect(screen.getByText('Nord (2)')).toBeOnTheScreen();
});

test('an unreadable file is explained, and other files can be chosen', async () => {
  await chooseFiles({ 'TASKDATA.XML': '<ISO11783_TaskData>\n<PFD' });
  expect(screen.getByText(/damaged or cut off at line 2/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled();
});

test('denied file access offers the system settings', async () => {
  const { device } = await renderImport();
  device.filePicker.pickDirectory = () =>
    Promise.reject(new AppError('import.accessDenied', 'Denied'));
  await pressButton('Choose a folder');
  await pressButton('Open Settings');
  expect(device.systemSettings.calls).toEqual([['open']]);
});
