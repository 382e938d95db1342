import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import isFQDN from 'validator/lib/isFQDN';
import isIP from 'validator/lib/isIP';
import isPort from 'validator/lib/isPort';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/forms/FormTextField';
import { DEFAULT_GATEWAY_PORT } from '../../services/gateway/frameCodec';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { ConnectionError } from './ConnectionHelp';

const IP_VERSION = 4;

const isHost = (text) => isIP(text, IP_VERSION) || isFQDN(text, { require_tld: false });

const createAddressSchema = (t) =>
  z.object({
    host: z.string().trim().refine(isHost, t('manual.invalidHost')),
    port: z
      .string()
      .trim()
      .refine((text) => isPort(text) && Number(text) > 0, t('manual.invalidPort'))
      .transform(Number),
  });

export function ManualConnectionForm({ error, onConnect }) {
  const { t } = useTranslation('connect');
  const lastGateway = useServiceState('gateway', (state) => state.lastGateway);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createAddressSchema(t)),
    defaultValues: {
      host: lastGateway?.host ?? '',
      port: String(lastGateway?.port ?? DEFAULT_GATEWAY_PORT),
    },
  });
  const submitForm = handleSubmit((address) => onConnect(address));

  return (
    <Card>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="host"
          label={t('manual.host')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          style={styles.host}
        />
        <FormTextField
          control={control}
          name="port"
          label={t('manual.port')}
          inputMode="numeric"
          onSubmitEditing={submitForm}
          style={styles.port}
        />
      </View>
      {error && <ConnectionError error={error} />}
      <AppButton
        variant="secondary"
        icon="lan-connect"
        label={t('manual.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  host: { flex: 2 },
  port: { flex: 1 },
});
