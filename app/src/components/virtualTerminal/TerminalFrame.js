import { StyleSheet, View } from 'react-native';
import { computeTerminalLayout, PANE_GAP } from './terminalLayout';
import { useMeasuredSize } from './useMeasuredSize';

/** Fills its parent with a bar and a stage, and passes the computed layout to both renderers. */
export function TerminalFrame({ minBarWidth, barHeight, renderBar, renderStage }) {
  const [size, handleLayout] = useMeasuredSize();
  const layout = size && computeTerminalLayout({ ...size, minBarWidth, barHeight });
  return (
    <View testID="terminal-frame" style={styles.frame} onLayout={handleLayout}>
      {layout?.maskSize > 0 && (
        <View style={[styles.panes, !layout.isBarOnTop && styles.row]}>
          <View style={layout.bar}>{renderBar(layout)}</View>
          <View style={[styles.stage, layout.stage, !layout.areKeysBelow && styles.row]}>
            {renderStage(layout)}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  panes: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: PANE_GAP,
  },
  stage: { gap: PANE_GAP },
  row: { flexDirection: 'row' },
});
