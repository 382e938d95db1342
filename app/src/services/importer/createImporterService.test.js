import {
  createBoxRing,
  createLineString,
  createPickedFiles,
  createPolygon,
  createShapefile,
  createTaskData,
} from '@drawbar/testing/farmDataFixtures';
import { importFiles, loadServices } from '@drawbar/testing/transferSteps';

import { computeAreaHa } from '../../domain/geometry/geodesicArea';

const RING = createBoxRing(11, 48, 11.01, 48.01);
const WEST_HALF = createBoxRing(11, 48, 11.005, 48.01);
const DISTANT_RING = createBoxRing(12, 49, 12.01, 49.01);
const toPolygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });

const TASK = `<PDT A="PDT1" B="Urea"/><TSK A="TSK1" B="Spring" E="PFD1" G="2" H="0">
  <TZN A="0"><PDV A="0006" B="9000" C="PDT1"/></TZN>
  <TZN A="1"><PDV A="0006" B="15000" C="PDT1"/>${createPolygon(2, WEST_HALF)}</TZN></TSK>`;
const FIELD_CHILDREN = createPolygon(1, RING) + createLineString(5, RING.slice(0, 2));
const TASK_SET = {
  'TASKDATA.XML': createTaskData(`<PFD A="PFD1" C="Nord" D="0">${FIELD_CHILDREN}</PFD>${TASK}`),
};
const PRESCRIPTION = createShapefile('rx', [{ rings: [WEST_HALF], rate: 100 }]);

const readState = (services, name) => services[name].store.getState();
const listFieldNames = (services) => readState(services, 'fields').fields.map(({ name }) => name);

async function previewFiles(contents, existingFields = {}) {
  const services = await loadServices();
  for (const [name, ring] of Object.entries(existingFields))
    await services.fields.createField({ name, boundary: toPolygon(ring) });
  await services.importer.readFiles(createPickedFiles(contents));
  return { ...services, getDraft: () => readState(services, 'importer').draft };
}

test('a set becomes a field with its line, its prescription and a paused task', async () => {
  const services = await loadServices();
  await importFiles(services, TASK_SET);

  const [{ id: fieldId }] = readState(services, 'fields').fields;
  const [prescription] = readState(services, 'prescriptions').prescriptions;
  expect(readState(services, 'guidance').lines).toMatchObject([{ fieldId, kind: 'straight' }]);
  expect(prescription).toMatchObject({
    fieldId,
    name: 'Spring – Urea',
    source: 'isoxml',
    minRate: 150,
    defaultRate: 90,
  });
  expect(readState(services, 'tasks').tasks).toMatchObject([
    {
      fieldId,
      status: 'paused',
      products: [
        { productId: null, name: 'Urea', prescriptionId: prescription.id, defaultRate: 90 },
      ],
    },
  ]);
});

describe('a field whose name is taken', () => {
  test('is added to when it lies in the same position, without repeating its lines', async () => {
    const services = await loadServices();
    await importFiles(services, TASK_SET);
    await importFiles(services, TASK_SET);
    expect([listFieldNames(services), readState(services, 'guidance').lines.length]).toEqual([
      ['Nord'],
      1,
    ]);
  });

  test('is numbered when it lies elsewhere', async () => {
    const services = await previewFiles(TASK_SET, { NORD: DISTANT_RING });
    await services.importer.save();
    expect(listFieldNames(services)).toEqual(['NORD', 'Nord (2)']);
  });

  test('can replace the existing boundary', async () => {
    const services = await previewFiles(TASK_SET, { Nord: DISTANT_RING });
    const [{ key, sameNameFieldId }] = services.getDraft().fields;
    await services.importer.setFieldChoice(key, { action: 'replace', fieldId: sameNameFieldId });
    await services.importer.save();
    expect(readState(services, 'fields').fields).toMatchObject([
      { id: sameNameFieldId, boundary: toPolygon(RING) },
    ]);
  });

  test('cannot be renamed to another taken name', async () => {
    const services = await previewFiles(TASK_SET, { Süd: DISTANT_RING });
    await expect(
      services.importer.renameField(services.getDraft().fields[0].key, ' SÜD'),
    ).rejects.toMatchObject({ code: 'fields.nameTaken' });
  });

  test('while the preview is open stops the import', async () => {
    const services = await previewFiles(TASK_SET);
    await services.fields.createField({ name: 'nord', boundary: toPolygon(RING) });
    await services.importer.save();
    expect(readState(services, 'importer')).toMatchObject({
      status: 'preview',
      error: { code: 'import.incompletePlan' },
    });
  });
});

