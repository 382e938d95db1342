import { expandArchives } from '@drawbar/app/src/formats/archive/expandArchives';
import { createIssueLog } from '@drawbar/app/src/formats/createIssueLog';
import { IMMEDIATE_SLICER, createPickedFiles, createZip } from '@drawbar/testing/farmDataFixtures';
import { TextEncoder } from '@kayahr/text-encoding';

import { listInputFiles } from '../inspectFile/listInputFiles';
import { summarizeFarmData } from '../inspectFile/summarizeFarmData';
import { listFarmDataSets } from './listFarmDataSets';

const slicer = IMMEDIATE_SLICER;
const TEXT_FILE_PATTERN = /\.(xml|prj|cpg)$/i;
const XML_FILE_PATTERN = /\.xml$/i;

const mapEntries = (mapEntry) => (contents) =>
  Object.fromEntries(Object.entries(contents).map(([path, bytes]) => mapEntry(path, bytes)));
const renameFiles = (rename) => mapEntries((path, bytes) => [rename(path), bytes]);
const rewriteFiles = (pattern, rewrite) =>
  mapEntries((path, bytes) => [
    path,
    pattern.test(path) ? rewrite(new TextDecoder().decode(bytes)) : bytes,
  ]);
const declareEncoding = (text, encoding) =>
  `<?xml version="1.0" encoding="${encoding}"?>${text.replace(/<\?xml[^>]*>/, '')}`;
const escapeOutsideLatin1 = (text) =>
  text.replace(/[^\0-\xff]/gu, (character) => `&#${character.codePointAt(0)};`);

const VARIANTS = {
  'CRLF line ends': rewriteFiles(
    TEXT_FILE_PATTERN,
    (text) => `${text.replace(/\r?\n/g, '\r\n')}\r\n`,
  ),
  'CR line ends': rewriteFiles(TEXT_FILE_PATTERN, (text) => text.replace(/\r?\n/g, '\r')),
  'a byte order mark': rewriteFiles(TEXT_FILE_PATTERN, (text) => `\ufeff${text}`),
  'UTF-16': rewriteFiles(XML_FILE_PATTERN, (text) =>
    new TextEncoder('utf-16be').encode(`\ufeff${declareEncoding(text, 'UTF-16')}`),
  ),
  'ISO-8859-1': rewriteFiles(XML_FILE_PATTERN, (text) =>
    Buffer.from(declareEncoding(escapeOutsideLatin1(text), 'ISO-8859-1'), 'latin1'),
  ),
  'lower-case extensions': renameFiles((path) =>
    path.replace(/\.\w+$/, (extension) => extension.toLowerCase()),
  ),
  'upper-case extensions': renameFiles((path) =>
    path.replace(/\.\w+$/, (extension) => extension.toUpperCase()),
  ),
  'extra nesting in a zip': (contents) => ({
    'usb/Hof Müller.zip': createZip(renameFiles((path) => `a b/2027/${path}`)(contents)),
  }),
};

async function readContents(path) {
  const contents = {};
  for (const file of await expandArchives(listInputFiles(path), {
    slicer,
    issueLog: createIssueLog(),
  })) {
    if (!/\.(json|zip)$/.test(file.path))
      contents[file.path.replace(/^.*\.zip\//, '')] = await file.readBytes(slicer);
  }
  return contents;
}

describe.each(listFarmDataSets(process.env.SAMPLES_DIRECTORY))(
  '$name',
  ({ path, rateAttribute, positions }) => {
    async function summarizeContents(contents) {
      const { issues, ...summary } = await summarizeFarmData(createPickedFiles(contents), {
        rateAttribute,
        positions,
        slicer,
      });
      return { ...summary, codes: issues.map(({ code }) => code) };
    }

    test('gives the same result in every variant', async () => {
      const contents = await readContents(path);
      const expected = await summarizeContents(contents);
      for (const [variant, createVariant] of Object.entries(VARIANTS)) {
        expect({ variant, ...(await summarizeContents(createVariant(contents))) }).toEqual({
          variant,
          ...expected,
        });
      }
    });
  },
);
