import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';
import { hasOverlap } from '../../domain/tiles/offlineAreaRules';
import { readImageBody, requestImagery, TileError } from './requestImagery';

const PROVIDER_NAME = 'Google Maps';
const MAX_ZOOM = 22;
const SESSION_REQUEST = { mapType: 'satellite', language: 'en-US', region: 'US' };
const SESSION_RENEWAL_MARGIN_MS = millisecondsInHour;
const MIN_SESSION_USE_MS = millisecondsInHour;

const sessionSchema = z.object({ session: z.string(), expiry: z.coerce.number() });
const viewportSchema = z.object({
  copyright: z.string().default(''),
  maxZoomRects: z
    .array(
      z.object({
        maxZoom: z.number(),
        west: z.number(),
        south: z.number(),
        east: z.number(),
        north: z.number(),
      }),
    )
    .default([]),
});

const parseJsonWith = (schema) => async (response) => schema.parse(await response.json());

function findMaxZoom(rectangles, bbox) {
  const zooms = rectangles
    .filter(({ west, south, east, north }) => hasOverlap([west, south, east, north], bbox))
    .map((rectangle) => rectangle.maxZoom);
  return zooms.length > 0 ? Math.max(...zooms) : MAX_ZOOM;
}

/** Creates the tile source for the Google Map Tiles API. It opens and renews its own session. */
export function createGoogleSource({ baseUrl, apiKey, headers }, transport, onSessionChange) {
  let session = null;
  let pendingSession = null;

  const createRequest = (path, parameters) => ({
    uri: `${baseUrl}${path}?${new URLSearchParams({ ...parameters, key: apiKey })}`,
    headers,
  });
  const createTileRequest = ({ zoom, x, y }, token) =>
    createRequest(`/v1/2dtiles/${zoom}/${x}/${y}`, { session: token });

  async function openSession() {
    const request = {
      ...createRequest('/v1/createSession', {}),
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(SESSION_REQUEST),
    };
    const reply = await requestImagery(transport, request, parseJsonWith(sessionSchema));
    // A device clock that is ahead of the expiry must not open a session for every request.
    const renewAtMs = Math.max(
      reply.expiry * millisecondsInSecond - SESSION_RENEWAL_MARGIN_MS,
      transport.clock.getEpochMs() + MIN_SESSION_USE_MS,
    );
    session = { token: reply.session, renewAtMs };
    onSessionChange();
    return session.token;
  }

  async function getSessionToken() {
    if (session && transport.clock.getEpochMs() < session.renewAtMs) return session.token;
    pendingSession ??= openSession().finally(() => {
      pendingSession = null;
    });
    return pendingSession;
  }

  async function requestInSession(createSessionRequest, readBody) {
    const token = await getSessionToken();
    try {
      return await requestImagery(transport, createSessionRequest(token), readBody);
    } catch (error) {
      if (error.code !== TileError.SESSION_EXPIRED) throw error;
      // A concurrent request may have renewed the session already.
      if (session?.token === token) session = null;
      return requestImagery(transport, createSessionRequest(await getSessionToken()), readBody);
    }
  }

  return {
    maxZoom: MAX_ZOOM,
    attribution: PROVIDER_NAME,
    getTileRequest: (tile) => session && createTileRequest(tile, session.token),
    fetchTile: (tile) => requestInSession((token) => createTileRequest(tile, token), readImageBody),

    async describeViewport({ bbox, zoom }) {
      const [west, south, east, north] = bbox;
      const { copyright, maxZoomRects } = await requestInSession(
        (token) =>
          createRequest('/tile/v1/viewport', { session: token, zoom, north, south, east, west }),
        parseJsonWith(viewportSchema),
      );
      return {
        attribution: [PROVIDER_NAME, copyright].filter(Boolean).join(' · '),
        maxZoom: findMaxZoom(maxZoomRects, bbox),
      };
    },
  };
}
