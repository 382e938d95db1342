import { paintPositions } from '@drawbar/testing/coverageFixtures';

import { createPixelFrame } from '../coverage/createPixelFrame';
import { createSwathRecorder } from '../coverage/createSwathRecorder';
import { TaskCoverage } from '../coverage/TaskCoverage';
import { offsetPosition } from '../geometry/localProjection';
import { listSectionRows } from '../kinematics/listSectionRows';
import { createBoundaryIndex } from './createBoundaryIndex';
import { SectionOverride, createRowController } from './createRowController';

const ORIGIN = { lat: 48.11, lon: -1.68 };
/** A heading that is not along the pixel grid, so that every edge is stepped. */
const HEADING_DEG = 27;
const toGeographic = (forwardM, rightM) => offsetPosition(ORIGIN, HEADING_DEG, forwardM, rightM);
const listCorners = ([fromM, toM], [leftM, rightM]) => [
  toGeographic(fromM, leftM),
  toGeographic(toM, leftM),
  toGeographic(toM, rightM),
  toGeographic(fromM, rightM),
];
const createRing = (...ranges) => listCorners(...ranges).map(({ lat, lon }) => [lon, lat]);
const createPolygon = (...rings) => ({ type: 'Polygon', coordinates: rings });

/** Creates a boom of four sections whose left end follows the line `rightM` = 0. */
function createBoom({ sectionWidthM = 3, boundary = null, ...settings } = {}) {
  const implement = {
    sections: [0, 1, 2, 3].map((index) => ({
      index,
      boomIndex: 0,
      widthM: sectionWidthM,
      offsetM: (index + 0.5) * sectionWidthM,
      offsetXM: 0,
    })),
    booms: [],
    onDelayS: 0.5,
    offDelayS: 0.5,
    overlapPct: 50,
    boundaryToleranceM: 0.1,
    ...settings,
  };
  const [row] = listSectionRows(implement);
  const controller = createRowController(row, implement);
  const coverage = new TaskCoverage('task');
  const layer = coverage.getOrCreateLayer('sprayer', []);
  const recorder = createSwathRecorder({ coverage, layer, row, onAreaSwept: () => undefined });
  const boundaryIndex = boundary && createBoundaryIndex(boundary);
  const overrides = new Uint8Array(4);
  const commandedStates = new Uint8Array(4);

  function computeStates(
    forwardM,
    { rightM = 0, forwardMps = 4, yawRateRadPerS = 0, isPainting } = {},
  ) {
    const hitch = toGeographic(forwardM, rightM);
    const frame = createPixelFrame({
      hitch,
      headingDeg: HEADING_DEG,
      forwardMps,
      rightMps: 0,
      yawRateRadPerS,
    });
    if (isPainting) recorder.recordStep(frame, commandedStates);
    const ground = { layer, boundary: boundaryIndex, paintLeadM: recorder.getPaintLeadM() };
    controller.computeStates({ frame, halfPeriodS: 0, ground, overrides, commandedStates });
    return commandedStates.join('');
  }

  /** Drives from 0 to `lengthM`, and returns the distances at which the states changed. */
  function listSwitches(lengthM, describeMotion = () => ({})) {
    const switchesM = [];
    let previousStates = computeStates(0, describeMotion(0));
    for (let forwardM = 0.05; forwardM < lengthM; forwardM += 0.05) {
      const states = computeStates(forwardM, describeMotion(forwardM));
      if (states !== previousStates) switchesM.push(forwardM);
      previousStates = states;
    }
    return switchesM;
  }

  const paintGround = (...ranges) => paintPositions(coverage, layer, listCorners(...ranges));
  return { overrides, computeStates, listSwitches, paintGround, layer };
}

