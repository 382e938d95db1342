import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';

import { readUnsigned } from '../../isobus/network/frameData';
import { MAX_IDENTITY_NUMBER } from '../../isobus/network/isoName';
import { createTerminalRepository } from '../../storage/terminalRepository';

/**
 * Creates the identity number of this installation, at its first use. It is random because two
 * terminals with one NAME would both command the same implement, and stored because implements
 * remember their servers by NAME.
 */
export function createTerminalIdentity({ recordStore, createId }) {
  const repository = createTerminalRepository(recordStore);
  let identityNumber = null;

  return {
    async load() {
      identityNumber = await repository.getIdentityNumber();
    },

    getIdentityNumber() {
      if (identityNumber === null) {
        identityNumber = readUnsigned(sha256(strToU8(createId())), 0, 3) & MAX_IDENTITY_NUMBER;
        // The record store reports a failed write to the operator.
        Promise.allSettled([repository.saveIdentityNumber(identityNumber)]);
      }
      return identityNumber;
    },
  };
}
