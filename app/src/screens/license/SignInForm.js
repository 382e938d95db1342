import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/forms/FormTextField';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { createSignInSchema } from './accountSchemas';
import { EmailField } from './EmailField';
import { PasswordResetDialog } from './PasswordResetDialog';
import { useRequest } from './useRequest';

export function SignInForm() {
  const { t } = useTranslation('license');
  const { auth } = useServices();
  const { isShort } = useLayout();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [resetEmail, setResetEmail] = useState(null);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const [signIn, error] = useRequest(({ email, password }) => auth.signIn(email, password));
  const submitForm = handleSubmit(signIn);

  return (
    <>
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-outline"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
      <ErrorNotice error={error} />
      <View style={isShort ? styles.actionRow : styles.actionColumn}>
        <AppButton
          isLarge={!isShort}
          label={t(formState.isSubmitting ? 'signIn.pending' : 'signIn.submit')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
          style={isShort && styles.wideAction}
        />
        <AppButton
          variant="text"
          label={t('reset.open')}
          onPress={() => setResetEmail(getValues('email'))}
          style={isShort && styles.narrowAction}
        />
      </View>
      {resetEmail !== null && (
        <PasswordResetDialog initialEmail={resetEmail} onDismiss={() => setResetEmail(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -spacing.md },
  actionColumn: { gap: spacing.xs },
  actionRow: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  wideAction: { flexGrow: 1 },
  narrowAction: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
