const { getFirestore } = require('firebase-admin/firestore');
const { z } = require('zod');

const { HttpError } = require('./HttpError');

const gatewaySerialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9._-]{2,39}$/);

const licenseRequestSchema = z.object({ gatewaySerial: gatewaySerialSchema });

/** Returns the collection of `{ownerId, gatewaySerial, expiresAt, isRevoked}` documents. */
function getLicenseCollection() {
  return getFirestore().collection('licenses');
}

/** Returns the query for all licenses of one user. */
function queryOwnedLicenses(userId) {
  return getLicenseCollection().where('ownerId', '==', userId);
}

/** Converts a query snapshot to plain licenses, the latest expiry first. */
function readLicenses(snapshot) {
  return snapshot.docs
    .map((document) => {
      const { gatewaySerial, expiresAt, isRevoked } = document.data();
      return { id: document.id, gatewaySerial, expiresAt: expiresAt.toDate(), isRevoked };
    })
    .sort((first, second) => second.expiresAt - first.expiresAt);
}

function selectLicenses(licenses, gatewaySerial) {
  return licenses.filter(
    (license) => !license.isRevoked && license.gatewaySerial === gatewaySerial,
  );
}

function isCurrent(license) {
  return license.expiresAt.getTime() > Date.now();
}

function createRefusal(gatewaySerial, expiredLicense) {
  const status = expiredLicense ? 'expired' : 'missing';
  return new HttpError(403, 'licenseRefused', `license for ${gatewaySerial} is ${status}`, {
    status,
    expiresAt: expiredLicense?.expiresAt.toISOString() ?? null,
  });
}

/** Returns the user's current license for `gatewaySerial`, or throws a 403 HttpError. */
async function findBoundLicense(userId, gatewaySerial) {
  const licenses = readLicenses(await queryOwnedLicenses(userId).get());
  const boundLicenses = selectLicenses(licenses, gatewaySerial);
  const license = boundLicenses.find(isCurrent);
  if (!license) throw createRefusal(gatewaySerial, boundLicenses[0]);
  return license;
}

/**
 * Returns the user's current license for `gatewaySerial`, binding an unbound one if necessary.
 * Throws a 403 HttpError if the user has neither.
 */
function bindLicense(userId, gatewaySerial) {
  return getFirestore().runTransaction(async (transaction) => {
    const licenses = readLicenses(await transaction.get(queryOwnedLicenses(userId)));
    const candidates = [
      ...selectLicenses(licenses, gatewaySerial),
      ...selectLicenses(licenses, null),
    ];
    const license = candidates.find(isCurrent);
    if (!license) throw createRefusal(gatewaySerial, candidates[0]);
    if (license.gatewaySerial === null) {
      transaction.update(getLicenseCollection().doc(license.id), { gatewaySerial });
    }
    return license;
  });
}

module.exports = {
  bindLicense,
  findBoundLicense,
  gatewaySerialSchema,
  getLicenseCollection,
  licenseRequestSchema,
  queryOwnedLicenses,
  readLicenses,
};
