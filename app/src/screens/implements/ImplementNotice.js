import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { InlineNotice } from '../../components/InlineNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices, useServiceState } from '../../stores/servicesContext';

function LoadingNotice({ implementId }) {
  const { t } = useTranslation('implements');
  const uploadProgress = useServiceState('virtualTerminal', ({ workingSets }) => {
    const workingSet = workingSets.find(({ name }) => name === implementId);
    return workingSet?.state === 'loading' ? workingSet.uploadProgress : null;
  });
  const message = t(uploadProgress === null ? 'notices.connecting' : 'notices.uploading');
  return (
    <>
      <AppText variant="caption" color="muted">
        {message}
      </AppText>
      {uploadProgress !== null && <ProgressBar progress={uploadProgress} label={message} />}
    </>
  );
}

function findLimitation({ isWidthEstimated, sectionCount, products, booms }) {
  if (isWidthEstimated) return { tone: 'warning', key: 'widthEstimated' };
  if (sectionCount === 0)
    return products.length === 0 ? { tone: 'neutral', key: 'terminalOnly' } : null;
  return booms.every(({ controlMethod }) => controlMethod === null)
    ? { tone: 'neutral', key: 'mappingOnly' }
    : null;
}

/** Says what is wrong with an implement, or what it cannot do, and what the operator can do next. */
export function ImplementNotice({ implement }) {
  const { t } = useTranslation('implements');
  const { implementRegistry } = useServices();
  const { id, state, errorCode, isInManualMode, isRateInManualMode } = implement;

  if (state === 'loading') return <LoadingNotice implementId={id} />;
  if (state === 'lost') return <InlineNotice tone="warning" message={t('notices.lost')} />;
  if (state === 'error')
    return <InlineNotice tone="danger" message={t(errorCode.replace('.', ':errors.'))} />;
  if (isInManualMode || isRateInManualMode) {
    return (
      <InlineNotice
        tone="warning"
        icon="hand-back-right-outline"
        message={t(isInManualMode ? 'notices.manual' : 'notices.manualRate')}
      >
        <AppButton
          variant="outline"
          label={t('card.takeControl')}
          onPress={() => implementRegistry.enableAutomaticControl(id)}
        />
      </InlineNotice>
    );
  }
  const limitation = findLimitation(implement);
  return (
    limitation && <InlineNotice tone={limitation.tone} message={t(`notices.${limitation.key}`)} />
  );
}
