import { z } from 'zod';

import { IMPLEMENT_LIMITS, MAX_LABEL_LENGTH } from '../domain/implements/implementLimits';
import { MOUNTINGS } from '../domain/implements/resolveImplement';
import { RATE_UNITS } from '../domain/units/units';
import { createRepository } from './createRepository';

const createRangeSchema = ({ min, max }) => z.number().min(min).max(max);
const offsetSchema = createRangeSchema(IMPLEMENT_LIMITS.offsetM);
const delaySchema = createRangeSchema(IMPLEMENT_LIMITS.delayS);

const editsSchema = z
  .strictObject({
    label: z.string().min(1).max(MAX_LABEL_LENGTH),
    mounting: z.enum(MOUNTINGS),
    hitchToAntenna: z.object({ x: offsetSchema, y: offsetSchema }),
    hitchToAxleM: createRangeSchema(IMPLEMENT_LIMITS.hitchToAxleM),
    offsetXM: offsetSchema,
    lateralOffsetM: offsetSchema,
    sectionWidthsM: z.array(createRangeSchema(IMPLEMENT_LIMITS.sectionWidthM)),
    onDelayS: delaySchema,
    offDelayS: delaySchema,
    overlapPct: createRangeSchema(IMPLEMENT_LIMITS.overlapPct),
    boundaryToleranceM: createRangeSchema(IMPLEMENT_LIMITS.boundaryToleranceM),
    defaultRates: z.record(z.string(), createRangeSchema(IMPLEMENT_LIMITS.rate).nullable()),
  })
  .partial();

const profileSchema = z.object({
  label: z.string(),
  mounting: z.enum(MOUNTINGS),
  hitchToAxleM: z.number().nullable(),
  isWidthEstimated: z.boolean(),
  onDelayS: z.number().nullable(),
  offDelayS: z.number().nullable(),
  booms: z.array(z.object({ label: z.string(), controlMethod: z.string().nullable() })),
  sections: z.array(
    z.object({ boomIndex: z.int(), widthM: z.number(), offsetM: z.number(), offsetXM: z.number() }),
  ),
  products: z.array(
    z.object({
      name: z.string(),
      unit: z.enum(RATE_UNITS),
      boomIndexes: z.array(z.int()),
      elementNumber: z.int(),
      setpointDdi: z.int(),
      actualDdi: z.int().nullable(),
      defaultRate: z.number().nullable(),
      latencyS: z.number().nullable(),
      offsetXM: z.number(),
    }),
  ),
});

const implementSchema = z.object({
  id: z.string(),
  virtualTerminal: z
    .object({ label: z.string().nullable(), objectPoolHash: z.string().nullable() })
    .nullable(),
  taskController: z
    .object({ clientName: z.string(), structureLabel: z.string(), profile: profileSchema })
    .nullable(),
  edits: editsSchema,
});

/** Creates the repository of every implement seen: what it reported and what the operator edited. */
export function createImplementRepository(recordStore) {
  return createRepository({ recordStore, collection: 'implements', schema: implementSchema });
}

/** Returns the record with valid `edits` merged in; a null value removes that edit. */
export function mergeImplementEdits(record, edits) {
  const entries = Object.entries({ ...record.edits, ...edits }).filter(
    ([, value]) => value !== null,
  );
  return { ...record, edits: editsSchema.parse(Object.fromEntries(entries)) };
}
