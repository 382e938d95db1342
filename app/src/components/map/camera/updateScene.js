import {
  computePixelsPerMeter,
  computeWorldSizePx,
  projectLatitude,
  projectLongitude,
  unprojectY,
} from '../../../domain/geometry/webMercator';
import { computeVisibleBounds, convertBoundsToBbox } from './createMapCamera';

const REGION_MARGIN_PX = 96;
// Native transforms are 32-bit floats, so layers are laid out around a nearby origin.
const MAX_ORIGIN_DISTANCE_PX = 8192;
const MAX_ZOOM_DRIFT = 0.5;

function createPlane({ x, y, zoom }) {
  const worldSizePx = computeWorldSizePx(zoom);
  return {
    originX: x,
    originY: y,
    zoom,
    worldSizePx,
    pixelsPerMeter: computePixelsPerMeter(zoom, unprojectY(y)),
    toPixelX: (lon) => (projectLongitude(lon) - x) * worldSizePx,
    toPixelY: (lat) => (projectLatitude(lat) - y) * worldSizePx,
  };
}

function createRegion(plane, visibleBounds) {
  const margin = REGION_MARGIN_PX / plane.worldSizePx;
  const bounds = {
    minX: visibleBounds.minX - margin,
    maxX: visibleBounds.maxX + margin,
    minY: visibleBounds.minY - margin,
    maxY: visibleBounds.maxY + margin,
  };
  return {
    bounds,
    bbox: convertBoundsToBbox(bounds),
    rectangle: [
      (bounds.minX - plane.originX) * plane.worldSizePx,
      (bounds.minY - plane.originY) * plane.worldSizePx,
      (bounds.maxX - plane.originX) * plane.worldSizePx,
      (bounds.maxY - plane.originY) * plane.worldSizePx,
    ],
  };
}

function isPlaneUsable(plane, view, maxZoomDrift) {
  const distancePx = Math.hypot(view.x - plane.originX, view.y - plane.originY) * plane.worldSizePx;
  return distancePx < MAX_ORIGIN_DISTANCE_PX && Math.abs(view.zoom - plane.zoom) <= maxZoomDrift;
}

function containsBounds(outer, inner) {
  return (
    outer.minX <= inner.minX &&
    outer.maxX >= inner.maxX &&
    outer.minY <= inner.minY &&
    outer.maxY >= inner.maxY
  );
}

/**
 * Returns what the layers lay out for a camera view: a pixel `plane` and the `region` of it to
 * fill. It returns the same `scene` for as long as a transform alone can show the view.
 * With `isSettled`, the plane also matches the zoom exactly, so that lines have their true width.
 */
export function updateScene(scene, view, { isSettled = false } = {}) {
  if (view.width === 0 || view.height === 0) return scene;
  const visibleBounds = computeVisibleBounds(view);
  const canKeepPlane = scene && isPlaneUsable(scene.plane, view, isSettled ? 0 : MAX_ZOOM_DRIFT);
  if (canKeepPlane && containsBounds(scene.region.bounds, visibleBounds)) return scene;
  const plane = canKeepPlane ? scene.plane : createPlane(view);
  return { plane, region: createRegion(plane, visibleBounds) };
}
