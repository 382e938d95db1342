import { createObjectPoolRepository } from '@drawbar/app/src/storage/objectPoolRepository';
import { parseObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/parseObjectPool';
import { createCrashReportRepository } from '@drawbar/app/src/storage/crashReportRepository';
import { createTerminalRepository } from '@drawbar/app/src/storage/terminalRepository';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemoryRecordStore,
} from '@drawbar/testing/memoryAdapters';
import { XYZ_TILE_SOURCE } from '@drawbar/testing/memoryTileServer';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { exportFile, loadServices } from '@drawbar/testing/transferSteps';
// A device's whole storage in format 1. It must never be edited: every release has to open it.
import fixture from '../fixtures/storageFormat1.json';

const SPRAYER_ID = 'A00C84000019353D';
const SPREADER_ID = 'A00A84000001E079';
const WORKED_POSITION = { lat: 52.30018, lon: 9.7 };

let services;
const getState = (serviceName) => services[serviceName].store.getState();
const findTask = (status) => getState('tasks').tasks.find((task) => task.status === status);
const loadRates = (source) =>
  services.prescriptions.loadRateLookup(
    getState('prescriptions').prescriptions.find((prescription) => prescription.source === source)
      .id,
  );

beforeAll(async () => {
  const files = Object.entries(fixture.files).map(([path, text]) => [
    path,
    new Uint8Array(Buffer.from(text, 'base64')),
  ]);
  services = await loadServices({
    clock: createSimulatedClock({ epochMs: fixture.epochMs }),
    keyValueStore: createMemoryKeyValueStore(Object.entries(fixture.entries)),
    fileStore: createMemoryFileStore(files),
    config: { licensePublicKey: fixture.licensePublicKey, tileSource: XYZ_TILE_SOURCE },
  });
});

afterEach(() => expect(getState('notices').notices).toEqual([]));

test('the settings open', () => {
  expect(getState('settings')).toMatchObject({
    units: 'imperial',
    language: 'fr',
    smoothing: 'high',
    lookAheadS: 0.8,
    theme: 'night',
  });
});

test('the license is still active', () => {
  expect(getState('license').access.canUseRun).toBe(true);
});

test('the last gateway opens', () => {
  expect(getState('gateway').lastGateway).toMatchObject({ serial: 'DB-DEMO-0001', port: 11783 });
});

test('the fields open, one of them from chunks', () => {
  expect(getState('fields').fields).toMatchObject([
    { name: 'Imported field' },
    { name: 'Test field', areaHa: expect.closeTo(7.96, 2) },
  ]);
});

test('the guidance lines open, with the active one', () => {
  const { lines, activeLineId } = getState('guidance');
  expect(lines.map(({ id, name, kind }) => [name, kind, id === activeLineId]).sort()).toEqual([
    ['Brook', 'curve', false],
    ['Tramline', 'straight', true],
  ]);
});

test('a zone prescription gives its rates', async () => {
  const { getRate } = await loadRates('manual');
  expect([getRate(52.30018, 9.7), getRate(52.30036, 9.7)]).toEqual([120, 150]);
});

test('a grid prescription gives its rates', async () => {
  const { getRate } = await loadRates('isoxml');
  expect([getRate(48.0005, 11.0015), getRate(48.0015, 11.0005)]).toEqual([200, 300]);
});

test("an implement opens with the operator's edits", () => {
  expect(services.implementRegistry.getImplement(SPRAYER_ID)).toMatchObject({
    label: 'Big sprayer',
    overlapPct: 70,
    sectionCount: 8,
    workingWidthM: 24,
  });
});

test('a task opens with its totals', () => {
  expect(findTask('paused').totals.map(({ applied }) => applied.toFixed(2))).toEqual([
    '20.52',
    '17.87',
  ]);
});

test('coverage opens with its area and cells', async () => {
  const coverage = await services.coverage.openTaskCoverage(findTask('paused').id);
  expect(coverage.getAreaHa()).toBeCloseTo(0.147728, 6);
  expect(coverage.getCell(SPREADER_ID, WORKED_POSITION)).toMatchObject({
    geohash: 'u1qcs8zqd',
    passCount: 1,
    appliedRate: 120.1,
  });
});

test('the time log opens', async () => {
  const samples = await services.tasks.readTimeLog(findTask('paused').id);
  expect(samples[6]).toMatchObject({
    epochMs: 1807513209033,
    lat: 52.3002693,
    sectionStates: { [SPRAYER_ID]: '11111111' },
  });
});

test.each([
  ['paused', `D="${SPRAYER_ID}"`],
  ['planned', '<TSK A="TSK1" B="Imported task"'],
])(
  'the %s task exports with its stored descriptors or original files',
  async (status, expectedText) => {
    const { bytes } = await exportFile(services, [findTask(status).id], { fileType: 'xml' });
    expect(Buffer.from(bytes).toString()).toContain(expectedText);
  },
);

test('a stored object pool parses', async () => {
  const repository = createObjectPoolRepository(services.device);
  const [label] = await repository.listLabels(SPRAYER_ID);
  const { bytes } = await repository.loadVersion(SPRAYER_ID, label);
  expect(parseObjectPool(bytes)).toHaveLength(250);
});

test('a downloaded tile is found', () => {
  const { uri } = services.tiles.resolveTile({ zoom: 15, x: 17266, y: 10779 });
  expect(services.device.fileStore.files.has(uri.replace('memory:///', ''))).toBe(true);
});

test('a queued crash report opens', async () => {
  expect(
    await createCrashReportRepository(createMemoryRecordStore(services.device)).list(),
  ).toMatchObject([{ name: 'TypeError' }]);
});

test("the terminal's identity opens", async () => {
  expect(
    await createTerminalRepository(createMemoryRecordStore(services.device)).getIdentityNumber(),
  ).toBe(1374037);
});
