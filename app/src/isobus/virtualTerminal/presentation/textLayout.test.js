import fc from 'fast-check';
import { describeFont } from './fonts';
import { breakLines, layOutText } from './textLayout';

const FONT = describeFont({ color: 0, fontSize: 2, fontStyle: 0 });

function wrapText(text, columnCount, wrapsOnHyphen = false) {
  return breakLines(text, { columnCount, isWrapped: true, wrapsOnHyphen });
}

test('font size 2 has cells of 8 x 12 pixels', () => {
  expect(FONT).toMatchObject({ cellWidth: 8, cellHeight: 12 });
});

test('the size of a proportional font is its height', () => {
  expect(describeFont({ fontSize: 30, fontStyle: 0x80 }).cellHeight).toBe(30);
});

test('CR, LF and CRLF each end one line', () => {
  expect(breakLines('a\rb\nc\r\nd', {})).toEqual(['a', 'b', 'c', 'd']);
});

test('a NUL ends the text and other control characters take no cell', () => {
  expect(breakLines('a\tb\0c', {})).toEqual(['ab']);
});

test.each([
  ['at a space', 'tank is empty', 7, false, ['tank is', 'empty']],
  ['within a word that fills the line', 'pressure', 5, false, ['press', 'ure']],
  ['at a soft hyphen, which then shows', 'pres\u00adsure', 6, false, ['pres-', 'sure']],
  ['after a hyphen if the option is set', 'pre-mix on', 5, true, ['pre-', 'mix', 'on']],
  ['past a hyphen if the option is clear', 'pre-mix', 5, false, ['pre-m', 'ix']],
  ['without a line for trailing padding', 'on      ', 4, false, ['on  ']],
])('text wraps %s', (_, text, columnCount, wrapsOnHyphen, expectedLines) => {
  expect(wrapText(text, columnCount, wrapsOnHyphen)).toEqual(expectedLines);
});

test('a soft hyphen within a line takes no cell', () => {
  expect(wrapText('pres\u00adsure', 8)).toEqual(['pressure']);
});

test('wrapping keeps every letter and never exceeds the column count', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', '-', '\u00ad', '\n'),
    size: 'medium',
  });
  const extractLetters = (value) => value.replace(/[^ab]/g, '');
  const property = fc.property(text, fc.integer({ min: 1, max: 9 }), (value, columnCount) => {
    const lines = wrapText(value, columnCount, true);
    expect(extractLetters(lines.join(''))).toBe(extractLetters(value));
    expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(columnCount);
  });
  fc.assert(property, { seed: 5 });
});

test('padding does not shift centred text', () => {
  const [line] = layOutText('ab    ', FONT, { width: 80, height: 32, justification: 0b0101 });
  expect(line).toMatchObject({ x: 32, y: 10 });
});

test('right and bottom justification end at the corner of the box', () => {
  const [line] = layOutText('ab', FONT, { width: 80, height: 32, justification: 0b1010 });
  expect(line).toMatchObject({ x: 64, y: 20 });
});

test('a partly visible character is kept and the hidden ones are dropped', () => {
  const lines = layOutText('abcdef\nghi', FONT, { width: 20, height: 12 });
  expect(lines.map((line) => line.characters.join(''))).toEqual(['abc']);
});
