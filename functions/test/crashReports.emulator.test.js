const { MAX_REPORTS_PER_WINDOW } = require('../src/crashReports');
const { callFunction, createAccount, setUpAdminSdk } = require('./emulatorFixtures');

const REPORT = {
  id: 'report-1',
  kind: 'render',
  isFatal: true,
  name: 'TypeError',
  message: 'undefined is not a function',
  stack: '    at RunScreen',
  appVersion: '1.0.0',
  platform: 'android',
  occurredAt: '2027-04-12T07:00:00.000Z',
};

const { firestore } = setUpAdminSdk();

const reportCrash = (account, changes) =>
  callFunction('reportCrash', account, { ...REPORT, ...changes });

async function listReports({ userId }) {
  const snapshot = await firestore.collection('crashReports').where('userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data());
}

test('records a report once, also when it is posted twice', async () => {
  const account = await createAccount();
  await reportCrash(account);
  expect(await reportCrash(account)).toEqual({ status: 200, body: { id: REPORT.id } });
  expect(await listReports(account)).toMatchObject([{ message: REPORT.message }]);
});

test.each([undefined, 'not.a.token'])('answers 401 to the token %s', async (idToken) => {
  expect((await reportCrash({ idToken })).status).toBe(401);
});

test.each([
  [400, { position: { lat: 48.1, lon: 11.5 } }],
  [400, { id: '../licenses/x' }],
  [413, { stack: 'x'.repeat(20_000) }],
])('answers %i to invalid report %#', async (expectedStatus, changes) => {
  expect((await reportCrash(await createAccount(), changes)).status).toBe(expectedStatus);
});

test("limits each user's rate separately", async () => {
  const account = await createAccount();
  for (let index = 0; index < MAX_REPORTS_PER_WINDOW; index += 1) {
    await reportCrash(account, { id: `report-${index}` });
  }
  expect((await reportCrash(account, { id: 'surplus' })).status).toBe(429);
  expect(await listReports(account)).toHaveLength(MAX_REPORTS_PER_WINDOW);
  expect((await reportCrash(await createAccount())).status).toBe(200);
});

test('accepts reports again in the next hour', async () => {
  const account = await createAccount();
  await firestore
    .doc(`crashReportWindows/${account.userId}`)
    .set({ startedAtMs: Date.now() - 3_600_000, reportCount: MAX_REPORTS_PER_WINDOW });
  expect((await reportCrash(account)).status).toBe(200);
});
