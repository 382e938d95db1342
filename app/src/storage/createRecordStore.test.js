import {
  createMemoryKeyValueStore,
  createMemoryRecordStore,
} from '@drawbar/testing/memoryAdapters';
import { z } from 'zod';
import { createRepository } from './createRepository';

const schema = z.object({ id: z.string(), text: z.string() });
const openNotes = (recordStore) => createRepository({ recordStore, collection: 'notes', schema });
const LONG_TEXT = 'a'.repeat(700_000);

function failWritesAfter(keyValueStore, allowedCount) {
  let writeCount = 0;
  keyValueStore.beforeWrite = () => {
    writeCount += 1;
    if (writeCount > allowedCount) throw new Error('Disk full');
  };
}

async function reopenRecordStore({ keyValueStore }) {
  const recordStore = createMemoryRecordStore({
    keyValueStore: createMemoryKeyValueStore(keyValueStore.entries),
  });
  await recordStore.recover();
  return recordStore;
}

/** Lists the distinct contents found after `change` is interrupted at each of its writes. */
async function listInterruptionOutcomes(initialNote, change) {
  const outcomes = new Set();
  for (let allowedCount = 0, isComplete = false; !isComplete; allowedCount += 1) {
    const recordStore = createMemoryRecordStore();
    await openNotes(recordStore).put(initialNote);
    failWritesAfter(recordStore.keyValueStore, allowedCount);
    await Promise.allSettled([change(recordStore)]);
    isComplete = recordStore.errors.length === 0;
    const notes = await openNotes(await reopenRecordStore(recordStore)).list();
    outcomes.add(
      notes
        .map(({ id, text }) => `${id}=${text[0]}×${text.length}`)
        .sort()
        .join(),
    );
  }
  return [...outcomes];
}

test('a record is stored under one key with its format version', async () => {
  const recordStore = createMemoryRecordStore();
  await openNotes(recordStore).put({ id: '1', text: 'x' });
  expect([...recordStore.keyValueStore.entries]).toEqual([
    ['record/notes/1', '{"formatVersion":1,"value":{"id":"1","text":"x"}}'],
  ]);
});

test.each(['', 'x'])(
  'chunks of a long record are valid UTF-8 under 1 MB (prefix "%s")',
  async (prefix) => {
    const recordStore = createMemoryRecordStore();
    const note = { id: '1', text: prefix + '🚜'.repeat(400_000) };
    await openNotes(recordStore).put(note);
    const { entries } = recordStore.keyValueStore;
    for (const [key, value] of entries) {
      expect(Buffer.byteLength(value)).toBeLessThan(1e6);
      entries.set(key, Buffer.from(value).toString());
    }
    expect(await openNotes(recordStore).get('1')).toEqual(note);
  },
);

test('removing a long record removes its chunks', async () => {
  const recordStore = createMemoryRecordStore();
  await openNotes(recordStore).put({ id: '1', text: LONG_TEXT });
  await openNotes(recordStore).remove('1');
  expect(recordStore.keyValueStore.entries.size).toBe(0);
});

test('an interrupted write of a long record leaves the old or the new record', async () => {
  const outcomes = await listInterruptionOutcomes({ id: '1', text: LONG_TEXT }, (recordStore) =>
    openNotes(recordStore).put({ id: '1', text: 'b'.repeat(600_000) }),
  );
  expect(outcomes).toEqual(['1=a×700000', '1=b×600000']);
});

test('an interrupted transaction is stored whole or not at all', async () => {
  const outcomes = await listInterruptionOutcomes({ id: '1', text: 'a' }, (recordStore) =>
    recordStore.transact(async (transactionStore) => {
      await openNotes(transactionStore).put({ id: '1', text: 'b' });
      await openNotes(transactionStore).put({ id: '2', text: 'c' });
    }),
  );
  expect(outcomes).toEqual(['1=a×1', '1=b×1,2=c×1']);
});

test('a transaction that throws is rolled back at once', async () => {
  const recordStore = createMemoryRecordStore();
  const transaction = recordStore.transact(async (transactionStore) => {
    await openNotes(transactionStore).put({ id: '1', text: 'a' });
    throw new Error('Cancelled');
  });
  await expect(transaction).rejects.toThrow('Cancelled');
  expect(recordStore.keyValueStore.entries.size).toBe(0);
});

test('a failed write is reported and rejected', async () => {
  const recordStore = createMemoryRecordStore();
  failWritesAfter(recordStore.keyValueStore, 0);
  await expect(openNotes(recordStore).put({ id: '1', text: 'a' })).rejects.toMatchObject({
    code: 'common.writeFailed',
  });
  expect(recordStore.errors).toHaveLength(1);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a later format version', '{"formatVersion":2,"value":{"id":"1","text":"x"}}'],
  ['a value outside the schema', '{"formatVersion":1,"value":{"id":"1"}}'],
])('a record with %s', (_, text) => {
  const openStore = () =>
    createMemoryRecordStore({
      keyValueStore: createMemoryKeyValueStore([['record/notes/1', text]]),
    });

  test('is reported and left out of the list', async () => {
    const recordStore = openStore();
    expect(await openNotes(recordStore).list()).toEqual([]);
    expect(recordStore.errors.map(({ code }) => code)).toEqual(['common.recordUnreadable']);
  });

  test('is kept when its id is written again', async () => {
    const recordStore = openStore();
    await openNotes(recordStore).get('1');
    await openNotes(recordStore).put({ id: '1', text: 'new' });
    expect([...recordStore.keyValueStore.entries.values()]).toContain(text);
  });
});

describe('when the rollback at start-up fails', () => {
  async function startOnFullDisk() {
    const { keyValueStore, ...interruptedStore } = createMemoryRecordStore();
    await new Promise((resolve) => {
      interruptedStore.transact(async (transactionStore) => {
        await openNotes(transactionStore).put({ id: 'a', text: 'imported' });
        resolve();
        await new Promise(() => undefined);
      });
    });
    failWritesAfter(keyValueStore, 0);
    const recordStore = createMemoryRecordStore({ keyValueStore });
    await recordStore.recover();
    return recordStore;
  }

  test('the failure is reported and the start continues', async () => {
    const { errors } = await startOnFullDisk();
    expect(errors.map(({ code }) => code)).toEqual(['common.writeFailed']);
  });

  test('a later write survives the next start', async () => {
    const recordStore = await startOnFullDisk();
    failWritesAfter(recordStore.keyValueStore, Infinity);
    await openNotes(recordStore).put({ id: 'a', text: 'edited' });
    expect(await openNotes(await reopenRecordStore(recordStore)).get('a')).toEqual({
      id: 'a',
      text: 'edited',
    });
  });
});
