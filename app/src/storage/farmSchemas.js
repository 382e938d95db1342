import { z } from 'zod';
import { MAX_FIELD_NAME_LENGTH } from '../domain/fields/fieldNames';

const MIN_CLOSED_RING_LENGTH = 4;

const isNumberPair = (value) => Number.isFinite(value?.[0]) && Number.isFinite(value[1]);

// A schema per vertex is too slow on Hermes for boundaries with thousands of vertices.
const createPointListSchema = (minLength) =>
  z.custom(
    (points) => Array.isArray(points) && points.length >= minLength && points.every(isNumberPair),
  );

const polygonSchema = z.array(createPointListSchema(MIN_CLOSED_RING_LENGTH)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

export const boundingBoxSchema = z.array(z.number()).length(4);

export const timestampSchema = z.iso.datetime();

/** Where an imported record came from, so that an export can return it under its own id. */
export const originSchema = z.looseObject({ importId: z.string() });

export const fieldSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_FIELD_NAME_LENGTH),
  boundary: geometrySchema,
  areaHa: z.number().nonnegative(),
  bbox: boundingBoxSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  origin: originSchema.optional(),
});

export const guidanceLineSchema = z.object({
  id: z.string(),
  fieldId: z.string(),
  name: z.string().min(1),
  kind: z.enum(['straight', 'curve']),
  /** `[lat, lon]` pairs from A to B. */
  points: createPointListSchema(2),
  /** Null follows the working width of the implement in use. */
  widthM: z.number().positive().nullable(),
  /** Nudge, positive to the right of the direction from A to B. */
  nudgeM: z.number().default(0),
  createdAt: timestampSchema,
  origin: originSchema.optional(),
});
