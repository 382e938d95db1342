import {
  IMMEDIATE_SLICER,
  createBoxRing,
  createPickedFiles,
  createPolygon,
  createShapefile,
  createTaskData,
  createZip,
} from '@drawbar/testing/farmDataFixtures';
import fc from 'fast-check';
import JSZip from 'jszip';
import { randomBytes } from 'node:crypto';

import { readFarmData } from './readFarmData';

const RING = createBoxRing(11, 48, 11.01, 48.01);
const TASK_DATA = createTaskData(`<PFD A="PFD1" C="Nord" D="0">${createPolygon(1, RING)}</PFD>`);
const SHAPEFILE = createShapefile('rx', [{ rings: [RING], rate: 120 }]);

const readFiles = (contents, slicer = IMMEDIATE_SLICER) =>
  readFarmData(createPickedFiles(contents), { slicer });
const listFieldNames = ({ taskDataSets }) =>
  taskDataSets.flatMap(({ fields }) => fields.map(({ name }) => name));
const listCodes = ({ issues }) => issues.map(({ path, code }) => `${path} ${code}`);

test.each([
  ['at the top level', { 'TASKDATA.XML': TASK_DATA }],
  ['in nested directories', { 'usb/a b/TASKDATA/TaskData.xml': TASK_DATA }],
  ['in a zip', { 'set.ZIP': createZip({ 'x/TASKDATA/TASKDATA.XML': TASK_DATA }) }],
  [
    'in a zip with Windows separators',
    { 'set.zip': createZip({ 'TASKDATA\\TASKDATA.XML': TASK_DATA }) },
  ],
  [
    'in a zip inside a zip',
    { 'mail.zip': createZip({ 'set.zip': createZip({ 'TASKDATA.XML': TASK_DATA }) }) },
  ],
  ['that was renamed by a download', { 'TASKDATA (1).XML': TASK_DATA }],
])('finds a set %s', async (_, contents) => {
  expect(listFieldNames(await readFiles(contents))).toEqual(['Nord']);
});

test.each([
  ['stored without compression', { compression: 'STORE' }],
  [
    'streamed, with sizes after the data and a comment',
    { compression: 'DEFLATE', streamFiles: true, comment: 'From the office' },
  ],
])('reads a zip that is %s', async (_, options) => {
  const zip = await new JSZip()
    .file('TASKDATA/TASKDATA.XML', TASK_DATA)
    .generateAsync({ type: 'uint8array', ...options });
  expect(listFieldNames(await readFiles({ 'set.zip': zip }))).toEqual(['Nord']);
});

test('lists a zip that is protected by a password', async () => {
  const zip = Buffer.from(createZip({ 'TASKDATA.XML': TASK_DATA }));
  zip[zip.lastIndexOf('PK\x01\x02') + 8] |= 1;
  expect(listCodes(await readFiles({ 'set.zip': zip }))).toEqual(['set.zip import.unreadableZip']);
});

test('reads a set once when its zip lies beside it', async () => {
  const contents = {
    'TASKDATA.XML': TASK_DATA,
    'copy.zip': createZip({ 'TASKDATA.XML': TASK_DATA }),
  };
  expect(listFieldNames(await readFiles(contents))).toEqual(['Nord']);
});

test('ignores macOS metadata', async () => {
  const metadata = { '._TASKDATA.XML': 'x', '._rx.shp': 'x', '__MACOSX/rx.dbf': 'x' };
  const farmData = await readFiles({
    'mac.zip': createZip({ 'TASKDATA.XML': TASK_DATA, ...SHAPEFILE, ...metadata }),
  });
  expect(farmData).toMatchObject({ taskDataSets: [{}], layers: [{}], issues: [] });
});

