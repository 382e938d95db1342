/**
 * Creates the repository of one collection. Records carry their own `id` and are validated against
 * the zod `schema` when written and when read. An id may contain `/`, so that `idPrefix` selects
 * the parts of one parent record.
 */
export function createRepository({ recordStore, collection, schema }) {
  const listIds = (idPrefix = '') => recordStore.listIds(collection, idPrefix);
  const getMany = (ids) => recordStore.readRecords(collection, ids, schema);
  const remove = (id) => recordStore.removeRecord(collection, id);

  return {
    getMany,
    listIds,
    remove,
    list: async (idPrefix) => getMany(await listIds(idPrefix)),
    get: (id) => recordStore.readRecord(collection, id, schema),
    put: async (record) => recordStore.writeRecord(collection, record.id, schema.parse(record)),

    async removeByPrefix(idPrefix) {
      for (const id of await listIds(idPrefix)) await remove(id);
    },
  };
}
