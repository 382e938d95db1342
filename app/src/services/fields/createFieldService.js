import { createStore } from 'zustand/vanilla';
import { createFieldRecord } from '../../domain/fields/createFieldRecord';
import { findFieldNameError, getFieldSortKey } from '../../domain/fields/fieldNames';
import { findBoundaryError } from '../../domain/fields/findBoundaryError';
import { containsPosition, isInBoundingBox } from '../../domain/geometry/polygons';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { createFieldRepository } from '../../storage/fieldRepository';

// On Android, Intl.Collator calls into Java for every comparison.
const sortByName = (fields) =>
  fields
    .map((field) => ({ field, key: getFieldSortKey(field.name) }))
    .sort((first, second) => (first.key > second.key) - (first.key < second.key))
    .map(({ field }) => field);

/** Keeps the farm's fields, sorted by name. */
export function createFieldService({ recordStore, clock, createId }) {
  const repository = createFieldRepository(recordStore);
  const store = createStore(() => ({ fields: [] }));
  const enqueue = createSerialQueue();
  const deleteGuards = [];
  const deleteHandlers = [];

  const getField = (id) => store.getState().fields.find((field) => field.id === id) ?? null;
  const listOtherFields = (id) => store.getState().fields.filter((field) => field.id !== id);

  async function saveField(previous, changes) {
    const otherFields = listOtherFields(previous.id);
    const error =
      findFieldNameError(changes.name ?? previous.name, otherFields) ??
      (changes.boundary && findBoundaryError(changes.boundary));
    if (error) throw error;
    const field = createFieldRecord({ ...previous, ...changes }, getTimestamp(clock));
    await repository.put(field);
    store.setState({ fields: sortByName([...otherFields, field]) });
    return field;
  }

  return {
    store,
    getField,

    load: async () => store.setState({ fields: sortByName(await repository.list()) }),

    createField: ({ name, boundary }) =>
      enqueue(() => saveField({ id: createId() }, { name, boundary })),

    /** `changes` holds a new `name`, a new `boundary` or both. */
    updateField: (id, changes) => enqueue(() => saveField(getField(id), changes)),

    deleteField: (id) =>
      enqueue(async () => {
        deleteGuards.forEach((guard) => guard(id));
        // Dependants go first, so that an interruption leaves no record without its field.
        for (const handler of deleteHandlers) await handler(id);
        await repository.remove(id);
        store.setState({ fields: listOtherFields(id) });
      }),

    /** Registers `guard(fieldId)`, which throws an AppError to refuse a deletion. */
    addDeleteGuard: (guard) => deleteGuards.push(guard),

    /** Registers `async handler(fieldId)`, which removes the records that belong to the field. */
    onFieldDeleted: (handler) => deleteHandlers.unshift(handler),

    /** Returns the field around `position`, or null. */
    findFieldAt: (position) =>
      store
        .getState()
        .fields.find(
          (field) =>
            isInBoundingBox(field.bbox, position) && containsPosition(field.boundary, position),
        ) ?? null,
  };
}
