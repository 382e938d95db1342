import { z } from 'zod';
import { createRepository } from './createRepository';

export const MAX_AREA_NAME_LENGTH = 60;

const countSchema = z.number().int().nonnegative();

const offlineAreaSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_AREA_NAME_LENGTH),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  zoomMax: countSchema,
  sizeMb: z.number().nonnegative(),
  tileCount: countSchema,
  /** The tiles with a lower pyramid index are on disk, except those in `missingRanges`. */
  processedTileCount: countSchema,
  missingRanges: z.array(z.tuple([countSchema, countSchema])),
  attribution: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export const createOfflineAreaRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'offlineAreas', schema: offlineAreaSchema });
