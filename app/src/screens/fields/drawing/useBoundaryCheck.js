import { useMemo } from 'react';
import { createBoundary } from '../../../domain/fields/boundaryRings';
import { findBoundaryError } from '../../../domain/fields/findBoundaryError';
import { computeAreaHa } from '../../../domain/geometry/geodesicArea';

/** Above this, a check at every step of a drag would delay the control loop. */
const MAX_LIVE_CHECK_VERTEX_COUNT = 100;

/** Returns the draft's `boundary`, its `error` and its `areaHa`, each null while there is none. */
export function useBoundaryCheck({ rings, isDragging }, isRecording) {
  return useMemo(() => {
    const boundary = createBoundary(rings);
    const vertexCount = rings.reduce((sum, { vertices }) => sum + vertices.length, 0);
    const isDeferred = isRecording || (isDragging && vertexCount > MAX_LIVE_CHECK_VERTEX_COUNT);
    const error = boundary && !isDeferred ? findBoundaryError(boundary) : null;
    return { boundary, error, areaHa: boundary && !error ? computeAreaHa(boundary) : null };
  }, [rings, isDragging, isRecording]);
}
