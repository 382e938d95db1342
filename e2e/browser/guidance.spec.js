import { clickButton } from '../support/buttonSteps';
import { expect, test } from '../support/fixtures';
import { driveDistance, openLineEditor } from '../support/guidanceSteps';

test('a curve recorded while driving is still the active line after a restart', async ({
  session,
}) => {
  const { page } = session;
  await session.openApp('/guidance');
  await openLineEditor(page, 'AB curve');
  await clickButton(page, 'Mark A');
  await expect(page.getByRole('button', { name: 'Mark B' })).toBeDisabled();
  await driveDistance(session.simulator, 12, 5);
  await clickButton(page, 'Mark B');
  await clickButton(page, 'Save and follow');
  const activeLine = page.getByRole('group', { name: 'Active line' });
  await expect(activeLine).toContainText('AB curve 1');

  await session.restartApp('/guidance');
  await expect(activeLine).toContainText('AB curve 1');
  await expect(activeLine).toContainText('Pass0');
});

test('two taps on the map make a straight line without a gateway', async ({ session }) => {
  const { page } = session;
  await session.openApp('/guidance', { isConnected: false });
  await openLineEditor(page, 'Straight AB line');
  const map = page.getByTestId('field-map').last();
  await map.click({ position: { x: 150, y: 220 } });
  await expect(page.getByRole('button', { name: 'Mark B' })).toBeVisible();
  await map.click({ position: { x: 150, y: 80 } });
  await clickButton(page, 'Save and follow');
  await expect(page.getByRole('group', { name: 'Active line' })).toContainText('0.0°');
});
