import { createServices } from '@drawbar/app/src/services/createServices';
import { millisecondsInDay } from 'date-fns/constants';
import { installLicense } from './licenseFixtures';
import { createMemoryAdapters } from './memoryAdapters';
import { createMemoryAuthClient } from './memoryAuthClient';
import { createMemoryFunctions } from './memoryFunctions';
import { createMemorySockets } from './memorySockets';
import { createSimulatedClock } from './simulatedClock';

export const TEST_ACCOUNT = { userId: 'demo-active', email: 'owner@farm.test', password: 'secret' };
export const TEST_USER = { id: TEST_ACCOUNT.userId, email: TEST_ACCOUNT.email };
export const TEST_SERIAL = 'DB-DEMO-0001';
export const GATEWAY_ADDRESS = { host: '127.0.0.1', port: 11783 };

/**
 * Runs the real services against functions and sockets in memory, offline until `setOnline`.
 * `license` is the options of the stored license, or null for none.
 */
export async function createLicenseFixture({ license = {}, user = TEST_USER, ...overrides } = {}) {
  const clock = createSimulatedClock();
  const functions = createMemoryFunctions(clock);
  const { sockets, createWebSocket, getLastSocket } = createMemorySockets();
  const adapters = createMemoryAdapters({
    clock,
    createWebSocket,
    fetch: functions.fetch,
    authClient: createMemoryAuthClient({ accounts: [TEST_ACCOUNT], user }),
    ...overrides,
    config: { licensePublicKey: functions.keys.publicKey, ...overrides.config },
  });
  if (license) await installLicense(adapters, { keys: functions.keys, ...license });

  const flushPendingWork = () => clock.advanceAsync(50);

  const fixture = {
    adapters,
    clock,
    functions,
    sockets,
    flushPendingWork,
    services: null,
    getState: () => fixture.services.license.store.getState(),

    async restartApp() {
      await flushPendingWork();
      fixture.services?.dispose();
      fixture.services = createServices(adapters);
      await fixture.services.load();
      await flushPendingWork();
    },

    /** Moves the wall clock and lets the app notice, as it does on returning to the foreground. */
    async shiftWallClock(dayCount) {
      clock.setEpochMs(clock.getEpochMs() + dayCount * millisecondsInDay);
      adapters.appState.emit('active');
      await flushPendingWork();
    },

    async setOnline(isInternetReachable = true) {
      adapters.network.setState({ isInternetReachable });
      await flushPendingWork();
    },

    /** Answers the newest socket as a gateway; `hello` overrides that frame, or null omits it. */
    answerAsGateway(hello = {}) {
      const socket = getLastSocket();
      const defaults = { serial: TEST_SERIAL, firmware: '2.4.0', protocolVersion: 1, rssiDbm: -50 };
      if (hello) socket.receiveJson({ type: 'hello', ...defaults, ...hello });
      if (socket.readyState === 1) socket.receiveJson({ type: 'gnss', fix: 'none' });
    },

    async joinGateway(hello) {
      const connection = fixture.services.license.connectGateway(GATEWAY_ADDRESS);
      fixture.answerAsGateway(hello);
      await connection;
      await flushPendingWork();
    },
  };
  await fixture.restartApp();
  return fixture;
}
