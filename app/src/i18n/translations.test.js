import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFormatters } from './createFormatters';
import { createI18n, TRANSLATIONS } from './createI18n';

function flattenTexts(node, keyPath = '') {
  if (typeof node === 'string') return { [keyPath]: node };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => flattenTexts(child, `${keyPath}/${key}`)),
  );
}

const listPlaceholders = (text) =>
  [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

const describeTexts = (language) =>
  Object.fromEntries(
    Object.entries(flattenTexts(TRANSLATIONS[language])).map(([keyPath, text]) => [
      keyPath,
      listPlaceholders(text),
    ]),
  );

test.each(['de', 'fr'])('%s has the keys and placeholders that English has', (language) => {
  expect(describeTexts(language)).toEqual(describeTexts('en'));
});

test('every literal AppError code has a text', () => {
  const i18n = createI18n('en');
  const sourceDirectory = path.join(__dirname, '..');
  const codes = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .flatMap((name) => [
      ...readFileSync(path.join(sourceDirectory, name), 'utf8').matchAll(
        /new AppError\(\s*'([\w.]+)'/g,
      ),
    ])
    .map(([, code]) => code);
  expect(codes.filter((code) => !i18n.exists(code.replace('.', ':errors.'), { count: 1 }))).toEqual(
    [],
  );
});

describe('formatters', () => {
  const createTestFormatters = (language, unitSystem) =>
    createFormatters({ language, unitSystem, t: createI18n(language).t });

  test('an area is converted and uses the decimal comma', () => {
    expect(createTestFormatters('de', 'imperial').formatArea(10)).toBe('24,7 ac');
  });

  test('a value that rounds to zero has no sign', () => {
    expect(createTestFormatters('en', 'metric').formatNumber(-0.001, 1)).toBe('0.0');
  });

  test('an absent value is a dash', () => {
    expect(createTestFormatters('en', 'imperial').formatValue(null, 'm')).toBe('–');
  });

  test('typed imperial text becomes a metric value', () => {
    expect(createTestFormatters('fr', 'imperial').parseInput('10,0', 'm')).toBeCloseTo(3.048);
  });
});
