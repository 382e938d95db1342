import { getTimestamp } from '../../domain/time/getTimestamp';
import { createDeviceDescriptorRepository } from '../../storage/deviceDescriptorRepository';

const MAX_DESCRIPTORS_PER_CLIENT = 4;

/**
 * Holds the stored descriptors in memory, so that the TC answers without waiting for storage. The
 * record store reports a failed write; the client then uploads again after the next restart.
 */
export function createDescriptorStore({ clock, recordStore }) {
  const repository = createDeviceDescriptorRepository(recordStore);
  /** The latest first. */
  let descriptors = [];

  const listDescriptors = (name) => descriptors.filter(({ clientName }) => clientName === name);

  /** Finds a client's descriptor by structure label, or its latest one when the label is null. */
  function findDescriptor(clientName, structureLabel) {
    const isMatch = (descriptor) =>
      structureLabel === null || descriptor.structureLabel === structureLabel;
    return listDescriptors(clientName).find(isMatch) ?? null;
  }

  function removeDescriptor({ clientName, structureLabel }) {
    const removed = findDescriptor(clientName, structureLabel);
    descriptors = descriptors.filter((descriptor) => descriptor !== removed);
    Promise.allSettled([repository.remove({ clientName, structureLabel })]);
  }

  function saveDescriptor(fields) {
    const saved = { ...fields, storedAt: getTimestamp(clock) };
    const replaced = findDescriptor(saved.clientName, saved.structureLabel);
    descriptors = [saved, ...descriptors.filter((descriptor) => descriptor !== replaced)];
    Promise.allSettled([repository.put(saved)]);
    listDescriptors(saved.clientName).slice(MAX_DESCRIPTORS_PER_CLIENT).forEach(removeDescriptor);
  }

  return {
    findDescriptor,
    saveDescriptor,
    removeDescriptor,
    removeClientDescriptors: (clientName) => listDescriptors(clientName).forEach(removeDescriptor),
    async load() {
      descriptors = await repository.list();
      descriptors.sort((first, second) => Date.parse(second.storedAt) - Date.parse(first.storedAt));
    },
  };
}
