import { memo, useCallback } from 'react';

import { mapColors } from '../../../theme/mapColors';
import { createCoveragePalette, createPalette, PASS_COUNT_PALETTE } from '../raster/colorScales';
import { createCoverageImages } from '../raster/createCoverageImages';
import { useCoverageColors, useTaskCoverage } from '../useTaskCoverage';
import { RasterLayer } from './RasterLayer';

const COVERAGE_OPACITY = 0.55;
const SCALE_OPACITY = 0.85;

function createPaint({ mode, color, productId, minRate, maxRate }) {
  if (mode === 'passCount') return { palette: PASS_COUNT_PALETTE };
  if (mode === 'coverage') return { palette: createCoveragePalette(color) };
  return {
    palette: createPalette(mapColors.rateScale),
    rateScale: { productId, minRate, maxRate, classCount: mapColors.rateScale.length },
  };
}

function LayerImages({ layer, mode, color, opacity, productId, minRate, maxRate }) {
  const createImages = useCallback(
    (options) =>
      createCoverageImages({
        ...options,
        ...createPaint({ mode, color, productId, minRate, maxRate }),
        layer,
      }),
    [layer, mode, color, productId, minRate, maxRate],
  );
  return <RasterLayer createImages={createImages} opacity={opacity} testID="coverage-tile" />;
}

/**
 * Draws a task's coverage, live while it runs. `mode` is 'coverage' (a color per implement),
 * 'passCount' or 'appliedRate' (of `productId`, from `minRate` to `maxRate`). `implementId` limits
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
  return layers.map(
    (layer, index) =>
      isShown(layer) && (
        <LayerImages
          key={index}
          color={getColor(index)}
          layer={layer}
          mode={mode}
          opacity={opacity}
          {...rateProps}
        />
      ),
  );
});
