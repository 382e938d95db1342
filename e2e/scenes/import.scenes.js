import { convertToPolygon, parsePoints } from '@drawbar/dev/demoFarm/farmLayout';

import {
  chooseFiles,
  createDemoShapefile,
  createDemoTaskData,
  selectOption,
} from '../support/importFiles';

const BOW_TIE = {
  rings: convertToPolygon([parsePoints('0,0 30,30 30,0 0,30')]).coordinates,
  zone: 9,
  rate: 100,
  yield: 7,
};

async function previewFiles(page, files) {
  await chooseFiles(page, files);
  await page.getByText('Check what was found').waitFor();
}

async function previewShapefile({ page }) {
  await previewFiles(page, createDemoShapefile());
  await selectOption(page, 'Unit', 'kg/ha');
}

const previewTaskData = ({ page }) => previewFiles(page, createDemoTaskData());
const setImporterState = (state) => (session) =>
  session.callServices(({ importer }, values) => importer.store.setState(values), state);

const STEPS = {
  chooser: () => undefined,
  unreadable: ({ page }) =>
    chooseFiles(page, { 'TASKDATA.XML': '<ISO11783_TaskData>\n<PFD', 'maps.zip': 'PK' }),
  reading: setImporterState({
    status: 'reading',
    progress: { path: 'Nitrogen 2027.shp', fraction: 0.6 },
  }),
  waiting: setImporterState({ status: 'reading', isWaiting: true }),
  shapefile: previewShapefile,
  'shapefile-errors': ({ page }) =>
    previewFiles(page, createDemoShapefile({ extraFeatures: [BOW_TIE], prj: null })),
  'task-data': previewTaskData,

  async 'shapefile-wrong-field'(session) {
    await previewShapefile(session);
    await selectOption(session.page, 'Assign to field', 'Long Acre');
    await session.page.getByText(/lies outside/).scrollIntoViewIfNeeded();
  },

  async 'rate-column'(session) {
    await previewShapefile(session);
    await session.page.getByRole('combobox', { name: 'Rate column' }).click();
  },

  async 'task-prescription'(session) {
    await previewTaskData(session);
    await session.page.getByText('Product needed').scrollIntoViewIfNeeded();
  },

  async 'field-choice'(session) {
    await previewTaskData(session);
    await session.page.getByRole('button', { name: 'Long Acre' }).click();
  },

  async done(session) {
    await previewTaskData(session);
    await session.page.getByRole('button', { name: 'Import', exact: true }).last().click();
    await session.page.getByText('Import complete').waitFor();
  },
};

export const scenes = Object.entries(STEPS).map(([name, prepare]) => ({
  name: `import-${name}`,
  path: '/import',
  options: { isConnected: false },
  prepare,
}));
