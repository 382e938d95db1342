import {
  CELL_SHIFT,
  TILE_SHIFT,
  computeGridKey,
  computePixelSize,
  convertLatToY,
  convertLonToX,
  convertXToLon,
  convertYToLat,
} from './coverageGrid';
import { BLOCK_SHIFT } from './CoverageLayer';
import { RASTER_SHIFT, RASTER_SIZE, drawTile } from './drawTile';

export { RASTER_SIZE };

/** Level 4 is left out: it would decode every mask of a large field for little more than cells. */
const LEVELS = [0, 1, 2, 3, 5, 6, 7, 8];
/** The work of one `update`, in tiles drawn from cells; a tile drawn from masks counts for more. */
const WORK_BUDGET = 160;
const MASK_TILE_COST = 16;
const MAX_HIDDEN_RASTER_COUNT = 64;

function selectLevel(metersPerSample, lat) {
  const idealLevel = Math.round(Math.log2(metersPerSample / computePixelSize(lat).heightM));
  return LEVELS.find((level) => level >= idealLevel) ?? LEVELS[LEVELS.length - 1];
}

function createRaster(level, column, row) {
  const sizePx = RASTER_SIZE << level;
  return {
    key: `${level}/${column}/${row}`,
    level,
    column,
    row,
    bbox: [
      convertXToLon(column * sizePx),
      convertYToLat(row * sizePx),
      convertXToLon((column + 1) * sizePx),
      convertYToLat((row + 1) * sizePx),
    ],
    revision: 0,
    pixels: null,
    pendingTiles: new Set(),
  };
}

/**
 * Turns a coverage layer into square images for the map, at a resolution that suits the zoom.
 * Each `update` does a bounded amount of work and draws only tiles that changed or came into view,
 * so its cost depends on neither the covered area nor the zoom.
 *
 * A raster is `{key, bbox, revision, pixels}`. `pixels` holds RASTER_SIZE² palette indexes, north
 * row first, and is overwritten in place whenever `revision` rises. Index 0 is uncovered. The
 * others are pass counts (1 to MAX_PASS_COUNT) or, with `rateScale` = `{productId, minRate,
 * maxRate, classCount}`, equal classes of the applied rate (1 to `classCount`).
 */
