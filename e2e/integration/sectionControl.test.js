import { measureApplication } from '../../dev/simulator/application/measureApplication';
import {
  createFieldRig,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '../support/createFieldRig';

const MAX_SWITCHING_ERROR_M = 0.25;
const SHORT_FIELD = [listBoxCorners(-50, 0, 50, 40)];
const CROSSING_TRACK = [
  [0, -15],
  [0, 55],
];

async function startRig(options) {
  const rig = await createFieldRig(options);
  await rig.startWork();
  return rig;
}

const measureWork = (rig, { id, boomIndex } = {}) =>
  measureApplication({
    record: rig.getMachine(id).applicationRecord,
    boundary: rig.field.boundary,
    boomIndex,
  });

/** A pixel is up to 0.6% of the boom's width, and painting trails the boom by up to 30 cm. */
function expectMappedAreaToMatch(rig) {
  const mappedM2 = rig.getControlState().areaCoveredHa * 1e4;
  expect(Math.abs(mappedM2 / measureWork(rig).appliedM2 - 1)).toBeLessThan(0.015);
}

const listSectionSwitches = (rig, sectionIndex, id) =>
  rig.listSwitches(id).filter((event) => event.sectionIndex === sectionIndex);

/** Expects that the section moved exactly at these distances north, starting by opening. */
function expectSwitchesAt(switches, expectedNorthsM) {
  expect(switches.map(({ isOn }) => isOn)).toEqual(
    expectedNorthsM.map((_, index) => index % 2 === 0),
  );
  const errorsM = switches.map(({ northM }, index) => Math.abs(northM - expectedNorthsM[index]));
  expect(Math.max(...errorsM)).toBeLessThan(MAX_SWITCHING_ERROR_M);
}

test.each([
  ['Germany', { lat: 52.3, lon: 9.7 }],
  ['Argentina', { lat: -34.6, lon: -60.5 }],
  ['Australia', { lat: -33.9, lon: 147.2 }],
  ['Kansas', { lat: 38.5, lon: -98.3 }],
  ['65° north', { lat: 65, lon: 25.5 }],
])(
  'in %s the valves move at the boundary and the mapped area is the real one',
  async (_, origin) => {
    const rig = await startRig({ origin, rings: SHORT_FIELD });

    await rig.driveTrack(CROSSING_TRACK);

    expectSwitchesAt(listSectionSwitches(rig, 0), [0, 40]);
    expectMappedAreaToMatch(rig);
  },
);

test('a strip driven twice is sprayed once', async () => {
  const rig = await startRig({ rings: SHORT_FIELD });
  await rig.driveTrack(CROSSING_TRACK);

  await rig.driveTrack([...CROSSING_TRACK].reverse());

  const coverage = await rig.openCoverage();
  expect(rig.listSwitches()).toHaveLength(16);
  expect(coverage.getCell(rig.getImplement().id, rig.locate(0, 20)).passCount).toBe(1);
});

test('Manual sprays a strip again, and the cells count two passes', async () => {
  const rig = await startRig({ rings: SHORT_FIELD });
  await rig.driveTrack(CROSSING_TRACK);
  rig.services.control.setMode('manual');

  await rig.driveTrack(CROSSING_TRACK);

  const cell = (await rig.openCoverage()).getCell(rig.getImplement().id, rig.locate(0, 20));
  expect(cell).toMatchObject({ passCount: 2, appliedRate: expect.closeTo(300, -1) });
});

test("one implement's coverage does not switch off another", async () => {
  const rig = await createFieldRig({
    implementList: [createSprayer(), createSpreader()],
    rings: SHORT_FIELD,
  });
  await rig.startWork({ implementIds: [rig.getImplement('sprayer').id] });
  await rig.driveTrack(CROSSING_TRACK);
  const { tasks, control } = rig.services;
  await rig.settle(tasks.pauseTask());
  await rig.settle(tasks.startTask(rig.taskId, tasks.proposeTaskSetup({ fieldId: rig.field.id })));
  control.setMasterOn(true);

  await rig.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(rig, 0, 'sprayer'), [0, 40]);
  expectSwitchesAt(listSectionSwitches(rig, 0, 'spreader'), [0, 40]);
});

test('two booms with different products each treat the same ground', async () => {
  const booms = [
    { offsetXM: -3, sectionCount: 4 },
    { offsetXM: -9, sectionCount: 4 },
  ];
  const products = [
    { name: 'Urea', unit: 'kg/ha' },
    { name: 'Herbicide', unit: 'l/ha' },
  ];
  const rig = await createFieldRig({
    implementList: [createSprayer({ booms, products })],
    rings: SHORT_FIELD,
  });
  await rig.startWork({
    changeProduct: ({ unit }) => ({ defaultRate: unit === 'kg/ha' ? 80 : 200 }),
  });
  await rig.advance(3000);

  await rig.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(rig, 0), [0, 40]);
  expectSwitchesAt(listSectionSwitches(rig, 4), [0, 40]);
  const cell = (await rig.openCoverage()).getCell(rig.getImplement().id, rig.locate(0, 20));
  expect(cell.appliedRates.map(({ rate }) => Math.round(rate / 10) * 10)).toEqual([80, 200]);
  expect(cell.passCount).toBe(1);
});

