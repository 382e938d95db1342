import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mapColors } from '../../theme/mapColors';
import { createThemedStyles, spacing } from '../../theme/theme';
import { useMapCamera } from './camera/useMapCamera';
import { useScene } from './camera/useScene';
import { ImageryLayer } from './layers/ImageryLayer';
import { MapAttribution } from './MapAttribution';
import { MapControls } from './MapControls';
import { MapGestureView } from './MapGestureView';
import { MapScene } from './MapScene';

export { BoundaryLayer } from './layers/BoundaryLayer';
export { CoverageLayer } from './layers/CoverageLayer';
export { MachineLayer } from './layers/MachineLayer';
export { MarkerLayer } from './layers/MarkerLayer';
export { PolylineLayer } from './layers/PolylineLayer';
export { PrescriptionLayer } from './layers/PrescriptionLayer';
export { VertexEditLayer } from './layers/VertexEditLayer';
export { RateLegend } from './RateLegend';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DEFAULT_FOLLOW_SPAN_M = 140;

function useDragHandler() {
  const handlerRef = useRef(null);
  const registerDragHandler = useCallback((handler) => {
    handlerRef.current = handler;
    return () => {
      handlerRef.current = null;
    };
  }, []);
  return { registerDragHandler, getDragHandler: () => handlerRef.current };
}

/**
 * The map: imagery or a grid, with the layers given as `children`. It shows `fitBbox`, else
 * `center`; with `followMachine` it follows the tractor until the operator pans. `insets` are the
 * edges that other views cover. `ref` offers `zoomIn`, `zoomOut`, `recenter`, `fitBbox(bbox)`,
 * `moveTo(position)`, `getCenter` and `getViewport`.
 */
export function FieldMap({
  fitBbox = null,
  center = null,
  followMachine = false,
  followSpanM = DEFAULT_FOLLOW_SPAN_M,
  followZoom = null,
  isHeadingUp = false,
  isInteractive = true,
  showControls = isInteractive,
  insets: givenInsets,
  attributionStyle,
  onPress,
  onViewportChange,
  onFollowChange,
  style,
  children,
  ref,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const [isPanned, setIsPanned] = useState(false);
  const insets = { ...NO_INSETS, ...givenInsets };
  const isFollowing = followMachine && !isPanned;

  const { registerDragHandler, getDragHandler } = useDragHandler();
  const { camera, poseStore, zoomBy, showTarget } = useMapCamera({
    size,
    insets,
    fitBbox,
    center,
    followMachine,
    isFollowing,
    isHeadingUp,
    followSpanM,
    followZoom,
    onViewportChange,
  });
  const scene = useScene(camera);

  function changePanned(nextIsPanned) {
    if (nextIsPanned === isPanned) return;
    setIsPanned(nextIsPanned);
    onFollowChange?.(!nextIsPanned);
  }

  const commands = {
    zoomIn: () => zoomBy(1),
    zoomOut: () => zoomBy(-1),
    recenter() {
      changePanned(false);
      showTarget();
    },
    fitBbox(bbox) {
      changePanned(true);
      camera.fitBbox(bbox);
    },
    moveTo(position) {
      changePanned(true);
      camera.moveTo(position);
    },
    getCenter: camera.getCenter,
    getViewport: camera.getViewport,
  };
  useImperativeHandle(ref, () => commands);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  const canRecenter = isPanned && Boolean(followMachine || fitBbox || center);
  return (
    <View
      aria-label={t('map')}
      style={[styles.map, style]}
      testID="field-map"
      onLayout={handleLayout}
    >
      <View style={[styles.surface, !isInteractive && styles.inert]}>
        <MapGestureView
          camera={camera}
          getDragHandler={getDragHandler}
          isFollowing={isFollowing}
          onPan={() => changePanned(true)}
          onPress={onPress}
        >
          {scene && (
            <MapScene
              camera={camera}
              poseStore={poseStore}
              registerDragHandler={registerDragHandler}
              scene={scene}
            >
              <ImageryLayer />
              {children}
            </MapScene>
          )}
        </MapGestureView>
      </View>
      <MapAttribution
        style={[
          {
            left: insets.left + spacing.sm,
            right: insets.right + (showControls ? 64 : spacing.sm),
            bottom: insets.bottom + spacing.xs,
          },
          attributionStyle,
        ]}
      />
      {showControls && (
        <MapControls
          style={[
            styles.controls,
            { right: insets.right + spacing.md, bottom: insets.bottom + spacing.md },
          ]}
          onRecenter={canRecenter ? commands.recenter : null}
          onZoomIn={commands.zoomIn}
          onZoomOut={commands.zoomOut}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ dark }) => ({
  map: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: mapColors.ground[dark ? 'night' : 'day'],
  },
  surface: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
  controls: { position: 'absolute' },
}));
