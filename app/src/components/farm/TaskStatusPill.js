import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { StatusPill } from '../StatusPill';

export const TASK_STATUS_STYLES = {
  running: { tone: 'success', icon: 'play' },
  paused: { tone: 'warning', icon: 'pause' },
  planned: { tone: 'info', icon: 'calendar-blank-outline' },
  done: { tone: 'neutral', icon: 'check' },
};

export const computeTaskProgress = (task, field) => Math.min(1, task.areaCoveredHa / field.areaHa);

/** A task's status; with `field`, an unfinished task also shows how much of it is covered. */
export function TaskStatusPill({ task, field }) {
  const { t } = useTranslation('tasks');
  const { formatPercent } = useFormatters();
  const status = t(`status.${task.status}`);
  const isInProgress = task.status === 'running' || task.status === 'paused';
  const label =
    field && isInProgress
      ? `${status} · ${formatPercent(computeTaskProgress(task, field))}`
      : status;
  return <StatusPill label={label} {...TASK_STATUS_STYLES[task.status]} />;
}
