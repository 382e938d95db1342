import { crashReportSchema } from '@drawbar/functions/src/crashReports';
import { createLicenseFixture } from '@drawbar/testing/createLicenseFixture';
import { MAX_QUEUED_REPORT_COUNT } from './createCrashReportQueue';

async function createCrashFixture() {
  const fixture = await createLicenseFixture();
  return {
    fixture,
    acceptReports: () => fixture.functions.replyWithJson(200, ({ id }) => ({ id })),
    listPostedReports: () =>
      fixture.functions.requests
        .filter(({ name }) => name === 'reportCrash')
        .map(({ body }) => body),
    countQueuedReports: () =>
      [...fixture.adapters.keyValueStore.entries.keys()].filter((key) =>
        key.includes('crashReports'),
      ).length,
    async emitError(error, options) {
      fixture.adapters.errorSource.emit({ error, kind: 'exception', isFatal: false, ...options });
      await fixture.flushPendingWork();
    },
  };
}

test('a report survives a restart and is posted when the connection returns', async () => {
  const { fixture, acceptReports, countQueuedReports, emitError, listPostedReports } =
    await createCrashFixture();
  await emitError(new TypeError('first'), { kind: 'rejection' });
  await fixture.restartApp();
  acceptReports();
  await fixture.setOnline();
  expect(listPostedReports()).toMatchObject([{ kind: 'rejection', message: 'first' }]);
  expect(countQueuedReports()).toBe(0);
});

test("a posted report matches the function's schema", async () => {
  const { fixture, emitError, listPostedReports } = await createCrashFixture();
  await fixture.setOnline();
  await emitError(new TypeError('first'));
  expect(crashReportSchema.safeParse(listPostedReports()[0]).error).toBeUndefined();
});

test('the queue keeps only the newest reports', async () => {
  const { fixture, acceptReports, emitError, listPostedReports } = await createCrashFixture();
  for (let index = 0; index < MAX_QUEUED_REPORT_COUNT + 5; index += 1) {
    await emitError(new TypeError(`error ${index}`));
  }
  acceptReports();
  await fixture.setOnline();
  await fixture.clock.advanceAsync(500);
  expect(listPostedReports()).toHaveLength(MAX_QUEUED_REPORT_COUNT);
  expect(listPostedReports()[0].message).toBe('error 5');
});

test('a repeating error is queued once', async () => {
  const { countQueuedReports, emitError } = await createCrashFixture();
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
  const { fixture, countQueuedReports, emitError } = await createCrashFixture();
  fixture.functions.replyWithText(status, text);
  await fixture.setOnline();
  await emitError(new TypeError('first'));
  expect(countQueuedReports()).toBe(expectedCount);
});

test.each([
  [true, false],
  [false, true],
])('an error with isFatal=%s leaves isMasterOn=%s', async (isFatal, expectedMasterOn) => {
  const { fixture, emitError } = await createCrashFixture();
  const { control, crashReports } = fixture.services;
  await fixture.joinGateway();
  control.setMasterOn(true);
  await emitError(new TypeError('first'), { isFatal });
  expect(control.store.getState().isMasterOn).toBe(expectedMasterOn);
  expect(crashReports.store.getState().fatalReport !== null).toBe(isFatal);
});

test('a fatal error commands the sections off even if the control service throws', async () => {
  const { fixture, emitError } = await createCrashFixture();
  const { control, implementRegistry } = fixture.services;
  jest.spyOn(control, 'shutDown').mockImplementation(() => {
    throw new TypeError('broken');
  });
  const commandAllSectionsOff = jest.spyOn(implementRegistry, 'commandAllSectionsOff');
  await emitError(new TypeError('first'), { isFatal: true });
  expect(commandAllSectionsOff).toHaveBeenCalledTimes(1);
});

test('a fatal error releases a held key, which may be moving a boom', async () => {
  const { fixture, emitError } = await createCrashFixture();
  const releaseAllKeys = jest.spyOn(fixture.services.virtualTerminal, 'releaseAllKeys');
  await emitError(new TypeError('first'), { isFatal: true });
  expect(releaseAllKeys).toHaveBeenCalled();
});
