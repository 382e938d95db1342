const { verifyLicenseToken } = require('@drawbar/app/src/domain/license/verifyLicenseToken');
const { ensureDevelopmentKeys } = require('@drawbar/dev/firebase/ensureDevelopmentKeys');

const administration = require('../scripts/licenseAdministration');
const { callFunction, createAccount, setUpAdminSdk } = require('./emulatorFixtures');

const FUTURE_DATE = new Date('2099-01-01T00:00:00Z');
const PAST_DATE = new Date('2020-01-01T00:00:00Z');

const { auth } = setUpAdminSdk();

const activateLicense = (account, gatewaySerial = 'DB-1') =>
  callFunction('activateLicense', account, { gatewaySerial });
const checkLicense = (account, gatewaySerial = 'DB-1') =>
  callFunction('checkLicense', account, { gatewaySerial });
const listSerials = async ({ email }) =>
  (await administration.listLicenses(email)).map((license) => license.gatewaySerial).sort();
const createRefusal = (status) => ({ status: 403, body: { error: 'licenseRefused', status } });

async function createOwner({ expiresAt = FUTURE_DATE, gatewaySerial = null } = {}) {
  const account = await createAccount();
  const licenseId = await administration.grantLicense(account.email, expiresAt);
  await administration.moveLicense(licenseId, gatewaySerial);
  return { ...account, licenseId };
}

describe.each([
  ['activateLicense', activateLicense],
  ['checkLicense', checkLicense],
])('%s', (name, requestLicense) => {
  test('returns a token that the app verifies', async () => {
    const owner = await createOwner({ gatewaySerial: 'DB-1' });
    const { body } = await requestLicense(owner, ' db-1 ');
    const claims = verifyLicenseToken(body.signedToken, ensureDevelopmentKeys().publicKey);
    expect(body).toMatchObject({ status: 'active', expiresAt: FUTURE_DATE.toISOString() });
    expect(claims).toMatchObject({
      userId: owner.userId,
      gatewaySerial: 'DB-1',
      expiresAtMs: FUTURE_DATE.getTime(),
    });
    expect(Date.now() - claims.issuedAtMs).toBeLessThan(60_000);
  });

  test('answers 401 to no token', async () => {
    expect((await requestLicense({})).status).toBe(401);
  });

  test('answers 401 to a bad token', async () => {
    expect((await requestLicense({ idToken: 'not.a.token' })).status).toBe(401);
  });

  test('answers 401 to a disabled account', async () => {
    const owner = await createOwner({ gatewaySerial: 'DB-1' });
    await auth.updateUser(owner.userId, { disabled: true });
    expect((await requestLicense(owner)).status).toBe(401);
  });

  test.each([null, 7, '', 'DB/1', 'X'.repeat(41)])(
    'answers 400 to the serial %j',
    async (serial) => {
      expect((await requestLicense(await createAccount(), serial)).status).toBe(400);
    },
  );

  test('answers 413 to a large body', async () => {
    expect((await requestLicense(await createAccount(), 'X'.repeat(2000))).status).toBe(413);
  });

  test("refuses another user's license and creates none", async () => {
    await createOwner({ gatewaySerial: 'DB-1' });
    const otherAccount = await createAccount();
    expect(await requestLicense(otherAccount)).toMatchObject(createRefusal('missing'));
    expect(await listSerials(otherAccount)).toEqual([]);
  });

  test('refuses an expired license and gives its expiry', async () => {
    const response = await requestLicense(
      await createOwner({ expiresAt: PAST_DATE, gatewaySerial: 'DB-1' }),
    );
    expect(response).toMatchObject(createRefusal('expired'));
    expect(response.body.expiresAt).toBe(PAST_DATE.toISOString());
  });

  test('refuses a revoked license', async () => {
    const owner = await createOwner({ gatewaySerial: 'DB-1' });
    await administration.revokeLicense(owner.licenseId);
    expect(await requestLicense(owner)).toMatchObject(createRefusal('missing'));
  });

  test('refuses a license that is bound to another serial', async () => {
    const owner = await createOwner({ gatewaySerial: 'DB-2' });
    expect(await requestLicense(owner)).toMatchObject(createRefusal('missing'));
  });
});

describe('binding', () => {
  test('activation binds an unbound license', async () => {
    const owner = await createOwner();
    await activateLicense(owner);
    expect(await listSerials(owner)).toEqual(['DB-1']);
  });

  test('a check binds nothing', async () => {
    const owner = await createOwner();
    await checkLicense(owner);
    expect(await listSerials(owner)).toEqual([null]);
  });

  test('an expired license is not bound', async () => {
    const owner = await createOwner({ expiresAt: PAST_DATE });
    expect(await activateLicense(owner)).toMatchObject(createRefusal('expired'));
    expect(await listSerials(owner)).toEqual([null]);
  });

  test('two activations at once for two serials bind the one license once', async () => {
    const owner = await createOwner();
    const responses = await Promise.all([activateLicense(owner), activateLicense(owner, 'DB-2')]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
    expect(await listSerials(owner)).toEqual([responses[0].status === 200 ? 'DB-1' : 'DB-2']);
  });

  test('two activations at once for one serial use one of two licenses', async () => {
    const owner = await createOwner();
    await administration.grantLicense(owner.email, FUTURE_DATE);
    const responses = await Promise.all([activateLicense(owner), activateLicense(owner)]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listSerials(owner)).toEqual(['DB-1', null]);
  });

  test('a renewed license passes the next check', async () => {
    const owner = await createOwner({ expiresAt: PAST_DATE, gatewaySerial: 'DB-1' });
    await administration.renewLicense(owner.licenseId, FUTURE_DATE);
    expect((await checkLicense(owner)).status).toBe(200);
  });
});
