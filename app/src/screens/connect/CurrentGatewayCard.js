import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { StatusPill } from '../../components/StatusPill';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { GatewaySummary } from './GatewaySummary';
import { SignalPill } from './SignalPill';

/** The joined gateway. Disconnecting asks first, because it stops the machine's work. */
export function CurrentGatewayCard({ gateway, onOpenRun }) {
  const { t } = useTranslation('connect');
  const services = useServices();
  const isLost = useServiceState('gateway', ({ status }) => status === 'lost');
  const [isConfirming, setIsConfirming] = useState(false);
  const tone = isLost ? 'danger' : 'success';

  return (
    <Card>
      <GatewaySummary gateway={gateway} tone={tone}>
        <StatusPill
          tone={tone}
          icon={isLost ? 'sync-alert' : 'check-circle'}
          label={t(isLost ? 'current.lost' : 'current.connected')}
        />
        {!isLost && <SignalPill rssiDbm={gateway.rssiDbm} />}
      </GatewaySummary>
      <View style={styles.actions}>
        <AppButton
          variant="outline"
          label={t('current.disconnect')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
        <AppButton
          icon="near-me"
          label={t('current.openRun')}
          onPress={onOpenRun}
          style={styles.action}
        />
      </View>
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        icon="lan-disconnect"
        title={t('current.disconnectTitle')}
        message={t('current.disconnectMessage')}
        confirmLabel={t('current.disconnect')}
        onConfirm={services.gateway.disconnect}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
