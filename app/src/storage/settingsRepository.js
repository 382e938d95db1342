import { z } from 'zod';
import { createRepository } from './createRepository';

export const LANGUAGES = ['en', 'de', 'fr'];
export const MAX_LOOK_AHEAD_S = 10;

export const settingsSchema = z.object({
  id: z.string(),
  units: z.enum(['metric', 'imperial']),
  language: z.enum(LANGUAGES),
  smoothing: z.enum(['low', 'med', 'high']),
  lookAheadS: z.number().min(0).max(MAX_LOOK_AHEAD_S),
  theme: z.enum(['system', 'day', 'night']),
  /** How the operator last arranged the Run screen. */
  runView: z
    .object({
      layer: z.enum(['coverage', 'passCount', 'appliedRate', 'prescription']),
      subjectId: z.string().nullable(),
      zoom: z.number().nullable(),
      isHeadingUp: z.boolean(),
      isTerminalShown: z.boolean(),
    })
    .optional(),
});

export const createSettingsRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'settings', schema: settingsSchema });
