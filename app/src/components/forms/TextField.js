import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, fonts, TOUCH_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** A bare text input in the app's type and colours. */
export function PlainTextInput(inputProps) {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      // iOS's number pads have no return key; this gives them a Done bar.
      returnKeyType="done"
      style={styles.input}
      {...inputProps}
    />
  );
}

/** A labelled text input with an optional leading `icon`, `unit` and `trailing` control. */
export function TextField({
  label,
  error,
  hint,
  icon,
  unit,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <PlainTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? <AppText color="muted">{unit}</AppText> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
