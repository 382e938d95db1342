import { useEffect, useRef, useState } from 'react';

/** A shaking cab moves the finger, so a press survives this far outside its control. */
const RETENTION_MARGIN = 16;

/**
 * Tracks one finger on a view of `width` x `height` points, and returns `{isPressed, handlers}`.
 * Every `onPress` is followed by exactly one `onRelease` or `onAbort`, each given the position.
 * Unlike Pressable there is no delay, and sliding back in does not press again: a held key may be
 * moving a boom. Unmounting and a second finger abort the press, and a second finger starts none.
 */
export function useTouchTracking({ width, height, onPress, onMove, onRelease, onAbort }) {
  const [isPressed, setIsPressed] = useState(false);
  const touchRef = useRef(null);

  useEffect(
    () => () => {
      touchRef.current?.onAbort?.(touchRef.current.position);
      touchRef.current = null;
    },
    [],
  );

  function beginTouch({ nativeEvent: { touches, pageX, pageY, locationX, locationY } }) {
    if (touches.length > 1) return;
    const position = { x: locationX, y: locationY };
    const origin = { x: pageX - locationX, y: pageY - locationY };
    touchRef.current = { origin, position, onRelease, onAbort };
    setIsPressed(true);
    onPress?.(position);
  }

  function endTouch(callbackName) {
    const touch = touchRef.current;
    touchRef.current = null;
    setIsPressed(false);
    touch?.[callbackName]?.(touch.position);
  }

  function moveTouch({ nativeEvent: { pageX, pageY } }) {
    const touch = touchRef.current;
    if (!touch) return;
    const x = pageX - touch.origin.x;
    const y = pageY - touch.origin.y;
    if (Math.max(-x, -y, x - width, y - height) > RETENTION_MARGIN) {
      endTouch('onAbort');
      return;
    }
    touch.position = { x, y };
    onMove?.(touch.position);
  }

  function activateWithoutTouch() {
    const center = { x: width / 2, y: height / 2 };
    onPress?.(center);
    onRelease?.(center);
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: beginTouch,
    onResponderStart: ({ nativeEvent }) => nativeEvent.touches.length > 1 && endTouch('onAbort'),
    onResponderMove: moveTouch,
    onResponderRelease: () => endTouch('onRelease'),
    onResponderTerminate: () => endTouch('onAbort'),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: activateWithoutTouch,
  };
  return { isPressed, handlers };
}
