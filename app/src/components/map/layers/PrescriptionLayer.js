import { useCallback } from 'react';

import { createPrescriptionImages } from '../raster/createPrescriptionImages';
import { RasterLayer } from './RasterLayer';

/** Colors the zones or grid cells of `rateMap` from its lowest to its highest rate. */
export function PrescriptionLayer({ rateMap, opacity = 0.78 }) {
  const createImages = useCallback(
    (options) => createPrescriptionImages({ ...options, rateMap, opacity }),
    [rateMap, opacity],
  );
  if (!rateMap) return null;
  return <RasterLayer createImages={createImages} testID="prescription-tile" />;
}
