import { decodeHex, encodeHex } from './hex';

export const FunctionCode = Object.freeze({
  VIRTUAL_TERMINAL: 29,
  OPERATOR_CONTROLS: 129,
  TASK_CONTROLLER: 130,
  NAVIGATION: 23,
  TRACTOR_ECU: 134,
});

const AGRICULTURE_INDUSTRY_GROUP = 2;
export const MAX_IDENTITY_NUMBER = 2 ** 21 - 1;

const TRACTOR_DEVICE_CLASS = 1;
const FIRST_CLASS_SPECIFIC_FUNCTION_CODE = 128;

/** Field name → [index of the 32-bit word, bit offset, bit count]. */
const NAME_FIELDS = {
  identityNumber: [0, 0, 21],
  manufacturerCode: [0, 21, 11],
  ecuInstance: [1, 0, 3],
  functionInstance: [1, 3, 5],
  functionCode: [1, 8, 8],
  deviceClass: [1, 17, 7],
  deviceClassInstance: [1, 24, 4],
  industryGroup: [1, 28, 3],
  isSelfConfigurable: [1, 31, 1],
};

const formatWord = (word) => (word >>> 0).toString(16).toUpperCase().padStart(8, '0');

/** Encodes an ISO NAME. Omitted fields are 0, except that it is agricultural and self-configurable. */
export function encodeName(fields) {
  const values = { industryGroup: AGRICULTURE_INDUSTRY_GROUP, isSelfConfigurable: true, ...fields };
  const words = [0, 0];
  for (const [field, [wordIndex, bitOffset, bitCount]] of Object.entries(NAME_FIELDS)) {
    words[wordIndex] |= (Number(values[field] ?? 0) & ((1 << bitCount) - 1)) << bitOffset;
  }
  return formatWord(words[1]) + formatWord(words[0]);
}

/** Decodes an ISO NAME of 16 hexadecimal digits into its fields. */
export function decodeName(name) {
  const words = [parseInt(name.slice(8), 16), parseInt(name.slice(0, 8), 16)];
  const fields = {};
  for (const [field, [wordIndex, bitOffset, bitCount]] of Object.entries(NAME_FIELDS)) {
    fields[field] = (words[wordIndex] >>> bitOffset) & ((1 << bitCount) - 1);
  }
  return { ...fields, isSelfConfigurable: fields.isSelfConfigurable === 1 };
}

/** Converts the eight bytes of a NAME, in bus order, to its text form. */
export function convertBytesToName(bytes) {
  return encodeHex(Array.from(bytes).reverse()).toUpperCase();
}

/** Converts a NAME to its eight bytes in bus order. */
export function convertNameToBytes(name) {
  return decodeHex(name).reverse();
}

/** Returns the function of a NAME as a `FunctionCode`, or null for an implement's own function. */
export function getGenericFunctionCode(name) {
  const { functionCode, deviceClass, industryGroup } = decodeName(name);
  // The upper codes depend on the device class: in a sprayer, 134 is a product level sensor.
  const isGeneric =
    functionCode < FIRST_CLASS_SPECIFIC_FUNCTION_CODE ||
    (industryGroup === AGRICULTURE_INDUSTRY_GROUP && deviceClass <= TRACTOR_DEVICE_CLASS);
  return isGeneric ? functionCode : null;
}

/** Returns the NAME of one of this terminal's own control functions. */
export function createTerminalName(functionCode, identityNumber) {
  // Manufacturer code 0 is reserved; the AEF assigns a real one to a certified product.
  return encodeName({ functionCode, manufacturerCode: 0, identityNumber });
}
