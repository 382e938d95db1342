import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before a screen with unsaved changes is left. A screen that navigates away after saving
 * sets `isSavedRef.current` to true first.
 */
export function DiscardGuard({ hasChanges, isSavedRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef?.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
