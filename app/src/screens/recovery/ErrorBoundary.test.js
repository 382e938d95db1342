import { createLicenseFixture } from '@drawbar/testing/createLicenseFixture';
import { renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

function Content({ fault }) {
  if (fault.isPresent) throw new TypeError('undefined is not a function');
  return <Text>The app</Text>;
}

async function renderBoundary(fault) {
  const fixture = await createLicenseFixture();
  await fixture.joinGateway();
  fixture.services.control.setMasterOn(true);
  const GuardedContent = () => (
    <ErrorBoundary>
      <Content fault={fault} />
    </ErrorBoundary>
  );
  renderWithServices(GuardedContent, fixture);
  return fixture;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a render error switches the master off and shows the recovery screen', async () => {
  const { services } = await renderBoundary({ isPresent: true });
  expect(screen.getByText('All sections were commanded off')).toBeOnTheScreen();
  expect(services.control.store.getState().isMasterOn).toBe(false);
});

test('a fatal error outside React shows the recovery screen', async () => {
  const { adapters } = await renderBoundary({ isPresent: false });
  act(() =>
    adapters.errorSource.emit({ error: new Error('tick'), kind: 'exception', isFatal: true }),
  );
  expect(screen.getByText('Drawbar ran into a problem')).toBeOnTheScreen();
});

test('reopening renders the app again', async () => {
  const fault = { isPresent: true };
  await renderBoundary(fault);
  fault.isPresent = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Drawbar' }));
  expect(screen.getByText('The app')).toBeOnTheScreen();
});

test('Stop works on the recovery screen', async () => {
  const { services } = await renderBoundary({ isPresent: true });
  fireEvent(screen.getByRole('button', { name: 'Stop' }), 'pressIn');
  expect(services.bus.store.getState().isStopActive).toBe(true);
});
