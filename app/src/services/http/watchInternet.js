/**
 * Calls `listener(hasInternet)` with the current value and on each change; returns the function
 * that stops it. NetInfo reports null until it has probed, which counts as worth a request.
 */
export function watchInternet(network, listener) {
  let hasInternet = null;
  let isWatching = true;

  function handleState({ isInternetReachable }) {
    const nextValue = isInternetReachable !== false;
    if (!isWatching || nextValue === hasInternet) return;
    hasInternet = nextValue;
    listener(hasInternet);
  }

  const unsubscribe = network.subscribe(handleState);
  network.getState().then((state) => {
    if (hasInternet === null) handleState(state);
  });
  return () => {
    isWatching = false;
    unsubscribe();
  };
}
