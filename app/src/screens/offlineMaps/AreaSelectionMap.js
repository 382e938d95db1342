import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoundaryLayer, FieldMap, PolylineLayer } from '../../components/map/FieldMap';
import { MapControls } from '../../components/map/MapControls';
import { useServices } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';
import { radius, spacing } from '../../theme/theme';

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
  const mapRef = useRef(null);
  const [initialPosition] = useState(() => positioning.getPose());
  return (
    <View style={styles.container}>
      <FieldMap
        ref={mapRef}
        showControls={false}
        fitBbox={fitBbox}
        center={initialPosition}
        onViewportChange={({ bbox }) => onFrameChange(computeFrameBbox(bbox))}
      >
        <BoundaryLayer fields={fields} />
        {fixedBbox && <PolylineLayer isClosed points={listCorners(fixedBbox)} />}
      </FieldMap>
      {!fixedBbox && <View style={styles.frame} />}
      {/* The map's own controls would lie under the frame. */}
      <MapControls
        style={styles.controls}
        onZoomIn={() => mapRef.current.zoomIn()}
        onZoomOut={() => mapRef.current.zoomOut()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  frame: {
    position: 'absolute',
    inset: `${FRAME_MARGIN * 100}%`,
    borderWidth: 3,
    borderRadius: radius.sm,
    borderColor: mapColors.line,
    pointerEvents: 'none',
  },
});
