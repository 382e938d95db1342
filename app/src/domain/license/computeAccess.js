import { countUsableDays } from './describeLicense';
import { normalizeSerial } from './gatewaySerial';

export const NO_ACCESS = { canUseApp: false, canUseRun: false, canUseVirtualTerminal: false };

/** Returns the usable license for `serial`. For a null serial, the longest-lasting one applies. */
export function findUsableLicense(licenses, serial) {
  const candidates = licenses.filter(
    (license) => license.isUsable && (!serial || license.gatewaySerial === normalizeSerial(serial)),
  );
  candidates.sort((first, second) => countUsableDays(second) - countUsableDays(first));
  return candidates[0] ?? null;
}

/**
 * Decides which screens are open. `session` is `{serial}` while the app is joined to a gateway
 * that was licensed when it was joined, and otherwise null. After a lapse Run stays open until
 * the work stops, and the VT until the session ends, so that the machine can be folded.
 */
export function computeAccess({ licenses, session, isWorking, previousAccess }) {
  const isLicensed = findUsableLicense(licenses, session?.serial) !== null;
  const canUseRun = isLicensed || (previousAccess.canUseRun && isWorking);
  return {
    canUseApp: canUseRun || licenses.some((license) => license.isUsable),
    canUseRun,
    canUseVirtualTerminal: canUseRun || session !== null,
  };
}
