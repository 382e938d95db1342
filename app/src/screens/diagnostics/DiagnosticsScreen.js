import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../components/useAction';
import { RECORDING_PERIOD_MINUTES } from '../../services/diagnostics/createDiagnosticsService';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { DeviceList } from './DeviceList';
import { ProtocolErrorList } from './ProtocolErrorList';
import { TrafficCard } from './TrafficCard';

const MAX_CONTENT_WIDTH = 1000;

function RecordingCard() {
  const { t } = useTranslation('diagnostics');
  const { diagnostics } = useServices();
  const [shareRecording, isSharing] = useAction(diagnostics.shareRecording);
  return (
    <Card>
      <AppText variant="caption" color="muted">
        {t('recording.help', { minutes: RECORDING_PERIOD_MINUTES })}
      </AppText>
      <AppButton
        icon="share-variant"
        label={t('recording.share')}
        isLoading={isSharing}
        onPress={() => shareRecording()}
      />
    </Card>
  );
}

/** Shows the state of the bus, and shares a recording of it for the support team. */
export function DiagnosticsScreen() {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const hasRecording = useServiceState('diagnostics', (state) => state.hasRecording);
  const status = useServiceState('gateway', (state) => state.status);
  const serial = useServiceState('gateway', (state) => state.gateway?.serial);
  const subtitle = [t(`common:navigation.gatewayStatus.${status}`), serial]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen title={t('title')} subtitle={subtitle}>
      {hasRecording ? (
        <ScrollContent maxWidth={MAX_CONTENT_WIDTH}>
          {status !== 'connected' && (
            <InlineNotice icon="router-wireless-off" message={t('offlineNotice')} />
          )}
          <View style={styles.columns}>
            <View style={styles.column}>
              <Section title={t('traffic.title')}>
                <TrafficCard />
              </Section>
              <Section title={t('recording.title')}>
                <RecordingCard />
              </Section>
              <ProtocolErrorList />
            </View>
            <View style={styles.column}>
              <DeviceList />
            </View>
          </View>
        </ScrollContent>
      ) : (
        <EmptyState icon="stethoscope" title={t('empty.title')} message={t('empty.message')}>
          <AppButton
            icon="router-wireless"
            label={t('empty.connect')}
            onPress={() => openDestination(navigation, 'Connect')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 330, gap: spacing.lg },
});
