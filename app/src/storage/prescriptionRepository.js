import { z } from 'zod';

import { AppError } from '../domain/AppError';
import { summarizeRateMap } from '../domain/rateControl/summarizeRateMap';
import { RATE_UNITS } from '../domain/units/units';
import { createRepository } from './createRepository';
import { boundingBoxSchema, originSchema, timestampSchema } from './farmSchemas';
import { decodeRateMap, encodeRateMap } from './rateMapCodec';

const rateSchema = z.number().nonnegative();
const countSchema = z.number().int().positive();

const gridLayoutSchema = z.object({
  minLat: z.number(),
  minLon: z.number(),
  cellHeightDeg: z.number().positive(),
  cellWidthDeg: z.number().positive(),
  columnCount: countSchema,
  rowCount: countSchema,
});

const prescriptionSchema = z.object({
  id: z.string(),
  fieldId: z.string(),
  name: z.string().min(1),
  productName: z.string().nullable().default(null),
  productUnit: z.enum(RATE_UNITS),
  source: z.enum(['isoxml', 'shapefile', 'manual']),
  defaultRate: rateSchema.nullable().default(null),
  minRate: rateSchema,
  maxRate: rateSchema,
  zoneCount: countSchema,
  bbox: boundingBoxSchema,
  createdAt: timestampSchema,
  origin: originSchema.optional(),
  gridLayout: gridLayoutSchema.nullable(),
  partCount: countSchema,
  valueCount: countSchema,
});

const partSchema = z.object({
  id: z.string(),
  values: z.custom((values) => Array.isArray(values) && values.every(Number.isFinite)),
});

/** Stores each prescription as a small summary, written last, and the parts of its rate map. */
export function createPrescriptionRepository(recordStore) {
  const summaries = createRepository({
    recordStore,
    collection: 'prescriptions',
    schema: prescriptionSchema,
  });
  const parts = createRepository({ recordStore, collection: 'rateMapParts', schema: partSchema });

  return {
    list: summaries.list,

    /** Stores `prescription` with its `rateMap` and resolves to its summary. */
    async add({ rateMap, ...prescription }, slicer) {
      const statistics = await summarizeRateMap(rateMap, slicer);
      if (statistics.zoneCount === 0 || !(statistics.minRate >= 0)) {
        throw new AppError(
          'import.invalidRates',
          `rateMap has zoneCount=${statistics.zoneCount}, minRate=${statistics.minRate}`,
        );
      }
      let partCount = 0;
      let valueCount = 0;
      for (const values of encodeRateMap(rateMap)) {
        await parts.put({ id: `${prescription.id}/${partCount++}`, values });
        valueCount += values.length;
        await slicer.yieldIfDue();
      }
      const gridLayout = rateMap.grid ?? null;
      const summary = prescriptionSchema.parse({
        ...prescription,
        ...statistics,
        gridLayout,
        partCount,
        valueCount,
      });
      await summaries.put(summary);
      return summary;
    },

    async readRateMap({ id, gridLayout, partCount, valueCount }, slicer) {
      const values = new Float64Array(valueCount);
      let offset = 0;
      for (let partIndex = 0; partIndex < partCount; partIndex++) {
        const part = await parts.get(`${id}/${partIndex}`);
        if (!part)
          throw new AppError(
            'common.recordUnreadable',
            `Prescription id=${id} lacks partIndex=${partIndex}`,
          );
        values.set(part.values, offset);
        offset += part.values.length;
        await slicer.yieldIfDue();
      }
      return decodeRateMap(values, gridLayout, slicer);
    },

    async remove(id) {
      await summaries.remove(id);
      await parts.removeByPrefix(`${id}/`);
    },
  };
}
