import { readConfig } from '@drawbar/app/src/adapters/readConfig';
import { createServices } from '@drawbar/app/src/services/createServices';
import { createMemoryAuthClient } from '@drawbar/testing/memoryAuthClient';
import { seedDemoFarm } from './demoFarm/seedDemoFarm';
import {
  EMULATOR_FIREBASE_CONFIG,
  getFunctionsEmulatorUrl,
  LOOPBACK_HOST,
} from './firebase/emulatorSettings';
import { TEST_LOGINS } from './firebase/testLogins';
import { DEVELOPMENT_PORTS } from './serviceAddresses';
import { createEmulatorAuthClient } from './standIns/createEmulatorAuthClient';

const FIRST_LAUNCH_KEY = 'development/initialized';
const host = process.env.EXPO_PUBLIC_DEVELOPMENT_HOST ?? LOOPBACK_HOST;

/** `npm run dev` sets the variables; a browser test overrides any option through the global. */
const options = {
  gatewayPort: DEVELOPMENT_PORTS.gateway,
  tileSource: {
    kind: 'google',
    baseUrl: `http://${host}:${DEVELOPMENT_PORTS.tiles}`,
    apiKey: 'development',
    headers: {},
  },
  functionsUrl: getFunctionsEmulatorUrl(host),
  licensePublicKey: process.env.EXPO_PUBLIC_LICENSE_PUBLIC_KEY,
  hasDemoFarm: process.env.EXPO_PUBLIC_START_EMPTY !== 'true',
  initialEntries: [],
  /** `{user}` replaces the Auth emulator with a client in memory. */
  memoryAuth: null,
  ...globalThis.drawbarPreviewOptions,
};

async function createPlatformAdapters() {
  // The other platform's modules do not resolve. Metro never loads them, and an export drops them.
  if (process.env.EXPO_OS === 'web') {
    const { createBrowserAdapters } = await import('./standIns/createBrowserAdapters');
    return createBrowserAdapters(options.hasDemoFarm ? 'demo' : 'empty');
  } else {
    const { createDeviceAdapters } = await import('@drawbar/app/src/adapters/createDeviceAdapters');
    return createDeviceAdapters();
  }
}

/** Creates the app's services against the simulator, the tile stand-in and the emulators. */
export async function createDevelopmentServices() {
  const { gatewayPort, tileSource, functionsUrl, licensePublicKey, memoryAuth } = options;
  const adapters = await createPlatformAdapters();
  const services = createServices({
    ...adapters,
    authClient: memoryAuth
      ? createMemoryAuthClient({ accounts: Object.values(TEST_LOGINS), ...memoryAuth })
      : createEmulatorAuthClient(host),
    listGatewayCandidates: async () => [{ host, port: gatewayPort }],
    config: {
      ...readConfig(),
      deviceUnits: 'metric',
      firebase: EMULATOR_FIREBASE_CONFIG,
      functionsUrl,
      licensePublicKey,
      tileSource,
    },
  });

  async function load() {
    const { keyValueStore } = adapters;
    const isFirstLaunch = (await keyValueStore.getItem(FIRST_LAUNCH_KEY)) === null;
    if (isFirstLaunch) {
      for (const [key, text] of options.initialEntries) await keyValueStore.setItem(key, text);
    }
    await services.load();
    if (isFirstLaunch && options.hasDemoFarm) await seedDemoFarm(services);
    await keyValueStore.setItem(FIRST_LAUNCH_KEY, 'true');
    // For the debugger's console and for browser tests.
    globalThis.drawbar = services;
  }

  return { ...services, load };
}
