import { createSprayer, createSpreader, listBoxCorners } from '../support/createFieldRig';
import { degradeReceiver } from '../support/degradeReceiver';
import {
  MAX_SWITCHING_ERROR_M,
  expectMappedAreaToMatch,
  listSectionSwitches,
  measureWork,
  startRig,
} from '../support/fieldWorkChecks';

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

  test('after a turn without fixes a trailer stays off until it has straightened out', async () => {
    const rig = await driveNorth();
    const { gnss, tractor } = rig.simulator;
    gnss.setEnabled(false);
    tractor.setSteering(15);
    await rig.advance(3500);
    tractor.setSteering(0);

    gnss.setEnabled(true);
    await rig.advance(2000);
    const earlierState = [rig.readCommands(), rig.getControlState().offReason];
    await rig.advance(2500);

    expect(earlierState).toEqual(['00000000', 'trailerAligning']);
    expect(rig.readCommands()).toBe('11111111');
  });

  test('after a straight run without fixes the sections restart at once', async () => {
    const rig = await driveNorth();
    rig.simulator.gnss.setEnabled(false);
    await rig.advance(3500);

    rig.simulator.gnss.setEnabled(true);
    await rig.advance(300);

    expect(rig.readCommands()).toBe('11111111');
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

test('receiver noise causes no chatter along a boundary or a neighbouring pass', async () => {
  const rig = await startRig({
    implementList: [createSprayer({ sectionCount: 48 })],
    rings: [listBoxCorners(-12, 0, 60, 120)],
  });
  degradeReceiver(rig, { noiseM: 0.02, noiseDeg: 0.1 });

  await rig.driveTrack(
    [
      [0, -15],
      [0, 135],
    ],
    { speedKmh: 10 },
  );
  await rig.driveTrack(
    [
      [24, 135],
      [24, -15],
    ],
    { speedKmh: 10 },
  );

  expect(rig.listSwitches()).toHaveLength(4 * 48);
});
