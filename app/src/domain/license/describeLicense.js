import { millisecondsInDay } from 'date-fns/constants';
import { YEAR_STEP_MS } from './createTrustedClock';

export const OFFLINE_LIMIT_DAYS = 30;

const EXPIRY_WARNING_DAYS = 14;
const OFFLINE_WARNING_DAYS = 7;

const countDaysUntil = (endMs, nowMs) =>
  Math.max(0, Math.ceil((endMs - nowMs) / millisecondsInDay));

function describeRefusedLicense(record) {
  const isExpired = record.status === 'expired';
  return {
    gatewaySerial: record.gatewaySerial,
    status: isExpired ? 'expired' : 'missing',
    expiresAt: isExpired ? record.expiresAt : null,
    lastCheckedAt: record.lastCheckedAt,
    isUsable: false,
    isCheckRequired: false,
    isYearImplausible: false,
    daysUntilExpiry: 0,
    offlineDaysLeft: 0,
  };
}

/**
 * Describes a stored license at `nowMs`. Only `claims`, the verified content of its token, can
 * make it usable: the record's other properties are unsigned.
 */
export function describeLicense({ record, claims }, nowMs) {
  if (!claims) return describeRefusedLicense(record);
  const offlineLimitMs = claims.issuedAtMs + OFFLINE_LIMIT_DAYS * millisecondsInDay;
  const isActive = nowMs < claims.expiresAtMs;
  const isCheckRequired = isActive && nowMs > offlineLimitMs;
  return {
    gatewaySerial: claims.gatewaySerial,
    status: isActive ? 'active' : 'expired',
    expiresAt: new Date(claims.expiresAtMs).toISOString(),
    lastCheckedAt: new Date(claims.issuedAtMs).toISOString(),
    isUsable: isActive && !isCheckRequired,
    isCheckRequired,
    isYearImplausible: nowMs - claims.issuedAtMs >= YEAR_STEP_MS,
    daysUntilExpiry: countDaysUntil(claims.expiresAtMs, nowMs),
    offlineDaysLeft: countDaysUntil(offlineLimitMs, nowMs),
  };
}

/** Returns how many days a usable license keeps working if it is never checked again. */
export const countUsableDays = (license) =>
  Math.min(license.daysUntilExpiry, license.offlineDaysLeft);

/** Returns `{reason: 'expiry' | 'offline', dayCount}` for a usable license near its end, or null. */
export function findUpcomingExpiry({ daysUntilExpiry, offlineDaysLeft }) {
  if (offlineDaysLeft <= OFFLINE_WARNING_DAYS && offlineDaysLeft < daysUntilExpiry) {
    return { reason: 'offline', dayCount: offlineDaysLeft };
  }
  if (daysUntilExpiry <= EXPIRY_WARNING_DAYS) {
    return { reason: 'expiry', dayCount: daysUntilExpiry };
  }
  return null;
}
