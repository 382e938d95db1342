import { createRepository } from './createRepository';
import { guidanceLineSchema } from './farmSchemas';

export const createGuidanceLineRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'guidanceLines', schema: guidanceLineSchema });
