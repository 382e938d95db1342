import { AppError } from '../../domain/AppError';
import { createTilePyramid } from '../../domain/tiles/createTilePyramid';
import { appendToRanges, getTilePath } from '../../domain/tiles/offlineAreaRules';
import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { BYTES_PER_MEGABYTE } from '../../domain/units/units';
import { TileError } from '../tiles/requestImagery';

/** Imagery must never take the space that coverage and task records need. */
export const RESERVED_DISK_BYTES = 200 * BYTES_PER_MEGABYTE;

const BATCH_TILE_COUNT = 6;
const SLICE_MS = 4;
const CHECKPOINT_INTERVAL_MS = 1000;

/** The rate limit is per minute, so its delays add up to more than one. */
const RETRY_DELAYS_MS = {
  [TileError.RATE_LIMITED]: [2000, 8000, 20_000, 40_000],
  [TileError.UNREACHABLE]: [1000, 4000],
};

/** Throws `offlineMaps.diskFull` unless `requiredBytes` fit beside the reserve. */
export async function assertFreeSpace(fileStore, requiredBytes) {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes - requiredBytes >= RESERVED_DISK_BYTES) return;
  const message = `freeBytes=${freeBytes} is too low for requiredBytes=${requiredBytes}`;
  throw new AppError('offlineMaps.diskFull', message);
}

function createRequestRunner(clock, signal) {
  /** Settles as `startOperation()` does, or rejects as soon as `signal` is aborted. */
  function runUnlessAborted(startOperation) {
    return new Promise((resolve, reject) => {
      const rejectAsAborted = () =>
        reject(new AppError('common.cancelled', 'The download was aborted'));
      if (signal.aborted) {
        rejectAsAborted();
        return;
      }
      signal.addEventListener('abort', rejectAsAborted);
      startOperation()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectAsAborted));
    });
  }

  return async function runRequest(sendRequest, attemptIndex = 0) {
    try {
      return await runUnlessAborted(sendRequest);
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[error.code]?.[attemptIndex];
      if (delayMs === undefined) throw error;
      await runUnlessAborted(() => new Promise((resolve) => clock.setTimeout(resolve, delayMs)));
      return runRequest(sendRequest, attemptIndex + 1);
    }
  };
}

/**
 * Downloads the rest of `area`. `saveProgress(area)` is awaited about once a second and once more
 * when the download ends, also by an error or through `signal`. `waitBeforeBatch()` can suspend it.
 */
export async function downloadArea({
  area,
  clock,
  fileStore,
  source,
  signal,
  saveProgress,
  waitBeforeBatch,
}) {
  const pyramid = createTilePyramid(area);
  const slicer = createTimeSlicer(clock, { signal, sliceMs: SLICE_MS });
  const runRequest = createRequestRunner(clock, signal);
  const { attribution, maxZoom } = await runRequest(() =>
    source.describeViewport({ bbox: area.bbox, zoom: area.zoomMax }),
  );
  const progress = { ...area, attribution };

  async function fetchTileIfPresent(tile) {
    if (tile.zoom > maxZoom) return null;
    try {
      return await runRequest(() => source.fetchTile(tile));
    } catch (error) {
      if (error.code === TileError.NOT_FOUND) return null;
      throw error;
    }
  }

  async function storeNextTile(tile, bytes) {
    if (bytes) {
      await fileStore.writeFile(getTilePath(area.id, tile), bytes).catch((error) => {
        throw new AppError('offlineMaps.diskFull', `Cannot write a tile: ${error.message}`);
      });
      progress.sizeMb += bytes.length / BYTES_PER_MEGABYTE;
    } else {
      progress.missingRanges = appendToRanges(progress.missingRanges, progress.processedTileCount);
    }
    progress.processedTileCount += 1;
  }

  async function downloadBatch() {
    const firstIndex = progress.processedTileCount;
    const length = Math.min(BATCH_TILE_COUNT, area.tileCount - firstIndex);
    const tiles = Array.from({ length }, (_, offset) => pyramid.getTile(firstIndex + offset));
    const images = await Promise.all(tiles.map(fetchTileIfPresent));
    for (const [offset, tile] of tiles.entries()) {
      await slicer.yieldIfDue();
      await storeNextTile(tile, images[offset]);
    }
  }

  let checkpointMs = -Infinity;
  try {
    while (progress.processedTileCount < area.tileCount) {
      if (clock.getMonotonicMs() - checkpointMs >= CHECKPOINT_INTERVAL_MS) {
        checkpointMs = clock.getMonotonicMs();
        await assertFreeSpace(fileStore, 0);
        await saveProgress({ ...progress });
      }
      await waitBeforeBatch();
      await downloadBatch();
    }
  } finally {
    await saveProgress({ ...progress });
  }
}
