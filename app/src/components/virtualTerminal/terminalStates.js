import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { NULL_OBJECT_ID } from '../../isobus/virtualTerminal/objects/objectType';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius } from '../../theme/theme';
import { AppButton } from '../AppButton';
import { EmptyState } from '../EmptyState';
import { openDestination } from '../navigation/routes';
import { ProgressBar } from '../ProgressBar';
import { useWorkingSetLabel } from './useWorkingSetLabel';

/** A state that fills the area of the mask and its keys. */
function StateCard(props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <EmptyState {...props} />
    </View>
  );
}

/** Says why no implement is listed. */
export function NoWorkingSetState() {
  const { t } = useTranslation('virtualTerminal');
  const navigation = useNavigation();
  const status = useServiceState('gateway', (state) => state.status);
  const describeState = (key) => ({
    title: t(`states.${key}.title`),
    message: t(`states.${key}.message`),
  });
  if (status === 'connected')
    return <StateCard icon="tractor-variant" {...describeState('noImplement')} />;
  if (status !== 'disconnected')
    return <StateCard isLoading {...describeState('joiningGateway')} />;
  return (
    <StateCard icon="router-wireless-off" {...describeState('noGateway')}>
      <AppButton
        icon="router-wireless"
        label={t('states.noGateway.action')}
        onPress={() => openDestination(navigation, 'Connect')}
      />
    </StateCard>
  );
}

function describePoolError(t, { code, objectId, parentId }) {
  const hasId = (id) => (id ?? NULL_OBJECT_ID) !== NULL_OBJECT_ID;
  const locationKey = hasId(parentId) ? 'states.error.objectInParent' : 'states.error.object';
  return [
    t([`poolErrors.${code}`, 'poolErrors.invalidObject']),
    hasId(objectId) && t(locationKey, { objectId, parentId }),
    t('states.error.advice'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says why a working set has no mask to show. */
export function WorkingSetState({ workingSet: { name, state, uploadProgress, error } }) {
  const { t } = useTranslation('virtualTerminal');
  const { formatPercent } = useFormatters();
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  const isLinkUp = useServiceState('gateway', (gateway) => gateway.status === 'connected');
  const title = t(`states.${state}.title`, { label: useWorkingSetLabel(name) });
  const dismissButton = (
    <AppButton
      variant="outline"
      label={t('states.remove')}
      onPress={() => virtualTerminal.dismissWorkingSet(name)}
    />
  );
  if (state === 'error') {
    return (
      <StateCard
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={describePoolError(t, error)}
      >
        {dismissButton}
      </StateCard>
    );
  }
  if (state === 'lost') {
    const message = t(isLinkUp ? 'states.lost.message' : 'states.lost.noGatewayMessage');
    return (
      <StateCard icon="power-plug-off-outline" tone="warning" title={title} message={message}>
        {dismissButton}
      </StateCard>
    );
  }
  if (state === 'ready')
    return <StateCard icon="monitor-off" title={title} message={t('states.ready.message')} />;
  if (state === 'connecting')
    return <StateCard isLoading title={title} message={t('states.connecting.message')} />;
  const message = t('states.loading.message', { progress: formatPercent(uploadProgress) });
  return (
    <StateCard icon="tray-arrow-down" title={title} message={message}>
      <ProgressBar progress={uploadProgress} label={title} style={styles.progress} />
    </StateCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  progress: { width: 260 },
}));
