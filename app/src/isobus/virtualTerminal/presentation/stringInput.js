import { ObjectType } from '../objects/objectType';
import { decodeString, getStringCapacity, isWideString } from '../objects/strings';
import { readString } from './objectText';

const VALID_CHARACTERS_VALIDATION_TYPE = 0;
const CODE_PLANE_SIZE = 0x10000;
const SPACE_CODE = 0x20;
const PRINTABLE_BYTES = Uint8Array.from(
  { length: 256 - SPACE_CODE },
  (_, index) => SPACE_CODE + index,
);
/** A wide string is offered the characters of every 8-bit encoding. */
const ALL_FONT_TYPES = [0, 1, 2, 4, 5, 7];
const INVISIBLE_CHARACTERS = /[\u007f-\u00a0\u00ad\ufffd]/g;

function isInCodePlanes(codePlanes, character) {
  const codePoint = character.codePointAt(0);
  const offset = codePoint % CODE_PLANE_SIZE;
  return codePlanes.some(
    ({ plane, ranges }) =>
      plane === Math.floor(codePoint / CODE_PLANE_SIZE) &&
      ranges.some(({ first, last }) => offset >= first && offset <= last),
  );
}

/** Input Attributes govern 8-bit strings and Extended Input Attributes wide ones, never both. */
function createCharacterRule(attributes, isWide, fontType) {
  const isExtended = attributes?.type === ObjectType.EXTENDED_INPUT_ATTRIBUTES;
  if (!attributes || isExtended !== isWide) return () => true;
  const listsValidCharacters = attributes.validationType === VALID_CHARACTERS_VALIDATION_TYPE;
  const characters = isExtended ? '' : decodeString(attributes.value, fontType);
  const isListed = (character) =>
    isExtended ? isInCodePlanes(attributes.codePlanes, character) : characters.includes(character);
  return (character) => isListed(character) === listsValidCharacters;
}

function listPrintableCharacters(fontTypes) {
  const text = fontTypes.map((fontType) => decodeString(PRINTABLE_BYTES, fontType)).join('');
  return Array.from(new Set(text.replace(INVISIBLE_CHARACTERS, '')));
}

/**
 * Returns what an editor needs for an Input String: its `text`, its `maxLength`, and the
 * `characters` that both its encoding and its input attributes allow.
 */
export function describeStringInput(getObject, input) {
  const { value } = getObject(input.variableId) ?? input;
  const isWide = isWideString(value);
  const fontType = getObject(input.fontAttributesId)?.fontType;
  const isAllowed = createCharacterRule(getObject(input.inputAttributesId), isWide, fontType);
  return {
    text: readString(getObject, input).trimEnd(),
    maxLength: getStringCapacity(value),
    characters: listPrintableCharacters(isWide ? ALL_FONT_TYPES : [fontType]).filter(isAllowed),
  };
}
