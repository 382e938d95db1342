/** Resolves once the master switch is off or `signal` is aborted. */
export function waitForMasterOff(control, signal) {
  return new Promise((resolve) => {
    const unsubscribe = control.store.subscribe(resolveIfDue);
    signal.addEventListener('abort', resolveIfDue);
    resolveIfDue();

    function resolveIfDue() {
      if (control.store.getState().isMasterOn && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', resolveIfDue);
      resolve();
    }
  });
}
