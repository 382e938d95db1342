import {
  createCoverageRasterizer,
  RASTER_SIZE,
} from '../../../domain/coverage/createCoverageRasterizer';
import { encodePackedPng } from '../../../formats/png/encodeIndexedPng';
import { packRaster } from './packRaster';

export const REDRAW_INTERVAL_MS = 200;
/** A step that starts this late shows a busy thread, which then gets half as many redraws. */
const MAX_LATENESS_MS = 16;
const BUSY_REDRAW_INTERVAL_MS = 400;
const CATCH_UP_INTERVAL_MS = 16;
const MAX_ENCODED_IMAGES_PER_STEP = 4;
const SCREEN_PIXELS_PER_SAMPLE = 2;

const getLevel = (images) => images[0]?.level;

/**
 * Keeps the images (`{key, bbox, uri}`) of one coverage layer current, five times a second. A step
 * encodes only rasters that changed, and at most four; the rest follow on the next frames.
 */
export function createCoverageImages({ layer, palette, hatch, rateScale, clock, onChange }) {
  const rasterizer = createCoverageRasterizer(layer, { rateScale });
  const passColorCount = hatch ? palette.length - 1 : palette.length;
  let entriesByKey = new Map();
  let publishedImages = [];
  let view = null;
  let timer = null;
  let nextRedrawMs = null;
  let drawnRevision = null;

  /** A raster is redrawn when any coverage near it changes, often without a pixel of its own. */
  function encodeRaster({ key, level, bbox, revision, pixels }) {
    const entry = entriesByKey.get(key);
    const { bitDepth, scanlines, hasChanged } = packRaster(
      pixels,
      passColorCount,
      entry?.scanlines,
      hatch,
    );
    const size = { width: RASTER_SIZE, height: RASTER_SIZE };
    const image = hasChanged
      ? { key, level, bbox, uri: encodePackedPng({ ...size, bitDepth, scanlines, palette }) }
      : entry?.image;
    entriesByKey.set(key, { revision, scanlines, image });
  }

  /** Encodes the rasters whose images are oldest, and returns whether all are now current. */
  function encodeChangedRasters(rasters) {
    const getEncodedRevision = ({ key }) => entriesByKey.get(key)?.revision ?? 0;
    const changedRasters = rasters
      .filter((raster) => getEncodedRevision(raster) !== raster.revision)
      .sort((first, second) => getEncodedRevision(first) - getEncodedRevision(second));
    changedRasters.slice(0, MAX_ENCODED_IMAGES_PER_STEP).forEach(encodeRaster);
    return changedRasters.length <= MAX_ENCODED_IMAGES_PER_STEP;
  }

  function publishImages(rasters, isViewDrawn) {
    const encodedRasters = rasters.filter(({ key }) => entriesByKey.has(key));
    entriesByKey = new Map(encodedRasters.map(({ key }) => [key, entriesByKey.get(key)]));
    // After a zoom, the previous resolution stays on screen until the new one can replace it.
    const isNewLevel =
      publishedImages.length > 0 && getLevel(publishedImages) !== getLevel(rasters);
    if (isNewLevel && !(isViewDrawn && encodedRasters.length === rasters.length)) return;
    const images = Array.from(entriesByKey.values(), ({ image }) => image).filter(Boolean);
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
    if (nextRedrawMs === null || startMs >= nextRedrawMs) {
      const isBusy = nextRedrawMs !== null && startMs - nextRedrawMs > MAX_LATENESS_MS;
      nextRedrawMs = startMs + (isBusy ? BUSY_REDRAW_INTERVAL_MS : REDRAW_INTERVAL_MS);
    }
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
