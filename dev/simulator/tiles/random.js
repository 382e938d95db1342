/** Returns a generator of numbers in [0, 1) that depends only on the integers in `seeds` (Mulberry32). */
export function createRandom(...seeds) {
  let state = seeds.reduce(
    (hash, seed) => Math.imul(hash ^ (hash >>> 15) ^ seed, 0x2c1b3c6d),
    0x9e3779b9,
  );
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns a generator seeded by a point. */
export const createRandomAt = ([u, v]) => createRandom(Math.round(u * 10), Math.round(v * 10));

/** Returns one of `items`. */
export const pickItem = (random, items) => items[Math.floor(random() * items.length)];
