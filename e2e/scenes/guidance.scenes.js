import { clickButton } from '../support/buttonSteps';
import { driveDistance, openLineEditor } from '../support/guidanceSteps';

const createScene = (name, prepare, options) => ({
  name: `guidance-${name}`,
  path: '/guidance',
  prepare,
  options,
});

async function chooseField(page, name) {
  await page.getByRole('button', { name: /^Field: / }).click();
  await page.getByRole('radio', { name }).click();
}

async function markPointA(page, kindTitle) {
  await openLineEditor(page, kindTitle);
  await clickButton(page, 'Mark A');
}

export const scenes = [
  createScene('active', ({ page }) => clickButton(page, 'Nudge 5 cm right')),
  createScene(
    'curve',
    async ({ page }) => {
      await chooseField(page, /^Brook/);
      await clickButton(page, 'Follow Along the brook');
    },
    { isConnected: false },
  ),
  createScene('no-lines', (session) =>
    session.callServices(({ guidance }) =>
      Promise.all(guidance.store.getState().lines.map(({ id }) => guidance.deleteLine(id))),
    ),
  ),
  createScene('no-fields', undefined, { hasDemoFarm: false }),
  createScene('width', async ({ page }) => {
    await clickButton(page, 'Actions for Yard hedge');
    await clickButton(page, 'Pass width');
  }),
  createScene('editor-no-position', ({ page }) => openLineEditor(page, 'Straight AB line'), {
    isConnected: false,
  }),
  createScene('editor-point-b', ({ page }) => markPointA(page, 'Straight AB line')),
  createScene('editor-heading', ({ page }) => markPointA(page, 'A plus heading')),
  createScene('editor-recording', async ({ page, simulator }) => {
    await markPointA(page, 'AB curve');
    await driveDistance(simulator, 40, 2);
  }),
  createScene('editor-curve', async ({ page, simulator }) => {
    await markPointA(page, 'AB curve');
    await driveDistance(simulator, 40, 2);
    await clickButton(page, 'Mark B');
  }),
];
