import { createTestServices } from '@drawbar/testing/renderWithServices';
import { pressButton } from '@drawbar/testing/userActions';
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

test.each([
  'Run',
  'VirtualTerminal',
  'Fields',
  'TaskEditor',
  'Connect',
  'OfflineMaps',
  'Diagnostics',
])('without a license, %s leads to License', async (routeName) => {
  await renderApp(routeName, { isLicensed: false });
  expect(await screen.findByText('License required')).toBeTruthy();
});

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

test('a dialog hides the screen beneath it from screen readers', async () => {
  await renderApp('Fields');
  await pressButton('Create');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['New field']);
});

describe('while the master switch is on', () => {
  async function renderWorkingApp() {
    const services = await renderApp('Tasks');
    act(() => services.control.store.setState({ isMasterOn: true }));
    return services;
  }

  test("a farm screen's header switches it off", async () => {
    const { control } = await renderWorkingApp();
    await pressButton('Master is on: switch off');
    expect(control.store.getState().isMasterOn).toBe(false);
  });

  test('Stop stays active for as long as it is held', async () => {
    const { control, bus } = await renderWorkingApp();
    fireEvent(screen.getByRole('button', { name: /stop/i }), 'pressIn');
    expect([control.store.getState().isMasterOn, bus.store.getState().isStopActive]).toEqual([
      false,
      true,
    ]);
  });
});
