import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusPill } from '../../components/StatusPill';
import { useServiceState } from '../../stores/servicesContext';
import { AccountCard } from './AccountCard';
import { ActivationForm } from './ActivationForm';
import { BrandedLayout } from './BrandedLayout';
import { LicenseCard } from './LicenseCard';
import { SignInForm } from './SignInForm';

const renderLicenseCard = (license) => (
  <LicenseCard key={license.gatewaySerial} license={license} />
);

function LockNotice({ navigation, isLicenseRequired }) {
  const { t } = useTranslation('license');
  const access = useServiceState('license', (state) => state.access);
  if (access.canUseRun) return null;
  if (!access.canUseVirtualTerminal) {
    return isLicenseRequired ? (
      <InlineNotice tone="warning" icon="lock-outline" title={t('required.title')} />
    ) : null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="lock-outline"
      title={t('required.title')}
      message={t('required.terminalOpen')}
    >
      <AppButton
        variant="outline"
        label={t('required.openTerminal')}
        onPress={() => openDestination(navigation, 'VirtualTerminal')}
      />
    </InlineNotice>
  );
}

function UnlicensedView({ lockNotice, initialSerial }) {
  const { t } = useTranslation('license');
  const user = useServiceState('auth', (state) => state.user);
  const licenses = useServiceState('license', (state) => state.licenses);

  if (!user) {
    return (
      <BrandedLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
        {lockNotice}
        {licenses.filter(({ status }) => status !== 'missing').map(renderLicenseCard)}
        <SignInForm />
      </BrandedLayout>
    );
  }
  const hasLicenses = licenses.length > 0;
  return (
    <BrandedLayout
      title={t(hasLicenses ? 'title' : 'activation.title')}
      subtitle={t(hasLicenses ? 'required.dataKept' : 'activation.subtitle')}
    >
      {lockNotice}
      {!hasLicenses && <StatusPill icon="shield-off-outline" label={t('status.missing')} />}
      {licenses.map(renderLicenseCard)}
      <ActivationForm initialSerial={initialSerial} isSecondary={hasLicenses} />
      <AccountCard user={user} />
    </BrandedLayout>
  );
}

function AccountColumn({ initialSerial }) {
  const { t } = useTranslation('license');
  const { status, user } = useServiceState('auth', (state) => state);

  if (!user) {
    return (
      <Section title={t('account.title')}>
        <Card>
          <AppText variant="caption" color="muted">
            {t(`account.${status}`)}
          </AppText>
          {status === 'signedOut' && <SignInForm />}
        </Card>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('activation.another')}>
        <Card>
          <ActivationForm initialSerial={initialSerial} isSecondary={!initialSerial} />
        </Card>
      </Section>
      <Section title={t('account.title')}>
        <AccountCard user={user} />
      </Section>
    </>
  );
}

function LicensedView({ navigation, lockNotice, initialSerial }) {
  const { t } = useTranslation('license');
  const licenses = useServiceState('license', (state) => state.licenses);
  const isDisconnected = useServiceState('gateway', ({ status }) => status !== 'connected');

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <ScrollContent>
        {lockNotice}
        <Columns>
          <Section title={t('onThisDevice')}>
            {licenses.map(renderLicenseCard)}
            {isDisconnected && (
              <AppButton
                icon="router-wireless"
                label={t('continue')}
                onPress={() => openDestination(navigation, 'Connect')}
              />
            )}
          </Section>
          <AccountColumn initialSerial={initialSerial} />
        </Columns>
      </ScrollContent>
    </Screen>
  );
}

/** Sign-in and activation until the app is licensed, and from then on the licenses and account. */
export function LicenseScreen({ navigation, route }) {
  const { isLicenseRequired, gatewaySerial } = route.params ?? {};
  const canUseApp = useServiceState('license', (state) => state.access.canUseApp);
  const lockNotice = <LockNotice navigation={navigation} isLicenseRequired={isLicenseRequired} />;

  return canUseApp ? (
    <LicensedView navigation={navigation} lockNotice={lockNotice} initialSerial={gatewaySerial} />
  ) : (
    <UnlicensedView lockNotice={lockNotice} initialSerial={gatewaySerial} />
  );
}
