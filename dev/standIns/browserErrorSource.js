/** The browser's counterpart of the app's `errorSource` adapter. */
export const browserErrorSource = {
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    const handleException = ({ error }) => {
      // Browser notices such as "ResizeObserver loop completed" carry no error object.
      if (error) listener({ error, kind: 'exception', isFatal: true });
    };
    const handleRejection = ({ reason }) =>
      listener({ error: reason, kind: 'rejection', isFatal: false });
    globalThis.addEventListener('error', handleException, options);
    globalThis.addEventListener('unhandledrejection', handleRejection, options);
    return () => subscription.abort();
  },
};
