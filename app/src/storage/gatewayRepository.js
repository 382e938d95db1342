import { z } from 'zod';

import { createRepository } from './createRepository';

const LAST_GATEWAY_ID = 'last';

const schema = z.object({
  id: z.string(),
  gateway: z.object({
    host: z.string(),
    port: z.number().int(),
    serial: z.string().nullable(),
    firmware: z.string().nullable(),
    rssiDbm: z.number().nullable(),
    lastSeenAt: z.string(),
  }),
});

/** Creates the repository of the gateway that was connected last. */
export function createGatewayRepository(recordStore) {
  const repository = createRepository({ recordStore, collection: 'gateways', schema });
  return {
    getLastGateway: async () => (await repository.get(LAST_GATEWAY_ID))?.gateway ?? null,
    saveLastGateway: (gateway) => repository.put({ id: LAST_GATEWAY_ID, gateway }),
  };
}
