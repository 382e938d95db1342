import { paintPixelBox, paintPositions } from '@drawbar/testing/coverageFixtures';

import { offsetPosition } from '../geometry/localProjection';
import { convertXToLon, convertYToLat } from './coverageGrid';
import { MAX_PASS_COUNT } from './CoverageTile';
import { TaskCoverage } from './TaskCoverage';

/** The south-west pixel of a cell near 48° N. */
const X = 519520 * 256;
const Y = 402270 * 256;
const CELL_CENTER = { lon: convertXToLon(X + 16), lat: convertYToLat(Y + 16) };

let coverage;
let layer;

beforeEach(() => {
  coverage = new TaskCoverage('task');
  layer = coverage.getOrCreateLayer('sprayer', ['herbicide']);
});

const paintColumns = (firstColumn, endColumn, rate = 150, target = layer) =>
  paintPixelBox(coverage, target, [X + firstColumn, Y, X + endColumn, Y + 32], [rate]);
const getCell = () => coverage.getCell('sprayer', CELL_CENTER);

function paintRectangle({ origin, headingDeg, fromM, toM, widthM }) {
  const corners = [
    [fromM, 0],
    [toM, 0],
    [toM, widthM],
    [fromM, widthM],
  ];
  const positions = corners.map(([forwardM, rightM]) =>
    offsetPosition(origin, headingDeg, forwardM, rightM),
  );
  paintPositions(coverage, layer, positions, [150]);
}

test('a cell is not covered below half of its area', () => {
  paintColumns(0, 15);

  expect(getCell()).toBeNull();
});

test('a cell is covered, with one pass, at half of its area', () => {
  paintColumns(0, 16);

  expect(getCell()).toMatchObject({
    taskId: 'task',
    implementId: 'sprayer',
    passCount: 1,
    appliedRate: 150,
  });
  expect(getCell().geohash).toHaveLength(9);
});

test('two neighbouring passes that share a cell make one pass', () => {
  paintColumns(0, 18);
  paintColumns(14, 32);

  expect(getCell().passCount).toBe(1);
});

test('the pass count rises when half of the cell is treated again', () => {
  paintColumns(0, 32);
  paintColumns(0, 16);

  expect(getCell().passCount).toBe(2);
});

test('treating a narrow strip many times does not raise the pass count', () => {
  paintColumns(0, 32);
  for (let index = 0; index < 5; index += 1) paintColumns(0, 10);

  expect(getCell().passCount).toBe(1);
});

test('the pass count saturates', () => {
  for (let index = 0; index < MAX_PASS_COUNT + 3; index += 1) paintColumns(0, 32);

  expect(getCell().passCount).toBe(MAX_PASS_COUNT);
});

test('the applied rate is the mean over the covered part of the cell', () => {
  paintColumns(0, 16, 100);
  getCell();
  paintColumns(16, 32, 200);

  expect(getCell().appliedRate).toBe(150);
});

test('a second pass adds to the applied rate', () => {
  paintColumns(0, 32, 100);
  paintColumns(0, 32, 120);

  expect(getCell().appliedRate).toBe(220);
});

test("one implement's coverage is not another's", () => {
  paintColumns(0, 32);

  expect(coverage.getCell('spreader', CELL_CENTER)).toBeNull();
});

test("ground that two implements have covered counts once in the task's area", () => {
  paintColumns(0, 20);
  paintColumns(10, 30, 150, coverage.getOrCreateLayer('spreader', ['urea']));

  expect(coverage.getAreaHa() / layer.getAreaHa()).toBeCloseTo(1.5, 9);
});

test('booms with the same products share a layer', () => {
  const drillLayer = coverage.getOrCreateLayer('drill', ['seed', 'urea']);

  expect(coverage.getOrCreateLayer('drill', ['urea', 'seed'])).toBe(drillLayer);
});

test('a collapsed tile keeps its cells and can be painted again', () => {
  paintColumns(0, 32);
  layer.tiles.forEach((tile) => tile.encode());
  layer.collapseIdleTiles();
  layer.collapseIdleTiles();
  const expandedTileCount = layer.expandedTiles.size;
  paintColumns(0, 32);

  expect(expandedTileCount).toBe(0);
  expect(getCell()).toMatchObject({ passCount: 2, appliedRate: 300 });
});

test.each([
  ['France', { lat: 48.11, lon: -1.68 }],
  ['Argentina', { lat: -34.6, lon: -60.5 }],
  ['Australia', { lat: -33.9, lon: 147.2 }],
  ['65° north', { lat: 65, lon: 25.5 }],
  ['the equator and the prime meridian', { lat: -0.0003, lon: -0.0003 }],
])('a slanted hectare measures one hectare in %s', (_, origin) => {
  paintRectangle({ origin, headingDeg: 33, fromM: 0, toM: 200, widthM: 50 });

  expect(coverage.getAreaHa()).toBeCloseTo(1, 3);
});

test('strips that share an edge leave no gap and no overlap', () => {
  const rectangle = { origin: CELL_CENTER, headingDeg: 217, widthM: 24 };
  for (let index = 0; index < 200; index += 1) {
    paintRectangle({ ...rectangle, fromM: index * 0.25, toM: (index + 1) * 0.25 });
  }

  expect(coverage.getAreaHa()).toBeCloseTo(0.12, 4);
  expect([...layer.tiles.values()].every((tile) => tile.masks.length === 1)).toBe(true);
});
