import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { ImplementCard } from './ImplementCard';

const MAX_CONTENT_WIDTH = 1000;

function ConnectButton({ variant }) {
  const { t } = useTranslation('implements');
  const navigation = useNavigation();
  return (
    <AppButton
      variant={variant}
      icon="router-wireless"
      label={t('list.connect')}
      onPress={() => openDestination(navigation, 'Connect')}
    />
  );
}

function NoImplements({ isConnected }) {
  const { t } = useTranslation('implements');
  return isConnected ? (
    <EmptyState
      icon="power-plug-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="tractor-variant"
      title={t('list.noGatewayTitle')}
      message={t('list.noGatewayMessage')}
    >
      <ConnectButton />
    </EmptyState>
  );
}

function CardGrid({ implementList }) {
  const sortedList = [...implementList].sort((first, second) =>
    first.label.localeCompare(second.label),
  );
  return (
    <View style={styles.grid}>
      {sortedList.map((implement) => (
        <ImplementCard key={implement.id} implement={implement} style={styles.card} />
      ))}
    </View>
  );
}

/** Lists the implements on the bus, and then those that were connected before. */
export function ImplementsScreen() {
  const { t } = useTranslation('implements');
  const implementList = useServiceState('implementRegistry', (state) => state.implementList);
  const isConnected = useServiceState('gateway', (state) => state.status === 'connected');
  const attachedList = implementList.filter(({ state }) => state !== 'offline');
  const offlineList = implementList.filter(({ state }) => state === 'offline');
  const readyCount = attachedList.filter(({ state }) => state === 'ready').length;

  return (
    <Screen
      title={t('common:navigation.routes.Implements')}
      subtitle={
        isConnected
          ? t('list.readyCount', { count: readyCount })
          : t('common:navigation.gatewayStatus.disconnected')
      }
    >
      {implementList.length === 0 ? (
        <NoImplements isConnected={isConnected} />
      ) : (
        <ScrollContent maxWidth={MAX_CONTENT_WIDTH}>
          {!isConnected && (
            <InlineNotice icon="router-wireless-off" message={t('list.offlineNotice')}>
              <ConnectButton variant="outline" />
            </InlineNotice>
          )}
          {isConnected && attachedList.length === 0 && (
            <InlineNotice
              icon="power-plug-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )}
          {attachedList.length > 0 && <CardGrid implementList={attachedList} />}
          {offlineList.length > 0 && (
            <Section title={t('list.usedBefore')}>
              <CardGrid implementList={offlineList} />
            </Section>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
