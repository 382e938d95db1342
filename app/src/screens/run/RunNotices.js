import { useTranslation } from 'react-i18next';

import { LicenseWarning } from '../../components/license/LicenseWarning';
import { PermissionNotice } from '../../components/PermissionNotice';
import { useAction } from '../../components/useAction';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { RunPrompt } from './RunPrompt';

/** The warnings that need the operator's answer: DGPS, a denied location, and the license. */
export function RunNotices() {
  const { t } = useTranslation('run');
  const { control } = useServices();
  const needsDgpsConfirmation = useServiceState('control', (state) => state.needsDgpsConfirmation);
  const isConnected = useServiceState('gateway', (state) => state.status === 'connected');
  const isLocationDenied = useServiceState('positioning', (state) => state.isLocationDenied);
  const [confirmDgps] = useAction(control.confirmDgps);
  return (
    <>
      {needsDgpsConfirmation && (
        <RunPrompt
          actionLabel={t('prompts.dgps.action')}
          icon="crosshairs-question"
          message={t('prompts.dgps.message')}
          title={t('prompts.dgps.title')}
          tone="warning"
          onAction={confirmDgps}
        />
      )}
      {isConnected && isLocationDenied && <PermissionNotice permission="location" />}
      <LicenseWarning />
    </>
  );
}
