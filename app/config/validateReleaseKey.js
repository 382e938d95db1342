const RELEASE_KEY_PATTERN = /^release:[\w-]{43}$/;
const KEY_GENERATION_HINT =
  'Generate one with functions/scripts/generateReleaseKey.js (docs/deployment.md).';

/** Returns `publicKey` if it is a release license key; throws if it is absent or any other key. */
function validateReleaseKey(publicKey) {
  if (!publicKey) throw new Error(`The license public key is not set. ${KEY_GENERATION_HINT}`);
  if (!RELEASE_KEY_PATTERN.test(publicKey)) {
    throw new Error(
      `The license public key does not match ${RELEASE_KEY_PATTERN}. ${KEY_GENERATION_HINT}`,
    );
  }
  return publicKey;
}

module.exports = { validateReleaseKey };
