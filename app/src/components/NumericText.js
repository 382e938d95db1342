import { StyleSheet, Text, View } from 'react-native';
import { fonts, useAppTheme } from '../theme/theme';

const DIGIT_WIDTH_EM = 0.66;
const LINE_HEIGHT_EM = 1.2;

/**
 * A live number whose digits do not shift. Poppins has no tabular figures, so each digit gets a
 * cell of equal width.
 */
export function NumericText({
  text,
  size,
  color = 'text',
  fontFamily = fonts.bold,
  style,
  testID,
}) {
  const { colors } = useAppTheme();
  const characterStyle = {
    color: colors[color] ?? color,
    fontFamily,
    fontSize: size,
    lineHeight: Math.ceil(size * LINE_HEIGHT_EM),
  };
  const digitStyle = { ...characterStyle, minWidth: size * DIGIT_WIDTH_EM, textAlign: 'center' };
  return (
    <View accessible aria-label={text} style={[styles.row, style]} testID={testID}>
      {[...text.replaceAll(' ', '\u00A0')].map((character, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={/\d/.test(character) ? digitStyle : characterStyle}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
