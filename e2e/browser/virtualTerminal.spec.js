import { ActivationCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';
import { createSprayerConfig } from '@drawbar/dev/simulator/implements/implementConfigs';
import { VIEWPORTS } from '../support/browserSettings';
import { expect, test } from '../support/fixtures';

const CONNECTION_TIMEOUT_MS = 30_000;
const SPRAYER_ONLY = {
  hasDemoFarm: false,
  simulatorOptions: { implementList: [createSprayerConfig()] },
};

async function selectImplement(page, label) {
  await page
    .getByRole('tab', { name: `${label}, Ready` })
    .click({ timeout: CONNECTION_TIMEOUT_MS });
}

const listKeyCodes = (implement, activationCode) =>
  implement
    .listVirtualTerminalEvents()
    .filter((event) => event.type === 'softKey' && event.activationCode === activationCode)
    .map((event) => event.keyCode);

test('Acceptance check 3: each entry of the selector shows that implement’s mask and soft keys', async ({
  session,
}) => {
  const { page } = session;
  await session.openApp('/run');
  await page.getByRole('tab', { name: 'VT' }).click();

  for (const [label, otherLabel] of [
    ['Spreader', 'Sprayer'],
    ['Sprayer', 'Spreader'],
  ]) {
    await selectImplement(page, label);
    const findTitle = (text) => page.getByTestId('mask').getByRole('img', { name: text });
    await expect(findTitle(label)).toBeVisible();
    await expect(findTitle(otherLabel)).toHaveCount(0);

    await page.getByTestId('soft-keys').getByRole('button').first().click();
    const implement = session.simulator.getImplement(label.toLowerCase());
    await expect.poll(() => listKeyCodes(implement, ActivationCode.RELEASED)).toHaveLength(1);
  }
});

test('an alarm covers another screen, leaves Stop usable, and ends with Acknowledge', async ({
  session,
}) => {
  const { page } = session;
  await session.openApp('/terminal', SPRAYER_ONLY);
  await selectImplement(page, 'Sprayer');
  await page.getByRole('tab', { name: 'Tasks' }).click();
  const sprayer = session.simulator.getImplement('sprayer');
  const overlay = page.getByRole('alertdialog');

  sprayer.raiseAlarm('high');
  await expect(overlay.getByText('Urgent alarm')).toBeVisible();
  await overlay.getByRole('button', { name: 'Stop' }).hover();
  await page.mouse.down();
  await expect
    .poll(() => session.callServices(({ bus }) => bus.store.getState().isStopActive))
    .toBe(true);
  await page.mouse.up();

  await overlay.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(overlay).toBeHidden();
  await expect.poll(() => listKeyCodes(sprayer, ActivationCode.PRESSED)).toEqual([0]);
});

test('a held soft key repeats until the finger slides off it', async ({ session }) => {
  const { page } = session;
  await session.openApp('/terminal', SPRAYER_ONLY);
  await selectImplement(page, 'Sprayer');
  const sprayer = session.simulator.getImplement('sprayer');

  await page.getByTestId('soft-keys').getByRole('button').nth(1).hover();
  await page.mouse.down();
  await expect.poll(() => listKeyCodes(sprayer, ActivationCode.HELD).length).toBeGreaterThan(1);
  await page.mouse.move(300, 200);
  await expect.poll(() => listKeyCodes(sprayer, ActivationCode.ABORTED)).toHaveLength(1);
});

for (const [name, viewport] of Object.entries({
  'a phone in portrait': VIEWPORTS.portrait,
  'a 4:3 tablet': { width: 1024, height: 768 },
})) {
  test(`notices leave Stop and the master switch free on ${name}`, async ({ session }) => {
    const { page } = session;
    await session.openApp('/terminal', SPRAYER_ONLY);
    await selectImplement(page, 'Sprayer');
    await page.setViewportSize(viewport);
    async function expectControlsBelowNotices(parent) {
      for (const control of [
        parent.getByRole('button', { name: 'Stop' }),
        parent.getByRole('switch', { name: 'Master switch' }),
      ]) {
        await control.click({ trial: true });
        await expect
          .poll(async () => (await control.boundingBox()).y)
          .toBeGreaterThan(viewport.height / 2);
      }
    }

    await session.callServices(({ notices }) =>
      notices.showNotice({ code: 'virtualTerminal.unnamedImplementLost', tone: 'warning' }),
    );
    await expectControlsBelowNotices(page.getByTestId('terminal-frame'));
    session.simulator.getImplement('sprayer').raiseAlarm('high');
    await expectControlsBelowNotices(page.getByRole('alertdialog'));
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('Stop works while another finger holds a soft key', async ({ session }) => {
    const { page } = session;
    await session.openApp('/terminal', SPRAYER_ONLY);
    await selectImplement(page, 'Sprayer');
    const sprayer = session.simulator.getImplement('sprayer');
    await session.callServices(({ bus }) =>
      bus.events.on('stop', () => (globalThis.hasStopped = true)),
    );
    const devTools = await page.context().newCDPSession(page);
    const touchPoints = [];
    async function addFinger(control) {
      const { x, y, width, height } = await control.boundingBox();
      touchPoints.push({ id: touchPoints.length, x: x + width / 2, y: y + height / 2 });
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    }

    await addFinger(page.getByTestId('soft-keys').getByRole('button').nth(1));
    await expect.poll(() => listKeyCodes(sprayer, ActivationCode.PRESSED)).toHaveLength(1);
    await addFinger(page.getByRole('button', { name: 'Stop' }));

    await expect.poll(() => page.evaluate(() => globalThis.hasStopped)).toBe(true);
    await expect.poll(() => listKeyCodes(sprayer, ActivationCode.ABORTED)).toHaveLength(1);
  });
});
