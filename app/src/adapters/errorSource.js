/** Emits `{error, kind, isFatal}` for every unhandled exception and promise rejection. */
export const errorSource = {
  subscribe(listener) {
    const { ErrorUtils, HermesInternal } = globalThis;
    const previousHandler = ErrorUtils.getGlobalHandler();

    function handleError(error, kind, isFatal) {
      listener({ error, kind, isFatal });
      // Told that an error is fatal, React Native's handler would end the process before the
      // "sections off" command has left the socket.
      previousHandler(error, false);
    }

    ErrorUtils.setGlobalHandler((error, isFatal) =>
      handleError(error, 'exception', Boolean(isFatal)),
    );
    // React Native enables the tracker only in development builds.
    HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (rejectionId, error) => handleError(error, 'rejection', false),
      onHandled: () => undefined,
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
