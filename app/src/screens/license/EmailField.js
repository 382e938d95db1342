import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';

/** The form field `email`, with the keyboard and autofill hints for an account's address. */
export function EmailField(fieldProps) {
  const { t } = useTranslation('license');
  return (
    <FormTextField
      name="email"
      label={t('signIn.email')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
