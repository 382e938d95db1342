import { SQUARE_METERS_PER_HECTARE } from '../units/units';
import { computeMetersPerDegree } from './localProjection';
import { getPolygons } from './polygons';

/**
 * Returns the WGS84 area of a ring of `[lon, lat]` vertices. The ellipsoid's area element varies
 * linearly across a field, so the planar area scaled at the centroid's latitude is the geodesic
 * area to within a few parts per million.
 */
export function computeRingAreaM2(ring) {
  const [originLon, originLat] = ring[0];
  let doubleArea = 0;
  let latitudeMoment = 0;
  for (let index = 1; index < ring.length - 1; index += 1) {
    const firstLat = ring[index][1] - originLat;
    const secondLat = ring[index + 1][1] - originLat;
    const cross =
      (ring[index][0] - originLon) * secondLat - (ring[index + 1][0] - originLon) * firstLat;
    doubleArea += cross;
    latitudeMoment += (cross * (firstLat + secondLat)) / 3;
  }
  if (doubleArea === 0) return 0;
  const scale = computeMetersPerDegree(originLat + latitudeMoment / doubleArea);
  return Math.abs(doubleArea / 2) * scale.metersPerDegreeLat * scale.metersPerDegreeLon;
}

/** Returns the area of a Polygon or MultiPolygon, less its holes. */
export function computeAreaHa(geometry) {
  let areaM2 = 0;
  for (const rings of getPolygons(geometry)) {
    rings.forEach((ring, index) => {
      areaM2 += (index === 0 ? 1 : -1) * computeRingAreaM2(ring);
    });
  }
  return areaM2 / SQUARE_METERS_PER_HECTARE;
}
