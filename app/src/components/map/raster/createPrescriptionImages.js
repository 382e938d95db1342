import { computeTileBbox, listTiles } from '../../../domain/geometry/webMercator';
import { summarizeRateMap } from '../../../domain/rateControl/summarizeRateMap';
import { createTimeSlicer } from '../../../domain/time/createTimeSlicer';
import { encodeIndexedPng } from '../../../formats/png/encodeIndexedPng';
import { applyOpacity, createRateScale } from './colorScales';
import { RATE_TILE_SIZE_PX, rasterizeRateMap } from './rasterizeRateMap';

const MAX_CACHED_IMAGE_COUNT = 256;
// Half a display frame, so that the map keeps moving while images are drawn.
const SLICE_MS = 8;

/**
 * Draws `rateMap` as map tiles, in slices, and caches them. `onChange` receives the images
 * (`{key, bbox, uri}`) once a view is complete, so the previous view stays on screen until then.
 */
export function createPrescriptionImages({ rateMap, opacity = 1, clock, onChange, onError }) {
  const imagesByKey = new Map();
  let scale = null;
  let requestedTiles = null;
  let isDrawing = false;

  async function drawTile(bbox, slicer) {
    scale ??= createRateScale(await summarizeRateMap(rateMap, slicer));
    const { getColorIndex } = scale;
    const palette = applyOpacity(scale.palette, opacity);
    const pixels = await rasterizeRateMap({ rateMap, bbox, getColorIndex, slicer });
    await slicer.yieldIfDue();
    const size = RATE_TILE_SIZE_PX;
    return pixels && encodeIndexedPng({ width: size, height: size, pixels, palette });
  }

  async function getImage(tile, slicer) {
    const key = `${tile.zoom}/${tile.x}/${tile.y}`;
    if (!imagesByKey.has(key)) {
      const bbox = computeTileBbox(tile);
      imagesByKey.set(key, { key, bbox, uri: await drawTile(bbox, slicer) });
      if (imagesByKey.size > MAX_CACHED_IMAGE_COUNT) {
        imagesByKey.delete(imagesByKey.keys().next().value);
      }
    }
    return imagesByKey.get(key);
  }

  /** Draws `tiles`, and gives up as soon as another view replaces them. */
  async function drawView(tiles, slicer) {
    const images = [];
    for (const tile of tiles) {
      images.push(await getImage(tile, slicer));
      if (tiles !== requestedTiles) return;
    }
    requestedTiles = null;
    onChange(images.filter((image) => image.uri));
  }

  async function drawRequestedViews() {
    isDrawing = true;
    const slicer = createTimeSlicer(clock, { sliceMs: SLICE_MS });
    try {
      while (requestedTiles) await drawView(requestedTiles, slicer);
    } finally {
      isDrawing = false;
    }
  }

  return {
    setView({ bbox, zoom }) {
      requestedTiles = listTiles(bbox, Math.round(zoom));
      if (!isDrawing) drawRequestedViews().catch(onError);
    },
    dispose() {
      requestedTiles = null;
    },
  };
}
