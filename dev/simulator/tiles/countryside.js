import { toDegrees } from '@drawbar/app/src/domain/geometry/angles';

import { createRandom, pickItem } from './random';

/** The countryside is a jittered grid of blocks. The demo farm replaces twelve of them. */
const BLOCK_SIZE_M = 300;
const GRID_OFFSET_V_M = -150;
const FARM_BLOCKS = { minColumn: -2, maxColumn: 2, minRow: -1, maxRow: 2 };
const MAX_JITTER_M = 70;
const LANE_COLUMN_PERIOD = 7;
const LANE_ROW_PERIOD = 5;
const CROPS = [
  'youngWheat',
  'youngWheat',
  'barley',
  'barley',
  'maize',
  'stubble',
  'tilledSoil',
  'pasture',
  'meadow',
  'meadow',
  'pasture',
  'rapeseed',
  'woodland',
];
const ROOFS = ['slate', 'slate', 'steel', 'cement', 'tile'];

const interpolatePoint = (start, end, fraction) =>
  start.map((value, axis) => value + fraction * (end[axis] - value));

function isFarmCorner(column, row) {
  const { minColumn, maxColumn, minRow, maxRow } = FARM_BLOCKS;
  return column >= minColumn && column <= maxColumn && row >= minRow && row <= maxRow;
}

function getCorner(column, row) {
  const random = createRandom(column, row, 1);
  const drawJitterM = () => (isFarmCorner(column, row) ? 0 : MAX_JITTER_M * (2 * random() - 1));
  return [
    column * BLOCK_SIZE_M + drawJitterM(),
    row * BLOCK_SIZE_M + GRID_OFFSET_V_M + drawJitterM(),
  ];
}

/** Splits a quadrilateral at random, alternating direction. Returns the parts and the cuts. */
function splitBlock([first, second, third, fourth], random, depth) {
  if (depth === 2 || random() < 0.25 + 0.35 * depth)
    return { rings: [[first, second, third, fourth]], cuts: [] };
  const fraction = 0.35 + 0.3 * random();
  const cutStart = interpolatePoint(first, second, fraction);
  const cutEnd = interpolatePoint(fourth, third, fraction + 0.12 * (random() - 0.5));
  const parts = [
    [cutStart, cutEnd, fourth, first],
    [second, third, cutEnd, cutStart],
  ].map((ring) => splitBlock(ring, random, depth + 1));
  return {
    rings: parts.flatMap(({ rings }) => rings),
    cuts: [[cutStart, cutEnd], ...parts.flatMap(({ cuts }) => cuts)],
  };
}

function addFarmstead(scenery, [start, end], random) {
  const angleRad = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const [originU, originV] = interpolatePoint(start, end, 0.3 + 0.3 * random());
  const toWorldPoint = ([alongM, acrossM]) => [
    originU + alongM * Math.cos(angleRad) - acrossM * Math.sin(angleRad),
    originV + alongM * Math.sin(angleRad) + acrossM * Math.cos(angleRad),
  ];
  const addBuilding = (offset, lengthM, widthM, turnDeg) =>
    scenery.buildings.push({
      center: toWorldPoint(offset),
      lengthM,
      widthM,
      roof: pickItem(random, ROOFS),
      angleDeg: toDegrees(angleRad) + turnDeg,
    });
  scenery.parcels.push({
    crop: 'pasture',
    ring: [
      [-20, 2],
      [70, 2],
      [70, 76],
      [-20, 76],
    ].map(toWorldPoint),
  });
  scenery.yards.push(
    [
      [14, 0],
      [22, 0],
      [22, 14],
      [48, 14],
      [48, 52],
      [0, 52],
      [0, 14],
      [14, 14],
    ].map(toWorldPoint),
  );
  addBuilding([24, 54], 30 + 16 * random(), 15, 0);
  addBuilding([-2, 26], 18, 8, 90);
  addBuilding([50, 28], 14 + 10 * random(), 11, 90);
  scenery.trees.push(
    ...[
      [-14, 12],
      [-13, 44],
      [-8, 68],
      [62, 10],
      [60, 66],
    ].map(toWorldPoint),
  );
}

function addBlock(scenery, column, row) {
  const corners = [
    getCorner(column, row),
    getCorner(column + 1, row),
    getCorner(column + 1, row + 1),
    getCorner(column, row + 1),
  ];
  const southEdge = [corners[0], corners[1]];
  const westEdge = [corners[0], corners[3]];
  const hasSouthLane = row % LANE_ROW_PERIOD === 0;
  const hasWestLane = (column - FARM_BLOCKS.minColumn) % LANE_COLUMN_PERIOD === 0;
  if (hasSouthLane) scenery.lanes.push(southEdge);
  if (hasWestLane) scenery.lanes.push(westEdge);
  if (isFarmCorner(column, row) && isFarmCorner(column + 1, row + 1)) return;

  const random = createRandom(column, row, 2);
  const { rings, cuts } = splitBlock(
    random() < 0.5 ? corners : [...corners.slice(1), corners[0]],
    random,
    0,
  );
  const edges = [...cuts, ...(hasSouthLane ? [] : [southEdge]), ...(hasWestLane ? [] : [westEdge])];
  scenery.parcels.push(
    ...rings.map((ring) => ({ crop: pickItem(random, CROPS), ring, hasMargin: true })),
  );
  scenery.hedges.push(...edges.filter(() => random() < 0.7));
  if (hasSouthLane && random() < 0.4) addFarmstead(scenery, southEdge, random);
}

/** Generates the scenery within `bounds`. A block is the same whichever tile asks for it. */
export function generateCountryside({ minU, maxU, minV, maxV }) {
  const scenery = { parcels: [], lanes: [], hedges: [], yards: [], buildings: [], trees: [] };
  const marginM = MAX_JITTER_M + 20;
  const toIndex = (positionM) => Math.floor(positionM / BLOCK_SIZE_M);
  for (
    let row = toIndex(minV - GRID_OFFSET_V_M - marginM);
    row <= toIndex(maxV - GRID_OFFSET_V_M + marginM);
    row += 1
  ) {
    for (let column = toIndex(minU - marginM); column <= toIndex(maxU + marginM); column += 1) {
      addBlock(scenery, column, row);
    }
  }
  return scenery;
}
