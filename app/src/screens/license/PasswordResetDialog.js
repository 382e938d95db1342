import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useServices } from '../../stores/servicesContext';
import { createPasswordResetSchema } from './accountSchemas';
import { EmailField } from './EmailField';
import { useRequest } from './useRequest';

export function PasswordResetDialog({ initialEmail, onDismiss }) {
  const { t } = useTranslation('license');
  const { auth, notices } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPasswordResetSchema(t)),
    defaultValues: { email: initialEmail },
  });
  const [sendLink, error] = useRequest(async ({ email }) => {
    await auth.sendPasswordReset(email);
    notices.showNotice({ code: 'license.reset.sent', details: { email }, tone: 'success' });
    onDismiss();
  });
  const submitForm = handleSubmit(sendLink);

  return (
    <AppDialog
      icon="lock-reset"
      title={t('reset.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton variant="text" label={t('common:actions.cancel')} onPress={onDismiss} />
          <AppButton
            label={t('reset.submit')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <EmailField
        control={control}
        hint={t('reset.hint')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
    </AppDialog>
  );
}
