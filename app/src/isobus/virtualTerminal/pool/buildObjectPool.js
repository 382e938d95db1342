import { MAX_POOL_BYTES } from '../capabilities';
import { ObjectPoolError, PoolErrorCode } from '../objects/ObjectPoolError';
import { OBJECT_TABLE } from '../objects/objectTable';
import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { parseObjectPoolInSteps } from '../objects/parseObjectPool';
import { createGraphMeasurer } from './objectGraph';

const OBJECTS_PER_STEP = 1024;

function checkReferences(object, objects) {
  for (const { key, referenceTypes } of OBJECT_TABLE[object.type].referenceFields) {
    const objectId = object[key];
    const target = objects.get(objectId);
    if (objectId !== NULL_OBJECT_ID && !referenceTypes.includes(target?.type)) {
      throw new ObjectPoolError(
        target ? PoolErrorCode.WRONG_TYPE : PoolErrorCode.MISSING_OBJECT,
        `${key}=${objectId} of object ${object.id} must name an object of type ${referenceTypes}`,
        { objectId, parentId: object.id },
      );
    }
  }
}

function findWorkingSetId(objects) {
  const [workingSet, duplicate] = [...objects.values()].filter(
    ({ type }) => type === ObjectType.WORKING_SET,
  );
  if (!workingSet)
    throw new ObjectPoolError(PoolErrorCode.NO_WORKING_SET, 'The pool has no working set object');
  if (duplicate) {
    throw new ObjectPoolError(
      PoolErrorCode.INVALID_OBJECT,
      `Objects ${workingSet.id} and ${duplicate.id} are both working sets`,
      { objectId: duplicate.id },
    );
  }
  return workingSet.id;
}

function checkReplacement(object, activeObject) {
  if (activeObject && activeObject.type !== object.type) {
    throw new ObjectPoolError(
      PoolErrorCode.WRONG_TYPE,
      `Object ${object.id} cannot change from type ${activeObject.type} to ${object.type}`,
      { objectId: object.id },
    );
  }
}

/**
 * Parses `bytes`, merges the result with the objects of `activePool` if there is one, and checks
 * the whole. It yields between steps, changes nothing, and returns
 * `{objects, newObjects, workingSetId}` or throws an ObjectPoolError.
 */
export function* buildObjectPoolInSteps(bytes, activePool = null) {
  const newObjects = yield* parseObjectPoolInSteps(bytes);
  const objects = new Map(activePool?.listObjects().map((object) => [object.id, object]));
  for (let index = 0; index < newObjects.length; index++) {
    const object = newObjects[index];
    checkReplacement(object, activePool?.getObject(object.id));
    objects.set(object.id, object);
    if (index % OBJECTS_PER_STEP === 0) yield;
  }

  const workingSetId = findWorkingSetId(objects);
  const measureObject = createGraphMeasurer((id) => objects.get(id));
  let stepObjectCount = 0;
  let payloadByteCount = 0;
  for (const object of objects.values()) {
    checkReferences(object, objects);
    stepObjectCount += measureObject(object.id).drawnCount;
    payloadByteCount += (object.data ?? object.commands ?? object.value)?.length ?? 0;
    if (stepObjectCount >= OBJECTS_PER_STEP) {
      stepObjectCount = 0;
      yield;
    }
  }
  // Run-time updates could otherwise grow a pool without limit.
  if (payloadByteCount > MAX_POOL_BYTES) {
    throw new ObjectPoolError(
      PoolErrorCode.TOO_LARGE,
      `The pool holds ${payloadByteCount} bytes; the maximum is ${MAX_POOL_BYTES}`,
    );
  }
  return { objects, newObjects, workingSetId };
}
