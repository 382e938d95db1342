import { useMemo } from 'react';
import { View } from 'react-native';
import { FULL_KEY_SIZE } from '../../isobus/virtualTerminal/presentation/designSizes';
import { createThemedStyles, radius } from '../../theme/theme';
import { PoolCanvas } from './PoolCanvas';

const FRAME_WIDTH = 1;
const MARGIN_PX = 3;

/** Draws a Key, or a pointer to one, in a square of `size` points with its `designSize` centred. */
export function SoftKey({
  size,
  designSize = FULL_KEY_SIZE,
  isTransparent = false,
  ...canvasProps
}) {
  const styles = useStyles();
  const { width, height } = designSize;
  const sidePx = Math.min(FULL_KEY_SIZE.width, Math.max(width, height) + 2 * MARGIN_PX);
  const keyStyle = useMemo(
    () => ({ isTransparent, insetX: (sidePx - width) / 2, insetY: (sidePx - height) / 2 }),
    [isTransparent, sidePx, width, height],
  );
  return (
    <View style={styles.key}>
      <PoolCanvas
        width={sidePx}
        height={sidePx}
        scale={(size - 2 * FRAME_WIDTH) / sidePx}
        keyStyle={keyStyle}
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
