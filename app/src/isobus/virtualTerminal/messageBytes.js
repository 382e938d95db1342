export const readUint16 = (data, offset) => data[offset] | (data[offset + 1] << 8);
export const readInt16 = (data, offset) => (readUint16(data, offset) << 16) >> 16;
export const readUint32 = (data, offset) =>
  (readUint16(data, offset) | (readUint16(data, offset + 2) << 16)) >>> 0;

export const toUint16Bytes = (value) => [value & 0xff, (value >> 8) & 0xff];
export const toUint32Bytes = (value) => [...toUint16Bytes(value), ...toUint16Bytes(value >> 16)];
