import {
  CELLS_PER_TILE,
  CELLS_PER_TILE_SIDE,
  CELL_SHIFT,
  TILE_SHIFT,
  TILE_SIZE_PX,
  WORDS_PER_ROW,
} from './coverageGrid';

export const RASTER_SHIFT = 7;
export const RASTER_SIZE = 1 << RASTER_SHIFT;

/** Returns the class, from 1 to `classCount`, of each cell's rate of the scale's product. */
function classifyRates(rates, { productIndex, minRate, maxRate, classCount }) {
  const classes = new Uint8Array(CELLS_PER_TILE);
  for (let cellIndex = 0; cellIndex < CELLS_PER_TILE; cellIndex += 1) {
    const rate = rates[productIndex * CELLS_PER_TILE + cellIndex];
    const fraction = maxRate > minRate ? (rate - minRate) / (maxRate - minRate) : 0.5;
    classes[cellIndex] =
      1 + Math.max(0, Math.min(classCount - 1, Math.floor(fraction * classCount)));
  }
  return classes;
}

/**
 * Draws the part of `tile` that lies in `raster`, whose samples are 2^level mask pixels wide. A
 * sample is 0 where uncovered, else the rate class if `rateScale` is given, else the pass count.
 */
export function drawTile(raster, tile, rateScale) {
  const { level } = raster;
  const rasterSizePx = RASTER_SIZE << level;
  const offsetX = (tile.column << TILE_SHIFT) - raster.column * rasterSizePx;
  const offsetY = (tile.row << TILE_SHIFT) - raster.row * rasterSizePx;
  const area = {
    level,
    sampleCount: Math.min(RASTER_SIZE, TILE_SIZE_PX >> level),
    // The tile pixel under the first sample's centre, and that sample's index. Row 0 is north.
    firstX: Math.max(0, -offsetX) + ((1 << level) >> 1),
    firstY: Math.max(0, -offsetY) + ((1 << level) >> 1),
    firstIndex:
      (RASTER_SIZE - 1 - (Math.max(0, offsetY) >> level)) * RASTER_SIZE +
      (Math.max(0, offsetX) >> level),
  };
  const content = level < CELL_SHIFT ? tile.readMasks() : tile.readCells();
  const rateClasses = rateScale ? classifyRates(content.rates, rateScale) : null;
  if (level >= CELL_SHIFT) {
    drawCells(raster.pixels, area, content.passCounts, rateClasses);
    return;
  }
  const masks = rateClasses ? content.masks.slice(0, 1) : content.masks;
  masks.forEach((mask, depth) => drawMask(raster.pixels, area, mask, depth + 1, rateClasses));
}

function drawCells(
  pixels,
  { level, sampleCount, firstX, firstY, firstIndex },
  passCounts,
  rateClasses,
) {
  const values = rateClasses ?? passCounts;
  const cellStep = 1 << (level - CELL_SHIFT);
  for (let row = 0; row < sampleCount; row += 1) {
    const cellRow = (firstY >> CELL_SHIFT) + row * cellStep;
    let cellIndex = cellRow * CELLS_PER_TILE_SIDE + (firstX >> CELL_SHIFT);
    const startIndex = firstIndex - row * RASTER_SIZE;
    for (let index = startIndex; index < startIndex + sampleCount; index += 1) {
      if (passCounts[cellIndex] > 0) pixels[index] = values[cellIndex];
      cellIndex += cellStep;
    }
  }
}

/** Coverage only grows, so uncovered samples are left as they are. */
function drawMask(
  pixels,
  { level, sampleCount, firstX, firstY, firstIndex },
  mask,
  passCount,
  rateClasses,
) {
  const step = 1 << level;
  const samplesPerWord = 32 >> level;
  const wordCount = sampleCount / samplesPerWord;
  const firstWordColumn = firstX >> CELL_SHIFT;
  for (let row = 0; row < sampleCount; row += 1) {
    const y = firstY + row * step;
    const firstWordIndex = y * WORDS_PER_ROW + firstWordColumn;
    const firstCellIndex = (y >> CELL_SHIFT) * CELLS_PER_TILE_SIDE + firstWordColumn;
    const rowIndex = firstIndex - row * RASTER_SIZE;
    for (let wordOffset = 0; wordOffset < wordCount; wordOffset += 1) {
      const word = mask[firstWordIndex + wordOffset];
      if (word === 0) continue;
      const value = rateClasses ? rateClasses[firstCellIndex + wordOffset] : passCount;
      let index = rowIndex + wordOffset * samplesPerWord;
      if (word === -1) {
        pixels.fill(value, index, index + samplesPerWord);
        continue;
      }
      for (let bit = step >> 1; bit < 32; bit += step, index += 1) {
        if ((word >>> bit) & 1) pixels[index] = value;
      }
    }
  }
}
