import { View } from 'react-native';
import { DATA_MASK_SIZE_PX } from '../../isobus/virtualTerminal/capabilities';
import { createThemedStyles } from '../../theme/theme';
import { PointingSurface } from './PointingSurface';
import { PoolCanvas } from './PoolCanvas';

const FRAME_WIDTH = 1;

/** Draws a data mask or alarm mask in a square of `size` points. */
export function MaskView({ name, maskId, size, isInteractive = true }) {
  const styles = useStyles();
  const scale = (size - 2 * FRAME_WIDTH) / DATA_MASK_SIZE_PX;
  const geometry = { name, width: DATA_MASK_SIZE_PX, height: DATA_MASK_SIZE_PX, scale };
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
    borderRadius: 6,
    overflow: 'hidden',
  },
}));
