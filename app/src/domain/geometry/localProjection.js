import { toRadians } from './angles';

const WGS84_SEMI_MAJOR_AXIS_M = 6378137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/** Returns the length of one degree of latitude and of longitude at `lat`, on WGS84. */
export function computeMetersPerDegree(lat) {
  const sine = Math.sin(toRadians(lat));
  const factor = 1 - WGS84_ECCENTRICITY_SQUARED * sine * sine;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(factor);
  return {
    metersPerDegreeLat: toRadians((normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / factor),
    metersPerDegreeLon: toRadians(normalRadiusM * Math.cos(toRadians(lat))),
  };
}

/**
 * Creates an equirectangular projection in metres around `origin`. It is linear in latitude and
 * longitude; the east scale is off by 0.016% × tan(latitude) per kilometre north or south.
 */
export function createLocalProjection(origin) {
  const { metersPerDegreeLat, metersPerDegreeLon } = computeMetersPerDegree(origin.lat);
  return {
    origin,
    metersPerDegreeLat,
    metersPerDegreeLon,
    toLocal: ({ lat, lon }) => ({
      eastM: (lon - origin.lon) * metersPerDegreeLon,
      northM: (lat - origin.lat) * metersPerDegreeLat,
    }),
    toGeographic: ({ eastM, northM }) => ({
      lat: origin.lat + northM / metersPerDegreeLat,
      lon: origin.lon + eastM / metersPerDegreeLon,
    }),
  };
}

/** Returns the distance between two `{eastM, northM}` points of one projection. */
export const computePlanarDistanceM = (from, to) =>
  Math.hypot(to.eastM - from.eastM, to.northM - from.northM);

/** Returns the distance between two positions that are at most a few kilometres apart. */
export function computeDistanceM(from, to) {
  const { eastM, northM } = createLocalProjection(from).toLocal(to);
  return Math.hypot(eastM, northM);
}

/** Returns the position `forwardM` ahead and `rightM` to the right of `position`. */
export function offsetPosition(position, headingDeg, forwardM, rightM = 0) {
  const sine = Math.sin(toRadians(headingDeg));
  const cosine = Math.cos(toRadians(headingDeg));
  return createLocalProjection(position).toGeographic({
    eastM: forwardM * sine + rightM * cosine,
    northM: forwardM * cosine - rightM * sine,
  });
}
