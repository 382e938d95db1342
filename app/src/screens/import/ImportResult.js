import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { openDestination } from '../../components/navigation/routes';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { describeCounts } from './describeCounts';

/** Says what was imported and leads to it. */
export function ImportResult() {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { importer } = useServices();
  const result = useServiceState('importer', (state) => state.result);
  if (!result) return null;
  const [fieldId] = result.fieldIds;
  const isOneField = result.fieldIds.length === 1;

  return (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t('result.title')}
      message={describeCounts(result.counts, t)}
    >
      <AppButton
        icon="vector-polygon"
        label={t(isOneField ? 'result.openField' : 'result.openFields')}
        onPress={() =>
          isOneField
            ? openDestination(navigation, 'FieldDetail', { fieldId })
            : openDestination(navigation, 'Fields')
        }
      />
      <AppButton variant="secondary" label={t('result.importMore')} onPress={importer.reset} />
    </EmptyState>
  );
}
