import { memo, useCallback } from 'react';

import { mapColors } from '../../../theme/mapColors';
import {
  applyOpacity,
  createCoveragePalette,
  createHatchedPalette,
  createPalette,
  PASS_COUNT_PALETTE,
} from '../raster/colorScales';
import { createCoverageImages } from '../raster/createCoverageImages';
import { HATCHES } from '../raster/packRaster';
import { useCoverageColors, useTaskCoverage } from '../useTaskCoverage';
import { RasterLayer } from './RasterLayer';

const COVERAGE_OPACITY = 0.62;
const SCALE_OPACITY = 0.85;

function createPaint({ mode, color, hatch, productId, minRate, maxRate }) {
  if (mode === 'passCount') return { palette: PASS_COUNT_PALETTE };
  if (hatch) return { palette: createHatchedPalette(color) };
  if (mode === 'coverage') return { palette: createCoveragePalette(color) };
  return {
    palette: createPalette(mapColors.rateScale),
    rateScale: { productId, minRate, maxRate, classCount: mapColors.rateScale.length },
  };
}

function LayerImages({ layer, mode, color, hatch, opacity, productId, minRate, maxRate }) {
  const createImages = useCallback(
    (options) => {
      const { palette, rateScale } = createPaint({
        mode,
        color,
        hatch,
        productId,
        minRate,
        maxRate,
      });
      return createCoverageImages({
        ...options,
        layer,
        hatch,
        rateScale,
        palette: applyOpacity(palette, opacity),
      });
    },
    [layer, mode, color, hatch, opacity, productId, minRate, maxRate],
  );
  return <RasterLayer createImages={createImages} testID="coverage-tile" />;
}

/**
 * Draws a task's coverage, live while it runs. `mode` is 'coverage' (a color per implement,
 * hatched after the first so that the colors do not mix), 'passCount' or 'appliedRate' (of `productId`, from `minRate` to `maxRate`). `implementId` limits
 * it to one implement.
 */
export const CoverageLayer = memo(function CoverageLayer({
  taskId,
  mode = 'coverage',
  implementId = null,
  opacity = mode === 'coverage' ? COVERAGE_OPACITY : SCALE_OPACITY,
  ...rateProps
}) {
  const { layers } = useTaskCoverage(taskId);
  const getColor = useCoverageColors();
  const isShown = (layer) =>
    (!implementId || layer.implementId === implementId) &&
    (mode !== 'appliedRate' || layer.productIds.includes(rateProps.productId));
  return layers
    .filter(isShown)
    .map((layer, shownIndex) => (
      <LayerImages
        key={layers.indexOf(layer)}
        color={getColor(layers.indexOf(layer))}
        hatch={
          mode === 'coverage' && shownIndex > 0 ? HATCHES[(shownIndex - 1) % HATCHES.length] : null
        }
        layer={layer}
        mode={mode}
        opacity={opacity}
        {...rateProps}
      />
    ));
});
