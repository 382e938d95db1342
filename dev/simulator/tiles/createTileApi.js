import { TILE_SIZE_PX } from '@drawbar/app/src/domain/geometry/webMercator';
import cors from 'cors';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

const SESSION_LIFETIME_S = 14 * 24 * 3600;
const MAX_API_ZOOM = 22;
const COPYRIGHT = 'Generated demo imagery';
const WORLD_RECTANGLE = { north: 90, south: -90, east: 180, west: -180 };

/** The API's error reasons, with the HTTP status and status name that the stand-in gives them. */
const ERRORS = {
  required: [400, 'INVALID_ARGUMENT'],
  invalid: [400, 'INVALID_ARGUMENT'],
  expired: [400, 'INVALID_ARGUMENT'],
  forbidden: [403, 'PERMISSION_DENIED'],
  notFound: [404, 'NOT_FOUND'],
  quotaExceeded: [429, 'RESOURCE_EXHAUSTED'],
  rateLimitExceeded: [429, 'RESOURCE_EXHAUSTED'],
};

/** The failures that can be switched on. `offline` closes the connection without an answer. */
export const TILE_FAILURES = ['forbidden', 'quotaExceeded', 'rateLimitExceeded', 'offline'];

class TileApiError extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

function requireParameters(values, names) {
  const missingName = names.find((name) => !values?.[name]);
  if (missingName) throw new TileApiError('required', `Missing parameter "${missingName}".`);
}

function parseTile(parameters) {
  const [zoom, x, y] = [parameters.zoom, parameters.x, parameters.y].map(Number);
  const isIndex = (value, count) => Number.isInteger(value) && value >= 0 && value < count;
  if (!isIndex(zoom, MAX_API_ZOOM + 1) || !isIndex(x, 2 ** zoom) || !isIndex(y, 2 ** zoom)) {
    throw new TileApiError('invalid', `Invalid tile zoom=${zoom} x=${x} y=${y}.`);
  }
  return { zoom, x, y };
}

function sendError(error, request, response, next) {
  if (!(error instanceof TileApiError)) return next(error);
  const { reason, message } = error;
  const [code, status] = ERRORS[reason];
  return response
    .status(code)
    .json({ error: { code, message, errors: [{ message, domain: 'global', reason }], status } });
}

/** Creates a stand-in for the Map Tiles API, and an XYZ source at /xyz/{z}/{x}/{y}.jpg. */
export function createTileApi({ clock, renderer }) {
  const settings = { failure: null, maxZoom: 20, delayMs: 0 };
  const expiriesS = new Map();
  let servedTileCount = 0;

  const getEpochS = () => Math.floor(clock.getEpochMs() / 1000);

  async function applyFailure(request, response, next) {
    if (settings.delayMs > 0) await delay(settings.delayMs, null, { ref: false });
    if (settings.failure === 'offline') request.socket.destroy();
    else if (settings.failure)
      throw new TileApiError(settings.failure, `Simulated ${settings.failure} error.`);
    else next();
  }

  function createSession(request, response) {
    requireParameters(request.query, ['key']);
    requireParameters(request.body, ['mapType', 'language', 'region']);
    const session = randomUUID();
    expiriesS.set(session, getEpochS() + SESSION_LIFETIME_S);
    const expiry = String(expiriesS.get(session));
    response.json({
      session,
      expiry,
      tileWidth: TILE_SIZE_PX,
      tileHeight: TILE_SIZE_PX,
      imageFormat: 'jpeg',
    });
  }

  // An unknown token counts as expired, since the app keeps its session when this server restarts.
  function checkSession(request, response, next) {
    requireParameters(request.query, ['key', 'session']);
    if (!(expiriesS.get(request.query.session) > getEpochS())) {
      throw new TileApiError('expired', 'The session token has expired.');
    }
    next();
  }

  async function sendTile(request, response) {
    const tile = parseTile(request.params);
    if (tile.zoom > settings.maxZoom)
      throw new TileApiError('notFound', `No imagery at zoom=${tile.zoom}.`);
    const bytes = await renderer.renderTile(tile);
    servedTileCount += 1;
    response.type('jpeg').set('Cache-Control', 'no-cache').send(bytes);
  }

  function sendViewport(request, response) {
    requireParameters(request.query, ['zoom', ...Object.keys(WORLD_RECTANGLE)]);
    response.json({
      copyright: COPYRIGHT,
      maxZoomRects: [{ maxZoom: settings.maxZoom, ...WORLD_RECTANGLE }],
    });
  }

  const router = express
    .Router()
    .use(cors(), applyFailure)
    .post('/v1/createSession', express.json(), createSession)
    .get('/v1/2dtiles/:zoom/:x/:y', checkSession, sendTile)
    .get('/tile/v1/viewport', checkSession, sendViewport)
    .get('/xyz/:zoom/:x/:y.jpg', sendTile)
    .use(sendError);

  return {
    router,
    /** Sets any of `failure` (one of TILE_FAILURES, or null), `maxZoom` and `delayMs`. */
    configure: (changes) => Object.assign(settings, changes),
    expireSessions: () => expiriesS.clear(),
    getState: () => ({ ...settings, sessionCount: expiriesS.size, servedTileCount }),
  };
}
