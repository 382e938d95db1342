import { createStore } from 'zustand/vanilla';

import { findFieldNameError, normalizeFieldName } from '../../domain/fields/fieldNames';
import { assessRateMap } from '../../domain/rateControl/assessRateMap';
import { summarizeRateMap } from '../../domain/rateControl/summarizeRateMap';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { readFarmData } from '../../formats/readFarmData';
import { createOriginalFileRepository } from '../../storage/originalFileRepository';
import { createTransferJob } from './createTransferJob';
import { createNameAllocator, listNewNames } from './fieldChoices';
import { countDraftContents, createImportDraft, updateDraftLayer } from './importDraft';
import { saveImportDraft } from './saveImportDraft';

const PROGRESS_STEP = 0.02;

const INITIAL_STATE = {
  /** 'idle', 'reading', 'preview', 'saving' or 'done'. */
  status: 'idle',
  /** Whether reading or saving is held because the master switch is on. */
  isWaiting: false,
  progress: { path: null, fraction: 0 },
  draft: null,
  /** The last failure, and the issues of a selection in which nothing could be read. */
  error: null,
  issues: [],
  result: null,
};

/** Takes an import from the file picker through a draft, which the operator adjusts, into storage. */
export function createImporterService(dependencies) {
  const { clock, createId, recordStore, fileStore, filePicker } = dependencies;
  const { notices, fields, prescriptions, guidance, tasks, control } = dependencies;
  const originalFiles = createOriginalFileRepository(fileStore);
  const store = createStore(() => INITIAL_STATE);
  const enqueueDraftChange = createSerialQueue();
  const enqueueAssessment = createSerialQueue();
  let currentJob = null;
  let preferredFieldId = null;

  const listFields = () => fields.store.getState().fields;
  const createDraftContext = (slicer) => ({
    existingFields: listFields(),
    preferredField: fields.getField(preferredFieldId),
    slicer,
  });

  function reportProgress({ path = null, fraction }) {
    const { progress } = store.getState();
    const isNoticeable =
      path !== progress.path || Math.abs(fraction - progress.fraction) >= PROGRESS_STEP;
    if (isNoticeable) store.setState({ progress: { path, fraction } });
  }

  /** Runs `operation(job)` under `status`; a failure or a cancellation returns to the status before. */
  async function runJob(status, operation) {
    if (currentJob) return;
    const previousStatus = store.getState().status;
    currentJob = createTransferJob({
      clock,
      control,
      onWaitingChange: (isWaiting) => store.setState({ isWaiting }),
    });
    store.setState({ status, progress: INITIAL_STATE.progress, error: null, issues: [] });
    try {
      await currentJob.slicer.yieldIfDue();
      store.setState(await operation(currentJob));
    } catch (error) {
      store.setState({
        status: previousStatus,
        error: error.code === 'common.cancelled' ? null : error,
      });
    } finally {
      currentJob = null;
    }
  }

  function readFiles(files, { fieldId = null } = {}) {
    preferredFieldId = fieldId;
    return runJob('reading', async ({ slicer }) => {
      const farmData = await readFarmData(files, { slicer, onProgress: reportProgress });
      const draft = await createImportDraft(farmData, createDraftContext(slicer));
      const isEmpty = draft.fields.length === 0 && draft.layers.length === 0;
      return isEmpty ? { ...INITIAL_STATE, issues: draft.issues } : { status: 'preview', draft };
    });
  }

  async function pickAndRead(pick, options) {
    try {
      const files = await pick();
      if (files) await readFiles(files, options);
    } catch (error) {
      store.setState({ error, issues: [] });
    }
  }

  /** The set of a failed import, or one whose last task was deleted, is no longer needed. */
  async function removeUnusedOriginalFiles() {
    const usedIds = new Set(tasks.store.getState().tasks.map((task) => task.origin?.importId));
    for (const importId of await originalFiles.listImportIds()) {
      if (!usedIds.has(importId)) await originalFiles.remove(importId);
    }
  }

  /** A failure here must neither stop the app from starting nor make a stored import look failed. */
  const cleanUp = () => removeUnusedOriginalFiles().catch(notices.showError);

  async function saveDraft(job) {
    const { draft } = store.getState();
    const existingLines = guidance.store.getState().lines;
    try {
      const fieldIds = await saveImportDraft(draft, {
        recordStore,
        createId,
        originalFiles,
        job,
        timestamp: getTimestamp(clock),
        existingFields: listFields(),
        existingLines,
        onProgress: (fraction) => reportProgress({ fraction }),
      });
      return {
        status: 'done',
        draft: null,
        result: { fieldIds, counts: countDraftContents(draft, existingLines) },
      };
    } finally {
      for (const service of [fields, prescriptions, guidance, tasks]) await service.load();
      await cleanUp();
    }
  }

  function changeDraft(change) {
    return enqueueDraftChange(async () => {
      const { draft } = store.getState();
      const changedDraft = draft && (await change(draft));
      if (store.getState().draft === draft) store.setState({ draft: changedDraft, error: null });
    });
  }

  /** `getChoice(field)` returns the field's new choice, or null to keep it. A taken name is numbered. */
  function changeFieldChoices(getChoice) {
    return changeDraft((draft) => {
      const keptFields = draft.fields.filter((field) => !getChoice(field));
      const claimName = createNameAllocator([...listFields(), ...listNewNames(keptFields)]);
      const applyChoice = (field, choice) => ({
        ...field,
        choice:
          choice.action === 'create'
            ? { action: 'create', name: claimName(choice.name ?? field.name) }
            : choice,
      });
      return {
        ...draft,
        fields: draft.fields.map((field) =>
          getChoice(field) ? applyChoice(field, getChoice(field)) : field,
        ),
      };
    });
  }

  const setFieldChoice = (key, choice) =>
    changeFieldChoices((field) => (field.key === key ? choice : null));

  return {
    store,
    load: cleanUp,

    /** `options.fieldId` is the field that a prescription is assigned to at first. */
    readFiles,
    pickFiles: (options) => pickAndRead(() => filePicker.pickFiles(), options),
    pickDirectory: (options) => pickAndRead(() => filePicker.pickDirectory(), options),

    updateLayer: (key, changes) =>
      changeDraft((draft) =>
        updateDraftLayer(draft, key, changes, createDraftContext(createTimeSlicer(clock))),
      ),

    setFieldChoice,

    /** Applies `action` to every field whose name an existing field has. */
    resolveNameConflicts: (action) =>
      changeFieldChoices(({ sameNameFieldId, boundary }) => {
        if (!sameNameFieldId || !boundary) return null;
        return action === 'merge' ? { action, fieldId: sameNameFieldId } : { action };
      }),

    /** Imports a field as a new one called `name`; rejects when that name is not available. */
    async renameField(key, name) {
      const otherFields = store.getState().draft.fields.filter((field) => field.key !== key);
      const error = findFieldNameError(name, [...listFields(), ...listNewNames(otherFields)]);
      if (error) throw error;
      await setFieldChoice(key, { action: 'create', name: normalizeFieldName(name) });
    },

    /** Resolves to the range of `rateMap` and, with a `boundary`, what it needs and leaves out there. */
    assessRateMap: (request, signal) =>
      enqueueAssessment(async () => {
        const slicer = createTimeSlicer(clock, { signal });
        await slicer.yieldIfDue();
        const summary = await summarizeRateMap(request.rateMap, slicer);
        return { ...summary, ...(request.boundary && (await assessRateMap(request, slicer))) };
      }),

    /** Stores the draft. It waits for earlier changes, so that the latest choices are the ones stored. */
    save: () => enqueueDraftChange(() => store.getState().draft && runJob('saving', saveDraft)),

    cancel: () => currentJob?.cancel(),

    /** Discards the draft or the result. */
    reset() {
      if (!currentJob) store.setState(INITIAL_STATE);
    },

    dispose: () => currentJob?.cancel(),
  };
}
