import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CENTIMETERS_PER_METER } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../components/useAction';

const NUDGE_STEP_CM = { metric: 5, imperial: 5.08 };

function NudgeButton({ icon, caption, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color="primaryText" />
      <AppText variant="small" color="primaryText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

/** Shifts the active line to the driver's left, to the tractor, or to the driver's right. */
export function NudgeControls({ style }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { unitSystem, formatQuantity } = useFormatters();
  const { guidance } = useServices();
  const hasReading = useServiceState('guidance', (state) => state.reading !== null);
  const [nudgeLine] = useAction(guidance.nudgeLine);
  const [nudgeToPosition] = useAction(guidance.nudgeToPosition);
  const stepM = NUDGE_STEP_CM[unitSystem] / CENTIMETERS_PER_METER;
  const distance = formatQuantity(NUDGE_STEP_CM[unitSystem], 'cm', 0);
  return (
    <View style={[styles.row, style]}>
      <NudgeButton
        icon="arrow-left-bold"
        caption={distance}
        label={t('nudge.left', { distance })}
        onPress={() => nudgeLine(-stepM)}
      />
      <NudgeButton
        icon="crosshairs-gps"
        caption={t('nudge.here')}
        label={t('nudge.toPosition')}
        disabled={!hasReading}
        onPress={() => nudgeToPosition()}
      />
      <NudgeButton
        icon="arrow-right-bold"
        caption={distance}
        label={t('nudge.right', { distance })}
        onPress={() => nudgeLine(stepM)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));
