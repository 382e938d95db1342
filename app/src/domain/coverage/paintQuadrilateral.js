import { countBits } from './countBits';
import { CELLS_PER_TILE, TILE_SHIFT, TILE_SIZE_PX } from './coverageGrid';

const CORNER_COUNT = 4;

// Per pixel row of the quadrilateral: its first pixel column and the column after its last.
let spanStarts = new Int32Array(TILE_SIZE_PX);
let spanEnds = new Int32Array(TILE_SIZE_PX);

/**
 * Records one treatment of the pixels whose centres lie in a convex quadrilateral. Two
 * quadrilaterals that share an edge therefore neither overlap nor leave a gap.
 *
 * @param {TaskCoverage} coverage the task's coverage, which holds `layer`
 * @param {Float64Array} corners x and y of the four corners in order, in pixel coordinates
 * @param {Float64Array} rates the applied rate of each of `layer.productIds`
 */
export function paintQuadrilateral(coverage, layer, corners, rates) {
  const firstY = Math.ceil(Math.min(corners[1], corners[3], corners[5], corners[7]) - 0.5);
  const endY = Math.ceil(Math.max(corners[1], corners[3], corners[5], corners[7]) - 0.5);
  computeSpans(corners, firstY, endY - firstY);
  for (let bandY = firstY; bandY < endY;) {
    const bandEndY = Math.min(endY, (bandY | (TILE_SIZE_PX - 1)) + 1);
    paintTileRow(coverage, layer, rates, firstY, bandY, bandEndY);
    bandY = bandEndY;
  }
}

function computeSpans(corners, firstY, rowCount) {
  if (spanStarts.length < rowCount) {
    spanStarts = new Int32Array(rowCount * 2);
    spanEnds = new Int32Array(rowCount * 2);
  }
  const diagonalCrossProduct =
    (corners[4] - corners[0]) * (corners[7] - corners[3]) -
    (corners[5] - corners[1]) * (corners[6] - corners[2]);
  const isCounterclockwise = diagonalCrossProduct > 0;
  for (let index = 0; index < CORNER_COUNT; index += 1) {
    const from = index * 2;
    const to = ((index + 1) % CORNER_COUNT) * 2;
    const isUpward = corners[to + 1] > corners[from + 1];
    const columns = isUpward === isCounterclockwise ? spanEnds : spanStarts;
    // Walking every edge upwards gives the same columns to both quadrilaterals that share it.
    traceEdge(corners, isUpward ? from : to, isUpward ? to : from, firstY, columns);
  }
}

function traceEdge(corners, lower, upper, firstY, columns) {
  const lowerX = corners[lower];
  const lowerY = corners[lower + 1];
  const slope = (corners[upper] - lowerX) / (corners[upper + 1] - lowerY);
  const startY = Math.ceil(lowerY - 0.5);
  const endIndex = Math.ceil(corners[upper + 1] - 0.5) - firstY;
  let roundedX = lowerX + (startY + 0.5 - lowerY) * slope + 0.5;
  for (let index = startY - firstY; index < endIndex; index += 1) {
    columns[index] = roundedX;
    roundedX += slope;
  }
}

function paintTileRow(coverage, layer, rates, firstY, startY, endY) {
  const starts = spanStarts;
  const ends = spanEnds;
  let minX = Infinity;
  let maxX = -Infinity;
  for (let index = startY - firstY; index < endY - firstY; index += 1) {
    const startX = starts[index];
    const endX = ends[index];
    if (startX < endX) {
      if (startX < minX) minX = startX;
      if (endX > maxX) maxX = endX;
    }
  }
  if (minX > maxX) return;
  for (let column = minX >> TILE_SHIFT; column <= (maxX - 1) >> TILE_SHIFT; column += 1) {
    const tile = layer.getWritableTile(column, startY >> TILE_SHIFT);
    paintTile(layer, tile, listOtherMasks(coverage, layer, tile), rates, firstY, startY, endY);
  }
}

function listOtherMasks(coverage, layer, tile) {
  return coverage.layers
    .filter((otherLayer) => otherLayer !== layer)
    .map((otherLayer) => otherLayer.getCoveredMask(tile.column, tile.row))
    .filter((mask) => mask !== null);
}

function paintTile(layer, tile, otherMasks, rates, firstY, startY, endY) {
  const starts = spanStarts;
  const ends = spanEnds;
  const { staleCells, rateSums } = tile;
  const mask = tile.masks[0];
  const tileX = tile.column << TILE_SHIFT;
  const productCount = tile.productCount;
  const otherMaskCount = otherMasks.length;
  const cellStride = CELLS_PER_TILE;
  let coveredPixelCount = 0;
  let firstPixelCount = 0;
  for (let y = startY; y < endY; y += 1) {
    let x = starts[y - firstY] - tileX;
    let endX = ends[y - firstY] - tileX;
    if (x < 0) x = 0;
    if (endX > 256) endX = 256;
    while (x < endX) {
      const wordEndX = (x | 31) + 1;
      const pixelCount = (endX < wordEndX ? endX : wordEndX) - x;
      const bits = (-1 >>> (32 - pixelCount)) << (x & 31);
      const wordIndex = ((y & 255) << 3) | (x >> 5);
      const cellIndex = ((y & 224) >> 2) | (x >> 5);
      if (staleCells[cellIndex] === 0) tile.beginCellChange(cellIndex);
      for (let product = 0; product < productCount; product += 1) {
        rateSums[product * cellStride + cellIndex] += rates[product] * pixelCount;
      }
      const previousWord = mask[wordIndex];
      mask[wordIndex] = previousWord | bits;
      const newBits = bits & ~previousWord;
      const newPixelCount = newBits === bits ? pixelCount : countBits(newBits);
      if (newBits !== bits) tile.addRepeatedBits(wordIndex, bits & previousWord);
      let firstBits = newBits;
      for (let index = 0; index < otherMaskCount; index += 1)
        firstBits &= ~otherMasks[index][wordIndex];
      coveredPixelCount += newPixelCount;
      if (firstBits !== 0)
        firstPixelCount += firstBits === newBits ? newPixelCount : countBits(firstBits);
      x = wordEndX;
    }
  }
  layer.commitTileChange(tile, coveredPixelCount, firstPixelCount);
}
