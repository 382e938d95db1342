import { useState } from 'react';
import { useServices } from '../stores/servicesContext';

/**
 * Wraps an asynchronous operation for a control. `runAction(...arguments)` resolves to whether it
 * succeeded; a failure is shown to the operator as a notice.
 */
export function useAction(operation) {
  const { notices } = useServices();
  const [isPending, setIsPending] = useState(false);

  async function runAction(...values) {
    setIsPending(true);
    try {
      await operation(...values);
      return true;
    } catch (error) {
      notices.showError(error);
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
