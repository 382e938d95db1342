import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { radius, shadows, spacing, useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

/** Warns of the expiry, the offline limit or a lapse. Once dismissed, it returns when it changes. */
export function LicenseWarning({ style }) {
  const { t } = useTranslation('license');
  const { tones } = useAppTheme();
  const { license } = useServices();
  const warning = useServiceState('license', (state) =>
    state.warning === state.dismissedWarning ? null : state.warning,
  );
  if (!warning) return null;
  const { color, background } = tones[warning.reason === 'lapsed' ? 'danger' : 'warning'];

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon name="shield-alert-outline" size={20} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.text}>
        {t(`warning.${warning.reason}`, { count: warning.dayCount })}
      </AppText>
      <IconButton
        icon="close"
        color={color}
        label={t('common:actions.dismiss')}
        onPress={license.dismissWarning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    ...shadows.floating,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
