import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { createTimeLogRepository } from '../../storage/timeLogRepository';
import { createTimeLog } from './createTimeLog';

/**
 * Prepares what the control loop needs to run a task, and keeps the time logs until they are
 * saved. A session is `{taskId, coverage, timeLog, rateLookups, totals}`; the last two are Maps by
 * product id, and the control loop adds to `totals`.
 */
export function createTaskSessions({ clock, recordStore, prescriptions, coverage }) {
  const repository = createTimeLogRepository({ recordStore });
  const timeLogs = new Map();

  async function openTimeLog(taskId) {
    if (!timeLogs.has(taskId)) {
      const firstPartIndex = await repository.getNextPartIndex(taskId);
      timeLogs.set(taskId, createTimeLog({ taskId, repository, firstPartIndex }));
    }
    return timeLogs.get(taskId);
  }

  async function loadRateLookups(products) {
    const rateLookups = new Map();
    for (const { productId, prescriptionId } of products) {
      if (prescriptionId)
        rateLookups.set(productId, await prescriptions.loadRateLookup(prescriptionId));
    }
    return rateLookups;
  }

  return {
    openSession: async (task, products) => ({
      taskId: task.id,
      rateLookups: await loadRateLookups(products),
      coverage: await coverage.activateTaskCoverage(task.id),
      timeLog: await openTimeLog(task.id),
      totals: new Map(task.totals.map(({ productId, applied }) => [productId, applied])),
    }),

    async saveTimeLogs(runningTaskId) {
      for (const [taskId, timeLog] of [...timeLogs]) {
        await timeLog.saveParts();
        if (taskId !== runningTaskId) timeLogs.delete(taskId);
      }
    },

    readTimeLog: (taskId) => repository.readSamples(taskId, createTimeSlicer(clock)),

    /** Deletes the task's coverage and time log. */
    async deleteWork(taskId) {
      await coverage.deleteCoverage(taskId);
      await repository.removeTimeLog(taskId);
      timeLogs.delete(taskId);
    },
  };
}
