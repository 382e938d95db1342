import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoSourceState() {
  const { t } = useTranslation('offlineMaps');
  return (
    <EmptyState
      icon="grid"
      tone="neutral"
      title={t('noSource.title')}
      message={t('errors.noSource')}
    />
  );
}
