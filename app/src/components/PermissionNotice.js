import { useTranslation } from 'react-i18next';
import { useServices } from '../stores/servicesContext';
import { AppButton } from './AppButton';
import { InlineNotice } from './InlineNotice';

const PERMISSION_ICONS = {
  files: 'folder-lock-outline',
  localNetwork: 'lan-disconnect',
  location: 'map-marker-off-outline',
};

/** Says why the app needs `permission` (`files`, `localNetwork`, `location`) and opens Settings. */
export function PermissionNotice({ permission, style }) {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  return (
    <InlineNotice
      tone="warning"
      icon={PERMISSION_ICONS[permission]}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.reason`)}
      style={style}
    >
      <AppButton
        variant="outline"
        icon="cog-outline"
        label={t('permissions.openSettings')}
        onPress={() => device.systemSettings.open()}
      />
    </InlineNotice>
  );
}
