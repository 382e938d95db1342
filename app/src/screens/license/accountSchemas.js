import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';
import { isValidSerial } from '../../domain/license/gatewaySerial';

const createEmailSchema = (t) =>
  z
    .string()
    .trim()
    .refine((email) => isEmail(email), t('signIn.invalidEmail'));

export const createSignInSchema = (t) =>
  z.object({ email: createEmailSchema(t), password: z.string().min(1, t('signIn.noPassword')) });

export const createPasswordResetSchema = (t) => z.object({ email: createEmailSchema(t) });

export const createActivationSchema = (t) =>
  z.object({ serial: z.string().refine(isValidSerial, t('activation.invalidSerial')) });
