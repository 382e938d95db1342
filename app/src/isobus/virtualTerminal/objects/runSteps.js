/** Runs a generator to its end without pausing and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs a generator to its end, giving the thread back whenever the time slice is used up. */
export async function runStepsInSlices(steps, slicer) {
  let step = steps.next();
  while (!step.done) {
    if (slicer.isDue()) await slicer.yieldIfDue();
    step = steps.next();
  }
  return step.value;
}
