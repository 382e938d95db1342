import { toPosition } from '../../domain/guidance/guidanceLines';
import { MarkerLayer, PolylineLayer } from '../../components/map/FieldMap';
import { mapColors } from '../../theme/mapColors';

/** A map layer with a line and its end markers. Without `hasPointB` only A is marked. */
export function ReferenceLineLayer({ points, hasPointB = true }) {
  if (points.length === 0) return null;
  const markers = [{ id: 'A', label: 'A', position: toPosition(points[0]) }];
  if (hasPointB)
    markers.push({ id: 'B', label: 'B', position: toPosition(points[points.length - 1]) });
  return (
    <>
      {points.length > 1 && (
        <PolylineLayer points={points} color={mapColors.referenceLine} width={4} />
      )}
      <MarkerLayer markers={markers} />
    </>
  );
}
