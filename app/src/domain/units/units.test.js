import { parseDecimal } from './parseDecimal';
import { convertFromDisplay } from './units';

test.each([
  ['l/ha', 9.35396],
  ['kg/ha', 1.12085],
  ['seeds/ha', 2.47105],
  ['km/h', 1.60934],
])('one imperial unit is, in %s, %d', (unit, expected) => {
  expect(convertFromDisplay(1, unit, 'imperial')).toBeCloseTo(expected, 4);
});

test.each([
  ['6,60', 6.6],
  [' -1.5 ', -1.5],
  ['.5', 0.5],
  ['', null],
  ['1.234,5', null],
  ['12 m', null],
  ['1e3', null],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
