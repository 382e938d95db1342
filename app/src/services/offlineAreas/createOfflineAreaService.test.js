import { GOOGLE_TILE_SOURCE, XYZ_TILE_SOURCE } from '@drawbar/testing/memoryTileServer';
import { createTileFixture, TEST_AREA } from '@drawbar/testing/createTileFixture';
import { listTiles } from '../../domain/geometry/webMercator';
import { countMissingTiles, estimateArea } from '../../domain/tiles/offlineAreaRules';
import { RESERVED_DISK_BYTES } from './downloadArea';

const { tileCount: TILE_COUNT } = estimateArea(TEST_AREA);
const FINEST_TILE_COUNT = listTiles(TEST_AREA.bbox, TEST_AREA.zoomMax).length;

/** Runs `action` when the server receives its tenth tile request. */
function runDuringDownload({ server }, action) {
  server.failTile = (requestCount) => {
    if (requestCount === 10) action();
  };
}

test.each([GOOGLE_TILE_SOURCE, XYZ_TILE_SOURCE])(
  'downloads every tile of a $kind source once',
  async (tileSource) => {
    const { downloadArea, fileStore, getArea, server } = await createTileFixture(tileSource);
    await downloadArea();
    expect([fileStore.files.size, server.tileUrls.length]).toEqual([TILE_COUNT, TILE_COUNT]);
    expect(getArea().sizeMb).toBeCloseTo((TILE_COUNT * server.tileBytes.length) / 1e6, 9);
  },
);

test('a cancelled download resumes after a restart without fetching stored tiles', async () => {
  const fixture = await createTileFixture();
  runDuringDownload(fixture, () => fixture.offlineAreas.cancelDownload(fixture.getArea().id));
  await fixture.downloadArea();
  await fixture.clock.advanceAsync(100);
  await fixture.restartApp();
  const { id, processedTileCount } = fixture.getArea();
  fixture.server.failTile = null;
  fixture.server.tileUrls = [];

  fixture.offlineAreas.resumeDownload(id);
  await fixture.waitForDownloadEnd();

  expect(processedTileCount).toBe(6);
  expect(fixture.server.tileUrls).toHaveLength(TILE_COUNT - processedTileCount);
  expect(fixture.fileStore.files.size).toBe(TILE_COUNT);
});

test('a session that expires during the download is renewed once', async () => {
  const fixture = await createTileFixture();
  runDuringDownload(fixture, fixture.server.expireSession);
  await fixture.downloadArea();
  expect([fixture.fileStore.files.size, fixture.server.sessionCount]).toEqual([TILE_COUNT, 2]);
});

test("one session serves a device whose clock is past the session's expiry", async () => {
  const { downloadArea, server } = await createTileFixture();
  server.sessionLifetimeS = -1;
  await downloadArea();
  expect(server.sessionCount).toBe(1);
});

test('waits out the rate limit', async () => {
  const { clock, downloadArea, fileStore, server } = await createTileFixture();
  server.failTile = () => clock.getMonotonicMs() < 5000 && [429, 'rateLimitExceeded'];
  await downloadArea();
  expect(fileStore.files.size).toBe(TILE_COUNT);
});

test.each([
  [[429, 'quotaExceeded'], 'offlineMaps.quotaExceeded'],
  [[403, 'forbidden'], 'offlineMaps.refused'],
  [[503], 'offlineMaps.unreachable'],
])('the answer %j stops the download with %s and keeps its progress', async (failure, code) => {
  const { downloadArea, getArea, getDownload, server } = await createTileFixture();
  server.failTile = (requestCount) => requestCount > 12 && failure;
  await downloadArea();
  expect(getDownload().error.code).toBe(code);
  expect(getArea().processedTileCount).toBe(12);
});

test("a captive portal's page is not stored as a tile", async () => {
  const { downloadArea, fileStore, getDownload, server } = await createTileFixture(XYZ_TILE_SOURCE);
  server.tileBytes = new TextEncoder().encode('<html>Log in</html>');
  await downloadArea();
  expect([getDownload().error.code, fileStore.files.size]).toEqual(['offlineMaps.unreachable', 0]);
});

test('completes when the finest zoom level is missing, and uses the next one', async () => {
  const { downloadArea, getArea, network, server, tiles } = await createTileFixture();
  server.maxZoom = 16;
  await downloadArea();
  network.setState({ isInternetReachable: false });
  expect(countMissingTiles(getArea())).toBe(FINEST_TILE_COUNT);
  expect(tiles.resolveTile(listTiles(TEST_AREA.bbox, 17)[0]).zoom).toBe(16);
});

