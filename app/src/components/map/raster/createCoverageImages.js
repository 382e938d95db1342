import {
  createCoverageRasterizer,
  RASTER_SIZE,
} from '../../../domain/coverage/createCoverageRasterizer';
import { encodeIndexedPng } from '../../../formats/png/encodeIndexedPng';

export const REDRAW_INTERVAL_MS = 200;
const CATCH_UP_INTERVAL_MS = 16;
const MAX_ENCODED_IMAGES_PER_STEP = 2;
const SCREEN_PIXELS_PER_SAMPLE = 2;

const getLevel = (images) => images[0]?.level;

/**
 * Keeps the images (`{key, bbox, uri}`) of one coverage layer current, five times a second. A step
 * encodes only rasters that changed, and at most two; the rest follow on the next frames.
 */
export function createCoverageImages({ layer, palette, rateScale, clock, onChange }) {
  const rasterizer = createCoverageRasterizer(layer, { rateScale });
  let imagesByKey = new Map();
  let publishedImages = [];
  let view = null;
  let timer = null;
  let nextRedrawMs = 0;
  let drawnRevision = null;

  function encodeRaster({ key, level, bbox, revision, pixels }) {
    const uri = encodeIndexedPng({ width: RASTER_SIZE, height: RASTER_SIZE, pixels, palette });
    return { key, level, bbox, revision, uri };
  }

  /** Encodes the rasters whose images are oldest, and returns whether all are now current. */
  function encodeChangedRasters(rasters) {
    const getImageRevision = ({ key }) => imagesByKey.get(key)?.revision ?? 0;
    const changedRasters = rasters
      .filter((raster) => getImageRevision(raster) !== raster.revision)
      .sort((first, second) => getImageRevision(first) - getImageRevision(second));
    for (const raster of changedRasters.slice(0, MAX_ENCODED_IMAGES_PER_STEP)) {
      imagesByKey.set(raster.key, encodeRaster(raster));
    }
    return changedRasters.length <= MAX_ENCODED_IMAGES_PER_STEP;
  }

  function publishImages(rasters, isViewDrawn) {
    const images = rasters.map(({ key }) => imagesByKey.get(key)).filter(Boolean);
    imagesByKey = new Map(images.map((image) => [image.key, image]));
    // After a zoom, the previous resolution stays on screen until the new one can replace it.
    const isNewLevel =
      publishedImages.length > 0 && getLevel(publishedImages) !== getLevel(rasters);
    if (isNewLevel && !(isViewDrawn && images.length === rasters.length)) return;
    const publishedSet = new Set(publishedImages);
    if (images.length === publishedSet.size && images.every((image) => publishedSet.has(image))) {
      return;
    }
    publishedImages = images;
    onChange(images);
  }

  function drawChanges() {
    if (drawnRevision === layer.revision) return true;
    const { rasters, isComplete } = rasterizer.update(view);
    const isCurrent = encodeChangedRasters(rasters) && isComplete;
    publishImages(rasters, isComplete);
    drawnRevision = isCurrent ? layer.revision : null;
    return isCurrent;
  }

  function runStep() {
    const startMs = clock.getMonotonicMs();
    if (startMs >= nextRedrawMs) nextRedrawMs = startMs + REDRAW_INTERVAL_MS;
    const delayMs = drawChanges() ? nextRedrawMs - clock.getMonotonicMs() : 0;
    timer = clock.setTimeout(runStep, Math.max(CATCH_UP_INTERVAL_MS, delayMs));
  }

  return {
    setView({ bbox, pixelsPerMeter }) {
      view = { bbox, metersPerSample: SCREEN_PIXELS_PER_SAMPLE / pixelsPerMeter };
      drawnRevision = null;
      clock.clearTimeout(timer);
      timer = clock.setTimeout(runStep, 0);
    },
    dispose() {
      clock.clearTimeout(timer);
      rasterizer.dispose();
    },
  };
}
