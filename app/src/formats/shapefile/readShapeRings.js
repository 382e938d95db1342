import { FileFormatError } from '../createIssueLog';

// The package's ES module entry imports a dependency that has no React Native build.
const { parseShp } = require('shpjs');

const HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const INDEX_ENTRY_BYTES = 8;
const BYTES_PER_WORD = 2;
const FILE_CODE = 9994;
const SHAPE_TYPE_OFFSET = 32;
const POLYLINE_TYPE = 3;
const POLYGON_TYPES = [5, 15, 25];
const BATCH_BYTES = 32 * 1024;

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const createDamagedError = (reason) =>
  new FileFormatError('import.damagedShapefile', `Shapefile is damaged: ${reason}`);

function checkHeader(shpBytes) {
  const view = createView(shpBytes);
  if (shpBytes.length < HEADER_BYTES || view.getInt32(0) !== FILE_CODE)
    throw createDamagedError('no header');
  const shapeType = view.getInt32(SHAPE_TYPE_OFFSET, true);
  if (!POLYGON_TYPES.includes(shapeType)) {
    throw new FileFormatError(
      'import.notPolygons',
      `Shape type ${shapeType} is not a polygon type`,
    );
  }
}

/** An edited .shp keeps superseded records, and only the .shx says which ones are current. */
function* listRecords(shpBytes, shxBytes) {
  const shpView = createView(shpBytes);
  const readRecord = (offset) => {
    const contentWords =
      offset >= HEADER_BYTES && offset + RECORD_HEADER_BYTES <= shpBytes.length
        ? shpView.getUint32(offset + 4)
        : NaN;
    const end = offset + RECORD_HEADER_BYTES + contentWords * BYTES_PER_WORD;
    if (!(end <= shpBytes.length))
      throw createDamagedError(`record at offset ${offset} is incomplete`);
    return shpBytes.subarray(offset, end);
  };

  if (shxBytes) {
    const shxView = createView(shxBytes);
    for (
      let entry = HEADER_BYTES;
      entry + INDEX_ENTRY_BYTES <= shxBytes.length;
      entry += INDEX_ENTRY_BYTES
    ) {
      yield readRecord(shxView.getUint32(entry) * BYTES_PER_WORD);
    }
    return;
  }
  for (let offset = HEADER_BYTES; offset < shpBytes.length;) {
    const record = readRecord(offset);
    offset += record.length;
    yield record;
  }
}

/**
 * Polygon and PolyLine records share one layout. As polylines, shpjs returns every ring as it is
 * and no Z values; as polygons, it drops rings whose orientation it does not expect.
 */
function parseBatch(records, contentBytes) {
  const batch = new Uint8Array(HEADER_BYTES + contentBytes);
  createView(batch).setInt32(SHAPE_TYPE_OFFSET, POLYLINE_TYPE, true);
  let offset = HEADER_BYTES;
  for (const record of records) {
    batch.set(record, offset);
    offset += record.length;
  }
  try {
    return parseShp(batch).map((shape) =>
      shape?.type === 'LineString' ? [shape.coordinates] : (shape?.coordinates ?? []),
    );
  } catch (error) {
    throw createDamagedError(error.message);
  }
}

/** Yields `{shapes, fraction}` for one batch of records at a time; a shape is a list of rings. */
export function* readShapeRings(shpBytes, shxBytes) {
  checkHeader(shpBytes);
  let records = [];
  let batchBytes = 0;
  let readBytes = 0;
  for (const record of listRecords(shpBytes, shxBytes)) {
    records.push(record);
    batchBytes += record.length;
    if (batchBytes < BATCH_BYTES) continue;
    readBytes += batchBytes;
    yield {
      shapes: parseBatch(records, batchBytes),
      fraction: Math.min(1, readBytes / shpBytes.length),
    };
    records = [];
    batchBytes = 0;
  }
  yield { shapes: parseBatch(records, batchBytes), fraction: 1 };
}
