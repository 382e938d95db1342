import { fromByteArray, toByteArray } from 'base64-js';

import { CELLS_PER_TILE, WORDS_PER_MASK } from './coverageGrid';
import { decodeMask, encodeMask } from './maskCodec';

/**
 * An encoded tile is Base64 of: the cells' pass counts, the cells' rates per product, the mask
 * count and the masks. The cell values come first so that overviews need not decode the masks.
 */
const MAX_RUN_LENGTH = 64;
const RUN_FLAG = 0x80;
/** A rate is a 13-bit mantissa and a 3-bit decimal exponent, so round rates stay exact. */
const MANTISSA_BITS = 13;
const MAX_MANTISSA = (1 << MANTISSA_BITS) - 1;
const MAX_EXPONENT = 7;
const RATE_DIVISOR = 1000;
const POWERS_OF_TEN = Array.from({ length: MAX_EXPONENT + 1 }, (_, exponent) => 10 ** exponent);

function encodeRate(rate) {
  let exponent = 0;
  const scaledRate = Math.max(0, rate * RATE_DIVISOR);
  while (exponent < MAX_EXPONENT && scaledRate / POWERS_OF_TEN[exponent] > MAX_MANTISSA) {
    exponent += 1;
  }
  const mantissa = Math.min(MAX_MANTISSA, Math.round(scaledRate / POWERS_OF_TEN[exponent]));
  return (exponent << MANTISSA_BITS) | mantissa;
}

function decodeRate(code) {
  return ((code & MAX_MANTISSA) * POWERS_OF_TEN[code >> MANTISSA_BITS]) / RATE_DIVISOR;
}

/** Appends the run-length coding of the byte `values` that `decodeByteRuns` reads. */
function encodeByteRuns(values, output) {
  let literalOffset = -1;
  for (let index = 0; index < values.length;) {
    let runLength = 1;
    while (runLength < MAX_RUN_LENGTH && values[index + runLength] === values[index])
      runLength += 1;
    if (runLength > 2) {
      output.push(RUN_FLAG | runLength, values[index]);
      literalOffset = -1;
      index += runLength;
    } else {
      if (literalOffset < 0 || output[literalOffset] === MAX_RUN_LENGTH) {
        literalOffset = output.push(0) - 1;
      }
      output[literalOffset] += 1;
      output.push(values[index++]);
    }
  }
}

/** A header byte gives a length: with RUN_FLAG one value follows, without it that many values. */
function decodeByteRuns(bytes, startOffset, values) {
  let offset = startOffset;
  for (let index = 0; index < values.length && offset < bytes.length;) {
    const header = bytes[offset++];
    const endIndex = index + (header & ~RUN_FLAG);
    if (header & RUN_FLAG) values.fill(bytes[offset++], index, endIndex);
    else for (; index < endIndex; index += 1) values[index] = bytes[offset++];
    index = endIndex;
  }
  return offset;
}

/** Encodes a tile's cell values (`rates` holds one block of cells per product) and masks. */
export function encodeTile({ passCounts, rates, masks }) {
  const output = [];
  const rateCodes = Uint16Array.from(rates, encodeRate);
  encodeByteRuns(passCounts, output);
  encodeByteRuns(
    rateCodes.map((code) => code >> 8),
    output,
  );
  encodeByteRuns(
    rateCodes.map((code) => code & 0xff),
    output,
  );
  output.push(masks.length);
  masks.forEach((mask) => encodeMask(mask, output));
  return fromByteArray(output);
}

function decodeCells(bytes, productCount) {
  const passCounts = new Uint8Array(CELLS_PER_TILE);
  const highBytes = new Uint8Array(CELLS_PER_TILE * productCount);
  const lowBytes = new Uint8Array(highBytes.length);
  let offset = decodeByteRuns(bytes, 0, passCounts);
  offset = decodeByteRuns(bytes, offset, highBytes);
  offset = decodeByteRuns(bytes, offset, lowBytes);
  const rates = new Float64Array(highBytes.length);
  for (let index = 0; index < rates.length; index += 1) {
    rates[index] = decodeRate((highBytes[index] << 8) | lowBytes[index]);
  }
  return { passCounts, rates, maskOffset: offset };
}

/** Decodes only the pass counts and rates of a tile's cells. */
export function decodeTileCells(encodedTile, productCount) {
  // Runs cost at most one header for every two values, and Base64 needs four characters for three bytes.
  const maxByteCount = CELLS_PER_TILE * (1 + 2 * productCount) * 1.5;
  const prefix = encodedTile.slice(0, Math.ceil(maxByteCount / 3) * 4);
  return decodeCells(toByteArray(prefix), productCount);
}

/** Decodes the result of `encodeTile`. */
export function decodeTile(encodedTile, productCount) {
  const bytes = toByteArray(encodedTile);
  const { passCounts, rates, maskOffset } = decodeCells(bytes, productCount);
  const masks = [];
  let offset = maskOffset + 1;
  while (masks.length < bytes[maskOffset]) {
    const mask = new Int32Array(WORDS_PER_MASK);
    offset = decodeMask(bytes, offset, mask);
    masks.push(mask);
  }
  return { passCounts, rates, masks };
}
