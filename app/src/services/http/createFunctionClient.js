import { readJsonBody } from './readJsonBody';
import { runAbortable } from './runAbortable';

const FUNCTION_TIMEOUT_MS = 10_000;

/**
 * Returns `callFunction(name, payload)`, which posts to a Cloud Function as the signed-in user.
 * It resolves to `{status, body}` for any HTTP response and rejects when there is none.
 */
export function createFunctionClient({ auth, clock, config, fetch }) {
  return (name, payload) =>
    runAbortable(clock, FUNCTION_TIMEOUT_MS, async (signal) => {
      const idToken = await auth.getIdToken();
      const response = await fetch(`${config.functionsUrl}/${name}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(payload),
        signal,
      });
      return { status: response.status, body: await readJsonBody(response) };
    });
}
