import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { findUsableLicense } from '../../domain/license/computeAccess';
import { useServiceState } from '../../stores/servicesContext';
import { GatewaySummary } from './GatewaySummary';
import { SignalPill } from './SignalPill';

/** A discovered gateway; pressing it joins it. */
export function GatewayCard({ gateway, isConnecting, onPress }) {
  const { t } = useTranslation('connect');
  const isLicensed = useServiceState(
    'license',
    ({ licenses }) => findUsableLicense(licenses, gateway.serial) !== null,
  );
  return (
    <Card
      label={t('gateway.connectTo', { name: gateway.serial ?? gateway.host })}
      aria-busy={isConnecting}
      onPress={onPress}
    >
      <GatewaySummary
        gateway={gateway}
        tone={isLicensed && gateway.isCompatible ? 'info' : 'neutral'}
        trailing={
          isConnecting ? <ActivityIndicator /> : <Icon name="chevron-right" color="muted" />
        }
      >
        <SignalPill rssiDbm={gateway.rssiDbm} />
        {!isLicensed && (
          <StatusPill tone="warning" icon="lock-outline" label={t('gateway.notLicensed')} />
        )}
        {!gateway.isCompatible && (
          <StatusPill tone="danger" icon="update" label={t('gateway.incompatible')} />
        )}
      </GatewaySummary>
    </Card>
  );
}
