const RELEASE_KEY_PATTERN = /^release:[\w-]{43}$/;
const REMEDY = 'Generate one with functions/scripts/generateReleaseKey.js (docs/deployment.md).';

/** Returns `publicKey` if it is a release license key; throws if it is absent or any other key. */
function validateReleaseKey(publicKey) {
  if (!publicKey) throw new Error(`The license public key is not set. ${REMEDY}`);
  if (!RELEASE_KEY_PATTERN.test(publicKey)) {
    throw new Error(`The license public key does not match ${RELEASE_KEY_PATTERN}. ${REMEDY}`);
  }
  return publicKey;
}

module.exports = { validateReleaseKey };
