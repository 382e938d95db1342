import EventEmitter from 'eventemitter3';

import { SQUARE_METERS_PER_HECTARE } from '../units/units';
import {
  CELLS_PER_TILE,
  TILE_SHIFT,
  TILE_SIZE_PX,
  computeCellIndex,
  computeGridKey,
  computePixelAreaM2,
  convertLatToY,
  convertLonToX,
  convertXToLon,
  convertYToLat,
  encodeCellGeohash,
} from './coverageGrid';
import { CoverageTile } from './CoverageTile';

/** A block of 4 × 4 tiles is the unit of storage and of the spatial index. */
export const BLOCK_SHIFT = 2;

/**
 * What one implement has covered with one set of products in one task. `events` emits
 * 'tileChanged' with the tile, during the control step: listeners must only take note of it.
 */
export class CoverageLayer {
  constructor({ implementId, productIds }) {
    this.implementId = implementId;
    this.productIds = productIds;
    this.events = new EventEmitter();
    this.revision = 0;
    this.coveredAreaM2 = 0;
    this.firstAreaM2 = 0;
    this.tiles = new Map();
    this.blocks = new Map();
    this.expandedTiles = new Set();
    this.unsavedBlocks = new Set();
  }

  getAreaHa() {
    return this.coveredAreaM2 / SQUARE_METERS_PER_HECTARE;
  }

  /** Returns the bbox of the layer's tiles, or null while it has none. */
  computeBoundingBox() {
    if (this.tiles.size === 0) return null;
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    this.tiles.forEach(({ column, row }) => {
      west = Math.min(west, column);
      south = Math.min(south, row);
      east = Math.max(east, column + 1);
      north = Math.max(north, row + 1);
    });
    return [
      convertXToLon(west * TILE_SIZE_PX),
      convertYToLat(south * TILE_SIZE_PX),
      convertXToLon(east * TILE_SIZE_PX),
      convertYToLat(north * TILE_SIZE_PX),
    ];
  }

  /** Returns `{geohash, passCount, appliedRates}` at the position; null unless half covered. */
  getCell({ lat, lon }) {
    const pixelX = Math.floor(convertLonToX(lon));
    const pixelY = Math.floor(convertLatToY(lat));
    const tile = this.tiles.get(computeGridKey(pixelX >> TILE_SHIFT, pixelY >> TILE_SHIFT));
    if (!tile) return null;
    const cellIndex = computeCellIndex(pixelX, pixelY);
    const { passCounts, rates } = tile.readCells();
    if (passCounts[cellIndex] === 0) return null;
    return {
      geohash: encodeCellGeohash(pixelX, pixelY),
      passCount: passCounts[cellIndex],
      appliedRates: this.productIds.map((productId, productIndex) => ({
        productId,
        rate: rates[productIndex * CELLS_PER_TILE + cellIndex],
      })),
    };
  }

  /** Returns whether the mask pixel at the position has been treated. */
  isCovered({ lat, lon }) {
    return this.countCoveredSamples(convertLonToX(lon), convertLatToY(lat), 0, 0, 1) === 1;
  }

  /** Counts the covered pixels among `sampleCount` evenly spaced points, in pixel coordinates. */
  countCoveredSamples(startX, startY, stepX, stepY, sampleCount) {
    let coveredCount = 0;
    let tileColumn = -1;
    let tileRow = -1;
    let mask = null;
    for (let index = 0; index < sampleCount; index += 1) {
      const pixelX = (startX + stepX * index) | 0;
      const pixelY = (startY + stepY * index) | 0;
      if (pixelX >> 8 !== tileColumn || pixelY >> 8 !== tileRow) {
        tileColumn = pixelX >> 8;
        tileRow = pixelY >> 8;
        mask = this.getCoveredMask(tileColumn, tileRow);
      }
      if (mask !== null) {
        coveredCount += (mask[((pixelY & 255) << 3) | ((pixelX & 255) >> 5)] >>> (pixelX & 31)) & 1;
      }
    }
    return coveredCount;
  }

  /** Returns the tile's mask of covered pixels, or null if the layer has no such tile. */
  getCoveredMask(column, row) {
    const tile = this.tiles.get(computeGridKey(column, row));
    if (tile === undefined) return null;
    this.useTile(tile);
    return tile.masks[0];
  }

  /** Returns the expanded tile, created if necessary. Follow changes with `commitTileChange`. */
  getWritableTile(column, row) {
    const tile = this.tiles.get(computeGridKey(column, row)) ?? this.addTile({ column, row });
    this.useTile(tile);
    return tile;
  }

  /** Accounts for painting that added the given numbers of pixels to the tile. */
  commitTileChange(tile, coveredPixelCount, firstPixelCount) {
    tile.encoded = null;
    tile.coveredPixelCount += coveredPixelCount;
    tile.firstPixelCount += firstPixelCount;
    this.addArea(tile.row, coveredPixelCount, firstPixelCount);
    this.unsavedBlocks.add(this.getBlockOf(tile));
    this.revision += 1;
    this.events.emit('tileChanged', tile);
  }

  /** Adds an empty tile, or a stored one given its `encoded` form and pixel counts. */
  addTile(attributes) {
    const tile = new CoverageTile({ ...attributes, productCount: this.productIds.length });
    this.tiles.set(computeGridKey(tile.column, tile.row), tile);
    this.getBlockOf(tile).tiles.push(tile);
    this.addArea(tile.row, tile.coveredPixelCount, tile.firstPixelCount);
    return tile;
  }

  /** Collapses the encoded tiles that were not used since the previous call. */
  collapseIdleTiles() {
    this.expandedTiles.forEach((tile) => {
      if (!tile.isRecentlyUsed && tile.encoded !== null) {
        tile.collapse();
        this.expandedTiles.delete(tile);
      }
      tile.isRecentlyUsed = false;
    });
  }

  useTile(tile) {
    tile.isRecentlyUsed = true;
    if (tile.masks === null) {
      tile.expand();
      this.expandedTiles.add(tile);
    }
  }

  addArea(tileRow, coveredPixelCount, firstPixelCount) {
    const pixelAreaM2 = computePixelAreaM2(tileRow);
    this.coveredAreaM2 += coveredPixelCount * pixelAreaM2;
    this.firstAreaM2 += firstPixelCount * pixelAreaM2;
  }

  getBlockOf(tile) {
    const column = tile.column >> BLOCK_SHIFT;
    const row = tile.row >> BLOCK_SHIFT;
    const key = computeGridKey(column, row);
    if (!this.blocks.has(key)) this.blocks.set(key, { column, row, tiles: [] });
    return this.blocks.get(key);
  }
}
