import { SectionOverride } from '../../domain/sectionControl/createRowController';
import { reuseIfEqual } from '../reuseIfEqual';

/** What the operator should know while control goes on, in order of precedence. */
export const ControlWarning = {
  MANUAL_OUTSIDE_FIELD: 'manualOutsideField',
  MANUAL_NO_TASK: 'manualNoTask',
  IMPLEMENT_MANUAL: 'implementManual',
  IMPLEMENT_MISSING: 'implementMissing',
  RATE_MANUAL: 'rateManual',
  RATE_UNKNOWN: 'rateUnknown',
  WIDTH_ESTIMATED: 'widthEstimated',
};

const OVERRIDE_NAMES = {
  [SectionOverride.NONE]: null,
  [SectionOverride.OFF]: 'off',
  [SectionOverride.ON]: 'on',
};

function findWarning({ mode, offReason, session, task, boundary, isLocated, controllers }) {
  if (mode === 'manual' && offReason === null) {
    if (session === null) return ControlWarning.MANUAL_NO_TASK;
    if (
      isLocated &&
      boundary &&
      controllers.some((controller) => controller.isApplyingOutside(boundary))
    ) {
      return ControlWarning.MANUAL_OUTSIDE_FIELD;
    }
  }
  if (controllers.some(({ implement }) => implement.isInManualMode))
    return ControlWarning.IMPLEMENT_MANUAL;
  return session === null ? null : findTaskWarning(task, controllers);
}

function findTaskWarning(task, controllers) {
  if (controllers.length < task.implementIds.length) return ControlWarning.IMPLEMENT_MISSING;
  if (controllers.some(({ implement }) => implement.isRateInManualMode))
    return ControlWarning.RATE_MANUAL;
  const hasUnknownRate = controllers.some(({ products }) =>
    products.some(({ reading }) => reading.target === null),
  );
  if (hasUnknownRate) return ControlWarning.RATE_UNKNOWN;
  const hasEstimatedWidth = controllers.some(({ implement }) => implement.isWidthEstimated);
  return hasEstimatedWidth ? ControlWarning.WIDTH_ESTIMATED : null;
}

function describeSections(overrides, appliedStates, previousSections = []) {
  let hasChanged = previousSections.length !== overrides.length;
  const sections = Array.from(overrides, (overrideCode, index) => {
    const previous = previousSections[index];
    const isOn = appliedStates?.[index] === 1;
    const override = OVERRIDE_NAMES[overrideCode];
    if (previous?.isOn === isOn && previous.override === override) return previous;
    hasChanged = true;
    return { isOn, override };
  });
  return hasChanged ? sections : previousSections;
}

/** Returns the control store's values for a step, reusing the unchanged parts of `previous`. */
export function describeStep(step, previous, { implementList, controllerSet, isConnected }) {
  const sectionStates = {};
  for (const implement of implementList) {
    const controller = step.allControllers.find(
      (candidate) => candidate.implement.id === implement.id,
    );
    sectionStates[implement.id] = describeSections(
      controllerSet.getState(implement).overrides,
      isConnected ? controller?.getAppliedStates() : null,
      previous.sectionStates[implement.id],
    );
  }
  const rates = step.controllers
    .flatMap((controller) => controller.products)
    .map(({ reading }, index) => reuseIfEqual(previous.rates[index], { ...reading }));
  const { session, task, pose } = step;
  return {
    offReason: step.displayedOffReason,
    warning: findWarning(step),
    needsDgpsConfirmation:
      session !== null && step.mode === 'auto' && pose?.fix === 'dgps' && !task.isDgpsConfirmed,
    sectionStates: reuseIfEqual(previous.sectionStates, sectionStates),
    rates: reuseIfEqual(previous.rates, rates),
    areaCoveredHa: session?.coverage.getAreaHa() ?? task?.areaCoveredHa ?? 0,
  };
}
