const ROOT_DIRECTORY = 'objectPools';
const FILE_NAME_PATTERN = /^(\d+)-([0-9a-f]+)\.pool$/i;
const FORMAT_VERSION = 1;
const HeaderOffset = { FORMAT_VERSION: 0, POOL_HASH: 1, BYTE_COUNT: 5 };
const HEADER_BYTE_COUNT = 9;

function encodeFile({ bytes, poolHash }) {
  const file = new Uint8Array(HEADER_BYTE_COUNT + bytes.length);
  const header = new DataView(file.buffer);
  header.setUint8(HeaderOffset.FORMAT_VERSION, FORMAT_VERSION);
  header.setUint32(HeaderOffset.POOL_HASH, poolHash, true);
  header.setUint32(HeaderOffset.BYTE_COUNT, bytes.length, true);
  file.set(bytes, HEADER_BYTE_COUNT);
  return file;
}

function decodeFile(file, path) {
  const header = file?.length >= HEADER_BYTE_COUNT && new DataView(file.buffer, file.byteOffset);
  const isComplete =
    header && header.getUint32(HeaderOffset.BYTE_COUNT, true) === file.length - HEADER_BYTE_COUNT;
  if (!isComplete || header.getUint8(HeaderOffset.FORMAT_VERSION) !== FORMAT_VERSION) {
    throw new Error(`${path} is not a complete stored pool of format ${FORMAT_VERSION}`);
  }
  return {
    bytes: file.subarray(HEADER_BYTE_COUNT),
    poolHash: header.getUint32(HeaderOffset.POOL_HASH, true),
  };
}

/**
 * Stores the VT's pool versions as `objectPools/NAME/SEQUENCE-LABEL.pool`. A label is hex, because
 * its bytes can be anything. Beyond `maxVersionCount` for one NAME, the oldest version is deleted.
 */
export function createObjectPoolRepository({ fileStore, maxVersionCount }) {
  async function listVersions(name) {
    const directory = `${ROOT_DIRECTORY}/${name}`;
    return (await fileStore.listFiles(directory))
      .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
      .filter(Boolean)
      .map(([fileName, sequence, label]) => ({
        path: `${directory}/${fileName}`,
        sequence: Number(sequence),
        label,
      }))
      .sort((first, second) => first.sequence - second.sequence);
  }

  const findVersions = async (name, label) =>
    (await listVersions(name)).filter((version) => version.label === label);

  async function deleteFiles(versions) {
    for (const { path } of versions) await fileStore.deletePath(path);
  }

  return {
    /** Returns the labels, the last stored one last. */
    listLabels: async (name) => [...new Set((await listVersions(name)).map(({ label }) => label))],

    deleteVersion: async (name, label) => deleteFiles(await findVersions(name, label)),

    /** Returns `{bytes, poolHash}`, or throws if the file is missing or damaged. */
    async loadVersion(name, label) {
      const version = (await findVersions(name, label)).pop();
      if (!version) throw new Error(`NAME ${name} has no stored pool with label ${label}`);
      return decodeFile(await fileStore.readFile(version.path), version.path);
    },

    /** Writes the new file before it deletes the one that it replaces. */
    async storeVersion(name, label, version) {
      const versions = await listVersions(name);
      const sequence = (versions[versions.length - 1]?.sequence ?? 0) + 1;
      await fileStore.writeFile(
        `${ROOT_DIRECTORY}/${name}/${sequence}-${label}.pool`,
        encodeFile(version),
      );
      const otherVersions = versions.filter((stored) => stored.label !== label);
      const keptVersions = otherVersions.slice(
        Math.max(0, otherVersions.length + 1 - maxVersionCount),
      );
      await deleteFiles(versions.filter((stored) => !keptVersions.includes(stored)));
    },
  };
}
