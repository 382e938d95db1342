import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useAction } from '../useAction';

const CAUSE_ICONS = {
  linkLost: 'lan-disconnect',
  linkRestored: 'lan-connect',
  background: 'pause-circle-outline',
  implementLost: 'power-plug-off-outline',
  implementConnected: 'power-plug-outline',
};

/** Tells the operator on every screen that work was stopped, and offers the one way to resume. */
export function InterruptionBanner() {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { control, implementRegistry } = useServices();
  const interruption = useServiceState('control', (state) => state.interruption);
  const isConnected = useServiceState('gateway', (state) => state.status === 'connected');
  const [resume, isResuming] = useAction(control.resume);
  if (!interruption) return null;

  const { implementId, canResume } = interruption;
  const cause =
    interruption.cause === 'linkLost' && isConnected ? 'linkRestored' : interruption.cause;
  const implement = implementId && implementRegistry.getImplement(implementId)?.label;
  const messageKey = canResume ? `interruption.${cause}.message` : 'interruption.reconnecting';
  const margins = { top: insets.top + spacing.sm, left: insets.left, right: insets.right };
  const textProps = { color: 'onFill', maxFontSizeMultiplier: 1.2 };
  return (
    <View style={[styles.host, margins]}>
      <View role="alert" style={[styles.banner, cause === 'linkRestored' && styles.restored]}>
        <Icon color="onFill" name={CAUSE_ICONS[cause]} size={28} />
        <View style={styles.texts}>
          <AppText variant="title" {...textProps}>
            {t(`interruption.${cause}.title`, {
              implement: implement ?? t('interruption.implement'),
            })}
          </AppText>
          <AppText variant="small" {...textProps}>
            {t(messageKey)}
          </AppText>
        </View>
        {canResume && isConnected && (
          <AppButton
            isLoading={isResuming}
            label={t('task.resume')}
            variant="outline"
            onPress={resume}
          />
        )}
        <IconButton
          color="onFill"
          icon="close"
          label={t('common:actions.dismiss')}
          onPress={control.dismissInterruption}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 500,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.alarm,
    ...shadows.floating,
  },
  restored: { backgroundColor: colors.navyLight },
  texts: { flex: 1, marginHorizontal: spacing.md },
}));
