const { createPrivateKey, createPublicKey, generateKeyPairSync } = require('node:crypto');
const { SignJWT } = require('jose');

const PRIVATE_KEY_ENCODING = { format: 'der', type: 'pkcs8' };

function decodePrivateKey(privateKey) {
  return createPrivateKey({ key: Buffer.from(privateKey, 'base64url'), ...PRIVATE_KEY_ENCODING });
}

/** Generates an Ed25519 private key as base64url PKCS #8, the format of LICENSE_SIGNING_KEY. */
function generatePrivateKey() {
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export(PRIVATE_KEY_ENCODING).toString('base64url');
}

/**
 * Returns the public key as `PURPOSE:BASE64URL`. The purpose, "release" or "development", lets a
 * release build refuse a development key that was generated on any machine.
 */
function derivePublicKey(privateKey, purpose) {
  const { x } = createPublicKey(decodePrivateKey(privateKey)).export({ format: 'jwk' });
  return `${purpose}:${x}`;
}

function convertToEpochSeconds(date) {
  return Math.floor(date.getTime() / 1000);
}

/** Signs the Ed25519 JWT that the app verifies offline. `expiresAt` and `issuedAt` are Dates. */
function signLicenseToken({ userId, gatewaySerial, expiresAt, issuedAt }, privateKey) {
  return new SignJWT({ gatewaySerial })
    .setProtectedHeader({ alg: 'EdDSA', typ: 'JWT' })
    .setSubject(userId)
    .setIssuedAt(convertToEpochSeconds(issuedAt))
    .setExpirationTime(convertToEpochSeconds(expiresAt))
    .sign(decodePrivateKey(privateKey));
}

module.exports = { derivePublicKey, generatePrivateKey, signLicenseToken };
