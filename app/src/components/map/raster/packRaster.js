import { RASTER_SIZE } from '../../../domain/coverage/createCoverageRasterizer';

const PIXELS_PER_WORD = 4;
const WORDS_PER_ROW = RASTER_SIZE / PIXELS_PER_WORD;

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
 * time and packed only when they differ from the four before.
 */
export function packRaster(pixels, colorCount, previous) {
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
    changedBits |= scanlines[offset] ^ (packed & 0xff);
    scanlines[offset++] = packed;
  }
  return { bitDepth, scanlines, hasChanged: changedBits !== 0 };
}
