import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { getFileName } from '../../formats/archive/filePaths';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';

/** Reading or saving, or the wait for the master switch that comes before either. */
export function ImportProgress() {
  const { t } = useTranslation('import');
  const { importer } = useServices();
  const { status, isWaiting, progress } = useServiceState('importer', (state) => state);
  const cancelButton = (
    <AppButton variant="outline" label={t('common:actions.cancel')} onPress={importer.cancel} />
  );

  if (isWaiting) {
    return (
      <EmptyState
        icon="power"
        tone="warning"
        title={t('waiting.title')}
        message={t('waiting.message')}
      >
        {cancelButton}
      </EmptyState>
    );
  }
  const title = t(`progress.${status}`);
  return (
    <EmptyState
      isLoading
      title={title}
      message={progress.path ? getFileName(progress.path) : t('progress.hint')}
    >
      <View style={styles.controls}>
        <ProgressBar progress={progress.fraction} label={title} />
        {cancelButton}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ controls: { width: 260, gap: spacing.lg } });
