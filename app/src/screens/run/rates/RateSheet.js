import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { RateEntry } from '../../../components/tasks/RateEntry';
import { useAction } from '../../../components/useAction';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { RunSheet } from '../RunSheet';
import { useRunLayout } from '../useRunLayout';

/** The keypad for a product's default rate. */
export function RateSheet({ productId, onClose }) {
  const { t } = useTranslation('run');
  const { control } = useServices();
  const { isTablet } = useRunLayout();
  const [implementId, name, unit, defaultRate] = useServiceState(
    'control',
    useShallow(({ rates }) => {
      const rate = rates.find((item) => item.productId === productId);
      return rate ? [rate.implementId, rate.name, rate.unit, rate.defaultRate] : [];
    }),
  );
  const [saveRate, isSaving] = useAction(async (rate) => {
    await control.setDefaultRate(implementId, productId, rate);
    onClose();
  });
  if (!implementId) return null;
  return (
    <RunSheet
      isFullHeight={!isTablet}
      title={t('rates.defaultRateOf', { product: name ?? t('rates.product') })}
      onClose={onClose}
    >
      <RateEntry isSaving={isSaving} rate={defaultRate} unit={unit} onSubmit={saveRate} />
    </RunSheet>
  );
}
