import { clamp } from '../clamp';

// World coordinates run from 0 to 1: x eastwards from 180° W, y southwards from the northern limit.

export const TILE_SIZE_PX = 256;
const MAX_LATITUDE_DEG = 85.051129;
const EQUATOR_LENGTH_M = 40075016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator world x of a longitude. */
export function projectLongitude(lon) {
  return (lon + 180) / 360;
}

/** Returns the Web Mercator world y of a latitude, clamped to the projection's limits. */
export function projectLatitude(lat) {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

/** Returns the longitude of a world x. */
export function unprojectX(x) {
  return x * 360 - 180;
}

/** Returns the latitude of a world y. */
export function unprojectY(y) {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

/** Returns the side of the whole world in pixels at a zoom level, which may be fractional. */
export function computeWorldSizePx(zoom) {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns the map scale at a zoom level and latitude. */
export function computePixelsPerMeter(zoom, lat) {
  return computeWorldSizePx(zoom) / (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Returns the bounding box of an XYZ tile. */
export function computeTileBbox({ zoom, x, y }) {
  const tileCount = 2 ** zoom;
  return [
    unprojectX(x / tileCount),
    unprojectY((y + 1) / tileCount),
    unprojectX((x + 1) / tileCount),
    unprojectY(y / tileCount),
  ];
}

/** Returns the inclusive range of XYZ tile indexes that covers `bbox` at an integer zoom level. */
export function computeTileRange([west, south, east, north], zoom) {
  const tileCount = 2 ** zoom;
  const toIndex = (world) => clamp(Math.floor(world * tileCount), 0, tileCount - 1);
  return {
    minX: toIndex(projectLongitude(west)),
    maxX: toIndex(projectLongitude(east)),
    minY: toIndex(projectLatitude(north)),
    maxY: toIndex(projectLatitude(south)),
  };
}

/** Lists the XYZ tiles that cover `bbox` at an integer zoom level. */
export function listTiles(bbox, zoom) {
  const { minX, maxX, minY, maxY } = computeTileRange(bbox, zoom);
  const tiles = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ zoom, x, y });
  }
  return tiles;
}
