import {
  IMMEDIATE_SLICER,
  createBoxRing,
  createPickedFiles,
  createShapefile,
} from '@drawbar/testing/farmDataFixtures';

import { readFarmData } from '../readFarmData';
import { findStatedUnit } from './statedUnits';

const RINGS = [createBoxRing(11, 48, 11.01, 48.01)];

async function readRows(rows, options) {
  const features = rows.map((row) => ({ rings: RINGS, ...row }));
  const files = createShapefile('rx', features, { textColumns: Object.keys(rows[0]), ...options });
  const { layers, issues } = await readFarmData(createPickedFiles(files), {
    slicer: IMMEDIATE_SLICER,
  });
  return { layer: layers[0], codes: issues.map(({ code }) => code) };
}

test('each rate column has the unit of its own unit column', async () => {
  const { layer } = await readRows([
    { Rate1: 1, Unit1: 'kg/ha', Rate2: 2, Unit2: 'l/ha', Rate3: 3 },
  ]);
  expect(['Rate1', 'Rate2', 'Rate3'].map((name) => findStatedUnit(layer, name))).toEqual([
    'kg/ha',
    'l/ha',
    null,
  ]);
});

test('rows in different units give a warning and no unit', async () => {
  const { layer, codes } = await readRows([
    { rate: 120, unit: 'kg/ha' },
    { rate: 107, unit: 'lb/ac' },
  ]);
  expect([findStatedUnit(layer, 'rate'), codes]).toEqual([null, ['import.mixedUnits']]);
});

test.each([
  [['32,000', '900'], ['import.ambiguousNumber']],
  [['80.000', '85.000'], ['import.ambiguousNumber']],
  [['32,125', '30,5'], []],
  [['0,125', '1,250'], []],
])('the text rates %j give the warnings %j', async (rates, expectedCodes) => {
  expect((await readRows(rates.map((rate) => ({ rate })))).codes).toEqual(expectedCodes);
});

test.each([1, 2])('language driver %i selects a DOS code page', async (languageDriver) => {
  const { layer } = await readRows([{ name: 'M\x81ller' }], { languageDriver });
  expect(layer.columns[0].readText(0)).toBe('Müller');
});
