import { countBits } from './countBits';
import {
  CELLS_PER_TILE,
  CELLS_PER_TILE_SIDE,
  CELL_SIZE_PX,
  PIXELS_PER_CELL,
  WORDS_PER_MASK,
  WORDS_PER_ROW,
} from './coverageGrid';
import { decodeTile, decodeTileCells, encodeTile } from './tileCodec';

/** Pass counts saturate at this value, which bounds a tile's size. */
export const MAX_PASS_COUNT = 9;

const WORDS_PER_CELL_ROW = WORDS_PER_ROW * CELL_SIZE_PX;

function countCellPixels(mask, cellIndex) {
  const cellColumn = cellIndex % CELLS_PER_TILE_SIDE;
  const firstWordIndex = (cellIndex - cellColumn) * CELL_SIZE_PX + cellColumn;
  const endWordIndex = firstWordIndex + WORDS_PER_CELL_ROW;
  let pixelCount = 0;
  for (let wordIndex = firstWordIndex; wordIndex < endWordIndex; wordIndex += WORDS_PER_ROW) {
    const word = mask[wordIndex];
    if (word === -1) pixelCount += CELL_SIZE_PX;
    else if (word !== 0) pixelCount += countBits(word);
  }
  return pixelCount;
}

/**
 * The coverage of 8 × 8 cells. Mask n holds the pixels treated more than n times. A tile is
 * expanded (`masks` is set) only while it is in use; otherwise it is just its encoded string.
 */
export class CoverageTile {
  constructor({
    column,
    row,
    productCount,
    encoded = null,
    coveredPixelCount = 0,
    firstPixelCount = 0,
  }) {
    this.column = column;
    this.row = row;
    this.productCount = productCount;
    this.coveredPixelCount = coveredPixelCount;
    /** Pixels that no other layer of the task had covered; their sum is the task's area. */
    this.firstPixelCount = firstPixelCount;
    /** Null while the expanded form has changes that are not encoded yet. */
    this.encoded = encoded;
    this.masks = null;
    this.passCounts = null;
    this.rates = null;
    /** Per cell: 1 if it was painted since `passCounts` and `rates` were computed. */
    this.staleCells = null;
    /** Per stale cell and product: the sum of rates over all treatments of its pixels. */
    this.rateSums = null;
    this.isRecentlyUsed = false;
  }

  expand() {
    const { passCounts, rates, masks } = this.encoded
      ? decodeTile(this.encoded, this.productCount)
      : {
          passCounts: new Uint8Array(CELLS_PER_TILE),
          rates: new Float64Array(CELLS_PER_TILE * this.productCount),
          masks: [],
        };
    this.masks = masks.length > 0 ? masks : [new Int32Array(WORDS_PER_MASK)];
    this.passCounts = passCounts;
    this.rates = rates;
    this.staleCells = new Uint8Array(CELLS_PER_TILE);
    this.rateSums = new Float64Array(rates.length);
  }

  /** Drops the expanded form. The tile must have been encoded since its last change. */
  collapse() {
    this.masks = null;
    this.passCounts = null;
    this.rates = null;
    this.staleCells = null;
    this.rateSums = null;
  }

  /** Must be called before the first change to a cell that is not stale. */
  beginCellChange(cellIndex) {
    const hasRate = this.productCount > 0;
    const pixelCount = hasRate ? countCellPixels(this.masks[0], cellIndex) : 0;
    for (let index = cellIndex; index < this.rates.length; index += CELLS_PER_TILE) {
      this.rateSums[index] = this.rates[index] * pixelCount;
    }
    this.staleCells[cellIndex] = 1;
  }

  /** Records one more treatment of the `bits` of a word that the first mask already holds. */
  addRepeatedBits(wordIndex, bits) {
    let carryBits = bits;
    for (let depth = 1; carryBits !== 0 && depth < MAX_PASS_COUNT; depth += 1) {
      if (depth === this.masks.length) this.masks.push(new Int32Array(WORDS_PER_MASK));
      const mask = this.masks[depth];
      const previousWord = mask[wordIndex];
      mask[wordIndex] = previousWord | carryBits;
      carryBits &= previousWord;
    }
  }

  /** Returns `{passCounts, rates}` by cell index; `rates` has one block of cells per product. */
  readCells() {
    if (!this.masks) return decodeTileCells(this.encoded, this.productCount);
    for (let cellIndex = 0; cellIndex < CELLS_PER_TILE; cellIndex += 1) {
      if (this.staleCells[cellIndex]) this.updateCell(cellIndex);
    }
    return { passCounts: this.passCounts, rates: this.rates };
  }

  /** Returns `{passCounts, rates, masks}` without leaving a collapsed tile expanded. */
  readMasks() {
    if (!this.masks) return decodeTile(this.encoded, this.productCount);
    return { ...this.readCells(), masks: this.masks };
  }

  /** Returns the encoded form, and encodes the tile first if it has changed. */
  encode() {
    this.encoded ??= encodeTile(this.readMasks());
    return this.encoded;
  }

  updateCell(cellIndex) {
    const coveredPixelCount = countCellPixels(this.masks[0], cellIndex);
    let passCount = 0;
    let pixelCount = coveredPixelCount;
    while (pixelCount * 2 >= PIXELS_PER_CELL) {
      passCount += 1;
      pixelCount =
        passCount < this.masks.length ? countCellPixels(this.masks[passCount], cellIndex) : 0;
    }
    this.passCounts[cellIndex] = passCount;
    for (let index = cellIndex; index < this.rates.length; index += CELLS_PER_TILE) {
      this.rates[index] = this.rateSums[index] / coveredPixelCount;
    }
    this.staleCells[cellIndex] = 0;
  }
}
