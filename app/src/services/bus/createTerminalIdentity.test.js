import { createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { createTerminalIdentity } from './createTerminalIdentity';

async function loadIdentityNumber(randomId, keyValueStore) {
  const clock = createSimulatedClock();
  const recordStore = createMemoryRecordStore({ keyValueStore, clock });
  const identity = createTerminalIdentity({ recordStore, createId: () => randomId });
  await identity.load();
  const identityNumber = identity.getIdentityNumber();
  await clock.advanceAsync(100);
  return { identityNumber, keyValueStore: recordStore.keyValueStore };
}

test('two installations have different identity numbers', async () => {
  const first = await loadIdentityNumber('first');
  const second = await loadIdentityNumber('second');
  expect(second.identityNumber).not.toBe(first.identityNumber);
});

test('the identity number survives a restart', async () => {
  const first = await loadIdentityNumber('first');
  const restarted = await loadIdentityNumber('second', first.keyValueStore);
  expect(restarted.identityNumber).toBe(first.identityNumber);
});
