import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { buildPool, createPoolConfig, defineText } from '@drawbar/testing/poolImplements';
import { SHOWCASE_COMMANDS, SHOWCASE_POOL } from '../support/showcasePool';

const LARGE_PICTURE = { id: 20, type: ObjectType.PICTURE_GRAPHIC, data: new Uint8Array(400_000) };
const LABELS = ['Baler', 'Mower', 'Rake', 'Tedder', 'Drill', 'Tanker', 'Wagon', 'Hoe'];

const createScene = (name, prepare, scene) => ({
  name: `terminal-${name}`,
  path: '/terminal',
  isLandscapeOnly: true,
  prepare,
  ...scene,
});
const attachPools = (...pools) => ({
  options: { simulatorOptions: { implementList: pools.map(createPoolConfig) } },
});

const waitForTab = (page, name) =>
  page.getByRole('tab', { name }).first().waitFor({ timeout: 60_000 });

async function showSprayer({ page }) {
  await waitForTab(page, /Spreader, Ready/);
  await page.getByRole('tab', { name: /Sprayer, Ready/ }).click();
}

async function showShowcase({ page, simulator }) {
  await waitForTab(page, /Ready/);
  SHOWCASE_COMMANDS.forEach((data) =>
    simulator.listImplements()[0].sendVirtualTerminalCommand(data),
  );
}

function createShowcaseScene(name, role, controlName) {
  async function prepare(session) {
    await showShowcase(session);
    await session.page.getByRole(role, { name: controlName }).click();
  }
  return createScene(name, prepare, attachPools(SHOWCASE_POOL));
}

function createAlarmScene(name, priority, finish) {
  async function prepare(session) {
    await showSprayer(session);
    const sprayer = session.simulator.getImplement('sprayer');
    sprayer.raiseAlarm(priority);
    await session.page.getByTestId('alarm-overlay').waitFor();
    finish?.(sprayer);
  }
  return createScene(name, prepare, { isLandscapeOnly: false });
}

export const scenes = [
  createScene('working', showSprayer),
  createScene('objects', showShowcase, attachPools(SHOWCASE_POOL)),
  createShowcaseScene('number-editor', 'button', 'Edit number'),
  createShowcaseScene('text-editor', 'button', 'Edit text'),
  createScene(
    'text-editor-unrestricted',
    async ({ page }) => {
      await page.getByRole('button', { name: 'Edit text' }).click();
      await page.getByRole('button', { name: 'Small letters' }).click();
    },
    attachPools(
      buildPool({
        children: [{ id: 20 }],
        objects: [
          defineText(20, 'Home Field north    ', { type: ObjectType.INPUT_STRING, enabled: 1 }),
        ],
      }),
    ),
  ),
  createShowcaseScene('list-editor', 'button', 'Choose from list'),
  createShowcaseScene('windows', 'tab', /Overview/),
  createScene(
    'eight-implements',
    ({ page }) => waitForTab(page, /Ready/),
    attachPools(...LABELS.map((label) => buildPool({ label }))),
  ),
  createAlarmScene('alarm-high', 'high'),
  createAlarmScene('alarm-medium', 'medium'),
  createAlarmScene('alarm-ended', 'low', (sprayer) => sprayer.clearAlarm()),
  createScene('no-gateway', undefined, { options: { isConnected: false } }),
  createScene(
    'no-implement',
    ({ page }) => page.getByText('No implement found').waitFor(),
    attachPools(),
  ),
  createScene(
    'loading',
    ({ page }) => waitForTab(page, /Loading \d\d/),
    attachPools(buildPool({ objects: [LARGE_PICTURE] })),
  ),
  createScene(
    'pool-error',
    ({ page }) => waitForTab(page, /Faulty/),
    attachPools(buildPool({ objects: [defineText(20, 'x', { fontAttributesId: 99 })] })),
  ),
  createScene('lost', async (session) => {
    await showSprayer(session);
    session.simulator.detachImplement('sprayer');
    await waitForTab(session.page, /lost/);
  }),
];
