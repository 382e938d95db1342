const OPEN_MARKER_KEY = 'transaction';
const UNDO_PREFIX = 'undo/';
const ABSENT_TEXT = '';

/**
 * Makes a group of writes atomic. Each key's previous text is logged before it changes, and
 * removing the marker commits; while the marker exists, `recover` restores the logged texts.
 */
export function createUndoLog(textStore) {
  const loggedKeys = new Set();
  let isRecoveryPending = false;

  async function recover() {
    isRecoveryPending = true;
    const isUncommitted = (await textStore.readText(OPEN_MARKER_KEY)) !== null;
    for (const undoKey of await textStore.listKeys(UNDO_PREFIX)) {
      if (isUncommitted) {
        const key = undoKey.slice(UNDO_PREFIX.length);
        const text = await textStore.readText(undoKey);
        await (text === ABSENT_TEXT ? textStore.removeText(key) : textStore.writeText(key, text));
      }
      await textStore.removeText(undoKey);
    }
    if (isUncommitted) await textStore.removeText(OPEN_MARKER_KEY);
    loggedKeys.clear();
    isRecoveryPending = false;
  }

  return {
    recover,

    /** Precedes a write outside a transaction, which a later recovery would otherwise revert. */
    async finishPendingRecovery() {
      if (isRecoveryPending) await recover();
    },

    async begin() {
      await recover();
      await textStore.writeText(OPEN_MARKER_KEY, 'open');
    },

    async logPreviousText(key) {
      if (loggedKeys.has(key)) return;
      await textStore.writeText(UNDO_PREFIX + key, (await textStore.readText(key)) ?? ABSENT_TEXT);
      loggedKeys.add(key);
    },

    commit: () => textStore.removeText(OPEN_MARKER_KEY),
  };
}
