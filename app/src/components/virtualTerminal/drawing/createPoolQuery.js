/**
 * Returns `{getResult, subscribe}` for a value that `compute(getObject)` derives from several
 * objects. It is computed again only when one of the objects that it read has been replaced.
 */
export function createPoolQuery(pool, compute) {
  let objectsById = null;
  let result;

  function readObject(id) {
    const object = pool?.getObject(id);
    objectsById.set(id, object);
    return object;
  }

  function getResult() {
    const isCurrent =
      objectsById &&
      Array.from(objectsById).every(([id, object]) => pool?.getObject(id) === object);
    if (!isCurrent) {
      objectsById = new Map();
      result = compute(readObject);
    }
    return result;
  }

  function subscribe(listener) {
    const unsubscribersById = new Map();
    function subscribeToNewIds() {
      getResult();
      for (const id of objectsById.keys()) {
        if (pool && !unsubscribersById.has(id)) {
          unsubscribersById.set(id, pool.subscribe(id, handleChange));
        }
      }
    }
    function handleChange() {
      subscribeToNewIds();
      listener();
    }
    subscribeToNewIds();
    return () => unsubscribersById.forEach((unsubscribe) => unsubscribe());
  }

  return { getResult, subscribe };
}
