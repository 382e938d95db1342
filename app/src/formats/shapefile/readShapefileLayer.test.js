import {
  IMMEDIATE_SLICER,
  createBoxRing,
  createPickedFiles,
  createShapefile,
} from '@drawbar/testing/farmDataFixtures';

import { readFarmData } from '../readFarmData';
import {
  createLayerRateMap,
  findRateColumn,
  suggestNameColumn,
  suggestRateColumn,
} from './interpretLayer';
import { findStatedUnit } from './statedUnits';

const RING = createBoxRing(11, 48, 11.01, 48.01);
const HOLE = createBoxRing(11.004, 48.004, 11.006, 48.006);
const UTM_RING = createBoxRing(500000, 5316300.224, 500100, 5316400);
const UTM_33_PRJ =
  'PROJCS["ETRS_1989_UTM_Zone_33N",GEOGCS["GCS_ETRS_1989",DATUM["D_ETRS_1989",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",15.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
const GAUSS_KRUEGER_PRJ =
  'PROJCS["DHDN_3_Degree_Gauss_Zone_3",GEOGCS["GCS_Deutsches_Hauptdreiecksnetz",DATUM["D_Deutsches_Hauptdreiecksnetz",SPHEROID["Bessel_1841",6377397.155,299.1528128]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Gauss_Kruger"],PARAMETER["False_Easting",3500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",9.0],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

const reverseRing = (ring) => [...ring].reverse();
const createRateFeatures = (...rates) => rates.map((rate) => ({ rings: [RING], rate }));

async function readFiles(contents) {
  const { layers, issues } = await readFarmData(createPickedFiles(contents), {
    slicer: IMMEDIATE_SLICER,
  });
  return { layer: layers[0], issues, codes: issues.map(({ code }) => code) };
}

const readFeatures = (features, options) => readFiles(createShapefile('rx', features, options));

async function readRates(layer) {
  const { rateMap } = await createLayerRateMap(
    layer,
    findRateColumn(layer, 'RATE'),
    1,
    IMMEDIATE_SLICER,
  );
  return rateMap.zones.map(({ rate }) => rate);
}

describe('rings', () => {
  test.each([
    ['as the format specifies', [RING, reverseRing(HOLE)]],
    ['all counter-clockwise', [reverseRing(RING), reverseRing(HOLE)]],
    ['all clockwise, the hole first', [HOLE, RING]],
  ])('that are oriented %s give an exterior with a hole', async (_, rings) => {
    const { layer } = await readFeatures([{ rings, rate: 1 }]);
    expect(layer.features[0].geometry.coordinates.map((ring) => ring[0])).toEqual([
      RING[0],
      HOLE[0],
    ]);
  });

  test('inside a hole are a further part', async () => {
    const { layer } = await readFeatures([
      { rings: [RING, HOLE, createBoxRing(11.0045, 48.0045, 11.005, 48.005)], rate: 1 },
    ]);
    expect(layer.features[0].geometry.coordinates.map((rings) => rings.length)).toEqual([2, 1]);
  });

  test('that cross themselves are listed with their area, and the other rows keep their rates', async () => {
    const bowTie = [
      [11, 48],
      [11.01, 48.01],
      [11.01, 48],
      [11, 48.01],
      [11, 48],
    ];
    const { layer, issues } = await readFeatures([
      { rings: [bowTie], rate: 120 },
      ...createRateFeatures(150),
    ]);
    expect(issues).toMatchObject([
      { severity: 'error', details: { number: 1, areaHa: expect.closeTo(41.5, 1) } },
    ]);
    expect(await readRates(layer)).toEqual([150]);
  });

  test('come from the record that the .shx names, not from a superseded one', async () => {
    const files = createShapefile('rx', [
      { rings: [HOLE], rate: 1 },
      { rings: [RING], rate: 1 },
    ]);
    const shx = Uint8Array.from([
      ...files['rx.shx'].subarray(0, 100),
      ...files['rx.shx'].subarray(108),
    ]);
    const { layer } = await readFiles({
      ...createShapefile('rx', createRateFeatures(1)),
      'rx.shp': files['rx.shp'],
      'rx.shx': shx,
    });
    expect(layer.features.map(({ geometry }) => geometry.coordinates)).toEqual([[RING]]);
  });
});

