import { extractZip } from '@drawbar/testing/farmDataFixtures';
import { exportFile, importFiles, loadServices } from '@drawbar/testing/transferSteps';

import { FIELD_NAME, finishImportedTask, finishOwnTask } from '../support/exportScenarios';
import { listPackageWarnings, loadInIsoxmlPackage } from '../support/isoxmlPackage';

const exportTask = (fixture, options) => exportFile(fixture.services, [fixture.taskId], options);
const readMainFile = ({ bytes }) =>
  Buffer.from(extractZip(bytes)['TASKDATA/TASKDATA.XML']).toString();
const getTaskAttributes = async (file) =>
  (await loadInIsoxmlPackage(file)).rootElement.attributes.Task[0].attributes;

describe('a task that was created in the app', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await finishOwnTask();
  });

  test('is a zip of TASKDATA with upper-case names', async () => {
    const { bytes } = await exportTask(fixture);
    expect(Object.keys(extractZip(bytes))).toEqual([
      'TASKDATA/TASKDATA.XML',
      'TASKDATA/TLG00001.XML',
      'TASKDATA/TLG00001.BIN',
    ]);
  });

  test.each([3, 4])(
    'loads in the isoxml package as version %i, with resolvable references',
    async (versionMajor) => {
      const manager = await loadInIsoxmlPackage(await exportTask(fixture, { versionMajor }));
      expect(listPackageWarnings(manager)).toEqual([]);
      expect(manager.rootElement.attributes).toMatchObject({
        VersionMajor: String(versionMajor),
        Partfield: [{ attributes: { PartfieldDesignator: FIELD_NAME } }],
        Device: [{}, {}],
      });
    },
  );

  test('has the totals of area and product', async () => {
    const { Time } = await getTaskAttributes(await exportTask(fixture));
    const totals = Object.fromEntries(
      Time[0].attributes.DataLogValue.map(({ attributes }) => [
        attributes.ProcessDataDDI,
        attributes.ProcessDataValue,
      ]),
    );
    const { areaCoveredHa, totals: expectedTotals } = fixture.getTask();
    expect(totals['0074']).toBe(Math.round(areaCoveredHa * 10000));
    expect([totals['0051'], totals['0050']].sort()).toEqual(
      expectedTotals.map(({ applied }) => Math.round(applied)).sort(),
    );
  });

  test('has a time log with the local date, the positions and the rates', async () => {
    const { TimeLog } = await getTaskAttributes(await exportTask(fixture));
    const records = TimeLog[0].parseBinaryFile().timeLogs;
    const samples = await fixture.services.tasks.readTimeLog(fixture.taskId);
    const offsetMs = new Date(samples[0].epochMs).getTimezoneOffset() * 60_000;

    expect(records.map(({ time }) => time.getTime() + offsetMs)).toEqual(
      samples.map(({ epochMs }) => epochMs),
    );
    expect(records.map(({ position }) => position.PositionNorth)).toEqual(
      samples.map(({ lat }) => expect.closeTo(lat, 7)),
    );
    const setpoints = records.flatMap(({ values }) =>
      Object.entries(values)
        .filter(([key]) => key.startsWith('0006'))
        .map(([, value]) => value),
    );
    expect([...new Set(setpoints)]).toEqual([12000, 15000]);
  });

  test('has at most nine decimals', async () => {
    expect(readMainFile(await exportTask(fixture))).not.toMatch(/<PNT[^>]*\.\d{10}/);
  });

  test('as TASKDATA.XML alone refers to no other file', async () => {
    const file = await exportTask(fixture, { fileType: 'xml' });
    expect(file.fileName).toBe('TASKDATA.XML');
    expect(Buffer.from(file.bytes).toString()).not.toMatch(/<(TLG|GRD|XFR|AFE)/);
    expect((await getTaskAttributes(file)).Time).toHaveLength(1);
  });

  test.each([3, 4])('imports back unchanged from version %i', async (versionMajor) => {
    const office = await loadServices();
    await importFiles(office, {
      'export.zip': (await exportTask(fixture, { versionMajor })).bytes,
    });
    const [task] = office.tasks.store.getState().tasks;
    const { startedAt, endedAt, areaCoveredHa, products, totals } = fixture.getTask();
    const expectedTotals = products.map((product) =>
      Math.round(totals.find(({ productId }) => productId === product.productId).applied),
    );

    expect(office.fields.store.getState().fields).toMatchObject([
      { name: FIELD_NAME, areaHa: expect.closeTo(fixture.field.areaHa, 4) },
    ]);
    expect(task).toMatchObject({
      status: 'done',
      startedAt,
      endedAt,
      areaCoveredHa: expect.closeTo(areaCoveredHa, 3),
      origin: { durationMs: Date.parse(endedAt) - Date.parse(startedAt) },
    });
    expect(task.products).toMatchObject([
      { unit: 'kg/ha', defaultRate: 90, importedTotal: expectedTotals[0] },
      { unit: 'l/ha', defaultRate: 200, importedTotal: expectedTotals[1] },
    ]);
    const { getRate } = await office.prescriptions.loadRateLookup(task.products[0].prescriptionId);
    expect(
      [0, 50, 200]
        .map((northM) => fixture.toGeographic(0, northM))
        .map(({ lat, lon }) => getRate(lat, lon)),
    ).toEqual([120, 150, null]);
  });
});

