import {
  IMMEDIATE_SLICER,
  createBoxRing,
  createLineString,
  createPickedFiles,
  createPolygon,
  createTaskData,
} from '@drawbar/testing/farmDataFixtures';

import { computeDistanceM } from '../../domain/geometry/localProjection';
import { containsPosition } from '../../domain/geometry/polygons';
import { readFarmData } from '../readFarmData';

const EXTERIOR = createBoxRing(11, 48, 11.01, 48.01);
const HOLE = createBoxRing(11.004, 48.004, 11.006, 48.006);
const HOLE_CENTER = { lat: 48.005, lon: 11.005 };
const EXTERIOR_AREA_HA = 82.97;
const AB_POINTS = [
  [11, 48],
  [11, 48.01],
];

async function readFiles(contents) {
  const { taskDataSets, issues } = await readFarmData(createPickedFiles(contents), {
    slicer: IMMEDIATE_SLICER,
  });
  const fields = taskDataSets[0]?.fields ?? [];
  return { fields, field: fields[0], issues, codes: issues.map(({ code }) => code) };
}

const createField = (children) => `<PFD A="PFD1" C="Nord" D="0">${children}</PFD>`;
const readField = (children, version) =>
  readFiles({ 'TASKDATA.XML': createTaskData(createField(children), version) });
const createPattern = (attributes, children) =>
  `<GGP A="GGP1"><GPN A="GPN1" ${attributes}>${children}</GPN></GGP>`;

describe('a boundary', () => {
  test('has longitude from D and latitude from C, at any precision', async () => {
    const ring = createBoxRing(11.123456789012, 48, 11.2, 48.1);
    expect((await readField(createPolygon(1, ring))).field.boundary).toEqual({
      type: 'Polygon',
      coordinates: [ring],
    });
  });

  test('is closed and measured, whatever area the file declares', async () => {
    const { field } = await readField(createPolygon(1, EXTERIOR.slice(0, -1)));
    expect(field.boundary.coordinates).toEqual([EXTERIOR]);
    expect(field.areaHa).toBeCloseTo(EXTERIOR_AREA_HA, 1);
  });

  test.each([
    ['an interior ring', createPolygon(1, EXTERIOR, HOLE)],
    [
      'an interior ring in its own PLN, before the exterior',
      `<PLN A="1">${createLineString(2, HOLE)}</PLN>${createPolygon(1, EXTERIOR)}`,
    ],
    ['an obstacle polygon', createPolygon(1, EXTERIOR) + createPolygon(6, HOLE)],
    [
      'a hole that is also listed as an obstacle',
      createPolygon(1, EXTERIOR, HOLE) + createPolygon(3, HOLE),
    ],
  ])('leaves out %s', async (_, children) => {
    const { field } = await readField(children);
    expect(containsPosition(field.boundary, HOLE_CENTER)).toBe(false);
    expect(field.areaHa).toBeCloseTo(EXTERIOR_AREA_HA * 0.96, 1);
  });

  test('loses only the inside part of a hole that reaches beyond it', async () => {
    const { field } = await readField(
      createPolygon(1, EXTERIOR, createBoxRing(11.008, 48.004, 11.012, 48.006)),
    );
    expect(field.areaHa).toBeCloseTo(EXTERIOR_AREA_HA * 0.96, 1);
  });

  test('can have several parts', async () => {
    const { field } = await readField(
      createPolygon(1, EXTERIOR) + createPolygon(1, createBoxRing(11.02, 48, 11.03, 48.01)),
    );
    expect(field.areaHa).toBeCloseTo(EXTERIOR_AREA_HA * 2, 1);
  });

  test('skips a ring of one point with a warning', async () => {
    const { field, codes } = await readField(createPolygon(1, EXTERIOR, [[11.005, 48.005]]));
    expect([field.boundary.coordinates, codes]).toEqual([[EXTERIOR], ['import.shortRing']]);
  });

  test('that crosses itself is rejected and listed with its area', async () => {
    const { field, issues } = await readField(
      createPolygon(1, [
        [11, 48],
        [11.01, 48.01],
        [11.01, 48],
        [11, 48.01],
      ]),
    );
    expect(field.boundary).toBeNull();
    expect(issues).toMatchObject([
      {
        severity: 'error',
        details: { name: 'Nord', areaHa: expect.closeTo(EXTERIOR_AREA_HA / 2, 1) },
      },
    ]);
  });

  test('with an empty coordinate is rejected rather than drawn to the equator', async () => {
    const { field, codes } = await readField(createPolygon(1, [[11, ''], ...EXTERIOR]));
    expect([field.boundary, codes]).toEqual([null, ['import.invalidCoordinates']]);
  });

  test('is not taken from a polygon inside a guidance group', async () => {
    expect(
      (await readField(`<GGP A="GGP1">${createPolygon(1, EXTERIOR)}</GGP>`)).field.boundary,
    ).toBeNull();
  });
});

