import { NULL_OBJECT_ID } from './objectType';

export const PoolErrorCode = Object.freeze({
  TRUNCATED: 'truncated',
  UNKNOWN_TYPE: 'unknownType',
  INVALID_OBJECT: 'invalidObject',
  MISSING_OBJECT: 'missingObject',
  WRONG_TYPE: 'wrongType',
  CYCLE: 'cycle',
  TOO_COMPLEX: 'tooComplex',
  TOO_LARGE: 'tooLarge',
  NO_WORKING_SET: 'noWorkingSet',
});

/** A fault in an object pool, with the ids that the End of Object Pool response reports. */
export class ObjectPoolError extends Error {
  constructor(code, message, { objectId = NULL_OBJECT_ID, parentId = NULL_OBJECT_ID } = {}) {
    super(message);
    this.name = 'ObjectPoolError';
    this.code = code;
    this.objectId = objectId;
    this.parentId = parentId;
  }
}
