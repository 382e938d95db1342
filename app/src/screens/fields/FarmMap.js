import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoundaryLayer, FieldMap } from '../../components/map/FieldMap';
import { mergeBoundingBoxes } from '../../domain/geometry/polygons';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';

/** Shows `fields` on one map; a tap on a field shows `renderCard(field)`. */
export function FarmMap({ fields, renderCard }) {
  const services = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const bbox = useMemo(() => mergeBoundingBoxes(fields.map((field) => field.bbox)), [fields]);
  const selectedField = fields.find(({ id }) => id === selectedId);
  return (
    <View style={styles.container}>
      <FieldMap
        fitBbox={bbox}
        onPress={(position) => setSelectedId(services.fields.findFieldAt(position)?.id)}
      >
        <BoundaryLayer fields={fields} selectedId={selectedId} />
      </FieldMap>
      {selectedField && <View style={styles.card}>{renderCard(selectedField)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    maxWidth: 380,
  },
});
