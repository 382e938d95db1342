import { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';
import { expect } from '@playwright/test';

export const getMasterSwitch = (page) => page.getByRole('switch', { name: 'Master switch' });
export const getSectionStatus = (page) => page.getByTestId('section-status');

/** Locates the section buttons of the implement `label` that show `state`, such as 'on'. */
export const getSections = (page, label, state) =>
  page.getByRole('button', { name: new RegExp(`^${label} section \\d+: ${state}$`) });

/** Waits until the app's Task Controller can command every simulated implement that has a client. */
export async function waitForReadyImplements({ page, simulator }) {
  const expectedCount = simulator
    .getState()
    .implementList.filter((item) => item.taskController).length;
  await page.waitForFunction(
    (count) =>
      globalThis.drawbar.implementRegistry.store
        .getState()
        .implementList.filter((item) => item.hasTaskController && item.state === 'ready').length ===
      count,
    expectedCount,
    { timeout: 60_000 },
  );
}

/** Starts the proposed task from Run, in two taps, and switches the master on. */
export async function startTaskFromRun(session) {
  const { page } = session;
  await waitForReadyImplements(session);
  await page.getByRole('button', { name: /^(Start|Resume) task$/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Start|Resume)$/ })
    .click();
  await expect(page.getByTestId('task-card')).toContainText('Running');
  await getMasterSwitch(page).click();
}

/** Stops the tractor at a point in farm coordinates, facing along the v axis. */
export function teleportTractor({ tractor }, farmPoint) {
  tractor.setSpeed(0);
  tractor.teleportTo({ ...convertToPosition(farmPoint), headingDeg: FARM_HEADING_DEG });
}

/** Drives through points in farm coordinates, and resolves when the tractor stops at the last. */
export function driveThrough({ tractor }, farmPoints, speedKmh) {
  return new Promise((resolve) => {
    tractor.events.once('routeFinished', resolve);
    tractor.driveTrack({ points: farmPoints.map(convertToPosition), speedKmh });
  });
}

/** Creates and activates a straight line of Home Field through two points in farm coordinates. */
export function activateStraightLine(session, farmPoints, widthM) {
  const points = farmPoints.map(convertToPosition).map(({ lat, lon }) => [lat, lon]);
  return session.callServices(
    async ({ fields, guidance }, line) => {
      const field = fields.store.getState().fields.find(({ name }) => name === 'Home Field');
      const { id } = await guidance.createLine({ ...line, fieldId: field.id });
      await guidance.activateLine(id);
    },
    { name: 'Test line', kind: 'straight', points, widthM },
  );
}
