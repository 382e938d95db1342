import { createLocalProjection } from '@drawbar/app/src/domain/geometry/localProjection';

const ORIGIN = { lat: 48.11, lon: -1.68 };
const LARGE_FARM = { columnCount: 32, spacingM: 450, radiusM: 180, vertexCount: 60 };

/** Creates a closed GeoJSON ring from `[eastM, northM]` offsets around `origin`. */
export function createRing(offsets, origin = ORIGIN) {
  const projection = createLocalProjection(origin);
  return [...offsets, offsets[0]].map(([eastM, northM]) => {
    const { lat, lon } = projection.toGeographic({ eastM, northM });
    return [lon, lat];
  });
}

/** Creates a square Polygon whose south-west corner is `eastM` and `northM` from the origin. */
export function createSquare(sideM, { eastM = 0, northM = 0 } = {}) {
  const corners = [
    [0, 0],
    [sideM, 0],
    [sideM, sideM],
    [0, sideM],
  ];
  return {
    type: 'Polygon',
    coordinates: [createRing(corners.map(([x, y]) => [x + eastM, y + northM]))],
  };
}

/** Creates `{id, name, boundary}` for many irregular fields of 60 vertices on a grid. */
export function createLargeFarmFields(fieldCount) {
  const { columnCount, spacingM, radiusM, vertexCount } = LARGE_FARM;
  return Array.from({ length: fieldCount }, (_, fieldIndex) => {
    const offsets = Array.from({ length: vertexCount }, (__, vertexIndex) => {
      const angle = (2 * Math.PI * vertexIndex) / vertexCount;
      const distanceM = radiusM * (1 + 0.15 * Math.sin(3 * angle + fieldIndex));
      return [
        (fieldIndex % columnCount) * spacingM + distanceM * Math.cos(angle),
        Math.floor(fieldIndex / columnCount) * spacingM + distanceM * Math.sin(angle),
      ];
    });
    const boundary = { type: 'Polygon', coordinates: [createRing(offsets)] };
    return { id: `field-${fieldIndex}`, name: `Plot ${fieldIndex + 1}`, boundary };
  });
}
