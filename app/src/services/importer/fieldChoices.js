import {
  MAX_FIELD_NAME_LENGTH,
  getFieldNameKey,
  normalizeFieldName,
} from '../../domain/fields/fieldNames';

// A choice says what becomes of an imported field:
//   {action: 'create', name}       a new field
//   {action: 'merge', fieldId}     its lines, tasks and prescriptions go to an existing field
//   {action: 'replace', fieldId}   the same, and its boundary replaces the existing one
//   {action: 'skip'}

const MIN_OVERLAP_FRACTION = 0.25;

const computeBoxArea = ([west, south, east, north]) =>
  Math.max(0, east - west) * Math.max(0, north - south);

/** Intersection over union of two bounding boxes. */
function computeOverlap(first, second) {
  const sharedArea = computeBoxArea([
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]);
  return sharedArea / (computeBoxArea(first) + computeBoxArea(second) - sharedArea);
}

/** Returns the one of `fields` whose `bbox` matches `bbox` best, or null when none comes close. */
export function findOverlappingField(fields, bbox) {
  let bestField = null;
  let bestOverlap = MIN_OVERLAP_FRACTION;
  for (const field of fields) {
    const overlap = field.bbox && bbox ? computeOverlap(field.bbox, bbox) : 0;
    if (overlap > bestOverlap) [bestField, bestOverlap] = [field, overlap];
  }
  return bestField;
}

/** Returns the names that the draft's new fields take, as `[{name}]`. */
export function listNewNames(draftFields) {
  return draftFields.filter(({ choice }) => choice.action === 'create').map(({ choice }) => choice);
}

/** Returns `claimName(name)`, which numbers a name until it differs from all before it. */
export function createNameAllocator(namedFields) {
  const takenKeys = new Set(namedFields.map(({ name }) => getFieldNameKey(name)));
  const nextNumbers = new Map();
  return function claimName(name) {
    for (let number = nextNumbers.get(name) ?? 1; ; number++) {
      const suffix = number === 1 ? '' : ` (${number})`;
      const stem = normalizeFieldName(name).slice(0, MAX_FIELD_NAME_LENGTH - suffix.length);
      // The cut may fall inside a surrogate pair.
      const candidate = stem.replace(/[\uD800-\uDBFF]$/, '').trim() + suffix;
      if (takenKeys.has(getFieldNameKey(candidate))) continue;
      takenKeys.add(getFieldNameKey(candidate));
      nextNumbers.set(name, number + 1);
      return candidate;
    }
  };
}

function findMergeTarget(field, sameNameField, { existingFields, preferredField }) {
  const hasOwnBoundary = field.boundary && !field.isOutline;
  if (hasOwnBoundary)
    return findOverlappingField([sameNameField, preferredField].filter(Boolean), field.bbox);
  if (field.layerKey) return null;
  if (!field.boundary) return sameNameField;
  return preferredField ?? findOverlappingField(existingFields, field.bbox);
}

/**
 * Gives each of `newFields` its default `choice`, and as `sameNameFieldId` the existing field whose name
 * it has. A field that is already there, by name and position, is added to rather than duplicated.
 */
export async function chooseFieldActions(newFields, otherDraftFields, context) {
  const existingByName = new Map(
    context.existingFields.map((field) => [getFieldNameKey(field.name), field]),
  );
  const claimName = createNameAllocator([
    ...context.existingFields,
    ...listNewNames(otherDraftFields),
  ]);
  const chosenFields = [];
  for (const field of newFields) {
    const sameNameField = existingByName.get(getFieldNameKey(field.name)) ?? null;
    const target = findMergeTarget(field, sameNameField, context);
    let choice = { action: 'skip' };
    if (target) choice = { action: 'merge', fieldId: target.id };
    else if (field.boundary) choice = { action: 'create', name: claimName(field.name) };
    chosenFields.push({ ...field, sameNameFieldId: sameNameField?.id ?? null, choice });
    if (context.slicer.isDue()) await context.slicer.yieldIfDue();
  }
  return chosenFields;
}
