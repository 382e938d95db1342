import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';
import { measureApplication } from '@drawbar/dev/simulator/application/measureApplication';
import { createSprayerConfig } from '@drawbar/dev/simulator/implements/implementConfigs';
import { startSimulatorServer } from '@drawbar/dev/simulator/server/startSimulatorServer';

import { getButton } from '../support/buttonSteps';
import { expect, test as sessionTest } from '../support/fixtures';
import { driveThrough, startTaskFromRun } from '../support/runSteps';
import { SHOWCASE_POOL } from '../support/showcasePool';

const FAST_SPEED_KMH = 25;

const test = sessionTest.extend({
  /** The simulator whose control page is open. */
  async simulator({ page }, use) {
    const server = await startSimulatorServer({ implementList: [createSprayerConfig()] });
    await page.goto(server.controlUrl);
    await expect(page.getByRole('status').first()).toHaveText('Waiting for the app');
    await use(server.simulator);
    await server.close();
  },
});

test('starting a task sprays the demo field, but neither covered ground nor the hedge', async ({
  session,
}) => {
  await session.openApp('/run', {
    simulatorOptions: { implementList: [createSprayerConfig({ hasVirtualTerminal: false })] },
  });
  const { tractor, getImplement } = session.simulator;
  const sprayer = getImplement('sprayer');

  await startTaskFromRun(session);
  await expect.poll(() => sprayer.getState().sectionStates).toEqual(Array(8).fill(1));
  const { route } = tractor.getState();
  tractor.setSpeed(FAST_SPEED_KMH);
  await expect
    .poll(() => sprayer.getState().totals.distanceM, { intervals: [100] })
    .toBeGreaterThan(30);
  tractor.setSpeed(0);
  await expect.poll(() => sprayer.getState().sectionStates).not.toContain(1);

  // The lap began at v = -122 along the west hedge (u = -108). Cross its strip, then leave the field.
  const stripMiddleV = -122 + route.distanceM + 8;
  await driveThrough(
    session.simulator,
    [
      [-70, stripMiddleV],
      [-124, stripMiddleV],
    ],
    FAST_SPEED_KMH,
  );

  const areas = measureApplication({
    record: sprayer.applicationRecord,
    boundary: HOME_FIELD.boundary,
  });
  // Without section control, 576 m² would be sprayed twice and 204 m² outside the field.
  expect(areas.appliedM2).toBeGreaterThan(24 * 40);
  expect(areas.overlapM2).toBeLessThan(100);
  expect(areas.outsideM2).toBeLessThan(40);
});

test('the control page drives the tractor and the gateway', async ({ page, simulator }) => {
  await page.getByRole('slider', { name: /Speed/ }).fill('8');
  await page.getByRole('switch', { name: 'Reverse' }).check();
  await page.getByLabel('Fix type').selectOption('DGPS');
  await page.getByRole('switch', { name: 'Pause all frames' }).check();

  await expect(page.getByText('Frames paused')).toBeVisible();
  expect(simulator.getState()).toMatchObject({
    tractor: { speedKmh: 8, isReversing: true },
    gnss: { fix: 'dgps' },
  });
});

test('the control page holds a rate and raises an alarm', async ({ page, simulator }) => {
  await page.getByRole('switch', { name: 'Hold actual rate' }).check();
  await page.getByLabel('Alarm').selectOption('High priority');

  await expect
    .poll(() => simulator.getImplement('sprayer').getState())
    .toMatchObject({ products: [{ heldRate: 130 }], panel: { alarmPriority: 'high' } });
});

test('the control page attaches a pool file and detaches it', async ({ page, simulator }) => {
  const file = {
    name: 'My drill.iop',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(SHOWCASE_POOL),
  };
  await page.getByLabel('Load files').setInputFiles(file);
  const card = page.getByRole('region', { name: 'My_drill' });
  await expect(card).toContainText('VT waiting');

  await getButton(card, 'Detach').click();

  await expect(card).toBeHidden();
  expect(simulator.listImplements().map(({ id }) => id)).toEqual(['sprayer']);
});

test('the control page says why it refuses a recording', async ({ page, simulator }) => {
  await page
    .getByLabel('Replay a file')
    .setInputFiles({ name: 'notes.jsonl', mimeType: 'text/plain', buffer: Buffer.from('notes') });

  await expect(page.getByRole('alert')).toContainText('Line 1');
  expect(simulator.player.getState().isPlaying).toBe(false);
});
