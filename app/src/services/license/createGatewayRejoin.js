export const REJOIN_INTERVAL_MS = 5000;

/**
 * Rejoins the last gateway after start-up, retrying because the tractor may be switched on after
 * the phone. It ends at the first connection, or when the operator takes over through `stop`.
 */
export function createGatewayRejoin({ clock, gateway, isSerialLicensed, onChange }) {
  let isStopped = false;
  let isRejoining = false;
  let timer = null;

  function setRejoining(value) {
    if (value === isRejoining) return;
    isRejoining = value;
    onChange(value);
  }

  function stop() {
    isStopped = true;
    clock.clearTimeout(timer);
    setRejoining(false);
  }

  async function attemptRejoin() {
    const { status, lastGateway, discovery } = gateway.store.getState();
    const canRejoin = Boolean(lastGateway) && isSerialLicensed(lastGateway.serial);
    setRejoining(canRejoin);
    if (!canRejoin) return;
    // Connecting would cancel a discovery that the operator is waiting for.
    if (status === 'disconnected' && !discovery.isScanning) {
      await Promise.allSettled([
        gateway.connect({ host: lastGateway.host, port: lastGateway.port }),
      ]);
    }
    if (!isStopped) timer = clock.setTimeout(attemptRejoin, REJOIN_INTERVAL_MS);
  }

  return {
    stop,

    startIfIdle() {
      if (!isStopped && !isRejoining) attemptRejoin();
    },
  };
}
