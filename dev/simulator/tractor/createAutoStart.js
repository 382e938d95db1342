const WORKING_SPEED_KMH = 12;

const POLL_INTERVAL_MS = 250;

/** Acts as the driver: sets off along the route when a task becomes active, and stops when it ends. */
export function createAutoStart({ clock, tractor, listImplements, isEnabled: isInitiallyEnabled }) {
  let isEnabled = isInitiallyEnabled;
  let wasTaskActive = false;
  let resumeSpeedKmh = WORKING_SPEED_KMH;

  function followTaskState() {
    if (!isEnabled) return;
    const isTaskActive = listImplements().some(
      (implement) => implement.getState().taskController?.isTaskActive,
    );
    if (isTaskActive === wasTaskActive) return;
    wasTaskActive = isTaskActive;
    const { route, targetSpeedKmh } = tractor.getState();
    if (!route) return;
    resumeSpeedKmh = targetSpeedKmh || resumeSpeedKmh;
    tractor.setSpeed(isTaskActive ? resumeSpeedKmh : 0);
  }

  const timer = clock.setInterval(followTaskState, POLL_INTERVAL_MS);

  return {
    isEnabled: () => isEnabled,
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      wasTaskActive = false;
    },
    dispose: () => clock.clearInterval(timer),
  };
}
