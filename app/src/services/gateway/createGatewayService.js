import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { createGatewayRepository } from '../../storage/gatewayRepository';
import { createGatewayLink } from './createGatewayLink';
import { createGatewayScan } from './createGatewayScan';
import { encodeFrame } from './frameCodec';
import { isGatewayCompatible } from './gatewayCompatibility';

const FIRST_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 2000;

/**
 * Creates the gateway connection. Events: `can`, `gnss`, `malformedFrame`, `linkUp`,
 * `linkDown` (the socket may still send) and then `linkClosed` (it no longer does).
 */
export function createGatewayService(dependencies) {
  const { clock, createWebSocket, listGatewayCandidates, keepAwake, config } = dependencies;
  const repository = createGatewayRepository(dependencies.recordStore);
  const events = new EventEmitter();
  const store = createStore(() => ({
    status: 'disconnected',
    gateway: null,
    lastGateway: null,
    discovery: { isScanning: false, hasScanned: false, gateways: [] },
  }));
  let link = null;
  let scan = null;
  let observeFrame = null;
  let pendingConnection = null;
  let reconnectTimer = null;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  const getStatus = () => store.getState().status;

  function describeGateway({ host, port }, hello) {
    const { serial = null, firmware = null, rssiDbm = null } = hello ?? {};
    const lastSeenAt = new Date(clock.getEpochMs()).toISOString();
    return { host, port, serial, firmware, rssiDbm, lastSeenAt };
  }

  function publishGateway(gateway) {
    const previous = store.getState().gateway;
    store.setState({ status: 'connected', gateway, lastGateway: gateway });
    // The record store reports a failed write to the operator.
    if (previous?.serial !== gateway.serial)
      Promise.allSettled([repository.saveLastGateway(gateway)]);
  }

  function markLinkDown(status) {
    const wasConnected = getStatus() === 'connected';
    store.setState(status === 'lost' ? { status } : { status, gateway: null });
    if (!wasConnected) return;
    events.emit('linkDown', { isDeliberate: status !== 'lost' });
    events.emit('linkClosed');
  }

  function handleLinkFailure(address, error) {
    if (pendingConnection) {
      pendingConnection.reject(error);
      pendingConnection = null;
      store.setState({ status: 'disconnected' });
      return;
    }
    markLinkDown('lost');
    if (getStatus() !== 'lost') return;
    reconnectTimer = clock.setTimeout(() => openLink(address), reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function openLink(address) {
    let hello = null;
    link = createGatewayLink({
      clock,
      createWebSocket,
      appVersion: config.appVersion,
      ...address,
      onFrame(frame) {
        observeFrame?.(frame, false);
        events.emit(frame.type, frame);
      },
      onMalformedFrame: () => events.emit('malformedFrame'),
      onFailure: (error) => handleLinkFailure(address, error),
      onHello(frame) {
        hello = frame;
        if (getStatus() === 'connected') publishGateway(describeGateway(address, hello));
      },
      onUp() {
        const gateway = describeGateway(address, hello);
        pendingConnection?.resolve(gateway);
        pendingConnection = null;
        reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        keepAwake.setActive(true);
        publishGateway(gateway);
        if (getStatus() === 'connected') events.emit('linkUp');
      },
    });
  }

  /** Closes the link and stops reconnecting. A pending `connect` rejects with common.cancelled. */
  function disconnect() {
    if (getStatus() === 'disconnected') return;
    if (reconnectTimer !== null) clock.clearTimeout(reconnectTimer);
    pendingConnection?.reject(new AppError('common.cancelled', 'The connection was cancelled'));
    pendingConnection = null;
    markLinkDown('disconnected');
    link?.close();
    link = null;
    keepAwake.setActive(false);
  }

  /** Resolves with the gateway at its first frame; rejects with connect.notFound or .versionMismatch. */
  function connect({ host, port }) {
    cancelDiscovery();
    disconnect();
    return new Promise((resolve, reject) => {
      openLink({ host, port });
      pendingConnection = { resolve, reject };
      store.setState({ status: 'connecting' });
    });
  }

  function updateDiscovery(changes) {
    store.setState(({ discovery }) => ({ discovery: { ...discovery, ...changes } }));
  }

  function addDiscoveredGateway(address, hello) {
    const isCompatible = isGatewayCompatible(hello, config.appVersion);
    const gateway = { ...describeGateway(address, hello), isCompatible };
    const { gateways } = store.getState().discovery;
    // One gateway can answer at two candidates, such as its host name and its IP address.
    if (gateway.serial !== null && gateways.some(({ serial }) => serial === gateway.serial)) return;
    updateDiscovery({ gateways: [...gateways, gateway] });
  }

  function cancelDiscovery() {
    if (scan === null) return;
    scan.cancel();
    scan = null;
    updateDiscovery({ isScanning: false, hasScanned: true });
  }

  /** Probes the last gateway and then the candidates, filling `discovery.gateways` as they answer. */
  async function discoverGateways() {
    scan?.cancel();
    const currentScan = createGatewayScan({
      clock,
      createWebSocket,
      onGatewayFound: addDiscoveredGateway,
    });
    scan = currentScan;
    updateDiscovery({ isScanning: true, gateways: [] });
    try {
      const { lastGateway } = store.getState();
      const candidates = await listGatewayCandidates();
      await currentScan.probeCandidates(lastGateway ? [lastGateway, ...candidates] : candidates);
    } finally {
      if (scan === currentScan) cancelDiscovery();
    }
  }

  return {
    store,
    events,
    connect,
    disconnect,
    discoverGateways,
    cancelDiscovery,
    /** Sends a CAN frame, or drops it when no socket is open. */
    sendCanFrame(frame) {
      if (link?.sendText(encodeFrame(frame))) observeFrame?.(frame, true);
    },
    /** Calls `observer(frame, isOutgoing)` in wire order: a frame before the response it causes. */
    setFrameObserver(observer) {
      observeFrame = observer;
    },
    async load() {
      store.setState({ lastGateway: await repository.getLastGateway() });
    },
    dispose() {
      cancelDiscovery();
      disconnect();
    },
  };
}
