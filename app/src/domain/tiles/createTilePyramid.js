import { computeTileRange } from '../geometry/webMercator';

/** An area also holds these coarse levels, so that the map has imagery when zoomed out. */
export const MIN_AREA_ZOOM = 10;

/** Returns the tile `levelCount` zoom levels coarser that contains `tile`. */
export function getAncestorTile({ zoom, x, y }, levelCount) {
  return { zoom: zoom - levelCount, x: x >> levelCount, y: y >> levelCount };
}

/**
 * Numbers the tiles of an area, coarse levels first and row by row, without listing them.
 * A download's progress is then a single count.
 */
export function createTilePyramid({ bbox, zoomMax }) {
  const levels = [];
  let tileCount = 0;
  for (let zoom = MIN_AREA_ZOOM; zoom <= zoomMax; zoom += 1) {
    const range = computeTileRange(bbox, zoom);
    const columnCount = range.maxX - range.minX + 1;
    levels.push({ ...range, zoom, columnCount, firstIndex: tileCount });
    tileCount += columnCount * (range.maxY - range.minY + 1);
  }

  return {
    tileCount,

    getTile(index) {
      const level = levels.filter(({ firstIndex }) => firstIndex <= index).pop();
      const offset = index - level.firstIndex;
      return {
        zoom: level.zoom,
        x: level.minX + (offset % level.columnCount),
        y: level.minY + Math.floor(offset / level.columnCount),
      };
    },

    /** Returns null for a tile outside the area. */
    findIndex({ zoom, x, y }) {
      const level = levels[zoom - MIN_AREA_ZOOM];
      if (!level || x < level.minX || x > level.maxX || y < level.minY || y > level.maxY) {
        return null;
      }
      return level.firstIndex + (y - level.minY) * level.columnCount + (x - level.minX);
    },
  };
}
