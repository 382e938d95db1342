import { computeRingBounds } from './rings';

/** Returns the polygons of a GeoJSON Polygon or MultiPolygon, each as `[exterior, ...holes]`. */
export function getPolygons(geometry) {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** Wraps polygons in the simplest GeoJSON geometry that holds them. */
export function createGeometry(polygons) {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** Returns `[west, south, east, north]` of a Polygon or MultiPolygon. */
export function computeBoundingBox(geometry) {
  const exteriors = getPolygons(geometry).map(([exterior]) => exterior);
  return computeRingBounds(exteriors.length === 1 ? exteriors[0] : exteriors.flat());
}

/** Returns the bounding box around all `boxes`, or null when there are none. */
export function mergeBoundingBoxes(boxes) {
  if (boxes.length === 0) return null;
  return boxes.reduce((merged, box) => [
    Math.min(merged[0], box[0]),
    Math.min(merged[1], box[1]),
    Math.max(merged[2], box[2]),
    Math.max(merged[3], box[3]),
  ]);
}

export function isInBoundingBox(bbox, { lat, lon }) {
  return lon >= bbox[0] && lat >= bbox[1] && lon <= bbox[2] && lat <= bbox[3];
}

export const doBoundingBoxesIntersect = (first, second) =>
  first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1];

/** Even-odd test of the point (x, y) against a ring of `[x, y]` vertices, closed or not. */
export function isInRing(ring, x, y) {
  let isInside = false;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index += 1) {
    const current = ring[index];
    if (current[1] > y !== previous[1] > y) {
      const fraction = (y - current[1]) / (previous[1] - current[1]);
      if (x < current[0] + fraction * (previous[0] - current[0])) isInside = !isInside;
    }
    previous = current;
  }
  return isInside;
}

/** Tells whether a position lies inside a Polygon or MultiPolygon and outside its holes. */
export function containsPosition(geometry, { lat, lon }) {
  return getPolygons(geometry).some((rings) =>
    rings.every((ring, index) => isInRing(ring, lon, lat) === (index === 0)),
  );
}
