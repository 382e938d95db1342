import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatGrid } from '../../../components/StatGrid';
import { METERS_PER_KILOMETER, TOTAL_UNIT_BY_RATE_UNIT } from '../../../domain/units/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../stores/servicesContext';
import { EditorCard } from './EditorCard';

const REFRESH_INTERVAL_MS = 1000;

function useReportedTotals(implementId) {
  const { implementRegistry, device } = useServices();
  const [totals, setTotals] = useState(() => implementRegistry.getReportedTotals(implementId));
  useEffect(() => {
    const refreshTotals = () => setTotals(implementRegistry.getReportedTotals(implementId));
    const timer = device.clock.setInterval(refreshTotals, REFRESH_INTERVAL_MS);
    return () => device.clock.clearInterval(timer);
  }, [implementRegistry, device, implementId]);
  return totals;
}

/** The totals that a connected implement reports. Renders nothing if it reports none. */
export function CountersCard({ implement }) {
  const { t } = useTranslation('implements');
  const { formatArea, formatDuration, formatQuantity } = useFormatters();
  const totals = useReportedTotals(implement.id);
  if (totals === null) return null;

  const counters = [
    [t('counters.area'), totals.areaHa, formatArea],
    [
      t('counters.distance'),
      totals.distanceM,
      (distanceM) => formatQuantity(distanceM / METERS_PER_KILOMETER, 'km'),
    ],
    [t('counters.time'), totals.timeS, (timeS) => formatDuration(timeS * millisecondsInSecond)],
    ...implement.products.map(({ id, name, unit }) => [
      name,
      totals.products.find(({ productId }) => productId === id)?.applied ?? null,
      (applied) => formatQuantity(applied, TOTAL_UNIT_BY_RATE_UNIT[unit]),
    ]),
  ];
  const stats = counters
    .filter(([, value]) => value !== null)
    .map(([label, value, formatValue]) => ({ label, value: formatValue(value) }));
  if (stats.length === 0) return null;

  return (
    <EditorCard title={t('counters.title')} description={t('counters.help')}>
      <StatGrid minColumnWidth={130} stats={stats} />
    </EditorCard>
  );
}
