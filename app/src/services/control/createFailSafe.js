import { AppError } from '../../domain/AppError';

/**
 * Stops the work whenever control cannot be trusted, and restarts it only through `resume`. It
 * writes `interruption` to the control `store`: `{cause, position, implementId, canResume}`.
 */
export function createFailSafe(dependencies, { store, switchOff, setMasterOn, sounds }) {
  const { gateway, bus, implementRegistry, positioning, tasks, appState } = dependencies;
  /** What was running when the first of the present interruptions came. */
  let suspended = null;
  let stopCount = 0;

  function stopWork() {
    stopCount += 1;
    switchOff();
    tasks.pauseTask();
  }

  function clearInterruption() {
    suspended = null;
    if (store.getState().interruption !== null) store.setState({ interruption: null });
  }

  const isWorking = () => store.getState().isMasterOn || tasks.getSession() !== null;

  function interrupt(cause, implementId = null) {
    const wasWorking = isWorking();
    const pose = positioning.getPose();
    const work = {
      taskId: tasks.getSession()?.taskId ?? null,
      isMasterOn: store.getState().isMasterOn,
      position: pose && { lat: pose.lat, lon: pose.lon },
    };
    stopWork();
    if (wasWorking) suspended = work;
    if (!wasWorking && cause !== 'linkLost') return;
    const position = suspended?.position ?? null;
    store.setState({
      interruption: { cause, position, implementId, canResume: suspended !== null },
    });
    if (cause !== 'background') sounds.soundInterruption();
  }

  function handleLinkDown({ isDeliberate }) {
    if (isDeliberate) {
      stopWork();
      clearInterruption();
    } else {
      interrupt('linkLost');
    }
  }

  function handleLinkUp() {
    if (suspended === null) clearInterruption();
  }

  function handleImplementLost(implementId) {
    const task = tasks.getTask(tasks.getSession()?.taskId);
    const isInUse = task
      ? task.implementIds.includes(implementId)
      : store.getState().isMasterOn &&
        implementRegistry.getImplement(implementId)?.hasTaskController;
    if (isInUse) interrupt('implementLost', implementId);
  }

  function handleStop() {
    stopCount += 1;
    switchOff();
    // After Stop, Resume must not switch the sections on.
    if (suspended) suspended = { ...suspended, isMasterOn: false };
  }

  /** Starting a task by hand, or finishing or deleting the suspended one, ends the interruption. */
  function handleTaskChange() {
    if (suspended === null) return;
    const isAbandoned =
      suspended.taskId !== null && tasks.store.getState().openTaskId !== suspended.taskId;
    if (isAbandoned || tasks.getSession() !== null) endSuspension();
  }

  /** "Gateway lost" stays for as long as it is true. */
  function endSuspension() {
    const { interruption } = store.getState();
    if (interruption === null || gateway.store.getState().status !== 'lost') {
      clearInterruption();
      return;
    }
    suspended = null;
    store.setState({ interruption: { ...interruption, canResume: false } });
  }

  gateway.events.on('linkDown', handleLinkDown);
  gateway.events.on('linkUp', handleLinkUp);
  implementRegistry.events.on('implementLost', handleImplementLost);
  bus.events.on('stop', handleStop);
  const unsubscribers = [
    tasks.store.subscribe(handleTaskChange),
    gateway.store.subscribe(({ status }, previous) => {
      if (status === 'disconnected' && previous.status === 'lost') clearInterruption();
    }),
    appState.subscribe((state) => state === 'background' && interrupt('background')),
  ];

  return {
    stopWork,
    clearInterruption,

    /** Restores the task and the master switch to what they were before the interruption. */
    async resume() {
      const { status } = gateway.store.getState();
      if (status !== 'connected') {
        throw new AppError('tasks.gatewayDisconnected', `Cannot resume while status=${status}`);
      }
      if (suspended === null) return;
      const { taskId, isMasterOn } = suspended;
      const expectedStopCount = stopCount;
      if (taskId !== null) await tasks.startTask(taskId);
      if (stopCount !== expectedStopCount) return;
      clearInterruption();
      if (isMasterOn) setMasterOn(true);
    },

    dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
