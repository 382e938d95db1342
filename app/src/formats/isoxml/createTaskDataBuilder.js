const FILE_NUMBER_DIGITS = 5;

/**
 * Holds a set that is being written: its root element, its binary files, and the ids and file
 * names in use. New ids are negative, as a terminal's must be.
 */
export function createTaskDataBuilder(root, { usedIds = new Set(), hasBinaryFiles, slicer }) {
  const lastNumbers = new Map();

  function allocateId(prefix, formatNumber) {
    let number = lastNumbers.get(prefix) ?? 0;
    do number++;
    while (usedIds.has(prefix + formatNumber(number)));
    lastNumbers.set(prefix, number);
    return prefix + formatNumber(number);
  }

  return {
    root,
    slicer,
    /** False when TASKDATA.XML goes alone, and so must not refer to a grid or a time log. */
    hasBinaryFiles,
    versionMajor: Number(root.attributes.VersionMajor),
    /** `[{name, bytes}]`, without TASKDATA.XML. */
    files: [],
    createId: (tag) => allocateId(`${tag}-`, String),
    createFileName: (tag) =>
      allocateId(tag, (number) => String(number).padStart(FILE_NUMBER_DIGITS, '0')),
  };
}
