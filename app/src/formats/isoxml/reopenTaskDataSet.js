import { AppError } from '../../domain/AppError';
import { isTaskDataFile } from '../archive/expandArchives';
import { createFileFinder } from '../archive/filePaths';
import { createIssueLog } from '../createIssueLog';
import { listChildren, readNumber, visitElements } from '../xml/elements';
import { parseXml } from '../xml/parseXml';
import { serializeXml } from '../xml/serializeXml';
import { createTaskDataBuilder } from './createTaskDataBuilder';
import { formatDecimal } from './formatValues';
import { listReferencedFileNames, loadTaskDocument } from './loadTaskDocument';

const LINK_LIST_NAME = 'LINKLIST.XML';
const COORDINATE_ATTRIBUTES = { PNT: 'CD', PTN: 'AB', GRD: 'AB' };
const NONCONFORMING_DECIMAL_PATTERN = /\.\d{10}|[,e]/i;

function normalizeCoordinates(element) {
  for (const name of COORDINATE_ATTRIBUTES[element.tag] ?? '') {
    if (!NONCONFORMING_DECIMAL_PATTERN.test(element.attributes[name] ?? '')) continue;
    const degrees = readNumber(element, name);
    if (Number.isFinite(degrees)) element.attributes[name] = formatDecimal(degrees);
  }
}

/** A link to a task that is not in the export would be a reference to an absent element. */
async function removeLinks(bytes, removedIds, slicer) {
  if (removedIds.size === 0) return bytes;
  const linkList = await createIssueLog()
    .createFileLog(LINK_LIST_NAME)
    .attempt(() => parseXml(bytes, { slicer }));
  if (!linkList) return bytes;
  for (const group of linkList.children) {
    group.children = group.children.filter(({ attributes }) => !removedIds.has(attributes.A));
  }
  return serializeXml(linkList, slicer);
}

/** Drops each child of `parent` that refers to an absent file; returns the files of the others. */
function keepResolvableReferences(parent, findFile) {
  parent.children = parent.children.filter((child) =>
    listReferencedFileNames(child).every(findFile),
  );
  for (const { tag, attributes } of parent.children) {
    if (tag === 'AFE') attributes.A = attributes.A.toUpperCase();
  }
  return parent.children.flatMap(listReferencedFileNames);
}

/**
 * Reopens an imported set from its original `files` for the tasks at `taskIndexes`. Master data
 * stays as it came, with external files inlined; other tasks are left out. Resolves to the builder
 * and the TSK of each index.
 */
export async function reopenTaskDataSet(files, taskIndexes, { hasBinaryFiles, slicer }) {
  const findFile = createFileFinder(files);
  const mainFile = files.find(isTaskDataFile);
  if (!mainFile)
    throw new AppError('export.originalMissing', 'The imported TASKDATA.XML is not in storage');
  const { root } = await loadTaskDocument(mainFile, findFile, {
    slicer,
    issueLog: createIssueLog(),
  });

  const usedIds = new Set();
  await visitElements(root, slicer, (element) => {
    normalizeCoordinates(element);
    if (element.attributes.A?.toUpperCase().startsWith(element.tag))
      usedIds.add(element.attributes.A.toUpperCase());
  });

  const allTasks = listChildren(root, 'TSK');
  const taskElements = taskIndexes.map((index) => allTasks[index]);
  const removedTasks = new Set(allTasks.filter((task) => !taskElements.includes(task)));
  root.children = root.children.filter((element) => !removedTasks.has(element));

  const findReturnedFile = (name) => hasBinaryFiles && findFile(name);
  const fileNames = [root, ...taskElements].flatMap((parent) =>
    keepResolvableReferences(parent, findReturnedFile),
  );
  const builder = createTaskDataBuilder(root, { usedIds, hasBinaryFiles, slicer });
  const removedIds = new Set([...removedTasks].map(({ attributes }) => attributes.A));
  for (const name of [...new Set([...fileNames, LINK_LIST_NAME])].filter(findReturnedFile)) {
    const bytes = await findFile(name).readBytes(slicer);
    builder.files.push({
      name,
      bytes: name === LINK_LIST_NAME ? await removeLinks(bytes, removedIds, slicer) : bytes,
    });
    await slicer.yieldIfDue();
  }
  return { builder, taskElements };
}
