import { createOfflineAreaService } from '@drawbar/app/src/services/offlineAreas/createOfflineAreaService';
import { createTileService } from '@drawbar/app/src/services/tiles/createTileService';
import { createStore } from 'zustand/vanilla';
import { createMemoryAdapters, createMemoryRecordStore } from './memoryAdapters';
import { createMemoryTileServer, GOOGLE_TILE_SOURCE } from './memoryTileServer';
import { createSimulatedClock } from './simulatedClock';

export const TEST_AREA = { name: 'Home farm', bbox: [11, 48, 11.01, 48.005], zoomMax: 17 };

/** Runs the tile and offline area services, online, against the tile server in memory. */
export async function createTileFixture(tileSource = GOOGLE_TILE_SOURCE) {
  const clock = createSimulatedClock();
  const server = createMemoryTileServer(clock);
  const adapters = createMemoryAdapters({ clock, fetch: server.fetch, config: { tileSource } });
  adapters.network.setState({ isInternetReachable: true });

  const fixture = {
    ...adapters,
    server,
    control: { store: createStore(() => ({ isMasterOn: false })) },
    getArea: () => fixture.offlineAreas.store.getState().areas[0],
    getDownload: () => fixture.offlineAreas.store.getState().downloads[fixture.getArea().id],

    waitForDownloadEnd: () =>
      clock.advanceUntil(() => (fixture.getDownload()?.status ?? 'failed') === 'failed', 120_000),

    async downloadArea(changes) {
      await fixture.offlineAreas.createArea({ ...TEST_AREA, ...changes });
      await fixture.waitForDownloadEnd();
    },

    async restartApp() {
      fixture.offlineAreas?.dispose();
      fixture.tiles?.dispose();
      const recordStore = createMemoryRecordStore(adapters);
      fixture.tiles = createTileService(adapters);
      fixture.offlineAreas = createOfflineAreaService({
        ...adapters,
        control: fixture.control,
        recordStore,
        tiles: fixture.tiles,
      });
      await fixture.tiles.load();
      await fixture.offlineAreas.load();
      await clock.advanceAsync(10);
    },
  };
  await fixture.restartApp();
  return fixture;
}
