import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BoundaryLayer,
  FieldMap,
  PolylineLayer,
  PrescriptionLayer,
  RateLegend,
} from '../../components/map/FieldMap';
import { computeBoundingBox, mergeBoundingBoxes } from '../../domain/geometry/polygons';
import { spacing } from '../../theme/theme';
import { useRateMapAssessment } from './useRateMapAssessment';

const LEGEND_INSETS = { top: 40 };
const MAX_DRAWN_LINE_COUNT = 30;
const MAX_DRAWN_FEATURE_COUNT = 2000;

/** The polygons of a layer that has no rate column yet are shown as plain outlines. */
function listOutlines({ fields, layers }) {
  const fieldOutlines = fields
    .filter(({ boundary, choice }) => boundary && choice.action !== 'skip')
    .map(({ key, name, boundary, bbox, choice }) => ({
      id: key,
      name: choice.name ?? name,
      boundary,
      bbox,
    }));
  const featureOutlines = layers
    .filter(({ role, rateMap }) => role === 'prescription' && !rateMap)
    .flatMap(({ key, features }) =>
      features.slice(0, MAX_DRAWN_FEATURE_COUNT).map(({ row, geometry }) => ({
        id: `${key}/${row}`,
        boundary: geometry,
        bbox: computeBoundingBox(geometry),
      })),
    );
  return { fieldOutlines, featureOutlines };
}

/** Shows the draft's boundaries and lines, and one rate map with the field that it is assigned to. */
export function PreviewMap({ draft, selectedField, shownRateMap }) {
  const { fieldOutlines, featureOutlines } = useMemo(() => listOutlines(draft), [draft]);
  const summary = useRateMapAssessment({ rateMap: shownRateMap?.rateMap });
  const fitBbox =
    selectedField?.bbox ??
    summary?.bbox ??
    mergeBoundingBoxes([...fieldOutlines, ...featureOutlines].map(({ bbox }) => bbox));
  const lines = (selectedField ? [selectedField] : draft.fields).flatMap(
    (field) => field.guidanceLines,
  );

  return (
    <View style={styles.container}>
      <FieldMap fitBbox={fitBbox} insets={shownRateMap && LEGEND_INSETS}>
        <BoundaryLayer fields={featureOutlines} showLabels={false} />
        <BoundaryLayer
          fields={fieldOutlines}
          selectedId={selectedField?.key}
          showLabels={!shownRateMap}
        />
        <PrescriptionLayer rateMap={shownRateMap?.rateMap} />
        <BoundaryLayer boundary={shownRateMap?.targetField?.boundary} />
        {lines.slice(0, MAX_DRAWN_LINE_COUNT).map(({ points }, index) => (
          <PolylineLayer key={index} points={points} />
        ))}
      </FieldMap>
      {summary && (
        <RateLegend
          minRate={summary.minRate}
          maxRate={summary.maxRate}
          unit={shownRateMap.unit}
          style={styles.legend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  legend: { position: 'absolute', top: spacing.md, left: spacing.md },
});
