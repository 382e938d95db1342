import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import { createRepository } from './createRepository';

const descriptorSchema = z.object({
  id: z.string(),
  clientName: z.string(),
  structureLabel: z.string(),
  extendedStructureLabel: z.string(),
  localizationLabel: z.string(),
  storedAt: z.string(),
  base64: z.base64(),
});

// A label may hold any byte, so the id uses its hexadecimal form.
const getDescriptorId = ({ clientName, structureLabel }) => `${clientName}/${structureLabel}`;

/** Creates the repository of device descriptor pools, by client NAME and structure label. */
export function createDeviceDescriptorRepository(recordStore) {
  const repository = createRepository({
    recordStore,
    collection: 'deviceDescriptors',
    schema: descriptorSchema,
  });
  return {
    async list() {
      const records = await repository.list();
      return records.map(({ id, base64, ...fields }) => ({
        ...fields,
        bytes: toByteArray(base64),
      }));
    },
    put: ({ bytes, ...fields }) =>
      repository.put({ ...fields, id: getDescriptorId(fields), base64: fromByteArray(bytes) }),
    remove: (descriptor) => repository.remove(getDescriptorId(descriptor)),
  };
}
