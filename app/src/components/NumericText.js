import { StyleSheet, Text, View } from 'react-native';
import { fonts, useAppTheme } from '../theme/theme';

const LINE_HEIGHT_EM = 1.2;

/** A live number whose digits do not shift. `fontFamily` is one of the theme's numeric fonts. */
export function NumericText({
  text,
  size,
  color = 'text',
  fontFamily = fonts.numeric,
  style,
  testID,
}) {
  const { colors } = useAppTheme();
  const textStyle = {
    color: colors[color] ?? color,
    fontFamily,
    fontSize: size,
    lineHeight: Math.ceil(size * LINE_HEIGHT_EM),
  };
  return (
    <View accessible aria-label={text} style={[styles.row, style]} testID={testID}>
      <Text allowFontScaling={false} style={[styles.digits, textStyle]}>
        {text.replaceAll(' ', '\u00A0')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  digits: { fontVariant: ['tabular-nums'] },
});
