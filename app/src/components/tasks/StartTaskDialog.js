import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorDescription } from '../../i18n/useErrorDescription';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { AppButton } from '../AppButton';
import { AppDialog } from '../dialogs/AppDialog';
import { useTaskTexts } from '../farm/useTaskTexts';
import { InlineNotice } from '../InlineNotice';
import { useAction } from '../useAction';
import { ImplementSetup } from './ImplementSetup';
import { SetupChoice } from './SetupChip';
import { listUnfinishedTasks, useTaskSetup } from './useTaskSetup';

const DIALOG_WIDTH = 640;

function chooseActionKey(task) {
  if (task?.status === 'done') return 'reopen';
  return task?.startedAt ? 'resume' : 'start';
}

function SetupDialog({ fieldId, task, choices, onDismiss, onStarted }) {
  const { t } = useTranslation('run');
  const describeError = useErrorDescription();
  const { tasks, fields } = useServices();
  const allPrescriptions = useServiceState('prescriptions', (state) => state.prescriptions);
  const { entries, setup, toggleImplement, changeProduct } = useTaskSetup({
    fieldId,
    taskId: task?.id,
  });
  const setupError = tasks.findSetupError(setup, task?.id);
  // A start that fails after the task was created must not create another on the next attempt.
  const createdTaskRef = useRef(null);

  const [startTask, isStarting] = useAction(async () => {
    if (!task) createdTaskRef.current ??= await tasks.createTask({ fieldId, ...setup });
    const { id } = task ?? createdTaskRef.current;
    await tasks.startTask(id, setup);
    onDismiss();
    onStarted?.(id);
  });

  const actionKey = chooseActionKey(task);
  return (
    <AppDialog
      actions={
        <>
          <AppButton label={t('common:actions.cancel')} variant="text" onPress={onDismiss} />
          <AppButton
            disabled={Boolean(setupError)}
            icon="play"
            isLoading={isStarting}
            label={t(`start.actions.${actionKey}`)}
            style={styles.startButton}
            onPress={startTask}
          />
        </>
      }
      icon="clipboard-play-outline"
      maxWidth={DIALOG_WIDTH}
      title={t(`start.titles.${actionKey}`, { field: fields.getField(fieldId)?.name })}
      onDismiss={onDismiss}
    >
      {setupError && <InlineNotice message={describeError(setupError)} tone="warning" />}
      {choices}
      {entries.map((entry) => (
        <ImplementSetup
          key={entry.implement.id}
          {...entry}
          prescriptions={allPrescriptions.filter((item) => item.fieldId === fieldId)}
          onChangeProduct={changeProduct}
          onToggle={() => toggleImplement(entry.implement)}
        />
      ))}
    </AppDialog>
  );
}

function TaskChoices({ fieldId: givenFieldId, taskId: givenTaskId, ...dialogProps }) {
  const { t } = useTranslation('run');
  const { formatDate, formatArea } = useFormatters();
  const { getTaskTitle } = useTaskTexts();
  const { tasks } = useServices();
  const fields = useServiceState('fields', (state) => state.fields);
  // The candidates stay as they were on opening; starting a task must not rearrange the dialog.
  const [knownTasks] = useState(() => tasks.store.getState().tasks);
  const findTask = (id) => knownTasks.find((task) => task.id === id) ?? null;
  const selectField = (fieldId) => ({
    fieldId,
    taskId: listUnfinishedTasks(knownTasks, fieldId)[0]?.id ?? null,
  });
  const [{ fieldId, taskId }, setChoice] = useState(() =>
    givenTaskId
      ? { fieldId: findTask(givenTaskId).fieldId, taskId: givenTaskId }
      : selectField(givenFieldId ?? fields[0].id),
  );

  const taskOptions = listUnfinishedTasks(knownTasks, fieldId).map((task) => ({
    value: task.id,
    label: `${getTaskTitle(task)} · ${formatDate(task.createdAt)}`,
    description: t(task.startedAt ? 'start.covered' : 'start.planned', {
      area: formatArea(task.areaCoveredHa),
    }),
  }));
  const hasFieldChoice = !givenTaskId && !givenFieldId;
  const hasTaskChoice = !givenTaskId && taskOptions.length > 0;
  const choices = (hasFieldChoice || hasTaskChoice) && (
    <View style={styles.choices}>
      {hasFieldChoice && (
        <SetupChoice
          label={t('start.field')}
          options={fields.map(({ id, name, areaHa }) => ({
            value: id,
            label: name,
            description: formatArea(areaHa),
          }))}
          style={styles.choice}
          value={fieldId}
          onChange={(id) => setChoice(selectField(id))}
        />
      )}
      {hasTaskChoice && (
        <SetupChoice
          label={t('start.task')}
          options={[
            ...taskOptions,
            { value: null, label: t('start.newTask'), description: t('start.newTaskHint') },
          ]}
          style={styles.choice}
          value={taskId}
          onChange={(id) => setChoice({ fieldId, taskId: id })}
        />
      )}
    </View>
  );

  return (
    <SetupDialog
      key={`${fieldId}/${taskId}`}
      choices={choices}
      fieldId={fieldId}
      task={findTask(taskId)}
      {...dialogProps}
    />
  );
}

/**
 * Starts, resumes or reopens `taskId` after showing each product's prescription and default rate.
 * Without `taskId` it offers the unfinished tasks of `fieldId` before a new one; without `fieldId`
 * it also offers the fields, of which there must be at least one. On success it calls `onDismiss()`
 * and `onStarted(taskId)`.
 */
export function StartTaskDialog({ visible = true, ...props }) {
  return visible ? <TaskChoices {...props} /> : null;
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, flexBasis: 200 },
  startButton: { minWidth: 140 },
});
