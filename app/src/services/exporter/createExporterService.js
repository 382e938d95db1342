import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { writeZip } from '../../formats/archive/writeZip';
import { MAX_NAME_LENGTH } from '../../formats/isoxml/formatValues';
import {
  writeNewTaskDataSet,
  writeReturnedTaskDataSet,
} from '../../formats/isoxml/writeTaskDataSet';
import { createOriginalFileRepository } from '../../storage/originalFileRepository';
import { createTransferJob } from '../importer/createTransferJob';
import { loadTaskReport } from './loadTaskReport';

export const DEFAULT_VERSION_MAJOR = 4;

const SET_DIRECTORY = 'TASKDATA';
/** The share of the progress bar for writing the set; compressing takes the rest. */
const WRITING_SHARE = 0.5;
const PROGRESS_STEP = 0.02;
const IDLE_STATE = { isExporting: false, isWaiting: false, progress: 0 };

/** Writes tasks as ISO-XML and offers the file to the share sheet. */
export function createExporterService(dependencies) {
  const { clock, config, fileStore, fileSharer, fields, guidance, tasks, control } = dependencies;
  const originalFiles = createOriginalFileRepository(fileStore);
  const store = createStore(() => IDLE_STATE);
  let currentJob = null;

  function reportProgress(progress) {
    if (progress - store.getState().progress >= PROGRESS_STEP) store.setState({ progress });
  }

  /**
   * Groups tasks by the file that they can share: those created in the app, and those of each
   * import, whose ids would collide with another's. Returns `[{importId, versionMajor, tasks}]`.
   */
  function listExportSets(taskIds) {
    const setsByImportId = new Map();
    for (const task of taskIds.map(tasks.getTask).filter(Boolean)) {
      const { importId = null, versionMajor = null } = task.origin ?? {};
      if (!setsByImportId.has(importId))
        setsByImportId.set(importId, { importId, versionMajor, tasks: [] });
      setsByImportId.get(importId).tasks.push(task);
    }
    return [...setsByImportId.values()];
  }

  /** Returns `{name, maxLength}` for a name that exporting `set` would shorten, or null. */
  function findShortenedName(set) {
    const listNames = (task) =>
      [
        ...(task.origin ? [] : [task, fields.getField(task.fieldId), ...task.products]),
        ...guidance.store
          .getState()
          .lines.filter(
            ({ fieldId, origin }) => fieldId === task.fieldId && !(task.origin && origin),
          ),
      ].map((record) => record?.name ?? '');
    const name = set.tasks
      .flatMap(listNames)
      .find((text) => Array.from(text).length > MAX_NAME_LENGTH);
    return name ? { name, maxLength: MAX_NAME_LENGTH } : null;
  }

  async function writeSetFiles(set, { hasBinaryFiles, versionMajor, slicer }) {
    let loadedCount = 0;
    function loadReport(task) {
      reportProgress((WRITING_SHARE * ++loadedCount) / (set.tasks.length + 1));
      return loadTaskReport(task, { hasTimeLog: hasBinaryFiles }, dependencies);
    }
    const options = { hasBinaryFiles, slicer, loadReport, appVersion: config.appVersion };
    return set.importId
      ? writeReturnedTaskDataSet(set.tasks, {
          ...options,
          originalFiles: await originalFiles.listFiles(set.importId),
        })
      : writeNewTaskDataSet(set.tasks, { ...options, versionMajor });
  }

  async function createFile(
    taskIds,
    { fileType = 'zip', versionMajor = DEFAULT_VERSION_MAJOR },
    slicer,
  ) {
    await slicer.yieldIfDue();
    const sets = listExportSets(taskIds);
    if (sets.length !== 1)
      throw new AppError('export.noTasks', `taskIds form ${sets.length} sets, expected 1`);
    const files = await writeSetFiles(sets[0], {
      hasBinaryFiles: fileType === 'zip',
      versionMajor,
      slicer,
    });
    if (fileType === 'xml')
      return { fileName: files[0].name, mimeType: 'application/xml', bytes: files[0].bytes };

    const modifiedAt = new Date(clock.getEpochMs());
    const bytes = await writeZip(
      files.map((file) => ({ path: `${SET_DIRECTORY}/${file.name}`, bytes: file.bytes })),
      {
        slicer,
        modifiedAt,
        onProgress: (fraction) => reportProgress(WRITING_SHARE + (1 - WRITING_SHARE) * fraction),
      },
    );
    return {
      fileName: `${SET_DIRECTORY}_${format(modifiedAt, 'yyyy-MM-dd_HHmmss')}.zip`,
      mimeType: 'application/zip',
      bytes,
    };
  }

  async function shareFile(file) {
    try {
      await fileSharer.shareFile(file);
    } catch (cause) {
      throw new AppError(
        'export.shareFailed',
        `Cannot share fileName=${file.fileName}: ${cause.message}`,
      );
    }
  }

  const cancel = () => currentJob?.cancel();

  return {
    store,
    listExportSets,
    findShortenedName,
    cancel,
    dispose: cancel,

    /**
     * Exports the tasks of one set. `options.fileType` is 'zip' or 'xml'; `options.versionMajor`
     * applies to tasks created in the app. Rejects with `common.cancelled` after `cancel()`.
     */
    async exportTasks(taskIds, options = {}) {
      if (currentJob) throw new AppError('export.busy', 'Another export is in progress');
      currentJob = createTransferJob({
        clock,
        control,
        onWaitingChange: (isWaiting) => store.setState({ isWaiting }),
      });
      store.setState({ isExporting: true });
      try {
        await shareFile(await createFile(taskIds, options, currentJob.slicer));
      } finally {
        currentJob = null;
        store.setState(IDLE_STATE);
      }
    },
  };
}
