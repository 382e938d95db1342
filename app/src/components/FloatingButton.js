import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../theme/theme';
import { AppButton } from './AppButton';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** The main action of a list screen. Place it last among the children of Screen. */
export function FloatingButton(buttonProps) {
  return <AppButton isLarge style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    ...shadows.floating,
  },
});
