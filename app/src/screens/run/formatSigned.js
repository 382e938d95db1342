/** Formats `value` with a leading + or −; one that `formatMagnitude` rounds to zero has no sign. */
export function formatSigned(value, formatMagnitude) {
  const text = formatMagnitude(Math.abs(value));
  if (!/[1-9]/.test(text)) return text;
  return `${value < 0 ? '−' : '+'}${text}`;
}
