import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';

/** The error at which each light, from the center outwards, comes on. */
const LIGHT_THRESHOLDS_M = [0.03, 0.08, 0.15, 0.25, 0.4, 0.7, 1.2];
const FIRST_ALARM_LIGHT = 5;
const SIDE_COUNT = LIGHT_THRESHOLDS_M.length;
const LIGHT_OFFSETS = Array.from({ length: 2 * SIDE_COUNT + 1 }, (_, index) => index - SIDE_COUNT);

/** Returns how many lights a guidance reading lights: negative to steer left, positive right. */
export function countLights(reading) {
  if (!reading?.steerDirection) return 0;
  const errorM = Math.abs(reading.passErrorM);
  const count = LIGHT_THRESHOLDS_M.filter((thresholdM) => errorM >= thresholdM).length;
  return reading.steerDirection === 'left' ? 0 - count : count;
}

/** A row of lights that grows from the center towards the side to steer to. */
export const Lightbar = memo(function Lightbar({ lightCount, isActive = true, height = 8 }) {
  const styles = useStyles();

  function getLightStyle(offset) {
    if (!isActive) return null;
    if (offset === 0) return lightCount === 0 ? styles.onLine : styles.center;
    if (offset * lightCount <= 0 || Math.abs(offset) > Math.abs(lightCount)) return null;
    return Math.abs(offset) >= FIRST_ALARM_LIGHT ? styles.far : styles.near;
  }

  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {LIGHT_OFFSETS.map((offset) => (
        <View key={offset} style={[styles.light, getLightStyle(offset)]} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 3 },
  light: { flex: 1, borderRadius: 6, backgroundColor: colors.border },
  center: { backgroundColor: colors.text },
  onLine: { backgroundColor: colors.success },
  near: { backgroundColor: colors.boundary },
  far: { backgroundColor: colors.alarm },
}));
