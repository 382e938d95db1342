import EventEmitter from 'eventemitter3';

import { AppError } from '../../domain/AppError';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { taskSchema } from '../../storage/taskRepository';
import { createAutosave } from './createAutosave';
import { createTaskCatalog } from './createTaskCatalog';
import { createTaskSessions } from './createTaskSessions';
import { findSetupError, listActiveProducts, mergeProducts, proposeSetup } from './taskSetup';

/**
 * Keeps the tasks and runs one at a time. `events` emits 'stopping' synchronously before the
 * open task is paused or finished, so that the control loop can switch off and record its last strip.
 */
export function createTaskService(dependencies) {
  const { clock, createId, notices, implementRegistry, fields, prescriptions, coverage } =
    dependencies;
  const catalog = createTaskCatalog(dependencies);
  const sessions = createTaskSessions(dependencies);
  const events = new EventEmitter();
  const enqueue = createSerialQueue();
  let session = null;
  let pauseCount = 0;

  const isRunning = (id) => session?.taskId === id;
  const getRunningTask = () => session && catalog.getTask(session.taskId);

  const autosave = createAutosave({
    clock,
    enqueue,
    saveSteps: [
      () => session && catalog.changeTask(session.taskId, describeProgress()),
      coverage.saveCoverage,
      catalog.saveChanges,
      () => sessions.saveTimeLogs(session?.taskId),
    ],
    isActive: () => session !== null,
    onError: notices.showError,
  });

  function describeProgress() {
    const { periods } = getRunningTask();
    return {
      areaCoveredHa: session.coverage.getAreaHa(),
      totals: Array.from(session.totals, ([productId, applied]) => ({ productId, applied })),
      periods: [
        ...periods.slice(0, -1),
        { ...periods[periods.length - 1], endedAt: getTimestamp(clock) },
      ],
    };
  }

  function endSession() {
    if (session === null) return;
    events.emit('stopping');
    const [{ taskId }, progress] = [session, describeProgress()];
    session = null;
    catalog.changeTask(taskId, { ...progress, status: 'paused' });
  }

  function refuseIfRunning(isAffected, code = 'tasks.taskRunning') {
    const task = getRunningTask();
    if (task && isAffected(task)) throw new AppError(code, `Task id=${task.id} is running`);
  }

  function requireField(fieldId) {
    if (!fields.getField(fieldId))
      throw new AppError('tasks.fieldMissing', `No field has id=${fieldId}`);
  }

  function proposeTaskSetup({ fieldId, taskId = null }) {
    const task = catalog.getTask(taskId);
    return proposeSetup({
      task,
      implementList: implementRegistry.store.getState().implementList,
      fieldPrescriptions: prescriptions.store
        .getState()
        .prescriptions.filter((prescription) => prescription.fieldId === (fieldId ?? task.fieldId)),
    });
  }

  const findTaskSetupError = (task, setup) =>
    findSetupError(task, setup, {
      getImplement: implementRegistry.getImplement,
      getPrescription: prescriptions.getPrescription,
    });

  function resolveSetup(task, givenSetup) {
    const hasOwnSetup = task.implementIds.length > 0 && listActiveProducts(task).length > 0;
    const setup = givenSetup ?? (hasOwnSetup ? task : proposeTaskSetup({ taskId: task.id }));
    const error = findTaskSetupError(task, setup);
    if (error) throw error;
    const products = mergeProducts(task, setup.products);
    const parsed = taskSchema.parse({ ...task, implementIds: setup.implementIds, products });
    return { implementIds: parsed.implementIds, products: parsed.products };
  }

  async function beginSession(id, givenSetup, expectedPauseCount) {
    if (isRunning(id)) return;
    const task = catalog.requireTask(id);
    // Without its boundary, Auto would apply beyond the field.
    requireField(task.fieldId);
    const setup = resolveSetup(task, givenSetup);
    endSession();
    const nextSession = await sessions.openSession(task, listActiveProducts(setup));
    if (pauseCount !== expectedPauseCount) {
      throw new AppError('tasks.startInterrupted', `Task id=${id} was paused while it was loading`);
    }
    const now = getTimestamp(clock);
    const periods = [...task.periods, { startedAt: now, endedAt: now }];
    session = nextSession;
    const startedAt = task.startedAt ?? now;
    catalog.changeTask(id, { ...setup, status: 'running', startedAt, endedAt: null, periods }, id);
  }

  async function removeTask(id) {
    refuseIfRunning((task) => task.id === id);
    await sessions.deleteWork(id);
    await catalog.removeTask(id);
  }

  fields.addDeleteGuard((fieldId) =>
    refuseIfRunning((task) => task.fieldId === fieldId, 'tasks.fieldInUse'),
  );
  fields.onFieldDeleted((fieldId) =>
    enqueue(async () => {
      for (const task of catalog.listTasks())
        if (task.fieldId === fieldId) await removeTask(task.id);
    }),
  );
  prescriptions.addDeleteGuard((id) =>
    refuseIfRunning(
      (task) => task.products.some(({ prescriptionId }) => prescriptionId === id),
      'tasks.prescriptionInUse',
    ),
  );

  return {
    store: catalog.store,
    events,
    getTask: catalog.getTask,
    /** Returns the running task's session (see createTaskSessions), or null. */
    getSession: () => session,
    proposeTaskSetup,
    load: () => enqueue(catalog.load),
    dispose: autosave.dispose,

    /** Returns the AppError with which `startTask` would reject `setup`, or null. */
    findSetupError: (setup, taskId = null) =>
      findTaskSetupError(catalog.getTask(taskId) ?? { products: [] }, setup),

    createTask: ({ fieldId, name, implementIds, products }) =>
      enqueue(async () => {
        requireField(fieldId);
        const createdAt = getTimestamp(clock);
        const task = taskSchema.parse({
          id: createId(),
          fieldId,
          name,
          implementIds,
          products,
          createdAt,
        });
        await catalog.addTask(task);
        return task;
      }),

    /** The implements and prescriptions of a running task cannot change. */
    async updateTask(id, changes) {
      if (changes.implementIds || changes.products) refuseIfRunning((task) => task.id === id);
      catalog.changeTask(id, taskSchema.parse({ ...catalog.requireTask(id), ...changes }));
      await autosave.saveNow();
    },

    /** Changes the default rate of a product of the task, running or not. */
    async setDefaultRate(id, productId, defaultRate) {
      const task = catalog.requireTask(id);
      const products = task.products.map((product) =>
        product.productId === productId ? { ...product, defaultRate } : product,
      );
      catalog.changeTask(id, taskSchema.parse({ ...task, products }));
      await autosave.saveNow();
    },

    /** Starts, resumes or reopens the task, and pauses any other. `setup` defaults to its own. */
    async startTask(id, setup) {
      const expectedPauseCount = pauseCount;
      try {
        await enqueue(() => beginSession(id, setup, expectedPauseCount));
      } finally {
        await autosave.saveNow();
      }
    },

    /** Pauses at once, also a start that is under way. Resolves after an attempt to save. */
    pauseTask() {
      pauseCount += 1;
      endSession();
      return autosave.saveNow();
    },

    async finishTask(id) {
      if (isRunning(id)) endSession();
      else if (catalog.store.getState().openTaskId === id) events.emit('stopping');
      await enqueue(() => {
        if (isRunning(id)) endSession();
        const { periods } = catalog.requireTask(id);
        const endedAt = periods[periods.length - 1]?.endedAt ?? getTimestamp(clock);
        const { openTaskId } = catalog.store.getState();
        catalog.changeTask(id, { status: 'done', endedAt }, openTaskId === id ? null : openTaskId);
      });
      await autosave.saveNow();
    },

    deleteTask: (id) => enqueue(() => removeTask(id)),

    /** Deletes the coverage, totals and time log of the tasks; none of them may be running. */
    async resetCoverage(taskIds) {
      try {
        await enqueue(async () => {
          refuseIfRunning((task) => taskIds.includes(task.id));
          for (const id of taskIds) {
            await sessions.deleteWork(id);
            catalog.changeTask(id, { areaCoveredHa: 0, totals: [] });
          }
        });
      } finally {
        await autosave.saveNow();
      }
    },

    /** Resolves with the task's samples (see storage/timeLogRepository), one a second. */
    async readTimeLog(taskId) {
      await autosave.saveNow();
      return sessions.readTimeLog(taskId);
    },
  };
}
