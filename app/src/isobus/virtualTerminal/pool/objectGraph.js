import { MAX_DRAWN_OBJECT_COUNT, MAX_NESTING_DEPTH } from '../capabilities';
import { ObjectPoolError, PoolErrorCode } from '../objects/ObjectPoolError';
import { OBJECT_TABLE } from '../objects/objectTable';
import { NULL_OBJECT_ID } from '../objects/objectType';

const LEAF_SIZE = { depth: 1, drawnCount: 1 };
const IN_PROGRESS = {};

/** Returns the ids of the objects that can be drawn directly inside `object`. */
export function listDrawnIds(object) {
  const ids = [];
  for (const { key } of OBJECT_TABLE[object.type].drawnFields) {
    const entries = typeof object[key] === 'number' ? [object[key]] : object[key];
    for (let index = 0; index < entries.length; index++) {
      const id = key === 'children' ? entries[index].id : entries[index];
      if (id !== NULL_OBJECT_ID) ids.push(id);
    }
  }
  return ids;
}

/**
 * Returns `measureObject(id)`, which gives the nesting depth and the number of drawn objects from
 * `id` down. It throws an ObjectPoolError for a missing child, a cycle or an exceeded limit.
 */
export function createGraphMeasurer(getObject) {
  const sizesById = new Map();
  let visitCount = 0;

  function createError(code, reason, objectId, parentId) {
    return new ObjectPoolError(code, `Object ${objectId} in object ${parentId} ${reason}`, {
      objectId,
      parentId,
    });
  }

  function measureSubtree(id, parentId, level) {
    // The limit is checked on the way down too, so that one call never walks a whole large pool.
    if (++visitCount > MAX_DRAWN_OBJECT_COUNT) {
      const reason = `exceeds ${MAX_DRAWN_OBJECT_COUNT} drawn objects`;
      throw createError(PoolErrorCode.TOO_COMPLEX, reason, id, parentId);
    }
    const knownSize = sizesById.get(id);
    if (knownSize === IN_PROGRESS)
      throw createError(PoolErrorCode.CYCLE, 'contains itself', id, parentId);
    if (knownSize) return knownSize;
    const object = getObject(id);
    if (!object) throw createError(PoolErrorCode.MISSING_OBJECT, 'is missing', id, parentId);
    if (OBJECT_TABLE[object.type].drawnFields.length === 0) return LEAF_SIZE;
    if (level > MAX_NESTING_DEPTH)
      throw createError(
        PoolErrorCode.TOO_COMPLEX,
        `is below level ${MAX_NESTING_DEPTH}`,
        id,
        parentId,
      );

    sizesById.set(id, IN_PROGRESS);
    const size = { ...LEAF_SIZE };
    for (const childId of listDrawnIds(object)) {
      const childSize = measureSubtree(childId, id, level + 1);
      size.depth = Math.max(size.depth, childSize.depth + 1);
      size.drawnCount += childSize.drawnCount;
    }
    if (size.depth > MAX_NESTING_DEPTH || size.drawnCount > MAX_DRAWN_OBJECT_COUNT) {
      throw createError(
        PoolErrorCode.TOO_COMPLEX,
        `draws ${size.drawnCount} objects on ${size.depth} levels`,
        id,
        parentId,
      );
    }
    sizesById.set(id, size);
    return size;
  }

  return function measureObject(id) {
    visitCount = 0;
    return measureSubtree(id, NULL_OBJECT_ID, 1);
  };
}

/** Returns whether all of `rootIds` can be drawn: complete, acyclic and within the limits. */
export function canDrawObjects(getObject, rootIds) {
  const measureObject = createGraphMeasurer(getObject);
  try {
    rootIds.forEach((id) => id === NULL_OBJECT_ID || measureObject(id));
    return true;
  } catch (error) {
    if (error instanceof ObjectPoolError) return false;
    throw error;
  }
}

/**
 * Returns whether `changedObject` can be drawn once it shows `newChildId`. A new cycle has to pass
 * through it, so the rest of the mask is not walked: implements switch pointers all the time.
 */
export function canShowChild(pool, changedObject, newChildId) {
  if (newChildId === NULL_OBJECT_ID) return true;
  const child = pool.getObject(newChildId);
  if (!child) return false;
  if (OBJECT_TABLE[child.type].drawnFields.length === 0) return true;
  const getObject = (id) => (id === changedObject.id ? changedObject : pool.getObject(id));
  return canDrawObjects(getObject, [changedObject.id]);
}

/** Returns whether `objectId` is inside one of `rootIds` and not in a hidden container. */
export function isObjectVisible(pool, rootIds, objectId) {
  const visitedIds = new Set(rootIds);
  for (const id of visitedIds) {
    if (id === objectId) return true;
    const object = pool.getObject(id);
    if (object && !object.hidden)
      listDrawnIds(object).forEach((childId) => visitedIds.add(childId));
  }
  return false;
}

/** Returns whether `objectId` is visible on the active mask or its soft key mask. */
export function isObjectOnActiveMask(pool, objectId) {
  return isObjectVisible(pool, [pool.getActiveMaskId(), pool.getSoftKeyMaskId()], objectId);
}
