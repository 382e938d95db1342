import { GOOGLE_TILE_SOURCE, XYZ_TILE_SOURCE } from '@drawbar/testing/memoryTileServer';
import { createTileFixture, TEST_AREA } from '@drawbar/testing/createTileFixture';
import { listTiles } from '../../domain/geometry/webMercator';
import { getAncestorTile } from '../../domain/tiles/createTilePyramid';
import { OUTAGE_RETRY_MS } from './createOnlineImagery';

const [TILE] = listTiles(TEST_AREA.bbox, 17);
const TILE_PATH = `17/${TILE.x}/${TILE.y}`;

async function showMap({ clock, tiles }) {
  tiles.reportViewport({ bbox: TEST_AREA.bbox, zoom: 16.6 });
  await clock.advanceAsync(50);
}

async function createMapFixture(tileSource) {
  const fixture = await createTileFixture(tileSource);
  await showMap(fixture);
  return fixture;
}

async function failTile({ clock, tiles }) {
  tiles.reportTileError(tiles.resolveTile(TILE));
  await clock.advanceAsync(50);
}

test('without a source the map has the grid and no attribution', async () => {
  const { tiles } = await createMapFixture(null);
  expect(tiles.resolveTile(TILE)).toBeNull();
  expect(tiles.store.getState()).toMatchObject({ hasSource: false, attribution: null });
});

test('an XYZ source fills its template and shows its attribution', async () => {
  const { tiles } = await createMapFixture(XYZ_TILE_SOURCE);
  expect(tiles.resolveTile(TILE).uri).toBe(`http://127.0.0.1/ortho/${TILE_PATH}.jpg`);
  expect(tiles.store.getState().attribution).toBe('© Test Survey');
});

test("a Google tile carries the session, the key and the key's headers", async () => {
  const { tiles } = await createMapFixture();
  expect(tiles.resolveTile(TILE)).toEqual({
    ...TILE,
    uri: `http://127.0.0.1/v1/2dtiles/${TILE_PATH}?session=session1&key=test-key`,
    headers: GOOGLE_TILE_SOURCE.headers,
  });
});

test("Google's attribution has the provider and the viewport's copyright", async () => {
  const { tiles } = await createMapFixture();
  expect(tiles.store.getState().attribution).toBe('Google Maps · Imagery © Test');
});

test("a zoom beyond the viewport's imagery resolves to the finest ancestor", async () => {
  const fixture = await createTileFixture();
  fixture.server.advertisedMaxZoom = 15;
  await showMap(fixture);
  expect(fixture.tiles.resolveTile(TILE)).toMatchObject(getAncestorTile(TILE, 2));
});

test('a tile that fails with an expired session is offered in a new one', async () => {
  const fixture = await createMapFixture();
  fixture.server.expireSession();
  await failTile(fixture);
  expect(fixture.tiles.resolveTile(TILE)).toMatchObject({
    ...TILE,
    uri: expect.stringContaining('session=session2'),
  });
});

test('a tile that the source lacks is replaced by its parent', async () => {
  const fixture = await createMapFixture();
  fixture.server.maxZoom = 16;
  await failTile(fixture);
  expect(fixture.tiles.resolveTile(TILE)).toMatchObject(getAncestorTile(TILE, 1));
});

test('an unreachable source shows the grid, and is tried again later', async () => {
  const fixture = await createMapFixture();
  fixture.server.failTile = () => [503];
  await failTile(fixture);
  expect(fixture.tiles.resolveTile(TILE)).toBeNull();
  await fixture.clock.advanceAsync(OUTAGE_RETRY_MS, 1000);
  expect(fixture.tiles.resolveTile(TILE)).toMatchObject(TILE);
});

describe('offline after a restart', () => {
  async function createOfflineFixture() {
    const fixture = await createTileFixture();
    await fixture.downloadArea();
    fixture.network.setState({ isInternetReachable: false });
    await fixture.restartApp();
    await showMap(fixture);
    return fixture;
  }

  test('a downloaded tile resolves to its file, with the stored attribution', async () => {
    const { tiles, fileStore } = await createOfflineFixture();
    expect(fileStore.files.has(tiles.resolveTile(TILE).uri.replace('memory:///', ''))).toBe(true);
    expect(tiles.store.getState().attribution).toBe('Google Maps · Imagery © Test');
  });

  test('a finer zoom resolves to the downloaded ancestor', async () => {
    const { tiles } = await createOfflineFixture();
    expect(tiles.resolveTile({ zoom: 19, x: TILE.x * 4, y: TILE.y * 4 })).toMatchObject(TILE);
  });

  test('ground outside the area has the grid', async () => {
    const { tiles } = await createOfflineFixture();
    expect(tiles.resolveTile({ ...TILE, x: TILE.x + 200 })).toBeNull();
  });
});
