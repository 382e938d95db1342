import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { ScrollContent } from '../../components/Screen';
import { countDraftContents, findMissingLayerChoice } from '../../services/importer/importDraft';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { createThemedStyles, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { describeCounts } from './describeCounts';
import { FieldList } from './FieldList';
import { ImportError } from './ImportError';
import { IssueList } from './IssueList';
import { LayerCard } from './LayerCard';
import { listDraftRateMaps } from './listDraftRateMaps';
import { PreviewMap } from './PreviewMap';
import { TaskPrescriptionList } from './TaskPrescriptionList';

const PORTRAIT_MAP_FRACTION = 0.27;

function PreviewActions({ draft, existingFields }) {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const { importer } = useServices();
  const existingLines = useServiceState('guidance', (state) => state.lines);
  const contents = describeCounts(countDraftContents(draft, existingLines), t);
  const missingChoice = draft.layers
    .map((layer) => findMissingLayerChoice(draft, layer, existingFields))
    .find(Boolean);
  const hasErrors = draft.issues.some(({ severity }) => severity === 'error');

  return (
    <View style={styles.footer}>
      <ImportError />
      <AppText variant="small" color={missingChoice ? 'warning' : 'muted'} align="center">
        {missingChoice ? t(`missing.${missingChoice}`) : contents || t('missing.contents')}
      </AppText>
      <View style={styles.buttons}>
        <AppButton variant="text" label={t('common:actions.cancel')} onPress={importer.reset} />
        <AppButton
          label={t(hasErrors ? 'importRest' : 'import')}
          disabled={Boolean(missingChoice) || !contents}
          style={styles.importButton}
          onPress={importer.save}
        />
      </View>
    </View>
  );
}

/** The features that were found, on a map, with the choices that the import needs. */
export function ImportPreview() {
  const styles = useStyles();
  const { height, isShort } = useLayout();
  const draft = useServiceState('importer', (state) => state.draft);
  const existingFields = useServiceState('fields', (state) => state.fields);
  const [selectedKey, setSelectedKey] = useState(null);
  const rateMaps = useMemo(
    () => (draft ? listDraftRateMaps(draft, existingFields) : []),
    [draft, existingFields],
  );
  if (!draft) return null;

  const selectedField = draft.fields.find(({ key }) => key === selectedKey);
  const shownRateMap = selectedField
    ? rateMaps.find(({ fieldKey }) => fieldKey === selectedKey)
    : (rateMaps.find(({ key }) => key === selectedKey) ?? rateMaps[0]);

  return (
    <MapSplitLayout
      mapHeight={height * PORTRAIT_MAP_FRACTION}
      map={<PreviewMap draft={draft} selectedField={selectedField} shownRateMap={shownRateMap} />}
    >
      <ScrollContent contentStyle={isShort && styles.compactContent}>
        <IssueList issues={draft.issues} />
        {draft.layers.map((layer) => (
          <LayerCard
            key={layer.key}
            draft={draft}
            layer={layer}
            entry={rateMaps.find(({ key }) => key === layer.key)}
            onSelect={() => setSelectedKey(layer.key)}
          />
        ))}
        <FieldList fields={draft.fields} onSelect={setSelectedKey} />
        <TaskPrescriptionList
          entries={rateMaps.filter(({ isTaskMap }) => isTaskMap)}
          shownKey={shownRateMap?.key}
          onSelect={setSelectedKey}
        />
      </ScrollContent>
      <PreviewActions draft={draft} existingFields={existingFields} />
    </MapSplitLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactContent: { gap: spacing.md, padding: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  importButton: { flex: 1 },
}));
