const { writeFileSync } = require('node:fs');

const { derivePublicKey, generatePrivateKey } = require('../src/licenseToken');

const [privateKeyPath] = process.argv.slice(2);

try {
  if (!privateKeyPath) {
    throw new Error('Usage: node functions/scripts/generateReleaseKey.js PRIVATE_KEY_PATH');
  }
  const privateKey = generatePrivateKey();
  // "wx" never overwrites: a lost signing key invalidates the tokens of every installed app.
  writeFileSync(privateKeyPath, privateKey, { flag: 'wx', mode: 0o600 });
  console.log(derivePublicKey(privateKey, 'release'));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
