import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const ListenersContext = createContext(null);

/**
 * Fills its parent and reports each finger that lands while another is down. React Native has one
 * responder, and Android sends every finger to the first one's view, so no button receives these.
 */
export function AdditionalTouchHost({ children }) {
  const [listeners] = useState(() => new Set());
  function handleTouchStart({ nativeEvent: { touches, changedTouches } }) {
    if (touches.length < 2) return;
    for (const touch of Array.from(changedTouches))
      listeners.forEach((listener) => listener(touch));
  }
  return (
    <View style={styles.fill} onTouchStart={handleTouchStart}>
      <ListenersContext value={listeners}>{children}</ListenersContext>
    </View>
  );
}

/** Calls `onTouch` when an additional finger lands on the view of `viewRef` on the open screen. */
export function useAdditionalTouch(viewRef, onTouch) {
  const listeners = useContext(ListenersContext);
  const navigation = useContext(NavigationContext);
  const handleTouch = useEffectEvent(({ pageX, pageY }) => {
    if (navigation && !navigation.isFocused()) return;
    viewRef.current?.measure((x, y, width, height, left, top) => {
      if (pageX >= left && pageX < left + width && pageY >= top && pageY < top + height) onTouch();
    });
  });
  useEffect(() => {
    const listener = (touch) => handleTouch(touch);
    listeners?.add(listener);
    return () => listeners?.delete(listener);
  }, [listeners]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
