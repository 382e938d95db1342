/** At three UTF-8 bytes per code unit this stays under Android's 2 MB limit for one value. */
const CHUNK_LENGTH = 256 * 1024;
const CHUNK_HEAD_PATTERN = /^chunks:([01]):(\d+)$/;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;
const getChunkKey = (key, generation, index) => `chunk/${generation}/${index}/${key}`;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function parseHead(key, head) {
  const match = head === null ? null : CHUNK_HEAD_PATTERN.exec(head);
  if (!match) return { generation: null, chunkKeys: [] };
  const generation = Number(match[1]);
  const chunkKeys = Array.from({ length: Number(match[2]) }, (_, index) =>
    getChunkKey(key, generation, index),
  );
  return { generation, chunkKeys };
}

/**
 * Stores text of any length in a key-value store. Long text goes into the chunk generation that
 * is not in use and becomes visible when its head is written, so an interrupted write leaves the
 * previous text.
 */
export function createChunkedTextStore(keyValueStore) {
  async function resolveHead(key, head) {
    const { generation, chunkKeys } = parseHead(key, head);
    if (generation === null) return head;
    const chunks = [];
    for (const chunkKey of chunkKeys) chunks.push(await keyValueStore.getItem(chunkKey));
    return chunks.join('');
  }

  async function removeChunks(chunkKeys) {
    if (chunkKeys.length > 0) await keyValueStore.multiRemove(chunkKeys);
  }

  const readHead = async (key) => parseHead(key, await keyValueStore.getItem(key));

  return {
    listKeys: async (prefix) =>
      (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix)),

    readText: async (key) => resolveHead(key, await keyValueStore.getItem(key)),

    /** Returns `[key, text]` pairs. */
    async readTexts(keys) {
      if (keys.length === 0) return [];
      const entries = await keyValueStore.multiGet(keys);
      return Promise.all(entries.map(async ([key, head]) => [key, await resolveHead(key, head)]));
    },

    async writeText(key, text) {
      const previous = await readHead(key);
      let head = text;
      if (text.length > CHUNK_LENGTH) {
        const generation = previous.generation === 0 ? 1 : 0;
        const chunks = splitIntoChunks(text);
        for (const [index, chunk] of chunks.entries()) {
          await keyValueStore.setItem(getChunkKey(key, generation, index), chunk);
        }
        head = `chunks:${generation}:${chunks.length}`;
      }
      await keyValueStore.setItem(key, head);
      await removeChunks(previous.chunkKeys);
    },

    async removeText(key) {
      const previous = await readHead(key);
      await keyValueStore.removeItem(key);
      await removeChunks(previous.chunkKeys);
    },
  };
}
