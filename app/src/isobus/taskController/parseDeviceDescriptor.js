import { AppError } from '../../domain/AppError';
import { encodeHex } from '../network/hex';
import { convertBytesToName } from '../network/isoName';
import { ElementType } from './dataDictionary';

export const NULL_OBJECT_ID = 0xffff;
export const LABEL_BYTE_COUNT = 7;
const NAME_BYTE_COUNT = 8;
const TAG_BYTE_COUNT = 3;
const MAX_EXTENDED_LABEL_BYTE_COUNT = 32;
const EXTENDED_LABEL_VERSION = 4;
const PLAIN_LABEL_VERSION = 3;

/** Returns the error for a faulty descriptor; `details` name the object for the TC's response. */
export function createDescriptorError(code, message, { objectId, parentId } = {}) {
  const details = { objectId: objectId ?? NULL_OBJECT_ID, parentId: parentId ?? NULL_OBJECT_ID };
  return new AppError(`implements.${code}`, message, details);
}

function createReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const textDecoder = new TextDecoder();
  let offset = 0;

  function advanceOffset(byteCount) {
    if (offset + byteCount > bytes.length) {
      throw createDescriptorError('descriptorInvalid', `The DDOP is truncated at offset ${offset}`);
    }
    offset += byteCount;
    return offset - byteCount;
  }
  const readBytes = (byteCount) => bytes.subarray(advanceOffset(byteCount), offset);
  const readUint8 = () => view.getUint8(advanceOffset(1));

  return {
    readBytes,
    readUint8,
    isAtEnd: () => offset === bytes.length,
    readUint16: () => view.getUint16(advanceOffset(2), true),
    readInt32: () => view.getInt32(advanceOffset(4), true),
    readFloat32: () => view.getFloat32(advanceOffset(4), true),
    // Some devices pad their designators with NUL bytes.
    readText: () => textDecoder.decode(readBytes(readUint8())).replaceAll('\0', ''),
  };
}

function readExtendedLabel(reader) {
  const byteCount = reader.readUint8();
  if (byteCount > MAX_EXTENDED_LABEL_BYTE_COUNT) {
    throw createDescriptorError('descriptorInvalid', `The extended label has ${byteCount} bytes`);
  }
  return encodeHex(reader.readBytes(byteCount));
}

/** The fields after each tag and object ID, in wire order. Labels are binary and kept as hex. */
const OBJECT_READERS = {
  DVC: (reader, version) => ({
    designator: reader.readText(),
    softwareVersion: reader.readText(),
    clientName: convertBytesToName(reader.readBytes(NAME_BYTE_COUNT)),
    serialNumber: reader.readText(),
    structureLabel: encodeHex(reader.readBytes(LABEL_BYTE_COUNT)),
    localizationLabel: encodeHex(reader.readBytes(LABEL_BYTE_COUNT)),
    extendedStructureLabel: version >= EXTENDED_LABEL_VERSION ? readExtendedLabel(reader) : '',
  }),
  DET: (reader) => ({
    elementType: reader.readUint8(),
    designator: reader.readText(),
    elementNumber: reader.readUint16(),
    parentId: reader.readUint16(),
    childIds: Array.from({ length: reader.readUint16() }, reader.readUint16),
  }),
  DPD: (reader) => ({
    ddi: reader.readUint16(),
    properties: reader.readUint8(),
    triggerMethods: reader.readUint8(),
    designator: reader.readText(),
    presentationId: reader.readUint16(),
  }),
  DPT: (reader) => ({
    ddi: reader.readUint16(),
    value: reader.readInt32(),
    designator: reader.readText(),
    presentationId: reader.readUint16(),
  }),
  DVP: (reader) => ({
    offset: reader.readInt32(),
    scale: reader.readFloat32(),
    decimalCount: reader.readUint8(),
    unitDesignator: reader.readText(),
  }),
};

function readObjects(bytes, version) {
  const reader = createReader(bytes);
  const objectsById = new Map();
  while (!reader.isAtEnd()) {
    const tagBytes = reader.readBytes(TAG_BYTE_COUNT);
    const tag = String.fromCharCode(...tagBytes);
    const id = reader.readUint16();
    if (!OBJECT_READERS[tag]) {
      const message = `DDOP object ${id} has the unknown tag 0x${encodeHex(tagBytes)}`;
      throw createDescriptorError('descriptorInvalid', message, { objectId: id });
    }
    // A later transfer replaces an object with the same ID.
    objectsById.set(id, { tag, id, ...OBJECT_READERS[tag](reader, version) });
  }
  return Array.from(objectsById.values());
}

function validateElementTree(elements) {
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  const rootedElements = new Set(
    elements.filter(({ elementType }) => elementType === ElementType.DEVICE),
  );
  for (const element of elements) {
    const path = new Set();
    for (let node = element; !rootedElements.has(node); node = elementsById.get(node.parentId)) {
      if (path.has(node) || !elementsById.has(node.parentId)) {
        const message = `DDOP element ${node.id} with parentId ${node.parentId} is not under the root`;
        throw createDescriptorError('descriptorInvalid', message, {
          objectId: node.id,
          parentId: node.parentId,
        });
      }
      path.add(node);
    }
    path.forEach((node) => rootedElements.add(node));
  }
}

function parseLayout(bytes, version) {
  const objects = readObjects(bytes, version);
  const listByTag = (expectedTag) => objects.filter(({ tag }) => tag === expectedTag);
  const devices = listByTag('DVC');
  if (devices.length !== 1) {
    throw createDescriptorError(
      'descriptorInvalid',
      `The DDOP has ${devices.length} device objects`,
    );
  }
  const elements = listByTag('DET');
  validateElementTree(elements);
  return {
    version,
    device: devices[0],
    elements,
    processData: listByTag('DPD'),
    properties: listByTag('DPT'),
    presentations: listByTag('DVP'),
  };
}

/**
 * Parses a device descriptor object pool into `{version, device, elements, processData,
 * properties, presentations}`. `connectionVersion` selects the layout of the device object; the
 * other layout is tried next, since a file has no version and some clients misreport theirs.
 */
export function parseDeviceDescriptor(bytes, connectionVersion = PLAIN_LABEL_VERSION) {
  const [expectedVersion, otherVersion] =
    connectionVersion >= EXTENDED_LABEL_VERSION
      ? [EXTENDED_LABEL_VERSION, PLAIN_LABEL_VERSION]
      : [PLAIN_LABEL_VERSION, EXTENDED_LABEL_VERSION];
  try {
    return parseLayout(bytes, expectedVersion);
  } catch (expectedLayoutError) {
    try {
      return parseLayout(bytes, otherVersion);
    } catch {
      throw expectedLayoutError;
    }
  }
}
