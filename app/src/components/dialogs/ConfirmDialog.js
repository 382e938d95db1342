import { useTranslation } from 'react-i18next';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { useAction } from '../useAction';
import { AppDialog } from './AppDialog';

/** Asks before `onConfirm`, which may be asynchronous; calls `onDismiss` once it has succeeded. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onDismiss,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const [confirm, isPending] = useAction(async () => {
    await onConfirm();
    onDismiss();
  });
  return (
    <AppDialog
      icon={isDestructive ? 'alert-outline' : 'help-circle-outline'}
      tone={isDestructive ? 'danger' : 'info'}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton
            variant="text"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onDismiss}
          />
          <AppButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={confirm}
          />
        </>
      }
      {...dialogProps}
    >
      {message ? <AppText color="muted">{message}</AppText> : null}
      {children}
    </AppDialog>
  );
}
