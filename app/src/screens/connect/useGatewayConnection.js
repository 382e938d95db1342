import { useEffect, useRef, useState } from 'react';
import { findUsableLicense } from '../../domain/license/computeAccess';
import { useServices } from '../../stores/servicesContext';

/**
 * Joins gateways for the Connect screen. `attempt` is the last `{host, port, origin, error}`, with
 * a null `error` while it is pending. `onConnected` is called only while the screen is mounted.
 */
export function useGatewayConnection(onConnected) {
  const { gateway, license } = useServices();
  const [attempt, setAttempt] = useState(null);
  const onConnectedRef = useRef(null);

  useEffect(() => {
    onConnectedRef.current = onConnected;
    return () => {
      onConnectedRef.current = null;
    };
  });

  useEffect(
    () =>
      license.store.subscribe((state, previousState) => {
        const hasRejoinEnded = previousState.isRejoining && !state.isRejoining;
        const { status, gateway: joinedGateway } = gateway.store.getState();
        if (!hasRejoinEnded || status !== 'connected') return;
        if (findUsableLicense(state.licenses, joinedGateway.serial)) onConnectedRef.current?.();
      }),
    [gateway, license],
  );

  async function connect({ host, port }, origin) {
    setAttempt({ host, port, origin, error: null });
    try {
      await license.connectGateway({ host, port });
      onConnectedRef.current?.();
    } catch (error) {
      // A cancelled attempt has been replaced by a newer one.
      if (error.code !== 'common.cancelled') setAttempt({ host, port, origin, error });
    }
  }

  return { attempt, connect };
}
