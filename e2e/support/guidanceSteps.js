import { expect } from '@playwright/test';

import { clickButton } from './buttonSteps';

const DRIVE_TIMEOUT_MS = 30_000;

/** Opens the line editor from the Guidance screen; `kindTitle` is the entry in the dialog. */
export async function openLineEditor(page, kindTitle) {
  await clickButton(page, 'New line');
  await clickButton(page.getByRole('dialog'), kindTitle);
}

/** Drives `distanceM` with the wheels at `steeringDeg`, and stops. */
export async function driveDistance({ tractor }, distanceM, steeringDeg = 0) {
  const endOdometerM = tractor.getState().odometerM + distanceM;
  tractor.setSteering(steeringDeg);
  tractor.setSpeed(30);
  await expect
    .poll(() => tractor.getState().odometerM, { timeout: DRIVE_TIMEOUT_MS, intervals: [100] })
    .toBeGreaterThan(endOdometerM);
  tractor.setSpeed(0);
}