export function createCoverageRasterizer(layer, { rateScale = null } = {}) {
  const indexedRateScale = rateScale && {
    ...rateScale,
    productIndex: layer.productIds.indexOf(rateScale.productId),
  };
  const rastersByLevel = new Map(LEVELS.map((level) => [level, new Map()]));
  const changedTiles = new Set();
  // Shared by all rasters, so that one evicted and drawn again never repeats a revision.
  let lastRevision = 0;
  const recordTileChange = (tile) => changedTiles.add(tile);
  layer.events.on('tileChanged', recordTileChange);

  /** Calls `visit(column, row)` for the rasters of `level` that the tile touches. */
  function visitRastersOfTile(tile, level, visit) {
    const shift = RASTER_SHIFT + level;
    const [x, y] = [tile.column << TILE_SHIFT, tile.row << TILE_SHIFT];
    const count = Math.max(1, (1 << TILE_SHIFT) >> shift);
    for (let index = 0; index < count * count; index += 1) {
      visit((x >> shift) + (index % count), (y >> shift) + Math.floor(index / count));
    }
  }

  function distributeChangedTiles() {
    changedTiles.forEach((tile) => {
      rastersByLevel.forEach((rasters, level) => {
        visitRastersOfTile(tile, level, (column, row) => {
          rasters.get(computeGridKey(column, row))?.pendingTiles.add(tile);
        });
      });
    });
    changedTiles.clear();
  }

  function listTilesOfRaster({ level, column, row }) {
    const shift = RASTER_SHIFT + level;
    const blockShift = TILE_SHIFT + BLOCK_SHIFT;
    const blockCount = Math.max(1, (1 << shift) >> blockShift);
    const tiles = [];
    for (let index = 0; index < blockCount * blockCount; index += 1) {
      const blockColumn = ((column << shift) >> blockShift) + (index % blockCount);
      const blockRow = ((row << shift) >> blockShift) + Math.floor(index / blockCount);
      tiles.push(...(layer.blocks.get(computeGridKey(blockColumn, blockRow))?.tiles ?? []));
    }
    if (shift >= blockShift) return tiles;
    const commonShift = Math.max(shift, TILE_SHIFT);
    return tiles.filter(
      (tile) =>
        (tile.column << TILE_SHIFT) >> commonShift === (column << shift) >> commonShift &&
        (tile.row << TILE_SHIFT) >> commonShift === (row << shift) >> commonShift,
    );
  }

  function getRaster(level, column, row) {
    const rasters = rastersByLevel.get(level);
    const key = computeGridKey(column, row);
    if (!rasters.has(key)) {
      const raster = createRaster(level, column, row);
      raster.pendingTiles = new Set(listTilesOfRaster(raster));
      rasters.set(key, raster);
    }
    return rasters.get(key);
  }

  /** Returns the rasters that intersect `bbox`, nearest to its centre first. */
  function listRastersInView([west, south, east, north], level) {
    const shift = RASTER_SHIFT + level;
    const [firstColumn, lastColumn] = [west, east].map((lon) => convertLonToX(lon) >> shift);
    const [firstRow, lastRow] = [south, north].map((lat) => convertLatToY(lat) >> shift);
    const addresses = new Map();
    const addAddress = (column, row) => {
      if (column < firstColumn || column > lastColumn || row < firstRow || row > lastRow) return;
      addresses.set(computeGridKey(column, row), { column, row });
    };
    const rasterCount = (lastColumn - firstColumn + 1) * (lastRow - firstRow + 1);
    if (level === LEVELS[LEVELS.length - 1] && rasterCount > layer.blocks.size) {
      // Zoomed far out, the view holds more rasters than the layer has blocks.
      layer.blocks.forEach((block) => visitRastersOfTile(block.tiles[0], level, addAddress));
    } else {
      for (let row = firstRow; row <= lastRow; row += 1) {
        for (let column = firstColumn; column <= lastColumn; column += 1) addAddress(column, row);
      }
    }
    const computeDistance = ({ column, row }) =>
      Math.abs(2 * column - firstColumn - lastColumn) + Math.abs(2 * row - firstRow - lastRow);
    return Array.from(addresses.values(), ({ column, row }) => getRaster(level, column, row)).sort(
      (first, second) => computeDistance(first) - computeDistance(second),
    );
  }

  /** Draws the raster's pending tiles until `budget` is spent, and returns what is left of it. */
  function drawPendingTiles(raster, budget) {
    if (raster.pendingTiles.size === 0 || budget <= 0) return budget;
    let remainingBudget = budget;
    raster.pixels ??= new Uint8Array(RASTER_SIZE * RASTER_SIZE);
    raster.revision = ++lastRevision;
    for (const tile of raster.pendingTiles) {
      if (remainingBudget <= 0) break;
      drawTile(raster, tile, indexedRateScale);
      raster.pendingTiles.delete(tile);
      remainingBudget -= raster.level < CELL_SHIFT ? MASK_TILE_COST : 1;
    }
    return remainingBudget;
  }

  function evictHiddenRasters(visibleRasters) {
    const rasterCount = [...rastersByLevel.values()].reduce((sum, { size }) => sum + size, 0);
    if (rasterCount - visibleRasters.length <= MAX_HIDDEN_RASTER_COUNT) return;
    rastersByLevel.forEach((rasters) => rasters.clear());
    visibleRasters.forEach((raster) => {
      rastersByLevel.get(raster.level).set(computeGridKey(raster.column, raster.row), raster);
    });
  }

  return {
    /**
     * Returns `{rasters, isComplete}` for the view. While `isComplete` is false, some coverage is
     * not drawn yet: call again on a following frame.
     */
    update({ bbox, metersPerSample }) {
      distributeChangedTiles();
      const rasters = listRastersInView(bbox, selectLevel(metersPerSample, bbox[1]));
      rasters.reduce((budget, raster) => drawPendingTiles(raster, budget), WORK_BUDGET);
      evictHiddenRasters(rasters);
      return {
        rasters: rasters.filter((raster) => raster.pixels !== null),
        isComplete: rasters.every((raster) => raster.pendingTiles.size === 0),
      };
    },
    dispose() {
      layer.events.off('tileChanged', recordTileChange);
    },
  };
}
