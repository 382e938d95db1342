import { createTrustedClock } from '../../domain/license/createTrustedClock';
import { describeLicense } from '../../domain/license/describeLicense';
import { verifyLicenseToken } from '../../domain/license/verifyLicenseToken';
import {
  createLicenseRepository,
  createTrustedTimeRepository,
} from '../../storage/licenseRepository';

const TRUSTED_TIME_ID = 'current';

/**
 * Holds this device's licenses and the time that they are judged by. A change takes effect in
 * memory even if its write fails; the record store reports the failure to the operator.
 */
export function createLicenseRegistry({ recordStore, clock, config, onChange }) {
  const repository = createLicenseRepository(recordStore);
  const timeRepository = createTrustedTimeRepository(recordStore);
  const entryBySerial = new Map();
  let trustedClock = createTrustedClock(clock, null);

  const listEntries = () => [...entryBySerial.values()];
  const getLatestIssueMs = () =>
    Math.max(0, ...listEntries().map(({ claims }) => claims?.issuedAtMs ?? 0));

  const saveTime = () =>
    Promise.allSettled([
      timeRepository.put({ id: TRUSTED_TIME_ID, ...trustedClock.getSnapshot() }),
    ]);

  async function saveEntry(record, claims) {
    entryBySerial.set(record.id, { record, claims });
    onChange();
    await Promise.allSettled([repository.put(record), saveTime()]);
  }

  return {
    saveTime,
    hasSerial: (gatewaySerial) => entryBySerial.has(gatewaySerial),

    listLicenses() {
      const nowMs = trustedClock.getEpochMs();
      return listEntries().map((entry) => describeLicense(entry, nowMs));
    },

    async load() {
      for (const record of await repository.list()) {
        const claims = verifyLicenseToken(record.signedToken, config.licensePublicKey);
        const isAuthentic = claims?.gatewaySerial === record.id;
        entryBySerial.set(record.id, { record, claims: isAuthentic ? claims : null });
      }
      trustedClock = createTrustedClock(clock, await timeRepository.get(TRUSTED_TIME_ID));
      const latestIssueMs = getLatestIssueMs();
      if (trustedClock.getEpochMs() < latestIssueMs) trustedClock.synchronize(latestIssueMs);
    },

    applyLicenseResult(gatewaySerial, { claims, ...licenseResult }) {
      // Only a newer token sets the time, so a replayed response cannot turn it back.
      if (claims?.issuedAtMs > getLatestIssueMs()) trustedClock.synchronize(claims.issuedAtMs);
      const lastCheckedAt = new Date(claims?.issuedAtMs ?? trustedClock.getEpochMs()).toISOString();
      return saveEntry(
        { id: gatewaySerial, gatewaySerial, ...licenseResult, lastCheckedAt },
        claims,
      );
    },

    /** Discards the tokens of everyone but `userId`. The serials stay, for the next sign-in. */
    async retainTokensOf(userId) {
      for (const { record, claims } of listEntries()) {
        if (claims?.userId === userId || !record.signedToken) continue;
        await saveEntry({ ...record, status: 'missing', expiresAt: null, signedToken: null }, null);
      }
    },

    async removeLicense(gatewaySerial) {
      await repository.remove(gatewaySerial);
      entryBySerial.delete(gatewaySerial);
      onChange();
    },
  };
}
