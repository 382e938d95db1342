import { installLicense } from '@drawbar/testing/licenseFixtures';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';

import { createPortableFieldRig } from './createPortableFieldRig';

export { createSprayer, createSpreader, listBoxCorners } from './createPortableFieldRig';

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
