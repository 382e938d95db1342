import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';

const SIGNAL_LEVELS = [
  { name: 'strong', minRssiDbm: -60, icon: 'wifi-strength-4', tone: 'success' },
  { name: 'fair', minRssiDbm: -75, icon: 'wifi-strength-2', tone: 'info' },
  { name: 'weak', minRssiDbm: -Infinity, icon: 'wifi-strength-1', tone: 'warning' },
];
const UNKNOWN_LEVEL = { name: 'unknown', icon: 'wifi-strength-outline', tone: 'neutral' };

export function SignalPill({ rssiDbm }) {
  const { t } = useTranslation('connect');
  const { name, icon, tone } =
    rssiDbm === null ? UNKNOWN_LEVEL : SIGNAL_LEVELS.find((level) => rssiDbm >= level.minRssiDbm);
  return <StatusPill icon={icon} tone={tone} label={t(`signal.${name}`)} />;
}
