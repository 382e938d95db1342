import { FIELD_LAYOUTS, convertToPolygon } from './farmLayout';

/** The demo fields as `{key, name, boundary}`. */
export const DEMO_FIELDS = FIELD_LAYOUTS.map(({ key, name, rings }) => ({
  key,
  name,
  boundary: convertToPolygon(rings),
}));

/** Returns the demo field with the given key, and throws for an unknown one. */
export function getDemoField(key) {
  const field = DEMO_FIELDS.find((candidate) => candidate.key === key);
  if (!field) throw new RangeError(`No demo field has key "${key}"`);
  return field;
}

/** The field in which the simulated tractor starts. */
export const HOME_FIELD = getDemoField('homeField');

/** The tramline spacing of every demo field, and the width of both demo implements. */
export const TRAMLINE_WIDTH_M = 24;
