import { AppError } from '../../domain/AppError';
import { readJsonBody } from '../http/readJsonBody';
import { runAbortable } from '../http/runAbortable';

const REQUEST_TIMEOUT_MS = 20_000;

/** The first two bytes of a JPEG, a PNG and a WebP file. */
const IMAGE_SIGNATURES = [0xffd8, 0x8950, 0x5249];

export const TileError = {
  NOT_FOUND: 'offlineMaps.noImagery',
  QUOTA_EXCEEDED: 'offlineMaps.quotaExceeded',
  RATE_LIMITED: 'offlineMaps.rateLimited',
  REFUSED: 'offlineMaps.refused',
  SESSION_EXPIRED: 'offlineMaps.sessionExpired',
  UNREACHABLE: 'offlineMaps.unreachable',
};

const ERROR_BY_GOOGLE_REASON = {
  expired: TileError.SESSION_EXPIRED,
  notFound: TileError.NOT_FOUND,
  quotaExceeded: TileError.QUOTA_EXCEEDED,
  rateLimitExceeded: TileError.RATE_LIMITED,
};

const ERROR_BY_HTTP_STATUS = {
  204: TileError.NOT_FOUND,
  400: TileError.REFUSED,
  401: TileError.REFUSED,
  403: TileError.REFUSED,
  404: TileError.NOT_FOUND,
  429: TileError.RATE_LIMITED,
};
const HTTP_OK = 200;

async function createResponseError(response) {
  const reason = (await readJsonBody(response))?.error?.errors?.[0]?.reason;
  const code =
    ERROR_BY_GOOGLE_REASON[reason] ??
    ERROR_BY_HTTP_STATUS[response.status] ??
    TileError.UNREACHABLE;
  return new AppError(code, `Tile server answered status=${response.status} reason=${reason}`);
}

/** Reads a response as an image; a captive portal's page must not be stored as a tile. */
export async function readImageBody(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!IMAGE_SIGNATURES.includes((bytes[0] << 8) | bytes[1])) {
    throw new Error(`Response of byteLength=${bytes.length} is not an image`);
  }
  return bytes;
}

/** Resolves to `readBody(response)`, or rejects with an AppError whose code is a `TileError`. */
export async function requestImagery({ clock, fetch }, { uri, ...options }, readBody) {
  try {
    return await runAbortable(clock, REQUEST_TIMEOUT_MS, async (signal) => {
      const response = await fetch(uri, { ...options, signal });
      if (response.status !== HTTP_OK) throw await createResponseError(response);
      return readBody(response);
    });
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(TileError.UNREACHABLE, `Tile request failed: ${error.message}`);
  }
}
