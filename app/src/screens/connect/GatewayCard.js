import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { findUsableLicense } from '../../domain/license/computeAccess';
import { useServiceState } from '../../stores/servicesContext';
import { radius, TOUCH_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { GatewaySummary } from './GatewaySummary';
import { SignalPill } from './SignalPill';

function JoinIndicator({ isConnecting }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.indicator, { backgroundColor: colors.primary }]}>
      {isConnecting ? (
        <ActivityIndicator color={colors.onFill} />
      ) : (
        <Icon name="arrow-right" color="onFill" />
      )}
    </View>
  );
}

/** A discovered gateway; pressing it joins it. */
export function GatewayCard({ gateway, isConnecting, onPress }) {
  const { t } = useTranslation('connect');
  const isLicensed = useServiceState(
    'license',
    ({ licenses }) => findUsableLicense(licenses, gateway.serial) !== null,
  );
  const canJoin = isLicensed && gateway.isCompatible;
  return (
    <Card
      label={t('gateway.connectTo', { name: gateway.serial ?? gateway.host })}
      aria-busy={isConnecting}
      onPress={onPress}
    >
      <GatewaySummary
        gateway={gateway}
        tone={canJoin ? 'info' : 'neutral'}
        trailing={canJoin && <JoinIndicator isConnecting={isConnecting} />}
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

const styles = StyleSheet.create({
  indicator: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
