import { useTranslation } from 'react-i18next';

import { PassLayer } from '../../../components/guidance/PassLayer';
import {
  BoundaryLayer,
  CoverageLayer,
  MachineLayer,
  MarkerLayer,
  PrescriptionLayer,
} from '../../../components/map/FieldMap';
import { useServiceState } from '../../../stores/servicesContext';
import { useRateMap } from '../../../stores/useRateMap';
import { mapColors } from '../../../theme/mapColors';

const COVERAGE_OPACITY_OVER_PRESCRIPTION = 0.45;

function InterruptionMarker() {
  const { t } = useTranslation('run');
  const position = useServiceState('control', (state) => state.interruption?.position);
  if (!position) return null;
  const marker = {
    position,
    icon: 'alert',
    color: mapColors.alarm,
    label: t('interruption.marker'),
  };
  return <MarkerLayer markers={[marker]} />;
}

function AllFieldBoundaries() {
  const fields = useServiceState('fields', (state) => state.fields);
  return <BoundaryLayer fields={fields} />;
}

function getCoverageProps({ layer, subject }) {
  if (layer === 'prescription') return { opacity: COVERAGE_OPACITY_OVER_PRESCRIPTION };
  if (layer !== 'appliedRate') return { mode: layer, implementId: subject.id };
  return { mode: layer, productId: subject.id, minRate: subject.minRate, maxRate: subject.maxRate };
}

/** Everything that Run draws on the map, from the ground up. */
export function RunMapLayers({ work: { field, task }, mapLayer, selectedPosition }) {
  const rateMap = useRateMap(mapLayer.layer === 'prescription' ? mapLayer.subject.id : null);
  return (
    <>
      <PrescriptionLayer rateMap={rateMap} />
      {task && <CoverageLayer taskId={task.id} {...getCoverageProps(mapLayer)} />}
      {field ? <BoundaryLayer boundary={field.boundary} /> : <AllFieldBoundaries />}
      <PassLayer />
      <MachineLayer />
      <InterruptionMarker />
      {selectedPosition && (
        <MarkerLayer markers={[{ position: selectedPosition, icon: 'crosshairs' }]} />
      )}
    </>
  );
}
