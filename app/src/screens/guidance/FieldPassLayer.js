import { useEffect, useState } from 'react';

import { PolylineLayer } from '../../components/map/FieldMap';
import { createGuidancePath } from '../../domain/guidance/createGuidancePath';
import { traceFieldPasses } from '../../domain/guidance/traceFieldPasses';
import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';

function useFieldPasses(field, { points, widthM: ownWidthM, nudgeM = 0 }) {
  const { device, notices } = useServices();
  const widthM = useServiceState('guidance', (state) => ownWidthM ?? state.defaultWidthM);
  const [passes, setPasses] = useState([]);

  useEffect(() => {
    const path = createGuidancePath(points);
    if (!path) return undefined;
    const controller = new AbortController();
    const slicer = createTimeSlicer(device.clock, { signal: controller.signal });
    traceFieldPasses(path, { widthM, nudgeM }, field, slicer).then(setPasses, (error) => {
      if (!controller.signal.aborted) notices.showError(error);
    });
    return () => controller.abort();
  }, [device, notices, field, points, widthM, nudgeM]);

  return passes;
}

/** A map layer with the passes that `line` gives over the whole field. */
export function FieldPassLayer({ field, line }) {
  const currentPassNumber = useServiceState('guidance', (state) =>
    state.activeLineId === line.id ? state.reading?.passNumber : undefined,
  );
  return useFieldPasses(field, line).map(({ passNumber, points }, index) => (
    <PolylineLayer
      key={index}
      points={points}
      color={passNumber === currentPassNumber ? mapColors.line : mapColors.secondaryLine}
      width={passNumber === currentPassNumber ? 3 : 1.5}
    />
  ));
}
