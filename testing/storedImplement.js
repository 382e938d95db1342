import { createImplementRepository } from '@drawbar/app/src/storage/implementRepository';

import { createMemoryRecordStore } from './memoryAdapters';

export const STORED_IMPLEMENT_ID = 'A00C84000019353D';

const PROFILE = {
  label: 'Sprayer',
  mounting: 'trailed',
  hitchToAxleM: 4.5,
  isWidthEstimated: false,
  onDelayS: 0.6,
  offDelayS: null,
  booms: [{ label: 'Boom', controlMethod: 'setpointCondensed' }],
  sections: [-4, 0, 4].map((offsetM) => ({ boomIndex: 0, widthM: 4, offsetM, offsetXM: -6 })),
  products: [
    {
      name: 'Herbicide',
      unit: 'l/ha',
      boomIndexes: [0],
      elementNumber: 9,
      setpointDdi: 1,
      actualDdi: 2,
      defaultRate: 150,
      latencyS: null,
      offsetXM: -6,
    },
  ],
};

/** Returns a key-value store that holds a trailed 12 m sprayer with three sections. */
export async function createStoreWithImplement(edits = {}) {
  const recordStore = createMemoryRecordStore();
  await createImplementRepository(recordStore).put({
    id: STORED_IMPLEMENT_ID,
    virtualTerminal: null,
    taskController: {
      clientName: STORED_IMPLEMENT_ID,
      structureLabel: '00'.repeat(7),
      profile: PROFILE,
    },
    edits,
  });
  return recordStore.keyValueStore;
}
