import { useServiceState } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';
import { PolylineLayer } from '../map/FieldMap';

/** A map layer with the pass that the tractor is on and its neighbours. */
export function PassLayer() {
  const passes = useServiceState('guidance', (state) => state.visiblePasses);
  return passes.map(({ passNumber, points, isCurrent }) => (
    <PolylineLayer
      key={passNumber}
      points={points}
      color={isCurrent ? mapColors.line : mapColors.secondaryLine}
      width={isCurrent ? 3 : 1.5}
    />
  ));
}
