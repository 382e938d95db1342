import { z } from 'zod';

import { createRepository } from './createRepository';
import { originSchema, timestampSchema } from './farmSchemas';

const taskProductSchema = z.looseObject({
  /** Both ids are null for an imported product that is not assigned to an implement yet. */
  implementId: z.string().nullable(),
  productId: z.string().nullable(),
  name: z.string().nullable().default(null),
  unit: z.enum(['l/ha', 'kg/ha', 'seeds/ha']),
  prescriptionId: z.string().nullable().default(null),
  defaultRate: z.number().nonnegative().nullable().default(null),
  /** The applied amount that an imported file reports. */
  importedTotal: z.number().nonnegative().nullish(),
});

export const taskSchema = z.object({
  id: z.string(),
  fieldId: z.string(),
  name: z.string().nullable().default(null),
  implementIds: z.array(z.string()).default([]),
  status: z.enum(['planned', 'running', 'paused', 'done']).default('planned'),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable().default(null),
  endedAt: timestampSchema.nullable().default(null),
  areaCoveredHa: z.number().nonnegative().default(0),
  products: z.array(taskProductSchema).default([]),
  /** `applied` is in litres, kilograms or seeds, after the product's unit. */
  totals: z
    .array(z.object({ productId: z.string(), applied: z.number().nonnegative() }))
    .default([]),
  /** The times during which the task ran. The last one ends at the latest save while it runs. */
  periods: z.array(z.object({ startedAt: timestampSchema, endedAt: timestampSchema })).default([]),
  isDgpsConfirmed: z.boolean().default(false),
  origin: originSchema.optional(),
});

export const createTaskRepository = ({ recordStore }) =>
  createRepository({ recordStore, collection: 'tasks', schema: taskSchema });
