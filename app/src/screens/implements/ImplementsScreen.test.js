import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { createStoreWithImplement, STORED_IMPLEMENT_ID } from '@drawbar/testing/storedImplement';
import { fireEvent, screen } from '@testing-library/react-native';

import { ImplementsScreen } from './ImplementsScreen';

const renderScreen = (services) =>
  renderWithServices(ImplementsScreen, { services, routeName: 'Implements' });

async function createServices(changes) {
  const services = await createTestServices({ keyValueStore: await createStoreWithImplement() });
  const { store, getImplement } = services.implementRegistry;
  store.setState({ implementList: [{ ...getImplement(STORED_IMPLEMENT_ID), ...changes }] });
  return services;
}

test('leads to Connect when there is no gateway and no implement', async () => {
  const { navigation } = renderScreen(await createTestServices());
  fireEvent.press(screen.getByRole('button', { name: 'Connect a gateway' }));
  expect(navigation.getCurrentRoute().name).toBe('Connect');
});

test('shows the name, state, width, section count and rate of an implement', async () => {
  renderScreen(await createServices());
  for (const text of ['Sprayer', 'Offline', '12 m', '150 l/ha'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 3 sections on')).toBeOnTheScreen();
});

test('opens the editor of an implement', async () => {
  const { navigation } = renderScreen(await createServices());
  fireEvent.press(screen.getByRole('button', { name: 'Edit geometry of Sprayer' }));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ImplementEditor',
    params: { implementId: STORED_IMPLEMENT_ID },
  });
});

test.each([
  [{ state: 'lost' }, /Check its plug/],
  [{ state: 'loading' }, /Waiting for the implement/],
  [{ state: 'error', errorCode: 'implements.tooManySections' }, /more than 64 sections/],
  [{ state: 'ready', isInManualMode: true }, /Switch to automatic/],
  [{ state: 'ready', isWidthEstimated: true }, /did not report its widths/],
])('explains %j', async (changes, expectedText) => {
  renderScreen(await createServices(changes));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
