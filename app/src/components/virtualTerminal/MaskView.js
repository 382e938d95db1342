import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { PointingSurface } from './PointingSurface';
import { PoolCanvas } from './PoolCanvas';
import { useDesignedMaskSize } from './useDesignSize';

const FRAME_WIDTH = 1;

/** Draws a data mask or alarm mask in a square of `size` points. */
export function MaskView({ name, maskId, size, isInteractive = true }) {
  const styles = useStyles();
  const sizePx = useDesignedMaskSize(name, maskId);
  const scale = (size - 2 * FRAME_WIDTH) / sizePx;
  const geometry = { name, width: sizePx, height: sizePx, scale };
  return (
    <View testID="mask" style={styles.frame}>
      <PoolCanvas
        key={`${name}:${maskId}`}
        testID={`mask-${maskId}`}
        objectId={maskId}
        isInteractive={isInteractive}
        {...geometry}
      >
        {isInteractive && <PointingSurface {...geometry} />}
      </PoolCanvas>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A larger radius would cut into what the maker drew in the corners.
  frame: {
    borderWidth: FRAME_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: 4,
    overflow: 'hidden',
  },
}));
