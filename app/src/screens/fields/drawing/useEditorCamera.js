import { useState } from 'react';
import { offsetPosition } from '../../../domain/geometry/localProjection';
import { mergeBoundingBoxes } from '../../../domain/geometry/polygons';
import { useServices, useServiceState } from '../../../stores/servicesContext';

const SURROUNDINGS_RADIUS_M = 300;

function createSurroundingBox(position) {
  const southWest = offsetPosition(position, 0, -SURROUNDINGS_RADIUS_M, -SURROUNDINGS_RADIUS_M);
  const northEast = offsetPosition(position, 0, SURROUNDINGS_RADIUS_M, SURROUNDINGS_RADIUS_M);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the map props that show the edited field, else the machine's surroundings, else the farm. */
export function useEditorCamera({ field, otherFields, isDriving }) {
  const { positioning } = useServices();
  const [farmBbox] = useState(() =>
    positioning.getPose() ? null : mergeBoundingBoxes(otherFields.map(({ bbox }) => bbox)),
  );
  const hasPosition = useServiceState('positioning', ({ fix }) => Number.isFinite(fix?.lat));
  // Set once, so that a dropout of the fix does not move the map under a drawing.
  const [surroundingBbox, setSurroundingBbox] = useState(null);
  if (hasPosition && !surroundingBbox)
    setSurroundingBbox(createSurroundingBox(positioning.store.getState().fix));
  return { followMachine: isDriving, fitBbox: field?.bbox ?? farmBbox ?? surroundingBbox };
}
