import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { ExportDialog } from '../../components/export/ExportDialog';
import { canResetCoverage, ResetCoverageDialog } from '../../components/farm/ResetCoverageDialog';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import { openDestination } from '../../components/navigation/routes';
import { StartTaskDialog } from '../../components/tasks/StartTaskDialog';
import { useAction } from '../../components/useAction';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { MAX_TASK_NAME_LENGTH } from './taskForm';

const BUTTON_ICONS = {
  start: 'play',
  resume: 'play',
  reopen: 'restore',
  pause: 'pause',
  finish: 'flag-checkered',
  export: 'export-variant',
  edit: 'pencil-outline',
};

/** The main action first. */
const BUTTONS_BY_STATUS = {
  planned: ['start', 'edit'],
  running: ['pause', 'finish'],
  paused: ['resume', 'finish'],
  done: ['export', 'reopen'],
};

export function TaskButtons({ task, onChangeDialog }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { tasks } = useServices();
  const [pauseTask] = useAction(() => tasks.pauseTask());
  const openStartDialog = () => onChangeDialog('start');
  const handlers = {
    start: openStartDialog,
    resume: openStartDialog,
    reopen: openStartDialog,
    edit: () => navigation.navigate('TaskEditor', { taskId: task.id }),
    pause: pauseTask,
    finish: () => onChangeDialog('finish'),
    export: () => onChangeDialog('export'),
  };
  return (
    <View style={styles.buttons}>
      {BUTTONS_BY_STATUS[task.status].map((name, index) => (
        <AppButton
          key={name}
          icon={BUTTON_ICONS[name]}
          label={t(`actions.${name}`)}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={handlers[name]}
          style={styles.button}
        />
      ))}
    </View>
  );
}

/** The task's menu and the dialogs of its actions; `dialog` names the open one. */
export function TaskDialogs({ task, dialog, onChangeDialog }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { tasks } = useServices();
  const leaveScreen = useLeaveScreen('Tasks');
  const title = useTaskTexts().getTaskTitle(task);
  const onDismiss = () => onChangeDialog(null);

  async function deleteTask() {
    await tasks.deleteTask(task.id);
    leaveScreen();
  }

  const options = [
    { value: 'rename', icon: 'pencil-outline', label: t('common:actions.rename') },
    { value: 'export', icon: 'export-variant', label: t('actions.export') },
    {
      value: 'reset',
      icon: 'eraser',
      tone: 'warning',
      label: t('fields:reset.title'),
      disabled: !canResetCoverage(task),
    },
    {
      value: 'delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('common:actions.delete'),
      disabled: task.status === 'running',
    },
  ];
  const dialogs = {
    menu: (
      <OptionDialog
        title={title}
        options={options}
        onSelect={onChangeDialog}
        onDismiss={onDismiss}
      />
    ),
    start: (
      <StartTaskDialog
        visible
        fieldId={task.fieldId}
        taskId={task.id}
        onStarted={() => openDestination(navigation, 'Run')}
        onDismiss={onDismiss}
      />
    ),
    export: <ExportDialog visible taskIds={[task.id]} onDismiss={onDismiss} />,
    reset: <ResetCoverageDialog tasks={[task]} onDismiss={onDismiss} />,
    rename: (
      <TextPromptDialog
        title={t('common:actions.rename')}
        label={t('editor.name')}
        initialText={title}
        maxLength={MAX_TASK_NAME_LENGTH}
        onSubmit={(name) => tasks.updateTask(task.id, { name: name.trim() || null })}
        onDismiss={onDismiss}
      />
    ),
    finish: (
      <ConfirmDialog
        icon="flag-checkered"
        title={t('finish.title')}
        message={t('finish.message')}
        confirmLabel={t('finish.confirm')}
        onConfirm={() => tasks.finishTask(task.id)}
        onDismiss={onDismiss}
      />
    ),
    delete: (
      <ConfirmDialog
        isDestructive
        title={t('fields:delete.title', { name: title })}
        message={t('deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteTask}
        onDismiss={onDismiss}
      />
    ),
  };
  return dialogs[dialog] ?? null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
