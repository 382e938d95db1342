import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { ExportDialog } from '../../components/export/ExportDialog';
import { CardList } from '../../components/farm/CardList';
import { sortTasks } from '../../components/farm/taskOrder';
import { FloatingButton } from '../../components/FloatingButton';
import { useBackButton } from '../../components/navigation/useBackButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';
import { MIN_TASK_CARD_HEIGHT, TaskCard } from './TaskCard';

const FILTERS = {
  all: () => true,
  open: (task) => task.status !== 'done',
  done: (task) => task.status === 'done',
};

export function TasksScreen({ navigation }) {
  const { t } = useTranslation('tasks');
  const { formatArea } = useFormatters();
  const tasks = useServiceState('tasks', (state) => state.tasks);
  const [filter, setFilter] = useState('all');
  /** Null unless tasks are being chosen for an export. */
  const [selectedIds, setSelectedIds] = useState(null);
  const [isExporting, setIsExporting] = useState(false);
  const visibleTasks = useMemo(() => sortTasks(tasks.filter(FILTERS[filter])), [filter, tasks]);
  const newTaskButton = {
    icon: 'plus',
    label: t('list.newTask'),
    onPress: () => navigation.navigate('TaskEditor'),
  };

  useBackButton(() => {
    setSelectedIds(null);
    return selectedIds !== null;
  });

  if (tasks.length === 0) {
    return (
      <Screen title={t('list.title')}>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <AppButton {...newTaskButton} />
          <AppButton
            icon="file-import-outline"
            variant="secondary"
            label={t('fields:list.import')}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </Screen>
    );
  }

  function handlePress({ id }) {
    if (!selectedIds) navigation.navigate('TaskDetail', { taskId: id });
    else
      setSelectedIds(
        selectedIds.includes(id)
          ? selectedIds.filter((other) => other !== id)
          : [...selectedIds, id],
      );
  }

  const areaHa = tasks.reduce((sum, task) => sum + task.areaCoveredHa, 0);
  const selectionFooter = selectedIds && (
    <>
      <AppButton
        variant="text"
        label={t('common:actions.cancel')}
        onPress={() => setSelectedIds(null)}
      />
      <AppButton
        icon="export-variant"
        label={t('list.exportSelected', { count: selectedIds.length })}
        disabled={selectedIds.length === 0}
        onPress={() => setIsExporting(true)}
      />
    </>
  );
  return (
    <Screen
      title={t('list.title')}
      subtitle={
        selectedIds
          ? t('list.chooseTasks')
          : t('list.summary', { count: tasks.length, area: formatArea(areaHa) })
      }
      actions={
        selectedIds
          ? []
          : [
              {
                icon: 'export-variant',
                label: t('list.exportSeveral'),
                onPress: () => setSelectedIds([]),
              },
            ]
      }
      footer={selectionFooter}
    >
      <CardList
        items={visibleTasks}
        minCardHeight={MIN_TASK_CARD_HEIGHT}
        header={
          <SegmentedControl
            label={t('list.filter')}
            options={Object.keys(FILTERS).map((value) => ({
              value,
              label: t(`list.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
            style={styles.filter}
          />
        }
        empty={
          <EmptyState icon="clipboard-outline" tone="neutral" title={t(`list.noneFor.${filter}`)} />
        }
        renderCard={(task) => (
          <TaskCard
            task={task}
            isSelected={selectedIds?.includes(task.id)}
            onPress={() => handlePress(task)}
          />
        )}
      />
      {!selectedIds && <FloatingButton {...newTaskButton} />}
      {isExporting && (
        <ExportDialog visible taskIds={selectedIds} onDismiss={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { maxWidth: 408 } });
