import { createObject } from '../objects/objectTable';
import { ObjectType } from '../objects/objectType';
import { encodeString } from '../objects/strings';
import { describeStringInput } from './stringInput';

const ATTRIBUTES_ID = 1;

function describeInput(value, attributes) {
  const input = createObject({
    type: ObjectType.INPUT_STRING,
    inputAttributesId: ATTRIBUTES_ID,
    value,
  });
  const getObject = (id) =>
    id === ATTRIBUTES_ID && attributes ? createObject(attributes) : undefined;
  return describeStringInput(getObject, input);
}

const filterOffered = (input, text) =>
  Array.from(text).filter((character) => input.characters.includes(character));

test('padding counts towards the length but is not edited', () => {
  expect(describeInput(encodeString('ab   '))).toMatchObject({ text: 'ab', maxLength: 5 });
});

test.each([
  ['valid', 0, ['a']],
  ['invalid', 1, ['c']],
])('input attributes list the %s characters', (_, validationType, expectedCharacters) => {
  const attributes = {
    type: ObjectType.INPUT_ATTRIBUTES,
    validationType,
    value: encodeString('ab'),
  };
  const input = describeInput(encodeString('   '), attributes);
  expect(filterOffered(input, 'ac')).toEqual(expectedCharacters);
});

test('a character that the 8-bit encoding lacks is not offered', () => {
  expect(filterOffered(describeInput(encodeString('  ')), 'äЖ')).toEqual(['ä']);
});

test('control characters are not offered', () => {
  expect(filterOffered(describeInput(encodeString('  ')), '\n\u007f\u00ad ')).toEqual([' ']);
});

test('extended input attributes limit a wide string to their ranges', () => {
  const codePlanes = [{ plane: 0, ranges: [{ first: 0x0400, last: 0x04ff }] }];
  const attributes = { type: ObjectType.EXTENDED_INPUT_ATTRIBUTES, codePlanes };
  const input = describeInput(encodeString('  ', { isWide: true }), attributes);
  expect(filterOffered(input, 'Жa')).toEqual(['Ж']);
});
