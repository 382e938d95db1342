import { createStore } from 'zustand/vanilla';

import { clamp } from '../../../domain/clamp';
import { toRadians } from '../../../domain/geometry/angles';
import {
  computeWorldSizePx,
  projectLatitude,
  projectLongitude,
  TILE_SIZE_PX,
  unprojectX,
  unprojectY,
} from '../../../domain/geometry/webMercator';

const MIN_ZOOM = 3;
export const MAX_ZOOM = 22;
const MAX_FIT_ZOOM = 19;
const FIT_PADDING_PX = 24;
const MIN_FIT_SIZE_PX = 64;

/** Limits a zoom level to the range that the map can show. */
export function clampZoom(zoom) {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the world coordinates under a point of the viewport. */
function convertScreenToWorld(view, screenX, screenY) {
  const worldSizePx = computeWorldSizePx(view.zoom);
  const cosine = Math.cos(toRadians(view.bearingDeg));
  const sine = Math.sin(toRadians(view.bearingDeg));
  const deltaX = (screenX - view.focusX) / worldSizePx;
  const deltaY = (screenY - view.focusY) / worldSizePx;
  return {
    x: view.x + deltaX * cosine - deltaY * sine,
    y: view.y + deltaX * sine + deltaY * cosine,
  };
}

/** Returns the world rectangle around the rotated viewport. */
export function computeVisibleBounds(view) {
  const corners = [
    convertScreenToWorld(view, 0, 0),
    convertScreenToWorld(view, view.width, 0),
    convertScreenToWorld(view, 0, view.height),
    convertScreenToWorld(view, view.width, view.height),
  ];
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  return {
    minX: Math.min(...xValues),
    maxX: Math.max(...xValues),
    minY: Math.min(...yValues),
    maxY: Math.max(...yValues),
  };
}

/** Converts a world rectangle to a geographic bounding box. */
export function convertBoundsToBbox({ minX, maxX, minY, maxY }) {
  return [unprojectX(minX), unprojectY(maxY), unprojectX(maxX), unprojectY(minY)];
}

/**
 * Creates the map's camera. Its view places the world point (`x`, `y`) at the screen point
 * (`focusX`, `focusY`), the center of the area that `insets` leave, with `bearingDeg` pointing up.
 */
export function createMapCamera() {
  const store = createStore(() => ({
    x: 0.5,
    y: 0.35,
    zoom: MIN_ZOOM,
    bearingDeg: 0,
    width: 0,
    height: 0,
    focusX: 0,
    focusY: 0,
    innerWidth: 0,
    innerHeight: 0,
  }));

  function setViewport({ width, height }, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
    const innerWidth = width - left - right;
    const innerHeight = height - top - bottom;
    const focus = { focusX: left + innerWidth / 2, focusY: top + innerHeight / 2 };
    store.setState({ width, height, innerWidth, innerHeight, ...focus });
  }

  function moveTo({ lat, lon }, changes) {
    store.setState({ x: projectLongitude(lon), y: projectLatitude(lat), ...changes });
  }

  function fitBbox([west, south, east, north]) {
    const { innerWidth, innerHeight } = store.getState();
    const [minX, maxX] = [projectLongitude(west), projectLongitude(east)];
    const [minY, maxY] = [projectLatitude(north), projectLatitude(south)];
    const getAvailablePx = (sizePx) => Math.max(MIN_FIT_SIZE_PX, sizePx - 2 * FIT_PADDING_PX);
    const worldSizePx = Math.min(
      getAvailablePx(innerWidth) / (maxX - minX),
      getAvailablePx(innerHeight) / (maxY - minY),
    );
    const zoom = clampZoom(Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePx / TILE_SIZE_PX)));
    store.setState({ x: (minX + maxX) / 2, y: (minY + maxY) / 2, zoom, bearingDeg: 0 });
  }

  function setZoom(zoom) {
    store.setState({ zoom: clampZoom(zoom) });
  }

  /** Moves the content by the offset and then scales it about the viewport's center. */
  function applyGesture({ offsetX, offsetY, scale }) {
    const view = store.getState();
    const zoom = clampZoom(view.zoom + Math.log2(scale));
    const appliedScale = 2 ** (zoom - view.zoom);
    if (scale !== 1 && appliedScale === 1) return;
    const focus = convertScreenToWorld(
      view,
      view.width / 2 + (view.focusX - view.width / 2) / appliedScale - offsetX,
      view.height / 2 + (view.focusY - view.height / 2) / appliedScale - offsetY,
    );
    store.setState({ x: focus.x, y: clamp(focus.y, 0, 1), zoom });
  }

  function getPositionAt(screenX, screenY) {
    const { x, y } = convertScreenToWorld(store.getState(), screenX, screenY);
    return { lat: unprojectY(y), lon: unprojectX(x) };
  }

  function getCenter() {
    const { focusX, focusY } = store.getState();
    return getPositionAt(focusX, focusY);
  }

  function getViewport() {
    const view = store.getState();
    return { bbox: convertBoundsToBbox(computeVisibleBounds(view)), zoom: view.zoom };
  }

  return {
    getView: store.getState,
    subscribe: store.subscribe,
    setViewport,
    moveTo,
    fitBbox,
    setZoom,
    applyGesture,
    getPositionAt,
    getCenter,
    getViewport,
  };
}
