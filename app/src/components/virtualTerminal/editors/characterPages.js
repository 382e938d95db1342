const DIGIT_PATTERN = /\d/;

const isCapital = (character) => character !== character.toLowerCase();
const isSmallLetter = (character) => character !== character.toUpperCase();

const GROUPS = [
  { name: 'capitals', symbol: 'ABC', includes: isCapital },
  { name: 'smallLetters', symbol: 'abc', includes: isSmallLetter },
  { name: 'symbols', symbol: '123', includes: () => true },
];

function splitIntoPages(characters, pageSize) {
  return Array.from({ length: Math.ceil(characters.length / pageSize) }, (_, index) =>
    characters.slice(index * pageSize, (index + 1) * pageSize),
  );
}

/**
 * Divides `characters` into groups of `{name, symbol, pages}` for a keypad with `keyCount` keys.
 * Unless all fit one page, each page leaves a key for every other group and one for the next page.
 */
export function groupCharacters(characters, keyCount) {
  const isDigit = (character) => DIGIT_PATTERN.test(character);
  const orderedCharacters = [
    ...characters.filter(isDigit),
    ...characters.filter((character) => !isDigit(character)),
  ];
  if (characters.length <= keyCount) return [{ name: 'all', pages: [orderedCharacters] }];
  const groups = GROUPS.map((group) => ({
    ...group,
    members: orderedCharacters.filter(
      (character) => GROUPS.find(({ includes }) => includes(character)) === group,
    ),
  })).filter(({ members }) => members.length > 0);
  return groups.map(({ name, symbol, members }) => ({
    name,
    symbol,
    pages: splitIntoPages(members, Math.max(1, keyCount - groups.length)),
  }));
}
