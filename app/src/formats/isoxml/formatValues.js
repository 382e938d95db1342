import { format } from 'date-fns/format';

export const MAX_NAME_LENGTH = 32;
const MAX_DECIMAL_COUNT = 9;
const LOCAL_TIME_PATTERN = "yyyy-MM-dd'T'HH:mm:ss.SSS";

/** Cuts `text` to the 32 characters that the schema allows, without those that XML cannot hold. */
export function formatName(text) {
  const printableText = (text ?? '').replace(/[\u0000-\u001f\ufffe\uffff]/g, ' ').trim();
  return Array.from(printableText).slice(0, MAX_NAME_LENGTH).join('') || null;
}

/** Formats a number with at most nine decimals and no exponent. */
export const formatDecimal = (value) => value.toFixed(MAX_DECIMAL_COUNT).replace(/\.?0+$/, '');

/** Formats a DDI as four hexadecimal digits. */
export const formatDdi = (ddi) => ddi.toString(16).toUpperCase().padStart(4, '0');

/** Formats local time, as the time log has it; version 4 adds the UTC offset. */
export function formatTime(timestamp, versionMajor) {
  return format(
    new Date(timestamp),
    versionMajor >= 4 ? `${LOCAL_TIME_PATTERN}xxx` : LOCAL_TIME_PATTERN,
  );
}
