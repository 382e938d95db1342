import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from '@drawbar/dev/firebase/testLogins';
import { activateLicense, signIn } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';

const NEW_INSTALLATION = { license: null, usesEmulators: true, hasDemoFarm: false };

test('Acceptance check 1: a fresh install is sent from Run to License', async ({
  page,
  session,
}) => {
  await session.openApp('/run', NEW_INSTALLATION);
  await expect(page.getByText('License required')).toBeVisible();
  await expect(page).toHaveURL(/\/license/);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('Acceptance check 2: choosing the gateway opens Run with a fix within 5 s', async ({
  page,
  session,
}) => {
  await session.openApp('/', NEW_INSTALLATION);
  await signIn(page, TEST_LOGINS.active);
  await activateLicense(page, DEMO_GATEWAY_SERIAL);
  await page.getByRole('button', { name: 'Continue to Connect' }).click();
  await page.getByRole('button', { name: `Connect to ${DEMO_GATEWAY_SERIAL}` }).click();
  await expect(page.getByText('RTK fixed')).toBeVisible({ timeout: 5000 });
  await expect(page).toHaveURL(/\/run/);

  await test.step('a restart with Firebase unreachable rejoins and reaches Run', async () => {
    await page.route(/identitytoolkit|securetoken|checkLicense/, (route) => route.abort());
    await session.restartApp('/');
    await expect(page.getByText('RTK fixed')).toBeVisible();
  });
});

test('a wrong password and an expired license are refused', async ({ page, session }) => {
  await session.openApp('/', NEW_INSTALLATION);
  await signIn(page, { ...TEST_LOGINS.expired, password: 'wrong-password' });
  await expect(page.getByText('The e-mail or password is wrong.')).toBeVisible();

  await signIn(page, TEST_LOGINS.expired);
  await activateLicense(page, DEMO_GATEWAY_SERIAL);
  await expect(page.getByText(/^Expired on/)).toBeVisible();

  await session.restartApp('/fields');
  await expect(page.getByText('License required')).toBeVisible();
  await expect(page.getByText(TEST_LOGINS.expired.email)).toBeVisible();
});
