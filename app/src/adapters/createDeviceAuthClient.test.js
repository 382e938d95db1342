import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import { createDeviceAuthClient } from './createDeviceAuthClient';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const FIREBASE_CONFIG = { apiKey: 'test-key', projectId: 'demo-test' };
const STORED_USER = {
  uid: 'u1',
  email: 'owner@farm.test',
  emailVerified: false,
  isAnonymous: false,
  providerData: [],
  stsTokenManager: { accessToken: 'id-token', refreshToken: 'r', expirationTime: 4e12 },
};
const USER_KEY = 'firebase:authUser:test-key:drawbar';

const waitForUser = (authClient) => new Promise((resolve) => authClient.subscribe(resolve));

// After a failed request, Firebase leaves its timeout running, which would outlive the test.
jest.useFakeTimers();

beforeEach(async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.clear();
});
afterEach(() => Promise.all(getApps().map(deleteApp)));

test('restores the session from AsyncStorage without a network', async () => {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(STORED_USER));
  const authClient = createDeviceAuthClient(FIREBASE_CONFIG);
  expect(await waitForUser(authClient)).toEqual({ id: 'u1', email: 'owner@farm.test' });
  expect(await authClient.getIdToken()).toBe('id-token');
});

test('signing out removes the stored session', async () => {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(STORED_USER));
  const authClient = createDeviceAuthClient(FIREBASE_CONFIG);
  await waitForUser(authClient);
  await authClient.signOut();
  expect(await AsyncStorage.getItem(USER_KEY)).toBeNull();
});

test('a sign-in without a network rejects with the code that the auth service expects', async () => {
  await expect(
    createDeviceAuthClient(FIREBASE_CONFIG).signIn('a@farm.test', 'b'),
  ).rejects.toMatchObject({
    code: 'auth/network-request-failed',
  });
});
