import { StyleSheet, View } from 'react-native';

import { MasterSwitch } from './MasterSwitch';
import { StopButton } from './StopButton';

/** Stop and the master switch, 64 dp high: side by side from 170 dp of width, or `isVertical`. */
export function MasterControls({ isVertical = false, style }) {
  return (
    <View style={[styles.container, !isVertical && styles.row, style]}>
      <StopButton style={!isVertical && styles.stop} />
      <MasterSwitch style={!isVertical && styles.master} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row' },
  stop: { flex: 1 },
  master: { flex: 2 },
});
