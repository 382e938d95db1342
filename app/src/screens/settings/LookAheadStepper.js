import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_LOOK_AHEAD_S } from '../../storage/settingsRepository';
import { createThemedStyles, radius } from '../../theme/theme';

const STEPS_PER_SECOND = 10;

/** Sets the look-ahead in tenths of a second, without a keyboard. */
export function LookAheadStepper({ valueS, onChange }) {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const addSteps = (stepCount) =>
    onChange((Math.round(valueS * STEPS_PER_SECOND) + stepCount) / STEPS_PER_SECOND);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primaryText"
        label={t('lookAhead.decrease')}
        disabled={valueS <= 0}
        onPress={() => addSteps(-1)}
        style={styles.button}
      />
      <AppText variant="title" align="center" aria-live="polite" style={styles.value}>
        {t('lookAhead.value', { value: formatNumber(valueS, 1) })}
      </AppText>
      <IconButton
        icon="plus"
        color="primaryText"
        label={t('lookAhead.increase')}
        disabled={valueS >= MAX_LOOK_AHEAD_S}
        onPress={() => addSteps(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  button: { width: 72, backgroundColor: colors.tint },
  value: { flex: 1 },
}));
