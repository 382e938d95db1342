import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radius, shadows } from '../../theme/theme';

const MAX_PANEL_FONT_SCALE = 1.15;

/** A surface that floats over the map. With `onPress` and `label` it is a button. */
export function RunPanel({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.panel, style]} {...props} />;
}

/** One line of text in a panel of fixed size, which limits how far the system can enlarge it. */
export function PanelText({ variant = 'small', ...props }) {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      numberOfLines={1}
      variant={variant}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  panel: {
    borderRadius: radius.lg,
    backgroundColor: colors.surface, // A shadow does not show on the night map, so a ring takes its place.
    ...(dark ? { boxShadow: `0 0 0 1px ${colors.border}` } : shadows.card),
  },
}));
