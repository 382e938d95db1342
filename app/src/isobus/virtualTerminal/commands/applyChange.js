import { OBJECT_TABLE } from '../objects/objectTable';
import { NULL_OBJECT_ID } from '../objects/objectType';
import { canShowChild } from '../pool/objectGraph';
import { NO_ERROR } from './errorBits';

/** Changes an object, runs its macros for `macroEvent`, and returns NO_ERROR. */
export function applyChange(workingSet, object, changes, macroEvent) {
  workingSet.pool.updateObject(object.id, changes);
  workingSet.macros.runEvent(object.id, macroEvent);
  return NO_ERROR;
}

/** Returns whether the object table allows `value` for the attribute `key` of `object`. */
export function isValidValue(pool, object, key, value) {
  const field = OBJECT_TABLE[object.type].fieldsByKey[key];
  if (field.isDrawn)
    return value === object[key] || canShowChild(pool, { ...object, [key]: value }, value);
  if (field.referenceTypes) {
    return value === NULL_OBJECT_ID || field.referenceTypes.includes(pool.getObject(value)?.type);
  }
  return Math.abs(value) <= field.max;
}

/** Returns whether objects of this type have the attribute `key`. */
export function hasAttribute(object, key) {
  return object !== undefined && key in OBJECT_TABLE[object.type].fieldsByKey;
}

/** Returns a copy of `items` with another item at `index`. */
export function replaceItem(items, index, newItem) {
  return items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
}
