import { createFuzzySearch } from './createFuzzySearch';

const ITEMS = ['Étang', 'Mill Meadow', 'Plot 12', 'Plot 13'].map((name) => ({ name }));
const searchNames = (query) => createFuzzySearch(ITEMS, 'name')(query).map(({ name }) => name);

test('case and diacritics are ignored', () => {
  expect(searchNames('ETANG')).toEqual(['Étang']);
});

test('an exact match hides names that only resemble the query', () => {
  expect(searchNames('plot 12')).toEqual(['Plot 12']);
});

test('a misspelled query finds the name that resembles it', () => {
  expect(searchNames('medow')).toEqual(['Mill Meadow']);
});
