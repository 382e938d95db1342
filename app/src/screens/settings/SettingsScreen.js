import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ListRow } from '../../components/ListRow';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { PROTOCOL_VERSION } from '../../services/gateway/frameCodec';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { useOfflineAreaSummary } from '../offlineMaps/useOfflineAreaSummary';
import { DisplaySection, DrivingSection } from './PreferenceSections';

const CONTENT_MAX_WIDTH = 960;

function ToolsSection({ navigation }) {
  const { t } = useTranslation('settings');
  const hasSource = useServiceState('tiles', (state) => state.hasSource);
  const canUseApp = useServiceState('license', (state) => state.access.canUseApp);
  const areaSummary = useOfflineAreaSummary();
  return (
    <Section title={t('sections.tools')}>
      <Card isFlush>
        <ListRow
          icon="map-outline"
          title={t('offlineMaps:title')}
          subtitle={hasSource ? areaSummary : t('offlineMaps:errors.noSource')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ListRow
          icon="shield-key-outline"
          title={t('license.title')}
          subtitle={t(canUseApp ? 'license:status.active' : 'license:required.title')}
          hasDivider
          onPress={() => navigation.navigate('License')}
        />
        <ListRow
          icon="stethoscope"
          title={t('diagnostics.title')}
          subtitle={t('diagnostics.description')}
          hasDivider
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </Card>
    </Section>
  );
}

function VersionsSection() {
  const { t } = useTranslation('settings');
  const { config } = useServices().device;
  const firmware = useServiceState('gateway', ({ gateway }) => gateway?.firmware);
  const versions = {
    app: config.appVersion,
    firmware: firmware ?? t('versions.unknown'),
    protocol: PROTOCOL_VERSION,
  };
  return (
    <Section title={t('sections.versions')}>
      <Card isFlush>
        {Object.entries(versions).map(([name, version], index) => (
          <ListRow
            key={name}
            accessible
            title={t(`versions.${name}`)}
            trailing={<AppText color="muted">{version}</AppText>}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const isLocationDenied = useServiceState('positioning', (state) => state.isLocationDenied);
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <ScrollContent maxWidth={CONTENT_MAX_WIDTH}>
        {isLocationDenied && <PermissionNotice permission="location" />}
        <Columns>
          <DisplaySection />
          <DrivingSection />
        </Columns>
        <Columns>
          <ToolsSection navigation={navigation} />
          <VersionsSection />
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
