import { crashReportSchema } from '@drawbar/functions/src/crashReports';
import { createLicenseHarness } from '@drawbar/testing/licenseHarness';
import { MAX_QUEUED_REPORT_COUNT } from './createCrashReportQueue';

async function createCrashHarness() {
  const harness = await createLicenseHarness();
  return {
    harness,
    acceptReports: () => harness.functions.replyWithJson(200, ({ id }) => ({ id })),
    listPostedReports: () =>
      harness.functions.requests
        .filter(({ name }) => name === 'reportCrash')
        .map(({ body }) => body),
    countQueuedReports: () =>
      [...harness.adapters.keyValueStore.entries.keys()].filter((key) =>
        key.includes('crashReports'),
      ).length,
    async emitError(error, options) {
      harness.adapters.errorSource.emit({ error, kind: 'exception', isFatal: false, ...options });
      await harness.settle();
    },
  };
}

test('a report survives a restart and is posted when the connection returns', async () => {
  const { harness, acceptReports, countQueuedReports, emitError, listPostedReports } =
    await createCrashHarness();
  await emitError(new TypeError('first'), { kind: 'rejection' });
  await harness.restartApp();
  acceptReports();
  await harness.setOnline();
  expect(listPostedReports()).toMatchObject([{ kind: 'rejection', message: 'first' }]);
  expect(countQueuedReports()).toBe(0);
});

test("a posted report matches the function's schema", async () => {
  const { harness, emitError, listPostedReports } = await createCrashHarness();
  await harness.setOnline();
  await emitError(new TypeError('first'));
  expect(crashReportSchema.safeParse(listPostedReports()[0]).error).toBeUndefined();
});

test('the queue keeps only the newest reports', async () => {
  const { harness, acceptReports, emitError, listPostedReports } = await createCrashHarness();
  for (let index = 0; index < MAX_QUEUED_REPORT_COUNT + 5; index += 1) {
    await emitError(new TypeError(`error ${index}`));
  }
  acceptReports();
  await harness.setOnline();
  await harness.clock.advanceAsync(500);
  expect(listPostedReports()).toHaveLength(MAX_QUEUED_REPORT_COUNT);
  expect(listPostedReports()[0].message).toBe('error 5');
});

test('a repeating error is queued once', async () => {
  const { countQueuedReports, emitError } = await createCrashHarness();
  const error = new TypeError('every tick');
  await emitError(error);
  await emitError(error);
  expect(countQueuedReports()).toBe(1);
});

test.each([
  [429, '{"error":"rateLimited"}', 1],
  [200, '<html>Log in</html>', 1],
  [400, '{"error":"invalidBody"}', 0],
])('the answer %i %s leaves %i reports queued', async (status, text, expectedCount) => {
  const { harness, countQueuedReports, emitError } = await createCrashHarness();
  harness.functions.replyWithText(status, text);
  await harness.setOnline();
  await emitError(new TypeError('first'));
  expect(countQueuedReports()).toBe(expectedCount);
});

test.each([
  [true, false],
  [false, true],
])('an error with isFatal=%s leaves isMasterOn=%s', async (isFatal, expectedMasterOn) => {
  const { harness, emitError } = await createCrashHarness();
  const { control, crashReports } = harness.services;
  await harness.joinGateway();
  control.setMasterOn(true);
  await emitError(new TypeError('first'), { isFatal });
  expect(control.store.getState().isMasterOn).toBe(expectedMasterOn);
  expect(crashReports.store.getState().fatalReport !== null).toBe(isFatal);
});

test('a fatal error commands the sections off even if the control service throws', async () => {
  const { harness, emitError } = await createCrashHarness();
  const { control, implementRegistry } = harness.services;
  jest.spyOn(control, 'shutDown').mockImplementation(() => {
    throw new TypeError('broken');
  });
  const commandAllSectionsOff = jest.spyOn(implementRegistry, 'commandAllSectionsOff');
  await emitError(new TypeError('first'), { isFatal: true });
  expect(commandAllSectionsOff).toHaveBeenCalledTimes(1);
});

test('a fatal error releases a held key, which may be moving a boom', async () => {
  const { harness, emitError } = await createCrashHarness();
  const releaseAllKeys = jest.spyOn(harness.services.virtualTerminal, 'releaseAllKeys');
  await emitError(new TypeError('first'), { isFatal: true });
  expect(releaseAllKeys).toHaveBeenCalled();
});
