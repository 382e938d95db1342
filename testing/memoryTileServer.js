export const GOOGLE_TILE_SOURCE = {
  kind: 'google',
  baseUrl: 'http://127.0.0.1',
  apiKey: 'test-key',
  headers: { 'X-Android-Package': 'test.drawbar' },
};
export const XYZ_TILE_SOURCE = {
  kind: 'xyz',
  urlTemplate: 'http://127.0.0.1/ortho/{z}/{x}/{y}.jpg',
  attribution: '© Test Survey',
  maxZoom: 18,
};

const SESSION_LIFETIME_S = 14 * 24 * 3600;
const TILE_PATH_PATTERN = /\/(\d+)\/\d+\/\d+(\.jpg)?(\?|$)/;
const WORLD = { west: -180, south: -90, east: 180, north: 90 };

const createJsonResponse = (status, body) => ({ status, json: async () => body });
const createErrorResponse = (status, reason) =>
  createJsonResponse(status, { error: { code: status, errors: [{ reason }] } });

/**
 * A `fetch` that serves both tile sources from memory. `failTile(tileRequestCount)` may return
 * `[status, reason]` or throw; `tileBytes`, `maxZoom` and `advertisedMaxZoom` can be replaced.
 */
export function createMemoryTileServer(clock) {
  let sessionToken = null;

  function createSession() {
    server.sessionCount += 1;
    sessionToken = `session${server.sessionCount}`;
    const expiry = String(Math.floor(clock.getEpochMs() / 1000) + server.sessionLifetimeS);
    return createJsonResponse(200, { session: sessionToken, expiry });
  }

  function serveTile(url) {
    server.tileUrls.push(url);
    const failure = server.failTile?.(server.tileUrls.length);
    if (failure) return createErrorResponse(...failure);
    const zoom = Number(TILE_PATH_PATTERN.exec(url)[1]);
    if (zoom > server.maxZoom) return createErrorResponse(404, 'notFound');
    return { status: 200, arrayBuffer: async () => server.tileBytes.slice().buffer };
  }

  const server = {
    advertisedMaxZoom: 20,
    maxZoom: 20,
    failTile: null,
    sessionCount: 0,
    sessionLifetimeS: SESSION_LIFETIME_S,
    tileBytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    tileUrls: [],

    expireSession() {
      sessionToken = null;
    },

    async fetch(url) {
      if (url.includes('/v1/createSession')) return createSession();
      if (url.includes('session=') && !url.includes(`session=${sessionToken}&`)) {
        return createErrorResponse(400, 'expired');
      }
      if (!url.includes('/viewport')) return serveTile(url);
      const maxZoomRects = [{ ...WORLD, maxZoom: server.advertisedMaxZoom }];
      return createJsonResponse(200, { copyright: 'Imagery © Test', maxZoomRects });
    },
  };
  return server;
}
