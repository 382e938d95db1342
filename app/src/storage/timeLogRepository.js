import { z } from 'zod';

import { createRepository } from './createRepository';

const PART_INDEX_DIGITS = 6;
const UNITS_PER_DEGREE = 1e7;

const isStoredSample = (row) =>
  Array.isArray(row) &&
  row.slice(0, 3).every(Number.isFinite) &&
  Array.isArray(row[5]) &&
  Array.isArray(row[6]);

const timeLogPartSchema = z.object({
  id: z.string(),
  productIds: z.array(z.string()),
  implementIds: z.array(z.string()),
  /** `[epochMs, lat × 10⁷, lon × 10⁷, altM, fix, [target, actual] per product, '0110…' per implement]`. */
  rows: z.custom((rows) => Array.isArray(rows) && rows.every(isStoredSample)),
});

const roundHundredths = (value) => (value === null ? null : Math.round(value * 100) / 100);

function encodeSample(sample, productIds, implementIds) {
  return [
    sample.epochMs,
    Math.round(sample.lat * UNITS_PER_DEGREE),
    Math.round(sample.lon * UNITS_PER_DEGREE),
    roundHundredths(sample.altM),
    sample.fix,
    productIds.map((id) => {
      const { target = null, actual = null } = sample.rates[id] ?? {};
      return [roundHundredths(target), roundHundredths(actual)];
    }),
    implementIds.map((id) => sample.sectionStates[id] ?? ''),
  ];
}

function decodeSample(
  [epochMs, lat, lon, altM, fix, rates, sectionStates],
  { productIds, implementIds },
) {
  return {
    epochMs,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    altM,
    fix,
    rates: Object.fromEntries(
      rates.map(([target, actual], index) => [productIds[index], { target, actual }]),
    ),
    sectionStates: Object.fromEntries(
      sectionStates.map((states, index) => [implementIds[index], states]),
    ),
  };
}

const listKeys = (objects) => [...new Set(objects.flatMap(Object.keys))];

/**
 * Stores a task's as-applied log in numbered parts. A sample is `{epochMs, lat, lon, altM, fix,
 * rates: {[productId]: {target, actual}}, sectionStates: {[implementId]: '0110…'}}`.
 */
export function createTimeLogRepository({ recordStore }) {
  const parts = createRepository({
    recordStore,
    collection: 'timeLogParts',
    schema: timeLogPartSchema,
  });
  const listPartIds = async (taskId) => (await parts.listIds(`${taskId}/`)).sort();

  return {
    async getNextPartIndex(taskId) {
      const lastId = (await listPartIds(taskId)).pop();
      return lastId ? Number(lastId.slice(-PART_INDEX_DIGITS)) + 1 : 0;
    },

    savePart(taskId, partIndex, samples) {
      const productIds = listKeys(samples.map((sample) => sample.rates));
      const implementIds = listKeys(samples.map((sample) => sample.sectionStates));
      const rows = samples.map((sample) => encodeSample(sample, productIds, implementIds));
      const id = `${taskId}/${String(partIndex).padStart(PART_INDEX_DIGITS, '0')}`;
      return parts.put({ id, productIds, implementIds, rows });
    },

    async readSamples(taskId, slicer) {
      const samples = [];
      for (const id of await listPartIds(taskId)) {
        const part = await parts.get(id);
        part?.rows.forEach((row) => samples.push(decodeSample(row, part)));
        await slicer.yieldIfDue();
      }
      return samples;
    },

    removeTimeLog: (taskId) => parts.removeByPrefix(`${taskId}/`),
  };
}
