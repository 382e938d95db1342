import { RASTER_SIZE } from '../../../domain/coverage/createCoverageRasterizer';

const PIXELS_PER_WORD = 4;
const WORDS_PER_ROW = RASTER_SIZE / PIXELS_PER_WORD;

const HATCH_PERIOD = 8;
const HATCH_STRIPE_WIDTH = 3;
const HATCH_GAP_INDEX = 3;
const LOW_BITS = 0b01010101;

/** Returns, by row and word within one period, the bits of the pixels between the stripes. */
function createGapMasks(slope) {
  return Uint8Array.from({ length: 2 * HATCH_PERIOD }, (_, index) => {
    const [row, firstColumn] = [index >> 1, (index & 1) * PIXELS_PER_WORD];
    let mask = 0;
    for (let column = firstColumn; column < firstColumn + PIXELS_PER_WORD; column++) {
      const phase = (HATCH_PERIOD + column + slope * row) % HATCH_PERIOD;
      mask = (mask << 2) | (phase < HATCH_STRIPE_WIDTH ? 0 : HATCH_GAP_INDEX);
    }
    return mask;
  });
}

/** The hatches that `packRaster` accepts: rising, falling and vertical stripes. */
export const HATCHES = [1, -1, 0].map(createGapMasks);

function packWord(pixels, firstIndex, bitDepth, maxColorIndex) {
  let packed = 0;
  for (let offset = 0; offset < PIXELS_PER_WORD; offset++) {
    packed = (packed << bitDepth) | Math.min(maxColorIndex, pixels[firstIndex + offset]);
  }
  return packed;
}

/**
 * Packs a coverage raster into PNG scanlines of 2 or 4 bits a pixel, in place of the `previous`
 * ones, and returns `{bitDepth, scanlines, hasChanged}`. Values beyond a palette of `colorCount`
 * (at most 16) take its last color. Coverage is mostly long runs, so pixels are read four at a
 * time and packed only when they differ from the four before. With one of HATCHES, for three
 * colors, the covered pixels between its stripes take a fourth.
 */
export function packRaster(pixels, colorCount, previous, hatch) {
  const bitDepth = colorCount <= 4 ? 2 : 4;
  const isTwoBytes = bitDepth === 4;
  const scanlines = previous ?? new Uint8Array(RASTER_SIZE * (1 + (RASTER_SIZE * bitDepth) / 8));
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / PIXELS_PER_WORD);
  let changedBits = 0;
  let previousWord = 0;
  let packed = 0;
  let offset = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    // Each row begins with a filter type of 0.
    if (wordIndex % WORDS_PER_ROW === 0) offset++;
    if (words[wordIndex] !== previousWord) {
      previousWord = words[wordIndex];
      packed = packWord(pixels, wordIndex * PIXELS_PER_WORD, bitDepth, colorCount - 1);
    }
    if (isTwoBytes) {
      changedBits |= scanlines[offset] ^ (packed >> 8);
      scanlines[offset++] = packed >> 8;
    }
    let byte = packed & 0xff;
    if (hatch && byte !== 0) {
      const coveredBits = ((byte | (byte >> 1)) & LOW_BITS) * HATCH_GAP_INDEX;
      const row = (wordIndex / WORDS_PER_ROW) & (HATCH_PERIOD - 1);
      byte |= coveredBits & hatch[2 * row + (wordIndex & 1)];
    }
    changedBits |= scanlines[offset] ^ byte;
    scanlines[offset++] = byte;
  }
  return { bitDepth, scanlines, hasChanged: changedBits !== 0 };
}
