import { ObjectType } from '../objects/objectType';
import { decodeString } from '../objects/strings';
import { listDrawnIds } from './objectGraph';

/** Returns the first text in the working set's designator, or null if it is only a picture. */
export function findDesignatorText(pool) {
  const visitedIds = new Set([pool.workingSetId]);
  for (const id of visitedIds) {
    const object = pool.getObject(id);
    if (object.type === ObjectType.OUTPUT_STRING) {
      const { value } = pool.getObject(object.variableId) ?? object;
      const fontType = pool.getObject(object.fontAttributesId)?.fontType;
      const text = decodeString(value, fontType).replace(/\s+/g, ' ').trim();
      if (text) return text;
    }
    listDrawnIds(object).forEach((childId) => visitedIds.add(childId));
  }
  return null;
}
