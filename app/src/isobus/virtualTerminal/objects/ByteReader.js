/** Reads little-endian values in sequence. Reading past the end throws a RangeError. */
export class ByteReader {
  constructor(bytes, offset = 0) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.offset = offset;
  }

  get remainingByteCount() {
    return this.bytes.length - this.offset;
  }

  readUint8() {
    return this.view.getUint8(this.offset++);
  }

  readUint16() {
    this.offset += 2;
    return this.view.getUint16(this.offset - 2, true);
  }

  readInt16() {
    this.offset += 2;
    return this.view.getInt16(this.offset - 2, true);
  }

  readUint32() {
    this.offset += 4;
    return this.view.getUint32(this.offset - 4, true);
  }

  readInt32() {
    return this.readUint32() | 0;
  }

  readFloat32() {
    this.offset += 4;
    return this.view.getFloat32(this.offset - 4, true);
  }

  /** Returns a view of the source, not a copy. */
  readBytes(byteCount) {
    if (byteCount < 0 || byteCount > this.remainingByteCount) {
      throw new RangeError(`Cannot read ${byteCount} bytes at offset ${this.offset}`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }
}
