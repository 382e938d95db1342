import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';
import { OptionDialog } from '../dialogs/OptionDialog';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A value with its `caption` that opens an editor; compact enough for a phone in landscape. */
export function SetupChip({ label, caption, text, icon, isWarning, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable label={`${label}: ${text}`} style={[styles.chip, style]} onPress={onPress}>
      <View style={styles.texts}>
        <AppText color="muted" numberOfLines={1} variant="small">
          {caption}
        </AppText>
        <AppText color={isWarning ? 'warning' : 'text'} numberOfLines={1} variant="label">
          {text}
        </AppText>
      </View>
      <Icon color="primaryText" name={icon} size={20} />
    </Touchable>
  );
}

/** A SetupChip that chooses among `options` (see OptionDialog). */
export function SetupChoice({
  label,
  caption = label,
  options,
  value,
  placeholder,
  onChange,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SetupChip
        caption={caption}
        icon="chevron-down"
        isWarning={!selectedOption}
        label={label}
        style={style}
        text={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          options={options}
          title={label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onSelect={onChange}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
