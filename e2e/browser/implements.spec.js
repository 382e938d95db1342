import { createSprayerConfig } from '@drawbar/dev/simulator/implements/implementConfigs';

import { expect, test } from '../support/fixtures';

const CONNECTION_TIMEOUT_MS = 30_000;

test('an edited geometry is drawn while it is typed and survives a restart', async ({
  session,
}) => {
  const { page } = session;
  const implementList = [createSprayerConfig({ hasVirtualTerminal: false })];
  await session.openApp('/implements', { simulatorOptions: { implementList } });
  await page
    .getByRole('button', { name: 'Edit geometry of Sprayer' })
    .click({ timeout: CONNECTION_TIMEOUT_MS });

  await page.getByLabel('All sections').fill('2,5');
  await expect(page.getByRole('img', { name: /Scale drawing/ })).toContainText('20 m');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Sprayer saved')).toBeVisible();

  await session.restartApp('/implements');
  await expect(page.getByText('20 m', { exact: true })).toBeVisible();
});
