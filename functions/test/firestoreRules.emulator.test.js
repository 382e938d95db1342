const { readFileSync } = require('node:fs');
const {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} = require('@drawbar/dev/firebase/emulatorSettings');
const { initializeTestEnvironment } = require('@firebase/rules-unit-testing');
const { setLogLevel } = require('firebase/firestore');

const OWNER_ID = 'rules-owner';
const LICENSE_PATH = 'licenses/rules-license';
const PRIVATE_PATHS = [
  `roles/${OWNER_ID}`,
  `crashReports/${OWNER_ID}_report`,
  `crashReportWindows/${OWNER_ID}`,
  `users/${OWNER_ID}`,
  `${LICENSE_PATH}/notes/note`,
];
const DOCUMENT = { ownerId: OWNER_ID, userId: OWNER_ID };

let environment;
let clients;

const expectDenial = (request) =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });
const queryOwnerLicenses = (client) =>
  client.collection('licenses').where('ownerId', '==', OWNER_ID).get();

beforeAll(async () => {
  // The SDK logs every denied write as a warning.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [LICENSE_PATH, ...PRIVATE_PATHS]) await firestore.doc(path).set(DOCUMENT);
  });
  clients = {
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    otherUser: environment.authenticatedContext('rules-other').firestore(),
    anonymous: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

test('an owner reads their license', async () => {
  expect((await clients.owner.doc(LICENSE_PATH).get()).data()).toEqual(DOCUMENT);
});

test('an owner lists their licenses', async () => {
  expect((await queryOwnerLicenses(clients.owner)).size).toBe(1);
});

describe.each(['otherUser', 'anonymous'])('%s', (clientName) => {
  test("cannot read the owner's license", () =>
    expectDenial(clients[clientName].doc(LICENSE_PATH).get()));

  test("cannot list the owner's licenses", () =>
    expectDenial(queryOwnerLicenses(clients[clientName])));
});

describe.each(['owner', 'otherUser', 'anonymous'])('%s', (clientName) => {
  test('cannot list all licenses', () =>
    expectDenial(clients[clientName].collection('licenses').get()));

  test.each(PRIVATE_PATHS)('cannot read %s', (path) =>
    expectDenial(clients[clientName].doc(path).get()),
  );

  test.each([LICENSE_PATH, ...PRIVATE_PATHS])(
    'cannot create, update or delete %s',
    async (path) => {
      await expectDenial(clients[clientName].doc(`${path}-new`).set(DOCUMENT));
      await expectDenial(clients[clientName].doc(path).update({ isRevoked: false }));
      await expectDenial(clients[clientName].doc(path).delete());
    },
  );
});
