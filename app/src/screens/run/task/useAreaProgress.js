import { useShallow } from 'zustand/react/shallow';

import { useFormatters } from '../../../i18n/useFormatters';
import { useServiceState } from '../../../stores/servicesContext';

/** Returns the open task's covered and remaining area as text, and its progress from 0 to 1. */
export function useAreaProgress(field) {
  const { formatArea } = useFormatters();
  return useServiceState(
    'control',
    useShallow(({ areaCoveredHa }) => ({
      covered: formatArea(areaCoveredHa),
      remaining: formatArea(Math.max(0, field.areaHa - areaCoveredHa)),
      progress: field.areaHa > 0 ? Math.round((100 * areaCoveredHa) / field.areaHa) / 100 : 0,
    })),
  );
}
