import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { DAY_COLORS, NIGHT_COLORS } from './colors';
import { fonts } from './fonts';

export { fonts };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const MASTER_SWITCH_HEIGHT = 64;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(11, 27, 58, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(7, 15, 31, 0.24)' },
};

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: 'normal',
  letterSpacing: 0,
});

export const typography = {
  display: createTextStyle(fonts.bold, 30, 38),
  headline: createTextStyle(fonts.semibold, 22, 30),
  title: createTextStyle(fonts.semibold, 17, 24),
  label: createTextStyle(fonts.semibold, 15, 22),
  body: createTextStyle(fonts.regular, 15, 22),
  caption: createTextStyle(fonts.medium, 13, 19),
  small: createTextStyle(fonts.medium, 12, 16),
};

const paperFonts = configureFonts({
  config: {
    labelLarge: typography.label,
    bodyLarge: createTextStyle(fonts.regular, 16, 24),
    bodyMedium: typography.body,
    bodySmall: typography.small,
    default: typography.body,
  },
});

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    roundness: 3,
    fonts: paperFonts,
    tones: {
      info: { color: colors.primaryText, background: colors.tint },
      neutral: { color: colors.muted, background: colors.surfaceMuted },
      success: { color: colors.success, background: colors.successTint },
      warning: { color: colors.warning, background: colors.warningTint },
      danger: { color: colors.danger, background: colors.dangerTint },
    },
    colors: {
      ...paperTheme.colors,
      ...colors,
      onPrimary: colors.onFill,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.primaryText,
      background: colors.page,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.muted,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}

export const dayTheme = createTheme(MD3LightTheme, DAY_COLORS);
export const nightTheme = createTheme(MD3DarkTheme, NIGHT_COLORS);

export const useAppTheme = () => useTheme();

/** Returns a hook that gives the style sheet `defineStyles(theme)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const dayStyles = StyleSheet.create(defineStyles(dayTheme));
  const nightStyles = StyleSheet.create(defineStyles(nightTheme));
  return function useStyles() {
    return useTheme().dark ? nightStyles : dayStyles;
  };
}
