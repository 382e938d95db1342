import { createLicenseRecord, generateTestKeys } from '@drawbar/testing/licenseFixtures';
import fc from 'fast-check';
import { createHmac } from 'node:crypto';
import { verifyLicenseToken } from './verifyLicenseToken';

const { privateKey, publicKey } = generateTestKeys();
const issuedAt = new Date('2027-04-01T08:00:00Z');
const expiresAt = new Date('2028-04-01T08:00:00Z');

const encodeSegment = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

let signedToken;
beforeAll(async () => {
  ({ signedToken } = await createLicenseRecord({ privateKey, userId: 'u1', issuedAt, expiresAt }));
});

test("returns the claims of a token from the server's signer", () => {
  expect(verifyLicenseToken(signedToken, publicKey)).toEqual({
    userId: 'u1',
    gatewaySerial: 'DB-DEMO-0001',
    issuedAtMs: issuedAt.getTime(),
    expiresAtMs: expiresAt.getTime(),
  });
});

test('rejects a token whose expiry was edited', () => {
  const [header, payload, signature] = signedToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url'));
  const editedPayload = encodeSegment({ ...claims, exp: claims.exp + 1 });
  expect(verifyLicenseToken(`${header}.${editedPayload}.${signature}`, publicKey)).toBeNull();
});

test('rejects a token signed with another key', () => {
  expect(verifyLicenseToken(signedToken, generateTestKeys().publicKey)).toBeNull();
});

test.each([
  ['no signature', () => ''],
  ['the original signature', () => signedToken.split('.')[2]],
])('rejects alg "none" with %s', (description, getSignature) => {
  const token = `${encodeSegment({ alg: 'none' })}.${signedToken.split('.')[1]}.${getSignature()}`;
  expect(verifyLicenseToken(token, publicKey)).toBeNull();
});

test('rejects an HMAC that is keyed with the public key', () => {
  const message = `${encodeSegment({ alg: 'HS512' })}.${signedToken.split('.')[1]}`;
  const signature = createHmac('sha512', publicKey).update(message).digest('base64url');
  expect(verifyLicenseToken(`${message}.${signature}`, publicKey)).toBeNull();
});

test('rejects every token when the build has no public key', () => {
  expect(verifyLicenseToken(signedToken, undefined)).toBeNull();
});

test('returns null for an arbitrary value or signature instead of throwing', () => {
  const arbitraryToken = fc
    .uint8Array({ minLength: 64, maxLength: 64 })
    .map((bytes) => `e30.e30.${Buffer.from(bytes).toString('base64url')}`);
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.constant(null), arbitraryToken), (token) => {
      expect(verifyLicenseToken(token, publicKey)).toBeNull();
    }),
    { seed: 1 },
  );
});
