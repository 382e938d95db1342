import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconChip } from '../../components/IconChip';
import { InlineNotice } from '../../components/InlineNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { StatGrid } from '../../components/StatGrid';
import { StatusPill } from '../../components/StatusPill';
import { useAction } from '../../components/useAction';
import { findUpcomingExpiry, OFFLINE_LIMIT_DAYS } from '../../domain/license/describeLicense';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';

const APPEARANCE_BY_STATE = {
  active: { tone: 'success', icon: 'shield-check-outline' },
  checkRequired: { tone: 'warning', icon: 'shield-sync-outline' },
  expired: { tone: 'danger', icon: 'shield-alert-outline' },
  missing: { tone: 'neutral', icon: 'shield-off-outline' },
};

function UsableLicenseDetails({ license }) {
  const { t } = useTranslation('license');
  const { formatDate } = useFormatters();
  const expiry = findUpcomingExpiry(license);
  const stats = [
    { label: t('card.validUntil'), value: formatDate(license.expiresAt) },
    { label: t('card.offlineUse'), value: t('card.daysLeft', { count: license.offlineDaysLeft }) },
  ];
  return (
    <>
      <StatGrid stats={stats} />
      <ProgressBar
        label={t('card.offlineUse')}
        progress={license.offlineDaysLeft / OFFLINE_LIMIT_DAYS}
        color={expiry?.reason === 'offline' ? 'boundary' : 'primary'}
      />
      <AppText variant="small" color="muted">
        {t('card.lastChecked', { date: formatDate(license.lastCheckedAt) })}
      </AppText>
      {expiry && (
        <InlineNotice
          tone="warning"
          title={t(`warning.${expiry.reason}`, { count: expiry.dayCount })}
          message={t(`warning.${expiry.reason}Advice`)}
        />
      )}
    </>
  );
}

/** One gateway's license: its status, expiry and offline days, or what would make it usable. */
export function LicenseCard({ license }) {
  const { t } = useTranslation('license');
  const { formatDate } = useFormatters();
  const { device, license: licenseService, notices } = useServices();
  const isSignedIn = useServiceState('auth', ({ user }) => user !== null);
  const [removeLicense] = useAction(() => licenseService.removeLicense(license.gatewaySerial));
  const [checkLicenses, isChecking] = useAction(async () => {
    await licenseService.refreshLicenses();
    notices.showNotice({ code: 'license.card.checked' });
  });
  const state = license.isCheckRequired ? 'checkRequired' : license.status;
  const { tone, icon } = APPEARANCE_BY_STATE[state];
  const shouldOfferCheck =
    isSignedIn && (!license.isUsable || findUpcomingExpiry(license) !== null);

  return (
    <Card>
      <View style={styles.header}>
        <IconChip icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText variant="title">{license.gatewaySerial}</AppText>
          <StatusPill tone={tone} label={t(`status.${state}`)} />
        </View>
        {license.status !== 'active' && !license.isYearImplausible && (
          <IconButton icon="close" color="muted" label={t('card.remove')} onPress={removeLicense} />
        )}
      </View>
      {license.isUsable ? (
        <UsableLicenseDetails license={license} />
      ) : (
        <AppText variant="caption" color="muted">
          {t(`card.help.${state}`, { date: formatDate(license.expiresAt) })}
        </AppText>
      )}
      {license.isYearImplausible && (
        <InlineNotice
          icon="calendar-alert"
          message={t('card.checkDate', { date: formatDate(device.clock.getEpochMs()) })}
        />
      )}
      {shouldOfferCheck && (
        <AppButton
          variant={license.isUsable ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('card.check')}
          isLoading={isChecking}
          onPress={checkLicenses}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
