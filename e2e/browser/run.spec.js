import { convertToFarmPoint, convertToPosition } from '@drawbar/dev/demoFarm/farmLayout';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';

import { getButton } from '../support/buttonSteps';
import { expect, test } from '../support/fixtures';
import {
  activateStraightLine,
  driveThrough,
  getMasterSwitch,
  getSections,
  getSectionStatus,
  teleportTractor,
  startTaskFromRun,
} from '../support/runSteps';

// Farm coordinates [u, v] in Home Field, whose south edge runs along v = -140.
const SOUTH_EDGE_V = -140;
const STRIP_START = [0, -100];
const STRIP_END = [0, -75];
const STRIP_MIDDLE = [1, -92];
const SPEED_KMH = 25;
/** The link times out 2 s after its last message, which may precede the pause by 0.2 s. */
const MIN_ALERT_DELAY_MS = 1800;
const MAX_ALERT_DELAY_MS = 5000;
const SPRAYER_SECTION_COUNT = 8;
const SPREADER_SECTION_COUNT = 6;

const sprayer = createSprayerConfig({ hasVirtualTerminal: false });
const spreader = createSpreaderConfig({ hasVirtualTerminal: false });

const openRun = (session, implementList) =>
  session.openApp('/run', { simulatorOptions: { implementList, startsWithTask: false } });

const countOpenValves = ({ simulator }, id) =>
  [...simulator.getImplement(id).getState().sectionStates].filter(Boolean).length;

/** Returns the coverage cell of the implement `label` at a point in farm coordinates. */
const readCell = (session, label, farmPoint) =>
  session.callServices(
    async ({ coverage, tasks, implementRegistry }, query) => {
      const { id } = implementRegistry.store
        .getState()
        .implementList.find((item) => item.label === query.label);
      const taskCoverage = await coverage.openTaskCoverage(tasks.store.getState().openTaskId);
      return taskCoverage.getCell(id, query.position);
    },
    { label, position: convertToPosition(farmPoint) },
  );

test('Acceptance check 5: sections turn off over a covered strip, which keeps passCount 1', async ({
  session,
}) => {
  const { page } = session;
  await openRun(session, [sprayer]);
  await startTaskFromRun(session);
  const firstPass = driveThrough(session.simulator, [STRIP_START, [0, -65]], SPEED_KMH);
  await expect(getSections(page, 'Sprayer', 'on')).toHaveCount(SPRAYER_SECTION_COUNT);
  await firstPass;
  await expect.poll(() => countOpenValves(session, 'sprayer')).toBe(0);

  const secondPass = driveThrough(session.simulator, [[0, -88], STRIP_END], 15);

  await expect(getSectionStatus(page)).toContainText('ground already covered');
  await expect(getSections(page, 'Sprayer', 'off')).toHaveCount(SPRAYER_SECTION_COUNT);
  await secondPass;
  expect(await readCell(session, 'Sprayer', [1, -86])).toMatchObject({ passCount: 1 });
  const tractor = await page.getByRole('img', { name: 'Tractor' }).boundingBox();
  await page.mouse.click(tractor.x + tractor.width / 2, tractor.y + tractor.height + 25);
  await expect(page.getByTestId('cell-card')).toContainText('1 pass');
  await expect(page.getByTestId('coverage-tile').first()).toBeVisible();
});

test('Acceptance check 6: sections are commanded off ahead of the boundary and close on it', async ({
  session,
}) => {
  await openRun(session, [sprayer]);
  const { page, simulator } = session;
  await startTaskFromRun(session);

  driveThrough(
    simulator,
    [
      [0, SOUTH_EDGE_V + 12],
      [0, SOUTH_EDGE_V - 40],
    ],
    SPEED_KMH,
  );

  await expect(getSections(page, 'Sprayer', 'on')).toHaveCount(SPRAYER_SECTION_COUNT);
  await expect(getSectionStatus(page)).toContainText('outside the field');
  await expect(getSections(page, 'Sprayer', 'off')).toHaveCount(SPRAYER_SECTION_COUNT);
  const closings = simulator
    .getImplement('sprayer')
    .applicationRecord.listSwitchEvents()
    .filter(({ isOn }) => !isOn);
  const overshootsM = closings.map(({ center }) => SOUTH_EDGE_V - convertToFarmPoint(center)[1]);
  // Without look-ahead the valves would close this far beyond the boundary, or further.
  const offDelayDistanceM = (SPEED_KMH / 3.6) * sprayer.offDelayS;
  expect(overshootsM).toHaveLength(SPRAYER_SECTION_COUNT);
  expect(Math.max(...overshootsM.map(Math.abs))).toBeLessThan(offDelayDistanceM * 0.75);
});

