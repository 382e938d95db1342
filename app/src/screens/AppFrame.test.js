import { createTestServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../components/AppProviders';
import { AppFrame } from './AppFrame';

async function renderApp(routeName, serviceOptions) {
  const services = await createTestServices(serviceOptions);
  render(
    <AppProviders services={services}>
      <AppFrame initialState={{ routes: [{ name: routeName }] }} />
    </AppProviders>,
  );
  await act(async () => undefined);
  return services;
}

test.each(['Run', 'VirtualTerminal', 'Fields', 'TaskEditor', 'Connect'])(
  'without a license, %s leads to License',
  async (routeName) => {
    await renderApp(routeName, { isLicensed: false });
    expect(await screen.findByText('License required')).toBeTruthy();
  },
);

test('Settings opens without a license', async () => {
  await renderApp('Settings', { isLicensed: false });
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeTruthy();
});

test('the landscape lock of Run ends when another screen opens', async () => {
  const { device } = await renderApp('Run');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Tasks' })));
  expect(device.orientation.calls).toEqual([['lockLandscape'], ['unlock']]);
});

test('a change of language reaches the open screen', async () => {
  const { settings } = await renderApp('Fields');
  await act(() => settings.updateSettings({ language: 'de' }));
  expect(screen.getByText('Noch keine Felder')).toBeTruthy();
});

test('a failed write is shown on any screen', async () => {
  const { device, settings } = await renderApp('Tasks');
  device.keyValueStore.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await act(() => Promise.allSettled([settings.updateSettings({ units: 'imperial' })]));
  expect(screen.getByText(/^Could not save/)).toBeTruthy();
});
