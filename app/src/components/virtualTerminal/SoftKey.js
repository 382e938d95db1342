import { View } from 'react-native';
import { SOFT_KEY_HEIGHT_PX, SOFT_KEY_WIDTH_PX } from '../../isobus/virtualTerminal/capabilities';
import { createThemedStyles, radius } from '../../theme/theme';
import { PoolCanvas } from './PoolCanvas';

const FRAME_WIDTH = 1;

/** Draws a Key, or a pointer to one, in a square of `size` points. */
export function SoftKey({ size, ...canvasProps }) {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <PoolCanvas
        width={SOFT_KEY_WIDTH_PX}
        height={SOFT_KEY_HEIGHT_PX}
        scale={(size - 2 * FRAME_WIDTH) / SOFT_KEY_WIDTH_PX}
        {...canvasProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    borderWidth: FRAME_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
}));
