import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldMap } from '../../../components/map/FieldMap';
import { ATTRIBUTION_HEIGHT } from '../../../components/map/MapAttribution';
import { clamp } from '../../../domain/clamp';
import { mergeBoundingBoxes } from '../../../domain/geometry/polygons';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { useRunLayout } from '../useRunLayout';
import { useRunView } from '../useRunView';
import { RunMapLayers } from './RunMapLayers';

const MIN_SPAN_M = 50;
const SPAN_PER_WORKING_WIDTH = 4.5;
/** The tractor sits below the middle by half this share of the free area, to show more ahead. */
const LOOK_AHEAD_FRACTION = { phone: 0.1, tablet: 0.3 };
/** Keeps the implement in view when the free area is low. */
const MIN_REAR_MARGIN_PX = 60;

/** Returns the zoom that the operator last chose, and `noteZoom`, whose value is saved on leaving. */
function useRememberedZoom() {
  const [view, changeView] = useRunView();
  const [initialZoom] = useState(view.zoom);
  const zoomRef = useRef(initialZoom);
  useEffect(
    () => () => {
      if (zoomRef.current !== initialZoom) changeView({ zoom: zoomRef.current });
    },
    [changeView, initialZoom],
  );
  return [
    initialZoom,
    (zoom) => {
      zoomRef.current = zoom;
    },
  ];
}

/** The map behind Run's panels. `freeArea` is what they leave: its `insets` and its `height`. */
export function RunMap(props) {
  const { ref, work, mapLayer, freeArea, isHeadingUp, isFollowing, selectedPosition } = props;
  const { onFollowChange, onPress } = props;
  const { positioning } = useServices();
  const { padding, isTablet } = useRunLayout();
  const fields = useServiceState('fields', (state) => state.fields);
  const [followZoom, noteZoom] = useRememberedZoom();
  const workingWidthM = Math.max(0, ...work.implementList.map((item) => item.workingWidthM ?? 0));
  const { insets, height } = freeArea;
  const fractionAhead = isHeadingUp ? LOOK_AHEAD_FRACTION[isTablet ? 'tablet' : 'phone'] : 0;
  const lookAheadPx = clamp(height - 2 * MIN_REAR_MARGIN_PX, -height / 2, height * fractionAhead);

  function handleViewportChange({ zoom }) {
    if (isFollowing && workingWidthM > 0 && positioning.getPose()) noteZoom(zoom);
  }

  return (
    <FieldMap
      ref={ref}
      followMachine
      attributionStyle={{
        left: padding.left,
        right: padding.right,
        bottom: padding.bottom - ATTRIBUTION_HEIGHT,
      }}
      fitBbox={work.field?.bbox ?? mergeBoundingBoxes(fields.map(({ bbox }) => bbox))}
      followSpanM={Math.max(MIN_SPAN_M, workingWidthM * SPAN_PER_WORKING_WIDTH)}
      followZoom={followZoom}
      insets={{ ...insets, top: insets.top + lookAheadPx }}
      isHeadingUp={isHeadingUp}
      showControls={false}
      style={styles.map}
      onFollowChange={onFollowChange}
      onPress={onPress}
      onViewportChange={handleViewportChange}
    >
      <RunMapLayers mapLayer={mapLayer} selectedPosition={selectedPosition} work={work} />
    </FieldMap>
  );
}

const styles = StyleSheet.create({ map: { position: 'absolute', inset: 0 } });
