import { useEffect } from 'react';
import { cleanDrivenRing } from '../../../domain/fields/drivenRing';
import { computeDistanceM, offsetPosition } from '../../../domain/geometry/localProjection';
import { useServices } from '../../../stores/servicesContext';

const POINT_SPACING_M = 2;

/**
 * While `isRecording`, appends the point `offsetM` to the right of the antenna to the active ring.
 * Nothing is recorded in reverse or without a fix.
 */
export function useBoundaryRecording({ isRecording, offsetM, edits }) {
  const { positioning } = useServices();
  useEffect(() => {
    if (!isRecording) return undefined;
    let previousPoint = null;

    function recordPoint() {
      const pose = positioning.getPose();
      if (!pose || pose.speedMps <= 0) return;
      const point = offsetPosition(pose, pose.headingDeg, 0, offsetM);
      if (previousPoint && computeDistanceM(previousPoint, point) < POINT_SPACING_M) return;
      previousPoint = point;
      edits.appendVertex(point);
    }

    edits.beginChange();
    positioning.events.on('fix', recordPoint);
    return () => {
      positioning.events.off('fix', recordPoint);
      edits.transformVertices(cleanDrivenRing);
    };
  }, [edits, isRecording, offsetM, positioning]);
}
