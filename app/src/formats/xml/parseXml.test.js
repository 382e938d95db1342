import { IMMEDIATE_SLICER } from '@drawbar/testing/farmDataFixtures';
import fc from 'fast-check';

import { createElement } from './elements';
import { parseXml } from './parseXml';
import { serializeXml } from './serializeXml';

const parseText = (text, encoding = 'utf8') =>
  parseXml(new Uint8Array(Buffer.from(text, encoding)), { slicer: IMMEDIATE_SLICER });
const createDocument = (encoding) =>
  `<?xml version="1.0" encoding="${encoding}"?>\r\n<PFD C="Müller"/>`;

test.each([
  ['UTF-8', createDocument('UTF-8'), 'utf8'],
  ['UTF-8 with a byte order mark', `\ufeff${createDocument('UTF-8')}`, 'utf8'],
  ['UTF-16', `\ufeff${createDocument('UTF-16')}`, 'utf16le'],
  ['UTF-8 but declared as UTF-16', createDocument('utf-16'), 'utf8'],
  ['declared ISO-8859-1', createDocument('ISO-8859-1'), 'latin1'],
  ['character references', '<PFD C="M&#252;ll&#x65;r"/>', 'utf8'],
])('reads text saved as %s', async (_, text, encoding) => {
  expect((await parseText(text, encoding)).attributes).toEqual({ C: 'Müller' });
});

test('names the encoding when the bytes contradict the declaration', async () => {
  await expect(parseText(createDocument('UTF-8'), 'latin1')).rejects.toMatchObject({
    code: 'import.wrongEncoding',
    details: { encoding: 'UTF-8' },
  });
});

test.each([
  ['a file that is cut off', '<A>\n<B C="1"/>\n<B C="', 3],
  ['a mismatched end tag', '<A>\n<B>\n\n</A>', 4],
  ['an attribute without quotes', '<A>\n<B C=1/>\n</A>', 2],
  ['an empty file', '', 1],
])('reports the line of %s', async (_, text, line) => {
  await expect(parseText(text)).rejects.toMatchObject({
    code: 'import.malformedXml',
    details: { line },
  });
});

test('thousands of character references are not taken for an entity expansion attack', async () => {
  const root = await parseText(`<A>${'<B C="&amp;&#252;&lt;"/>'.repeat(5000)}</A>`);
  expect(root.children[4999].attributes.C).toBe('&ü<');
});

test('markup inside comments and attribute values is not structure', async () => {
  const root = await parseText(`<A><!-- <B> --><C D='a > "b"'></C></A>`);
  expect(root).toEqual(createElement('A', {}, [createElement('C', { D: 'a > "b"' })]));
});

test('a document of many pieces parses to the tree that was serialized', async () => {
  const createRing = (ringIndex) =>
    createElement(
      'LSG',
      { A: ringIndex },
      Array.from({ length: 900 }, (_, index) => createElement('PNT', { B: `é€ & ${index}` })),
    );
  const root = createElement('TSK', { B: 'true' }, [
    createElement('PLN', {}, [0, 1, 2, 3].map(createRing)),
    createElement('TIM', { A: '' }),
  ]);
  const bytes = await serializeXml(root, IMMEDIATE_SLICER);
  const yieldIfDue = jest.fn();

  expect(await parseXml(bytes, { slicer: { yieldIfDue } })).toEqual(root);
  expect(yieldIfDue.mock.calls.length).toBeGreaterThan(3);
});

test('any printable attribute value survives a round trip', async () => {
  const unit = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    "'",
    ' ',
    'ö',
    '🌾',
    '&amp;',
    '&#65;',
    '/>',
    ']]>',
    '$&',
    '1',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (name) => {
      const root = createElement('PFD', { C: name }, [createElement('PLN', { B: name })]);
      expect(
        await parseXml(await serializeXml(root, IMMEDIATE_SLICER), { slicer: IMMEDIATE_SLICER }),
      ).toEqual(root);
    }),
    { seed: 1 },
  );
});
