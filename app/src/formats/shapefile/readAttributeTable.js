import { TextDecoder } from '@kayahr/text-encoding';

import { createDosDecoder } from '../createDosDecoder';
import { FileFormatError } from '../createIssueLog';

const HEADER_BYTES = 32;
const HeaderOffset = { RECORD_COUNT: 4, HEADER_LENGTH: 8, RECORD_LENGTH: 10, LANGUAGE_DRIVER: 29 };
const DESCRIPTOR_BYTES = 32;
const DescriptorOffset = { TYPE: 11, LENGTH: 16 };
const DESCRIPTOR_TERMINATOR = 0x0d;
const DELETED_FLAG = 0x2a;
const SPACE = 0x20;
const NUMERIC_TYPES = 'NF';
const TEXT_TYPE = 'C';
const ROWS_PER_SLICE = 4096;

const DEFAULT_ENCODING = 'windows-1252';
const CODE_PAGE_ENCODINGS = {
  65001: 'utf-8',
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
};
const LANGUAGE_DRIVER_CODE_PAGES = {
  0x01: 437,
  0x02: 850,
  0x13: 932,
  0x26: 866,
  0x4d: 936,
  0x4e: 949,
  0x4f: 950,
  0x50: 874,
  0x65: 866,
  0x78: 950,
  0x79: 949,
  0x7a: 936,
  0x7b: 932,
  0x7c: 874,
  0x7d: 1255,
  0x7e: 1256,
  0xc8: 1250,
  0xc9: 1251,
  0xca: 1254,
  0xcb: 1253,
  0xcc: 1257,
};

const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** `32,000` and `80.000` are thousands in one language and decimals in another. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPING_SAMPLE_ROW_COUNT = 500;

/** A .cpg holds an encoding label or a Windows code page, such as `1252`, `ANSI 1252` or `88591`. */
function createDeclaredDecoder(declaration) {
  const codePage = /^(?:ANSI|OEM|CP|IBM)?[ -]?(\d+)$/i.exec(declaration)?.[1];
  if (!codePage) return new TextDecoder(declaration);
  const isoPart = /^(?:8859|2859)(\d+)$/.exec(codePage)?.[1];
  const label = isoPart
    ? `iso-8859-${isoPart}`
    : (CODE_PAGE_ENCODINGS[codePage] ?? `windows-${codePage}`);
  return createDosDecoder(codePage) ?? new TextDecoder(label);
}

function createDecoder(cpgText, languageDriver, reporter) {
  const encoding =
    cpgText?.trim() || String(LANGUAGE_DRIVER_CODE_PAGES[languageDriver] ?? DEFAULT_ENCODING);
  try {
    return createDeclaredDecoder(encoding);
  } catch {
    reporter.addWarning('import.unknownEncoding', { encoding });
    return new TextDecoder(DEFAULT_ENCODING);
  }
}

function cutAtNul(bytes) {
  const nulIndex = bytes.indexOf(0);
  return nulIndex < 0 ? bytes : bytes.subarray(0, nulIndex);
}

function readColumnLayouts(bytes, headerBytes, decoder) {
  const layouts = [];
  let recordOffset = 1;
  for (
    let start = HEADER_BYTES;
    start + DESCRIPTOR_BYTES <= headerBytes;
    start += DESCRIPTOR_BYTES
  ) {
    if (bytes[start] === DESCRIPTOR_TERMINATOR) break;
    const length = bytes[start + DescriptorOffset.LENGTH];
    layouts.push({
      name: decoder.decode(cutAtNul(bytes.subarray(start, start + DescriptorOffset.TYPE))).trim(),
      type: String.fromCharCode(bytes[start + DescriptorOffset.TYPE]),
      recordOffset,
      length,
    });
    recordOffset += length;
  }
  return layouts;
}

/** Returns NaN for an empty cell and null for text that is not a number. */
function parseNumberCell(bytes, start, end) {
  let first = start;
  while (first < end && bytes[first] === SPACE) first++;
  const text = String.fromCharCode.apply(null, cutAtNul(bytes.subarray(first, end))).trim();
  if (text === '') return NaN;
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/**
 * Reads a column as numbers, whatever decimals it declares. A text column counts as numeric when
 * most of its first cells are numbers, so one "n/a" does not hide it.
 */
async function readNumbers(table, layout, slicer) {
  const { bytes, headerBytes, recordBytes, rowCount } = table;
  const values = new Float64Array(rowCount);
  let numberCount = 0;
  let textCount = 0;
  for (let firstRow = 0; firstRow < rowCount; firstRow += ROWS_PER_SLICE) {
    for (let row = firstRow; row < Math.min(rowCount, firstRow + ROWS_PER_SLICE); row++) {
      const start = headerBytes + row * recordBytes + layout.recordOffset;
      const value = parseNumberCell(bytes, start, start + layout.length);
      values[row] = value ?? NaN;
      if (value === null) textCount++;
      else if (!Number.isNaN(value)) numberCount++;
    }
    if (layout.type === TEXT_TYPE && textCount > numberCount) return null;
    await slicer.yieldIfDue();
  }
  return numberCount > 0 ? values : null;
}

/** Returns a cell whose separator may group digits, unless another cell shows it to be a decimal one. */
function findAmbiguousNumber({ readText }, rowCount) {
  const texts = Array.from({ length: Math.min(rowCount, GROUPING_SAMPLE_ROW_COUNT) }, (_, row) =>
    readText(row),
  ).filter((text) => /\d[.,]\d/.test(text));
  return texts.every((text) => GROUPED_NUMBER_PATTERN.test(text)) ? texts[0] : undefined;
}

function readTableLayout(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length >= HEADER_BYTES) {
    const rowCount = view.getUint32(HeaderOffset.RECORD_COUNT, true);
    const headerBytes = view.getUint16(HeaderOffset.HEADER_LENGTH, true);
    const recordBytes = view.getUint16(HeaderOffset.RECORD_LENGTH, true);
    if (recordBytes > 0 && headerBytes + rowCount * recordBytes <= bytes.length) {
      return { bytes, rowCount, headerBytes, recordBytes };
    }
  }
  throw new FileFormatError(
    'import.damagedTable',
    `dBASE table of ${bytes.length} bytes is shorter than declared`,
  );
}

/**
 * Reads a .dbf as `{rowCount, isDeleted(row), columns: [{name, values, readText(row)}]}`. `values`
 * is a Float64Array with NaN for empty cells, or null for a column that holds no numbers.
 */
export async function readAttributeTable(bytes, cpgText, { slicer, reporter }) {
  const table = readTableLayout(bytes);
  const getRowStart = (row) => table.headerBytes + row * table.recordBytes;
  const decoder = createDecoder(cpgText, bytes[HeaderOffset.LANGUAGE_DRIVER], reporter);

  const columns = [];
  for (const layout of readColumnLayouts(bytes, table.headerBytes, decoder)) {
    const isText = layout.type === TEXT_TYPE;
    if (!isText && !NUMERIC_TYPES.includes(layout.type)) continue;
    const column = {
      name: layout.name,
      values: await readNumbers(table, layout, slicer),
      readText(row) {
        const start = getRowStart(row) + layout.recordOffset;
        return decoder.decode(cutAtNul(bytes.subarray(start, start + layout.length))).trim();
      },
    };
    const value = isText && column.values && findAmbiguousNumber(column, table.rowCount);
    if (value) reporter.addWarning('import.ambiguousNumber', { name: column.name, value });
    columns.push(column);
  }
  return {
    rowCount: table.rowCount,
    columns,
    isDeleted: (row) => bytes[getRowStart(row)] === DELETED_FLAG,
  };
}
