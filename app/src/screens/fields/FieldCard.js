import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldThumbnail } from '../../components/farm/FieldThumbnail';
import { sortTasks } from '../../components/farm/taskOrder';
import { TaskStatusPill } from '../../components/farm/TaskStatusPill';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../i18n/useFormatters';
import { useFieldLines, useFieldPrescriptions, useFieldTasks } from '../../stores/farmSelectors';
import { spacing } from '../../theme/theme';

export const MIN_FIELD_CARD_HEIGHT = 98;

export function FieldCard({ field, onPress }) {
  const { t } = useTranslation('fields');
  const { formatArea } = useFormatters();
  const lineCount = useFieldLines(field.id).length;
  const prescriptionCount = useFieldPrescriptions(field.id).length;
  const unfinishedTask = sortTasks(useFieldTasks(field.id)).find(({ status }) => status !== 'done');
  const summaryParts = [
    formatArea(field.areaHa),
    lineCount > 0 && t('counts.lines', { count: lineCount }),
    prescriptionCount > 0 && t('counts.prescriptions', { count: prescriptionCount }),
  ].filter(Boolean);

  return (
    <Card label={[field.name, ...summaryParts].join(', ')} onPress={onPress} style={styles.card}>
      <FieldThumbnail field={field} isActive={unfinishedTask?.status === 'running'} />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={2}>
          {field.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {summaryParts.join(' · ')}
        </AppText>
        {unfinishedTask && <TaskStatusPill task={unfinishedTask} field={field} />}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_FIELD_CARD_HEIGHT,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
