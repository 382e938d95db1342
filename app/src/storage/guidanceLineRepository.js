import { z } from 'zod';

import { createRepository } from './createRepository';
import { guidanceLineSchema } from './farmSchemas';

const SELECTION_ID = 'active';
const selectionSchema = z.object({ id: z.string(), lineId: z.string().nullable() });

export const createGuidanceLineRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'guidanceLines', schema: guidanceLineSchema });

/** Stores which guidance line is active. */
export function createActiveLineRepository(recordStore) {
  const repository = createRepository({
    recordStore,
    collection: 'guidanceSelection',
    schema: selectionSchema,
  });
  return {
    getActiveLineId: async () => (await repository.get(SELECTION_ID))?.lineId ?? null,
    saveActiveLineId: (lineId) => repository.put({ id: SELECTION_ID, lineId }),
  };
}
