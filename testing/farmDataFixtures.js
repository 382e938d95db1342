import { strToU8, unzipSync, zipSync } from 'fflate';

const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);

/** Turns `{path: text or bytes}` into what the file picker returns. */
export function createPickedFiles(contentsByPath) {
  return Object.entries(contentsByPath).map(([path, content]) => {
    const bytes = toBytes(content);
    return { path, sizeBytes: bytes.length, readBytes: async () => bytes };
  });
}

/** Zips `{path: text or bytes}`. */
export function createZip(contentsByPath) {
  return zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([path, content]) => [path, toBytes(content)]),
    ),
    { level: 1 },
  );
}

/** Returns a closed clockwise ring of [lon, lat], which is an exterior in a shapefile. */
export function createBoxRing(west, south, east, north) {
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

/** Returns the text of a TASKDATA.XML that holds the elements in `body`. */
export function createTaskData(body, versionMajor = 4) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<ISO11783_TaskData VersionMajor="${versionMajor}" VersionMinor="3" ManagementSoftwareManufacturer="Farm Office" ManagementSoftwareVersion="9" DataTransferOrigin="1">
${body}
</ISO11783_TaskData>`;
}

/** Returns the text of an LSG of `type` through the [lon, lat] `points`. */
export function createLineString(type, points, attributes = '') {
  return `<LSG A="${type}" ${attributes}>${points.map(([lon, lat]) => `<PNT A="2" C="${lat}" D="${lon}"/>`).join('\n')}</LSG>`;
}

/** Returns the text of a PLN of `type` with an exterior ring and `holes`. */
export function createPolygon(type, exterior, ...holes) {
  return `<PLN A="${type}">${createLineString(1, exterior)}${holes.map((hole) => createLineString(2, hole)).join('')}</PLN>`;
}

export const encodeInt32Cells = (values) => new Uint8Array(Int32Array.from(values).buffer);

const SHAPE_HEADER_BYTES = 100;

function createShapeFile(contentBytes, shapeType) {
  const bytes = Buffer.alloc(SHAPE_HEADER_BYTES + contentBytes);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(shapeType, 32);
  return bytes;
}

function encodeShapeRecord(rings, recordNumber, shapeType) {
  const points = rings.flat();
  const pointsOffset = 52 + 4 * rings.length;
  const record = Buffer.alloc(pointsOffset + 16 * points.length);
  record.writeInt32BE(recordNumber, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(shapeType, 8);
  record.writeInt32LE(rings.length, 44);
  record.writeInt32LE(points.length, 48);
  rings.forEach((_, index) =>
    record.writeInt32LE(rings.slice(0, index).flat().length, 52 + 4 * index),
  );
  points
    .flat()
    .forEach((coordinate, index) => record.writeDoubleLE(coordinate, pointsOffset + 8 * index));
  return record;
}

function encodeShapes(shapes, shapeType) {
  const records = shapes.map((rings, index) => encodeShapeRecord(rings, index + 1, shapeType));
  const shp = createShapeFile(
    records.reduce((sum, record) => sum + record.length, 0),
    shapeType,
  );
  const shx = createShapeFile(8 * records.length, shapeType);
  let offset = SHAPE_HEADER_BYTES;
  records.forEach((record, index) => {
    shx.writeInt32BE(offset / 2, SHAPE_HEADER_BYTES + 8 * index);
    shx.writeInt32BE((record.length - 8) / 2, SHAPE_HEADER_BYTES + 8 * index + 4);
    offset += record.copy(shp, offset);
  });
  return { shp, shx };
}

const CELL_BYTES = 32;

function encodeTable(rows, { textColumns, textEncoding, languageDriver }) {
  const names = Object.keys(rows[0]);
  const headerBytes = 32 * (names.length + 1) + 1;
  const recordBytes = 1 + CELL_BYTES * names.length;
  const dbf = Buffer.alloc(headerBytes + recordBytes * rows.length).fill(' ', headerBytes);
  dbf[0] = 3;
  dbf.writeUInt32LE(rows.length, 4);
  dbf.writeUInt16LE(headerBytes, 8);
  dbf.writeUInt16LE(recordBytes, 10);
  dbf[29] = languageDriver;
  dbf[headerBytes - 1] = 0x0d;
  names.forEach((name, column) => {
    const descriptorOffset = 32 * (column + 1);
    dbf.write(name, descriptorOffset);
    dbf.write(textColumns.includes(name) ? 'C' : 'N', descriptorOffset + 11);
    dbf[descriptorOffset + 16] = CELL_BYTES;
    rows.forEach((row, index) =>
      dbf.write(
        String(row[name]),
        headerBytes + recordBytes * index + 1 + CELL_BYTES * column,
        CELL_BYTES,
        textEncoding,
      ),
    );
  });
  return dbf;
}

/**
 * Returns the files of a shapefile as `{path: content}`. A feature is `{rings, ...attributes}`; each
 * attribute is written as its text, in a numeric column without decimals unless in `textColumns`.
 */
export function createShapefile(basePath, features, options = {}) {
  const {
    prj = WGS84_PRJ,
    shapeType = 5,
    textColumns = ['name', 'unit'],
    textEncoding = 'latin1',
    languageDriver = 0,
  } = options;
  const { shp, shx } = encodeShapes(
    features.map(({ rings }) => rings),
    shapeType,
  );
  const dbf = encodeTable(
    features.map(({ rings, ...attributes }) => attributes),
    { textColumns, textEncoding, languageDriver },
  );
  const contents = Object.entries({ shp, shx, dbf }).map(([extension, bytes]) => [
    `${basePath}.${extension}`,
    new Uint8Array(bytes),
  ]);
  return { ...Object.fromEntries(contents), ...(prj && { [`${basePath}.prj`]: prj }) };
}

/** A slicer that never yields, for tests that do not examine slicing. */
export const IMMEDIATE_SLICER = { isDue: () => false, yieldIfDue: async () => undefined };

/** Returns a zip's files as `{path: bytes}`. */
export const extractZip = (bytes) => unzipSync(bytes);
