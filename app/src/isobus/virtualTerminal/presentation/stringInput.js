import { ObjectType } from '../objects/objectType';
import {
  canEncodeCharacter,
  decodeString,
  getStringCapacity,
  isWideString,
} from '../objects/strings';
import { readString } from './objectText';

const VALID_CHARACTERS_VALIDATION_TYPE = 0;
const CODE_PLANE_SIZE = 0x10000;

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
  if (!attributes || isExtended !== isWide) return { isAllowed: () => true, allowedCharacters: '' };
  const listsValidCharacters = attributes.validationType === VALID_CHARACTERS_VALIDATION_TYPE;
  const characters = isExtended ? '' : decodeString(attributes.value, fontType);
  const isListed = (character) =>
    isExtended ? isInCodePlanes(attributes.codePlanes, character) : characters.includes(character);
  return {
    isAllowed: (character) => isListed(character) === listsValidCharacters,
    allowedCharacters: listsValidCharacters ? characters : '',
  };
}

/**
 * Returns what an editor needs for an Input String: its `text`, `maxLength`, the
 * `allowedCharacters` if the maker lists them, and `findRefusedCharacters(text)`.
 */
export function describeStringInput(getObject, input) {
  const { value } = getObject(input.variableId) ?? input;
  const isWide = isWideString(value);
  const fontType = getObject(input.fontAttributesId)?.fontType;
  const rule = createCharacterRule(getObject(input.inputAttributesId), isWide, fontType);
  const isAccepted = (character) =>
    rule.isAllowed(character) && (isWide || canEncodeCharacter(character, fontType));
  return {
    text: readString(getObject, input).trimEnd(),
    maxLength: getStringCapacity(value),
    allowedCharacters: rule.allowedCharacters,
    findRefusedCharacters: (text) =>
      Array.from(new Set(text)).filter((character) => !isAccepted(character)),
  };
}
