import { memo } from 'react';

import { getPolygons } from '../../../domain/geometry/polygons';
import { mapColors } from '../../../theme/mapColors';
import { useMapPlane, useMapRegion } from '../mapContext';
import { MarkerLayer } from './MarkerLayer';
import { PolygonShapes } from './PolygonShapes';
import { CoordinateLine } from './PolylineLayer';
import { intersectsBbox } from './projectPaths';

const OUTLINE_WIDTH = 3;
const MIN_LABELED_WIDTH_PX = 56;

function FieldBoundaries({ fields, selectedId, showLabels }) {
  const { plane } = useMapPlane();
  const region = useMapRegion();
  const visibleFields = fields.filter((field) => intersectsBbox(field.bbox, region.bbox));
  const shapes = visibleFields.map(({ id, boundary }) => ({
    geometry: boundary,
    fill: id === selectedId ? mapColors.selectedFill : mapColors.boundaryFill,
    stroke: id === selectedId ? mapColors.selected : mapColors.boundary,
    strokeWidth: id === selectedId ? OUTLINE_WIDTH : OUTLINE_WIDTH - 1,
  }));
  const labels = visibleFields
    .filter(({ bbox }) => plane.toPixelX(bbox[2]) - plane.toPixelX(bbox[0]) >= MIN_LABELED_WIDTH_PX)
    .map(({ id, name, bbox: [west, south, east, north] }) => ({
      id,
      label: name,
      position: { lat: (south + north) / 2, lon: (west + east) / 2 },
    }));
  return (
    <>
      <PolygonShapes shapes={shapes} />
      {showLabels && <MarkerLayer markers={labels} />}
    </>
  );
}

/**
 * Outlines one GeoJSON `boundary`, tinted if `isFilled`, or draws many `fields` with their names
 * and highlights the one with `selectedId`.
 */
export const BoundaryLayer = memo(function BoundaryLayer({
  boundary,
  fields,
  selectedId,
  showLabels = true,
  isFilled = false,
  color = mapColors.boundary,
}) {
  if (fields) {
    return <FieldBoundaries fields={fields} selectedId={selectedId} showLabels={showLabels} />;
  }
  if (!boundary) return null;
  if (isFilled) {
    const paint = { fill: color, fillOpacity: 0.18, stroke: color, strokeWidth: OUTLINE_WIDTH };
    return <PolygonShapes shapes={[{ geometry: boundary, ...paint }]} />;
  }
  return getPolygons(boundary)
    .flat()
    .map((ring, index) => (
      <CoordinateLine key={index} color={color} coordinates={ring} width={OUTLINE_WIDTH} />
    ));
});
