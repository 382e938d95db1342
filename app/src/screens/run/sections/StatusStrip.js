import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useServiceState } from '../../../stores/servicesContext';
import { radius, spacing, useAppTheme } from '../../../theme/theme';
import { PanelText } from '../RunPanel';
import { useRunLayout } from '../useRunLayout';

/** By the control store's `offReason`, `warning` or, while sections work, `mode`. */
export const STATUS_APPEARANCES = {
  noGateway: ['lan-disconnect', 'warning'],
  linkLost: ['lan-disconnect', 'danger'],
  stopActive: ['alert-octagon', 'danger'],
  masterOff: ['power', 'neutral'],
  noImplement: ['power-plug-off-outline', 'warning'],
  noTask: ['clipboard-alert-outline', 'warning'],
  noFix: ['crosshairs-off', 'danger'],
  staleFix: ['crosshairs-off', 'danger'],
  trailerAligning: ['arrow-collapse-horizontal', 'warning'],
  insufficientFix: ['crosshairs-question', 'danger'],
  dgpsUnconfirmed: ['crosshairs-question', 'warning'],
  reversing: ['arrow-down-bold', 'warning'],
  tooSlow: ['speedometer-slow', 'neutral'],
  covered: ['layers-outline', 'info'],
  outsideField: ['vector-polygon', 'warning'],
  forcedOff: ['hand-back-right-off', 'warning'],
  manualOutsideField: ['alert', 'danger'],
  manualNoTask: ['alert', 'warning'],
  implementManual: ['alert', 'warning'],
  implementMissing: ['power-plug-off-outline', 'warning'],
  rateManual: ['alert', 'warning'],
  rateUnknown: ['alert', 'warning'],
  widthEstimated: ['ruler', 'warning'],
  auto: ['check-circle', 'success'],
  manual: ['hand-back-right', 'info'],
};

/** An implement in its own manual mode may be applying whatever the app commands, so that leads. */
function selectStatus({ offReason, warning, mode }) {
  if (warning === 'implementManual' && offReason !== 'linkLost') return warning;
  return offReason ?? warning ?? mode;
}

/** Says why the sections are off or, while they work, what the operator should know. */
export function StatusStrip() {
  const { t } = useTranslation('run');
  const { tones } = useAppTheme();
  const { statusVariant, isTablet } = useRunLayout();
  const status = useServiceState('control', selectStatus);
  const [icon, tone] = STATUS_APPEARANCES[status];
  const { color, background } = tones[tone];
  return (
    <View
      aria-live="polite"
      role="status"
      style={[styles.strip, { backgroundColor: background }, isTablet && styles.large]}
      testID="section-status"
    >
      <Icon color={color} name={icon} size={isTablet ? 20 : 16} />
      <PanelText color={color} style={styles.text} variant={statusVariant}>
        {t(`status.${status}`)}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  large: { height: 34 },
  text: { flex: 1 },
});