describe('an imported task', () => {
  let fixture;
  let file;
  beforeAll(async () => {
    fixture = await finishImportedTask(3);
    file = await exportTask(fixture, { versionMajor: 4 });
  });

  test('goes back in its own version, from the terminal', () => {
    expect(readMainFile(file)).toMatch(
      /VersionMajor="3".*ManagementSoftwareManufacturer="Farm Office".*DataTransferOrigin="2".*TaskControllerManufacturer="Drawbar"/,
    );
  });

  test('keeps its ids and master data, and changes only its status', () => {
    const text = readMainFile(file);
    expect(text).toContain('<FRM A="FRM1" B="Hof" I="CTR1"/>');
    expect(text).toContain('<PFD A="PFD7" C="Test field" D="0" E="CTR1" F="FRM1">');
    expect(text).toContain('<TSK A="TSK3" B="Spring" C="CTR1" E="PFD7" G="4" H="0">');
  });

  test('gets its device under a negative id and its log under an unused name', async () => {
    expect(readMainFile(file)).toContain('<DVC A="DVC-1"');
    expect(Object.keys(extractZip(file.bytes)).slice(1)).toEqual([
      'TASKDATA/GRD00001.BIN',
      'TASKDATA/TLG00002.XML',
      'TASKDATA/TLG00002.BIN',
    ]);
    expect(
      (await getTaskAttributes(file)).TimeLog[0].parseBinaryFile().timeLogs.length,
    ).toBeGreaterThan(5);
  });

  test('was applied at the rate of its grid, on the only metering unit', async () => {
    const samples = await fixture.services.tasks.readTimeLog(fixture.taskId);
    expect(Object.values(samples[5].rates)).toMatchObject([{ target: 140 }]);
  });

  test('imports back with the total of its product', async () => {
    const office = await loadServices();
    await importFiles(office, { 'export.zip': file.bytes });
    expect(office.tasks.store.getState().tasks[0].products).toMatchObject([
      { name: 'Urea', importedTotal: Math.round(fixture.getTask().totals[0].applied) },
    ]);
  });

  test('returns an earlier log byte for byte', async () => {
    const { bytes } = await exportFile(
      fixture.services,
      fixture.services.tasks.store.getState().tasks.map(({ id }) => id),
    );
    expect(extractZip(bytes)['TASKDATA/TLG00001.BIN']).toEqual(new Uint8Array(7));
  });

  test('as TASKDATA.XML alone leaves out its grid', async () => {
    expect(
      Buffer.from((await exportTask(fixture, { fileType: 'xml' })).bytes).toString(),
    ).not.toMatch(/<(TLG|GRD)/);
  });
});
