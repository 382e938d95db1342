import { millisecondsInMinute } from 'date-fns/constants';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { createCrashReportRepository } from '../../storage/crashReportRepository';
import { createFunctionClient } from '../http/createFunctionClient';
import { watchInternet } from '../http/watchInternet';

export const MAX_QUEUED_REPORT_COUNT = 20;

const RETRY_INTERVAL_MS = 15 * millisecondsInMinute;
/** The server would refuse these reports again, so they must not block the queue. */
const PERMANENT_ERROR_CODES = ['invalidBody', 'bodyTooLarge'];

/** Stores the newest reports and posts them whenever there is internet and a signed-in user. */
export function createCrashReportQueue({ auth, clock, config, fetch, network, recordStore }) {
  const repository = createCrashReportRepository(recordStore);
  const callFunction = createFunctionClient({ auth, clock, config, fetch });
  const enqueueWrite = createSerialQueue();
  const enqueueUpload = createSerialQueue();
  let hasInternet = false;
  let cleanups = [];

  async function listOldestFirst() {
    const reports = await repository.list();
    return reports.sort(
      (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    );
  }

  async function storeReport(report) {
    await repository.put(report);
    const surplusReports = (await listOldestFirst()).slice(0, -MAX_QUEUED_REPORT_COUNT);
    for (const { id } of surplusReports) await repository.remove(id);
  }

  async function uploadReports() {
    if (!hasInternet || !auth.store.getState().user) return;
    for (const report of await listOldestFirst()) {
      const { body } = await callFunction('reportCrash', report);
      // The echoed id tells the function's answer from a captive portal's.
      if (body?.id !== report.id && !PERMANENT_ERROR_CODES.includes(body?.error)) return;
      await repository.remove(report.id);
    }
  }

  // Neither operation may reject: that rejection would itself be reported, without end.
  const flushReports = () => Promise.allSettled([enqueueUpload(uploadReports)]);

  return {
    async addReport(report) {
      await Promise.allSettled([enqueueWrite(() => storeReport(report))]);
      await flushReports();
    },

    start() {
      const timer = clock.setInterval(flushReports, RETRY_INTERVAL_MS);
      cleanups = [
        () => clock.clearInterval(timer),
        auth.store.subscribe(flushReports),
        watchInternet(network, (value) => {
          hasInternet = value;
          flushReports();
        }),
      ];
    },

    stop: () => cleanups.forEach((cleanUp) => cleanUp()),
  };
}
