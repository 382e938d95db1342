import { z } from 'zod';

import { createRepository } from './createRepository';

const IDENTITY_ID = 'identity';

const schema = z.object({ id: z.string(), identityNumber: z.int().nonnegative() });

/** Creates the repository of the identity number in this installation's ISO NAMEs. */
export function createTerminalRepository(recordStore) {
  const repository = createRepository({ recordStore, collection: 'terminal', schema });
  return {
    getIdentityNumber: async () => (await repository.get(IDENTITY_ID))?.identityNumber ?? null,
    saveIdentityNumber: (identityNumber) => repository.put({ id: IDENTITY_ID, identityNumber }),
  };
}
