import { ed25519 } from '@noble/curves/ed25519.js';
import { toByteArray } from 'base64-js';
import { millisecondsInSecond } from 'date-fns/constants';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

const TOKEN_PATTERN = /^([\w-]+)\.([\w-]+)\.([\w-]{86})$/;
const PUBLIC_KEY_PATTERN = /^\w+:([\w-]{43})$/;

const headerSchema = z.object({ alg: z.literal('EdDSA') });
const claimsSchema = z
  .object({ sub: z.string(), gatewaySerial: z.string(), exp: z.number(), iat: z.number() })
  .transform(({ sub, gatewaySerial, exp, iat }) => ({
    userId: sub,
    gatewaySerial,
    expiresAtMs: exp * millisecondsInSecond,
    issuedAtMs: iat * millisecondsInSecond,
  }));

const decodeBase64Url = (text) => toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '='));
const decodeSegment = (text) => JSON.parse(strFromU8(decodeBase64Url(text)));

/**
 * Returns `{userId, gatewaySerial, expiresAtMs, issuedAtMs}` of an Ed25519 JWT, or null unless
 * `publicKey` (`PURPOSE:BASE64URL`) signed it. The header never selects the algorithm.
 */
export function verifyLicenseToken(signedToken, publicKey) {
  const [, header, payload, signature] = TOKEN_PATTERN.exec(signedToken) ?? [];
  const [, keyText] = PUBLIC_KEY_PATTERN.exec(publicKey) ?? [];
  if (!signature || !keyText) return null;
  const message = strToU8(`${header}.${payload}`);
  if (!ed25519.verify(decodeBase64Url(signature), message, decodeBase64Url(keyText))) return null;
  if (!headerSchema.safeParse(decodeSegment(header)).success) return null;
  return claimsSchema.safeParse(decodeSegment(payload)).data ?? null;
}
