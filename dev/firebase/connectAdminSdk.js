import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { ADMIN_ENVIRONMENT, EMULATOR_PROJECT_ID } from './emulatorSettings';

/** Connects the Admin SDK's default app to the emulators; returns `{auth, firestore, close}`. */
export function connectAdminSdk() {
  Object.assign(process.env, ADMIN_ENVIRONMENT);
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app), close: () => deleteApp(app) };
}
