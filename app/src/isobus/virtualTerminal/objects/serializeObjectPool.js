import { ByteWriter } from './ByteWriter';
import { FieldKind } from './fields';
import { OBJECT_TABLE } from './objectTable';
import { runSteps } from './runSteps';

const BYTES_PER_STEP = 4096;

function writeCount(writer, object, countField, listField) {
  const unitCount = listField.valueType.countUnits(object[listField.key] ?? listField.defaultValue);
  if (unitCount > countField.max) {
    throw new RangeError(
      `Object ${object.id} has ${unitCount} ${listField.key}; the maximum is ${countField.max}`,
    );
  }
  countField.valueType.write(writer, unitCount);
}

function writeFields(writer, object, fields) {
  const { fieldsByKey } = OBJECT_TABLE[object.type];
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index];
    if (field.kind === FieldKind.RECORD_LENGTH) {
      const remainder = new ByteWriter();
      writeFields(remainder, object, fields.slice(index + 1));
      field.valueType.write(writer, remainder.length);
    } else if (field.kind === FieldKind.COUNT) {
      writeCount(writer, object, field, fieldsByKey[field.key]);
    } else {
      field.valueType.write(writer, object[field.key] ?? field.defaultValue);
    }
  }
}

/** Serializes like `serializeObjectPool`, yielding between steps so that the caller can pause. */
export function* serializeObjectPoolInSteps(objects) {
  const writer = new ByteWriter();
  let stepEndOffset = BYTES_PER_STEP;
  for (let index = 0; index < objects.length; index++) {
    const object = objects[index];
    writer.writeUint16(object.id);
    writer.writeUint8(object.type);
    writeFields(writer, object, OBJECT_TABLE[object.type].fields);
    if (writer.length >= stepEndOffset) {
      stepEndOffset = writer.length + BYTES_PER_STEP;
      yield;
    }
  }
  return writer.toBytes();
}

/** Returns the standard records of `objects`. Omitted attributes take `createObject`'s defaults. */
export function serializeObjectPool(objects) {
  return runSteps(serializeObjectPoolInSteps(objects));
}
