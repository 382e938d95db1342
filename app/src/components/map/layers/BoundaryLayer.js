import { memo } from 'react';

import { doBoundingBoxesIntersect, getPolygons } from '../../../domain/geometry/polygons';
import { mapColors } from '../../../theme/mapColors';
import { useMapPlane, useMapRegion } from '../mapContext';
import { MarkerLayer } from './MarkerLayer';
import { PolygonShapes } from './PolygonShapes';
import { CoordinateLine } from './PolylineLayer';

const OUTLINE_WIDTH = 3;
const MIN_LABELED_WIDTH_PX = 40;
const LABEL_HEIGHT_PX = 26;
const LABEL_PADDING_PX = 20;
const LABEL_CHARACTER_WIDTH_PX = 7;

const MUTED_PAINT = { fill: 'none', stroke: mapColors.secondaryLine, strokeWidth: 1.5 };
const FIELD_PAINT = { fill: mapColors.boundaryFill, stroke: mapColors.boundary, strokeWidth: 2 };
const SELECTED_PAINT = {
  fill: mapColors.selectedFill,
  stroke: mapColors.selected,
  strokeWidth: OUTLINE_WIDTH,
};

/** Labels the selected and then the largest fields, leaving out any label that would touch another. */
function layOutLabels(fields, selectedId, plane) {
  const labels = [];
  const rankField = ({ id, areaHa }) => (id === selectedId ? Number.MAX_VALUE : (areaHa ?? 0));
  for (const { id, name, bbox } of [...fields].sort(
    (first, second) => rankField(second) - rankField(first),
  )) {
    const [west, south, east, north] = bbox;
    if (plane.toPixelX(east) - plane.toPixelX(west) < MIN_LABELED_WIDTH_PX) continue;
    const position = { lat: (south + north) / 2, lon: (west + east) / 2 };
    const [x, y] = [plane.toPixelX(position.lon), plane.toPixelY(position.lat)];
    const halfWidth = (name.length * LABEL_CHARACTER_WIDTH_PX + LABEL_PADDING_PX) / 2;
    const box = [x - halfWidth, y - LABEL_HEIGHT_PX / 2, x + halfWidth, y + LABEL_HEIGHT_PX / 2];
    if (!labels.some((label) => doBoundingBoxesIntersect(label.box, box)))
      labels.push({ id, label: name, position, box });
  }
  return labels;
}

function FieldBoundaries({ fields, selectedId, showLabels, isMuted }) {
  const { plane } = useMapPlane();
  const region = useMapRegion();
  const visibleFields = fields.filter((field) => doBoundingBoxesIntersect(field.bbox, region.bbox));
  const paint = isMuted ? MUTED_PAINT : FIELD_PAINT;
  const shapes = visibleFields.map(({ id, boundary }) => ({
    geometry: boundary,
    ...(id === selectedId ? SELECTED_PAINT : paint),
  }));
  return (
    <>
      <PolygonShapes shapes={shapes} />
      {showLabels && !isMuted && (
        <MarkerLayer markers={layOutLabels(visibleFields, selectedId, plane)} />
      )}
    </>
  );
}

/**
 * Outlines one GeoJSON `boundary`, tinted if `isFilled`, or draws many `fields` with their names
 * and highlights the one with `selectedId`. `isMuted` leaves only their thin outlines.
 */
export const BoundaryLayer = memo(function BoundaryLayer({
  boundary,
  fields,
  selectedId,
  showLabels = true,
  isMuted = false,
  isFilled = false,
  color = mapColors.boundary,
}) {
  if (fields) {
    return (
      <FieldBoundaries
        fields={fields}
        selectedId={selectedId}
        showLabels={showLabels}
        isMuted={isMuted}
      />
    );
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
