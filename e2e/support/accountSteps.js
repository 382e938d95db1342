import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';

/** Fills in and submits the sign-in form. */
export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Fills in and submits the activation form. */
export async function activateLicense(page, gatewaySerial) {
  await page.getByLabel('Gateway serial number').fill(gatewaySerial);
  await page.getByRole('button', { name: 'Activate', exact: true }).click();
}

/** Chooses a field in the offline area editor. */
export async function chooseAreaField(page, fieldName = HOME_FIELD.name) {
  await page.getByRole('combobox', { name: 'Area' }).click();
  await page.getByRole('radio', { name: fieldName }).click();
}

/** Changes what the network adapter reports, such as `{isWifiConnected: false}`. */
export function setNetworkState(session, changes) {
  return session.callServices(({ device }, state) => device.network.setState(state), changes);
}
