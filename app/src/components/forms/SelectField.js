import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { OptionDialog } from '../dialogs/OptionDialog';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** A labelled choice that opens its `options` in an OptionDialog. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  hint,
  disabled,
  style,
}) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        role="combobox"
        label={label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, error && fieldStyles.invalidBox]}
      >
        <AppText color={selectedOption ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value ?? null}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });
