import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';
import { expect } from '@playwright/test';

import { getButton } from '../support/buttonSteps';
import {
  activateStraightLine,
  driveThrough,
  getMasterSwitch,
  getSectionStatus,
  teleportTractor,
  startTaskFromRun,
  waitForReadyImplements,
} from '../support/runSteps';

const FAST_SPEED_KMH = 60;
const NOTCH_INSETS = { left: 47, right: 47, bottom: 21 };
const SOCKET_FAILURE_PATTERN = /WebSocket connection/;

const createImplementOptions = (...implementList) => ({
  simulatorOptions: { implementList, startsWithTask: false },
});
const FOUR_PRODUCTS = createImplementOptions(
  createSprayerConfig({
    hasVirtualTerminal: false,
    widthM: 32,
    sectionCount: 64,
    products: [{ name: 'Herbicide' }, { name: 'Growth regulator', defaultRate: 1.25 }],
  }),
  createSpreaderConfig({
    hasVirtualTerminal: false,
    label: 'Drill',
    widthM: 12,
    sectionCount: 4,
    products: [
      { name: 'Urea' },
      { name: 'Maize', unit: 'seeds/ha', defaultRate: 85000, tankCapacity: 2e6 },
    ],
  }),
);

/** Starts a task and a slow pass beside the west edge. */
async function beginPass(session) {
  await activateStraightLine(
    session,
    [
      [-96, -140],
      [-96, 100],
    ],
    24,
  );
  await startTaskFromRun(session);
  driveThrough(
    session.simulator,
    [
      [-71.88, -100],
      [-71.88, 170],
    ],
    9.6,
  );
  await expect(getSectionStatus(session.page)).toContainText('automatically');
  await session.page.waitForTimeout(2000);
}

/** Covers a neighboring pass that drifts into the next one, and then works that one. */
async function workTwoPasses(session) {
  const { page, simulator } = session;
  await activateStraightLine(
    session,
    [
      [-96, -140],
      [-96, 100],
    ],
    24,
  );
  await startTaskFromRun(session);
  await driveThrough(
    simulator,
    [
      [-96, -125],
      [-96, -75],
      [-88, -35],
      [-88, 30],
    ],
    FAST_SPEED_KMH,
  );
  driveThrough(
    simulator,
    [
      [-71.88, -125],
      [-71.88, 170],
    ],
    FAST_SPEED_KMH,
  );
  await page.waitForTimeout(4000);
  simulator.tractor.setSpeed(9.6);
}

async function chooseLayer(page, name) {
  await getButton(page, 'Map layers').click();
  await page.getByRole('radio', { name }).click();
  await getButton(page, 'Close').click();
}

function createScene(name, prepareWork, act, extras) {
  return {
    name: `run-${name}`,
    path: '/run',
    isLandscapeOnly: true,
    options: { simulatorOptions: { startsWithTask: false } },
    async prepare(session) {
      await prepareWork?.(session);
      await act?.(session);
    },
    ...extras,
  };
}

const waitForStatus = (page, text) => expect(getSectionStatus(page)).toContainText(text);

export const scenes = [
  createScene('working', workTwoPasses, async ({ page, simulator }) => {
    simulator.getImplement('spreader').holdActualRate(110);
    await page.getByRole('button', { name: /^Spreader section 6/ }).click();
    await page.getByTestId('rate-panel-alarm').waitFor();
  }),
  createScene('terminal', workTwoPasses, async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await getButton(page, 'Show the terminal beside the map').click();
  }),
  createScene(
    'four-products',
    beginPass,
    ({ page }) =>
      page
        .getByRole('button', { name: /^Sprayer section|sections on/ })
        .first()
        .click(),
    { options: FOUR_PRODUCTS },
  ),
  createScene('layer-prescription', beginPass, async ({ page }) => {
    await chooseLayer(page, 'Prescription');
    await getButton(page, 'Zoom out').click({ clickCount: 2, delay: 100 });
  }),
  createScene('layer-applied-rate', workTwoPasses, ({ page }) => chooseLayer(page, 'Applied rate')),
  createScene('layer-pass-count', workTwoPasses, async ({ page }) => {
    await chooseLayer(page, 'Pass count');
    await page.mouse.click(260, 190);
  }),
  createScene('layers', beginPass, ({ page }) => getButton(page, 'Map layers').click()),
  createScene('nudge', beginPass, async ({ page }) => {
    await getButton(page, 'Nudge line').click();
    await getButton(page, 'Nudge left 2 cm').click();
  }),
  createScene('rate-keypad', beginPass, ({ page }) =>
    page.getByTestId('rate-panel').first().click(),
  ),
  createScene('task-actions', beginPass, ({ page }) => page.getByTestId('task-card').click()),
  createScene('notch', beginPass, async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_INSETS });
  }),
  createScene('dialog-master-on', waitForReadyImplements, async ({ page }) => {
    await getMasterSwitch(page).click();
    await getButton(page, 'Start task').click();
  }),
  createScene('no-task', waitForReadyImplements),
  createScene('start-task', waitForReadyImplements, ({ page }) =>
    getButton(page, 'Start task').click(),
  ),
  createScene('no-gateway', null, null, { options: { isConnected: false } }),
  createScene('no-implement', null, ({ page }) => page.getByText('No implement').waitFor(), {
    options: createImplementOptions(),
  }),
  createScene('no-field', waitForReadyImplements, null, {
    options: { hasDemoFarm: false, tileSource: null },
  }),
  createScene('no-fix', beginPass, async ({ page, simulator }) => {
    simulator.gnss.setFix('none');
    await waitForStatus(page, 'no GNSS fix');
  }),
  createScene('dgps', beginPass, async ({ page, simulator }) => {
    simulator.gnss.setFix('dgps');
    await getButton(page, 'Use DGPS').waitFor();
  }),
  createScene('reversing', beginPass, async ({ page, simulator }) => {
    simulator.tractor.setSpeed(2);
    simulator.tractor.setReverse(true);
    await waitForStatus(page, 'reversing');
  }),
  createScene('outside-field', beginPass, async ({ page, simulator }) => {
    teleportTractor(simulator, [-124, -100]);
    simulator.tractor.setSpeed(6);
    await waitForStatus(page, 'outside the field');
  }),
  createScene('implement-manual', beginPass, async ({ page, simulator }) => {
    simulator.getImplement('sprayer').setManualMode(true);
    await waitForStatus(page, 'Implement is in manual');
  }),
  createScene(
    'gateway-lost',
    beginPass,
    async ({ page, simulator }) => {
      simulator.gateway.setPaused(true);
      await page.getByText('Gateway lost').waitFor();
    },
    { expectedConsolePattern: SOCKET_FAILURE_PATTERN },
  ),
  createScene(
    'gateway-back',
    beginPass,
    async ({ page, simulator }) => {
      simulator.gateway.setPaused(true);
      await expect(getMasterSwitch(page)).not.toBeChecked();
      simulator.tractor.setSpeed(0);
      simulator.gateway.setPaused(false);
      await getButton(page, 'Resume').waitFor();
    },
    { expectedConsolePattern: SOCKET_FAILURE_PATTERN },
  ),
];
