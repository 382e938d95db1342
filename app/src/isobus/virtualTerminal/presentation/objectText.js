import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { decodeString } from '../objects/strings';
import { extractDisplayedText } from './textLayout';

const MAX_VISITED_OBJECT_COUNT = 64;
const STRING_TYPES = [ObjectType.OUTPUT_STRING, ObjectType.INPUT_STRING];

/** Returns the text of an Input String or Output String, from its variable if it has one. */
export function readString(getObject, object) {
  const { value } = getObject(object.variableId) ?? object;
  return decodeString(value, getObject(object.fontAttributesId)?.fontType);
}

/** Reduces text to one line without padding. */
export function condenseText(text) {
  return extractDisplayedText(text).replace(/\s+/g, ' ').trim();
}

/** Returns the strings that an object shows, as one line. It names a control for screen readers. */
export function collectText(getObject, objectId) {
  const pendingIds = [objectId];
  const texts = [];
  for (let count = 0; count < MAX_VISITED_OBJECT_COUNT && pendingIds.length > 0; count++) {
    const object = getObject(pendingIds.shift());
    if (!object || object.hidden) continue;
    if (STRING_TYPES.includes(object.type)) texts.push(readString(getObject, object));
    if (object.type === ObjectType.OBJECT_POINTER) pendingIds.unshift(object.value);
    pendingIds.unshift(...object.children.map((child) => child.id));
  }
  return condenseText(texts.join(' '));
}

/** Returns the `{text, graphicId}` that the pool's label list gives an object. */
export function findObjectLabel(pool, objectId) {
  const label = pool
    .listObjects()
    .find((object) => object.type === ObjectType.OBJECT_LABEL_REFERENCE_LIST)
    ?.labels.find((entry) => entry.objectId === objectId);
  const variable = label && pool.getObject(label.stringId);
  return {
    text: variable ? condenseText(decodeString(variable.value, label.fontType)) : '',
    graphicId: label?.graphicId ?? NULL_OBJECT_ID,
  };
}
