import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusPill } from '../../components/StatusPill';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { useDeviceLabel } from './useDeviceLabel';

/** The recent protocol errors. Their technical detail stays in English, for the support team. */
export function ProtocolErrorList() {
  const { t } = useTranslation('diagnostics');
  const { formatTime } = useFormatters();
  const { diagnostics } = useServices();
  const describeDevice = useDeviceLabel();
  const errors = useServiceState('diagnostics', (state) => state.protocolErrors);
  const clearButton = (
    <AppButton
      variant="text"
      label={t('protocolErrors.clear')}
      onPress={diagnostics.clearProtocolErrors}
    />
  );
  return (
    <Section title={t('protocolErrors.title')} action={errors.length > 0 && clearButton}>
      <Card isFlush>
        {errors.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('protocolErrors.emptyTitle')}
            subtitle={t('protocolErrors.emptyMessage')}
          />
        )}
        {errors.map(({ key, code, sourceName, message, count, occurredAt }, index) => {
          const context = [
            formatTime(occurredAt),
            sourceName && describeDevice(sourceName).label,
          ].filter(Boolean);
          return (
            <ListRow
              key={key}
              hasDivider={index > 0}
              icon="alert-outline"
              tone="warning"
              title={t([`protocolErrors.codes.${code}`, 'protocolErrors.codes.other'])}
              subtitle={`${context.join(' · ')}\n${message}`}
              trailing={count > 1 && <StatusPill tone="warning" label={`${count}×`} />}
            />
          );
        })}
      </Card>
    </Section>
  );
}
