import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';

/** Returns the count and total size of the offline areas as one line of text. */
export function useOfflineAreaSummary() {
  const { t } = useTranslation('offlineMaps');
  const { formatBytes } = useFormatters();
  const areas = useServiceState('offlineAreas', (state) => state.areas);
  if (areas.length === 0) return t('summaryEmpty');
  const sizeMb = areas.reduce((total, area) => total + area.sizeMb, 0);
  return t('summary', { count: areas.length, size: formatBytes(sizeMb * BYTES_PER_MEGABYTE) });
}
