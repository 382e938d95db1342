import { FileFormatError } from '../createIssueLog';
import { parseXml } from '../xml/parseXml';
import { ROOT_TAG } from './codes';

const SUPPORTED_MAJOR_VERSIONS = [2, 3, 4];

async function readXmlFile(file, { slicer, onProgress }) {
  const bytes = await file.readBytes(slicer);
  return parseXml(bytes, {
    slicer,
    onProgress: (fraction) => onProgress?.({ path: file.path, fraction }),
  });
}

function checkRoot(root) {
  if (root.tag !== ROOT_TAG) {
    throw new FileFormatError(
      'import.notTaskData',
      `Root element is ${root.tag}, expected ${ROOT_TAG}`,
    );
  }
  const version = root.attributes.VersionMajor ?? '?';
  if (!SUPPORTED_MAJOR_VERSIONS.includes(Number(version))) {
    throw new FileFormatError(
      'import.unsupportedVersion',
      `VersionMajor ${version} is not supported`,
      { version },
    );
  }
}

/**
 * Parses `mainFile` and replaces each XFR element with the contents of its external file.
 * `findSetFile(name)` finds a file of the set. Resolves to the root element and, for messages,
 * the path of the file that holds each top-level element.
 */
export async function loadTaskDocument(mainFile, findSetFile, job) {
  const root = await readXmlFile(mainFile, job);
  checkRoot(root);
  const sourcePaths = new Map();
  const loadedFiles = new Set();

  for (const element of root.children) {
    if (element.tag !== 'XFR') {
      sourcePaths.set(element, mainFile.path);
      continue;
    }
    const fileName = `${element.attributes.A}.XML`;
    const file = findSetFile(fileName);
    if (!file)
      job.issueLog.createFileLog(mainFile.path).addError('import.missingFile', { fileName });
    if (!file || loadedFiles.has(file)) continue;
    loadedFiles.add(file);
    const contents = await job.issueLog
      .createFileLog(file.path)
      .attempt(() => readXmlFile(file, job));
    contents?.children.forEach((child) => sourcePaths.set(child, file.path));
  }
  return { root: { ...root, children: [...sourcePaths.keys()] }, sourcePaths };
}

/** Returns the upper-case names of the grid, time log and attached files that `element` refers to. */
export function listReferencedFileNames({ tag, attributes }) {
  const namesByTag = {
    GRD: [`${attributes.G}.BIN`],
    TLG: [`${attributes.A}.XML`, `${attributes.A}.BIN`],
    AFE: [`${attributes.A}`],
  };
  return (namesByTag[tag] ?? []).map((name) => name.toUpperCase());
}
