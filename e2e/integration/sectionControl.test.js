import {
  createFieldRig,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '../support/createFieldRig';
import {
  CROSSING_TRACK,
  SHORT_FIELD,
  expectMappedAreaToMatch,
  expectSwitchesAt,
  listSectionSwitches,
  measureWork,
  startRig,
} from '../support/fieldWorkChecks';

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
