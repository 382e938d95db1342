import { Text } from 'react-native';
import { typography, useAppTheme } from '../theme/theme';

export const MAX_FONT_SCALE = 1.6;

/** Text in a typography `variant`. `color` is a theme colour's name or a literal colour. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
