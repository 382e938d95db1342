import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { derivePublicKey, generatePrivateKey } from '@drawbar/functions/src/licenseToken';

// The Functions emulator reads its secrets from this git-ignored file.
const SECRET_PATH = path.join(__dirname, '../../functions/.secret.local');

/** Returns this checkout's `{privateKey, publicKey}`, generating the pair on first use. */
export function ensureDevelopmentKeys() {
  if (!existsSync(SECRET_PATH)) {
    writeFileSync(SECRET_PATH, `LICENSE_SIGNING_KEY=${generatePrivateKey()}\n`, { mode: 0o600 });
  }
  const privateKey = parseEnv(readFileSync(SECRET_PATH, 'utf8')).LICENSE_SIGNING_KEY;
  return { privateKey, publicKey: derivePublicKey(privateKey, 'development') };
}
