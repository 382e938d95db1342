import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchState } from '../../isobus/virtualTerminal/functionCode';
import { useServices } from '../../stores/servicesContext';
import { useTouchTracking } from './drawing/useTouchTracking';

const HELD_INTERVAL_MS = 200;

const clampToPixel = (value, length) => Math.min(length - 1, Math.max(0, Math.floor(value)));

/** Reports touches that hit no control as pointing events, on `width` x `height` pool pixels. */
export function PointingSurface({ name, parentId, width, height, scale }) {
  const { virtualTerminal } = useServices();
  const positionRef = useRef(null);

  function sendEvent(touchState, position) {
    positionRef.current = position;
    const x = clampToPixel(position.x / scale, width);
    const y = clampToPixel(position.y / scale, height);
    virtualTerminal.sendPointingEvent(name, { x, y, touchState, parentId });
  }

  const sendRelease = (position) => sendEvent(TouchState.RELEASED, position);
  const { isPressed, handlers } = useTouchTracking({
    width: width * scale,
    height: height * scale,
    onPress: (position) => sendEvent(TouchState.PRESSED, position),
    onMove: (position) => (positionRef.current = position),
    onRelease: sendRelease,
    onAbort: sendRelease,
  });

  const sendHeld = useEffectEvent(() => sendEvent(TouchState.HELD, positionRef.current));
  useEffect(() => {
    if (!isPressed) return undefined;
    const interval = setInterval(() => sendHeld(), HELD_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPressed]);

  return <View testID="pointing-surface" style={StyleSheet.absoluteFill} {...handlers} />;
}