test('does not request zoom levels that the source says it lacks', async () => {
  const { downloadArea, server } = await createTileFixture();
  server.advertisedMaxZoom = 16;
  await downloadArea();
  expect(server.tileUrls).toHaveLength(TILE_COUNT - FINEST_TILE_COUNT);
});

test('refuses an area that would use the reserved disk space', async () => {
  const { downloadArea, fileStore } = await createTileFixture();
  fileStore.freeBytes = RESERVED_DISK_BYTES + 1000;
  await expect(downloadArea()).rejects.toMatchObject({ code: 'offlineMaps.diskFull' });
});

test('a failed write stops the download and counts only the stored tiles', async () => {
  const { downloadArea, fileStore, getArea, getDownload } = await createTileFixture();
  fileStore.beforeWrite = () => {
    if (fileStore.files.size === 8) throw new Error('ENOSPC');
  };
  await downloadArea();
  expect(getDownload().error.code).toBe('offlineMaps.diskFull');
  expect(getArea().processedTileCount).toBe(8);
});

test('refuses an area with too many tiles', async () => {
  const { downloadArea } = await createTileFixture();
  await expect(downloadArea({ bbox: [5, 45, 15, 55] })).rejects.toMatchObject({
    code: 'offlineMaps.tooLarge',
  });
});

test('deleting an area during its download leaves no file and no record', async () => {
  const fixture = await createTileFixture();
  runDuringDownload(fixture, () => fixture.offlineAreas.deleteArea(fixture.getArea().id));
  await fixture.offlineAreas.createArea(TEST_AREA);
  await fixture.clock.advanceAsync(500);
  expect(fixture.server.tileUrls.length).toBeGreaterThanOrEqual(10);
  expect([fixture.fileStore.files.size, fixture.keyValueStore.entries.size]).toEqual([0, 0]);
});

test('deleting an area keeps the tiles of an overlapping one', async () => {
  const { downloadArea, fileStore, getArea, offlineAreas } = await createTileFixture();
  await downloadArea();
  await downloadArea({ name: 'Overlap' });
  await offlineAreas.deleteArea(getArea().id);
  expect(fileStore.files.size).toBe(TILE_COUNT);
});

test('a download is suspended for as long as the master switch is on', async () => {
  const fixture = await createTileFixture();
  const { clock, control, fileStore, getDownload, offlineAreas } = fixture;
  runDuringDownload(fixture, () => control.store.setState({ isMasterOn: true }));
  await offlineAreas.createArea(TEST_AREA);
  await clock.advanceAsync(5000, 100);
  expect([getDownload().status, fileStore.files.size]).toEqual(['suspended', 12]);

  control.store.setState({ isMasterOn: false });
  await fixture.waitForDownloadEnd();
  expect(fileStore.files.size).toBe(TILE_COUNT);
});

test('deleting an area does not wait for a request that gets no answer', async () => {
  const { clock, offlineAreas, tiles } = await createTileFixture();
  tiles.source.fetchTile = () => new Promise(() => undefined);
  const areaId = await offlineAreas.createArea(TEST_AREA);
  await clock.advanceAsync(100);
  offlineAreas.deleteArea(areaId);
  await clock.advanceAsync(100);
  expect(offlineAreas.store.getState().areas).toEqual([]);
});

test('a download that the end of the process interrupts resumes from its checkpoint', async () => {
  const fixture = await createTileFixture();
  const { clock, keyValueStore, server } = fixture;
  // The rate limit spreads the download over time, so that a checkpoint falls inside it.
  server.failTile = (requestCount) => [3, 12].includes(requestCount) && [429, 'rateLimitExceeded'];
  await fixture.offlineAreas.createArea(TEST_AREA);
  await clock.advanceAsync(3000, 100);
  const storedEntries = [...keyValueStore.entries];
  await fixture.waitForDownloadEnd();
  fixture.fileStore.files.clear();
  storedEntries.forEach(([key, text]) => keyValueStore.entries.set(key, text));
  await fixture.restartApp();

  fixture.offlineAreas.resumeDownload(fixture.getArea().id);
  await fixture.waitForDownloadEnd();

  expect(fixture.fileStore.files.size).toBe(TILE_COUNT - 6);
  expect(fixture.getArea().sizeMb).toBeCloseTo((TILE_COUNT * server.tileBytes.length) / 1e6, 9);
});
