import { createFormatters } from './createFormatters';

test.each([
  ['en', '80,000', null],
  ['de', '80.000', null],
  ['en', '1.250', 1.25],
  ['de', '1,250', 1.25],
  ['en', '2,7', 2.7],
  ['de', '0.125', 0.125],
])('in language=%s the input %s parses as %s', (language, text, expectedValue) => {
  const { parseInput } = createFormatters({ language, unitSystem: 'metric', t: String });
  expect(parseInput(text, 'seeds/ha')).toBe(expectedValue);
});
