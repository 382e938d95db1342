import { MAX_FIX_AGE_MS } from '../../domain/positioning/createPositionTracker';
import { createBoundaryIndex } from '../../domain/sectionControl/createBoundaryIndex';
import { OffReason, findOffReason, isPoseCurrent } from '../../domain/sectionControl/offReasons';
import { controlRates } from './controlRates';

/** A stall is not the period to come, so it counts for no more than this. */
const MAX_PERIOD_MS = 100;
const PERIOD_SMOOTHING = 0.2;

const hasSectionOn = (controller) => controller.state.commandedStates.includes(1);
const isStoppedByRate = ({ products }) =>
  products.length > 0 && products.every((product) => product.isStopped());

/**
 * Returns `runStep({isMasterOn, mode})`, which takes one position through coverage, section
 * control, rate control and the time log, and returns what it found.
 */
export function createControlStep(dependencies, controllerSet, nominalPeriodMs) {
  const { clock, gateway, bus, positioning, fields, tasks } = dependencies;
  let previousStepMs = -Infinity;
  let previousTrackId = null;
  let periodMs = nominalPeriodMs;
  let context = {};

  /** Looks up the open task and indexes its boundary only when the stores have changed. */
  function updateContext() {
    const taskState = tasks.store.getState();
    const fieldState = fields.store.getState();
    if (taskState === context.taskState && fieldState === context.fieldState) return;
    const task = tasks.getTask(taskState.openTaskId);
    const geometry = (task && fields.getField(task.fieldId)?.boundary) ?? null;
    const boundary =
      geometry === context.geometry ? context.boundary : geometry && createBoundaryIndex(geometry);
    context = { taskState, fieldState, task, geometry, boundary };
  }

  function beginStep({ isMasterOn, mode }) {
    updateContext();
    const nowMs = clock.getMonotonicMs();
    const elapsedMs = nowMs - previousStepMs;
    previousStepMs = nowMs;
    periodMs += (Math.min(elapsedMs, MAX_PERIOD_MS) - periodMs) * PERIOD_SMOOTHING;
    const { task, boundary } = context;
    const session = tasks.getSession();
    const pose = positioning.getPose();
    const allControllers = controllerSet.updateControllers(session, task);
    // While a task runs, the implements that the operator left out of it stay off.
    const controllers = allControllers.filter((controller) => controller.session === session);
    const { isStopActive, isRemoteStopActive } = bus.store.getState();
    const offReason = findOffReason({
      linkStatus: gateway.store.getState().status,
      isStopActive: isStopActive || isRemoteStopActive,
      isMasterOn,
      mode,
      hasImplement: controllers.length > 0,
      isTaskRunning: session !== null,
      isDgpsConfirmed: task?.isDgpsConfirmed,
      pose,
    });
    const isLocated = isPoseCurrent(pose);
    const halfPeriodS = periodMs / 2000;
    return {
      nowMs,
      elapsedMs,
      halfPeriodS,
      isMasterOn,
      mode,
      task,
      session,
      boundary,
      pose,
      isLocated,
      allControllers,
      controllers,
      offReason,
    };
  }

  /** Returns the area that the first implement with sections has treated in this step. */
  function recordCoverage({ pose, isLocated, elapsedMs, controllers }) {
    const isRecording = isLocated && pose.speedMps >= 0 && pose.dir !== 'rev';
    const isContinuous =
      isRecording && pose.trackId === previousTrackId && elapsedMs <= MAX_FIX_AGE_MS;
    previousTrackId = pose?.trackId;
    if (!isContinuous) controllerSet.endSwaths();
    if (!isRecording) return 0;
    const areasM2 = controllers.map((controller) => controller.recordCoverage());
    return areasM2[controllers.findIndex(({ implement }) => implement.sections.length > 0)] ?? 0;
  }

  /** Returns the reason why no section is on, or null if one is or if there are no sections. */
  function commandSections(step) {
    const enabledCommand = step.mode === 'auto' ? 'auto' : 'on';
    let sectionReason = null;
    for (const controller of step.allControllers) {
      const isEnabled = step.offReason === null && controller.session === step.session;
      const reason = controller.commandSections(isEnabled ? enabledCommand : 'off', step);
      if (
        isEnabled &&
        controller.implement.sections.length > 0 &&
        (sectionReason ?? OffReason.FORCED_OFF) === OffReason.FORCED_OFF
      ) {
        sectionReason = reason ?? OffReason.FORCED_OFF;
      }
    }
    return step.offReason ?? (step.controllers.some(hasSectionOn) ? null : sectionReason);
  }

  function logSample({ session, pose, isLocated, controllers, nowMs }) {
    if (!isLocated || !session?.timeLog.isSampleDue(nowMs)) return;
    const rates = {};
    const sectionStates = {};
    for (const controller of controllers) {
      sectionStates[controller.implement.id] = controller.getAppliedStates().join('');
      for (const { productId, reading } of controller.products) {
        rates[productId] = { target: reading.target, actual: reading.actual };
      }
    }
    const { lat, lon, fix } = pose;
    const altM = positioning.store.getState().fix?.altM ?? null;
    session.timeLog.appendSample(
      { epochMs: clock.getEpochMs(), lat, lon, altM, fix, rates, sectionStates },
      nowMs,
    );
  }

  return function runStep(switches) {
    const step = beginStep(switches);
    step.allControllers.forEach((controller) => controller.updatePose(step));
    const sweptAreaM2 = recordCoverage(step);
    const offReason = commandSections(step);
    step.allControllers.forEach((controller) => controlRates(step, controller, sweptAreaM2));
    step.displayedOffReason =
      offReason ?? (step.controllers.every(isStoppedByRate) ? OffReason.OUTSIDE_FIELD : null);
    logSample(step);
    return step;
  };
}
