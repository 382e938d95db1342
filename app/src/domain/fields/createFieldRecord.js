import { computeAreaHa } from '../geometry/geodesicArea';
import { computeBoundingBox } from '../geometry/polygons';
import { normalizeFieldName } from './fieldNames';

/** Completes a field with the values that derive from its name and boundary. */
export function createFieldRecord(field, timestamp) {
  return {
    createdAt: timestamp,
    ...field,
    name: normalizeFieldName(field.name),
    areaHa: computeAreaHa(field.boundary),
    bbox: computeBoundingBox(field.boundary),
    updatedAt: timestamp,
  };
}
