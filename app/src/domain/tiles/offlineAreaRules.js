import { createLocalProjection } from '../geometry/localProjection';
import { listTiles } from '../geometry/webMercator';
import { BYTES_PER_MEGABYTE } from '../units/units';
import { createTilePyramid, MIN_AREA_ZOOM } from './createTilePyramid';

export const MAX_AREA_TILE_COUNT = 40_000;

const MAX_AREA_ZOOM = 19;
const ZOOM_CHOICE_COUNT = 4;
/** A typical 256 px JPEG of farmland. */
const ESTIMATED_TILE_BYTES = 20_000;
/** Takes in the headland, the gateway and the track around a field. */
const FIELD_MARGIN_M = 150;
/** One tile at this zoom shows a few fields. */
const PREVIEW_ZOOM = 15;

/** Returns `{tileCount, sizeMb, isTooLarge}` for an area before it is downloaded. */
export function estimateArea({ bbox, zoomMax }) {
  const { tileCount } = createTilePyramid({ bbox, zoomMax });
  return {
    tileCount,
    sizeMb: (tileCount * ESTIMATED_TILE_BYTES) / BYTES_PER_MEGABYTE,
    isTooLarge: tileCount > MAX_AREA_TILE_COUNT,
  };
}

/** Returns the area to download for a field's bounding box. */
export function addFieldMargin([west, south, east, north]) {
  const origin = { lat: south, lon: west };
  const offset = { eastM: FIELD_MARGIN_M, northM: FIELD_MARGIN_M };
  const { lat, lon } = createLocalProjection(origin).toGeographic(offset);
  const [lonMargin, latMargin] = [lon - west, lat - south];
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** Tells whether two bounding boxes share any ground. */
export function hasOverlap(first, second) {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

/** Returns the path of an area's tiles in the file store. */
export const getAreaDirectory = (areaId) => `tiles/${areaId}`;

/** Returns the path of one downloaded tile. It has no extension, as the format is the source's. */
export const getTilePath = (areaId, { zoom, x, y }) =>
  `${getAreaDirectory(areaId)}/${zoom}-${x}-${y}`;

/** Tells whether the tile with pyramid index `index` has been stored. */
export function isTileStored({ processedTileCount, missingRanges }, index) {
  if (index === null || index >= processedTileCount) return false;
  return !missingRanges.some(([first, last]) => index >= first && index <= last);
}

/** Returns `ranges`, ascending and inclusive, extended by a higher `index`. */
export function appendToRanges(ranges, index) {
  const [first, last] = ranges[ranges.length - 1] ?? [];
  if (last === index - 1) return [...ranges.slice(0, -1), [first, index]];
  return [...ranges, [index, index]];
}

/** Returns how many of an area's tiles the source had no imagery for. */
export function countMissingTiles({ missingRanges }) {
  return missingRanges.reduce((count, [first, last]) => count + last - first + 1, 0);
}

/** Returns a stored tile at the area's centre to represent it, or null if there is none yet. */
export function findPreviewTile(area) {
  const [west, south, east, north] = area.bbox;
  const center = [(west + east) / 2, (south + north) / 2];
  const pyramid = createTilePyramid(area);
  for (let zoom = PREVIEW_ZOOM; zoom >= MIN_AREA_ZOOM; zoom -= 1) {
    const [tile] = listTiles([...center, ...center], zoom);
    if (isTileStored(area, pyramid.findIndex(tile))) return tile;
  }
  return null;
}

/** Lists the maximum zooms to offer for a source whose imagery ends at `sourceMaxZoom`. */
export function listZoomChoices(sourceMaxZoom) {
  const finestZoom = Math.min(MAX_AREA_ZOOM, sourceMaxZoom);
  const zooms = Array.from({ length: ZOOM_CHOICE_COUNT }, (_, index) => finestZoom - index);
  return zooms.filter((zoom) => zoom >= MIN_AREA_ZOOM).reverse();
}
