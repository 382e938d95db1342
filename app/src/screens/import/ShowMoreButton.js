import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';

/** Takes the `hiddenCount` and `showMore` of usePagedItems. */
export function ShowMoreButton({ hiddenCount, showMore }) {
  const { t } = useTranslation('import');
  if (hiddenCount === 0) return null;
  return (
    <AppButton
      variant="text"
      icon="chevron-down"
      label={t('showMore', { hiddenCount })}
      onPress={showMore}
    />
  );
}
