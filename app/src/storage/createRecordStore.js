import { AppError } from '../domain/AppError';
import { createSerialQueue } from '../domain/time/createSerialQueue';
import { createChunkedTextStore } from './createChunkedTextStore';
import { createUndoLog } from './createUndoLog';

const STORAGE_FORMAT_VERSION = 1;

const RECORD_PREFIX = 'record/';
const UNREADABLE_PREFIX = 'unreadable/';

const getRecordKey = (collection, id) => `${RECORD_PREFIX}${collection}/${id}`;

function decodeRecord(text, schema) {
  const { formatVersion, value } = JSON.parse(text);
  if (formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(`Unsupported formatVersion=${formatVersion}`);
  }
  return schema.parse(value);
}

/**
 * Stores versioned JSON records by collection and id (docs/storage.md). `onError` receives an
 * AppError for each unreadable record and each failed write; a failed write also rejects.
 */
export function createRecordStore({ keyValueStore, clock, onError }) {
  const textStore = createChunkedTextStore(keyValueStore);
  const undoLog = createUndoLog(textStore);
  const enqueueAccess = createSerialQueue();
  const enqueueTransaction = createSerialQueue();
  const unreadableKeys = new Set();

  function decodeOrReport(key, text, schema) {
    if (text === null) return null;
    try {
      return decodeRecord(text, schema);
    } catch (error) {
      if (!unreadableKeys.has(key)) {
        unreadableKeys.add(key);
        onError(
          new AppError('common.recordUnreadable', `Cannot read key=${key}: ${error.message}`),
        );
      }
      return null;
    }
  }

  async function preserveIfUnreadable(key) {
    if (!unreadableKeys.has(key)) return;
    const text = await textStore.readText(key);
    await textStore.writeText(`${UNREADABLE_PREFIX}${clock.getEpochMs()}/${key}`, text);
    unreadableKeys.delete(key);
  }

  async function runWrite(description, operation) {
    try {
      await enqueueAccess(operation);
    } catch (cause) {
      const error = new AppError('common.writeFailed', `Cannot ${description}: ${cause.message}`);
      onError(error);
      throw error;
    }
  }

  const listKeys = (collection, idPrefix) => textStore.listKeys(getRecordKey(collection, idPrefix));

  function createRecordAccess(beforeChange) {
    const changeKey = (key, applyChange) =>
      runWrite(`write key=${key}`, async () => {
        await preserveIfUnreadable(key);
        await beforeChange(key);
        await applyChange();
      });

    return {
      async readRecord(collection, id, schema) {
        const key = getRecordKey(collection, id);
        return decodeOrReport(key, await enqueueAccess(() => textStore.readText(key)), schema);
      },

      async readRecords(collection, ids, schema) {
        const keys = ids.map((id) => getRecordKey(collection, id));
        const entries = await enqueueAccess(() => textStore.readTexts(keys));
        return entries
          .map(([key, text]) => decodeOrReport(key, text, schema))
          .filter((record) => record !== null);
      },

      async listIds(collection, idPrefix) {
        const keys = await enqueueAccess(() => listKeys(collection, idPrefix));
        return keys.map((key) => key.slice(getRecordKey(collection, '').length));
      },

      writeRecord(collection, id, value) {
        const key = getRecordKey(collection, id);
        const text = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
        return changeKey(key, () => textStore.writeText(key, text));
      },

      removeRecord(collection, id) {
        const key = getRecordKey(collection, id);
        return changeKey(key, () => textStore.removeText(key));
      },
    };
  }

  // A failure is reported through onError, and the next write repeats the recovery.
  const recover = () => Promise.allSettled([runWrite('recover the undo log', undoLog.recover)]);

  return {
    ...createRecordAccess(undoLog.finishPendingRecovery),

    /** Rolls back a transaction that the previous process left open. Call before any read. */
    recover,

    /**
     * Runs `operation(transactionStore)`. Writes made through repositories that are built on
     * `transactionStore` are stored all together or, after an error or a crash, not at all.
     */
    transact: (operation) =>
      enqueueTransaction(async () => {
        await runWrite('begin a transaction', undoLog.begin);
        try {
          const result = await operation(createRecordAccess(undoLog.logPreviousText));
          await runWrite('commit a transaction', undoLog.commit);
          return result;
        } finally {
          await recover();
        }
      }),
  };
}
