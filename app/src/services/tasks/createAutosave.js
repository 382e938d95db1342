/** Leaves room for a slow write within the 5 s of work that killing the app may lose. */
const SAVE_INTERVAL_MS = 2000;

/**
 * Runs `saveSteps` every two seconds while `isActive()`, and after that until all of them have
 * succeeded. A failing step does not keep the others from running.
 */
export function createAutosave({ clock, enqueue, saveSteps, isActive, onError }) {
  let timer = null;
  let isDisposed = false;

  async function runSteps() {
    let hasFailed = false;
    for (const saveStep of saveSteps) {
      try {
        await saveStep();
      } catch (error) {
        hasFailed = true;
        onError(error);
      }
    }
    if (timer === null && !isDisposed && (hasFailed || isActive())) {
      timer = clock.setTimeout(saveNow, SAVE_INTERVAL_MS);
    }
  }

  function cancelTimer() {
    if (timer !== null) clock.clearTimeout(timer);
    timer = null;
  }

  /** Resolves when every step has been tried. */
  function saveNow() {
    cancelTimer();
    return enqueue(runSteps);
  }

  return {
    saveNow,
    dispose() {
      isDisposed = true;
      cancelTimer();
    },
  };
}
