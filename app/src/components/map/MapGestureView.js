import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

// A gloved finger in a moving cab wanders, so a touch stays a tap within this distance.
const TAP_SLOP_PX = 12;
const MAX_SCALE_PER_EVENT = 4;

/**
 * Recognizes taps, pans, pinches and drags. Each step of the zoomable view is handed to the camera
 * and then undone, so that the camera alone holds the view and new tiles mount during a gesture.
 * `getDragHandler()` returns the layer, if any, whose objects can be dragged.
 */
export function MapGestureView({ camera, isFollowing, onPan, onPress, getDragHandler, children }) {
  const [zoomValue] = useState(() => new Animated.Value(1));
  const [panValue] = useState(() => new Animated.ValueXY());
  const touchRef = useRef({ isTap: false, dragTarget: null });

  function getTouchPosition({ nativeEvent }, { originalPageX, originalPageY }) {
    return camera.getPositionAt(
      nativeEvent.pageX - originalPageX,
      nativeEvent.pageY - originalPageY,
    );
  }

  function handleGrant(event, gesture, zoomableEvent) {
    const position = getTouchPosition(event, zoomableEvent);
    touchRef.current = {
      isTap: true,
      position,
      dragTarget: getDragHandler()?.findTarget(position),
    };
  }

  /** Returns true to keep the zoomable view from handling the move. */
  function handleMove(event, gesture, zoomableEvent) {
    const touch = touchRef.current;
    const isPinch = gesture.numberActiveTouches > 1;
    if (isPinch || Math.hypot(gesture.dx, gesture.dy) > TAP_SLOP_PX) touch.isTap = false;
    if (touch.isTap) return true;
    if (isPinch) {
      touch.hasPinched = true;
      return false;
    }
    // The fingers of a pinch never lift together; the last one must not pan or drag.
    if (touch.hasPinched) return true;
    if (!touch.dragTarget) return false;
    // Starting may insert a vertex, which has to render before it can move.
    if (touch.isDragging) {
      getDragHandler()?.moveTarget(touch.dragTarget, getTouchPosition(event, zoomableEvent));
    } else {
      getDragHandler()?.startDrag(touch.dragTarget);
    }
    touch.isDragging = true;
    return true;
  }

  function handleEnd() {
    const { isTap, isDragging, position, dragTarget } = touchRef.current;
    if (isDragging) getDragHandler()?.endDrag();
    else if (isTap && dragTarget) getDragHandler()?.pressTarget(dragTarget);
    else if (isTap) onPress?.(position);
  }

  function resetZoomableView() {
    panValue.setValue({ x: 0, y: 0 });
    zoomValue.setValue(1);
  }

  function handleShift(event, gesture, { offsetX, offsetY }) {
    onPan();
    camera.applyGesture({ offsetX, offsetY, scale: 1 });
    resetZoomableView();
  }

  function handlePinch(event, gesture, { offsetX, offsetY, zoomLevel }) {
    if (isFollowing) camera.setZoom(camera.getView().zoom + Math.log2(zoomLevel));
    else camera.applyGesture({ offsetX, offsetY, scale: zoomLevel });
    resetZoomableView();
  }

  return (
    <ReactNativeZoomableView
      animatePin={false}
      bindToBorders={false}
      disableMomentum
      doubleTapDelay={0}
      maxZoom={MAX_SCALE_PER_EVENT}
      minZoom={1 / MAX_SCALE_PER_EVENT}
      panAnimatedValueXY={panValue}
      pinchToZoomInSensitivity={0}
      pinchToZoomOutSensitivity={0}
      visualTouchFeedbackEnabled={false}
      zoomAnimatedValue={zoomValue}
      onPanResponderEnd={handleEnd}
      onPanResponderGrant={handleGrant}
      onPanResponderMove={handleMove}
      onShiftingAfter={handleShift}
      onZoomAfter={handlePinch}
    >
      <View style={styles.content}>{children}</View>
    </ReactNativeZoomableView>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
});
