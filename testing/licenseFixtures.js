import { createLicenseRepository } from '@drawbar/app/src/storage/licenseRepository';
import {
  derivePublicKey,
  generatePrivateKey,
  signLicenseToken,
} from '@drawbar/functions/src/licenseToken';
import { addDays } from 'date-fns';
import { createMemoryKeyValueStore, createMemoryRecordStore } from './memoryAdapters';

/** Generates `{privateKey, publicKey}` for one test run. */
export function generateTestKeys() {
  const privateKey = generatePrivateKey();
  return { privateKey, publicKey: derivePublicKey(privateKey, 'development') };
}

/** Creates the record that the app stores after an activation at `issuedAt`. */
export async function createLicenseRecord({
  privateKey,
  userId = 'demo-active',
  gatewaySerial = 'DB-DEMO-0001',
  issuedAt = new Date(),
  expiresAt = addDays(issuedAt, 365),
}) {
  return {
    id: gatewaySerial,
    gatewaySerial,
    status: 'active',
    expiresAt: expiresAt.toISOString(),
    signedToken: await signLicenseToken({ userId, gatewaySerial, issuedAt, expiresAt }, privateKey),
    lastCheckedAt: issuedAt.toISOString(),
  };
}

/** Returns the `[key, text]` pairs that make a key-value store hold `createLicenseRecord(options)`. */
export async function createLicenseEntries(options) {
  const keyValueStore = createMemoryKeyValueStore();
  const repository = createLicenseRepository(createMemoryRecordStore({ keyValueStore }));
  await repository.put(await createLicenseRecord(options));
  return [...keyValueStore.entries];
}

/** Gives memory adapters a license issued at their clock's time. Call before `createServices`. */
export async function installLicense(adapters, options = {}) {
  const { privateKey, publicKey } = options.keys ?? generateTestKeys();
  const issuedAt = new Date(adapters.clock.getEpochMs());
  adapters.config.licensePublicKey = publicKey;
  for (const [key, text] of await createLicenseEntries({ privateKey, issuedAt, ...options })) {
    await adapters.keyValueStore.setItem(key, text);
  }
}
