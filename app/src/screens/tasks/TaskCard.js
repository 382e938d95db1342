import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldThumbnail } from '../../components/farm/FieldThumbnail';
import { TaskStatusPill } from '../../components/farm/TaskStatusPill';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../i18n/useFormatters';
import { useField } from '../../stores/farmSelectors';
import { spacing } from '../../theme/theme';

export const MIN_TASK_CARD_HEIGHT = 158;

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="caption" color="muted" style={styles.grow}>
        {text}
      </AppText>
    </View>
  );
}

/** A task in the list. With `isSelected` defined it is a checkbox. */
export function TaskCard({ task, isSelected, onPress }) {
  const { t } = useTranslation('tasks');
  const { formatArea } = useFormatters();
  const { describeImplements, describePeriod, getTaskTitle } = useTaskTexts();
  const field = useField(task.fieldId);
  const isCheckbox = isSelected !== undefined;
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Card
      label={[getTaskTitle(task), field?.name].join(', ')}
      accessibilityHint={`${t(`status.${task.status}`)}, ${formatArea(task.areaCoveredHa)}`}
      onPress={onPress}
      style={styles.card}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': isSelected })}
    >
      <View style={styles.row}>
        {field && <FieldThumbnail field={field} size={52} isActive={task.status === 'running'} />}
        <View style={styles.grow}>
          <AppText variant="title" numberOfLines={2}>
            {getTaskTitle(task)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {field?.name}
          </AppText>
        </View>
        <Icon
          name={isCheckbox ? checkboxIcon : 'chevron-right'}
          color={isSelected ? 'primaryText' : 'muted'}
        />
      </View>
      <View style={styles.summaryParts}>
        <Fact icon="tractor-variant" text={describeImplements(task)} />
        <Fact icon="clock-outline" text={describePeriod(task)} />
      </View>
      <View style={[styles.row, styles.summary]}>
        <TaskStatusPill task={task} field={field} />
        <AppText variant="label">{formatArea(task.areaCoveredHa)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_TASK_CARD_HEIGHT, flexGrow: 1, padding: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  summaryParts: { flexGrow: 1, gap: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