test('a task whose field has no boundary gets a field around its zones', async () => {
  const services = await loadServices();
  await importFiles(services, {
    'TASKDATA.XML': createTaskData(`<PFD A="PFD1" C="Nord" D="0"/>${TASK}`),
  });
  expect(readState(services, 'fields').fields).toMatchObject([
    { name: 'Nord', bbox: [11, 48, 11.005, 48.01] },
  ]);
});

describe('a shapefile', () => {
  test('without a rate column becomes fields with distinct names', async () => {
    const services = await loadServices();
    await importFiles(
      services,
      createShapefile(
        'farm',
        [RING, DISTANT_RING].map((ring) => ({ rings: [ring], name: 'Wiese' })),
      ),
    );
    expect(listFieldNames(services)).toEqual(['Wiese', 'Wiese (2)']);
  });

  test('is not stored as a prescription until its unit is chosen', async () => {
    const services = await previewFiles(PRESCRIPTION);
    await services.importer.save();
    expect(readState(services, 'prescriptions').prescriptions).toEqual([]);
  });

  test('in imperial units is stored in metric ones, on the field that it lies on', async () => {
    const services = await previewFiles(PRESCRIPTION, { Far: DISTANT_RING, Nord: RING });
    await services.importer.updateLayer(services.getDraft().layers[0].key, { unit: 'lb/ac' });
    await services.importer.save();
    expect(readState(services, 'prescriptions').prescriptions).toMatchObject([
      {
        fieldId: readState(services, 'fields').fields[1].id,
        productUnit: 'kg/ha',
        minRate: expect.closeTo(112.085, 3),
      },
    ]);
  });

  test('loses the unit that is stated for one column when another is chosen', async () => {
    const feature = { rings: [WEST_HALF], seed_rate: 8, seed_unit: 'seeds/ha', n: 90 };
    const services = await previewFiles(
      createShapefile('rx', [feature], { textColumns: ['seed_unit'] }),
    );
    const [{ key, unit }] = services.getDraft().layers;
    await services.importer.updateLayer(key, { rateColumnName: 'n' });
    expect([unit, services.getDraft().layers[0].unit]).toEqual(['seeds/ha', null]);
  });

  test('is assigned to the boundary that comes with it', async () => {
    const services = await loadServices();
    const prescription = createShapefile('a/rx', [{ rings: [WEST_HALF], rate: 100, unit: 'l/ha' }]);
    await importFiles(services, {
      ...prescription,
      ...createShapefile('b/boundary', [{ rings: [RING], name: 'Nord' }]),
    });
    expect(listFieldNames(services)).toEqual(['Nord']);
  });
});

test('the assessment counts the default rate on the area without a zone', async () => {
  const { importer } = await loadServices();
  const boundary = toPolygon(RING);
  const halfAreaHa = computeAreaHa(boundary) / 2;
  const rateMap = { zones: [{ polygon: toPolygon(WEST_HALF), rate: 150 }] };
  const assessment = await importer.assessRateMap({ rateMap, boundary, defaultRate: 50 });
  expect(assessment.unzonedAreaHa / halfAreaHa).toBeCloseTo(1, 1);
  expect(assessment.totalAmount / (halfAreaHa * 200)).toBeCloseTo(1, 2);
});

test('a failed write leaves nothing behind, and the import can be repeated', async () => {
  const services = await previewFiles(TASK_SET);
  const { keyValueStore, fileStore } = services.device;
  const keysBefore = [...keyValueStore.entries.keys()];
  keyValueStore.beforeWrite = (key) => {
    if (!key.startsWith('record/tasks/')) return;
    keyValueStore.beforeWrite = null;
    throw new Error('Disk full');
  };

  await services.importer.save();
  expect(readState(services, 'importer').error.code).toBe('common.writeFailed');
  expect([[...keyValueStore.entries.keys()], fileStore.files.size]).toEqual([keysBefore, 0]);
  await services.importer.save();
  expect(listFieldNames(services)).toEqual(['Nord']);
});

test('cancelling during the save stores nothing and returns to the preview', async () => {
  const services = await previewFiles(TASK_SET);
  services.device.keyValueStore.beforeWrite = (key) =>
    key.startsWith('record/fields/') && services.importer.cancel();
  await services.importer.save();
  await services.fields.load();
  expect(readState(services, 'importer')).toMatchObject({ status: 'preview', error: null });
  expect(listFieldNames(services)).toEqual([]);
});

test('original files are removed at the next start once their last task is deleted', async () => {
  const services = await loadServices();
  await importFiles(services, TASK_SET);
  const { keyValueStore, fileStore } = services.device;
  await loadServices({ keyValueStore, fileStore });
  expect(fileStore.files.size).toBe(1);

  await services.tasks.deleteTask(readState(services, 'tasks').tasks[0].id);
  await loadServices({ keyValueStore, fileStore });
  expect(fileStore.files.size).toBe(0);
});