describe('over covered ground', () => {
  test.each([
    [50, 1.3, '1111'],
    [50, 1.7, '0111'],
    [20, 0.9, '0111'],
    [0, 0.4, '0111'],
    [100, 2.7, '1111'],
    [100, 3.2, '0111'],
  ])(
    'with overlapPct %d and %d m covered the states are %s',
    (overlapPct, coveredM, expectedStates) => {
      const boom = createBoom({ overlapPct });
      boom.paintGround([-10, 10], [-5, coveredM]);

      expect(boom.computeStates(0)).toBe(expectedStates);
    },
  );

  test.each([
    [1, 0.25],
    [0.25, 1],
    [0.5, 0.5],
  ])(
    'with delays of %d s on and %d s off a strip switches once each way, early',
    (onDelayS, offDelayS) => {
      const boom = createBoom({ onDelayS, offDelayS });
      boom.paintGround([10, 30], [-5, 3]);

      const switchesM = boom.listSwitches(40);

      expect(switchesM).toHaveLength(2);
      expect(Math.abs(switchesM[0] - (10 - 4 * offDelayS))).toBeLessThan(0.15);
      expect(Math.abs(switchesM[1] - (30 - 4 * onDelayS))).toBeLessThan(0.15);
    },
  );

  test.each([
    [0.5, 0.25, 50],
    [3, 1.5, 50],
    [3, 3, 100],
    [3, 0, 0],
  ])(
    'a %d m section that overlaps its neighbour by %d m at overlapPct %d does not chatter',
    (sectionWidthM, coveredM, overlapPct) => {
      const boom = createBoom({ sectionWidthM, overlapPct });
      boom.paintGround([-10, 210], [-5, coveredM]);

      expect(boom.listSwitches(200).length).toBeLessThanOrEqual(1);
    },
  );

  test('a hairline seam between two passes switches nothing on', () => {
    const boom = createBoom();
    boom.paintGround([-10, 10], [-5, 20]);
    boom.paintGround([10.12, 30], [-5, 20]);

    expect(boom.listSwitches(20)).toEqual([]);
  });

  test('forcing a section on overrides coverage', () => {
    const boom = createBoom();
    boom.paintGround([-10, 10], [-5, 20]);
    boom.overrides[1] = SectionOverride.ON;

    expect(boom.computeStates(0)).toBe('0100');
  });
});

describe('with its own fresh coverage', () => {
  const describeNoisyMotion = (forwardM) => ({
    forwardMps: 0.15,
    isPainting: true,
    rightM: 0.01 * Math.sin(forwardM * 9),
  });

  test('a section without delays stays on at the lowest speed', () => {
    expect(createBoom({ onDelayS: 0, offDelayS: 0 }).listSwitches(30, describeNoisyMotion)).toEqual(
      [],
    );
  });

  test('a position that steps back neither switches off nor paints twice', () => {
    const boom = createBoom({ onDelayS: 0, offDelayS: 0 });

    const states = [0, 0.5, 1, 1.5, 0.9, 1.2, 1.6, 2, 2.5].map((forwardM) =>
      boom.computeStates(forwardM, { isPainting: true }),
    );

    expect(new Set(states)).toEqual(new Set(['1111']));
    expect([...boom.layer.tiles.values()].every((tile) => tile.masks.length === 1)).toBe(true);
  });
});

describe('at the boundary', () => {
  const FIELD_RING = createRing([-10, 300], [0, 50]);

  test.each([
    [-0.08, '1111'],
    [-0.12, '0111'],
    [-3.2, '0011'],
  ])('with the boom end at %d m the states are %s', (rightM, expectedStates) => {
    expect(createBoom({ boundary: createPolygon(FIELD_RING) }).computeStates(0, { rightM })).toBe(
      expectedStates,
    );
  });

  test.each([0, -0.1])('position noise around %d m from the edge causes no chatter', (meanM) => {
    const boom = createBoom({ boundary: createPolygon(FIELD_RING) });

    const switchesM = boom.listSwitches(100, (forwardM) => ({
      rightM: meanM + 0.015 * Math.sin(forwardM * 5),
    }));

    expect(switchesM.length).toBeLessThanOrEqual(1);
  });

  test('a hole narrower than a section switches it off', () => {
    const boundary = createPolygon(FIELD_RING, createRing([0, 10], [4, 4.5]));

    expect(createBoom({ boundary }).computeStates(0)).toBe('1011');
  });

  test('the shared edge of two parts of a field is not outside', () => {
    const parts = [[createRing([-10, 10], [-5, 4])], [createRing([-10, 10], [4, 20])]];

    expect(
      createBoom({ boundary: { type: 'MultiPolygon', coordinates: parts } }).computeStates(0),
    ).toBe('1111');
  });

  test('forcing a section on does not override the boundary', () => {
    const boom = createBoom({ boundary: createPolygon(FIELD_RING) });
    boom.overrides[0] = SectionOverride.ON;

    expect(boom.computeStates(0, { rightM: -2 })).toBe('0111');
  });
});

test('sections that move backwards in a tight turn are off', () => {
  expect(createBoom().computeStates(0, { forwardMps: 2, yawRateRadPerS: 0.3 })).toBe('1100');
});

test('a section that is forced off stays off over fresh ground', () => {
  const boom = createBoom();
  boom.overrides[2] = SectionOverride.OFF;

  expect(boom.computeStates(0)).toBe('1101');
});
