import { AppError } from '../AppError';
import { foldText, isAscii } from '../foldText';

export const MAX_FIELD_NAME_LENGTH = 60;
const SORT_KEY_DIGIT_COUNT = 12;

/** Returns the form of a name that is stored. */
export const normalizeFieldName = (name) => name.normalize('NFC').trim();

/** Returns a key that is equal for names differing only in case, spacing or Unicode form. */
export function getFieldNameKey(name) {
  // Upper case first, so that "ß" and "SS" fold to the same letters.
  const text = isAscii(name) ? name : name.normalize('NFKC').toUpperCase();
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns a key that sorts "Plot 2" before "Plot 10", and "Étang" among the E's. */
export const getFieldSortKey = (name) =>
  foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));

/** Returns the AppError that `name` causes among `otherFields`, or null when it is acceptable. */
export function findFieldNameError(name, otherFields) {
  const { length } = normalizeFieldName(name);
  if (length === 0) return new AppError('fields.nameRequired', 'name is empty');
  if (length > MAX_FIELD_NAME_LENGTH) {
    return new AppError('fields.nameTooLong', `name has length=${length}`, {
      maxLength: MAX_FIELD_NAME_LENGTH,
    });
  }
  const key = getFieldNameKey(name);
  const duplicate = otherFields.find((field) => getFieldNameKey(field.name) === key);
  if (!duplicate) return null;
  return new AppError('fields.nameTaken', `name duplicates fieldId=${duplicate.id}`, {
    name: duplicate.name,
  });
}
