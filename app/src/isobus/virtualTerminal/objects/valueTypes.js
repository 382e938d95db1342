import { NULL_OBJECT_ID } from './objectType';

// A value type reads and writes one value. A list type reads and writes `count` units.

export const EMPTY_LIST = Object.freeze([]);
const EMPTY_BYTES = new Uint8Array(0);
const EXTENDED_MACRO_MARKER = 0xff;
const MAX_SHORT_MACRO_ID = 0xff;

export const UINT8 = {
  max: 0xff,
  read: (reader) => reader.readUint8(),
  write: (writer, value) => writer.writeUint8(value),
};
export const UINT16 = {
  max: 0xffff,
  read: (reader) => reader.readUint16(),
  write: (writer, value) => writer.writeUint16(value),
};
export const UINT32 = {
  max: 0xffffffff,
  read: (reader) => reader.readUint32(),
  write: (writer, value) => writer.writeUint32(value),
};
export const INT16 = { ...UINT16, read: (reader) => reader.readInt16() };
export const INT32 = { ...UINT32, read: (reader) => reader.readInt32() };
export const FLOAT32 = {
  max: Number.MAX_VALUE,
  read: (reader) => reader.readFloat32(),
  write: (writer, value) => writer.writeFloat32(value),
};
export const OBJECT_ID = { ...UINT16, defaultValue: NULL_OBJECT_ID };

const TWO_LETTER_CODE = {
  read: (reader) => String.fromCharCode(reader.readUint8(), reader.readUint8()),
  write: (writer, code) => writer.writeBytes([code.charCodeAt(0), code.charCodeAt(1)]),
};

function createRecordType(valueTypesByKey) {
  const keys = Object.keys(valueTypesByKey);
  return {
    read(reader) {
      const record = {};
      for (let index = 0; index < keys.length; index++) {
        record[keys[index]] = valueTypesByKey[keys[index]].read(reader);
      }
      return record;
    },
    write: (writer, record) =>
      keys.forEach((key) => valueTypesByKey[key].write(writer, record[key])),
  };
}

function createListType(itemType) {
  return {
    defaultValue: EMPTY_LIST,
    countUnits: (items) => items.length,
    read(reader, count) {
      if (count === 0) return EMPTY_LIST;
      const items = [];
      while (items.length < count) items.push(itemType.read(reader));
      return items;
    },
    write: (writer, items) => items.forEach((item) => itemType.write(writer, item)),
  };
}

/** A list that directly follows its own 8-bit count. */
function createCountedListType(itemType) {
  const listType = createListType(itemType);
  return {
    defaultValue: EMPTY_LIST,
    read: (reader) => listType.read(reader, reader.readUint8()),
    write(writer, items) {
      writer.writeUint8(items.length);
      listType.write(writer, items);
    },
  };
}

export const BYTES = {
  defaultValue: EMPTY_BYTES,
  countUnits: (bytes) => bytes.length,
  read: (reader, count) => reader.readBytes(count),
  write: (writer, bytes) => writer.writeBytes(bytes),
};

export const CHILD_LIST = createListType(createRecordType({ id: OBJECT_ID, x: INT16, y: INT16 }));
export const ID_LIST = createListType(OBJECT_ID);
export const POINT_LIST = createListType(createRecordType({ x: UINT16, y: UINT16 }));
export const LANGUAGE_LIST = createListType(TWO_LETTER_CODE);
export const LOCALE_LIST = createCountedListType(
  createRecordType({ language: TWO_LETTER_CODE, country: TWO_LETTER_CODE }),
);
export const COLOR_LIST = createListType(
  createRecordType({ blue: UINT8, green: UINT8, red: UINT8, alpha: UINT8 }),
);
export const LABEL_LIST = createListType(
  createRecordType({
    objectId: OBJECT_ID,
    stringId: OBJECT_ID,
    fontType: UINT8,
    graphicId: OBJECT_ID,
  }),
);
export const CODE_PLANE_LIST = createCountedListType(
  createRecordType({
    plane: UINT8,
    ranges: createCountedListType(createRecordType({ first: UINT16, last: UINT16 })),
  }),
);

/** Macro references, counted in byte pairs. A 16-bit macro id occupies two pairs. */
export const MACRO_LIST = {
  defaultValue: EMPTY_LIST,
  countUnits: (macros) =>
    macros.length + macros.filter(({ macroId }) => macroId > MAX_SHORT_MACRO_ID).length,
  read(reader, pairCount) {
    if (pairCount === 0) return EMPTY_LIST;
    const macros = [];
    for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
      const macro = { event: reader.readUint8(), macroId: reader.readUint8() };
      if (macro.event === EXTENDED_MACRO_MARKER && pairIndex + 1 < pairCount) {
        macro.event = reader.readUint8();
        macro.macroId |= reader.readUint8() << 8;
        pairIndex++;
      }
      macros.push(macro);
    }
    return macros;
  },
  write(writer, macros) {
    for (const { event, macroId } of macros) {
      const isExtended = macroId > MAX_SHORT_MACRO_ID;
      writer.writeBytes(
        isExtended ? [EXTENDED_MACRO_MARKER, macroId, event, macroId >> 8] : [event, macroId],
      );
    }
  },
};
