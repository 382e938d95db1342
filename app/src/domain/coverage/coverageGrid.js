import { computeMetersPerDegree } from '../geometry/localProjection';

/**
 * Coverage is addressed in pixels, which are geohash-11 rectangles (about 15 cm high) counted
 * east from 180° W and north from 90° S. A cell is a geohash-9 rectangle of 32 × 32 pixels, and a
 * tile is 8 × 8 cells.
 */
const PIXEL_SIZE_DEG = 360 / 2 ** 28;
export const CELL_SHIFT = 5;
export const CELL_SIZE_PX = 1 << CELL_SHIFT;
export const PIXELS_PER_CELL = CELL_SIZE_PX * CELL_SIZE_PX;
export const TILE_SHIFT = 8;
export const TILE_SIZE_PX = 1 << TILE_SHIFT;
export const CELLS_PER_TILE_SIDE = TILE_SIZE_PX / CELL_SIZE_PX;
export const CELLS_PER_TILE = CELLS_PER_TILE_SIDE * CELLS_PER_TILE_SIDE;
/** One 32-bit word holds one pixel row of one cell, westernmost pixel in the lowest bit. */
export const WORDS_PER_ROW = CELLS_PER_TILE_SIDE;
export const WORDS_PER_MASK = WORDS_PER_ROW * TILE_SIZE_PX;

const TILE_COLUMN_COUNT = 2 ** 20;
const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const GEOHASH_CHARACTER_BITS = 5;
const CELL_COLUMN_BITS = 23;
const CELL_ROW_BITS = 22;

export const convertLonToX = (lon) => (lon + 180) / PIXEL_SIZE_DEG;
export const convertLatToY = (lat) => (lat + 90) / PIXEL_SIZE_DEG;
export const convertXToLon = (x) => x * PIXEL_SIZE_DEG - 180;
export const convertYToLat = (y) => y * PIXEL_SIZE_DEG - 90;

/** Returns one number that identifies a column and row of tiles or of any coarser square. */
export const computeGridKey = (column, row) => row * TILE_COLUMN_COUNT + column;

/** Returns the index of the cell that holds the pixel, within the pixel's tile. */
export function computeCellIndex(pixelX, pixelY) {
  const cellColumn = (pixelX % TILE_SIZE_PX) >> CELL_SHIFT;
  const cellRow = (pixelY % TILE_SIZE_PX) >> CELL_SHIFT;
  return cellRow * CELLS_PER_TILE_SIDE + cellColumn;
}

/** Returns the size of a pixel on the WGS84 ellipsoid at the latitude. */
export function computePixelSize(lat) {
  const { metersPerDegreeLat, metersPerDegreeLon } = computeMetersPerDegree(lat);
  return {
    widthM: metersPerDegreeLon * PIXEL_SIZE_DEG,
    heightM: metersPerDegreeLat * PIXEL_SIZE_DEG,
  };
}

/** Returns the ground area of one pixel in the tile row. */
export function computePixelAreaM2(tileRow) {
  const { widthM, heightM } = computePixelSize(convertYToLat((tileRow + 0.5) * TILE_SIZE_PX));
  return widthM * heightM;
}

/** Returns the geohash-9 of the cell that holds the pixel. */
export function encodeCellGeohash(pixelX, pixelY) {
  const cellColumn = pixelX >> CELL_SHIFT;
  const cellRow = pixelY >> CELL_SHIFT;
  let geohash = '';
  let characterValue = 0;
  for (let bitIndex = 0; bitIndex < CELL_COLUMN_BITS + CELL_ROW_BITS; bitIndex += 1) {
    const isLongitudeBit = bitIndex % 2 === 0;
    const shift = (isLongitudeBit ? CELL_COLUMN_BITS : CELL_ROW_BITS) - 1 - (bitIndex >> 1);
    characterValue =
      (characterValue << 1) | (((isLongitudeBit ? cellColumn : cellRow) >> shift) & 1);
    if ((bitIndex + 1) % GEOHASH_CHARACTER_BITS === 0) {
      geohash += GEOHASH_ALPHABET[characterValue];
      characterValue = 0;
    }
  }
  return geohash;
}
