import { mapColors } from '../../../theme/mapColors';

const TRANSPARENT = [0, 0, 0, 0];
const ZERO_RATE_INDEX = 1;
const FIRST_RATE_INDEX = 2;
const OVERLAP_BRIGHTNESS = 0.6;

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

export const PASS_COUNT_PALETTE = createPalette(mapColors.passCount);

/** Maps rates from `minRate` to `maxRate` to palette indexes; a rate of 0 has its own color. */
export function createRateScale({ minRate, maxRate }) {
  const classCount = mapColors.rateScale.length;

  function getColorIndex(rate) {
    if (rate === 0) return ZERO_RATE_INDEX;
    const fraction = maxRate > minRate ? (rate - minRate) / (maxRate - minRate) : 0.5;
    return (
      FIRST_RATE_INDEX + Math.max(0, Math.min(classCount - 1, Math.floor(fraction * classCount)))
    );
  }

  return { palette: createPalette([mapColors.zeroRate, ...mapColors.rateScale]), getColorIndex };
}
