import { createStore } from 'zustand/vanilla';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { createCrashReportQueue } from './createCrashReportQueue';
import { redactError } from './redactError';

/** Reports unhandled errors. A fatal one switches the sections off and sets `fatalReport`. */
export function createCrashReportService(dependencies) {
  const { clock, config, control, createId, errorSource, fields, implementRegistry } = dependencies;
  const { virtualTerminal } = dependencies;
  const store = createStore(() => ({ fatalReport: null }));
  const queue = createCrashReportQueue(dependencies);
  const reportedSignatures = new Set();
  let unsubscribe = null;

  function createReport({ error, kind, isFatal }) {
    const fieldNames = fields.store.getState().fields.map((field) => field.name);
    return {
      id: createId(),
      kind,
      isFatal,
      ...redactError(error, fieldNames),
      appVersion: config.appVersion,
      platform: config.platform,
      occurredAt: getTimestamp(clock),
    };
  }

  // An error in a timer repeats on every tick and would displace all other reports.
  function queueOnce(report) {
    const signature = `${report.name}\n${report.message}\n${report.stack}`;
    if (reportedSignatures.has(signature)) return;
    reportedSignatures.add(signature);
    queue.addReport(report);
  }

  function stopMachine() {
    // The control loop may be what has failed, so the implements are also commanded directly.
    for (const sendCommand of [
      () => control.shutDown(),
      () => implementRegistry.commandAllSectionsOff(),
      () => virtualTerminal.releaseAllKeys(),
    ]) {
      try {
        sendCommand();
      } catch (error) {
        queueOnce(createReport({ error, kind: 'exception', isFatal: true }));
      }
    }
  }

  /** `kind` is `exception`, `rejection` or `render`. */
  function reportError({ error, kind, isFatal }) {
    const isFirstFatalError = isFatal && !store.getState().fatalReport;
    if (isFirstFatalError) stopMachine();
    const report = createReport({ error, kind, isFatal });
    queueOnce(report);
    if (isFirstFatalError) store.setState({ fatalReport: report });
  }

  // The network contains the exception, so that the other implements keep working.
  dependencies.bus.events.on('exception', (error) =>
    reportError({ error, kind: 'exception', isFatal: false }),
  );

  return {
    store,
    reportError,
    clearFatalReport: () => store.setState({ fatalReport: null }),

    async load() {
      unsubscribe = errorSource.subscribe(reportError);
      queue.start();
    },

    dispose() {
      unsubscribe?.();
      queue.stop();
    },
  };
}