describe('a guidance line', () => {
  test('of version 3 has its points as [lat, lon] and its width in metres', async () => {
    const { field } = await readField(createLineString(5, AB_POINTS, 'B="Hedge" C="24000"'), 3);
    expect(field.guidanceLines).toEqual([
      {
        name: 'Hedge',
        kind: 'straight',
        points: [
          [48, 11],
          [48.01, 11],
        ],
        widthM: 24,
      },
    ]);
  });

  test('with a heading gets a point B in that direction', async () => {
    const { field } = await readField(
      createPattern('C="2" G="90"', createLineString(5, [[11, 48]])),
    );
    const [, [lat, lon]] = field.guidanceLines[0].points;
    expect([lat, lon > 11]).toEqual([expect.closeTo(48, 8), true]);
  });

  test('around a pivot becomes a curve at its radius', async () => {
    const { field } = await readField(
      createPattern('C="4" H="50000"', createLineString(5, [[11, 48]])),
    );
    const [lat, lon] = field.guidanceLines[0].points[100];
    expect(computeDistanceM({ lat: 48, lon: 11 }, { lat, lon })).toBeCloseTo(50, 3);
  });

  test.each([
    ['no LSG', createPattern('C="1"', '')],
    ['one point and no heading', createPattern('C="2"', createLineString(5, [[11, 48]]))],
  ])('with %s is skipped, and the next one is read', async (_, pattern) => {
    const { field, codes } = await readField(
      pattern + createPattern('B="Good" C="1"', createLineString(5, AB_POINTS)),
    );
    expect([field.guidanceLines.map(({ name }) => name), codes]).toEqual([
      ['Good'],
      ['import.incompleteGuidanceLine'],
    ]);
  });
});

describe('a set', () => {
  const withExternalFile = createTaskData('<XFR A="PFD00001" B="1"/>');

  test('includes an external file whose name differs in case', async () => {
    const { field } = await readFiles({
      'a/TASKDATA.XML': withExternalFile,
      'a/pfd00001.xml': `<XFC>${createField('')}</XFC>`,
    });
    expect(field.name).toBe('Nord');
  });

  test('names an absent external file', async () => {
    const { issues } = await readFiles({ 'TASKDATA.XML': withExternalFile });
    expect(issues).toMatchObject([
      { code: 'import.missingFile', details: { fileName: 'PFD00001.XML' } },
    ]);
  });

  test.each([
    ['a duplicate id', createField('') + createField(''), 'import.duplicateId'],
    ['a reference to an absent field', '<TSK A="TSK1" E="PFD9" G="1"/>', 'import.missingReference'],
    [
      'an absent time log',
      '<TSK A="TSK1" G="4"><TLG A="TLG00001"/></TSK>',
      'import.missingAttachment',
    ],
  ])('with %s is read with a warning', async (_, body, code) => {
    const { fields, issues } = await readFiles({ 'TASKDATA.XML': createTaskData(body) });
    expect(fields).not.toEqual([]);
    expect(issues[0]).toMatchObject({ severity: 'warning', code });
  });

  test.each([
    ['another root element', '<kml/>', 'import.notTaskData'],
    ['a later version', createTaskData('', 5), 'import.unsupportedVersion'],
  ])('with %s is refused', async (_, text, code) => {
    expect((await readFiles({ 'TASKDATA.XML': text })).codes).toEqual([code]);
  });
});
