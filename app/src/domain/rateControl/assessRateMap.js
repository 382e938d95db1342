import { computeAreaHa } from '../geometry/geodesicArea';
import { getPolygons } from '../geometry/polygons';
import { computeRingBounds, listScanlineSpans } from '../geometry/rings';
import { createRateLookup } from './createRateLookup';

const SAMPLES_PER_AXIS = 160;

/** Integrates along scanlines, each step weighted by its length; returns means over the polygon. */
async function samplePolygon(rings, lookup, slicer) {
  const [west, south, east, north] = computeRingBounds(rings[0]);
  let totalLength = 0;
  let unzonedLength = 0;
  let rateIntegral = 0;
  for (let line = 0.5; line < SAMPLES_PER_AXIS; line++) {
    const lat = south + ((north - south) * line) / SAMPLES_PER_AXIS;
    for (const [start, end] of listScanlineSpans(rings, lat)) {
      const stepCount = Math.ceil(((end - start) / (east - west)) * SAMPLES_PER_AXIS);
      const stepLength = (end - start) / stepCount;
      for (let step = 0.5; step < stepCount; step++) {
        const rate = lookup.getRate(lat, start + step * stepLength);
        totalLength += stepLength;
        if (rate === null) unzonedLength += stepLength;
        else rateIntegral += rate * stepLength;
      }
    }
    await slicer.yieldIfDue();
  }
  return {
    meanRate: rateIntegral / totalLength || 0,
    unzonedFraction: unzonedLength / totalLength || 0,
  };
}

/**
 * Estimates what `rateMap` means for the field `boundary`. Resolves to `{totalAmount, unzonedAreaHa,
 * zonedFraction}`; `totalAmount` includes `defaultRate`, when there is one, on the unzoned area.
 */
export async function assessRateMap({ rateMap, boundary, defaultRate }, slicer) {
  const lookup = await createRateLookup(rateMap, slicer);
  let totalAmount = 0;
  let unzonedAreaHa = 0;
  for (const rings of getPolygons(boundary)) {
    const areaHa = computeAreaHa({ type: 'Polygon', coordinates: rings });
    const { meanRate, unzonedFraction } = await samplePolygon(rings, lookup, slicer);
    totalAmount += areaHa * (meanRate + unzonedFraction * (defaultRate ?? 0));
    unzonedAreaHa += areaHa * unzonedFraction;
  }
  return { totalAmount, unzonedAreaHa, zonedFraction: 1 - unzonedAreaHa / computeAreaHa(boundary) };
}
