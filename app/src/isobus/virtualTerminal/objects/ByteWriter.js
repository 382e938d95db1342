const INITIAL_CAPACITY_BYTES = 64;

/** Appends little-endian values to a growing buffer. */
export class ByteWriter {
  constructor() {
    this.bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);
    this.length = 0;
  }

  reserveBytes(byteCount) {
    if (this.length + byteCount <= this.bytes.length) return;
    const grownBytes = new Uint8Array(2 * (this.length + byteCount));
    grownBytes.set(this.bytes);
    this.bytes = grownBytes;
  }

  writeUint8(value) {
    this.reserveBytes(1);
    this.bytes[this.length++] = value;
  }

  /** Also writes a negative value, in two's complement. */
  writeUint16(value) {
    this.writeUint8(value);
    this.writeUint8(value >> 8);
  }

  /** Also writes a negative value, in two's complement. */
  writeUint32(value) {
    this.writeUint16(value);
    this.writeUint16(value >> 16);
  }

  writeFloat32(value) {
    this.reserveBytes(4);
    new DataView(this.bytes.buffer).setFloat32(this.length, value, true);
    this.length += 4;
  }

  writeBytes(bytes) {
    this.reserveBytes(bytes.length);
    this.bytes.set(bytes, this.length);
    this.length += bytes.length;
  }

  toBytes() {
    return this.bytes.slice(0, this.length);
  }
}
