import { computeTileRange } from '../../domain/geometry/webMercator';
import { watchInternet } from '../http/watchInternet';
import { TileError } from './requestImagery';

export const OUTAGE_RETRY_MS = 30_000;

const VIEWPORT_REQUEST_INTERVAL_MS = 2000;
/** The viewport is described again when it reaches another tile this many levels coarser. */
const VIEWPORT_KEY_LEVEL_COUNT = 2;

function getViewportKey({ bbox, zoom }) {
  const range = computeTileRange(bbox, Math.max(0, zoom - VIEWPORT_KEY_LEVEL_COUNT));
  return `${zoom}/${Object.values(range).join('/')}`;
}

/** Tracks whether `source` can serve tiles now, and its attribution and depth for the viewport. */
export function createOnlineImagery({ clock, network, source, onChange }) {
  let description = { attribution: source.attribution, maxZoom: source.maxZoom };
  let viewport = null;
  let describedKey = null;
  let hasInternet = false;
  let isProbing = false;
  let outageTimer = null;
  let viewportTimer = null;
  let stopWatching = null;

  const isAvailable = () => hasInternet && outageTimer === null;

  function endOutage() {
    clock.clearTimeout(outageTimer);
    outageTimer = null;
    describedKey = null;
    describeViewport();
    onChange({ shouldRetryFailures: true });
  }

  function handleRequestError(error) {
    if (error.code === TileError.NOT_FOUND || !isAvailable()) return;
    outageTimer = clock.setTimeout(endOutage, OUTAGE_RETRY_MS);
    onChange({ shouldRetryFailures: false });
  }

  function describeViewport() {
    if (!viewport || !isAvailable() || viewportTimer !== null) return;
    const key = getViewportKey(viewport);
    if (key === describedKey) return;
    describedKey = key;
    viewportTimer = clock.setTimeout(() => {
      viewportTimer = null;
      describeViewport();
    }, VIEWPORT_REQUEST_INTERVAL_MS);
    source.describeViewport(viewport).then((nextDescription) => {
      const hasOtherDepth = nextDescription.maxZoom !== description.maxZoom;
      const hasOtherAttribution = nextDescription.attribution !== description.attribution;
      description = nextDescription;
      if (hasOtherDepth || hasOtherAttribution) onChange({ shouldRetryFailures: false });
    }, handleRequestError);
  }

  return {
    getAttribution: () => (isAvailable() ? description.attribution : null),

    getTileRequest: (tile) =>
      isAvailable() && tile.zoom <= description.maxZoom ? source.getTileRequest(tile) : null,

    setViewport(nextViewport) {
      viewport = nextViewport;
      describeViewport();
    },

    /** An image view does not say why it failed. Fetching the tile does, and renews a session. */
    async probeTile(tile) {
      if (isProbing || !isAvailable()) return;
      isProbing = true;
      await source.fetchTile(tile).catch(handleRequestError);
      isProbing = false;
    },

    start() {
      stopWatching = watchInternet(network, (value) => {
        hasInternet = value;
        endOutage();
      });
    },

    stop() {
      hasInternet = false;
      stopWatching?.();
      clock.clearTimeout(outageTimer);
      clock.clearTimeout(viewportTimer);
    },
  };
}
