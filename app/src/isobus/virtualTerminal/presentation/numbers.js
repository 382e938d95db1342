const LEADING_ZEROS_OPTION = 0x02;
const BLANK_ZERO_OPTION = 0x04;
const TRUNCATE_OPTION = 0x08;
const EXPONENTIAL_FORMAT = 1;
const MAX_DECIMAL_COUNT = 7;
const FLOAT32_DIGIT_COUNT = 9;
const RELIABLE_DOUBLE_DIGIT_COUNT = 15;

/**
 * Returns the shortest decimal that rounds to the float32 `scale`, which is what the maker typed.
 * A scale of 0.01 is stored as 0.00999999977, and would truncate 100 counts to 0.99.
 */
function restoreDecimalScale(scale) {
  for (let digitCount = 1; digitCount <= FLOAT32_DIGIT_COUNT; digitCount++) {
    const candidate = Number(scale.toPrecision(digitCount));
    if (Math.fround(candidate) === scale) return candidate;
  }
  return scale;
}

function reduceToDecimals(value, decimalCount, isTruncated) {
  const factor = 10 ** decimalCount;
  const shifted = Number((Math.abs(value) * factor).toPrecision(RELIABLE_DOUBLE_DIGIT_COUNT));
  const magnitude = (isTruncated ? Math.floor(shifted) : Math.round(shifted)) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

function formatExponential(value, decimalCount, isTruncated) {
  const [mantissa, exponent] = value.toExponential(RELIABLE_DOUBLE_DIGIT_COUNT - 1).split('e');
  const reduced = reduceToDecimals(Number(mantissa), decimalCount, isTruncated);
  const hasCarry = Math.abs(reduced) >= 10;
  const power = Number(exponent) + (hasCarry ? 1 : 0);
  const digits = (hasCarry ? reduced / 10 : reduced).toFixed(decimalCount);
  return `${digits}E${power < 0 ? '-' : '+'}${String(Math.abs(power)).padStart(2, '0')}`;
}

function padWithZeros(text, columnCount) {
  const sign = text.startsWith('-') ? '-' : '';
  return sign + text.slice(sign.length).padStart(columnCount - sign.length, '0');
}

/** Returns how many decimals an Input Number or Output Number object displays. */
export function getDecimalCount(object) {
  return Math.min(object.decimalCount, MAX_DECIMAL_COUNT);
}

/** Converts a raw value to the number that an Input Number or Output Number object stands for. */
export function convertToDisplayedValue(object, rawValue) {
  return (rawValue + object.offset) * restoreDecimalScale(object.scale);
}

/** Converts a displayed number to the nearest raw value. The result may be out of range. */
function convertToRawValue(object, displayedValue) {
  return Math.round(displayedValue / restoreDecimalScale(object.scale) - object.offset) + 0;
}

/** Returns the text of a number object. Leading zeros fill `columnCount` cells. */
export function formatNumber(object, rawValue, { columnCount = 0, decimalSeparator = '.' } = {}) {
  const value = convertToDisplayedValue(object, rawValue);
  if (!Number.isFinite(value)) return '';
  const decimalCount = getDecimalCount(object);
  const isTruncated = (object.options & TRUNCATE_OPTION) !== 0;
  const isExponential = object.format === EXPONENTIAL_FORMAT;
  const reduced = isExponential ? value : reduceToDecimals(value, decimalCount, isTruncated);
  if (reduced === 0 && object.options & BLANK_ZERO_OPTION) return '';
  const text = isExponential
    ? formatExponential(value, decimalCount, isTruncated)
    : reduced.toFixed(decimalCount);
  const padded = object.options & LEADING_ZEROS_OPTION ? padWithZeros(text, columnCount) : text;
  return padded.replace('.', decimalSeparator);
}

/** Formats a raw value for an editor: fixed notation, no padding, and zero is never blank. */
export function formatEditableNumber(object, rawValue, decimalSeparator) {
  const plainObject = { ...object, format: 0, options: object.options & TRUNCATE_OPTION };
  return formatNumber(plainObject, rawValue, { decimalSeparator });
}

/** Returns the raw limits of an Input Number, ordered by their displayed values. */
export function getRawLimits({ minValue, maxValue, scale }) {
  return scale < 0 ? [maxValue, minValue] : [minValue, maxValue];
}

/** Returns the raw value for a displayed number, or null if the Input Number does not allow it. */
export function validateNumberInput(object, displayedValue) {
  const rawValue = convertToRawValue(object, displayedValue);
  return rawValue >= object.minValue && rawValue <= object.maxValue ? rawValue : null;
}

/** Moves a raw value by one displayed digit up (`direction` 1) or down (-1), within the limits. */
export function stepRawValue(object, rawValue, direction) {
  const countsPerDigit = 10 ** -getDecimalCount(object) / Math.abs(object.scale);
  const step = Math.max(1, Math.round(countsPerDigit)) * direction * Math.sign(object.scale);
  return Math.min(object.maxValue, Math.max(object.minValue, rawValue + (step || 0)));
}
