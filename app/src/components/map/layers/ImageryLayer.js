import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeTileBbox, listTiles } from '../../../domain/geometry/webMercator';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { mapColors } from '../../../theme/mapColors';
import { useAppTheme } from '../../../theme/theme';
import { useMapPlane, useMapRegion } from '../mapContext';
import { GridLayer } from './GridLayer';
import { getEdgeProps, TileImage } from './TileImage';

const MAX_TILE_ZOOM = 20;
const TILE_OVERLAP_PX = 0.75;
const PREVIOUS_LEVEL_LIFETIME_MS = 800;

const getTileKey = ({ zoom, x, y }) => `${zoom}/${x}/${y}`;

/** Keeps the tiles of the previous zoom level for a moment, to show under those still loading. */
function usePreviousLevel(zoom, resolvedTiles) {
  const [settled, setSettled] = useState({ zoom, tiles: resolvedTiles });
  useEffect(() => {
    const timer = setTimeout(
      () => setSettled({ zoom, tiles: resolvedTiles }),
      PREVIOUS_LEVEL_LIFETIME_MS,
    );
    return () => clearTimeout(timer);
  }, [zoom, resolvedTiles]);
  return Math.abs(settled.zoom - zoom) === 1 ? settled.tiles : [];
}

const ImageryTile = memo(function ImageryTile(tile) {
  const { tiles } = useServices();
  return (
    <TileImage
      {...getEdgeProps(computeTileBbox(tile))}
      cachePolicy="memory"
      headers={tile.headers}
      overlapPx={TILE_OVERLAP_PX}
      testID="imagery-tile"
      uri={tile.uri}
      onError={() => tiles.reportTileError(tile)}
    />
  );
});

const ImageryTiles = memo(function ImageryTiles({ zoom, resolvedTiles }) {
  const previousTiles = usePreviousLevel(zoom, resolvedTiles);
  const uniqueTiles = new Map(
    [...previousTiles, ...resolvedTiles].map((tile) => [getTileKey(tile), tile]),
  );
  return [...uniqueTiles]
    .sort(([, first], [, second]) => first.zoom - second.zoom)
    .map(([key, tile]) => <ImageryTile key={key} {...tile} />);
});

/** Draws the visible imagery tiles, dimmed at night, over a grid wherever one is missing. */
export const ImageryLayer = memo(function ImageryLayer() {
  const { tiles } = useServices();
  const { dark } = useAppTheme();
  const { plane } = useMapPlane();
  const { bbox, rectangle } = useMapRegion();
  useServiceState('tiles', (state) => state.revision);
  const zoom = Math.min(MAX_TILE_ZOOM, Math.round(plane.zoom));

  useEffect(() => {
    tiles.reportViewport({ bbox, zoom });
  }, [tiles, bbox, zoom]);

  const answers = listTiles(bbox, zoom).map((tile) => tiles.resolveTile(tile));
  const resolvedTiles = answers.filter(Boolean);
  const [left, top, right, bottom] = rectangle;
  return (
    <>
      {resolvedTiles.length < answers.length && <GridLayer />}
      <ImageryTiles resolvedTiles={resolvedTiles} zoom={zoom} />
      {dark && resolvedTiles.length > 0 && (
        <View style={[styles.scrim, { left, top, width: right - left, height: bottom - top }]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', backgroundColor: mapColors.nightScrim },
});
