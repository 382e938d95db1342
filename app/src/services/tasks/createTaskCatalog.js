import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { sortNewestFirst } from '../../domain/time/sortNewestFirst';
import { createTaskRepository } from '../../storage/taskRepository';

const getLastWorkMs = (task) => Date.parse(task.periods[task.periods.length - 1].endedAt);

function findLastPausedTaskId(tasks) {
  const pausedTasks = tasks.filter((task) => task.status === 'paused' && task.periods.length > 0);
  pausedTasks.sort((first, second) => getLastWorkMs(second) - getLastWorkMs(first));
  return pausedTasks[0]?.id ?? null;
}

/**
 * Holds the task records, newest first. `changeTask` takes effect at once and is stored by a later
 * `saveChanges`, so a failing storage can neither keep a task running nor lose its totals.
 */
export function createTaskCatalog({ recordStore }) {
  const repository = createTaskRepository({ recordStore });
  const store = createStore(() => ({ tasks: [], openTaskId: null }));
  const unsavedIds = new Set();
  let hasLoaded = false;

  const listTasks = () => store.getState().tasks;
  const getTask = (id) => listTasks().find((task) => task.id === id) ?? null;

  function requireTask(id) {
    const task = getTask(id);
    if (!task) throw new AppError('tasks.notFound', `No task has id=${id}`);
    return task;
  }

  /** A task stored as running, but not running here, was cut off by the end of its process. */
  function reconcileTask(storedTask) {
    const task = getTask(storedTask.id);
    if (task && (task.status === 'running' || unsavedIds.has(task.id))) return task;
    return storedTask.status === 'running' ? { ...storedTask, status: 'paused' } : storedTask;
  }

  return {
    store,
    listTasks,
    getTask,
    requireTask,

    async load() {
      const tasks = sortNewestFirst((await repository.list()).map(reconcileTask));
      const openTaskId = hasLoaded ? store.getState().openTaskId : findLastPausedTaskId(tasks);
      hasLoaded = true;
      store.setState({
        tasks,
        openTaskId: tasks.some(({ id }) => id === openTaskId) ? openTaskId : null,
      });
    },

    async addTask(task) {
      await repository.put(task);
      store.setState({ tasks: [task, ...listTasks()] });
    },

    changeTask(id, changes, openTaskId = store.getState().openTaskId) {
      unsavedIds.add(id);
      const tasks = listTasks().map((task) => (task.id === id ? { ...task, ...changes } : task));
      store.setState({ tasks, openTaskId });
    },

    async saveChanges() {
      for (const id of [...unsavedIds]) {
        const task = getTask(id);
        await repository.put(task);
        if (getTask(id) === task) unsavedIds.delete(id);
      }
    },

    async removeTask(id) {
      await repository.remove(id);
      unsavedIds.delete(id);
      store.setState(({ tasks, openTaskId }) => ({
        tasks: tasks.filter((task) => task.id !== id),
        openTaskId: openTaskId === id ? null : openTaskId,
      }));
    },
  };
}
