const STATUS_ORDER = ['running', 'paused', 'planned', 'done'];

const getLatestTime = (task) => Date.parse(task.endedAt ?? task.startedAt ?? task.createdAt);

/** Returns the tasks with the most urgent status first, and the latest first within a status. */
export function sortTasks(tasks) {
  return tasks
    .map((task) => ({ task, rank: STATUS_ORDER.indexOf(task.status), timeMs: getLatestTime(task) }))
    .sort((first, second) => first.rank - second.rank || second.timeMs - first.timeMs)
    .map(({ task }) => task);
}
