import { createOfflineAreaService } from '@drawbar/app/src/services/offlineAreas/createOfflineAreaService';
import { createTileService } from '@drawbar/app/src/services/tiles/createTileService';
import { createStore } from 'zustand/vanilla';
import { createMemoryAdapters, createMemoryRecordStore } from './memoryAdapters';
import { createMemoryTileServer, GOOGLE_TILE_SOURCE } from './memoryTileServer';
import { createSimulatedClock } from './simulatedClock';

export const TEST_AREA = { name: 'Home farm', bbox: [11, 48, 11.01, 48.005], zoomMax: 17 };

/** Runs the tile and offline area services, online, against the tile server in memory. */
export async function createTileHarness(tileSource = GOOGLE_TILE_SOURCE) {
  const clock = createSimulatedClock();
  const server = createMemoryTileServer(clock);
  const adapters = createMemoryAdapters({ clock, fetch: server.fetch, config: { tileSource } });
  adapters.network.setState({ isInternetReachable: true });

  const harness = {
    ...adapters,
    server,
    control: { store: createStore(() => ({ isMasterOn: false })) },
    getArea: () => harness.offlineAreas.store.getState().areas[0],
    getDownload: () => harness.offlineAreas.store.getState().downloads[harness.getArea().id],

    waitForDownloadEnd: () =>
      clock.advanceUntil(() => (harness.getDownload()?.status ?? 'failed') === 'failed', 120_000),

    async downloadArea(changes) {
      await harness.offlineAreas.createArea({ ...TEST_AREA, ...changes });
      await harness.waitForDownloadEnd();
    },

    async restartApp() {
      harness.offlineAreas?.dispose();
      harness.tiles?.dispose();
      const recordStore = createMemoryRecordStore(adapters);
      harness.tiles = createTileService(adapters);
      harness.offlineAreas = createOfflineAreaService({
        ...adapters,
        control: harness.control,
        recordStore,
        tiles: harness.tiles,
      });
      await harness.tiles.load();
      await harness.offlineAreas.load();
      await clock.advanceAsync(10);
    },
  };
  await harness.restartApp();
  return harness;
}