test('refuses more than 50 MB without reading it', async () => {
  const file = { path: 'large.zip', sizeBytes: 50 * 2 ** 20 + 1, readBytes: jest.fn() };
  await expect(readFarmData([file], { slicer: IMMEDIATE_SLICER })).rejects.toMatchObject({
    code: 'import.tooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

function createZipDeclaringSize(content, sizeBytes) {
  const zip = Buffer.from(createZip({ 'TASKDATA.XML': content }));
  zip.writeUInt32LE(sizeBytes, zip.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(zip);
}

test('refuses a zip that expands past the limit', async () => {
  await expect(
    readFiles({
      'set.zip': createZipDeclaringSize(new Uint8Array(randomBytes(300_000)), 251 * 2 ** 20),
    }),
  ).rejects.toMatchObject({
    code: 'import.expandsTooLarge',
    details: { sizeMb: 251, limitMb: 250 },
  });
});

test('stops inflating an entry that is larger than it declares', async () => {
  const farmData = await readFiles({ 'set.zip': createZipDeclaringSize(' '.repeat(100_000), 10) });
  expect(listCodes(farmData)).toEqual(['set.zip/TASKDATA.XML import.unreadableZip']);
});

test('a changed digit inside a zip fails its checksum instead of giving another rate', async () => {
  const zip = await new JSZip().loadAsync(createZip(SHAPEFILE));
  const bytes = await zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
  bytes.write('820', bytes.indexOf('120 '));
  expect(listCodes(await readFiles({ 'rx.zip': bytes }))).toEqual([
    'rx.zip/rx.shp import.unreadableZip',
  ]);
});

test('a damaged directory entry is an error, not an absent file', async () => {
  const zip = Buffer.from(createZip(SHAPEFILE));
  zip[zip.lastIndexOf('PK\x01\x02')] = 0;
  expect(listCodes(await readFiles({ 'rx.zip': zip }))).toEqual(['rx.zip import.unreadableZip']);
});

test('reads names in the DOS code page that Windows zips them in', async () => {
  const zip = Buffer.from(createZip(createShapefile('M#ller', [{ rings: [RING], rate: 1 }])));
  const dosZip = Buffer.from(zip.toString('latin1').replaceAll('M#ller', 'M\x81ller'), 'latin1');
  expect((await readFiles({ 'rx.zip': dosZip })).layers).toMatchObject([{ name: 'Müller' }]);
});

test('lists a damaged zip and reads the other files', async () => {
  const farmData = await readFiles({ 'cut.zip': createZip(SHAPEFILE).slice(0, 200), ...SHAPEFILE });
  expect(listCodes(farmData)).toEqual(['cut.zip import.unreadableZip']);
  expect(farmData.layers).toHaveLength(1);
});

test.each([
  ['a file of another kind', { 'notes.pdf': '%PDF' }, 'notes.pdf import.nothingFound'],
  [
    'a set without fields or tasks',
    { 'TASKDATA.XML': createTaskData('') },
    'TASKDATA.XML import.emptyTaskData',
  ],
  ['a .dbf without its .shp', { 'rx.dbf': SHAPEFILE['rx.dbf'] }, 'rx.dbf import.missingShapes'],
])('names the cause for %s', async (_, contents, expected) => {
  expect(listCodes(await readFiles(contents))).toEqual([expected]);
});

test('a cancellation while inflating rejects instead of being listed as a damaged file', async () => {
  const cancellation = new Error('canceled');
  const slicer = { isDue: () => true, yieldIfDue: () => Promise.reject(cancellation) };
  await expect(readFiles({ 'rx.zip': createZip(SHAPEFILE) }, slicer)).rejects.toBe(cancellation);
});

test('a damaged byte in any file gives a result or a listed issue, never a crash', async () => {
  const zone = `<TZN A="1"><PDV A="0006" B="1"/>${createPolygon(2, RING)}</TZN>`;
  const field = `<PFD A="PFD1" C="N">${createPolygon(1, RING, createBoxRing(11.001, 48.001, 11.002, 48.002))}</PFD>`;
  const files = createPickedFiles({
    ...SHAPEFILE,
    'set.zip': createZip({ 'a/TASKDATA.XML': TASK_DATA }),
    'b/TASKDATA.XML': createTaskData(`${field}<TSK A="TSK1" E="PFD1" G="1">${zone}</TSK>`),
  });
  const damage = fc.record({
    file: fc.constantFrom(...files),
    offset: fc.noBias(fc.nat()),
    value: fc.noBias(fc.nat(255)),
  });
  await fc.assert(
    fc.asyncProperty(damage, async ({ file, offset, value }) => {
      const bytes = (await file.readBytes()).slice();
      bytes[offset % bytes.length] = value;
      const damagedFiles = files.map((other) =>
        other === file ? { ...file, readBytes: async () => bytes } : other,
      );
      const { taskDataSets, layers, issues } = await readFarmData(damagedFiles, {
        slicer: IMMEDIATE_SLICER,
      });
      expect(taskDataSets.length + layers.length + issues.length).toBeGreaterThanOrEqual(2);
    }),
    { seed: 1, numRuns: 200 },
  );
});
