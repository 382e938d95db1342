import {
  createBoxRing,
  createLineString,
  createPolygon,
  createTaskData,
  extractZip,
} from '@drawbar/testing/farmDataFixtures';
import { exportFile, importFiles, loadServices } from '@drawbar/testing/transferSteps';

import { createBoxGeometry } from '../../domain/geometry/rings';

const RING = createBoxRing(11, 48, 11.002, 48.002);
const LINES =
  createLineString(5, RING.slice(0, 2), 'B="Hedge" C="24000"') +
  createLineString(5, RING.slice(0, 3), 'B="Brook"');
const LINKED_SET = {
  'TASKDATA.XML':
    createTaskData(`<PFD A="PFD1" C="Nord" D="0">${createPolygon(1, RING)}${LINES}</PFD>
    <TSK A="TSK1" B="First" E="PFD1" G="1"/><TSK A="TSK2" B="Second" E="PFD1" G="1"/>
    <AFE A="LINKLIST.XML" B="2" C="" D="1"/><AFE A="LOST.PDF" B="2" C="" D="2"/>`),
  'linklist.xml':
    '<ISO11783LinkList><LGP B="1"><LNK A="PFD1" B="a"/><LNK A="TSK1" B="b"/><LNK A="TSK2" B="c"/></LGP></ISO11783LinkList>',
};

const readState = (services, name) => services[name].store.getState();
const findTaskId = (services, name) =>
  readState(services, 'tasks').tasks.find((task) => task.name === name).id;
const readText = ({ bytes }, name) => Buffer.from(extractZip(bytes)[`TASKDATA/${name}`]).toString();

async function createOwnTask(rateMaps = []) {
  const services = await loadServices();
  await importFiles(services, LINKED_SET);
  const [{ id: fieldId }] = readState(services, 'fields').fields;
  const products = [];
  for (const rateMap of rateMaps) {
    const { id } = await services.prescriptions.createPrescription({
      fieldId,
      name: 'N',
      productUnit: 'l/ha',
      source: 'manual',
      rateMap,
    });
    products.push({
      implementId: null,
      productId: null,
      unit: 'l/ha',
      prescriptionId: id,
      defaultRate: 7,
    });
  }
  const task = await services.tasks.createTask({
    fieldId,
    name: 'Own',
    implementIds: [],
    products,
  });
  return { services, taskId: task.id };
}

async function importExport({ services, taskId }, options) {
  const office = await loadServices();
  await importFiles(office, {
    'export.zip': (await exportFile(services, [taskId], options)).bytes,
  });
  return office;
}

async function readRates(office, lon) {
  const { products } = readState(office, 'tasks').tasks[0];
  const lookups = await Promise.all(
    products.map(({ prescriptionId }) => office.prescriptions.loadRateLookup(prescriptionId)),
  );
  return lookups.map(({ getRate }) => getRate(48.0005, lon));
}

const GRID = {
  minLat: 48,
  minLon: 11,
  cellHeightDeg: 0.001,
  cellWidthDeg: 0.001,
  columnCount: 2,
  rowCount: 1,
  rates: Float64Array.of(1.5, NaN),
};

test.each([3, 4])('guidance lines import back unchanged from version %i', async (versionMajor) => {
  const source = await createOwnTask();
  const listLines = (services) =>
    readState(services, 'guidance').lines.map(({ name, kind, points, widthM }) => ({
      name,
      kind,
      points,
      widthM,
    }));
  expect(listLines(await importExport(source, { versionMajor }))).toEqual(
    listLines(source.services),
  );
});

test('a grid keeps its cells, with the default rate where it has none', async () => {
  const office = await importExport(await createOwnTask([{ grid: GRID }]));
  expect([await readRates(office, 11.0005), await readRates(office, 11.0015)]).toEqual([
    [1.5],
    [7],
  ]);
});

test('more rates than a task has zone codes become a grid', async () => {
  const zones = Array.from({ length: 300 }, (_, index) => ({
    polygon: createBoxGeometry([11 + index * 1e-4, 48.0004, 11 + (index + 1) * 1e-4, 48.0006]),
    rate: index,
  }));
  expect(await readRates(await importExport(await createOwnTask([{ zones }])), 11.02995)).toEqual([
    299,
  ]);
});

test('overlapping zones keep their order', async () => {
  const zones = [100, 150, 100].map((rate, index) => ({
    polygon: createBoxGeometry([11 + index * 1e-3, 48, 11.004, 48.001]),
    rate,
  }));
  expect(await readRates(await importExport(await createOwnTask([{ zones }])), 11.003)).toEqual([
    100,
  ]);
});

test('a grid and a zone map of one task share one grid', async () => {
  const zones = [{ polygon: createBoxGeometry([11, 48, 11.001, 48.001]), rate: 40 }];
  expect(
    await readRates(await importExport(await createOwnTask([{ grid: GRID }, { zones }])), 11.0005),
  ).toEqual([1.5, 40]);
});

test('a returned set refers neither to a task that was left out nor to an absent attachment', async () => {
  const { services } = await createOwnTask();
  const file = await exportFile(services, [findTaskId(services, 'Second')]);
  expect(readText(file, 'TASKDATA.XML').match(/TSK\d|LINKLIST|LOST/g)).toEqual([
    'TSK2',
    'LINKLIST',
  ]);
  expect(readText(file, 'LINKLIST.XML').match(/TSK\d|PFD\d/g)).toEqual(['PFD1', 'TSK2']);
});

test('own tasks and the tasks of an import form separate sets', async () => {
  const { services, taskId } = await createOwnTask();
  const sets = services.exporter.listExportSets([
    findTaskId(services, 'First'),
    taskId,
    findTaskId(services, 'Second'),
  ]);
  expect(sets.map(({ tasks }) => tasks.map(({ name }) => name))).toEqual([
    ['First', 'Second'],
    ['Own'],
  ]);
});

test('lost original files are named as the cause', async () => {
  const { services } = await createOwnTask();
  services.device.fileStore.files.clear();
  await expect(
    services.exporter.exportTasks([findTaskId(services, 'First')]),
  ).rejects.toMatchObject({ code: 'export.originalMissing' });
});
