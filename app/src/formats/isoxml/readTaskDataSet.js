import { computeAreaHa } from '../../domain/geometry/geodesicArea';
import { getDirectory } from '../archive/filePaths';
import { listChildren } from '../xml/elements';
import { TaskStatus } from './codes';
import { listReferencedFileNames, loadTaskDocument } from './loadTaskDocument';
import { readBoundary } from './readGeometry';
import { readGuidanceLines } from './readGuidanceLines';
import { readRecordedWork } from './readRecordedWork';
import { readTaskProducts } from './readTaskProducts';

// Only the operator starts a task, so one that was running elsewhere arrives paused.
const STATUS_BY_CODE = {
  [TaskStatus.RUNNING]: 'paused',
  [TaskStatus.PAUSED]: 'paused',
  [TaskStatus.COMPLETED]: 'done',
  [TaskStatus.CANCELED]: 'done',
};

/** Returns the app's status for the status attribute of a TSK. */
export const readTaskStatus = (task) => STATUS_BY_CODE[task.attributes.G] ?? 'planned';

const readName = (element, attribute) =>
  element.attributes[attribute]?.trim() || element.attributes.A || element.tag;

async function readField(partfield, context) {
  const boundary = await context.reporter.attempt(() => readBoundary(partfield, context), {
    name: context.name,
  });
  return {
    name: context.name,
    boundary,
    areaHa: boundary && computeAreaHa(boundary),
    guidanceLines: await readGuidanceLines(partfield, context),
    tasks: [],
  };
}

async function readTask(task, context) {
  return {
    name: context.name,
    status: readTaskStatus(task),
    ...readRecordedWork(task),
    products: await readTaskProducts(task, context),
  };
}

function reportDuplicateIds({ root, sourcePaths }, issueLog) {
  const ids = new Set();
  for (const element of root.children.filter(({ tag, attributes }) =>
    attributes.A?.startsWith(tag),
  )) {
    const id = element.attributes.A;
    if (ids.has(id))
      issueLog.createFileLog(sourcePaths.get(element)).addWarning('import.duplicateId', { id });
    ids.add(id);
  }
}

/** Returns the files besides the XML documents that an export of the set has to return. */
function listAttachedFiles(root, findSetFile, reporter) {
  const elements = [
    ...listChildren(root, 'AFE'),
    ...listChildren(root, 'TSK').flatMap((task) => task.children),
  ];
  const files = new Set([findSetFile('LINKLIST.XML')]);
  for (const element of elements) {
    for (const fileName of listReferencedFileNames(element)) {
      const file = findSetFile(fileName);
      if (!file && element.tag !== 'GRD')
        reporter.addWarning('import.missingAttachment', { fileName });
      files.add(file);
    }
  }
  return [...files].filter(Boolean);
}

/**
 * Reads the ISO-XML set of `mainFile`. Resolves to `{fields, files}`: each field has its guidance
 * lines and tasks, and `files` are the originals that an export needs. A task without a field is
 * listed under a stand-in field that has `isPlaceholder` set and no boundary.
 */
export async function readTaskDataSet(mainFile, findFile, job) {
  const findSetFile = (name) =>
    name.includes('/') ? undefined : findFile(getDirectory(mainFile.path) + name);
  const taskDocument = await loadTaskDocument(mainFile, findSetFile, job);
  const { root, sourcePaths } = taskDocument;
  reportDuplicateIds(taskDocument, job.issueLog);

  const productNames = new Map(
    listChildren(root, 'PDT').map((product) => [product.attributes.A, readName(product, 'B')]),
  );
  const createContext = (element, nameAttribute) => ({
    ...job,
    findSetFile,
    productNames,
    name: readName(element, nameAttribute),
    reporter: job.issueLog.createFileLog(sourcePaths.get(element)),
  });

  const fields = [];
  const fieldsById = new Map();
  for (const partfield of listChildren(root, 'PFD')) {
    const field = await readField(partfield, createContext(partfield, 'C'));
    fields.push(field);
    if (!fieldsById.has(partfield.attributes.A)) fieldsById.set(partfield.attributes.A, field);
    await job.slicer.yieldIfDue();
  }

  for (const [taskIndex, element] of listChildren(root, 'TSK').entries()) {
    const context = createContext(element, 'B');
    const task = { ...(await readTask(element, context)), taskIndex };
    const id = element.attributes.E;
    if (fieldsById.has(id) && id) {
      fieldsById.get(id).tasks.push(task);
    } else {
      if (id) context.reporter.addWarning('import.missingReference', { name: task.name, id });
      fields.push({
        name: task.name,
        boundary: null,
        areaHa: null,
        guidanceLines: [],
        tasks: [task],
        isPlaceholder: true,
      });
    }
    await job.slicer.yieldIfDue();
  }

  const documentFiles = [...new Set([mainFile.path, ...sourcePaths.values()])].map(findFile);
  const attachedFiles = listAttachedFiles(
    root,
    findSetFile,
    job.issueLog.createFileLog(mainFile.path),
  );
  return {
    fields,
    files: [...documentFiles, ...attachedFiles],
    versionMajor: Number(root.attributes.VersionMajor),
  };
}
