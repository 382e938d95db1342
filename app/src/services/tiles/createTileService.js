import { createStore } from 'zustand/vanilla';
import { createTilePyramid, getAncestorTile } from '../../domain/tiles/createTilePyramid';
import { getTilePath, hasOverlap, isTileStored } from '../../domain/tiles/offlineAreaRules';
import { createGoogleSource } from './createGoogleSource';
import { createOnlineImagery } from './createOnlineImagery';
import { createXyzSource } from './createXyzSource';

/**
 * A source has `maxZoom`, `attribution`, `getTileRequest(tile)` (null until it has a session),
 * `fetchTile(tile)` and `describeViewport({bbox, zoom})`.
 */
const SOURCE_FACTORIES = { google: createGoogleSource, xyz: createXyzSource };

/** Stretched further than this, a coarser tile is a blur and the grid serves better. */
const MAX_ANCESTOR_LEVEL_COUNT = 6;
const FAILED_TILE_RETRY_MS = 60_000;

/** Tells the map where to find each tile: in a downloaded area, online, or nowhere. */
export function createTileService({ clock, config, fetch, fileStore, network }) {
  const { tileSource } = config;
  const source =
    tileSource && SOURCE_FACTORIES[tileSource.kind](tileSource, { clock, fetch }, publishRevision);
  const online =
    source && createOnlineImagery({ clock, network, source, onChange: handleOnlineChange });
  const store = createStore(() => ({ hasSource: Boolean(source), attribution: null, revision: 0 }));
  const failedUris = new Set();
  let storedAreas = [];
  let viewportBbox = null;
  let retryTimer = null;

  function computeAttribution() {
    const visibleAreas = storedAreas.filter(
      ({ area }) => viewportBbox && hasOverlap(area.bbox, viewportBbox),
    );
    const texts = [online?.getAttribution(), ...visibleAreas.map(({ area }) => area.attribution)];
    const credits = texts.filter(Boolean).flatMap((text) => text.split(' · '));
    return [...new Set(credits)].join(' · ') || null;
  }

  function publishRevision() {
    store.setState(({ revision }) => ({
      revision: revision + 1,
      attribution: computeAttribution(),
    }));
  }

  function retryFailedTiles() {
    clock.clearTimeout(retryTimer);
    retryTimer = null;
    failedUris.clear();
    publishRevision();
  }

  function handleOnlineChange({ shouldRetryFailures }) {
    if (shouldRetryFailures) retryFailedTiles();
    else publishRevision();
  }

  function findStoredTile(tile) {
    for (const { area, pyramid } of storedAreas) {
      if (!isTileStored(area, pyramid.findIndex(tile))) continue;
      const uri = fileStore.getFileUri(getTilePath(area.id, tile));
      if (!failedUris.has(uri)) return { ...tile, uri };
    }
    return null;
  }

  function findOnlineTile(tile) {
    const request = online?.getTileRequest(tile);
    return request && !failedUris.has(request.uri) ? { ...tile, ...request } : null;
  }

  return {
    store,
    /** The configured tile source, or null. */
    source,

    /** Returns `{uri, headers?, zoom, x, y}` of the tile or its finest available ancestor. */
    resolveTile(tile) {
      const maxLevelCount = Math.min(MAX_ANCESTOR_LEVEL_COUNT, tile.zoom);
      for (let levelCount = 0; levelCount <= maxLevelCount; levelCount += 1) {
        const candidate = getAncestorTile(tile, levelCount);
        const resolvedTile = findStoredTile(candidate) ?? findOnlineTile(candidate);
        if (resolvedTile) return resolvedTile;
      }
      return null;
    },

    /** Takes a result of `resolveTile` whose image did not load, and stops offering it. */
    reportTileError({ uri, zoom, x, y }) {
      if (failedUris.has(uri)) return;
      failedUris.add(uri);
      retryTimer ??= clock.setTimeout(retryFailedTiles, FAILED_TILE_RETRY_MS);
      const tile = { zoom, x, y };
      if (online?.getTileRequest(tile)?.uri === uri) online.probeTile(tile);
      publishRevision();
    },

    reportViewport({ bbox, zoom }) {
      viewportBbox = bbox;
      online?.setViewport({ bbox, zoom: Math.min(Math.round(zoom), source.maxZoom) });
      const attribution = computeAttribution();
      if (attribution !== store.getState().attribution) store.setState({ attribution });
    },

    /** Replaces the offline areas, complete or not, whose tiles the map may use. */
    setStoredAreas(areas) {
      storedAreas = areas.map((area) => ({ area, pyramid: createTilePyramid(area) }));
      publishRevision();
    },

    load: async () => online?.start(),

    dispose() {
      online?.stop();
      clock.clearTimeout(retryTimer);
    },
  };
}
