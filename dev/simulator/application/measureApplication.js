import { projectBoundary } from '../tractor/planarGeometry';

const DEFAULT_CELL_SIZE_M = 0.1;

function createGrid(pointLists, cellSizeM) {
  const extent = { westM: Infinity, southM: Infinity, eastM: -Infinity, northM: -Infinity };
  for (const points of pointLists) {
    for (const { eastM, northM } of points) {
      extent.westM = Math.min(extent.westM, eastM);
      extent.eastM = Math.max(extent.eastM, eastM);
      extent.southM = Math.min(extent.southM, northM);
      extent.northM = Math.max(extent.northM, northM);
    }
  }
  // The irregular margin keeps cell centres off the round coordinates that test tracks use.
  const marginM = 1.0137;
  return {
    cellSizeM,
    westM: extent.westM - marginM,
    southM: extent.southM - marginM,
    columnCount: Math.ceil((extent.eastM - extent.westM + 2 * marginM) / cellSizeM),
    rowCount: Math.ceil((extent.northM - extent.southM + 2 * marginM) / cellSizeM),
  };
}

/** Calls `visitSpan(startIndex, endIndex)` for the cells whose centres are inside (even-odd). */
function rasterizeRings(grid, rings, visitSpan) {
  const crossingsByRow = new Map();
  for (const ring of rings) {
    ring.forEach((point, index) => {
      const next = ring[(index + 1) % ring.length];
      const [start, end] = point.northM < next.northM ? [point, next] : [next, point];
      const slope = (end.eastM - start.eastM) / (end.northM - start.northM);
      const endRow = Math.ceil((end.northM - grid.southM) / grid.cellSizeM);
      for (
        let row = Math.ceil((start.northM - grid.southM) / grid.cellSizeM);
        row < endRow;
        row += 1
      ) {
        const eastM = start.eastM + slope * (grid.southM + row * grid.cellSizeM - start.northM);
        if (!crossingsByRow.has(row)) crossingsByRow.set(row, []);
        crossingsByRow.get(row).push(Math.ceil((eastM - grid.westM) / grid.cellSizeM));
      }
    });
  }
  crossingsByRow.forEach((columns, row) => {
    columns.sort((first, second) => first - second);
    const rowStart = row * grid.columnCount;
    for (let index = 0; index < columns.length; index += 2) {
      visitSpan(rowStart + columns[index], rowStart + columns[index + 1]);
    }
  });
}

/**
 * Measures one boom's real work against a GeoJSON `boundary`, in square metres: the field, the
 * part that the boom passed over, and of that the applied, missed (gap) and repeated (overlap)
 * ground; and the product outside the field.
 */
export function measureApplication({
  record,
  boundary,
  boomIndex = 0,
  cellSizeM = DEFAULT_CELL_SIZE_M,
}) {
  const rings = projectBoundary(boundary, record.getProjection()).flat();
  const strips = record
    .listStrips({ includesClosedSections: true })
    .filter((strip) => strip.boomIndex === boomIndex);
  const grid = createGrid([...rings, ...strips.map((strip) => strip.corners)], cellSizeM);
  /** Per cell: 0 not passed over, else 1 plus the number of applications, up to 3. */
  const cells = new Uint8Array(grid.columnCount * grid.rowCount);
  for (const { corners, isOn } of strips) {
    rasterizeRings(grid, [corners], (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index += 1) {
        cells[index] = Math.min(3, Math.max(1, cells[index]) + Number(isOn));
      }
    });
  }

  const countCells = (counts, startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) counts[cells[index]] += 1;
  };
  const allCounts = [0, 0, 0, 0];
  const fieldCounts = [0, 0, 0, 0];
  countCells(allCounts, 0, cells.length);
  rasterizeRings(grid, rings, (startIndex, endIndex) =>
    countCells(fieldCounts, startIndex, endIndex),
  );

  const toAreas = (counts) => counts.map((count) => count * cellSizeM ** 2);
  const [unreachedM2, gapM2, singleM2, overlapM2] = toAreas(fieldCounts);
  const [, , allSingleM2, allOverlapM2] = toAreas(allCounts);
  const appliedM2 = singleM2 + overlapM2;
  return {
    fieldM2: unreachedM2 + gapM2 + appliedM2,
    passedOverM2: gapM2 + appliedM2,
    appliedM2,
    gapM2,
    overlapM2,
    outsideM2: allSingleM2 - singleM2 + (allOverlapM2 - overlapM2),
  };
}
