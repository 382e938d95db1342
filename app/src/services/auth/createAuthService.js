import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { withTimeout } from '../../domain/time/withTimeout';

const AUTH_TIMEOUT_MS = 15_000;

const REASON_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
};

function convertAuthError(error, unreachableCode) {
  if (error instanceof AppError) return error;
  if (error.code === 'auth/network-request-failed') {
    return new AppError(unreachableCode, error.message);
  }
  const reason = REASON_BY_FIREBASE_CODE[error.code] ?? 'authRefused';
  return new AppError(`license.${reason}`, error.message, { errorText: error.message });
}

/** Tracks the account. `status` is `restoring`, `signedIn` or `signedOut`. */
export function createAuthService({ authClient, clock, settings }) {
  const store = createStore(() => ({ status: 'restoring', user: null }));
  let unsubscribe = null;

  async function waitForResponse(request, unreachableCode) {
    const createTimeoutError = () =>
      new AppError(unreachableCode, `No Auth response within timeoutMs=${AUTH_TIMEOUT_MS}`);
    try {
      await withTimeout(clock, request, AUTH_TIMEOUT_MS, createTimeoutError);
    } catch (error) {
      throw convertAuthError(error, unreachableCode);
    }
  }

  return {
    store,
    signOut: () => authClient.signOut(),
    getIdToken: () => authClient.getIdToken(),

    signIn: (email, password) =>
      waitForResponse(authClient.signIn(email, password), 'license.signInUnreachable'),

    /** Resolves for an unknown address too, so that the form does not disclose accounts. */
    sendPasswordReset(email) {
      const request = authClient
        .sendPasswordReset(email, settings.store.getState().language)
        .catch((error) => {
          if (error.code !== 'auth/user-not-found') throw error;
        });
      return waitForResponse(request, 'license.resetUnreachable');
    },

    // Firebase restores a session over the network, so start-up does not wait for it.
    async load() {
      unsubscribe = authClient.subscribe((user) =>
        store.setState({ status: user ? 'signedIn' : 'signedOut', user }),
      );
    },

    dispose: () => unsubscribe?.(),
  };
}
