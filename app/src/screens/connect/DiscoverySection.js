import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';
import { Section } from '../../components/Section';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing, useAppTheme } from '../../theme/theme';
import { ConnectionError, PlatformHelp } from './ConnectionHelp';
import { GatewayCard } from './GatewayCard';
import { useWifiConnection } from './useWifiConnection';

const STATUS_ICONS = { noWifi: 'wifi-off', notFound: 'router-wireless-off' };
const LEADING_SIZE = 52;

function StatusCard({ status, children }) {
  const { t } = useTranslation('connect');
  const { colors } = useAppTheme();
  return (
    <Card>
      <View style={styles.statusRow}>
        {status === 'searching' ? (
          <ActivityIndicator size="large" color={colors.primaryText} style={styles.spinner} />
        ) : (
          <IconChip icon={STATUS_ICONS[status]} tone="warning" size={LEADING_SIZE} />
        )}
        <View style={styles.texts}>
          <AppText variant="title">{t(`discovery.${status}.title`)}</AppText>
          <AppText variant="caption" color="muted">
            {t(`discovery.${status}.message`)}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Searches the Wi-Fi whenever it is joined or changes, and lists the gateways that answer. */
export function DiscoverySection({ attempt, onSelect }) {
  const { t } = useTranslation('connect');
  const { device, gateway: gatewayService, notices } = useServices();
  const { isScanning, hasScanned, gateways } = useServiceState(
    'gateway',
    (state) => state.discovery,
  );
  const { isWifiConnected, ipAddress } = useWifiConnection() ?? {};
  const hasNoWifi = isWifiConnected === false;
  const isSearching = !hasNoWifi && (isScanning || !hasScanned);
  const listedGateways = hasNoWifi ? [] : gateways;
  const hasFoundNothing = !hasNoWifi && !isSearching && gateways.length === 0;

  const searchForGateways = useCallback(
    () => gatewayService.discoverGateways().catch(notices.showError),
    [gatewayService, notices],
  );

  useEffect(() => {
    if (!isWifiConnected) return undefined;
    searchForGateways();
    // iOS fails every probe until its local network prompt, or Settings, has been left.
    const unsubscribe = device.appState.subscribe((state) => {
      if (state === 'active') searchForGateways();
    });
    return () => {
      unsubscribe();
      gatewayService.cancelDiscovery();
    };
  }, [device, gatewayService, searchForGateways, isWifiConnected, ipAddress]);

  const isPendingFor = ({ host, port }) =>
    attempt?.error === null && attempt.host === host && attempt.port === port;
  const searchButton = (
    <AppButton
      variant={hasFoundNothing ? 'primary' : 'text'}
      icon="refresh"
      label={t(isSearching ? 'discovery.searching.title' : 'discovery.searchAgain')}
      isLoading={isSearching}
      onPress={searchForGateways}
    />
  );

  return (
    <Section title={t('discovery.title')}>
      {attempt?.error && <ConnectionError error={attempt.error} />}
      {listedGateways.map((gateway) => (
        <GatewayCard
          key={`${gateway.host}:${gateway.port}`}
          gateway={gateway}
          isConnecting={isPendingFor(gateway)}
          onPress={() => onSelect(gateway)}
        />
      ))}
      {listedGateways.length > 0 && searchButton}
      {hasNoWifi && <StatusCard status="noWifi" />}
      {isSearching && gateways.length === 0 && <StatusCard status="searching" />}
      {hasFoundNothing && <StatusCard status="notFound">{searchButton}</StatusCard>}
      {hasFoundNothing && <PlatformHelp />}
    </Section>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', gap: spacing.md },
  spinner: { width: LEADING_SIZE, height: LEADING_SIZE },
  texts: { flex: 1, gap: 2 },
});
