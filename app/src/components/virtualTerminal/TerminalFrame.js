import { StyleSheet, View } from 'react-native';
import { computeTerminalLayout, PANE_GAP } from './terminalLayout';
import { useMeasuredSize } from './useMeasuredSize';

/**
 * Fills its parent with a stage, and a side bar where there is room for one. Otherwise `header` and
 * `footer`, each `{height, render}`, stack around the stage. Every renderer receives the layout.
 * Stop and the master switch belong in the footer, because notices cover the top of the screen.
 */
export function TerminalFrame({ sideBar, header, footer, renderStage }) {
  const [size, handleLayout] = useMeasuredSize();
  const stackedBars = [header, footer].filter(Boolean);
  const barHeight = stackedBars.reduce((sum, { height }) => sum + height + PANE_GAP, -PANE_GAP);
  const layout =
    size && computeTerminalLayout({ ...size, minBarWidth: sideBar.minWidth, barHeight });
  const renderStackedBar = (bar) =>
    layout.isStacked &&
    bar && (
      <View style={{ width: layout.bar.width, height: bar.height }}>{bar.render(layout)}</View>
    );
  return (
    <View testID="terminal-frame" style={styles.frame} onLayout={handleLayout}>
      {layout?.maskSize > 0 && (
        <View style={[styles.panes, !layout.isStacked && styles.row]}>
          {!layout.isStacked && <View style={layout.bar}>{sideBar.render(layout)}</View>}
          {renderStackedBar(header)}
          <View style={[styles.stage, layout.stage, !layout.areKeysBelow && styles.row]}>
            {renderStage(layout)}
          </View>
          {renderStackedBar(footer)}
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
