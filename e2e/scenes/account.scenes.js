import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from '@drawbar/dev/firebase/testLogins';
import { addDays } from 'date-fns';
import { activateLicense, setNetworkState, signIn } from '../support/accountSteps';
import { clickButton } from '../support/buttonSteps';

const NEW_INSTALLATION = { license: null };
const DISCONNECTED = { isConnected: false };
const FAILED_REQUEST_PATTERN = /Failed to load resource|WebSocket connection/;

const getDateInDays = (dayCount) => addDays(new Date(), dayCount);

async function searchAgain({ page, simulator }, changeGateway) {
  await page.getByText(DEMO_GATEWAY_SERIAL).waitFor();
  changeGateway(simulator.gateway);
  await clickButton(page, 'Search again');
}

const licenseScenes = [
  { name: 'license-sign-in', path: '/', options: NEW_INSTALLATION },
  { name: 'license-required', path: '/run', options: NEW_INSTALLATION },
  {
    name: 'license-sign-in-refused',
    path: '/',
    options: NEW_INSTALLATION,
    prepare: ({ page }) => signIn(page, { ...TEST_LOGINS.active, password: 'wrong-password' }),
  },
  {
    name: 'license-password-reset',
    path: '/',
    options: NEW_INSTALLATION,
    prepare: ({ page }) => clickButton(page, 'Forgot password?'),
  },
  {
    name: 'license-activation',
    path: '/',
    options: NEW_INSTALLATION,
    async prepare({ page }) {
      await signIn(page, TEST_LOGINS.active);
      await activateLicense(page, 'DB 1');
    },
  },
  { name: 'license-active', path: '/license', options: DISCONNECTED },
  {
    name: 'license-offline-warning',
    path: '/license',
    options: { license: { issuedAt: getDateInDays(-26) } },
  },
  {
    name: 'license-check-required',
    path: '/run',
    options: { license: { issuedAt: getDateInDays(-40) } },
  },
  {
    name: 'license-expired',
    path: '/license',
    options: { license: { issuedAt: getDateInDays(-12), expiresAt: getDateInDays(-2) } },
  },
  {
    name: 'license-wrong-year',
    path: '/license',
    options: { license: { issuedAt: getDateInDays(-370) } },
  },
  {
    name: 'license-locked-while-connected',
    path: '/license',
    async prepare(session) {
      await session.page.getByText('Active', { exact: true }).waitFor();
      await session.page.getByText('Continue to Connect').waitFor({ state: 'detached' });
      await session.callServices(({ license }) => license.signOut());
    },
  },
  {
    name: 'license-warning-on-run',
    path: '/run',
    isLandscapeOnly: true,
    options: { license: { expiresAt: getDateInDays(5) } },
  },
];

const connectScenes = [
  { name: 'connect-found', path: '/connect', options: DISCONNECTED },
  {
    name: 'connect-connected',
    path: '/connect',
    options: DISCONNECTED,
    async prepare(session) {
      await clickButton(session.page, `Connect to ${DEMO_GATEWAY_SERIAL}`);
      await session.page.getByRole('tab', { name: 'More' }).click();
      await session.page.getByLabel('Connect', { exact: true }).click();
    },
  },
  {
    name: 'connect-lost',
    path: '/run',
    async prepare({ page, simulator }) {
      await page.getByRole('tab', { name: 'More' }).click();
      await page.getByLabel('Connect', { exact: true }).click();
      await page.getByText('Strong signal').waitFor();
      simulator.gateway.setReachable(false);
      await page.getByText('Reconnecting…').first().waitFor();
    },
  },
  {
    name: 'connect-no-wifi',
    path: '/connect',
    options: DISCONNECTED,
    prepare: (session) => setNetworkState(session, { isWifiConnected: false }),
  },
  {
    name: 'connect-not-found',
    path: '/connect',
    options: DISCONNECTED,
    prepare: (session) => searchAgain(session, (gateway) => gateway.setReachable(false)),
  },
  {
    name: 'connect-version-mismatch',
    path: '/connect',
    options: DISCONNECTED,
    async prepare(session) {
      await searchAgain(session, (gateway) => gateway.setHello({ protocolVersion: 2 }));
      await clickButton(session.page, `Connect to ${DEMO_GATEWAY_SERIAL}`);
    },
  },
  {
    name: 'connect-not-licensed',
    path: '/connect',
    options: { ...DISCONNECTED, license: { gatewaySerial: 'DB-DEMO-0002' } },
    prepare: ({ page }) => clickButton(page, `Connect to ${DEMO_GATEWAY_SERIAL}`),
  },
];

const otherScenes = [
  { name: 'settings', path: '/settings' },
  {
    name: 'recovery',
    path: '/settings',
    prepare: (session) =>
      session.callServices(({ crashReports }) =>
        crashReports.reportError({ error: new TypeError('scene'), kind: 'render', isFatal: true }),
      ),
  },
];

export const scenes = [...licenseScenes, ...connectScenes, ...otherScenes].map((scene) => ({
  expectedConsolePattern: FAILED_REQUEST_PATTERN,
  ...scene,
}));
