import { errorSource } from './errorSource';

const error = new TypeError('undefined is not a function');
const { ErrorUtils: originalErrorUtils } = globalThis;

function subscribeToErrors() {
  const defaultHandler = jest.fn();
  const runtime = { defaultHandler, handler: defaultHandler, listener: jest.fn(), tracker: null };
  globalThis.ErrorUtils = {
    getGlobalHandler: () => runtime.handler,
    setGlobalHandler: (handler) => Object.assign(runtime, { handler }),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (tracker) => Object.assign(runtime, { tracker }),
  };
  runtime.unsubscribe = errorSource.subscribe(runtime.listener);
  return runtime;
}

afterEach(() => {
  globalThis.ErrorUtils = originalErrorUtils;
  delete globalThis.HermesInternal;
});

test('reports a fatal exception without letting React Native end the process', () => {
  const { defaultHandler, handler, listener } = subscribeToErrors();
  handler(error, true);
  expect(listener).toHaveBeenCalledWith({ error, kind: 'exception', isFatal: true });
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('reports an unhandled rejection as not fatal', () => {
  const { listener, tracker } = subscribeToErrors();
  tracker.onUnhandled(1, error);
  expect(listener).toHaveBeenCalledWith({ error, kind: 'rejection', isFatal: false });
});

test('unsubscribing restores the previous handler', () => {
  const runtime = subscribeToErrors();
  runtime.unsubscribe();
  expect(runtime.handler).toBe(runtime.defaultHandler);
});
