import { createAuthClient } from '@drawbar/app/src/adapters/createAuthClient';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import * as firebaseAuth from 'firebase/auth';
import { EMULATOR_FIREBASE_CONFIG, getAuthEmulatorUrl } from '../firebase/emulatorSettings';

/** Creates the app's auth client on the Auth emulator at `host`, in a browser or on a phone. */
export function createEmulatorAuthClient(host) {
  // Only Firebase's React Native build exports `getReactNativePersistence`.
  const persistence =
    firebaseAuth.getReactNativePersistence?.(AsyncStorage) ?? firebaseAuth.browserLocalPersistence;
  const app = initializeApp(EMULATOR_FIREBASE_CONFIG, 'emulator');
  const auth = firebaseAuth.initializeAuth(app, { persistence });
  firebaseAuth.connectAuthEmulator(auth, getAuthEmulatorUrl(host), { disableWarnings: true });
  return createAuthClient(auth);
}
