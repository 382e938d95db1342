import { z } from 'zod';

/** Returns the serial in the form that licenses hold, whatever case the label or gateway uses. */
export const normalizeSerial = (serial) => serial.trim().toUpperCase();

/** The Cloud Functions deploy on their own and so repeat this rule. */
export const gatewaySerialSchema = z
  .string()
  .transform(normalizeSerial)
  .pipe(z.string().regex(/^[A-Z0-9][A-Z0-9._-]{2,39}$/, 'license:activation.invalidSerial'));
