import { useState } from 'react';

/** Returns `[sendRequest, error]`: the failure of the last call is kept for display in a form. */
export function useRequest(operation) {
  const [error, setError] = useState(null);

  async function sendRequest(values) {
    setError(null);
    await operation(values).catch(setError);
  }

  return [sendRequest, error];
}
