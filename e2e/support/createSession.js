import { createGatewayRepository } from '@drawbar/app/src/storage/gatewayRepository';
import { getFunctionsEmulatorUrl, LOOPBACK_HOST } from '@drawbar/dev/firebase/emulatorSettings';
import { ensureDevelopmentKeys } from '@drawbar/dev/firebase/ensureDevelopmentKeys';
import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from '@drawbar/dev/firebase/testLogins';
import { startSimulatorServer } from '@drawbar/dev/simulator/server/startSimulatorServer';
import { createLicenseEntries } from '@drawbar/testing/licenseFixtures';
import { createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';

const LOAD_TIMEOUT_MS = 120_000;
const SIGNED_IN_USER = { id: TEST_LOGINS.active.userId, email: TEST_LOGINS.active.email };

async function createLastGatewayEntries(port) {
  const recordStore = createMemoryRecordStore();
  await createGatewayRepository(recordStore).saveLastGateway({
    host: LOOPBACK_HOST,
    port,
    serial: DEMO_GATEWAY_SERIAL,
    firmware: null,
    rssiDbm: null,
    lastSeenAt: new Date().toISOString(),
  });
  return [...recordStore.keyValueStore.entries];
}

/** The app keeps its stored license when a check gives no usable answer. */
const answerWithEmptyBody = (route) => route.fulfill({ json: {} });

/** Binds a page to a simulator of its own; e2e/README.md describes the options. */
export function createSession(page, previewUrl) {
  const session = {
    page,
    server: null,
    simulator: null,
    consoleProblems: [],

    async openApp(routePath, options = {}) {
      const {
        isConnected = true,
        license = {},
        usesEmulators = false,
        simulatorOptions,
        ...previewOptions
      } = options;
      session.server = await startSimulatorServer({
        host: LOOPBACK_HOST,
        gatewayPort: 0,
        controlPort: 0,
        tilePort: 0,
        ...simulatorOptions,
      });
      session.simulator = session.server.simulator;
      const { gatewayPort, tileUrl } = session.server;
      const { privateKey, publicKey } = ensureDevelopmentKeys();
      if (!usesEmulators) await page.route(`${getFunctionsEmulatorUrl()}/*`, answerWithEmptyBody);
      await page.addInitScript({ path: require.resolve('./pageInitScript') });
      await page.addInitScript(
        (values) => {
          globalThis.drawbarPreviewOptions = values;
        },
        {
          gatewayPort,
          tileSource: { kind: 'google', baseUrl: tileUrl, apiKey: 'development', headers: {} },
          licensePublicKey: publicKey,
          hasDemoFarm: true,
          memoryAuth: usesEmulators ? null : { user: license && SIGNED_IN_USER },
          ...previewOptions,
          initialEntries: [
            ...(license ? await createLicenseEntries({ privateKey, ...license }) : []),
            ...(license && isConnected ? await createLastGatewayEntries(gatewayPort) : []),
            ...(previewOptions.initialEntries ?? []),
          ],
        },
      );
      await session.restartApp(routePath);
    },

    /** Loads the app again at `routePath`, keeping its stored data. */
    async restartApp(routePath) {
      await page.goto(new URL(routePath, previewUrl).href, { timeout: LOAD_TIMEOUT_MS });
      await page.waitForFunction(() => globalThis.drawbar, null, { timeout: LOAD_TIMEOUT_MS });
    },

    /** Calls `callback(services, argument)` in the page. */
    async callServices(callback, argument) {
      const services = await page.evaluateHandle(() => globalThis.drawbar);
      return services.evaluate(callback, argument);
    },

    async close() {
      await page.close();
      await session.server?.close();
    },
  };

  page.on('pageerror', (error) => session.consoleProblems.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) session.consoleProblems.push(message.text());
  });
  return session;
}
