import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import { OffReason } from '../../domain/sectionControl/offReasons';
import { createControllerSet } from './createControllerSet';
import { createControlStep } from './createControlStep';
import { createFailSafe } from './createFailSafe';
import { createWarningSounds } from './createWarningSounds';
import { describeStep } from './describeStep';

/** React Native fires timers on display frames, so this runs once a frame at 60 Hz. */
const DEFAULT_PERIOD_MS = 14;
const PUBLISH_INTERVAL_MS = 100;

const createInitialState = () => ({
  isMasterOn: false,
  mode: 'auto',
  offReason: OffReason.NO_GATEWAY,
  warning: null,
  needsDgpsConfirmation: false,
  interruption: null,
  sectionStates: {},
  rates: [],
  areaCoveredHa: 0,
});

/**
 * Runs the control loop (docs/section-control.md) while there is a gateway or a position. The
 * store changes at most ten times a second, and at once after an action of the operator.
 */
export function createControlService(dependencies) {
  const { clock, gateway, bus, implementRegistry, positioning, tasks } = dependencies;
  const { controlPeriodMs = DEFAULT_PERIOD_MS } = dependencies;
  const store = createStore(createInitialState);
  const poseEvents = new EventEmitter();
  const controllerSet = createControllerSet(dependencies);
  const runStep = createControlStep(dependencies, controllerSet, controlPeriodMs);
  const sounds = createWarningSounds(dependencies);
  let timer = null;
  let refreshTimer = null;
  let nextPublishMs = 0;
  let isTaskActive = false;
  let isDisposed = false;

  const isConnected = () => gateway.store.getState().status === 'connected';

  function publishStep(step) {
    nextPublishMs = step.nowMs + PUBLISH_INTERVAL_MS;
    const previous = store.getState();
    const { implementList } = implementRegistry.store.getState();
    const values = describeStep(step, previous, {
      implementList,
      controllerSet,
      isConnected: isConnected(),
    });
    if (Object.keys(values).some((key) => values[key] !== previous[key])) store.setState(values);
    sounds.updateWarning(values.warning);
  }

  function publishPose({ pose, allControllers }) {
    if (pose === null || poseEvents.listenerCount('pose') === 0) return;
    const implementPoses = allControllers.map((controller) => {
      const { hitch, headingDeg } = controller.getPose();
      return { implementId: controller.implement.id, hitch, headingDeg };
    });
    poseEvents.emit('pose', { pose, implementPoses });
  }

  function runTick() {
    let step;
    try {
      step = runStep(store.getState());
    } catch (error) {
      stopTimer();
      failSafe.stopWork();
      throw error;
    }
    if (step.nowMs >= nextPublishMs) publishStep(step);
    publishPose(step);
  }

  function stopTimer() {
    if (timer !== null) clock.clearInterval(timer);
    timer = null;
  }

  function updateTimer() {
    const isNeeded = !isDisposed && (isConnected() || Boolean(positioning.store.getState().fix));
    if (!isNeeded) stopTimer();
    else timer ??= clock.setInterval(runTick, controlPeriodMs);
  }

  const applyChange = () => publishStep(runStep(store.getState()));

  /** Sends "off" before anything else, and without the control step, which may be what failed. */
  function switchMasterOff() {
    implementRegistry.commandAllSectionsOff();
    controllerSet.stopMetering();
    failSafe.cancelResume();
    store.setState({ isMasterOn: false });
    nextPublishMs = 0;
  }

  function switchOff() {
    switchMasterOff();
    controllerSet.clearForcedOn();
  }

  /** Returns the resulting state: the switch stays off without a link and during Stop. */
  function setMasterOn(isOn) {
    const { isStopActive, isRemoteStopActive } = bus.store.getState();
    if (!isOn) {
      switchMasterOff();
    } else if (isConnected() && !isStopActive && !isRemoteStopActive) {
      failSafe.clearInterruption();
      store.setState({ isMasterOn: true });
      updateTimer();
    }
    applyChange();
    return store.getState().isMasterOn;
  }

  function handleTaskChange() {
    if (isTaskActive !== (tasks.getSession() !== null)) {
      isTaskActive = !isTaskActive;
      implementRegistry.setTaskActive(isTaskActive);
    }
    scheduleRefresh();
  }

  /** While the loop is stopped, one step keeps the store in line with the other services. */
  function scheduleRefresh() {
    updateTimer();
    if (timer !== null || refreshTimer !== null || isDisposed) return;
    refreshTimer = clock.setTimeout(() => {
      refreshTimer = null;
      applyChange();
    }, 0);
  }

  const failSafe = createFailSafe(dependencies, { store, switchOff, setMasterOn, sounds });
  tasks.events.on('stopping', () => {
    switchOff();
    controllerSet.endSwaths();
  });
  const unsubscribers = [
    tasks.store.subscribe(handleTaskChange),
    gateway.store.subscribe(scheduleRefresh),
    implementRegistry.store.subscribe(scheduleRefresh),
    positioning.store.subscribe(updateTimer),
  ];

  return {
    store,
    setMasterOn,
    resume: failSafe.resume,
    dismissInterruption: failSafe.clearInterruption,
    /** For a fatal error: commands all sections off and pauses the task. */
    shutDown: failSafe.stopWork,

    setMode(mode) {
      store.setState({ mode });
      applyChange();
    },

    toggleSectionForcedOff(implementId, index) {
      controllerSet.toggleForcedOff(implementId, index);
      applyChange();
    },

    forceSectionOn(implementId, index) {
      controllerSet.forceOn(implementId, index);
      applyChange();
    },

    /** Accepts DGPS accuracy for the rest of the running task. */
    async confirmDgps() {
      const session = tasks.getSession();
      if (session === null) return;
      const saving = tasks.updateTask(session.taskId, { isDgpsConfirmed: true });
      applyChange();
      await saving;
    },

    /** Changes the rate in the open task, and as the implement's default for later tasks. */
    async setDefaultRate(implementId, productId, rate) {
      if (!(rate >= 0 && Number.isFinite(rate)))
        throw new RangeError(`rate=${rate} must be 0 or more`);
      const { openTaskId } = tasks.store.getState();
      const saving = Promise.all([
        openTaskId && tasks.setDefaultRate(openTaskId, productId, rate),
        implementRegistry.setDefaultRate(implementId, productId, rate),
      ]);
      applyChange();
      await saving;
    },

    /** Calls `listener({pose, implementPoses})` on every tick; returns the unsubscribe function. */
    subscribeToPose(listener) {
      poseEvents.on('pose', listener);
      return () => poseEvents.off('pose', listener);
    },

    dispose() {
      isDisposed = true;
      stopTimer();
      if (refreshTimer !== null) clock.clearTimeout(refreshTimer);
      failSafe.dispose();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
