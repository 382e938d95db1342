import { z } from 'zod';
import { createRepository } from './createRepository';

const crashReportSchema = z.object({
  id: z.string(),
  kind: z.enum(['exception', 'rejection', 'render']),
  isFatal: z.boolean(),
  name: z.string(),
  message: z.string(),
  stack: z.string(),
  appVersion: z.string(),
  platform: z.string(),
  occurredAt: z.iso.datetime(),
});

export const createCrashReportRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'crashReports', schema: crashReportSchema });
