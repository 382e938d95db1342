import { clamp } from '../../../domain/clamp';
import { mapColors } from '../../../theme/mapColors';

const TRANSPARENT = [0, 0, 0, 0];
const ZERO_RATE_INDEX = 1;
const FIRST_RATE_INDEX = 2;
const OVERLAP_BRIGHTNESS = 0.6;
const MAX_ALPHA = 255;
const HATCH_GAP_ALPHA = 40;

function parseHexColor(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns a PNG palette in which index 0 is transparent and the `#RRGGBB` colors follow. */
export function createPalette(colors) {
  return [TRANSPARENT, ...colors.map(parseHexColor)];
}

/** Returns the palette, indexed by pass count, that shows `color` and darkens it on overlaps. */
export function createCoveragePalette(color) {
  const rgb = parseHexColor(color);
  const overlapRgb = rgb.map((channel) => Math.round(channel * OVERLAP_BRIGHTNESS));
  return [TRANSPARENT, rgb, overlapRgb];
}

/** Extends the coverage palette by the faint color between the stripes of a hatch. */
export function createHatchedPalette(color) {
  return [...createCoveragePalette(color), [...parseHexColor(color), HATCH_GAP_ALPHA]];
}

/**
 * Multiplies each entry's alpha by `opacity`. A translucent image view would instead need an
 * offscreen buffer on every frame.
 */
export function applyOpacity(palette, opacity) {
  return palette.map(([red, green, blue, alpha = MAX_ALPHA]) => [
    red,
    green,
    blue,
    Math.round(alpha * opacity),
  ]);
}

export const PASS_COUNT_PALETTE = createPalette(mapColors.passCount);

/** Maps rates from `minRate` to `maxRate` to palette indexes; a rate of 0 has its own color. */
export function createRateScale({ minRate, maxRate }) {
  const classCount = mapColors.rateScale.length;

  function getColorIndex(rate) {
    if (rate === 0) return ZERO_RATE_INDEX;
    const fraction = maxRate > minRate ? (rate - minRate) / (maxRate - minRate) : 0.5;
    return FIRST_RATE_INDEX + clamp(Math.floor(fraction * classCount), 0, classCount - 1);
  }

  return { palette: createPalette([mapColors.zeroRate, ...mapColors.rateScale]), getColorIndex };
}
