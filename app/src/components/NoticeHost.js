import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorDescription } from '../i18n/useErrorDescription';
import { useServices, useServiceState } from '../stores/servicesContext';
import { radius, shadows, spacing, useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS } from './InlineNotice';

const NOTICE_DURATION_MS = 5000;
const ERROR_DURATION_MS = 12_000;
const INTERRUPTION_BANNER_CLEARANCE = 100;

/** Shows the oldest notice at the top edge, clear of the master switch, Stop and "Gateway lost". */
export function NoticeHost() {
  const { t } = useTranslation();
  const describeError = useErrorDescription();
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { notices } = useServices();
  const notice = useServiceState('notices', (state) => state.notices[0]);
  const isInterrupted = useServiceState('control', (state) => state.interruption !== null);
  const message =
    notice &&
    (notice.error ? describeError(notice.error) : t(notice.code.replace('.', ':'), notice.details));

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  useEffect(() => {
    if (!notice) return undefined;
    const durationMs = notice.tone === 'danger' ? ERROR_DURATION_MS : NOTICE_DURATION_MS;
    const timer = setTimeout(() => notices.dismissNotice(notice.id), durationMs);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const { color, background } = tones[notice.tone];
  const top = insets.top + spacing.sm + (isInterrupted ? INTERRUPTION_BANNER_CLEARANCE : 0);
  return (
    <View style={[styles.host, { top }]}>
      <View
        role="alert"
        style={[styles.notice, { backgroundColor: background, borderColor: color }]}
      >
        <Icon name={TONE_ICONS[notice.tone]} color={color} />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
        <IconButton
          icon="close"
          label={t('actions.dismiss')}
          onPress={() => notices.dismissNotice(notice.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    ...shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
