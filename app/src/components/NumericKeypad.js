import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, radius, TOUCH_TARGET_SIZE } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_TEXT_LENGTH = 14;
const KEY_ROWS = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', 'clear'],
  ['1', '2', '3', 'sign'],
  ['0', 'separator'],
];
const KEY_ICONS = {
  backspace: 'backspace-outline',
  clear: 'close-circle-outline',
  sign: 'plus-minus-variant',
};

function applyKey(text, key, separator) {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'clear') return '';
  if (key === 'sign') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (text.length >= MAX_TEXT_LENGTH) return text;
  if (key !== 'separator') return text === '0' ? key : text + key;
  return text.includes(separator) ? text : `${text || '0'}${separator}`;
}

/** A keypad for gloves that edits `text`, using the language's decimal separator. */
export function NumericKeypad({
  text,
  onChangeText,
  allowsDecimals = true,
  allowsNegative = false,
  style,
}) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const styles = useStyles();
  const disabledKeys = { separator: !allowsDecimals, sign: !allowsNegative };
  return (
    <View style={[styles.keypad, style]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={key.length === 1 ? key : t(`keypad.${key}`)}
              disabled={disabledKeys[key]}
              onPress={() => onChangeText(applyKey(text, key, decimalSeparator))}
              style={[styles.key, KEY_ICONS[key] && styles.editKey]}
            >
              {KEY_ICONS[key] ? (
                <Icon name={KEY_ICONS[key]} color="primaryText" />
              ) : (
                <AppText variant="headline">{key === 'separator' ? decimalSeparator : key}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: 6 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  editKey: { backgroundColor: colors.tint },
}));
