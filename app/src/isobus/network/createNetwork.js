import { createWindowSizePolicy } from '../transport/createWindowSizePolicy';
import { createClaimRequestFrame } from './createAddressClaimer';
import { createControlFunction } from './createControlFunction';
import { createDeviceTable } from './createDeviceTable';
import { FRAME_BYTE_COUNT, readUnsigned } from './frameData';
import { convertBytesToName, createTerminalName } from './isoName';
import { GLOBAL_ADDRESS, NULL_ADDRESS, Pgn } from './pgn';

const CLAIM_RECOVERY_INTERVAL_MS = 1000;

/**
 * Creates the ISO 11783 network layer over a frame link. `sendFrame` must deliver asynchronously.
 * `windowSizes` lists the receive windows to use, the next one after each failed transfer.
 * `onException` receives what a message handler throws.
 */
export function createNetwork(options) {
  const { clock, sendFrame, onProtocolError, onException, windowSizes } = options;
  const { getIdentityNumber = () => 0 } = options;
  const deviceTable = createDeviceTable();
  const windowSizePolicy = createWindowSizePolicy(windowSizes);
  const frameListeners = new Map();
  const nextRecoveryMsByAddress = new Float64Array(256);
  let nodes = [];
  let isStarted = false;

  function reportProtocolError({ code, sourceName = null, message }) {
    onProtocolError?.({ code, sourceName, message });
  }

  const findNodeAt = (address) =>
    nodes.find((node) => node.claimer.getContendedAddress() === address);

  const hasClaimedAddress = () => nodes.some((node) => node.claimer.getAddress() !== null);

  function receiveAddressClaim({ src, data }) {
    if (data.length < FRAME_BYTE_COUNT) return;
    const name = convertBytesToName(data);
    if (nodes.some((node) => node.controlFunction.name === name)) {
      const message = `Address ${src} claims NAME ${name}, which this terminal also uses`;
      reportProtocolError({ code: 'duplicateName', sourceName: name, message });
      return;
    }
    const contender = src < NULL_ADDRESS ? findNodeAt(src) : undefined;
    // NAMEs are fixed-width upper-case hex, so text order is numeric order. The lower one wins.
    if (contender && contender.controlFunction.name < name) {
      contender.claimer.sendClaim();
      return;
    }
    const previousAddress = deviceTable.getAddress(name);
    deviceTable.recordClaim(name, src, { isLocal: false });
    if (previousAddress !== src) {
      nodes.forEach((node) => node.dropTransfers(src));
      if (previousAddress !== null) nodes.forEach((node) => node.dropTransfers(previousAddress));
    }
    contender?.claimer.yieldAddress();
  }

  function answerClaimRequest({ dst }) {
    for (const { claimer } of nodes) {
      if (dst === GLOBAL_ADDRESS || dst === claimer.getContendedAddress()) claimer.sendClaim();
    }
  }

  /** Handles a frame from an address that is unclaimed, or that is one of ours. */
  function recoverAddressClaim(address) {
    const nowMs = clock.getMonotonicMs();
    if (address >= NULL_ADDRESS || nowMs < nextRecoveryMsByAddress[address]) return;
    nextRecoveryMsByAddress[address] = nowMs + CLAIM_RECOVERY_INTERVAL_MS;
    const owner = findNodeAt(address);
    if (owner) {
      const message = `Another device sends from address ${address}, which this terminal claimed`;
      reportProtocolError({ code: 'addressViolation', message });
      owner.claimer.sendClaim();
    } else if (hasClaimedAddress()) {
      sendFrame(createClaimRequestFrame(address));
    }
  }

  function isLocalAddress(address) {
    for (let index = 0; index < nodes.length; index += 1) {
      if (nodes[index].claimer.getContendedAddress() === address) return true;
    }
    return false;
  }

  function dispatchFrame(frame) {
    const { pgn, src, dst, data } = frame;
    if (pgn === Pgn.ADDRESS_CLAIM) return receiveAddressClaim(frame);
    if (pgn === Pgn.REQUEST && readUnsigned(data, 0, 3) === Pgn.ADDRESS_CLAIM) {
      return answerClaimRequest(frame);
    }
    frameListeners.get(pgn)?.forEach((listener) => listener(frame));

    const sourceName = deviceTable.getName(src);
    if (sourceName === null || isLocalAddress(src)) return recoverAddressClaim(src);
    if (pgn === Pgn.WORKING_SET_MASTER) {
      deviceTable.recordWorkingSetMember(sourceName, sourceName);
    } else if (pgn === Pgn.WORKING_SET_MEMBER && data.length === FRAME_BYTE_COUNT) {
      deviceTable.recordWorkingSetMember(sourceName, convertBytesToName(data));
    }
    for (let index = 0; index < nodes.length; index += 1) {
      const address = nodes[index].claimer.getAddress();
      if (address === dst || (dst === GLOBAL_ADDRESS && address !== null)) {
        nodes[index].receiveFrame(frame, sourceName);
      }
    }
  }

  function receiveFrame(frame) {
    if (!isStarted) return;
    try {
      dispatchFrame(frame);
    } catch (error) {
      // One device's unexpected message must not stop the control of the others.
      const message = `Handling PGN ${frame.pgn} from address ${frame.src} threw ${error}`;
      reportProtocolError({
        code: 'messageRejected',
        sourceName: deviceTable.getName(frame.src),
        message,
      });
      onException?.(error);
    }
  }

  function addNode(getName, preferredAddress) {
    const dependencies = { clock, deviceTable, windowSizePolicy, sendFrame, reportProtocolError };
    const node = createControlFunction({ ...dependencies, getName, preferredAddress });
    nodes = [...nodes, node];
    // A global request makes other stacks drop every device that is slow to answer it.
    if (hasClaimedAddress()) node.claimer.claimAddress();
    else if (isStarted) node.claimer.start();
    return node.controlFunction;
  }

  function removeControlFunction({ name }) {
    nodes.find((node) => node.controlFunction.name === name)?.claimer.stop();
    nodes = nodes.filter((node) => node.controlFunction.name !== name);
    deviceTable.removeDevice(name);
  }

  return {
    receiveFrame,
    addControlFunction: ({ name, preferredAddress }) => addNode(() => name, preferredAddress),
    /** Adds a control function of this terminal, whose identity number is known by `start`. */
    addTerminalFunction: ({ functionCode, preferredAddress }) =>
      addNode(() => createTerminalName(functionCode, getIdentityNumber()), preferredAddress),
    removeControlFunction,
    reportProtocolError,
    getAddress: deviceTable.getAddress,
    getName: deviceTable.getName,
    /** Returns the master's NAME (its own for a master), or null outside a working set. */
    getWorkingSetMaster: deviceTable.getWorkingSetMaster,
    listDevices: deviceTable.listDevices,

    /** Calls `listener(frame)` for every frame of `pgn`, also from an unclaimed address. */
    addFrameListener(pgn, listener) {
      frameListeners.set(pgn, [...(frameListeners.get(pgn) ?? []), listener]);
    },

    start() {
      if (isStarted) return;
      isStarted = true;
      nodes.forEach((node) => node.claimer.start());
    },

    stop() {
      isStarted = false;
      nodes.forEach((node) => node.claimer.stop());
      deviceTable.clearAddresses();
    },
  };
}
