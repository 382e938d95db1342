/* global afterAll */
const { randomUUID } = require('node:crypto');
const { connectAdminSdk } = require('@drawbar/dev/firebase/connectAdminSdk');
const {
  EMULATOR_FIREBASE_CONFIG,
  getAuthEmulatorUrl,
  getFunctionsEmulatorUrl,
} = require('@drawbar/dev/firebase/emulatorSettings');

/** Connects the Admin SDK for the calling test file and returns `{auth, firestore}`. */
function setUpAdminSdk() {
  const { close, ...clients } = connectAdminSdk();
  afterAll(close);
  return clients;
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Creates an account of its own for one test and returns `{userId, email, idToken}`. */
async function createAccount() {
  const email = `${randomUUID()}@drawbar.test`;
  const { body } = await postJson(
    `${getAuthEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_FIREBASE_CONFIG.apiKey}`,
    { email, password: randomUUID(), returnSecureToken: true },
  );
  return { userId: body.localId, email, idToken: body.idToken };
}

/** Posts to a function, without an Authorization header if `idToken` is absent. */
function callFunction(name, { idToken }, body) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return postJson(`${getFunctionsEmulatorUrl()}/${name}`, body, headers);
}

module.exports = { callFunction, createAccount, setUpAdminSdk };
