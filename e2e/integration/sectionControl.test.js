import {
  createFieldFixture,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';

import {
  CROSSING_TRACK,
  SHORT_FIELD,
  expectMappedAreaToMatch,
  expectSwitchesAt,
  listSectionSwitches,
  measureWork,
  startFixture,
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
    const fixture = await startFixture({ origin, rings: SHORT_FIELD });

    await fixture.driveTrack(CROSSING_TRACK);

    expectSwitchesAt(listSectionSwitches(fixture, 0), [0, 40]);
    expectMappedAreaToMatch(fixture);
  },
);

test('a strip driven twice is sprayed once', async () => {
  const fixture = await startFixture({ rings: SHORT_FIELD });
  await fixture.driveTrack(CROSSING_TRACK);

  await fixture.driveTrack([...CROSSING_TRACK].reverse());

  const coverage = await fixture.openCoverage();
  expect(fixture.listSwitches()).toHaveLength(16);
  expect(coverage.getCell(fixture.getImplement().id, fixture.toGeographic(0, 20)).passCount).toBe(
    1,
  );
});

test('Manual sprays a strip again, and the cells count two passes', async () => {
  const fixture = await startFixture({ rings: SHORT_FIELD });
  await fixture.driveTrack(CROSSING_TRACK);
  fixture.services.control.setMode('manual');

  await fixture.driveTrack(CROSSING_TRACK);

  const cell = (await fixture.openCoverage()).getCell(
    fixture.getImplement().id,
    fixture.toGeographic(0, 20),
  );
  expect(cell).toMatchObject({ passCount: 2, appliedRate: expect.closeTo(300, -1) });
});

test("one implement's coverage does not switch off another", async () => {
  const fixture = await createFieldFixture({
    implementList: [createSprayer(), createSpreader()],
    rings: SHORT_FIELD,
  });
  await fixture.startWork({ implementIds: [fixture.getImplement('sprayer').id] });
  await fixture.driveTrack(CROSSING_TRACK);
  const { tasks, control } = fixture.services;
  await fixture.advanceUntilSettled(tasks.pauseTask());
  await fixture.advanceUntilSettled(
    tasks.startTask(fixture.taskId, tasks.proposeTaskSetup({ fieldId: fixture.field.id })),
  );
  control.setMasterOn(true);

  await fixture.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(fixture, 0, 'sprayer'), [0, 40]);
  expectSwitchesAt(listSectionSwitches(fixture, 0, 'spreader'), [0, 40]);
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
  const fixture = await createFieldFixture({
    implementList: [createSprayer({ booms, products })],
    rings: SHORT_FIELD,
  });
  await fixture.startWork({
    changeProduct: ({ unit }) => ({ defaultRate: unit === 'kg/ha' ? 80 : 200 }),
  });
  await fixture.advance(3000);

  await fixture.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(fixture, 0), [0, 40]);
  expectSwitchesAt(listSectionSwitches(fixture, 4), [0, 40]);
  const cell = (await fixture.openCoverage()).getCell(
    fixture.getImplement().id,
    fixture.toGeographic(0, 20),
  );
  expect(cell.appliedRates.map(({ rate }) => Math.round(rate / 10) * 10)).toEqual([80, 200]);
  expect(cell.passCount).toBe(1);
});

test('a front-mounted boom switches at the boundary', async () => {
  const implementList = [createSpreader({ mounting: 'front', offsetXM: 1 })];
  const fixture = await startFixture({ implementList, rings: SHORT_FIELD });

  await fixture.driveTrack(CROSSING_TRACK);

  expectSwitchesAt(listSectionSwitches(fixture, 0), [0, 40]);
});

test('no section chatters along a boundary or a neighbouring pass', async () => {
  const fixture = await startFixture({
    implementList: [createSprayer({ sectionCount: 48 })],
    rings: [listBoxCorners(-12, 0, 60, 120)],
  });

  await fixture.driveTrack(
    [
      [0, -15],
      [0, 135],
    ],
    { steeringErrorM: 0.08 },
  );
  await fixture.driveTrack(
    [
      [24, 135],
      [24, -15],
    ],
    { steeringErrorM: 0.08 },
  );

  expect(fixture.listSwitches()).toHaveLength(4 * 48);
});

test('a U-turn tighter than the boom sprays little twice', async () => {
  const fixture = await startFixture({ implementList: [createSprayer({ sectionCount: 24 })] });

  await fixture.driveTrack(
    [
      [0, 0],
      [0, 50],
      [14, 50],
      [14, 0],
    ],
    { speedKmh: 8, turnRadiusM: 7 },
  );

  const { overlapM2, appliedM2 } = measureWork(fixture);
  expect(appliedM2).toBeGreaterThan(1900);
  expect(overlapM2 / appliedM2).toBeLessThan(0.015);
});

test('the next morning the task resumes where its coverage ends', async () => {
  const fixture = await startFixture({ rings: [listBoxCorners(-50, 0, 50, 80)] });
  await fixture.teleportTractor([0, -15]);
  fixture.simulator.tractor.setSpeed(18);
  await fixture.advance(12000);
  fixture.services.control.setMasterOn(false);
  await fixture.advance(1000);
  await fixture.teleportTractor([0, -15]);
  const edgeM = listSectionSwitches(fixture, 0)[1].northM;
  await fixture.advanceUntilSettled(fixture.services.tasks.pauseTask());
  fixture.killApp();
  fixture.clock.setEpochMs(fixture.clock.getEpochMs() + 14 * 3600_000);
  await fixture.launchApp();
  await fixture.connect();
  await fixture.advanceUntilSettled(fixture.services.tasks.startTask(fixture.taskId));
  fixture.services.control.setMasterOn(true);

  await fixture.driveTrack([
    [0, -15],
    [0, 95],
  ]);

  expectSwitchesAt(listSectionSwitches(fixture, 0), [0, edgeM, edgeM, 80]);
});

test('an implement that reports no states is mapped from the delayed commands', async () => {
  const fixture = await startFixture({ rings: SHORT_FIELD });
  jest.spyOn(fixture.services.implementRegistry, 'getActualSectionStates').mockReturnValue(null);

  await fixture.driveTrack(CROSSING_TRACK);

  const [layer] = (await fixture.openCoverage()).layers;
  const isCoveredAt = (northM) => layer.isCovered(fixture.toGeographic(0, northM));
  expect([-0.3, 0.3, 39.7, 40.3].map(isCoveredAt)).toEqual([false, true, true, false]);
});

test('an implement with only a VT is mapped at the width that the operator enters', async () => {
  const fixture = await createFieldFixture({
    implementList: [createSpreader({ hasVirtualTerminal: true, hasTaskController: false })],
  });
  await fixture.advanceUntilSettled(
    fixture.services.implementRegistry.updateImplement(fixture.getImplement().id, {
      sectionWidthsM: [10],
    }),
  );
  await fixture.startWork();

  await fixture.driveTrack([
    [0, 0],
    [0, 100],
  ]);

  expect(fixture.getControlState().areaCoveredHa).toBeCloseTo(0.1, 2);
});

test('coverage follows the reported states when the implement is in manual', async () => {
  const fixture = await startFixture({ rings: SHORT_FIELD });
  fixture.getMachine().setManualMode(true);
  await fixture.advance(500);

  await fixture.driveTrack(CROSSING_TRACK);

  expect(fixture.getControlState()).toMatchObject({ warning: 'implementManual', areaCoveredHa: 0 });
});
