import {
  createLicenseFixture,
  TEST_ACCOUNT,
  TEST_SERIAL,
  TEST_USER,
} from '@drawbar/testing/createLicenseFixture';
import { createMemoryAuthClient } from '@drawbar/testing/memoryAuthClient';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { addDays } from 'date-fns';

const START_DATE = new Date(createSimulatedClock().getEpochMs());
const RECORD_KEY = `record/licenses/${TEST_SERIAL}`;

function editStoredRecord({ adapters }, changes) {
  const { entries } = adapters.keyValueStore;
  const stored = JSON.parse(entries.get(RECORD_KEY));
  entries.set(RECORD_KEY, JSON.stringify({ ...stored, value: { ...stored.value, ...changes } }));
}

describe('offline', () => {
  test('a fresh installation is locked', async () => {
    const { getState } = await createLicenseFixture({ license: null, user: null });
    expect(Object.values(getState().access)).toEqual([false, false, false]);
  });

  test('a cold start opens Run while Firebase never answers', async () => {
    const authClient = { ...createMemoryAuthClient(), subscribe: () => () => undefined };
    const { getState, services, functions } = await createLicenseFixture({ authClient });
    expect(services.auth.store.getState().status).toBe('restoring');
    expect(getState().access.canUseRun).toBe(true);
    expect(functions.requests).toEqual([]);
  });

  test('the license works to the end of day 30', async () => {
    const { getState, shiftWallClock } = await createLicenseFixture();
    await shiftWallClock(29.999);
    expect(getState().access.canUseRun).toBe(true);
    expect(getState().licenses[0].offlineDaysLeft).toBe(1);
  });

  test('the license needs an online check from the start of day 31', async () => {
    const { getState, shiftWallClock } = await createLicenseFixture();
    await shiftWallClock(30.001);
    expect(getState().access.canUseRun).toBe(false);
    expect(getState().licenses[0]).toMatchObject({ status: 'active', isCheckRequired: true });
  });

  test('the license expires before the offline limit', async () => {
    const fixture = await createLicenseFixture({ license: { expiresAt: addDays(START_DATE, 3) } });
    await fixture.shiftWallClock(4);
    expect(fixture.getState().licenses[0]).toMatchObject({ status: 'expired', isUsable: false });
  });

  test('setting the clock back does not unlock the app, also after a restart', async () => {
    const { getState, shiftWallClock, restartApp } = await createLicenseFixture();
    await shiftWallClock(31);
    await shiftWallClock(-30);
    await restartApp();
    expect(getState().access.canUseRun).toBe(false);
  });

  test('correcting a wrong year unlocks the app, also after a restart', async () => {
    const { getState, shiftWallClock, restartApp } = await createLicenseFixture();
    await shiftWallClock(365);
    await restartApp();
    await shiftWallClock(-365);
    expect(getState().licenses).toMatchObject([{ isUsable: true, offlineDaysLeft: 30 }]);
  });

  test('days keep counting after the clock was set back', async () => {
    const { getState, shiftWallClock } = await createLicenseFixture();
    await shiftWallClock(20);
    await shiftWallClock(-19);
    await shiftWallClock(11);
    expect(getState().access.canUseRun).toBe(false);
  });

  test('editing the dates of the stored record does not extend the license', async () => {
    const fixture = await createLicenseFixture();
    await fixture.shiftWallClock(31);
    const futureDate = addDays(START_DATE, 900).toISOString();
    editStoredRecord(fixture, { lastCheckedAt: futureDate, expiresAt: futureDate });
    await fixture.restartApp();
    expect(fixture.getState().access.canUseRun).toBe(false);
  });

  test.each([
    ['another serial', { id: 'DB-OTHER', gatewaySerial: 'DB-OTHER' }],
    ['no token', { signedToken: null }],
  ])('a stored record that is edited to %s counts as missing', async (description, changes) => {
    const fixture = await createLicenseFixture();
    editStoredRecord(fixture, changes);
    await fixture.restartApp();
    expect(fixture.getState().licenses).toMatchObject([{ status: 'missing', isUsable: false }]);
  });

  test.each([
    [{}, 22, null],
    [{}, 24, { reason: 'offline', dayCount: 6 }],
    [{ expiresAt: addDays(START_DATE, 20) }, 8, { reason: 'expiry', dayCount: 12 }],
  ])('a license with %j warns after %i days with %j', async (license, dayCount, expected) => {
    const { getState, shiftWallClock } = await createLicenseFixture({ license });
    await shiftWallClock(dayCount);
    expect(getState().warning).toEqual(expected);
  });
});

