import { createDeadline } from './createDeadline';
import { encodeInteger } from './frameData';
import { convertNameToBytes, decodeName } from './isoName';
import { DEFAULT_PRIORITY, GLOBAL_ADDRESS, NULL_ADDRESS, Pgn } from './pgn';

const CONTENTION_PERIOD_MS = 250;
const FIRST_DYNAMIC_ADDRESS = 128;
const LAST_DYNAMIC_ADDRESS = 247;

/** Returns the frame that asks `dst` for its address claim. */
export function createClaimRequestFrame(dst) {
  const data = Uint8Array.from(encodeInteger(Pgn.ADDRESS_CLAIM, 3));
  return { pgn: Pgn.REQUEST, src: NULL_ADDRESS, dst, priority: DEFAULT_PRIORITY, data };
}

/** Creates the ISO 11783-5 address claim state machine of one control function. */
export function createAddressClaimer(options) {
  const { clock, getName, preferredAddress, deviceTable, sendFrame } = options;
  const { onClaimed, onReleased, onCannotClaim } = options;
  const deadline = createDeadline(clock, advanceState);
  /** One of idle, requesting, contending, claimed and cannotClaim. */
  let state = 'idle';
  let address = NULL_ADDRESS;

  function sendClaim() {
    if (state === 'idle' || state === 'requesting') return;
    sendFrame({
      pgn: Pgn.ADDRESS_CLAIM,
      src: address,
      dst: GLOBAL_ADDRESS,
      priority: DEFAULT_PRIORITY,
      data: convertNameToBytes(getName()),
    });
  }

  function selectAddress() {
    const name = getName();
    const owner = deviceTable.getName(preferredAddress);
    if (owner === null || owner === name) return preferredAddress;
    if (!decodeName(name).isSelfConfigurable) return name < owner ? preferredAddress : NULL_ADDRESS;
    for (let free = FIRST_DYNAMIC_ADDRESS; free <= LAST_DYNAMIC_ADDRESS; free += 1) {
      if (deviceTable.getName(free) === null) return free;
    }
    return NULL_ADDRESS;
  }

  function claimAddress() {
    address = selectAddress();
    deviceTable.recordClaim(getName(), address, { isLocal: true });
    if (address === NULL_ADDRESS) {
      state = 'cannotClaim';
      deadline.cancel();
      onCannotClaim();
    } else {
      state = 'contending';
      deadline.restart(CONTENTION_PERIOD_MS);
    }
    sendClaim();
  }

  function advanceState() {
    if (state === 'requesting') {
      claimAddress();
    } else {
      state = 'claimed';
      onClaimed(address);
    }
  }

  function releaseAddress() {
    const wasClaimed = state === 'claimed';
    deadline.cancel();
    state = 'idle';
    address = NULL_ADDRESS;
    if (wasClaimed) onReleased();
  }

  return {
    sendClaim,
    stop: releaseAddress,
    getAddress: () => (state === 'claimed' ? address : null),
    /** Returns the address that is claimed or being claimed. */
    getContendedAddress: () => address,
    start() {
      state = 'requesting';
      deadline.restart(CONTENTION_PERIOD_MS);
      sendFrame(createClaimRequestFrame(GLOBAL_ADDRESS));
    },
    /** Claims without a request, on a network whose claims are already known. */
    claimAddress,
    /** Moves to another address after a lower NAME took this one. */
    yieldAddress() {
      releaseAddress();
      claimAddress();
    },
  };
}
