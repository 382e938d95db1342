import {
  IMMEDIATE_SLICER,
  createBoxRing,
  createPickedFiles,
  createPolygon,
  createTaskData,
  encodeInt32Cells,
} from '@drawbar/testing/farmDataFixtures';

import { createRateLookup } from '../../domain/rateControl/createRateLookup';
import { readFarmData } from '../readFarmData';

/** South-west, south-east, north-west and north-east, then just east of the grid. */
const PROBES = [
  [48.0005, 11.0005],
  [48.0005, 11.0015],
  [48.0015, 11.0005],
  [48.0015, 11.0015],
  [48.0005, 11.0025],
];

const createGrid = (type, attributes = '') =>
  `<GRD A="48" B="11" C="1E-3" D="0.001" E="2" F="2" G="GRD00001" H="0" I="${type}" ${attributes}/>`;
const createZone = (code, children) => `<TZN A="${code}">${children}</TZN>`;

async function readProducts(taskChildren, gridBytes) {
  const body = `<PDT A="PDT1" B="Urea"/><PDT A="PDT2" B="Maize"/><VPN A="VPN1" B="0" C="1" D="0" E="kg/ha"/>
    <TSK A="TSK1" B="Spring" G="1" H="9" J="8">${taskChildren}</TSK>`;
  const files = createPickedFiles({
    'TASKDATA.XML': createTaskData(body),
    ...(gridBytes && { 'grd00001.bin': gridBytes }),
  });
  const { taskDataSets, issues } = await readFarmData(files, { slicer: IMMEDIATE_SLICER });
  const products = [];
  for (const { rateMap, ...product } of taskDataSets[0].fields[0].tasks[0].products) {
    const lookup = rateMap && (await createRateLookup(rateMap, IMMEDIATE_SLICER));
    products.push({
      ...product,
      rates: lookup && PROBES.map(([lat, lon]) => lookup.getRate(lat, lon)),
    });
  }
  return { products, codes: issues.map(({ code }) => code) };
}

test('a type 1 grid runs east, then north, and a cell of an absent zone has no rate', async () => {
  const zones = [1, 2, 3]
    .map((code) => createZone(code, `<PDV A="0006" B="${code * 10000}"/>`))
    .join('');
  const { products } = await readProducts(createGrid(1) + zones, Uint8Array.of(1, 2, 3, 7));
  expect(products).toMatchObject([{ unit: 'kg/ha', rates: [100, 200, 300, null, null] }]);
});

test('a type 2 grid interleaves the products of the zone that it names', async () => {
  const zone = createZone(1, '<PDV A="0001" B="0" C="PDT1"/><PDV A="000B" B="0" C="PDT2"/>');
  const cells = encodeInt32Cells([10000, 7907, 20000, 8000, 30000, 8100, 0, 8200]);
  expect((await readProducts(createGrid(2, 'J="1"') + zone, cells)).products).toMatchObject([
    { name: 'Urea', unit: 'l/ha', rates: [1, 2, 3, 0, null] },
    { name: 'Maize', unit: 'seeds/ha', rates: [79070, 80000, 81000, 82000, null] },
  ]);
});

test('a negative grid cell has no rate', async () => {
  const { products } = await readProducts(
    createGrid(2, 'J="1"') + createZone(1, '<PDV A="0006" B="0"/>'),
    encodeInt32Cells([-1, 100, -1, 0]),
  );
  expect(products[0].rates).toEqual([null, 1, null, 0, null]);
});

const WEST_ZONE = createPolygon(2, createBoxRing(11, 48, 11.001, 48.002));
const EAST_ZONE = createPolygon(2, createBoxRing(11.001, 48, 11.002, 48.002));

test('polygon zones are scaled by their DDI, even where the VPN says otherwise', async () => {
  const { products } = await readProducts(
    createZone(1, `<PDV A="0006" B="15000" E="VPN1"/>${WEST_ZONE}`),
  );
  expect(products[0].rates).toEqual([150, null, 150, null, null]);
});

test.each(['', '-5'])('a zone whose value is "%s" is left out with a warning', async (value) => {
  const zones =
    createZone(1, `<PDV A="0006" B="100"/>${WEST_ZONE}`) +
    createZone(2, `<PDV A="0006" B="${value}"/>${EAST_ZONE}`);
  expect(await readProducts(zones)).toMatchObject({
    products: [{ rates: [1, null, 1, null, null] }],
    codes: ['import.invalidZoneRate'],
  });
});

test('the default zone gives default rates, also for a product without a map', async () => {
  const defaultZone = createZone(9, '<PDV A="000B" B="8000" C="PDT2"/><PDV A="0006" B="9000"/>');
  const outOfFieldZone = createZone(8, '<PDV A="0006" B="0" C="PDT1"/>');
  const { products } = await readProducts(
    defaultZone + outOfFieldZone + createZone(1, `<PDV A="0006" B="100" C="PDT1"/>${WEST_ZONE}`),
  );
  expect(products).toMatchObject([
    { name: 'Urea', defaultRate: 90 },
    { name: 'Maize', defaultRate: 80000, rates: null },
  ]);
});

const RATE_ZONE = createZone(1, '<PDV A="0006" B="0"/>');

test.each([
  ['is absent', createGrid(2, 'J="1"') + RATE_ZONE, null, 'import.missingFile'],
  [
    'is cut off',
    createGrid(2, 'J="1"') + RATE_ZONE,
    encodeInt32Cells([1, 2, 3]),
    'import.gridSizeMismatch',
  ],
  [
    'names no zone',
    createGrid(2) + RATE_ZONE,
    encodeInt32Cells([1, 2, 3, 4]),
    'import.missingGridZone',
  ],
  [
    'has no columns',
    createGrid(1).replace('E="2"', 'E="0"'),
    Uint8Array.of(1),
    'import.invalidGrid',
  ],
  [
    'holds seed spacing',
    createGrid(2, 'J="1"') + createZone(1, '<PDV A="0010" B="0"/>'),
    encodeInt32Cells([1, 2, 3, 4]),
    'import.unsupportedDdi',
  ],
])(
  'a grid that %s gives no prescription and names the cause',
  async (_, children, gridBytes, code) => {
    expect(await readProducts(children, gridBytes)).toEqual({ products: [], codes: [code] });
  },
);
