import { createNavigationBroadcaster } from '../../isobus/navigation/createNavigationBroadcaster';

/** Gives implements the gateway's position and speed. The phone's location is too coarse to meter by. */
export function createNavigationBroadcastService({ clock, bus, positioning }) {
  function getFix() {
    const { fix, source, isStale } = positioning.store.getState();
    return source === 'gateway' && !isStale && fix && fix.fix !== 'none' ? fix : null;
  }

  return createNavigationBroadcaster({ clock, network: bus.network, getFix });
}
