import { derivePublicKey, generatePrivateKey } from '@drawbar/functions/src/licenseToken';
import { validateReleaseKey } from './validateReleaseKey';

const privateKey = generatePrivateKey();

test('accepts a release key', () => {
  const publicKey = derivePublicKey(privateKey, 'release');
  expect(validateReleaseKey(publicKey)).toBe(publicKey);
});

test.each([
  ['no key', undefined],
  ['a development key', derivePublicKey(privateKey, 'development')],
  ['a private key', privateKey],
])('refuses %s', (description, key) => {
  expect(() => validateReleaseKey(key)).toThrow('The license public key');
});
