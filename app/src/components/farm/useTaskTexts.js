import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../stores/servicesContext';

/** Returns the functions that describe a task in lists and on its own screen. */
export function useTaskTexts() {
  const { t } = useTranslation('tasks');
  const { formatDateTime, formatDate, formatTime } = useFormatters();
  const { implementRegistry } = useServices();

  function describeImplements({ implementIds }) {
    const labels = implementIds
      .map((id) => implementRegistry.getImplement(id)?.label)
      .filter(Boolean);
    return labels.join(', ') || t('noImplement');
  }

  function describePeriod({ startedAt, endedAt, createdAt }) {
    if (!startedAt) return t('period.created', { date: formatDate(createdAt) });
    if (!endedAt) return t('period.started', { date: formatDateTime(startedAt) });
    const formatEnd = formatDate(startedAt) === formatDate(endedAt) ? formatTime : formatDateTime;
    return `${formatDateTime(startedAt)} – ${formatEnd(endedAt)}`;
  }

  const getTaskTitle = ({ name, products }) =>
    name ||
    products
      .map((product) => product.name)
      .filter(Boolean)
      .join(' + ') ||
    t('untitled');

  return { describeImplements, describePeriod, getTaskTitle };
}
