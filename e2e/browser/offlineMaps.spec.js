import { chooseAreaField, setNetworkState } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';

const listLoadedImageUris = (page) =>
  page
    .getByTestId('imagery-tile')
    .locator('img')
    .evaluateAll((images) =>
      images.filter((image) => image.naturalWidth > 0).map(({ src }) => src),
    );

test('Acceptance check 12: Run shows a downloaded area in flight mode', async ({
  page,
  session,
}) => {
  await session.openApp('/settings/maps');
  await page.getByRole('button', { name: 'Download an area' }).click();
  await chooseAreaField(page);
  await page.getByRole('radio', { name: '17' }).click();
  await expect(page.getByText(/^About \d+ MB$/)).toBeVisible();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: 60_000 });

  await page.route(`${session.server.tileUrl}/**`, (route) => route.abort('internetdisconnected'));
  session.simulator.gateway.setReachable(false);
  await session.restartApp('/run');
  await setNetworkState(session, { isInternetReachable: false, isWifiConnected: false });

  await expect
    .poll(() => listLoadedImageUris(page))
    .toContainEqual(expect.stringMatching(/^blob:/));
  await expect(page.getByText(/Google Maps/)).toBeVisible();
});
