import polygonClipping from 'polygon-clipping';

import { HOME_FIELD } from './demoFields';
import { convertToPolygon, createOvalRing } from './farmLayout';

const BAND_EDGES_V = [-260, -82, -8, 78, 320];
const BAND_RATES = [150, 180, 150, 120];
const LOW_YIELD_PATCH = {
  rate: 90,
  polygon: convertToPolygon([
    createOvalRing({ center: [48, -42], radiusUM: 36, radiusVM: 24, pointCount: 24 }),
  ]),
};

function sampleBandEdge(edgeIndex) {
  return Array.from({ length: 31 }, (_, index) => {
    const u = -150 + index * 10;
    return [u, BAND_EDGES_V[edgeIndex] + 16 * Math.sin(u / 42 + edgeIndex * 1.3) + u * 0.12];
  });
}

function createBandZones(rate, bandIndex) {
  const band = convertToPolygon([
    [...sampleBandEdge(bandIndex), ...sampleBandEdge(bandIndex + 1).reverse()],
  ]);
  const bandInField = polygonClipping.intersection(
    band.coordinates,
    HOME_FIELD.boundary.coordinates,
  );
  return polygonClipping
    .difference(bandInField, LOW_YIELD_PATCH.polygon.coordinates)
    .map((coordinates) => ({ rate, polygon: { type: 'Polygon', coordinates } }));
}

/** Returns the fertiliser prescription of the home field, for the demo spreader. */
export function createDemoPrescription() {
  return {
    fieldKey: HOME_FIELD.key,
    name: 'Spring nitrogen',
    productUnit: 'kg/ha',
    source: 'manual',
    rateMap: { zones: [...BAND_RATES.flatMap(createBandZones), LOW_YIELD_PATCH] },
  };
}
