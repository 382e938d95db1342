import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { openDestination } from '../../../components/navigation/routes';
import { ProgressBar } from '../../../components/ProgressBar';
import { StartTaskDialog } from '../../../components/tasks/StartTaskDialog';
import { listUnfinishedTasks } from '../../../components/tasks/useTaskSetup';
import { useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, fonts, spacing } from '../../../theme/theme';
import { PanelText, RunPanel } from '../RunPanel';
import { useRunLayout } from '../useRunLayout';
import { useAreaProgress } from './useAreaProgress';

function OpenTaskCard({ field, task, onPress }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { isTablet } = useRunLayout();
  const { covered, remaining, progress } = useAreaProgress(field);
  const isPaused = task.status !== 'running';
  const statusText = t(isPaused ? 'task.paused' : 'task.running');
  const statusColor = isPaused ? 'warning' : 'success';
  const detailVariant = isTablet ? 'caption' : 'small';
  return (
    <RunPanel
      label={t('task.summary', { field: field.name, status: statusText, covered, remaining })}
      style={[styles.card, isTablet && styles.tabletCard]}
      testID="task-card"
      onPress={onPress}
    >
      <View style={styles.line}>
        <PanelText style={styles.fieldName} variant={isTablet ? 'title' : 'caption'}>
          {field.name}
        </PanelText>
        <Icon
          color={statusColor}
          name={isPaused ? 'pause-circle' : 'play-circle'}
          size={isTablet ? 20 : 14}
        />
        <PanelText color={statusColor} variant={detailVariant}>
          {statusText}
        </PanelText>
      </View>
      <ProgressBar
        label={t('task.progress')}
        progress={progress}
        style={!isTablet && styles.thinBar}
      />
      <View style={styles.line}>
        <PanelText style={styles.covered} testID="area-covered" variant={detailVariant}>
          {covered}
        </PanelText>
        <PanelText color="muted" variant={detailVariant}>
          {t('task.areaLeft', { area: remaining })}
        </PanelText>
      </View>
    </RunPanel>
  );
}

function StartCard({ field }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet } = useRunLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasFields = useServiceState('fields', ({ fields }) => fields.length > 0);
  const canResume = useServiceState('tasks', ({ tasks }) =>
    Boolean(listUnfinishedTasks(tasks, field?.id)[0]?.startedAt),
  );
  const startKey = canResume ? 'task.resumeTask' : 'task.start';
  const title = t(hasFields ? startKey : 'task.addField');
  const subtitle = field?.name ?? t(hasFields ? 'task.notInField' : 'task.noFields');
  return (
    <>
      <RunPanel
        label={title}
        style={[styles.card, isTablet && styles.tabletCard, styles.startCard]}
        onPress={() => (hasFields ? setIsDialogOpen(true) : openDestination(navigation, 'Fields'))}
      >
        <Icon
          color="onFill"
          name={hasFields ? 'play-circle' : 'plus-circle'}
          size={isTablet ? 40 : 30}
        />
        <View style={styles.startTexts}>
          <PanelText color="onFill" variant={isTablet ? 'title' : 'label'}>
            {title}
          </PanelText>
          <PanelText color="onFill" variant={isTablet ? 'caption' : 'small'}>
            {subtitle}
          </PanelText>
        </View>
      </RunPanel>
      <StartTaskDialog
        fieldId={field?.id}
        visible={isDialogOpen}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  );
}

/** The open task's progress, which opens its actions, or the button that starts a task. */
export function TaskCard({ work: { field, task }, onOpenTask }) {
  return task && field ? (
    <OpenTaskCard field={field} task={task} onPress={onOpenTask} />
  ) : (
    <StartCard field={field} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { height: 56, justifyContent: 'center', gap: 2, paddingHorizontal: spacing.md },
  tabletCard: { height: 88, gap: 6, paddingHorizontal: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  fieldName: { flex: 1, fontFamily: fonts.semibold },
  covered: { flex: 1, fontFamily: fonts.semibold },
  thinBar: { height: 5 },
  startCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.primary,
  },
  startTexts: { flex: 1 },
}));
