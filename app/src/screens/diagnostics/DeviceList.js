import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusPill } from '../../components/StatusPill';
import { useServiceState } from '../../stores/servicesContext';
import { useDeviceLabel } from './useDeviceLabel';

/** The devices that have claimed an address, with this terminal's own functions last. */
export function DeviceList() {
  const { t } = useTranslation('diagnostics');
  const describeDevice = useDeviceLabel();
  const devices = useServiceState('diagnostics', (state) => state.devices);
  const sortedDevices = [...devices].sort((first, second) => first.isLocal - second.isLocal);
  return (
    <Section title={t('devices.title')}>
      <Card isFlush>
        {devices.length === 0 && (
          <ListRow
            icon="lan-disconnect"
            tone="neutral"
            title={t('devices.emptyTitle')}
            subtitle={t('devices.emptyMessage')}
          />
        )}
        {sortedDevices.map(
          ({ name, address, isLocal, manufacturerCode, workingSetMaster }, index) => {
            const { label, icon } = describeDevice(name, workingSetMaster);
            const owner = isLocal
              ? t('devices.thisTerminal')
              : t('devices.manufacturer', { code: manufacturerCode });
            return (
              <ListRow
                key={name}
                hasDivider={index > 0}
                icon={icon}
                tone={isLocal ? 'neutral' : 'info'}
                title={label}
                subtitle={`${owner}\n${name}`}
                trailing={<StatusPill label={t('devices.address', { address })} />}
              />
            );
          },
        )}
      </Card>
    </Section>
  );
}