test('a front-mounted boom switches at the boundary', async () => {
  const implementList = [createSpreader({ mounting: 'front', offsetXM: 1 })];
  const rig = await startRig({ implementList, rings: SHORT_FIELD });

  await rig.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(rig, 0), [0, 40]);
});

test('no section chatters along a boundary or a neighbouring pass', async () => {
  const rig = await startRig({
    implementList: [createSprayer({ sectionCount: 48 })],
    rings: [listBoxCorners(-12, 0, 60, 120)],
  });

  await rig.driveTrack(
    [
      [0, -15],
      [0, 135],
    ],
    { steeringErrorM: 0.08 },
  );
  await rig.driveTrack(
    [
      [24, 135],
      [24, -15],
    ],
    { steeringErrorM: 0.08 },
  );

  expect(rig.listSwitches()).toHaveLength(4 * 48);
});

test('a U-turn tighter than the boom sprays little twice', async () => {
  const rig = await startRig({ implementList: [createSprayer({ sectionCount: 24 })] });

  await rig.driveTrack(
    [
      [0, 0],
      [0, 50],
      [14, 50],
      [14, 0],
    ],
    { speedKmh: 8, turnRadiusM: 7 },
  );

  const { overlapM2, appliedM2 } = measureWork(rig);
  expect(appliedM2).toBeGreaterThan(1900);
  expect(overlapM2 / appliedM2).toBeLessThan(0.015);
});

describe('when creeping below 0.5 km/h', () => {
  async function creepBetweenTwoRuns(isReversing) {
    const rig = await startRig({ implementList: [createSpreader()], accelerationMps2: 1 });
    const { tractor } = rig.simulator;
    tractor.setSpeed(8);
    await rig.advance(8000);
    tractor.setSpeed(0);
    await rig.advance(2300);
    tractor.setReverse(isReversing);
    tractor.setSpeed(0.4);
    await rig.advance(36000);
    tractor.setReverse(false);
    tractor.setSpeed(8);
    await rig.advance(20000);
    return rig;
  }

  test('forwards, the ground passed with closed sections stays uncovered', async () => {
    expectMappedAreaToMatch(await creepBetweenTwoRuns(false));
  });

  test('backwards, the covered ground is not treated again', async () => {
    const rig = await creepBetweenTwoRuns(true);

    expect(measureWork(rig).overlapM2).toBeLessThan(24 * MAX_SWITCHING_ERROR_M);
  });
});

describe('when reversing', () => {
  async function reverseOverFreshGround(mode) {
    const rig = await startRig({ implementList: [createSpreader()] });
    rig.services.control.setMode(mode);
    rig.simulator.tractor.setReverse(true);
    rig.simulator.tractor.setSpeed(5);
    await rig.advance(6000);
    return rig;
  }

  test('Auto opens no section', async () => {
    const rig = await reverseOverFreshGround('auto');

    expect(rig.listSwitches()).toEqual([]);
    expect(rig.getControlState().offReason).toBe('reversing');
  });

  test('no coverage is recorded, even in Manual', async () => {
    const rig = await reverseOverFreshGround('manual');

    expect(rig.readValves()).toBe('111111');
    expect(rig.getControlState().areaCoveredHa).toBe(0);
  });

  test('driving on again resumes where the coverage ends', async () => {
    const rig = await startRig({ implementList: [createSpreader()], accelerationMps2: 1 });
    const { tractor } = rig.simulator;
    tractor.setSpeed(8);
    for (const isReversing of [false, true, false]) {
      tractor.setReverse(isReversing);
      await rig.advance(isReversing ? 8000 : 14000);
    }

    const [, closing, opening] = listSectionSwitches(rig, 0);
    expect(Math.abs(opening.northM - closing.northM)).toBeLessThan(MAX_SWITCHING_ERROR_M);
  });
});

