import { AppError } from '../AppError';

export const MAX_FIELD_NAME_LENGTH = 60;

/** Returns the form of a name that is stored. */
export const normalizeFieldName = (name) => name.normalize('NFC').trim();

/** Returns a key that is equal for names differing only in case, spacing or Unicode form. */
export const getFieldNameKey = (name) =>
  // Upper case first, so that "ß" and "SS" fold to the same letters.
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();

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
