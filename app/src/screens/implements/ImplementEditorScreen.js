import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { openDestination } from '../../components/navigation/routes';
import { Screen } from '../../components/Screen';
import { useServiceState } from '../../stores/servicesContext';
import { ImplementEditor } from './editor/ImplementEditor';

/** Edits the geometry, delays and default rates of the implement `route.params.implementId`. */
export function ImplementEditorScreen({ navigation, route }) {
  const { t } = useTranslation('implements');
  const locale = useServiceState('settings', ({ language, units }) => `${language}/${units}`);
  const implement = useServiceState('implementRegistry', ({ implementList }) =>
    implementList.find(({ id, isStored }) => isStored && id === route.params.implementId),
  );

  if (!implement) {
    return (
      <Screen title={t('editor.subtitle')}>
        <EmptyState
          icon="tractor-variant"
          tone="neutral"
          title={t('editor.notFoundTitle')}
          message={t('errors.notFound')}
        >
          <AppButton
            label={t('editor.showAll')}
            onPress={() => openDestination(navigation, 'Implements')}
          />
        </EmptyState>
      </Screen>
    );
  }
  // The form holds a text per section and product, in one locale: a change needs a new form.
  const formKey = `${locale}/${implement.profile?.sections.length}/${implement.products.length}`;
  return <ImplementEditor key={formKey} implement={implement} />;
}
