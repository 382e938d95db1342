import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { InlineNotice } from '../../components/InlineNotice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { useServices } from '../../stores/servicesContext';

/**
 * The cause of an unreachable gateway that is particular to the platform. iOS cannot be asked
 * whether local network access was denied, so that help follows every failure to find a gateway.
 */
export function PlatformHelp() {
  const { t } = useTranslation('connect');
  const { platform } = useServices().device.config;
  if (platform === 'ios') return <PermissionNotice permission="localNetwork" />;
  return (
    <InlineNotice
      icon="signal-off"
      title={t('help.mobileData.title')}
      message={t('help.mobileData.message')}
    />
  );
}

/** Explains a failed connection and offers the remedy. */
export function ConnectionError({ error }) {
  const { t } = useTranslation('connect');
  const navigation = useNavigation();
  const title = t([error.code?.replace('connect.', 'errorTitles.'), 'errorTitles.unexpected']);

  if (error.code !== 'connect.notLicensed') return <ErrorNotice error={error} title={title} />;
  return (
    <ErrorNotice error={error} title={title} tone="warning" icon="lock-outline">
      <AppButton
        icon="key-variant"
        label={t('help.activate')}
        onPress={() => navigation.navigate('License', { gatewaySerial: error.details.serial })}
      />
    </ErrorNotice>
  );
}
