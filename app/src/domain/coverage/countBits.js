/** Returns the number of set bits in a 32-bit word. */
export function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  const bytes = (nibbles + (nibbles >>> 4)) & 0x0f0f0f0f;
  return (bytes + (bytes >>> 8) + (bytes >>> 16) + (bytes >>> 24)) & 0x3f;
}
