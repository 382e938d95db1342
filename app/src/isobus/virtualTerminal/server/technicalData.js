import { NOT_AVAILABLE } from '../../network/frameData';
import {
  DATA_MASK_SIZE_PX,
  MAX_POOL_BYTES,
  PHYSICAL_SOFT_KEY_COUNT,
  SOFT_KEY_HEIGHT_PX,
  SOFT_KEY_WIDTH_PX,
  VIRTUAL_SOFT_KEY_COUNT,
  VT_VERSION,
} from '../capabilities';
import { NO_ERROR } from '../commands/errorBits';
import { FunctionCode } from '../functionCode';
import { readUint16, readUint32, toUint16Bytes } from '../messageBytes';
import { ObjectType } from '../objects/objectType';

const NAVIGATION_KEY_COUNT = 0;
const ALL_FONT_SIZES = 0x7f;
const ALL_STYLES_BUT_PROPORTIONAL = 0x7f;
const COLOR_MODE_256 = 2;
const Hardware = { TOUCH_SCREEN: 0x01, MULTIPLE_FREQUENCIES: 0x04, ADJUSTABLE_VOLUME: 0x08 };
const WHITE = 1;
const INVALID_CODE_PLANE = 0x02;
const LAST_CODE_PLANE = 16;
const AUXILIARY_UNIT_COUNT = 0;

/** The characters of the six 8-bit encodings. */
const WIDE_CHARACTER_RANGES = [
  [0x0020, 0x007e],
  [0x00a0, 0x017e],
  [0x02c6, 0x02c7],
  [0x02c9, 0x02c9],
  [0x02d8, 0x02dd],
  [0x037e, 0x037e],
  [0x0384, 0x038a],
  [0x038c, 0x038c],
  [0x038e, 0x03a1],
  [0x03a3, 0x03ce],
  [0x0401, 0x040c],
  [0x040e, 0x044f],
  [0x0451, 0x045c],
  [0x045e, 0x045f],
  [0x20ac, 0x20ac],
];

/** Type 1 auxiliary objects load, but only a version 2 VT may announce them. */
const SUPPORTED_TYPES = Object.values(ObjectType).filter(
  (type) => type !== ObjectType.AUXILIARY_FUNCTION_1 && type !== ObjectType.AUXILIARY_INPUT_1,
);

function getMemory(data, workingSet) {
  const byteCount = readUint32(data, 2);
  if (workingSet) workingSet.announcedByteCount = byteCount;
  return [VT_VERSION, Number(byteCount > MAX_POOL_BYTES)];
}

function getSupportedWideCharacters(data) {
  const codePlane = data[1];
  const ranges = (codePlane === 0 ? WIDE_CHARACTER_RANGES : [])
    .map(([first, last]) => [
      Math.max(first, readUint16(data, 2)),
      Math.min(last, readUint16(data, 4)),
    ])
    .filter(([first, last]) => first <= last);
  const errorBits = codePlane > LAST_CODE_PLANE ? INVALID_CODE_PLANE : NO_ERROR;
  return [
    ...data.subarray(1, 6),
    errorBits,
    ranges.length,
    ...ranges.flat().flatMap(toUint16Bytes),
  ];
}

/**
 * The queries that any device may send, connected or not. Each takes `(data, workingSet)` and
 * returns the response after its function code.
 */
export const TECHNICAL_DATA_QUERIES = {
  [FunctionCode.GET_MEMORY]: getMemory,
  [FunctionCode.GET_SUPPORTED_WIDE_CHARACTERS]: getSupportedWideCharacters,
  [FunctionCode.GET_NUMBER_OF_SOFT_KEYS]: () => [
    NAVIGATION_KEY_COUNT,
    NOT_AVAILABLE,
    NOT_AVAILABLE,
    SOFT_KEY_WIDTH_PX,
    SOFT_KEY_HEIGHT_PX,
    VIRTUAL_SOFT_KEY_COUNT,
    PHYSICAL_SOFT_KEY_COUNT,
  ],
  [FunctionCode.GET_TEXT_FONT_DATA]: () => [
    NOT_AVAILABLE,
    NOT_AVAILABLE,
    NOT_AVAILABLE,
    NOT_AVAILABLE,
    ALL_FONT_SIZES,
    ALL_FONT_SIZES,
    ALL_STYLES_BUT_PROPORTIONAL,
  ],
  [FunctionCode.GET_WINDOW_MASK_DATA]: () => [WHITE, WHITE],
  [FunctionCode.GET_SUPPORTED_OBJECTS]: () => [SUPPORTED_TYPES.length, ...SUPPORTED_TYPES],
  [FunctionCode.GET_HARDWARE]: () => [
    NOT_AVAILABLE,
    COLOR_MODE_256,
    Hardware.TOUCH_SCREEN | Hardware.MULTIPLE_FREQUENCIES | Hardware.ADJUSTABLE_VOLUME,
    ...toUint16Bytes(DATA_MASK_SIZE_PX),
    ...toUint16Bytes(DATA_MASK_SIZE_PX),
  ],
  [FunctionCode.AUXILIARY_CAPABILITIES]: () => [AUXILIARY_UNIT_COUNT],
};
