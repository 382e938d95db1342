const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses typed text with a decimal point or comma; returns null when it is not one number. */
export function parseDecimal(text) {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}
