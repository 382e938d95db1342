import { seedDemoFarm } from '@drawbar/dev/demoFarm/seedDemoFarm';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';
import { installLicense } from '@drawbar/testing/licenseFixtures';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';

import { createPortableFieldRig } from './createPortableFieldRig';

export { createSprayer, createSpreader, listBoxCorners } from './createPortableFieldRig';

/** With no implement to wait for, the app has not claimed its addresses when the link is up. */
const ADDRESS_CLAIM_TIME_MS = 1000;

/** Signs a license for a new simulated clock, as JSON that a workload on Hermes can receive. */
export async function createRigLicense() {
  const adapters = createMemoryAdapters();
  await installLicense(adapters);
  return {
    publicKey: adapters.config.licensePublicKey,
    entries: [...adapters.keyValueStore.entries],
  };
}

/** Creates a licensed rig; `createPortableFieldRig` describes it and its options. */
export async function createFieldRig(options) {
  return createPortableFieldRig({ license: await createRigLicense(), ...options });
}

/** Creates a rig as `npm run dev` starts: the demo farm, and both implements with their VTs. */
export async function createDemoRig(options) {
  const implementList = [createSprayerConfig(), createSpreaderConfig()];
  const rig = await createFieldRig({ seedFarm: seedDemoFarm, implementList, ...options });
  await rig.advance(ADDRESS_CLAIM_TIME_MS);
  return rig;
}
