import { closeRing, MIN_VERTEX_COUNT } from './boundaryRings';
import { findBoundaryError } from './findBoundaryError';

/** Returns `{polygon, rate}` for each ring (`{vertices, rateText}`) that has enough vertices. */
export function listZones(rings, parseRate) {
  return rings
    .filter(({ vertices }) => vertices.length >= MIN_VERTEX_COUNT)
    .map(({ vertices, rateText }) => ({
      polygon: { type: 'Polygon', coordinates: [closeRing(vertices)] },
      rate: parseRate(rateText),
    }));
}

/** Returns the AppError of the first invalid zone, or null. Zones may overlap. */
export const findZonesError = (zones) =>
  zones.map(({ polygon }) => findBoundaryError(polygon)).find(Boolean) ?? null;
