import { z } from 'zod';
import { createRepository } from './createRepository';

/** The `id` is the gateway serial, so the device keeps one license per serial. */
const licenseSchema = z.object({
  id: z.string(),
  gatewaySerial: z.string(),
  status: z.enum(['active', 'expired', 'missing']),
  expiresAt: z.iso.datetime().nullable(),
  signedToken: z.string().nullable(),
  lastCheckedAt: z.iso.datetime().nullable(),
});

const trustedTimeSchema = z.object({
  id: z.string(),
  trustedMs: z.number(),
  wallMs: z.number(),
  beforeYearStepMs: z.number().nullish(),
});

export const createLicenseRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'licenses', schema: licenseSchema });

export const createTrustedTimeRepository = (recordStore) =>
  createRepository({ recordStore, collection: 'trustedTime', schema: trustedTimeSchema });
