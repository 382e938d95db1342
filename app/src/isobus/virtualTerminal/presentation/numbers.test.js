import fc from 'fast-check';
import { formatEditableNumber, formatNumber, stepRawValue, validateNumberInput } from './numbers';

function createNumber({ scale = 1, ...attributes } = {}) {
  const defaults = { offset: 0, decimalCount: 0, options: 0, format: 0, minValue: 0 };
  return { ...defaults, maxValue: 0xffffffff, scale: Math.fround(scale), ...attributes };
}

test.each([
  ['rounds', { scale: 0.01, decimalCount: 1 }, 126, '1.3'],
  ['truncates', { scale: 0.01, decimalCount: 1, options: 0x08 }, 126, '1.2'],
  ['truncates an inexact scale', { scale: 0.01, decimalCount: 2, options: 0x08 }, 100, '1.00'],
  [
    'keeps double precision',
    { offset: -50000000, scale: 1e-7, decimalCount: 7 },
    50000001,
    '0.0000001',
  ],
  ['shows the whole 32-bit range', {}, 0xffffffff, '4294967295'],
  ['drops the sign of a rounded zero', { offset: -1, scale: 0.1 }, 0, '0'],
  ['blanks a zero', { options: 0x04 }, 0, ''],
  ['pads with zeros after the sign', { offset: -20, options: 0x02 }, 8, '-0012'],
  ['writes an exponent', { format: 1, decimalCount: 2 }, 12345, '1.23E+04'],
  ['carries into the exponent', { format: 1, decimalCount: 1 }, 999, '1.0E+03'],
  ['shows nothing for an invalid scale', { scale: NaN }, 1, ''],
])('formatNumber %s', (_, attributes, rawValue, expectedText) => {
  expect(formatNumber(createNumber(attributes), rawValue, { columnCount: 5 })).toBe(expectedText);
});

test('formatNumber uses the given decimal separator', () => {
  const number = createNumber({ scale: 0.1, decimalCount: 1 });
  expect(formatNumber(number, 15, { decimalSeparator: ',' })).toBe('1,5');
});

test('entering the displayed text gives the raw value back', () => {
  const scales = fc.constantFrom([1, 0], [0.1, 1], [0.01, 2], [0.001, 3], [0.25, 2], [1e-7, 7]);
  const property = fc.property(scales, fc.nat(), fc.integer(), (scaling, rawValue, offset) => {
    const number = createNumber({ scale: scaling[0], decimalCount: scaling[1], offset });
    const text = formatEditableNumber(number, rawValue, '.');
    expect(validateNumberInput(number, Number(text))).toBe(rawValue);
  });
  fc.assert(property, { seed: 7 });
});

test.each([0.9, 20.1])('%f is outside a range of 1 to 20', (displayedValue) => {
  const number = createNumber({ scale: 0.1, minValue: 10, maxValue: 200 });
  expect(validateNumberInput(number, displayedValue)).toBeNull();
});

test('a step changes the last displayed digit', () => {
  expect(stepRawValue(createNumber({ scale: 0.001, decimalCount: 1 }), 500, 1)).toBe(600);
});

test('a step stops at the limit', () => {
  expect(stepRawValue(createNumber({ minValue: 5 }), 5, -1)).toBe(5);
});
