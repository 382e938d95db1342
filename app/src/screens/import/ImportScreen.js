import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { FileChooser } from './FileChooser';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

const VIEWS_BY_STATUS = {
  idle: FileChooser,
  reading: ImportProgress,
  preview: ImportPreview,
  saving: ImportProgress,
  done: ImportResult,
};

/** Imports ISO-XML and shapefiles. The draft lives in the importer, so it survives leaving. */
export function ImportScreen({ route }) {
  const { t } = useTranslation('import');
  const { importer } = useServices();
  const status = useServiceState('importer', (state) => state.status);
  const StatusView = VIEWS_BY_STATUS[status];

  useEffect(
    () => () => {
      if (!importer.store.getState().draft) importer.reset();
    },
    [importer],
  );

  return (
    <Screen title={t('title')} subtitle={t(status === 'preview' ? 'previewSubtitle' : 'subtitle')}>
      <StatusView fieldId={route.params?.fieldId} />
    </Screen>
  );
}
