import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/AppButton';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { StatGrid } from '../../../components/StatGrid';
import { useServiceState } from '../../../stores/servicesContext';
import { getDeviceClassAppearance } from '../implementAppearance';
import { EditorCard } from './EditorCard';

/** What the implement says about itself, with the actions that undo the edits or forget it. */
export function DeviceCard({ implement, onRestore, onRemove }) {
  const { t } = useTranslation('implements');
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, label, state, deviceClass } = implement;
  // A task needs its implements' names and descriptors for the export.
  const isUsedByTask = useServiceState('tasks', ({ tasks }) =>
    tasks.some(({ implementIds }) => implementIds.includes(id)),
  );
  const canRemove = !isUsedByTask && (state === 'offline' || state === 'lost');

  return (
    <EditorCard title={t('editor.device')}>
      <StatGrid
        minColumnWidth={170}
        stats={[
          {
            label: t('editor.kind'),
            value: t(`kinds.${getDeviceClassAppearance(deviceClass).kind}`),
          },
          { label: t('editor.isoName'), value: id },
        ]}
      />
      <AppButton variant="outline" icon="restore" label={t('editor.restore')} onPress={onRestore} />
      {canRemove && (
        <AppButton
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('editor.remove')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t('editor.removeTitle', { label })}
        message={t('editor.removeMessage')}
        confirmLabel={t('editor.removeConfirm')}
        onConfirm={onRemove}
        onDismiss={() => setIsConfirming(false)}
      />
    </EditorCard>
  );
}
