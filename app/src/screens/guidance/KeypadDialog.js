import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { NumericKeypad } from '../../components/NumericKeypad';
import { useAction } from '../../components/useAction';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';

/**
 * Asks for a number without the system keyboard. `parseText` returns null for a value outside
 * `range`, and `currentText` shows until the first key is pressed.
 */
export function KeypadDialog({
  title,
  icon,
  unit,
  currentText,
  range,
  parseText,
  onSubmit,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const [submitValue, isPending] = useAction(onSubmit);

  function changeText(nextText) {
    setText(nextText);
    setIsRefused(false);
  }

  async function submitText() {
    const value = parseText(text);
    if (text === '') onDismiss();
    else if (value === null) setIsRefused(true);
    else if (await submitValue(value)) onDismiss();
  }

  return (
    <AppDialog
      title={title}
      icon={icon}
      maxWidth={isLandscape ? 580 : undefined}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton variant="text" label={t('actions.cancel')} onPress={onDismiss} />
          <AppButton label={t('actions.done')} isLoading={isPending} onPress={submitText} />
        </>
      }
    >
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={[styles.entry, isLandscape && styles.column]}>
          <View style={[styles.display, isRefused && styles.refusedDisplay]}>
            <AppText
              variant="display"
              color={text ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.value}
            >
              {text || currentText}
            </AppText>
            <AppText variant="title" color="muted">
              {unit}
            </AppText>
          </View>
          <AppText
            variant="caption"
            color={isRefused ? 'danger' : 'muted'}
            role={isRefused ? 'alert' : undefined}
          >
            {t(isRefused ? 'guidance:keypad.outOfRange' : 'guidance:keypad.range', range)}
          </AppText>
          {children}
        </View>
        <NumericKeypad text={text} onChangeText={changeText} style={isLandscape && styles.column} />
      </View>
    </AppDialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  entry: { gap: spacing.sm },
  display: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: colors.primary,
  },
  refusedDisplay: { borderColor: colors.danger },
  value: { flex: 1, textAlign: 'right' },
}));
