import { seedDemoFarm } from '@drawbar/dev/demoFarm/seedDemoFarm';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';

import { createPortableFieldFixture } from './createPortableFieldFixture';
import { installLicense } from './licenseFixtures';
import { createMemoryAdapters } from './memoryAdapters';

export { convertToPosition, FARM_HEADING_DEG } from '@drawbar/dev/demoFarm/farmLayout';
export { createSprayer, createSpreader, listBoxCorners } from './createPortableFieldFixture';

/** With no implement to wait for, the app has not claimed its addresses when the link is up. */
const ADDRESS_CLAIM_TIME_MS = 1000;

/** Signs a license for a new simulated clock, as JSON that a workload on Hermes can receive. */
export async function createFixtureLicense() {
  const adapters = createMemoryAdapters();
  await installLicense(adapters);
  return {
    publicKey: adapters.config.licensePublicKey,
    entries: [...adapters.keyValueStore.entries],
  };
}

/** Creates a licensed fixture; `createPortableFieldFixture` describes it and its options. */
export async function createFieldFixture(options) {
  return createPortableFieldFixture({ license: await createFixtureLicense(), ...options });
}

/** Creates a fixture as `npm run dev` starts: the demo farm, and both implements with their VTs. */
export async function createDemoFixture(options) {
  const implementList = [createSprayerConfig(), createSpreaderConfig()];
  const fixture = await createFieldFixture({ seedFarm: seedDemoFarm, implementList, ...options });
  await fixture.advance(ADDRESS_CLAIM_TIME_MS);
  return fixture;
}
