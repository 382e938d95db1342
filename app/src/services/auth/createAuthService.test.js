import { createMemoryAuthClient } from '@drawbar/testing/memoryAuthClient';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { createStore } from 'zustand/vanilla';
import { createAuthService } from './createAuthService';

const ACCOUNT = { userId: 'u1', email: 'owner@farm.test', password: 'secret' };

const rejectWithCode = (code) => () =>
  Promise.reject(Object.assign(new Error(`Firebase: Error (${code}).`), { code }));

async function createService(clientOverrides) {
  const clock = createSimulatedClock();
  const authClient = { ...createMemoryAuthClient({ accounts: [ACCOUNT] }), ...clientOverrides };
  const settings = { store: createStore(() => ({ language: 'de' })) };
  const auth = createAuthService({ authClient, clock, settings });
  await auth.load();
  return { auth, clock };
}

test('publishes the user after sign-in', async () => {
  const { auth } = await createService();
  await auth.signIn(ACCOUNT.email, ACCOUNT.password);
  expect(auth.store.getState()).toEqual({
    status: 'signedIn',
    user: { id: 'u1', email: ACCOUNT.email },
  });
});

test('times a sign-in out after 15 s', async () => {
  const { auth, clock } = await createService({ signIn: () => new Promise(() => undefined) });
  await expect(clock.advanceUntilSettled(auth.signIn('a', 'b'))).rejects.toMatchObject({
    code: 'license.signInUnreachable',
  });
  expect(clock.getMonotonicMs()).toBe(15_000);
});

test.each([
  ['auth/network-request-failed', 'license.signInUnreachable'],
  ['auth/invalid-credential', 'license.wrongCredentials'],
  ['auth/user-disabled', 'license.accountDisabled'],
  ['auth/too-many-requests', 'license.tooManyAttempts'],
])('reports %s as %s', async (firebaseCode, expectedCode) => {
  const { auth } = await createService({ signIn: rejectWithCode(firebaseCode) });
  await expect(auth.signIn('a', 'b')).rejects.toMatchObject({ code: expectedCode });
});

test("passes on Firebase's text for any other refusal", async () => {
  const { auth } = await createService({ signIn: rejectWithCode('auth/operation-not-allowed') });
  await expect(auth.signIn('a', 'b')).rejects.toMatchObject({
    code: 'license.authRefused',
    details: { errorText: 'Firebase: Error (auth/operation-not-allowed).' },
  });
});

test('does not disclose that an address has no account', async () => {
  const sendPasswordReset = jest.fn(rejectWithCode('auth/user-not-found'));
  const { auth } = await createService({ sendPasswordReset });
  await expect(auth.sendPasswordReset('nobody@farm.test')).resolves.toBeUndefined();
  expect(sendPasswordReset).toHaveBeenCalledWith('nobody@farm.test', 'de');
});
