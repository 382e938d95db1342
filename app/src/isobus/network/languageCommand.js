import { NOT_AVAILABLE } from './frameData';

const DECIMAL_POINT = 0b0100_0000;
const TWELVE_HOUR_TIME = 0b0001_0000;
const RESERVED_BITS = 0b0000_1111;
const DateFormat = { DAY_MONTH_YEAR: 0, MONTH_DAY_YEAR: 3 };

/**
 * Two-bit fields: distance, area, volume, mass; then temperature, pressure, force and the unit
 * system. Volume, mass and the system use the US code, because the app's gallon is the US gallon.
 */
const UNIT_BYTES = { metric: [0, 0], imperial: [0b01_01_10_10, 0b01_01_01_10] };

/** Encodes the Language Command for a two-letter language and `metric` or `imperial` units. */
export function encodeLanguageCommand({ language, units }) {
  const isEnglish = language === 'en';
  const usesUsFormats = isEnglish && units === 'imperial';
  return Uint8Array.from([
    language.charCodeAt(0),
    language.charCodeAt(1),
    (isEnglish ? DECIMAL_POINT : 0) | (usesUsFormats ? TWELVE_HOUR_TIME : 0) | RESERVED_BITS,
    usesUsFormats ? DateFormat.MONTH_DAY_YEAR : DateFormat.DAY_MONTH_YEAR,
    ...UNIT_BYTES[units],
    NOT_AVAILABLE,
    NOT_AVAILABLE,
  ]);
}
