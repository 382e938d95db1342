import { NOT_AVAILABLE } from '../../network/frameData';
import { MAX_WORKING_SET_COUNT } from '../capabilities';
import { createMacroRunner } from '../commands/createMacroRunner';
import { findDesignatorText } from '../pool/findDesignatorText';

const MAINTENANCE_TIMEOUT_MS = 3000;
const INITIATING_BIT = 0x01;
const OLDEST_VERSION = 2;
const DEFAULT_VOLUME = 1;

/** Keeps the session of each working set, by its master's NAME and in order of arrival. */
export function createWorkingSets(terminal) {
  const { clock } = terminal;
  const sessions = new Map();

  const get = (name) => sessions.get(name);
  const list = () => [...sessions.values()];
  const isConnected = (workingSet) => workingSet !== undefined && workingSet.state !== 'lost';

  function update(workingSet, changes) {
    Object.assign(workingSet, changes);
    terminal.markChanged();
  }

  /** Replaces the volatile pool, and ends everything that refers to the earlier one. */
  function setPool(workingSet, pool, changes) {
    terminal.keys.releaseKeysOf(workingSet);
    terminal.inputs.dropFocusOf(workingSet);
    terminal.maskLock.dropLockOf(workingSet);
    terminal.audio.stopSignalOf(workingSet);
    terminal.alarms.dropAlarmsOf(workingSet);
    terminal.display.invalidate();
    workingSet.pool?.dispose();
    update(workingSet, {
      pool,
      poolRevision: workingSet.poolRevision + 1,
      label: pool ? findDesignatorText(pool) : workingSet.label,
      transfers: [],
      transferByteCount: 0,
      uploadProgress: pool ? 1 : 0,
      error: null,
      ...changes,
    });
  }

  /** Starts the session afresh in `state`; an operation in progress is abandoned. */
  function resetSession(workingSet, state) {
    workingSet.operation = null;
    workingSet.messageQueue?.dropMessages();
    setPool(workingSet, null, { state, announcedByteCount: 0, volume: DEFAULT_VOLUME });
  }

  function createSession(name) {
    if (sessions.size >= MAX_WORKING_SET_COUNT) {
      const lostWorkingSet = list().find((workingSet) => !isConnected(workingSet));
      if (!lostWorkingSet) return undefined;
      sessions.delete(lostWorkingSet.name);
    }
    const workingSet = {
      name,
      label: null,
      pool: null,
      poolRevision: 0,
      poolHash: null,
      messageQueue: null,
      state: 'lost',
    };
    workingSet.macros = createMacroRunner(workingSet, terminal);
    sessions.set(name, workingSet);
    return workingSet;
  }

  function loseSession(workingSet, reason) {
    const hadPool = workingSet.pool !== null;
    resetSession(workingSet, 'lost');
    if (hadPool)
      terminal.onWorkingSetLost({ name: workingSet.name, label: workingSet.label, reason });
  }

  return {
    get,
    list,
    update,
    setPool,
    isConnected,
    deletePool: (workingSet) => setPool(workingSet, null, { state: 'connecting' }),

    /** Handles Working Set Maintenance, and returns whether the sender now has a session. */
    receiveMaintenance(name, data) {
      // A version 2 client sends reserved bytes, so any of its messages may be the first.
      const hasInitiatingBit = data[1] !== NOT_AVAILABLE;
      const isInitiating = (data[1] & INITIATING_BIT) !== 0;
      if (isConnected(get(name)) && hasInitiatingBit && isInitiating)
        loseSession(get(name), 'restart');
      if (!isConnected(get(name))) {
        const workingSet = isInitiating ? (get(name) ?? createSession(name)) : undefined;
        if (!workingSet) return false;
        workingSet.version = data[2] === NOT_AVAILABLE ? OLDEST_VERSION : data[2];
        resetSession(workingSet, 'connecting');
      }
      get(name).lastSeenMs = clock.getMonotonicMs();
      return true;
    },

    expireSilentSessions() {
      const oldestMs = clock.getMonotonicMs() - MAINTENANCE_TIMEOUT_MS;
      for (const workingSet of sessions.values()) {
        if (isConnected(workingSet) && workingSet.lastSeenMs <= oldestMs)
          loseSession(workingSet, 'timeout');
      }
    },

    loseAllSessions() {
      list()
        .filter(isConnected)
        .forEach((workingSet) => loseSession(workingSet, 'linkLost'));
    },

    /** Removes a lost working set from the list. */
    dismiss(name) {
      if (!isConnected(get(name)) && sessions.delete(name)) terminal.display.invalidate();
    },
  };
}
