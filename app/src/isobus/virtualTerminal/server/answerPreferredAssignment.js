import { NO_ERROR, OTHER_ERROR } from '../commands/errorBits';
import { toUint16Bytes } from '../messageBytes';
import { ByteReader } from '../objects/ByteReader';
import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';

const AssignmentError = { INVALID_FUNCTION: 0x02, DUPLICATE_FUNCTION: 0x08 };
/** An input unit's NAME and model identification code. */
const UNIT_HEADER_BYTE_COUNT = 10;

/** Returns the function object ids of the command, or null if it is truncated. */
function readFunctionIds(data) {
  const reader = new ByteReader(data, 1);
  const functionIds = [];
  try {
    for (let unitCount = reader.readUint8(); unitCount > 0; unitCount--) {
      reader.readBytes(UNIT_HEADER_BYTE_COUNT);
      for (let functionCount = reader.readUint8(); functionCount > 0; functionCount--) {
        functionIds.push(reader.readUint16());
        // The input object id has no use while nothing is assigned.
        reader.readUint16();
      }
    }
    return functionIds;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Checks a Preferred Assignment command and returns the response. Nothing is assigned. */
export function answerPreferredAssignment({ pool }, data) {
  const createResponse = (errorBits, faultyId = NULL_OBJECT_ID) => [
    data[0],
    errorBits,
    ...toUint16Bytes(faultyId),
  ];
  const functionIds = readFunctionIds(data);
  if (!functionIds) return createResponse(OTHER_ERROR);
  const seenIds = new Set();
  for (const id of functionIds) {
    if (!pool.getObjectOfType(id, ObjectType.AUXILIARY_FUNCTION_2))
      return createResponse(AssignmentError.INVALID_FUNCTION, id);
    if (seenIds.has(id)) return createResponse(AssignmentError.DUPLICATE_FUNCTION, id);
    seenIds.add(id);
  }
  return createResponse(NO_ERROR);
}
