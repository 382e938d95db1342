import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { CENTIMETERS_PER_METER, convertFromDisplay } from '../../../domain/units/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import {
  createThemedStyles,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme/theme';
import { formatSigned } from '../formatSigned';
import { PanelText, RunPanel } from '../RunPanel';

/** In centimeters or inches. */
const STEP_SIZES = { metric: [2, 10, 50], imperial: [1, 4, 12] };

function NudgeKey({ icon, caption, isPrimary, ...touchableProps }) {
  const styles = useStyles();
  const color = isPrimary ? 'onFill' : 'primaryText';
  return (
    <Touchable style={[styles.key, isPrimary && styles.primaryKey]} {...touchableProps}>
      <Icon color={color} name={icon} size={caption ? 20 : 28} />
      {caption && (
        <PanelText allowFontScaling={false} color={color} style={styles.caption}>
          {caption}
        </PanelText>
      )}
    </Touchable>
  );
}

/** Shifts the active line left or right in steps, onto the tractor, or back to where it was. */
export function NudgeBar({ onClose }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { guidance } = useServices();
  const { formatQuantity, unitSystem } = useFormatters();
  const [stepIndex, setStepIndex] = useState(0);
  const [runNudge] = useAction((nudge) => nudge());
  const hasReading = useServiceState('guidance', (state) => Boolean(state.reading));
  const nudgeM = useServiceState(
    'guidance',
    ({ lines, activeLineId }) => lines.find(({ id }) => id === activeLineId)?.nudgeM ?? 0,
  );
  const stepSizes = STEP_SIZES[unitSystem];
  const stepCm = convertFromDisplay(stepSizes[stepIndex], 'cm', unitSystem);
  const formatCm = (distanceCm) => formatQuantity(distanceCm, 'cm', 0);
  const step = formatCm(stepCm);
  const nudgeBy = (sign) =>
    runNudge(() => guidance.nudgeLine((sign * stepCm) / CENTIMETERS_PER_METER));
  const total = formatSigned(nudgeM * CENTIMETERS_PER_METER, formatCm);

  return (
    <RunPanel aria-label={t('nudge.title')} role="toolbar" style={styles.bar}>
      <NudgeKey
        isPrimary
        icon="chevron-left"
        label={t('nudge.left', { step })}
        onPress={() => nudgeBy(-1)}
      />
      <NudgeKey
        caption={step}
        icon="ruler"
        label={t('nudge.step', { step })}
        onPress={() => setStepIndex((stepIndex + 1) % stepSizes.length)}
      />
      <NudgeKey
        isPrimary
        icon="chevron-right"
        label={t('nudge.right', { step })}
        onPress={() => nudgeBy(1)}
      />
      <NudgeKey
        caption={t('nudge.here')}
        disabled={!hasReading}
        icon="format-horizontal-align-center"
        label={t('nudge.toPosition')}
        onPress={() => runNudge(guidance.nudgeToPosition)}
      />
      <NudgeKey
        caption={total}
        disabled={nudgeM === 0}
        icon="restore"
        label={t('nudge.reset', { total })}
        onPress={() => runNudge(guidance.resetNudge)}
      />
      <NudgeKey icon="close" label={t('common:actions.close')} onPress={onClose} />
    </RunPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs, ...shadows.floating },
  key: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  primaryKey: { backgroundColor: colors.primary },
  caption: { fontSize: 11 },
}));
