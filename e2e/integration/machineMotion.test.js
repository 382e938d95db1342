import { createSprayer, createSpreader, listBoxCorners } from '@drawbar/testing/createFieldFixture';

import { degradeReceiver } from '../support/degradeReceiver';
import {
  MAX_SWITCHING_ERROR_M,
  expectMappedAreaToMatch,
  listSectionSwitches,
  measureWork,
  startFixture,
} from '../support/fieldWorkChecks';

describe('when creeping below 0.5 km/h', () => {
  async function driveSlowlyBetweenTwoRuns(isReversing) {
    const fixture = await startFixture({ implementList: [createSpreader()], accelerationMps2: 1 });
    const { tractor } = fixture.simulator;
    tractor.setSpeed(8);
    await fixture.advance(8000);
    tractor.setSpeed(0);
    await fixture.advance(2300);
    tractor.setReverse(isReversing);
    tractor.setSpeed(0.4);
    await fixture.advance(36000);
    tractor.setReverse(false);
    tractor.setSpeed(8);
    await fixture.advance(20000);
    return fixture;
  }

  test('forwards, the ground passed with closed sections stays uncovered', async () => {
    expectMappedAreaToMatch(await driveSlowlyBetweenTwoRuns(false));
  });

  test('backwards, the covered ground is not treated again', async () => {
    const fixture = await driveSlowlyBetweenTwoRuns(true);

    expect(measureWork(fixture).overlapM2).toBeLessThan(24 * MAX_SWITCHING_ERROR_M);
  });
});

describe('when reversing', () => {
  async function reverseOverUncoveredGround(mode) {
    const fixture = await startFixture({ implementList: [createSpreader()] });
    fixture.services.control.setMode(mode);
    fixture.simulator.tractor.setReverse(true);
    fixture.simulator.tractor.setSpeed(5);
    await fixture.advance(6000);
    return fixture;
  }

  test('Auto opens no section', async () => {
    const fixture = await reverseOverUncoveredGround('auto');

    expect(fixture.listSwitches()).toEqual([]);
    expect(fixture.getControlState().offReason).toBe('reversing');
  });

  test('no coverage is recorded, even in Manual', async () => {
    const fixture = await reverseOverUncoveredGround('manual');

    expect(fixture.readValves()).toBe('111111');
    expect(fixture.getControlState().areaCoveredHa).toBe(0);
  });

  test('driving on again resumes where the coverage ends', async () => {
    const fixture = await startFixture({ implementList: [createSpreader()], accelerationMps2: 1 });
    const { tractor } = fixture.simulator;
    tractor.setSpeed(8);
    for (const isReversing of [false, true, false]) {
      tractor.setReverse(isReversing);
      await fixture.advance(isReversing ? 8000 : 14000);
    }

    const [, closing, opening] = listSectionSwitches(fixture, 0);
    expect(Math.abs(opening.northM - closing.northM)).toBeLessThan(MAX_SWITCHING_ERROR_M);
  });
});

describe('with faults in the positions', () => {
  async function driveNorth(mode = 'auto') {
    const fixture = await startFixture();
    fixture.services.control.setMode(mode);
    fixture.simulator.tractor.setSpeed(18);
    await fixture.advance(5000);
    return fixture;
  }
  const isPainted = async (fixture, eastM, northM) =>
    (await fixture.openCoverage()).layers[0].isCovered(fixture.toGeographic(eastM, northM));

  test('a position jump is not painted across', async () => {
    const fixture = await driveNorth();

    fixture.simulator.tractor.teleportTo({ ...fixture.toGeographic(0, 100), headingDeg: 0 });
    await fixture.advance(5000);

    expect(await isPainted(fixture, 0, 50)).toBe(false);
    expect(await isPainted(fixture, 0, 110)).toBe(true);
  });

  test('a gap in the fixes is not painted across, even in Manual', async () => {
    const fixture = await driveNorth('manual');

    fixture.simulator.gnss.setFix('none');
    await fixture.advance(1000);
    fixture.simulator.gnss.setFix('rtkFixed');
    await fixture.advance(3000);

    expect(await isPainted(fixture, 0, 20.5)).toBe(false);
    expect(await isPainted(fixture, 0, 30)).toBe(true);
  });

  test('after a turn without fixes a trailer stays off until it has straightened out', async () => {
    const fixture = await driveNorth();
    const { gnss, tractor } = fixture.simulator;
    gnss.setEnabled(false);
    tractor.setSteering(15);
    await fixture.advance(3500);
    tractor.setSteering(0);

    gnss.setEnabled(true);
    await fixture.advance(2000);
    const earlierState = [fixture.readCommands(), fixture.getControlState().offReason];
    await fixture.advance(2500);

    expect(earlierState).toEqual(['00000000', 'trailerAligning']);
    expect(fixture.readCommands()).toBe('11111111');
  });

  test('after a straight run without fixes the sections restart at once', async () => {
    const fixture = await driveNorth();
    fixture.simulator.gnss.setEnabled(false);
    await fixture.advance(3500);

    fixture.simulator.gnss.setEnabled(true);
    await fixture.advance(300);

    expect(fixture.readCommands()).toBe('11111111');
  });

  test('sections go off when the fix is 1.5 s old', async () => {
    const fixture = await driveNorth();

    fixture.simulator.gnss.setEnabled(false);
    await fixture.advance(1300);
    const earlierCommands = fixture.readCommands();
    await fixture.advance(350);

    expect([earlierCommands, fixture.readCommands()]).toEqual(['11111111', '00000000']);
    expect(fixture.getControlState().offReason).toBe('staleFix');
  });

  test('a burst of late fixes neither switches a section nor paints twice', async () => {
    const fixture = await driveNorth();

    fixture.simulator.gateway.setLatency(900);
    await fixture.advance(200);
    fixture.simulator.gateway.setLatency(0);
    await fixture.advance(4000);

    const [layer] = (await fixture.openCoverage()).layers;
    expect(fixture.listSwitches()).toHaveLength(8);
    expect([...layer.tiles.values()].every((tile) => tile.readMasks().masks.length === 1)).toBe(
      true,
    );
    expectMappedAreaToMatch(fixture);
  });

  test('DGPS drives Auto only after it is confirmed, once for the task', async () => {
    const fixture = await driveNorth();
    const { control, tasks } = fixture.services;
    fixture.simulator.gnss.setFix('dgps');
    await fixture.advance(500);
    expect(fixture.getControlState()).toMatchObject({
      needsDgpsConfirmation: true,
      offReason: 'dgpsUnconfirmed',
    });

    await fixture.advanceUntilSettled(control.confirmDgps());
    await fixture.advanceUntilSettled(tasks.pauseTask());
    await fixture.advanceUntilSettled(tasks.startTask(fixture.taskId));
    control.setMasterOn(true);
    await fixture.advance(1000);

    expect(fixture.getControlState().needsDgpsConfirmation).toBe(false);
    expect(fixture.readValves()).toBe('11111111');
  });
});

test('receiver noise causes no chatter along a boundary or a neighbouring pass', async () => {
  const fixture = await startFixture({
    implementList: [createSprayer({ sectionCount: 48 })],
    rings: [listBoxCorners(-12, 0, 60, 120)],
  });
  degradeReceiver(fixture, { noiseM: 0.02, noiseDeg: 0.1 });

  await fixture.driveTrack(
    [
      [0, -15],
      [0, 135],
    ],
    { speedKmh: 10 },
  );
  await fixture.driveTrack(
    [
      [24, 135],
      [24, -15],
    ],
    { speedKmh: 10 },
  );

  expect(fixture.listSwitches()).toHaveLength(4 * 48);
});
