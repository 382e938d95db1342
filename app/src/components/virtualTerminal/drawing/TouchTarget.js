import { StyleSheet, View } from 'react-native';
import { useServiceState } from '../../../stores/servicesContext';
import { createBoxStyle } from './boxStyles';
import { useCanvas } from './canvasContext';
import { useTouchTracking } from './useTouchTracking';

// These two show on any colour that a maker may have used, so they do not follow the theme.
const HIGHLIGHT_COLOR = '#FFB020';
const PRESSED_COLOR = 'rgba(61, 116, 230, 0.4)';

/** A transparent control over the visible part of an object. It shows press and selection. */
export function TouchTarget({ objectId, frame, onPress, onRelease, onAbort, ...viewProps }) {
  const { name, scale } = useCanvas();
  const style = createBoxStyle(frame.clip, scale);
  const { width, height } = style;
  const { isPressed, handlers } = useTouchTracking({ width, height, onPress, onRelease, onAbort });
  const isSelected = useServiceState(
    'virtualTerminal',
    ({ selectedInput }) => selectedInput?.name === name && selectedInput.objectId === objectId,
  );
  return (
    <View
      accessible
      role="button"
      testID={`object-${objectId}`}
      style={[style, isSelected && styles.selected, isPressed && styles.pressed]}
      {...viewProps}
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, borderColor: HIGHLIGHT_COLOR },
  pressed: { backgroundColor: PRESSED_COLOR },
});
