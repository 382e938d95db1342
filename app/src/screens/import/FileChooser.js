import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { MAX_IMPORT_MB } from '../../formats/archive/expandArchives';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { ImportError } from './ImportError';
import { IssueList } from './IssueList';

const COLUMN_MAX_WIDTH = 560;
const FORMAT_ICONS = { isoxml: 'clipboard-text-outline', shapefile: 'texture-box' };

/** The first step: choose files or a folder, with the reasons why the last choice failed. */
export function FileChooser({ fieldId }) {
  const { t } = useTranslation('import');
  const { importer, fields } = useServices();
  const { isShort, isTablet } = useLayout();
  const issues = useServiceState('importer', (state) => state.issues);
  const field = fields.getField(fieldId);

  return (
    <ScrollContent
      maxWidth={isShort ? undefined : COLUMN_MAX_WIDTH}
      contentStyle={isTablet && styles.centered}
    >
      <ImportError />
      <IssueList issues={issues} />
      <View style={[styles.cards, isShort && styles.row]}>
        <Card style={[styles.banner, isShort ? styles.column : styles.tallBanner]}>
          {!isShort && <IconChip icon="file-import-outline" size={84} />}
          <AppText variant={isShort ? 'title' : 'headline'} align="center" role="heading">
            {field ? t('chooser.titleForField', { name: field.name }) : t('chooser.title')}
          </AppText>
          <AppText variant={isShort ? 'caption' : 'body'} color="muted" align="center">
            {t('chooser.message', { limitMb: MAX_IMPORT_MB })}
          </AppText>
          <View style={styles.buttons}>
            <AppButton
              icon="file-multiple-outline"
              label={t('chooser.chooseFiles')}
              onPress={() => importer.pickFiles({ fieldId })}
            />
            <AppButton
              variant="secondary"
              icon="folder-open-outline"
              label={t('chooser.chooseFolder')}
              onPress={() => importer.pickDirectory({ fieldId })}
            />
          </View>
        </Card>
        <Card isFlush style={[styles.formats, isShort && styles.column]}>
          {Object.entries(FORMAT_ICONS).map(([format, icon], index) => (
            <ListRow
              key={format}
              icon={icon}
              title={t(`chooser.${format}.title`)}
              subtitle={t(`chooser.${format}.description`)}
              hasDivider={index > 0}
            />
          ))}
        </Card>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  cards: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  banner: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  tallBanner: { gap: spacing.md, paddingVertical: spacing.xl },
  buttons: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
  formats: { justifyContent: 'center' },
});
