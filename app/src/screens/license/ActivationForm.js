import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/forms/FormTextField';
import { useServices } from '../../stores/servicesContext';
import { createActivationSchema } from './accountSchemas';
import { useRequest } from './useRequest';

export function ActivationForm({ initialSerial = '', isSecondary }) {
  const { t } = useTranslation('license');
  const { license, notices } = useServices();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(createActivationSchema(t)),
    defaultValues: { serial: initialSerial },
  });
  const [activateLicense, error] = useRequest(async ({ serial }) => {
    await license.activateLicense(serial);
    notices.showNotice({ code: 'license.activation.done', tone: 'success' });
    reset({ serial: '' });
  });
  const submitForm = handleSubmit(activateLicense);

  return (
    <>
      <FormTextField
        control={control}
        name="serial"
        label={t('activation.serial')}
        hint={t('activation.hint')}
        icon="barcode"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <AppButton
        variant={isSecondary ? 'secondary' : 'primary'}
        icon="key-variant"
        label={t('activation.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
