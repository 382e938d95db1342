import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { useServiceState } from '../../stores/servicesContext';
import { NoSourceState } from './NoSourceState';
import { OfflineAreaCard } from './OfflineAreaCard';
import { useOfflineAreaSummary } from './useOfflineAreaSummary';

export function OfflineMapsScreen({ navigation }) {
  const { t } = useTranslation('offlineMaps');
  const areas = useServiceState('offlineAreas', (state) => state.areas);
  const hasSource = useServiceState('tiles', (state) => state.hasSource);
  const summary = useOfflineAreaSummary();
  const addButtonProps = {
    icon: 'download',
    label: t('add'),
    onPress: () => navigation.navigate('OfflineAreaEditor'),
  };

  if (areas.length === 0) {
    return (
      <Screen title={t('title')}>
        {hasSource ? (
          <EmptyState icon="map-outline" title={t('empty.title')} message={t('empty.message')}>
            <AppButton {...addButtonProps} />
          </EmptyState>
        ) : (
          <NoSourceState />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} subtitle={summary}>
      <ScrollContent contentStyle={styles.list}>
        {areas.map((area) => (
          <OfflineAreaCard key={area.id} area={area} />
        ))}
      </ScrollContent>
      {hasSource && <FloatingButton {...addButtonProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
