import { View } from 'react-native';
import { clamp } from '../domain/clamp';
import { createThemedStyles, radius, useAppTheme } from '../theme/theme';

/** `progress` is from 0 to 1; `color` is a theme colour's name. */
export function ProgressBar({ progress, label, color = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
