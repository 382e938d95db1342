const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const BYTES_PER_STEP = 32768;

function hashRange(initialHash, bytes, start, end) {
  const { imul } = Math;
  let hash = initialHash;
  for (let index = start; index < end; index++) hash = imul(hash ^ bytes[index], FNV_PRIME);
  return hash;
}

/** Returns the 32-bit FNV-1a hash of a pool, yielding between steps. It only tells pools apart. */
export function* hashObjectPoolInSteps(bytes) {
  let hash = FNV_OFFSET_BASIS;
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    hash = hashRange(hash, bytes, start, Math.min(bytes.length, start + BYTES_PER_STEP));
    yield;
  }
  return hash >>> 0;
}
