import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TASK_STATUS_STYLES } from '../../components/farm/TaskStatusPill';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { RecordSection } from './RecordSection';

export function TaskSection({ tasks, layerId, onShowLayer }) {
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const { formatArea } = useFormatters();
  const { getTaskTitle } = useTaskTexts();
  return (
    <RecordSection title={t('detail.tasks')} emptyText={t('detail.noTasks')}>
      {tasks.map((task, index) => (
        <ListRow
          key={task.id}
          {...TASK_STATUS_STYLES[task.status]}
          title={getTaskTitle(task)}
          subtitle={`${t(`tasks:status.${task.status}`)} · ${formatArea(task.areaCoveredHa)}`}
          hasDivider={index > 0}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          action={
            task.areaCoveredHa > 0 && (
              <IconButton
                icon={task.id === layerId ? 'layers' : 'layers-outline'}
                color={task.id === layerId ? 'primaryText' : 'muted'}
                label={t('detail.showCoverage', { name: getTaskTitle(task) })}
                onPress={() => onShowLayer(task.id)}
              />
            )
          }
        />
      ))}
    </RecordSection>
  );
}

export function LineSection({ field, lines }) {
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const openGuidance = () => navigation.navigate('Guidance', { fieldId: field.id });
  return (
    <RecordSection
      title={t('detail.lines')}
      emptyText={t('detail.noLines')}
      addLabel={t('detail.addLine')}
      onAdd={openGuidance}
    >
      {lines.map((line, index) => (
        <ListRow
          key={line.id}
          icon={line.kind === 'curve' ? 'vector-curve' : 'vector-line'}
          title={line.name}
          subtitle={t(`detail.lineKinds.${line.kind}`)}
          hasDivider={index > 0}
          onPress={openGuidance}
        />
      ))}
    </RecordSection>
  );
}
