import { createDosDecoder } from '../createDosDecoder';

// JSZip blocks for seconds while it opens a large zip, and fflate exposes no checksums. See
// "Libraries" in docs/file-formats.md.

const END_SIGNATURE = 0x06054b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const EndOffset = { DIRECTORY_START: 16 };
const EntryOffset = {
  HOST_SYSTEM: 5,
  FLAGS: 8,
  METHOD: 10,
  CHECKSUM: 16,
  COMPRESSED_SIZE: 20,
  SIZE: 24,
  NAME_LENGTH: 28,
  EXTRA_LENGTH: 30,
  COMMENT_LENGTH: 32,
  HEADER_START: 42,
  NAME: 46,
};
const HeaderOffset = { NAME_LENGTH: 26, EXTRA_LENGTH: 28, NAME: 30 };
const ENCRYPTED_FLAG = 1;
const UTF8_FLAG = 0x800;
const DOS_HOST_SYSTEM = 0;
const WESTERN_CODE_PAGE = 850;

const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_VALUE_BYTES = 8;
const EXTRA_HEADER_BYTES = 4;
/** From the end record back to the ZIP64 end record's address, and from there to the directory's. */
const Zip64Offset = { END_RECORD_ADDRESS: -12, DIRECTORY_START: 48 };

const readUint64 = (view, offset) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

function findDirectoryStart(view) {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_BYTES); offset--) {
    if (view.getUint32(offset, true) !== END_SIGNATURE) continue;
    const start = view.getUint32(offset + EndOffset.DIRECTORY_START, true);
    if (start !== ZIP64_MARKER) return start;
    return readUint64(
      view,
      readUint64(view, offset + Zip64Offset.END_RECORD_ADDRESS) + Zip64Offset.DIRECTORY_START,
    );
  }
  throw new RangeError('The end of central directory record is absent');
}

/** Returns `[size, compressedSize, headerStart]`; ZIP64 moves each of them to an extra field. */
function readEntryExtents(view, entryStart, extraStart) {
  const values = [EntryOffset.SIZE, EntryOffset.COMPRESSED_SIZE, EntryOffset.HEADER_START].map(
    (offset) => view.getUint32(entryStart + offset, true),
  );
  if (!values.includes(ZIP64_MARKER)) return values;
  let cursor = extraStart;
  while (view.getUint16(cursor, true) !== ZIP64_EXTRA_ID)
    cursor += EXTRA_HEADER_BYTES + view.getUint16(cursor + 2, true);
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER
      ? readUint64(view, cursor + EXTRA_HEADER_BYTES + ZIP64_VALUE_BYTES * valueIndex++)
      : value,
  );
}

/** Windows writes names in its DOS code page; other systems write UTF-8, with or without the flag. */
function decodePath(nameBytes, flags, hostSystem) {
  const isDosName = hostSystem === DOS_HOST_SYSTEM && !(flags & UTF8_FLAG);
  return (isDosName ? createDosDecoder(WESTERN_CODE_PAGE) : new TextDecoder()).decode(nameBytes);
}

/**
 * Yields `{path, method, isEncrypted, sizeBytes, checksum, compressedBytes}` for each entry of a zip,
 * without touching its data. Throws a RangeError when the zip is damaged.
 */
export function* readZipDirectory(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset) => view.getUint16(offset, true);

  let start = findDirectoryStart(view);
  while (![END_SIGNATURE, ZIP64_END_SIGNATURE].includes(view.getUint32(start, true))) {
    if (view.getUint32(start, true) !== ENTRY_SIGNATURE)
      throw new RangeError(`No directory entry at offset=${start}`);
    const flags = readUint16(start + EntryOffset.FLAGS);
    const extraStart = start + EntryOffset.NAME + readUint16(start + EntryOffset.NAME_LENGTH);
    const [sizeBytes, compressedSize, headerStart] = readEntryExtents(view, start, extraStart);
    const dataStart =
      headerStart +
      HeaderOffset.NAME +
      readUint16(headerStart + HeaderOffset.NAME_LENGTH) +
      readUint16(headerStart + HeaderOffset.EXTRA_LENGTH);
    yield {
      path: decodePath(
        bytes.subarray(start + EntryOffset.NAME, extraStart),
        flags,
        bytes[start + EntryOffset.HOST_SYSTEM],
      ),
      method: readUint16(start + EntryOffset.METHOD),
      isEncrypted: Boolean(flags & ENCRYPTED_FLAG),
      sizeBytes,
      checksum: view.getInt32(start + EntryOffset.CHECKSUM, true),
      compressedBytes: bytes.subarray(dataStart, dataStart + compressedSize),
    };
    start =
      extraStart +
      readUint16(start + EntryOffset.EXTRA_LENGTH) +
      readUint16(start + EntryOffset.COMMENT_LENGTH);
  }
}
