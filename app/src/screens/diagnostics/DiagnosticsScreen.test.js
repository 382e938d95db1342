import { createMemorySockets } from '@drawbar/testing/memorySockets';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DiagnosticsScreen } from './DiagnosticsScreen';

const TRACTOR_ECU_CLAIM = { type: 'can', pgn: 60928, src: 240, dst: 255, data: '01002004008600a0' };

const renderScreen = (services) =>
  renderWithServices(DiagnosticsScreen, { services, routeName: 'Diagnostics' });

async function renderConnectedScreen() {
  const { createWebSocket, getLastSocket } = createMemorySockets();
  const services = await createTestServices({ createWebSocket });
  const connection = services.gateway.connect({ host: '127.0.0.1', port: 11783 });
  getLastSocket().receiveJson(TRACTOR_ECU_CLAIM);
  await connection;
  services.bus.network.reportProtocolError({ code: 'transferAborted', message: 'Reason 3' });
  await services.device.clock.advanceAsync(1000);
  renderScreen(services);
  return services;
}

test('leads to Connect before the first connection', async () => {
  const { navigation } = renderScreen(await createTestServices());
  fireEvent.press(screen.getByRole('button', { name: 'Connect a gateway' }));
  expect(navigation.getCurrentRoute().name).toBe('Connect');
});

test('names a device and its address', async () => {
  await renderConnectedScreen();
  expect(screen.getByText('Tractor ECU')).toBeOnTheScreen();
  expect(screen.getByText('Addr. 240')).toBeOnTheScreen();
});

test('lists protocol errors until they are cleared', async () => {
  await renderConnectedScreen();
  expect(screen.getByText('Transfer aborted')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(screen.getByText('No protocol errors')).toBeOnTheScreen();
});

test('offers the recording to the share sheet', async () => {
  const { device } = await renderConnectedScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share recording' })));
  expect(device.fileSharer.calls).toMatchObject([
    ['shareFile', { fileName: expect.stringMatching(/\.jsonl$/) }],
  ]);
});
