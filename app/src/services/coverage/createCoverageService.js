import { TaskCoverage } from '../../domain/coverage/TaskCoverage';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { createCoverageRepository } from '../../storage/coverageRepository';

const MAX_CACHED_TASK_COUNT = 4;
const SLICE_MS = 8;

const hasUnsavedBlocks = (coverage) =>
  coverage.layers.some((layer) => layer.unsavedBlocks.size > 0);

/** Loads, caches and saves the coverage of tasks. */
export function createCoverageService({ clock, recordStore }) {
  const repository = createCoverageRepository({ recordStore });
  const enqueueWrite = createSerialQueue();
  /** By task id, least recently opened first. */
  const entries = new Map();
  let activeTaskId = null;

  function evictEntries() {
    for (const [taskId, { coverage }] of entries) {
      if (entries.size <= MAX_CACHED_TASK_COUNT) return;
      if (taskId !== activeTaskId && !hasUnsavedBlocks(coverage)) entries.delete(taskId);
    }
  }

  function createEntry(taskId) {
    const coverage = new TaskCoverage(taskId);
    return { coverage, loading: repository.loadCoverage(coverage, createTimeSlicer(clock)) };
  }

  /** Resolves with the task's TaskCoverage; for the running task, the one being painted. */
  async function openTaskCoverage(taskId) {
    const entry = entries.get(taskId) ?? createEntry(taskId);
    entries.delete(taskId);
    entries.set(taskId, entry);
    evictEntries();
    try {
      await entry.loading;
    } catch (error) {
      entries.delete(taskId);
      throw error;
    }
    return entry.coverage;
  }

  async function saveLayer(taskId, layer, slicer) {
    for (const block of [...layer.unsavedBlocks]) {
      // Painting goes on during the write and marks the block again.
      layer.unsavedBlocks.delete(block);
      try {
        await repository.saveBlock({ taskId, layer, block, slicer });
      } catch (error) {
        layer.unsavedBlocks.add(block);
        throw error;
      }
    }
  }

  /** Encoding comes before any write so that memory stays bounded while the storage fails. */
  async function compactLayer(layer, slicer) {
    for (const tile of [...layer.expandedTiles]) {
      tile.encode();
      if (slicer.isDue()) await slicer.yieldIfDue();
    }
    layer.collapseIdleTiles();
  }

  async function saveAllLayers() {
    const slicer = createTimeSlicer(clock, { sliceMs: SLICE_MS });
    const layers = [...entries.values()].flatMap(({ coverage }) =>
      coverage.layers.map((layer) => ({ taskId: coverage.taskId, layer })),
    );
    for (const { layer } of layers) await compactLayer(layer, slicer);
    for (const { taskId, layer } of layers) await saveLayer(taskId, layer, slicer);
  }

  return {
    openTaskCoverage,

    /** Opens the coverage for painting; it stays cached until another task's is activated. */
    activateTaskCoverage(taskId) {
      activeTaskId = taskId;
      return openTaskCoverage(taskId);
    },

    /** Writes every changed block. After a rejection, the next call writes what is left. */
    saveCoverage: () => enqueueWrite(saveAllLayers),

    deleteCoverage: (taskId) =>
      enqueueWrite(async () => {
        await entries.get(taskId)?.loading;
        await repository.removeCoverage(taskId);
        entries.get(taskId)?.coverage.clear();
      }),
  };
}
