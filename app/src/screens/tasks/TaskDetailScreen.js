import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MissingRecordScreen } from '../../components/farm/MissingRecordScreen';
import { computeTaskProgress, TaskStatusPill } from '../../components/farm/TaskStatusPill';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import { BoundaryLayer, CoverageLayer, FieldMap } from '../../components/map/FieldMap';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScrollContent } from '../../components/Screen';
import { useFormatters } from '../../i18n/useFormatters';
import { useField } from '../../stores/farmSelectors';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { TaskButtons, TaskDialogs } from './TaskActions';
import { TaskProperties, TaskProducts } from './TaskSections';

const MAP_HEIGHT = 260;

export function TaskDetailScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { formatValue, formatQuantity } = useFormatters();
  const { getTaskTitle } = useTaskTexts();
  const task = useServiceState('tasks', ({ tasks }) =>
    tasks.find(({ id }) => id === route.params.taskId),
  );
  const field = useField(task?.fieldId);
  const [dialog, setDialog] = useState(null);
  if (!field) return <MissingRecordScreen destination="Tasks" message={t('errors.notFound')} />;

  const areaText = t('detail.areaOf', {
    covered: formatValue(task.areaCoveredHa, 'ha', 2),
    total: formatQuantity(field.areaHa, 'ha', 2),
  });
  const map = (
    <FieldMap fitBbox={field.bbox}>
      {task.startedAt && <CoverageLayer taskId={task.id} />}
      <BoundaryLayer boundary={field.boundary} />
    </FieldMap>
  );
  return (
    <Screen
      title={getTaskTitle(task)}
      subtitle={field.name}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common:actions.more'),
          onPress: () => setDialog('menu'),
        },
      ]}
    >
      <MapSplitLayout map={map} mapHeight={MAP_HEIGHT}>
        <ScrollContent>
          <Card>
            <View style={styles.status}>
              <TaskStatusPill task={task} field={field} />
              <AppText variant="label">{areaText}</AppText>
            </View>
            <ProgressBar label={areaText} progress={computeTaskProgress(task, field)} />
            <TaskButtons task={task} onChangeDialog={setDialog} />
          </Card>
          <TaskProducts task={task} />
          <TaskProperties task={task} field={field} />
        </ScrollContent>
      </MapSplitLayout>
      <TaskDialogs task={task} dialog={dialog} onChangeDialog={setDialog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
