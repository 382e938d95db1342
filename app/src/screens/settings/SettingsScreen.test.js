import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressControl } from '@drawbar/testing/userActions';
import { screen } from '@testing-library/react-native';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const services = await createTestServices({ isLicensed: false });
  return { services, ...renderWithServices(SettingsScreen, { services, routeName: 'Settings' }) };
}

test.each([
  ['radio', 'Imperial', { units: 'imperial' }],
  ['radio', 'Night', { theme: 'night' }],
  ['radio', 'High', { smoothing: 'high' }],
  ['button', 'Increase look-ahead', { lookAheadS: 0.6 }],
])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
  const { services } = await renderSettings();
  await pressControl(role, name);
  expect(services.settings.store.getState()).toMatchObject(expectedSettings);
});

test('a language applies at once', async () => {
  await renderSettings();
  await pressControl('radio', 'Deutsch');
  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

test('says why the map has no imagery', async () => {
  await renderSettings();
  expect(screen.getByText(/built without an imagery source/)).toBeOnTheScreen();
});

test.each([
  ['Offline maps', 'OfflineMaps'],
  ['Diagnostics', 'Diagnostics'],
])('"%s" opens its screen', async (name, expectedRoute) => {
  const { navigation } = await renderSettings();
  await pressControl('button', name);
  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
