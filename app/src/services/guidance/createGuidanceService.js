import { createStore } from 'zustand/vanilla';

import { computeGuidanceReading } from '../../domain/guidance/computeGuidanceReading';
import { createGuidancePath } from '../../domain/guidance/createGuidancePath';
import {
  findLineNameError,
  findLineWidthError,
  findPointsError,
} from '../../domain/guidance/guidanceLines';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { getTimestamp } from '../../domain/time/getTimestamp';
import {
  createActiveLineRepository,
  createGuidanceLineRepository,
} from '../../storage/guidanceLineRepository';
import { createLineDraft } from './createLineDraft';
import { createPassCache } from './createPassCache';
import { selectCurrentFix } from './selectCurrentFix';

const WIDTH_WITHOUT_IMPLEMENT_M = 12;
const NO_PASSES = [];

const findWidestM = (implementList) =>
  Math.max(0, ...implementList.map(({ workingWidthM }) => workingWidthM ?? 0));
const compareLines = (first, second) =>
  first.createdAt.localeCompare(second.createdAt) || first.name.localeCompare(second.name);

/**
 * Keeps the guidance lines of all fields, and measures each fix against the active one. A line
 * without a width uses `defaultWidthM`, that of the widest connected implement.
 */
export function createGuidanceService({
  recordStore,
  clock,
  createId,
  notices,
  positioning,
  fields,
  implementRegistry,
}) {
  const repository = createGuidanceLineRepository(recordStore);
  const selectionRepository = createActiveLineRepository(recordStore);
  const enqueue = createSerialQueue();
  const store = createStore(() => ({
    lines: [],
    activeLineId: null,
    defaultWidthM: WIDTH_WITHOUT_IMPLEMENT_M,
    reading: null,
    visiblePasses: NO_PASSES,
    draft: null,
  }));
  const getFix = () => selectCurrentFix(positioning.store.getState());
  const { recordFix, ...draftActions } = createLineDraft({ store, getFix });
  /** The active line prepared for measuring: `{points, path, spacing, getVisiblePasses}`. */
  let course = null;

  const getLine = (id) => store.getState().lines.find((line) => line.id === id) ?? null;
  const listOtherLines = (id) => store.getState().lines.filter((line) => line.id !== id);

  function updateReading() {
    const fix = getFix();
    if (course && fix) {
      const reading = computeGuidanceReading(course.path, course.spacing, fix);
      store.setState({ reading, visiblePasses: course.getVisiblePasses(reading.passNumber, fix) });
    } else if (store.getState().reading) {
      store.setState({ reading: null });
    }
  }

  function createCourse(line) {
    const path = line.points === course?.points ? course.path : createGuidancePath(line.points);
    const spacing = { widthM: line.widthM ?? store.getState().defaultWidthM, nudgeM: line.nudgeM };
    return (
      path && {
        points: line.points,
        path,
        spacing,
        getVisiblePasses: createPassCache(path, spacing),
      }
    );
  }

  function updateState(changes) {
    store.setState(changes);
    const line = getLine(store.getState().activeLineId);
    course = line && createCourse(line);
    store.setState({ activeLineId: line?.id ?? null, visiblePasses: NO_PASSES });
    updateReading();
  }

  async function saveLine(line, validationError = null) {
    if (validationError) throw validationError;
    await repository.put(line);
    updateState({ lines: [...listOtherLines(line.id), line].sort(compareLines) });
    return line;
  }

  async function removeLine(id) {
    await repository.remove(id);
    updateState({ lines: listOtherLines(id) });
  }

  async function saveActiveLineId(id) {
    await selectionRepository.saveActiveLineId(id);
    updateState({ activeLineId: id });
  }

  /** Sets the active line's nudge to `computeNudgeM(nudgeM, reading)`, after earlier edits. */
  function changeNudge(computeNudgeM) {
    return enqueue(async () => {
      const { activeLineId, reading } = store.getState();
      const line = getLine(activeLineId);
      if (line) await saveLine({ ...line, nudgeM: computeNudgeM(line.nudgeM, reading) });
    });
  }

  function followImplementWidth({ implementList }) {
    const widthM = findWidestM(
      implementList.filter(({ state }) => state === 'ready' || state === 'lost'),
    );
    // While nothing is connected the last width stays, so a link loss does not move the passes.
    if (widthM > 0 && widthM !== store.getState().defaultWidthM)
      updateState({ defaultWidthM: widthM });
  }

  const unsubscribers = [
    implementRegistry.store.subscribe(followImplementWidth),
    positioning.store.subscribe(() => {
      updateReading();
      if (getFix()) recordFix(getFix());
    }),
  ];

  fields.onFieldDeleted((fieldId) =>
    enqueue(async () => {
      for (const line of store.getState().lines)
        if (line.fieldId === fieldId) await removeLine(line.id);
    }),
  );

  return {
    store,
    ...draftActions,

    load: () =>
      enqueue(async () => {
        const knownWidthM = findWidestM(implementRegistry.store.getState().implementList);
        updateState({
          lines: (await repository.list()).sort(compareLines),
          activeLineId: await selectionRepository.getActiveLineId(),
          defaultWidthM: knownWidthM || WIDTH_WITHOUT_IMPLEMENT_M,
        });
        followImplementWidth(implementRegistry.store.getState());
      }),

    /** `kind` is `straight` or `curve`, and `points` are `[lat, lon]` from A to B. */
    createLine: ({ fieldId, name, kind, points, widthM = null }) =>
      enqueue(() =>
        saveLine(
          {
            id: createId(),
            fieldId,
            name: name.trim(),
            kind,
            points,
            widthM,
            nudgeM: 0,
            createdAt: getTimestamp(clock),
          },
          findPointsError(kind, points) ??
            findLineNameError(name.trim()) ??
            findLineWidthError(widthM),
        ),
      ),

    renameLine: (id, name) =>
      enqueue(() =>
        saveLine({ ...getLine(id), name: name.trim() }, findLineNameError(name.trim())),
      ),
    setLineWidth: (id, widthM) =>
      enqueue(() => saveLine({ ...getLine(id), widthM }, findLineWidthError(widthM))),
    deleteLine: (id) => enqueue(() => removeLine(id)),

    activateLine: (id) => enqueue(() => saveActiveLineId(id)),

    /** Ends guidance when a task starts in another field, whose passes the active line does not fit. */
    followTasks(taskStore) {
      const unsubscribe = taskStore.subscribe(({ tasks, openTaskId }, previous) => {
        const task =
          openTaskId !== previous.openTaskId && tasks.find(({ id }) => id === openTaskId);
        if (task?.status !== 'running') return;
        const line = getLine(store.getState().activeLineId);
        if (line && line.fieldId !== task.fieldId)
          enqueue(() => saveActiveLineId(null)).catch(notices.showError);
      });
      unsubscribers.push(unsubscribe);
    },

    /** Shifts every pass to the driver's right; without a fix, to the right of A to B. */
    nudgeLine: (deltaM) =>
      changeNudge((nudgeM, reading) => nudgeM + (reading?.isFacingB === false ? -deltaM : deltaM)),
    /** Shifts every pass so that the nearest one runs under the tractor. */
    nudgeToPosition: () => changeNudge((nudgeM, reading) => nudgeM + (reading?.passErrorM ?? 0)),
    resetNudge: () => changeNudge(() => 0),

    dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
