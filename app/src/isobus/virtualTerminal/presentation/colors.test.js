import { createColorTable, STANDARD_COLOR_TABLE } from './colors';

test.each([
  [2, '#009900'],
  [15, '#000099'],
  [16 + 36 * 1 + 6 * 2 + 3, '#336699'],
  [231, '#ffffff'],
])('standard colour %i is %s', (index, expectedStyle) => {
  expect(STANDARD_COLOR_TABLE.styles[index]).toBe(expectedStyle);
});

test('a two-entry colour map swaps black and white and leaves the other indexes', () => {
  const { styles } = createColorTable({ mappedIndexes: [1, 0] });
  expect(styles.slice(0, 3)).toEqual(['#ffffff', '#000000', '#009900']);
});

test('a colour map redirects into the palette, which keeps its alpha', () => {
  const paletteColors = [[1, 2, 3, 128]];
  const { styles } = createColorTable({ mappedIndexes: [1, 0], paletteColors });
  expect(styles[1]).toBe('#01020380');
});
