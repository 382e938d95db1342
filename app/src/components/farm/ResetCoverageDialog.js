import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { useTaskTexts } from './useTaskTexts';
import { SelectField } from '../forms/SelectField';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../stores/servicesContext';

const ALL_TASKS = 'all';

export const canResetCoverage = (task) => task.areaCoveredHa > 0 && task.status !== 'running';

/** Resets the coverage of one of `tasks`, or of all of them. */
export function ResetCoverageDialog({ tasks: currentTasks, onDismiss }) {
  const { t } = useTranslation('fields');
  const services = useServices();
  const { formatArea } = useFormatters();
  const { getTaskTitle, describePeriod } = useTaskTexts();
  // The reset removes tasks from the caller's list while this dialog is still open.
  const [tasks] = useState(currentTasks);
  const [choice, setChoice] = useState(tasks[0].id);
  const options = tasks.map((task) => ({
    value: task.id,
    label: `${getTaskTitle(task)} · ${formatArea(task.areaCoveredHa)}`,
    description: describePeriod(task),
  }));
  if (tasks.length > 1) options.push({ value: ALL_TASKS, label: t('reset.allTasks') });

  return (
    <ConfirmDialog
      isDestructive
      title={t('reset.title')}
      message={t('reset.message')}
      confirmLabel={t('reset.confirm')}
      onConfirm={() =>
        services.tasks.resetCoverage(choice === ALL_TASKS ? tasks.map(({ id }) => id) : [choice])
      }
      onDismiss={onDismiss}
    >
      <SelectField label={t('reset.task')} options={options} value={choice} onChange={setChoice} />
    </ConfirmDialog>
  );
}
