import { IMMEDIATE_SLICER, createTaskData, extractZip } from '@drawbar/testing/farmDataFixtures';
import { exportFile, loadServices } from '@drawbar/testing/transferSteps';
import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { createTaskDataBuilder } from '@drawbar/app/src/formats/isoxml/createTaskDataBuilder';
import { addDevice } from '@drawbar/app/src/formats/isoxml/writeDevice';
import { parseXml } from '@drawbar/app/src/formats/xml/parseXml';
import { serializeXml } from '@drawbar/app/src/formats/xml/serializeXml';
import { parseDeviceDescriptor } from '@drawbar/app/src/isobus/taskController/parseDeviceDescriptor';
import { finishImportedTask, finishOwnTask } from '../../e2e/support/exportScenarios';
import { listPackageWarnings, loadInIsoxmlPackage } from '../../e2e/support/isoxmlPackage';
import { listInputFiles } from '../inspectFile/listInputFiles';
import { listFarmDataSets } from './listFarmDataSets';

const SAMPLES_DIRECTORY = process.env.SAMPLES_DIRECTORY;
const MAIN_PATH = 'TASKDATA/TASKDATA.XML';
const VERSIONS = [3, 4];

const getSchemaName = (versionMajor) => `ISO11783_TaskFile_V${versionMajor}-3.xsd`;

function validateXml(bytes, schemaName) {
  const schemaPath = join(SAMPLES_DIRECTORY, 'xsd', schemaName);
  const { stderr, error } = spawnSync(
    'xmllint',
    ['--nonet', '--noout', '--schema', schemaPath, '-'],
    { input: bytes },
  );
  if (error) throw error;
  return stderr.toString().trim();
}

const expectValid = (bytes, schemaName) =>
  expect(validateXml(bytes, schemaName)).toBe('- validates');

async function importPickedFiles(files, layerChanges) {
  const services = await loadServices();
  const { importer } = services;
  await importer.readFiles(files);
  for (const { key } of importer.store.getState().draft.layers)
    await importer.updateLayer(key, layerChanges);
  await importer.save();
  expect(importer.store.getState()).toMatchObject({ status: 'done', error: null });
  return services;
}

const importExport = ({ fileName: path, bytes }) =>
  importPickedFiles([{ path, sizeBytes: bytes.length, readBytes: async () => bytes }]);

function describeFarm({ fields, guidance, tasks, prescriptions }) {
  const roundValue = (value) => Number(value.toFixed(4));
  const describeProduct = ({ unit, defaultRate, prescriptionId }) => {
    const { minRate, maxRate, zoneCount } = prescriptions.getPrescription(prescriptionId) ?? {};
    return { unit, defaultRate, minRate, maxRate, zoneCount };
  };
  return [
    ...fields.store.getState().fields.map(({ name, areaHa }) => [name, roundValue(areaHa)]),
    ...guidance.store.getState().lines.map(({ name, kind, points }) => [name, kind, points.length]),
    ...tasks.store
      .getState()
      .tasks.map(({ name, status, startedAt, products }) => [
        name,
        status,
        startedAt,
        products.map(describeProduct),
      ]),
  ]
    .map((entry) => JSON.stringify(entry))
    .sort();
}

test.each(VERSIONS)('a task worked in the app validates as version %i', async (versionMajor) => {
  const fixture = await finishOwnTask();
  const files = extractZip(
    (await exportFile(fixture.services, [fixture.taskId], { versionMajor })).bytes,
  );
  expectValid(files[MAIN_PATH], getSchemaName(versionMajor));
  expectValid(files['TASKDATA/TLG00001.XML'], 'ISO11783_TimeLog_V4-3.xsd');
  expectValid(
    (await exportFile(fixture.services, [fixture.taskId], { versionMajor, fileType: 'xml' })).bytes,
    getSchemaName(versionMajor),
  );
});

test.each(VERSIONS)(
  'a valid version %i set is still valid with work added',
  async (versionMajor) => {
    const fixture = await finishImportedTask(versionMajor);
    expectValid(
      extractZip((await exportFile(fixture.services, [fixture.taskId])).bytes)[MAIN_PATH],
      getSchemaName(versionMajor),
    );
  },
);

test.each(
  readdirSync(join(SAMPLES_DIRECTORY, 'ddop'), { recursive: true }).filter((name) =>
    name.endsWith('.ddop'),
  ),
)('the device of %s validates', async (name) => {
  const descriptor = parseDeviceDescriptor(
    new Uint8Array(readFileSync(join(SAMPLES_DIRECTORY, 'ddop', name))),
  );
  for (const versionMajor of VERSIONS) {
    const root = await parseXml(Buffer.from(createTaskData('', versionMajor)), {
      slicer: IMMEDIATE_SLICER,
    });
    addDevice(createTaskDataBuilder(root, {}), { descriptor });
    expectValid(await serializeXml(root, IMMEDIATE_SLICER), getSchemaName(versionMajor));
  }
});

const setsWithTasks = listFarmDataSets(SAMPLES_DIRECTORY).filter(({ expected }) =>
  expected.tasks?.some((task) => task.field_id),
);

test.each(setsWithTasks)('$name goes back unchanged', async ({ path, expected }) => {
  const services = await importPickedFiles(listInputFiles(path));
  const file = await exportFile(
    services,
    services.tasks.store.getState().tasks.map(({ id }) => id),
  );
  const { attributes } = (await loadInIsoxmlPackage(file)).rootElement;

  expect(attributes.VersionMajor).toBe(expected.header.VersionMajor);
  expect(
    [attributes.Partfield, attributes.Task, attributes.Device ?? []].map(({ length }) => length),
  ).toEqual([expected.field_count, expected.task_count, expected.device_count]);
  expect(describeFarm(await importExport(file))).toEqual(describeFarm(services));
  if (expected.schema.is_valid)
    expectValid(extractZip(file.bytes)[MAIN_PATH], getSchemaName(attributes.VersionMajor));
});

test.each([
  ['isoxml/cnh-guidance-v4', undefined],
  ['isoxml/xfarm-grid2-v4', undefined],
  ['shapefile/prescription-value-column', { unit: 'kg/ha' }],
])('an own task on the field and maps of %s validates', async (name, layerChanges) => {
  const services = await importPickedFiles(
    listInputFiles(join(SAMPLES_DIRECTORY, name)),
    layerChanges,
  );
  const products = services.prescriptions.store
    .getState()
    .prescriptions.map(({ id, productUnit }) => ({
      implementId: null,
      productId: null,
      unit: productUnit,
      prescriptionId: id,
    }));
  const task = await services.tasks.createTask({
    fieldId: services.fields.store.getState().fields[0].id,
    implementIds: [],
    products,
  });

  for (const versionMajor of VERSIONS) {
    const file = await exportFile(services, [task.id], { versionMajor });
    expectValid(extractZip(file.bytes)[MAIN_PATH], getSchemaName(versionMajor));
    expect(listPackageWarnings(await loadInIsoxmlPackage(file))).toEqual([]);
  }
});
