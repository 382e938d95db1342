import { StyleSheet, View } from 'react-native';
import { useLayout } from '../theme/useLayout';

const PANEL_WIDTH = { phone: 320, tablet: 400 };
const NARROW_WINDOW_WIDTH = 720;
const NARROW_PANEL_WIDTH = 280;

/**
 * Puts `map` beside the panel (`children`) in landscape and above it in portrait. In portrait the
 * map has `mapHeight`, or without it all the room that the panel leaves.
 */
export function MapSplitLayout({ map, mapHeight, children }) {
  const { isLandscape, isTablet, width } = useLayout();
  if (isLandscape) {
    const panelWidth =
      width < NARROW_WINDOW_WIDTH ? NARROW_PANEL_WIDTH : PANEL_WIDTH[isTablet ? 'tablet' : 'phone'];
    return (
      <View style={styles.row}>
        <View style={styles.fill}>{map}</View>
        <View style={{ width: panelWidth }}>{children}</View>
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={mapHeight ? { height: mapHeight } : styles.fill}>{map}</View>
      <View style={mapHeight ? styles.fill : styles.bottomPanel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  bottomPanel: { maxHeight: '55%' },
});
