const { getAuth } = require('firebase-admin/auth');

const {
  gatewaySerialSchema,
  getLicenseCollection,
  queryOwnedLicenses,
  readLicenses,
} = require('../src/licenses');

async function updateLicense(licenseId, changes) {
  const reference = getLicenseCollection().doc(licenseId);
  if (!(await reference.get()).exists) throw new Error(`license "${licenseId}" does not exist`);
  await reference.update(changes);
}

/** Creates an unbound license for the account with `email` and returns its id. */
async function grantLicense(email, expiresAt) {
  const { uid } = await getAuth().getUserByEmail(email);
  const license = { ownerId: uid, gatewaySerial: null, expiresAt, isRevoked: false };
  const reference = await getLicenseCollection().add(license);
  return reference.id;
}

/** Lists the licenses of the account with `email`. */
async function listLicenses(email) {
  const { uid } = await getAuth().getUserByEmail(email);
  return readLicenses(await queryOwnedLicenses(uid).get());
}

/** Sets a new expiry, and reinstates the license if it was revoked. */
function renewLicense(licenseId, expiresAt) {
  return updateLicense(licenseId, { expiresAt, isRevoked: false });
}

/** Makes every later check of the license fail. */
function revokeLicense(licenseId) {
  return updateLicense(licenseId, { isRevoked: true });
}

/** Binds the license to `gatewaySerial`, or unbinds it if that is null. */
function moveLicense(licenseId, gatewaySerial) {
  return updateLicense(licenseId, {
    gatewaySerial: gatewaySerialSchema.nullable().parse(gatewaySerial),
  });
}

module.exports = { grantLicense, listLicenses, moveLicense, renewLicense, revokeLicense };
