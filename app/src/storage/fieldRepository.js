import { createRepository } from './createRepository';
import { fieldSchema } from './farmSchemas';

export const createFieldRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'fields', schema: fieldSchema });
