/** Joins `chunks` into one Uint8Array, in slices. */
export async function concatenateChunks(chunks, slicer) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await slicer.yieldIfDue();
  }
  return bytes;
}
