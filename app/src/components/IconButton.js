import { createThemedStyles, radius, shadows, TOUCH_TARGET_SIZE } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A 48 dp icon button. `isFloating` gives it a surface, for use over a map. */
export function IconButton({ icon, color = 'text', isFloating, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isFloating && styles.floating, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
}));
