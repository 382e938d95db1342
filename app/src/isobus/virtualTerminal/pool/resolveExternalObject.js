import { convertBytesToName } from '../../network/isoName';
import { toUint32Bytes } from '../messageBytes';
import { ObjectType } from '../objects/objectType';

const ENABLED_OPTION = 1;

/** Returns the NAME that an enabled definition or reference object holds, otherwise null. */
function getEnabledName(object) {
  if (!object || !(object.options & ENABLED_OPTION)) return null;
  return convertBytesToName([object.nameLow, object.nameHigh].flatMap(toUint32Bytes));
}

/** Returns the ids of the objects that `pool` shares with the working set `name`. */
export function listSharedIds(pool, name) {
  return pool
    .listObjects()
    .filter(
      (object) =>
        object.type === ObjectType.EXTERNAL_OBJECT_DEFINITION && getEnabledName(object) === name,
    )
    .flatMap(({ itemIds }) => itemIds);
}

/**
 * Returns `{name, objectId}` for the target of an external object pointer in the pool of `name`,
 * or null unless the owner is connected and has shared that object with `name`.
 */
export function resolveExternalObject(getPool, name, pointer) {
  const ownerName = getEnabledName(getPool(name)?.getObject(pointer.externalReferenceNameId));
  const ownerPool = getPool(ownerName);
  const objectId = pointer.externalObjectId;
  if (!ownerPool?.getObject(objectId)) return null;
  const isShared = listSharedIds(ownerPool, name).includes(objectId);
  return isShared ? { name: ownerName, objectId } : null;
}
