import fc from 'fast-check';

import { CELLS_PER_TILE, TILE_SIZE_PX, WORDS_PER_MASK, WORDS_PER_ROW } from './coverageGrid';
import { decodeTile, decodeTileCells, encodeTile } from './tileCodec';

const PROPERTY_OPTIONS = { seed: 11783, numRuns: 40 };

function createStripedMask(stripes) {
  const mask = new Int32Array(WORDS_PER_MASK);
  for (const { startX, width, slope } of stripes) {
    for (let y = 0; y < TILE_SIZE_PX; y += 1) {
      const firstX = Math.round(startX + (slope * y) / 10);
      for (let x = Math.max(0, firstX); x < Math.min(TILE_SIZE_PX, firstX + width); x += 1) {
        mask[y * WORDS_PER_ROW + (x >> 5)] |= 1 << (x & 31);
      }
    }
  }
  return mask;
}

const createTile = (overrides) => ({
  passCounts: new Uint8Array(CELLS_PER_TILE),
  rates: new Float64Array(CELLS_PER_TILE),
  masks: [],
  ...overrides,
});
const decodeMasks = (masks) => decodeTile(encodeTile(createTile({ masks })), 1).masks;

test('masks of slanted stripes decode to the same bits', () => {
  const stripe = fc.record({
    startX: fc.integer({ min: -100, max: 300 }),
    width: fc.integer({ min: 1, max: 120 }),
    slope: fc.integer({ min: -90, max: 90 }),
  });
  const property = fc.property(fc.array(stripe, { maxLength: 5 }), (stripes) => {
    const masks = [createStripedMask(stripes), createStripedMask(stripes.slice(1))];
    expect(decodeMasks(masks).map(String)).toEqual(masks.map(String));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a mask with an edge at every pixel decodes to the same bits', () => {
  const mask = Int32Array.from({ length: WORDS_PER_MASK }, (_, index) =>
    index % 24 < 8 ? 0x55555555 : Math.imul(index, 0x9e3779b1),
  );

  expect(decodeMasks([mask])).toEqual([mask]);
});

test('a wholly covered tile at one rate takes a few dozen characters', () => {
  const tile = {
    passCounts: new Uint8Array(CELLS_PER_TILE).fill(1),
    rates: new Float64Array(CELLS_PER_TILE).fill(150),
    masks: [new Int32Array(WORDS_PER_MASK).fill(-1)],
  };

  expect(encodeTile(tile).length).toBeLessThan(30);
});

test.each([0, 0.25, 6.6, 150, 85000, 3500000])('the round rate %d is stored exactly', (rate) => {
  const encoded = encodeTile(createTile({ rates: new Float64Array(CELLS_PER_TILE).fill(rate) }));

  expect(decodeTileCells(encoded, 1).rates[0]).toBe(rate);
});

test('any rates of two products are stored within 0.1%', () => {
  const length = 2 * CELLS_PER_TILE;
  const rateLists = fc.array(fc.integer({ min: 1, max: 5e6 }), {
    minLength: length,
    maxLength: length,
  });
  const property = fc.property(rateLists, (rates) => {
    const decoded = decodeTileCells(encodeTile(createTile({ rates })), 2).rates;
    return rates.every((rate, index) => Math.abs(decoded[index] / rate - 1) < 0.001);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
