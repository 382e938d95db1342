import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import {
  estimateArea,
  getAreaDirectory,
  MAX_AREA_TILE_COUNT,
} from '../../domain/tiles/offlineAreaRules';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { sortNewestFirst } from '../../domain/time/sortNewestFirst';
import { BYTES_PER_MEGABYTE } from '../../domain/units/units';
import { createOfflineAreaRepository } from '../../storage/offlineAreaRepository';
import { waitForMasterOff } from '../control/waitForMasterOff';
import { assertFreeSpace, downloadArea } from './downloadArea';

/**
 * Downloads and deletes offline map areas, one download at a time. `downloads[areaId]` is
 * `{status: 'queued' | 'downloading' | 'suspended' | 'failed', error?}`; a paused or complete area
 * has none.
 */
export function createOfflineAreaService(dependencies) {
  const { clock, control, createId, fileStore, recordStore, tiles } = dependencies;
  const repository = createOfflineAreaRepository(recordStore);
  const store = createStore(() => ({ areas: [], downloads: {} }));
  const enqueueDownload = createSerialQueue();
  const controllerByAreaId = new Map();
  let activeDownload = null;

  const findArea = (areaId) => store.getState().areas.find((area) => area.id === areaId);
  const listOtherAreas = (areaId) => store.getState().areas.filter((area) => area.id !== areaId);

  function publishAreas(areas) {
    store.setState({ areas: sortNewestFirst(areas) });
    tiles.setStoredAreas(areas);
  }

  function publishDownload(areaId, download) {
    const { [areaId]: previousDownload, ...others } = store.getState().downloads;
    store.setState({ downloads: download ? { ...others, [areaId]: download } : others });
  }

  async function saveArea(area) {
    await repository.put(area);
    publishAreas([...listOtherAreas(area.id), area]);
  }

  function assertSource() {
    if (!tiles.source) throw new AppError('offlineMaps.noSource', 'config.tileSource is null');
  }

  // A phone writes files on the JavaScript thread, which would delay section commands.
  async function suspendWhileMasterOn(areaId, signal) {
    if (!control.store.getState().isMasterOn || signal.aborted) return;
    publishDownload(areaId, { status: 'suspended' });
    await waitForMasterOff(control, signal);
    if (!signal.aborted) publishDownload(areaId, { status: 'downloading' });
  }

  async function runDownload(areaId, signal) {
    let outcome = null;
    try {
      assertSource();
      publishDownload(areaId, { status: 'downloading' });
      await downloadArea({
        area: findArea(areaId),
        clock,
        fileStore,
        source: tiles.source,
        signal,
        saveProgress: saveArea,
        waitBeforeBatch: () => suspendWhileMasterOn(areaId, signal),
      });
    } catch (error) {
      outcome = { status: 'failed', error };
    }
    if (signal.aborted) return;
    controllerByAreaId.delete(areaId);
    publishDownload(areaId, outcome);
  }

  /** Queues the rest of an area's download; the store reports how it ends. */
  function resumeDownload(areaId) {
    if (controllerByAreaId.has(areaId)) return;
    const controller = new AbortController();
    controllerByAreaId.set(areaId, controller);
    publishDownload(areaId, { status: 'queued' });
    enqueueDownload(() => {
      if (controller.signal.aborted) return null;
      activeDownload = { areaId, completion: runDownload(areaId, controller.signal) };
      return activeDownload.completion;
    });
  }

  /** Stops a download and keeps its tiles. */
  function cancelDownload(areaId) {
    controllerByAreaId.get(areaId)?.abort();
    controllerByAreaId.delete(areaId);
    publishDownload(areaId, null);
  }

  return {
    store,
    resumeDownload,
    cancelDownload,

    /** Stores a new area, starts its download and returns its id. */
    async createArea({ name, bbox, zoomMax }) {
      assertSource();
      const { tileCount, sizeMb, isTooLarge } = estimateArea({ bbox, zoomMax });
      if (isTooLarge) {
        const message = `tileCount=${tileCount} exceeds ${MAX_AREA_TILE_COUNT}`;
        throw new AppError('offlineMaps.tooLarge', message);
      }
      await assertFreeSpace(fileStore, sizeMb * BYTES_PER_MEGABYTE);
      const id = createId();
      const progress = { sizeMb: 0, processedTileCount: 0, missingRanges: [], attribution: null };
      const createdAt = getTimestamp(clock);
      await saveArea({ id, name, bbox, zoomMax, tileCount, createdAt, ...progress });
      resumeDownload(id);
      return id;
    },

    async deleteArea(areaId) {
      cancelDownload(areaId);
      if (activeDownload?.areaId === areaId) await activeDownload.completion;
      // Files go first: that frees a full disk, and an interrupted deletion can be repeated.
      await fileStore.deletePath(getAreaDirectory(areaId));
      await repository.remove(areaId);
      publishAreas(listOtherAreas(areaId));
    },

    load: async () => publishAreas(await repository.list()),
    dispose: () => [...controllerByAreaId.keys()].forEach(cancelDownload),
  };
}
