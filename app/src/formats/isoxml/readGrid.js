import { FileFormatError } from '../createIssueLog';
import { readNumber } from '../xml/elements';
import { convertRawToRate } from './codes';

const MAX_CELL_COUNT = 12_500_000;
const CELLS_PER_SLICE = 65536;
const ZONE_CODE_COUNT = 256;

/** Reads the position and size of a GRD; throws when they cannot describe a grid. */
export function readGridLayout(gridElement) {
  const [minLat, minLon, cellHeightDeg, cellWidthDeg, columnCount, rowCount] = [...'ABCDEF'].map(
    (name) => readNumber(gridElement, name),
  );
  const isValid =
    Math.abs(minLat) <= 90 &&
    Math.abs(minLon) <= 180 &&
    [cellHeightDeg, cellWidthDeg].every((sizeDeg) => sizeDeg > 0 && sizeDeg <= 1) &&
    [columnCount, rowCount].every((count) => Number.isInteger(count) && count > 0) &&
    columnCount * rowCount <= MAX_CELL_COUNT;
  if (!isValid) {
    const fileName = gridElement.attributes.G;
    throw new FileFormatError('import.invalidGrid', `GRD ${fileName} has an invalid layout`, {
      fileName,
    });
  }
  return { minLat, minLon, cellHeightDeg, cellWidthDeg, columnCount, rowCount };
}

/** Any other length means that cells would be read at the wrong positions. */
function checkLength(bytes, expectedBytes) {
  if (bytes.length === expectedBytes) return;
  throw new FileFormatError(
    'import.gridSizeMismatch',
    `Grid has ${bytes.length} bytes, expected ${expectedBytes}`,
    {
      actualBytes: bytes.length,
      expectedBytes,
    },
  );
}

/** Reads a type 1 grid; `ratesByZoneCode` is a Map. A cell whose zone has no rate is NaN. */
export async function readZoneCodeCells(bytes, cellCount, ratesByZoneCode, slicer) {
  checkLength(bytes, cellCount);
  const rateTable = Float64Array.from(
    { length: ZONE_CODE_COUNT },
    (_, code) => ratesByZoneCode.get(code) ?? NaN,
  );
  const rates = new Float64Array(cellCount);
  for (let start = 0; start < cellCount; start += CELLS_PER_SLICE) {
    const end = Math.min(cellCount, start + CELLS_PER_SLICE);
    for (let index = start; index < end; index++) rates[index] = rateTable[bytes[index]];
    await slicer.yieldIfDue();
  }
  return rates;
}

/** Reads layer `layerIndex` of a type 2 grid, whose cells hold `layerCount` values each. */
export async function readValueCells(
  bytes,
  cellCount,
  { layerIndex, layerCount, quantity },
  slicer,
) {
  checkLength(bytes, cellCount * layerCount * Int32Array.BYTES_PER_ELEMENT);
  // The copy aligns the values; every phone is little-endian, like the file.
  const values = new Int32Array(new Uint8Array(bytes).buffer);
  const rates = new Float64Array(cellCount);
  let previousRaw = 0;
  let rate = 0;
  for (let start = 0; start < cellCount; start += CELLS_PER_SLICE) {
    const end = Math.min(cellCount, start + CELLS_PER_SLICE);
    for (let index = start; index < end; index++) {
      const raw = values[index * layerCount + layerIndex];
      if (raw !== previousRaw) {
        previousRaw = raw;
        rate = convertRawToRate(raw, quantity);
      }
      rates[index] = rate;
    }
    await slicer.yieldIfDue();
  }
  return rates;
}
