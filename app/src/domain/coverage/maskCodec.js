import { TILE_SIZE_PX, WORDS_PER_MASK, WORDS_PER_ROW } from './coverageGrid';

/**
 * A mask row is described by its edges: the columns at which the bit value changes. Coverage has
 * long smooth outlines, so most rows repeat the row before or shift its edges slightly. This
 * decodes within one control step on an interpreter, which a general-purpose inflater does not.
 */
const Opcode = {
  /** Low six bits: the number of repetitions minus one. */
  REPEAT: 0x00,
  /** Low six bits: the shifts of up to two edges, three bits each. */
  SHIFT_PAIR: 0x40,
  /** Followed by one nibble per edge. */
  SHIFT_ALL: 0x80,
  /** Followed by the edge count (two bytes) and one byte per edge. */
  LONG_EDGE_LIST: 0x81,
  /** Low six bits: the edge count. Followed by one byte per edge. */
  EDGE_LIST: 0xc0,
};
const OPCODE_MASK = 0xc0;
const OPERAND_MASK = 0x3f;
const PAIR_SHIFT_BIAS = 4;
const NIBBLE_SHIFT_BIAS = 8;

let edges = new Int16Array(TILE_SIZE_PX + 1);
let previousEdges = new Int16Array(TILE_SIZE_PX + 1);

/** Appends the encoded form of `mask` to the array `output`. */
export function encodeMask(mask, output) {
  let previousEdgeCount = 0;
  let repeatOffset = -1;
  for (let rowOffset = 0; rowOffset < WORDS_PER_MASK; rowOffset += WORDS_PER_ROW) {
    if (rowOffset > 0 && isRepeatedRow(mask, rowOffset)) {
      if (repeatOffset >= 0 && output[repeatOffset] < OPERAND_MASK) {
        output[repeatOffset] += 1;
      } else {
        repeatOffset = output.push(Opcode.REPEAT) - 1;
      }
    } else {
      const edgeCount = findEdges(mask, rowOffset);
      writeEdges(edgeCount, previousEdgeCount, output);
      [edges, previousEdges] = [previousEdges, edges];
      previousEdgeCount = edgeCount;
      repeatOffset = -1;
    }
  }
}

function isRepeatedRow(mask, rowOffset) {
  for (let index = rowOffset; index < rowOffset + WORDS_PER_ROW; index += 1) {
    if (mask[index] !== mask[index - WORDS_PER_ROW]) return false;
  }
  return true;
}

function findEdges(mask, rowOffset) {
  let edgeCount = 0;
  let carryBit = 0;
  for (let wordIndex = 0; wordIndex < WORDS_PER_ROW; wordIndex += 1) {
    const word = mask[rowOffset + wordIndex];
    let changedBits = word ^ ((word << 1) | carryBit);
    while (changedBits !== 0) {
      const lowestBit = changedBits & -changedBits;
      edges[edgeCount++] = wordIndex * 32 + 31 - Math.clz32(lowestBit);
      changedBits ^= lowestBit;
    }
    carryBit = word >>> 31;
  }
  return edgeCount;
}

function fitsShift(edgeCount, bias) {
  for (let index = 0; index < edgeCount; index += 1) {
    const shift = edges[index] - previousEdges[index];
    if (shift < -bias || shift >= bias) return false;
  }
  return true;
}

function writeEdges(edgeCount, previousEdgeCount, output) {
  const isShifted = edgeCount > 0 && edgeCount === previousEdgeCount;
  edges[edgeCount] = previousEdges[edgeCount];
  if (isShifted && edgeCount <= 2 && fitsShift(edgeCount, PAIR_SHIFT_BIAS)) {
    output.push(Opcode.SHIFT_PAIR | packShifts(0, PAIR_SHIFT_BIAS, 3));
  } else if (isShifted && fitsShift(edgeCount, NIBBLE_SHIFT_BIAS)) {
    output.push(Opcode.SHIFT_ALL);
    for (let index = 0; index < edgeCount; index += 2) {
      output.push(packShifts(index, NIBBLE_SHIFT_BIAS, 4));
    }
  } else {
    if (edgeCount <= OPERAND_MASK) output.push(Opcode.EDGE_LIST | edgeCount);
    else output.push(Opcode.LONG_EDGE_LIST, edgeCount & 0xff, edgeCount >> 8);
    for (let index = 0; index < edgeCount; index += 1) output.push(edges[index]);
  }
}

function packShifts(index, bias, bitCount) {
  const firstShift = edges[index] - previousEdges[index] + bias;
  const secondShift = edges[index + 1] - previousEdges[index + 1] + bias;
  return firstShift | (secondShift << bitCount);
}

/** Decodes one mask from `bytes` at `startOffset` into `mask`, and returns the next offset. */
export function decodeMask(bytes, startOffset, mask) {
  const rowEdges = edges;
  let offset = startOffset;
  let edgeCount = 0;
  let rowOffset = 0;
  mask.fill(0);
  while (rowOffset < WORDS_PER_MASK && offset < bytes.length) {
    const opcode = bytes[offset++];
    const operand = opcode & OPERAND_MASK;
    if (opcode === operand) {
      if (edgeCount > 0) repeatRow(mask, rowOffset, operand + 1);
      rowOffset += (operand + 1) * WORDS_PER_ROW;
      continue;
    }
    if ((opcode & OPCODE_MASK) === Opcode.SHIFT_PAIR) {
      rowEdges[0] += (operand & 7) - PAIR_SHIFT_BIAS;
      rowEdges[1] += (operand >> 3) - PAIR_SHIFT_BIAS;
    } else if (opcode === Opcode.SHIFT_ALL) {
      for (let index = 0; index < edgeCount; index += 2) {
        rowEdges[index] += (bytes[offset] & 15) - NIBBLE_SHIFT_BIAS;
        rowEdges[index + 1] += (bytes[offset++] >> 4) - NIBBLE_SHIFT_BIAS;
      }
    } else {
      edgeCount =
        opcode === Opcode.LONG_EDGE_LIST ? bytes[offset++] | (bytes[offset++] << 8) : operand;
      for (let index = 0; index < edgeCount; index += 1) rowEdges[index] = bytes[offset++];
    }
    fillRow(mask, rowOffset, rowEdges, edgeCount);
    rowOffset += WORDS_PER_ROW;
  }
  return offset;
}

function repeatRow(mask, rowOffset, repeatCount) {
  const endOffset = rowOffset + repeatCount * WORDS_PER_ROW;
  for (let index = rowOffset; index < endOffset; index += 1) {
    mask[index] = mask[index - WORDS_PER_ROW];
  }
}

function fillRow(mask, rowOffset, rowEdges, edgeCount) {
  for (let index = 0; index < edgeCount; index += 2) {
    const firstColumn = rowEdges[index];
    const lastColumn = (index + 1 < edgeCount ? rowEdges[index + 1] : TILE_SIZE_PX) - 1;
    const lastWordIndex = rowOffset + (lastColumn >> 5);
    let wordIndex = rowOffset + (firstColumn >> 5);
    let bits = -1 << (firstColumn & 31);
    for (; wordIndex < lastWordIndex; wordIndex += 1) {
      mask[wordIndex] |= bits;
      bits = -1;
    }
    mask[lastWordIndex] |= bits & (-1 >>> (31 - (lastColumn & 31)));
  }
}
