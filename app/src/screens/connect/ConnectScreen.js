import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceState } from '../../stores/servicesContext';
import { CurrentGatewayCard } from './CurrentGatewayCard';
import { DiscoverySection } from './DiscoverySection';
import { ManualConnectionForm } from './ManualConnectionForm';
import { useGatewayConnection } from './useGatewayConnection';

const CURRENT_GATEWAY_MAX_WIDTH = 560;

function RejoinNotice() {
  const { t } = useTranslation('connect');
  const isRejoining = useServiceState('license', (state) => state.isRejoining);
  const lastGateway = useServiceState('gateway', (state) => state.lastGateway);
  if (!isRejoining) return null;
  return (
    <InlineNotice
      icon="sync"
      title={t('rejoin.title', { name: lastGateway.serial ?? lastGateway.host })}
      message={t('rejoin.message')}
    />
  );
}

/** Finds and joins a gateway, and leads to Run. While one is joined, it shows that gateway. */
export function ConnectScreen({ navigation }) {
  const { t } = useTranslation('connect');
  const openRun = () => openDestination(navigation, 'Run');
  const { attempt, connect } = useGatewayConnection(openRun);
  const joinedGateway = useServiceState('gateway', (state) => state.gateway);
  // An unlicensed gateway is joined for an instant, which must not unmount the list and the form.
  const isPending = attempt?.error === null;

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {joinedGateway && !isPending ? (
        <ScrollContent maxWidth={CURRENT_GATEWAY_MAX_WIDTH}>
          <CurrentGatewayCard gateway={joinedGateway} onOpenRun={openRun} />
          <InlineNotice icon="sync" message={t('current.rejoinHint')} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <RejoinNotice />
          <Columns>
            <DiscoverySection
              attempt={attempt?.origin === 'list' ? attempt : null}
              onSelect={(gateway) => connect(gateway, 'list')}
            />
            <Section title={t('manual.title')}>
              <ManualConnectionForm
                error={attempt?.origin === 'form' ? attempt.error : null}
                onConnect={(address) => connect(address, 'form')}
              />
            </Section>
          </Columns>
        </ScrollContent>
      )}
    </Screen>
  );
}
