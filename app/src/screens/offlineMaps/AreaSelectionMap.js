import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoundaryLayer, FieldMap, PolylineLayer } from '../../components/map/FieldMap';
import { useServices } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';
import { radius } from '../../theme/theme';

/** The share of the map's width and height that lies outside the frame on each side. */
const FRAME_MARGIN = 0.1;

function computeFrameBbox([west, south, east, north]) {
  const lonMargin = (east - west) * FRAME_MARGIN;
  const latMargin = (north - south) * FRAME_MARGIN;
  return [west + lonMargin, south + latMargin, east - lonMargin, north - latMargin];
}

const listCorners = ([west, south, east, north]) => [
  [south, west],
  [south, east],
  [north, east],
  [north, west],
];

/**
 * Outlines `fixedBbox`. Without one it shows a frame for the operator to move the map under, and
 * reports the framed ground through `onFrameChange(bbox)`.
 */
export function AreaSelectionMap({ fields, fitBbox, fixedBbox, onFrameChange }) {
  const { positioning } = useServices();
  const [initialPosition] = useState(() => positioning.getPose());
  return (
    <View style={styles.container}>
      <FieldMap
        fitBbox={fitBbox}
        center={initialPosition}
        onViewportChange={({ bbox }) => onFrameChange(computeFrameBbox(bbox))}
      >
        <BoundaryLayer fields={fields} />
        {fixedBbox && <PolylineLayer isClosed points={listCorners(fixedBbox)} />}
      </FieldMap>
      {!fixedBbox && <View style={styles.frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: {
    position: 'absolute',
    inset: `${FRAME_MARGIN * 100}%`,
    borderWidth: 3,
    borderRadius: radius.sm,
    borderColor: mapColors.line,
    pointerEvents: 'none',
  },
});
