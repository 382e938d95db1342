import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { NumericKeypad } from '../NumericKeypad';

/** A keypad for a rate in the metric `unit`. The present `rate` shows until a key is pressed. */
export function RateEntry({ rate, unit, isSaving, onSubmit }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { formatValue, parseInput, getUnitLabel } = useFormatters();
  const [text, setText] = useState('');
  const enteredRate = parseInput(text, unit);
  const shownText = text || formatValue(rate ?? null, unit);
  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        <View
          accessible
          aria-label={`${t('rates.defaultRate')}: ${shownText} ${getUnitLabel(unit)}`}
          style={styles.display}
        >
          <AppText
            color={text ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.value}
            variant="headline"
          >
            {shownText}
          </AppText>
          <AppText color="muted" variant="caption">
            {getUnitLabel(unit)}
          </AppText>
        </View>
        <AppButton
          disabled={enteredRate === null}
          isLoading={isSaving}
          label={t('rates.set')}
          onPress={() => onSubmit(enteredRate)}
        />
      </View>
      <NumericKeypad text={text} onChangeText={setText} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  display: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  value: { flexShrink: 1 },
}));
