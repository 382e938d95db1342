import {
  createLicenseFixture,
  TEST_ACCOUNT,
  TEST_SERIAL,
} from '@drawbar/testing/createLicenseFixture';
import { renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressButton, typeText } from '@drawbar/testing/userActions';
import { act, screen, within } from '@testing-library/react-native';
import { LicenseScreen } from './LicenseScreen';

const NEW_INSTALLATION = { license: null, user: null };

async function renderLicense(fixtureOptions, params) {
  const fixture = await createLicenseFixture(fixtureOptions);
  const { services } = fixture;
  return {
    ...fixture,
    ...renderWithServices(LicenseScreen, { services, routeName: 'License', params }),
  };
}

async function signIn({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('says "License required" when a locked screen led here', async () => {
  await renderLicense(NEW_INSTALLATION, { isLicenseRequired: true });
  expect(screen.getByText('License required')).toBeOnTheScreen();
});

test('marks an invalid e-mail and an empty password', async () => {
  await renderLicense(NEW_INSTALLATION);
  await signIn({ email: 'owner@', password: '' });
  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('shows progress, and after 15 s asks to check the connection', async () => {
  const { adapters, clock } = await renderLicense(NEW_INSTALLATION);
  adapters.authClient.signIn = () => new Promise(() => undefined);
  await signIn(TEST_ACCOUNT);
  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  await act(() => clock.advanceAsync(15_000, 1000));
  expect(screen.getByText('Cannot sign in, check the connection')).toBeOnTheScreen();
});

test('sends a reset link to the typed address', async () => {
  const { adapters } = await renderLicense(NEW_INSTALLATION);
  await typeText('E-mail', TEST_ACCOUNT.email);
  await pressButton('Forgot password?');
  await pressButton('Send link');
  expect(adapters.authClient.resetEmails).toEqual([TEST_ACCOUNT.email]);
});

test('leads from sign-in through activation to Connect', async () => {
  const { functions, navigation } = await renderLicense(NEW_INSTALLATION);
  await functions.replyWithGrant();
  await signIn(TEST_ACCOUNT);
  await typeText('Gateway serial number', TEST_SERIAL);
  await pressButton('Activate');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  await pressButton('Continue to Connect');
  expect(navigation.getCurrentRoute().name).toBe('Connect');
});

test('keeps the serial and explains a refused activation', async () => {
  const { functions } = await renderLicense({ license: null }, { gatewaySerial: 'DB-OTHER' });
  functions.replyWithRefusal('missing');
  await pressButton('Activate');
  expect(await screen.findByText(/no license available for DB-OTHER/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('DB-OTHER')).toBeOnTheScreen();
});

test('one online check unlocks a license that has passed the offline limit', async () => {
  const { functions, shiftWallClock } = await renderLicense();
  await act(() => shiftWallClock(31));
  expect(screen.getByText('Online check needed')).toBeOnTheScreen();
  await functions.replyWithGrant();
  await pressButton('Check now');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test("points to the device's date when a wrong year has locked the app", async () => {
  const { shiftWallClock } = await renderLicense();
  await act(() => shiftWallClock(365));
  expect(screen.getByText(/If the year is wrong/)).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  await renderLicense();
  await pressButton('Sign out');
  await pressButton('Sign out', within(screen.getByLabelText('Sign out?')));
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
