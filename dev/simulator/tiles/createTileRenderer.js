import { LRUCache } from 'lru-cache';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

const CACHED_TILE_COUNT = 4000;
// A worker does not inherit the parent's module loader, so it registers its own.
const WORKER_SOURCE = [require.resolve('tsx/cjs'), path.join(__dirname, 'tileWorker.js')]
  .map((modulePath) => `require(${JSON.stringify(modulePath)});`)
  .join('');

/** Renders tiles as JPEG on a worker thread, so that drawing never delays the bus. */
export function createTileRenderer() {
  const pendingRequests = new Map();
  let worker = null;

  function rejectAll(error) {
    worker = null;
    pendingRequests.forEach(({ reject }) => reject(error));
    pendingRequests.clear();
  }

  function resolveRequest({ key, bytes }) {
    pendingRequests.get(key).resolve(Buffer.from(bytes));
    pendingRequests.delete(key);
  }

  function requestTile(key, staleValue, { context: tile }) {
    worker ??= new Worker(WORKER_SOURCE, { eval: true, execArgv: [] })
      .on('message', resolveRequest)
      .on('error', rejectAll);
    worker.postMessage({ key, tile });
    return new Promise((resolve, reject) => pendingRequests.set(key, { resolve, reject }));
  }

  const cache = new LRUCache({ max: CACHED_TILE_COUNT, fetchMethod: requestTile });

  return {
    renderTile: (tile) => cache.fetch(`${tile.zoom}/${tile.x}/${tile.y}`, { context: tile }),
    close: async () => worker?.terminate(),
  };
}
