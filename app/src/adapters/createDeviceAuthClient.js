import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApps, initializeApp } from 'firebase/app';
import { getAuth, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createAuthClient } from './createAuthClient';

const APP_NAME = 'drawbar';

/** Creates the phone's auth client, whose session persists in AsyncStorage. */
export function createDeviceAuthClient(firebaseConfig) {
  // Fast Refresh can run this twice, and Auth may be initialized only once.
  const existingApp = getApps().find((app) => app.name === APP_NAME);
  if (existingApp) return createAuthClient(getAuth(existingApp));
  const persistence = getReactNativePersistence(AsyncStorage);
  return createAuthClient(initializeAuth(initializeApp(firebaseConfig, APP_NAME), { persistence }));
}