test('Acceptance check 7: ground covered by one implement leaves the other one on', async ({
  session,
}) => {
  const { page } = session;
  await openRun(session, [sprayer, spreader]);
  await startTaskFromRun(session);
  for (let number = 1; number <= SPREADER_SECTION_COUNT; number++) {
    await getButton(page, `Spreader section ${number}: off`).click();
  }
  await driveThrough(session.simulator, [STRIP_START, STRIP_END], SPEED_KMH);
  await expect.poll(() => countOpenValves(session, 'sprayer')).toBe(0);
  expect(await readCell(session, 'Sprayer', STRIP_MIDDLE)).toMatchObject({ passCount: 1 });
  expect(await readCell(session, 'Spreader', STRIP_MIDDLE)).toBeNull();
  for (let number = 1; number <= SPREADER_SECTION_COUNT; number++) {
    await getButton(page, `Spreader section ${number}: forced off`).click();
  }

  driveThrough(
    session.simulator,
    [
      [0, -90],
      [0, -82],
    ],
    3,
  );

  await expect(getSections(page, 'Spreader', 'on')).toHaveCount(SPREADER_SECTION_COUNT);
  await expect(getSections(page, 'Sprayer', 'off')).toHaveCount(SPRAYER_SECTION_COUNT);
  expect(countOpenValves(session, 'spreader')).toBe(SPREADER_SECTION_COUNT);
  expect(countOpenValves(session, 'sprayer')).toBe(0);
});

test('Acceptance check 9: 7 m right of a 6 m line reads +7.00 m on pass 1', async ({ session }) => {
  const { page } = session;
  await openRun(session, []);
  await activateStraightLine(session, [STRIP_START, STRIP_END], 6);

  teleportTractor(session.simulator, [7, -90]);

  await expect(page.getByTestId('cross-track-error')).toHaveAttribute('aria-label', '+7.00 m');
  await expect(page.getByTestId('pass-number')).toHaveText('1');
  await expect(page.getByRole('img', { name: 'Steer left 100 cm' })).toBeVisible();
});

test('Acceptance check 10: silence shows "Gateway lost", pauses the task and keeps sections off', async ({
  session,
}) => {
  await openRun(session, [sprayer]);
  const { page, simulator } = session;
  await startTaskFromRun(session);
  driveThrough(simulator, [STRIP_START, [0, 100]], 10);
  await expect(getSections(page, 'Sprayer', 'on')).toHaveCount(SPRAYER_SECTION_COUNT);

  const pauseMs = performance.now();
  simulator.gateway.setPaused(true);

  await page.waitForFunction(() => document.querySelector('[role=alert]') !== null);
  const alertDelayMs = performance.now() - pauseMs;
  expect(alertDelayMs).toBeGreaterThanOrEqual(MIN_ALERT_DELAY_MS);
  expect(alertDelayMs).toBeLessThan(MAX_ALERT_DELAY_MS);
  await expect(page.getByRole('alert')).toContainText('Gateway lost');
  await expect(getSections(page, 'Sprayer', 'off')).toHaveCount(SPRAYER_SECTION_COUNT);
  await expect(page.getByTestId('task-card')).toContainText('Paused');
  await expect(page.getByText('Stopped here')).toBeVisible();

  simulator.gateway.setPaused(false);
  await expect(getSectionStatus(page)).toContainText('master switch is off');
  await expect.poll(() => countOpenValves(session, 'sprayer')).toBe(0);
  await expect(getMasterSwitch(page)).not.toBeChecked();

  await getButton(page, 'Resume').click();
  await expect.poll(() => countOpenValves(session, 'sprayer')).toBe(SPRAYER_SECTION_COUNT);
});

test('a drag moves the map with the finger, and Recentre returns to the tractor', async ({
  session,
}) => {
  const { page } = session;
  await openRun(session, []);
  await page.getByText('No implement').waitFor();
  const tractor = page.getByRole('img', { name: 'Tractor' });
  await expect(page.getByTestId('gnss-badge')).toContainText('RTK fixed');
  const start = await tractor.boundingBox();
  const getShiftX = async () => Math.round((await tractor.boundingBox()).x - start.x);

  await page.mouse.move(start.x - 100, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y, { steps: 20 });
  await page.mouse.up();
  await expect.poll(getShiftX).toBeGreaterThan(75);

  await getButton(page, 'Recentre').click();
  await expect.poll(async () => Math.abs(await getShiftX())).toBeLessThan(2);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms in and keeps following the tractor', async ({ session }) => {
    const { page } = session;
    await openRun(session, []);
    await page.getByText('No implement').waitFor();
    await expect(page.getByTestId('gnss-badge')).toContainText('RTK fixed');
    const tractor = page.getByRole('img', { name: 'Tractor' });
    const start = await tractor.boundingBox();
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, offsets) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: start.x + offset, y: start.y })),
      });

    await sendTouch('touchStart', [-40, 40]);
    for (let offset = 45; offset <= 120; offset += 5)
      await sendTouch('touchMove', [-offset, offset]);
    await sendTouch('touchEnd', []);

    await expect
      .poll(async () => (await tractor.boundingBox()).width)
      .toBeGreaterThan(start.width * 1.8);
    await expect(getButton(page, 'Recentre')).toBeHidden();
  });
});
