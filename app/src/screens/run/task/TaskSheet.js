import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../components/AppButton';
import { useAction } from '../../../components/useAction';
import { TOTAL_UNIT_BY_RATE_UNIT } from '../../../domain/units/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { listActiveProducts } from '../../../services/tasks/taskSetup';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../../theme/theme';
import { PanelText } from '../RunPanel';
import { RunSheet } from '../RunSheet';
import { useAreaProgress } from './useAreaProgress';

function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <PanelText color="muted">{label}</PanelText>
      <PanelText variant="title">{value}</PanelText>
    </View>
  );
}

function TaskTotals({ field, task }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  const { covered, remaining } = useAreaProgress(field);
  const totals = useServiceState(
    'tasks',
    ({ tasks }) => tasks.find(({ id }) => id === task.id)?.totals,
  );
  return (
    <View style={styles.figures}>
      <Figure label={t('task.covered')} value={covered} />
      <Figure label={t('task.remaining')} value={remaining} />
      {listActiveProducts(task).map(({ productId, name, unit }) => (
        <Figure
          key={productId}
          label={name ?? t('rates.product')}
          value={formatQuantity(
            totals?.find((total) => total.productId === productId)?.applied ?? 0,
            TOTAL_UNIT_BY_RATE_UNIT[unit],
          )}
        />
      ))}
    </View>
  );
}

/** The open task's figures, with Pause or Resume, and Finish. */
export function TaskSheet({ work: { field, task }, onClose }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const navigation = useNavigation();
  const { tasks, notices } = useServices();
  const [changeTask, isPending] = useAction(async (operation) => {
    await operation();
    onClose();
  });
  if (!task || !field) return null;

  async function finishTask() {
    await tasks.finishTask(task.id);
    notices.showNotice({
      code: 'run.task.finished',
      details: { field: field.name },
      tone: 'success',
    });
  }

  const isRunning = task.status === 'running';
  return (
    <RunSheet title={task.name ?? field.name} onClose={onClose}>
      <TaskTotals field={field} task={task} />
      <View style={styles.actions}>
        <AppButton
          isLarge
          disabled={isPending}
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'task.pause' : 'task.resume')}
          style={styles.action}
          onPress={() => changeTask(isRunning ? tasks.pauseTask : () => tasks.startTask(task.id))}
        />
        <AppButton
          isLarge
          disabled={isPending}
          icon="flag-checkered"
          label={t('task.finish')}
          style={styles.action}
          variant="outline"
          onPress={() => changeTask(finishTask)}
        />
      </View>
      <AppButton
        label={t('task.details')}
        variant="text"
        onPress={() => {
          onClose();
          navigation.navigate('TaskDetail', { taskId: task.id });
        }}
      />
    </RunSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  figure: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
