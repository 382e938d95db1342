import { groupCharacters } from './characterPages';

test('characters that fit one page stay together, digits first', () => {
  expect(groupCharacters(Array.from('-1Ab'), 4)).toMatchObject([{ pages: [Array.from('1-Ab')] }]);
});

test('each page leaves keys for the other groups and the next page', () => {
  const pagesByGroup = groupCharacters(Array.from('-1ABCäб'), 5).map(({ pages }) =>
    pages.map((page) => page.join('')),
  );
  expect(pagesByGroup).toEqual([['AB', 'C'], ['äб'], ['1-']]);
});