describe('with faults in the positions', () => {
  async function driveNorth(mode = 'auto') {
    const rig = await startRig();
    rig.services.control.setMode(mode);
    rig.simulator.tractor.setSpeed(18);
    await rig.advance(5000);
    return rig;
  }
  const isPainted = async (rig, eastM, northM) =>
    (await rig.openCoverage()).layers[0].isCovered(rig.locate(eastM, northM));

  test('a position jump is not painted across', async () => {
    const rig = await driveNorth();

    rig.simulator.tractor.placeAt({ ...rig.locate(0, 100), headingDeg: 0 });
    await rig.advance(5000);

    expect(await isPainted(rig, 0, 50)).toBe(false);
    expect(await isPainted(rig, 0, 110)).toBe(true);
  });

  test('a gap in the fixes is not painted across, even in Manual', async () => {
    const rig = await driveNorth('manual');

    rig.simulator.gnss.setFix('none');
    await rig.advance(1000);
    rig.simulator.gnss.setFix('rtkFixed');
    await rig.advance(3000);

    expect(await isPainted(rig, 0, 20.5)).toBe(false);
    expect(await isPainted(rig, 0, 30)).toBe(true);
  });

  test('sections go off when the fix is 1.5 s old', async () => {
    const rig = await driveNorth();

    rig.simulator.gnss.setEnabled(false);
    await rig.advance(1300);
    const earlierCommands = rig.readCommands();
    await rig.advance(350);

    expect([earlierCommands, rig.readCommands()]).toEqual(['11111111', '00000000']);
    expect(rig.getControlState().offReason).toBe('staleFix');
  });

  test('a burst of late fixes neither switches a section nor paints twice', async () => {
    const rig = await driveNorth();

    rig.simulator.gateway.setLatency(900);
    await rig.advance(200);
    rig.simulator.gateway.setLatency(0);
    await rig.advance(4000);

    const [layer] = (await rig.openCoverage()).layers;
    expect(rig.listSwitches()).toHaveLength(8);
    expect([...layer.tiles.values()].every((tile) => tile.readMasks().masks.length === 1)).toBe(
      true,
    );
    expectMappedAreaToMatch(rig);
  });

  test('DGPS drives Auto only after it is confirmed, once for the task', async () => {
    const rig = await driveNorth();
    const { control, tasks } = rig.services;
    rig.simulator.gnss.setFix('dgps');
    await rig.advance(500);
    expect(rig.getControlState()).toMatchObject({
      needsDgpsConfirmation: true,
      offReason: 'dgpsUnconfirmed',
    });

    await rig.settle(control.confirmDgps());
    await rig.settle(tasks.pauseTask());
    await rig.settle(tasks.startTask(rig.taskId));
    control.setMasterOn(true);
    await rig.advance(1000);

    expect(rig.getControlState().needsDgpsConfirmation).toBe(false);
    expect(rig.readValves()).toBe('11111111');
  });
});

test('the next morning the task resumes where its coverage ends', async () => {
  const rig = await startRig({ rings: [listBoxCorners(-50, 0, 50, 80)] });
  await rig.placeTractor([0, -15]);
  rig.simulator.tractor.setSpeed(18);
  await rig.advance(12000);
  rig.services.control.setMasterOn(false);
  await rig.advance(1000);
  await rig.placeTractor([0, -15]);
  const edgeM = listSectionSwitches(rig, 0)[1].northM;
  await rig.settle(rig.services.tasks.pauseTask());
  rig.killApp();
  rig.clock.setEpochMs(rig.clock.getEpochMs() + 14 * 3600_000);
  await rig.launchApp();
  await rig.connect();
  await rig.settle(rig.services.tasks.startTask(rig.taskId));
  rig.services.control.setMasterOn(true);

  await rig.driveTrack([
    [0, -15],
    [0, 95],
  ]);

  expectSwitchesAt(listSectionSwitches(rig, 0), [0, edgeM, edgeM, 80]);
});

test('an implement that reports no states is mapped from the delayed commands', async () => {
  const rig = await startRig({ rings: SHORT_FIELD });
  jest.spyOn(rig.services.implementRegistry, 'getActualSectionStates').mockReturnValue(null);

  await rig.driveTrack(CROSSING_TRACK);

  const [layer] = (await rig.openCoverage()).layers;
  const isCoveredAt = (northM) => layer.isCovered(rig.locate(0, northM));
  expect([-0.3, 0.3, 39.7, 40.3].map(isCoveredAt)).toEqual([false, true, true, false]);
});

test('an implement with only a VT is mapped at the width that the operator enters', async () => {
  const rig = await createFieldRig({
    implementList: [createSpreader({ hasVirtualTerminal: true, hasTaskController: false })],
  });
  await rig.settle(
    rig.services.implementRegistry.updateImplement(rig.getImplement().id, { sectionWidthsM: [10] }),
  );
  await rig.startWork();

  await rig.driveTrack([
    [0, 0],
    [0, 100],
  ]);

  expect(rig.getControlState().areaCoveredHa).toBeCloseTo(0.1, 2);
});

test('coverage follows the reported states when the implement is in manual', async () => {
  const rig = await startRig({ rings: SHORT_FIELD });
  rig.getMachine().setManualMode(true);
  await rig.advance(500);

  await rig.driveTrack(CROSSING_TRACK);

  expect(rig.getControlState()).toMatchObject({ warning: 'implementManual', areaCoveredHa: 0 });
});
