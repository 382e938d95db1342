import firebaseJson from '../../firebase.json';

const FUNCTIONS_REGION = 'us-central1';

export const LOOPBACK_HOST = '127.0.0.1';

/** The "demo-" prefix keeps the Firebase CLI and SDKs away from every real project. */
export const EMULATOR_PROJECT_ID = 'demo-drawbar';

export const EMULATOR_FIREBASE_CONFIG = { apiKey: 'demo-api-key', projectId: EMULATOR_PROJECT_ID };

export const EMULATOR_PORTS = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};

/** Environment variables that point the Admin SDK at the emulators and keep it off the network. */
export const ADMIN_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
};

/** Returns the Auth emulator's URL. */
export function getAuthEmulatorUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.auth}`;
}

/** Returns the value of `config.functionsUrl` for the Functions emulator. */
export function getFunctionsEmulatorUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
