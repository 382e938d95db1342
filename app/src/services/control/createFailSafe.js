import { AppError } from '../../domain/AppError';
import { isImplementControllable } from '../tasks/taskSetup';

const listCommandableIds = ({ implementList }) =>
  implementList
    .filter((implement) => implement.hasTaskController && isImplementControllable(implement))
    .map(({ id }) => id);

/**
 * Stops the work whenever control cannot be trusted, and restarts it only through `resume`. It
 * writes `interruption` to the control `store`: `{cause, position, implementId, canResume}`.
 */
export function createFailSafe(dependencies, { store, switchOff, setMasterOn, sounds }) {
  const { gateway, bus, implementRegistry, positioning, tasks, appState } = dependencies;
  /** What was running when the first of the present interruptions came. */
  let suspended = null;
  let cancelCount = 0;

  function stopWork() {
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
    if (cause !== 'background') sounds.playInterruptionSound();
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

  function isInUse(implementId) {
    const task = tasks.getTask(tasks.getSession()?.taskId);
    return task
      ? task.implementIds.includes(implementId)
      : store.getState().isMasterOn &&
          implementRegistry.getImplement(implementId)?.hasTaskController;
  }

  function handleImplementLost(implementId) {
    if (isInUse(implementId)) interrupt('implementLost', implementId);
  }

  /** Manual would open the sections at a standstill, beside the person who plugged the cable in. */
  function handleImplementChange(registryState, previousRegistryState) {
    const { isMasterOn, mode } = store.getState();
    if (!isMasterOn || mode !== 'manual') return;
    const previousIds = listCommandableIds(previousRegistryState);
    const connectedId = listCommandableIds(registryState).find(
      (id) => !previousIds.includes(id) && isInUse(id),
    );
    if (connectedId) interrupt('implementConnected', connectedId);
  }

  function handleStop() {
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
    implementRegistry.store.subscribe(handleImplementChange),
    gateway.store.subscribe(({ status }, previous) => {
      if (status === 'disconnected' && previous.status === 'lost') clearInterruption();
    }),
    appState.subscribe((state) => state === 'background' && interrupt('background')),
  ];

  return {
    stopWork,
    clearInterruption,

    /** Keeps a `resume` that is still loading its task from switching the master on. */
    cancelResume() {
      cancelCount += 1;
    },

    /** Restores the task and the master switch to what they were before the interruption. */
    async resume() {
      const { status } = gateway.store.getState();
      if (status !== 'connected') {
        throw new AppError('tasks.gatewayDisconnected', `Cannot resume while status=${status}`);
      }
      if (suspended === null) return;
      const { taskId, isMasterOn } = suspended;
      const expectedCancelCount = cancelCount;
      if (taskId !== null) await tasks.startTask(taskId);
      if (cancelCount !== expectedCancelCount) return;
      clearInterruption();
      if (isMasterOn) setMasterOn(true);
    },

    dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
