import { computeDistanceM } from './localProjection';
import { getPolygons } from './polygons';

const toPosition = ([lon, lat]) => ({ lat, lon });

const computeRingLengthM = (ring) =>
  ring
    .slice(1)
    .reduce(
      (sum, vertex, index) => sum + computeDistanceM(toPosition(ring[index]), toPosition(vertex)),
      0,
    );

/** Returns the total length of the exterior rings of a Polygon or MultiPolygon. */
export const computePerimeterM = (geometry) =>
  getPolygons(geometry).reduce((sum, [exterior]) => sum + computeRingLengthM(exterior), 0);