describe('coordinates', () => {
  test('are converted from the projection in the .prj', async () => {
    const { layer, codes } = await readFeatures([{ rings: [UTM_RING], rate: 1 }], {
      prj: `\ufeff${UTM_33_PRJ}\r\n`,
    });
    expect(layer.features[0].geometry.coordinates[0][0]).toEqual([
      expect.closeTo(15, 7),
      expect.closeTo(48, 7),
    ]);
    expect(codes).toEqual([]);
  });

  test('in Gauss-Krüger are shifted from their datum, as PROJ does', async () => {
    const ring = createBoxRing(3535922.36, 5540527.236, 3536000, 5540600);
    const { layer } = await readFeatures([{ rings: [ring], rate: 1 }], { prj: GAUSS_KRUEGER_PRJ });
    expect(layer.features[0].geometry.coordinates[0][0]).toEqual([
      expect.closeTo(9.5, 5),
      expect.closeTo(50, 5),
    ]);
  });

  test('on a datum with no known shift give a warning', async () => {
    const prj = UTM_33_PRJ.replaceAll('ETRS_1989', 'Local').replace(
      '"GRS_1980",6378137.0',
      '"Local",6377000',
    );
    expect((await readFeatures([{ rings: [UTM_RING], rate: 1 }], { prj })).codes).toEqual([
      'import.unknownDatum',
    ]);
  });

  test('without a .prj are WGS 84, with a warning', async () => {
    const { layer, codes } = await readFeatures(createRateFeatures(1), { prj: null });
    expect([layer.features[0].geometry.coordinates, codes]).toEqual([
      [RING],
      ['import.missingProjection'],
    ]);
  });

  test.each([
    ['without a .prj', null, 'import.notDegrees'],
    ['with an unreadable .prj', 'PROJCS["Farm grid"', 'import.unknownProjection'],
  ])('in metres %s are refused', async (_, prj, code) => {
    expect(await readFeatures([{ rings: [UTM_RING], rate: 1 }], { prj })).toMatchObject({
      layer: undefined,
      codes: [code],
    });
  });
});

describe('attributes', () => {
  test('pair with the shapes whatever the case of the file names', async () => {
    const {
      'rx.shp': shp,
      'rx.dbf': dbf,
      'rx.prj': prj,
    } = createShapefile('rx', createRateFeatures(120));
    const { layer, codes } = await readFiles({ 'Rx.SHP': shp, 'RX.DBF': dbf, 'rx.Prj': prj });
    expect([await readRates(layer), codes]).toEqual([[120], []]);
  });

  test.each([[[]], [['rate']]])(
    'keep their decimals, with text columns %j',
    async (textColumns) => {
      const { layer } = await readFeatures(
        createRateFeatures('6,60', '  7.25', '1.5e+02', '80\0\0x', '0'),
        { textColumns },
      );
      expect(await readRates(layer)).toEqual([6.6, 7.25, 150, 80, 0]);
    },
  );

  test('that are empty, negative or not numbers are not rates', async () => {
    const { layer } = await readFeatures(createRateFeatures('', '-9999', '*****', '1.234,5', 120));
    expect(await readRates(layer)).toEqual([120]);
    expect(findRateColumn(layer, 'rate').range).toEqual({ min: 120, max: 120 });
  });

  test('of a deleted row are left out with their shape', async () => {
    const files = createShapefile('rx', createRateFeatures(120, 150));
    files['rx.dbf'][65] = '*'.charCodeAt(0);
    expect(await readRates((await readFiles(files)).layer)).toEqual([150]);
  });

  test.each([
    ['no declaration', 'Müller', {}, null, 'Müller'],
    ['a UTF-8 .cpg', 'Müller', { textEncoding: 'utf8' }, '\ufeffUTF-8\r\n', 'Müller'],
    ['a code page in the .cpg', '\xa3\xb9ka', {}, 'ANSI 1250', 'Łąka'],
    ['a language driver', '\xcf\xee\xeb\xe5', { languageDriver: 0xc9 }, null, 'Поле'],
  ])('are decoded with %s', async (_, name, options, cpg, expectedName) => {
    const { layer } = await readFiles({
      ...createShapefile('rx', [{ rings: [RING], name }], options),
      ...(cpg && { 'rx.cpg': cpg }),
    });
    expect(layer.columns[0].readText(0)).toBe(expectedName);
  });

  test('that repeat one value are not suggested as field names', async () => {
    const features = ['Nord', 'Süd', 'West'].map((schlag) => ({
      rings: [RING],
      crop_name: 'Wheat',
      schlag,
    }));
    const { layer } = await readFeatures(features, { textColumns: ['crop_name', 'schlag'] });
    expect(suggestNameColumn(layer)).toBe('schlag');
  });

  test('suggest the target rate and the stated unit', async () => {
    const { layer } = await readFeatures([
      { rings: [RING], id: 1, AppRate: 9, TargetRate: 10, unit: 'Gal/Ac' },
    ]);
    expect([suggestRateColumn(layer), findStatedUnit(layer, 'TargetRate')]).toEqual([
      'TargetRate',
      'gal/ac',
    ]);
  });
});

const TWO_ZONES = createShapefile('rx', createRateFeatures(120, 150));

test.each([
  [
    'holds points',
    createShapefile('rx', createRateFeatures(1), { shapeType: 1 }),
    'import.notPolygons',
  ],
  [
    'has a cut .shp',
    { ...TWO_ZONES, 'rx.shp': TWO_ZONES['rx.shp'].slice(0, -8) },
    'import.damagedShapefile',
  ],
  [
    'has a cut .dbf',
    { ...TWO_ZONES, 'rx.dbf': TWO_ZONES['rx.dbf'].slice(0, -8) },
    'import.damagedTable',
  ],
  [
    'has the .dbf of another',
    { ...TWO_ZONES, 'rx.dbf': createShapefile('rx', createRateFeatures(1))['rx.dbf'] },
    'import.rowCountMismatch',
  ],
])('a shapefile that %s is refused with the cause', async (_, files, code) => {
  expect(await readFiles(files)).toMatchObject({ layer: undefined, codes: [code] });
});
