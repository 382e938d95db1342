import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../stores/servicesContext';

export function AccountCard({ user }) {
  const { t } = useTranslation('license');
  const { license } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card isFlush>
      <ListRow
        icon="account-check-outline"
        title={t('account.signedIn')}
        subtitle={user.email}
        action={
          <IconButton
            icon="logout"
            color="primaryText"
            label={t('account.signOut')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        icon="logout"
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={license.signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}
