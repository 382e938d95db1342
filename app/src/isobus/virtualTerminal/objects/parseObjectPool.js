import { ByteReader } from './ByteReader';
import { FieldKind } from './fields';
import { ObjectPoolError, PoolErrorCode } from './ObjectPoolError';
import { ISO_DESIGNER_OBJECT_TABLE, OBJECT_TABLE } from './objectTable';
import { NULL_OBJECT_ID } from './objectType';
import { runSteps } from './runSteps';
import { EMPTY_LIST } from './valueTypes';

const BYTES_PER_STEP = 4096;
const { VALUE, COUNT, LIST } = FieldKind;

function readFields(reader, fields, object) {
  let recordEndOffset = -1;
  for (let index = 0; index < fields.length; index++) {
    const { kind, key, valueType } = fields[index];
    if (kind === VALUE || kind === COUNT) {
      // A count occupies its list's key until the list replaces it.
      object[key] = valueType.read(reader);
    } else if (kind === LIST) {
      object[key] = valueType.read(reader, object[key]);
    } else {
      recordEndOffset = valueType.read(reader) + reader.offset;
    }
  }
  if (recordEndOffset >= 0) reader.readBytes(recordEndOffset - reader.offset);
}

function readObject(reader, table) {
  const object = { id: NULL_OBJECT_ID, type: 0, children: EMPTY_LIST, macros: EMPTY_LIST };
  try {
    object.id = reader.readUint16();
    object.type = reader.readUint8();
    const definition = table[object.type];
    if (!definition) {
      throw new ObjectPoolError(
        PoolErrorCode.UNKNOWN_TYPE,
        `Object ${object.id} has unknown type ${object.type}`,
        { objectId: object.id },
      );
    }
    readFields(reader, definition.fields, object);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ObjectPoolError(
      PoolErrorCode.TRUNCATED,
      `Object ${object.id} is truncated: the pool ends after ${reader.bytes.length} bytes`,
      { objectId: object.id },
    );
  }
  if (object.id === NULL_OBJECT_ID) {
    throw new ObjectPoolError(
      PoolErrorCode.INVALID_OBJECT,
      `An object of type ${object.type} has the null id ${NULL_OBJECT_ID}`,
    );
  }
  return object;
}

function* readObjects(bytes, table) {
  const reader = new ByteReader(bytes);
  const objects = [];
  let stepEndOffset = BYTES_PER_STEP;
  while (reader.offset < bytes.length) {
    objects.push(readObject(reader, table));
    if (reader.offset >= stepEndOffset) {
      stepEndOffset = reader.offset + BYTES_PER_STEP;
      yield;
    }
  }
  return objects;
}

/** Parses like `parseObjectPool`, yielding between steps so that the caller can pause. */
export function* parseObjectPoolInSteps(bytes) {
  try {
    return yield* readObjects(bytes, OBJECT_TABLE);
  } catch (standardError) {
    // Records carry no length, so only a failed parse reveals the ISO-Designer layouts.
    try {
      return yield* readObjects(bytes, ISO_DESIGNER_OBJECT_TABLE);
    } catch {
      throw standardError;
    }
  }
}

/**
 * Returns the objects of a pool in file order, or throws an ObjectPoolError. Picture data and
 * strings are views of `bytes`. References are not resolved.
 */
export function parseObjectPool(bytes) {
  return runSteps(parseObjectPoolInSteps(bytes));
}
