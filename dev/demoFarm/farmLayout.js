import { toRadians } from '@drawbar/app/src/domain/geometry/angles';
import { createLocalProjection } from '@drawbar/app/src/domain/geometry/localProjection';

/**
 * The demo farm in farm coordinates: [u, v] in metres from FARM_ORIGIN, with the v axis rotated
 * FARM_HEADING_DEG from north. The field records and the generated imagery share this layout.
 */
export const FARM_ORIGIN = { lat: 48.11, lon: -1.68 };
export const FARM_HEADING_DEG = 9;

const projection = createLocalProjection(FARM_ORIGIN);
const cosine = Math.cos(toRadians(FARM_HEADING_DEG));
const sine = Math.sin(toRadians(FARM_HEADING_DEG));

/** Converts farm coordinates to `{lat, lon}`. */
export function convertToPosition([u, v]) {
  return projection.toGeographic({ eastM: u * cosine + v * sine, northM: v * cosine - u * sine });
}

/** Converts `{lat, lon}` to farm coordinates. */
export function convertToFarmPoint(position) {
  const { eastM, northM } = projection.toLocal(position);
  return [eastM * cosine - northM * sine, eastM * sine + northM * cosine];
}

/** Converts open rings in farm coordinates to a GeoJSON Polygon. */
export function convertToPolygon(rings) {
  const coordinates = rings.map((ring) =>
    [...ring, ring[0]].map(convertToPosition).map(({ lat, lon }) => [lon, lat]),
  );
  return { type: 'Polygon', coordinates };
}

/** Samples the brook from south to north, shifted by `offsetM` along the u axis. */
export function sampleBrook({ offsetM, startV, endV, stepM }) {
  const pointCount = Math.round((endV - startV) / stepM) + 1;
  return Array.from({ length: pointCount }, (_, index) => {
    const v = startV + index * stepM;
    return [566 + 20 * Math.sin((v + 140) / 84) + offsetM, v];
  });
}

/** Returns a clockwise, slightly irregular ring around `center`. */
export function createOvalRing({ center: [u, v], radiusUM, radiusVM, pointCount = 14 }) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (-2 * Math.PI * index) / pointCount;
    const scale = 1 + 0.05 * Math.sin(2 * angleRad + 1);
    return [u + scale * radiusUM * Math.cos(angleRad), v + scale * radiusVM * Math.sin(angleRad)];
  });
}

/** Parses "u,v u,v …" into farm coordinates. */
export function parsePoints(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

export const FIELD_LAYOUTS = [
  {
    key: 'homeField',
    name: 'Home Field',
    crop: 'youngWheat',
    rings: [parsePoints('-108,-140 108,-140 122,96 36,168 -108,196')],
  },
  {
    key: 'longAcre',
    name: 'Long Acre',
    crop: 'stubble',
    rings: [parsePoints('120,-140 336,-140 352,440 146,440 134,98')],
  },
  {
    key: 'brookSide',
    name: 'Brook Side',
    crop: 'maize',
    rings: [
      [
        [348, -140],
        ...sampleBrook({ offsetM: -12, startV: -140, endV: 440, stepM: 29 }),
        [364, 440],
      ],
    ],
  },
  {
    key: 'churchField',
    name: 'Church Field',
    crop: 'barley',
    rings: [
      parsePoints('-588,440 -588,24 -442,20 -432,-140 -246,-140 -238,440'),
      createOvalRing({ center: [-410, 250], radiusUM: 24, radiusVM: 34 }),
    ],
  },
  {
    key: 'millMeadow',
    name: 'Mill Meadow',
    crop: 'tilledSoil',
    rings: [parsePoints('150,-161 -140,-161 -164,-372 16,-440 192,-322')],
  },
];
