import { createLicenseFixture } from '@drawbar/testing/createLicenseFixture';
import { renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LicenseWarning } from './LicenseWarning';

test('a dismissed warning stays away until the next day', async () => {
  const { services, shiftWallClock } = await createLicenseFixture();
  await shiftWallClock(25);
  renderWithServices(LicenseWarning, { services });

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await act(() => shiftWallClock(0.1));
  expect(screen.queryByText(/Go online/)).toBeNull();

  await act(() => shiftWallClock(1));
  expect(screen.getByText('Go online within 4 days to keep the license')).toBeOnTheScreen();
});
