import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { createRateLookup } from '../../domain/rateControl/createRateLookup';
import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { createPrescriptionRepository } from '../../storage/prescriptionRepository';

/** Rate maps load while sections are being switched, so their slices are short. */
const SLICE_MS = 8;
/** The control loop and the map ask for the same few maps when a task starts. */
const CACHED_RATE_MAP_COUNT = 4;

/** Keeps the summaries of all prescriptions and loads a rate map when it is needed. */
export function createPrescriptionService({ recordStore, clock, createId, fields }) {
  const repository = createPrescriptionRepository(recordStore);
  const store = createStore(() => ({ prescriptions: [] }));
  const rateMapPromises = new Map();
  const deleteGuards = [];

  const createSlicer = () => createTimeSlicer(clock, { sliceMs: SLICE_MS });
  const listPrescriptions = () => store.getState().prescriptions;
  const getPrescription = (id) => listPrescriptions().find((summary) => summary.id === id) ?? null;

  async function loadRateMap(id) {
    const summary = getPrescription(id);
    if (!summary) throw new AppError('import.prescriptionDeleted', `No prescription has id=${id}`);
    if (!rateMapPromises.has(id)) {
      rateMapPromises.set(id, repository.readRateMap(summary, createSlicer()));
      const [oldestId] = rateMapPromises.keys();
      if (rateMapPromises.size > CACHED_RATE_MAP_COUNT) rateMapPromises.delete(oldestId);
    }
    try {
      return await rateMapPromises.get(id);
    } catch (error) {
      rateMapPromises.delete(id);
      throw error;
    }
  }

  async function removePrescription(id) {
    await repository.remove(id);
    rateMapPromises.delete(id);
    store.setState({ prescriptions: listPrescriptions().filter((summary) => summary.id !== id) });
  }

  fields.onFieldDeleted(async (fieldId) => {
    for (const summary of listPrescriptions()) {
      if (summary.fieldId === fieldId) await removePrescription(summary.id);
    }
  });

  return {
    store,
    getPrescription,
    loadRateMap,

    async load() {
      const prescriptions = await repository.list();
      prescriptions.sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      );
      store.setState({ prescriptions });
    },

    /** Takes `{fieldId, name, productName?, productUnit, source, defaultRate?, rateMap}`. */
    async createPrescription(prescription) {
      const record = { ...prescription, id: createId(), createdAt: getTimestamp(clock) };
      const summary = await repository.add(record, createSlicer());
      store.setState({ prescriptions: [...listPrescriptions(), summary] });
      return summary;
    },

    async deletePrescription(id) {
      deleteGuards.forEach((guard) => guard(id));
      await removePrescription(id);
    },

    /** Registers `guard(prescriptionId)`, which throws an AppError to refuse a deletion. */
    addDeleteGuard: (guard) => deleteGuards.push(guard),

    /** Resolves to `{getRate(lat, lon)}`, which returns null outside every zone. */
    loadRateLookup: async (id) => createRateLookup(await loadRateMap(id), createSlicer()),
  };
}