describe('refresh', () => {
  test('internet renews the offline days silently', async () => {
    const { functions, getState, setOnline, shiftWallClock, services } =
      await createLicenseFixture();
    await shiftWallClock(31);
    await functions.replyWithGrant();
    await setOnline();
    expect(getState().licenses[0]).toMatchObject({ isUsable: true, offlineDaysLeft: 30 });
    expect(services.notices.store.getState().notices).toEqual([]);
  });

  test('the request carries the ID token and the serial', async () => {
    const { functions, setOnline } = await createLicenseFixture();
    await setOnline();
    expect(functions.requests).toMatchObject([
      {
        name: 'checkLicense',
        headers: { Authorization: `Bearer id-token-${TEST_USER.id}` },
        body: { gatewaySerial: TEST_SERIAL },
      },
    ]);
  });

  test('a check repairs a lock from a clock that was set months ahead', async () => {
    const { functions, getState, setOnline, shiftWallClock } = await createLicenseFixture();
    await shiftWallClock(90);
    await shiftWallClock(-89);
    await functions.replyWithGrant();
    await setOnline();
    expect(getState().access.canUseRun).toBe(true);
  });

  test('a replayed response does not turn the time back', async () => {
    const { functions, getState, setOnline, shiftWallClock } = await createLicenseFixture();
    await functions.replyWithGrant({ issuedAt: START_DATE });
    await shiftWallClock(31);
    await setOnline();
    expect(getState().access.canUseRun).toBe(false);
  });

  test.each([
    ['a server failure', 500, '{"error":"internal"}'],
    ['a rejected ID token', 401, '{"error":"unauthenticated"}'],
    ["a captive portal's page", 200, '<html>Log in</html>'],
    ["a captive portal's 403 page", 403, '<html>Forbidden</html>'],
    ["a proxy's 403 JSON", 403, '{"error":"blocked","status":"expired"}'],
    ['an unsigned grant', 200, '{"status":"active","signedToken":"a.b.c"}'],
  ])('%s keeps the stored token', async (description, status, text) => {
    const { functions, getState, setOnline, restartApp } = await createLicenseFixture();
    functions.replyWithText(status, text);
    await setOnline();
    await restartApp();
    expect(functions.requests).not.toEqual([]);
    expect(getState().access.canUseRun).toBe(true);
  });

  test('a request is aborted after 10 s and keeps the stored token', async () => {
    const { clock, functions, getState, setOnline } = await createLicenseFixture();
    functions.replyNever();
    await setOnline();
    await clock.advanceAsync(9900, 100);
    expect(functions.requests[0].signal.aborted).toBe(false);
    await clock.advanceAsync(100);
    expect(functions.requests[0].signal.aborted).toBe(true);
    expect(getState().access.canUseRun).toBe(true);
  });

  test.each([
    [0.1, 1],
    [10, 2],
  ])('waking after %d days online makes %i requests in all', async (dayCount, expectedCount) => {
    const { functions, setOnline, shiftWallClock } = await createLicenseFixture();
    await functions.replyWithGrant();
    await setOnline();
    await shiftWallClock(dayCount);
    expect(functions.requests).toHaveLength(expectedCount);
  });

  test('a failed refresh is repeated after five minutes', async () => {
    const { clock, functions, setOnline } = await createLicenseFixture();
    await setOnline();
    await clock.advanceAsync(5 * 60_000, 10_000);
    expect(functions.requests).toHaveLength(2);
  });

  test.each(['missing', 'expired'])("the function's 403 sets the status to %s", async (status) => {
    const { functions, getState, setOnline, restartApp } = await createLicenseFixture();
    functions.replyWithRefusal(status);
    await setOnline();
    await setOnline(false);
    await restartApp();
    expect(getState().licenses).toMatchObject([{ status, isUsable: false }]);
  });
});

describe('activation and the account', () => {
  test('activation stores the license under the normalized serial', async () => {
    const fixture = await createLicenseFixture({ license: null });
    await fixture.functions.replyWithGrant();
    await fixture.services.license.activateLicense(' db-demo-0001 ');
    await fixture.restartApp();
    expect(fixture.getState().licenses).toMatchObject([
      { gatewaySerial: TEST_SERIAL, isUsable: true },
    ]);
  });

  test('a refused serial leaves no record', async () => {
    const { functions, getState, services } = await createLicenseFixture({ license: null });
    functions.replyWithRefusal('missing');
    await expect(services.license.activateLicense('DB-TYPO')).rejects.toMatchObject({
      code: 'license.missing',
    });
    expect(getState().licenses).toEqual([]);
  });

  test.each([{ gatewaySerial: 'DB-OTHER' }, { userId: 'someone-else' }])(
    'a token for %j is not accepted',
    async (claims) => {
      const { functions, services } = await createLicenseFixture({ license: null });
      await functions.replyWithGrant(claims);
      await expect(services.license.activateLicense(TEST_SERIAL)).rejects.toMatchObject({
        code: 'license.serverFailed',
      });
    },
  );

  test('signing out locks the app and keeps the fields', async () => {
    const fixture = await createLicenseFixture();
    const ring = [
      [11, 48],
      [11.01, 48],
      [11.01, 48.01],
      [11, 48],
    ];
    const boundary = { type: 'Polygon', coordinates: [ring] };
    await fixture.services.fields.createField({ name: 'North 12', boundary });
    await fixture.services.license.signOut();
    await fixture.restartApp();
    expect(fixture.getState().access.canUseApp).toBe(false);
    expect(fixture.services.fields.store.getState().fields).toMatchObject([{ name: 'North 12' }]);
  });

  test('signing in again restores the license without the serial', async () => {
    const { functions, getState, services, setOnline, flushPendingWork } =
      await createLicenseFixture();
    await services.license.signOut();
    await functions.replyWithGrant();
    await setOnline();
    await services.auth.signIn(TEST_ACCOUNT.email, TEST_ACCOUNT.password);
    await flushPendingWork();
    expect(getState().access.canUseRun).toBe(true);
  });

  test('a session that Firebase ends does not lock the app', async () => {
    const { adapters, getState, flushPendingWork } = await createLicenseFixture();
    adapters.authClient.setUser(null);
    await flushPendingWork();
    expect(getState().access.canUseRun).toBe(true);
  });

  test("another user does not inherit the first user's license", async () => {
    const { adapters, getState, flushPendingWork } = await createLicenseFixture();
    adapters.authClient.setUser({ id: 'someone-else', email: 'other@farm.test' });
    await flushPendingWork();
    expect(getState().access.canUseRun).toBe(false);
  });
});
