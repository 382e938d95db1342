import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorDescription } from '../../i18n/useErrorDescription';
import { DEFAULT_VERSION_MAJOR } from '../../services/exporter/createExporterService';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { AppDialog } from '../dialogs/AppDialog';
import { useTaskTexts } from '../farm/useTaskTexts';
import { InlineNotice } from '../InlineNotice';
import { ProgressBar } from '../ProgressBar';
import { SegmentedControl } from '../SegmentedControl';

const FILE_TYPES = ['zip', 'xml'];
const MAJOR_VERSIONS = [4, 3];
const WIDE_DIALOG_WIDTH = 640;

function ExportChoices({ set, options, onChange }) {
  const { t } = useTranslation('export');
  const { isShort } = useLayout();
  const choiceStyle = [styles.choice, isShort && styles.column];
  return (
    <View style={[styles.choices, isShort && styles.row]}>
      <View style={choiceStyle}>
        <SegmentedControl
          label={t('fileType')}
          options={FILE_TYPES.map((value) => ({ value, label: t(`fileTypes.${value}.label`) }))}
          value={options.fileType}
          onChange={(fileType) => onChange({ ...options, fileType })}
        />
        <AppText variant="caption" color="muted">
          {t(`fileTypes.${options.fileType}.description`)}
        </AppText>
      </View>
      <View style={choiceStyle}>
        {set.importId ? (
          <InlineNotice
            icon="file-restore-outline"
            message={t('returnsInOwnVersion', { version: set.versionMajor })}
          />
        ) : (
          <>
            <SegmentedControl
              label={t('version')}
              options={MAJOR_VERSIONS.map((value) => ({
                value,
                label: t('versionOption', { version: value }),
              }))}
              value={options.versionMajor}
              onChange={(versionMajor) => onChange({ ...options, versionMajor })}
            />
            <AppText variant="caption" color="muted">
              {t('versionHint')}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

function ExportProgress() {
  const { t } = useTranslation('export');
  const { isWaiting, progress } = useServiceState('exporter', (state) => state);
  if (isWaiting)
    return (
      <InlineNotice
        tone="warning"
        icon="power"
        title={t('waiting.title')}
        message={t('waiting.message')}
      />
    );
  return (
    <View style={styles.choice}>
      <AppText color="muted">{t('writing')}</AppText>
      <ProgressBar progress={progress} label={t('writing')} />
    </View>
  );
}

function OpenExportDialog({ taskIds, onDismiss }) {
  const { t } = useTranslation('export');
  const describeError = useErrorDescription();
  const { isShort } = useLayout();
  const { exporter } = useServices();
  const { getTaskTitle } = useTaskTexts();
  const isExporting = useServiceState('exporter', (state) => state.isExporting);
  const [sets] = useState(() => exporter.listExportSets(taskIds));
  const [setIndex, setSetIndex] = useState(0);
  const [options, setOptions] = useState({ fileType: 'zip', versionMajor: DEFAULT_VERSION_MAJOR });
  const [error, setError] = useState(null);
  const set = sets[setIndex] ?? { tasks: [] };
  const shortenedName = useMemo(
    () => sets[setIndex] && exporter.findShortenedName(sets[setIndex]),
    [exporter, sets, setIndex],
  );
  const taskNames = set.tasks.map(getTaskTitle).join(', ');

  async function shareSet() {
    setError(null);
    try {
      await exporter.exportTasks(
        set.tasks.map((task) => task.id),
        options,
      );
      if (setIndex === sets.length - 1) onDismiss();
      else setSetIndex(setIndex + 1);
    } catch (failure) {
      if (failure.code !== 'common.cancelled') setError(failure);
    }
  }

  function cancelExport() {
    exporter.cancel();
    onDismiss();
  }

  return (
    <AppDialog
      title={t('title', { count: taskIds.length })}
      icon="export-variant"
      maxWidth={isShort ? WIDE_DIALOG_WIDTH : undefined}
      onDismiss={cancelExport}
      actions={
        <>
          <AppButton variant="text" label={t('common:actions.cancel')} onPress={cancelExport} />
          <AppButton
            icon="share-variant"
            label={t('share')}
            isLoading={isExporting}
            onPress={shareSet}
          />
        </>
      }
    >
      {error && <InlineNotice tone="danger" message={describeError(error)} />}
      {sets.length > 1 && (
        <InlineNotice
          title={t('separateFiles.title', { number: setIndex + 1, total: sets.length })}
          message={t('separateFiles.message')}
        />
      )}
      <AppText variant="label" numberOfLines={isShort ? 1 : 2}>
        {taskNames}
      </AppText>
      {isExporting ? (
        <ExportProgress />
      ) : (
        <ExportChoices set={set} options={options} onChange={setOptions} />
      )}
      {shortenedName && <InlineNotice message={t('shortenedName', shortenedName)} />}
    </AppDialog>
  );
}

/** Offers the tasks of `taskIds` to the share sheet as ISO-XML, one file for each set. */
export function ExportDialog({ taskIds, visible, onDismiss }) {
  return visible ? <OpenExportDialog taskIds={taskIds} onDismiss={onDismiss} /> : null;
}

const styles = StyleSheet.create({
  choices: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  choice: { gap: spacing.sm },
  column: { flex: 1 },
});
