import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorDescription } from '../../i18n/useErrorDescription';
import { AppButton } from '../AppButton';
import { FormTextField } from '../forms/FormTextField';
import { AppDialog } from './AppDialog';

/**
 * Asks for one line of text; mount it only while it is open. An error from `onSubmit(text)` is
 * shown beside the field, and success calls `onDismiss`.
 */
export function TextPromptDialog({
  title,
  icon,
  initialText = '',
  confirmLabel,
  onSubmit,
  onDismiss,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const describeError = useErrorDescription();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialText },
  });
  const submit = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onDismiss();
    } catch (error) {
      setError('text', { message: describeError(error) });
    }
  });
  return (
    <AppDialog
      title={title}
      icon={icon}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton variant="text" label={t('actions.cancel')} onPress={onDismiss} />
          <AppButton
            label={confirmLabel ?? t('actions.save')}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <FormTextField
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
        {...fieldProps}
      />
    </AppDialog>
  );
}
