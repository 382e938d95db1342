import { readImageBody, requestImagery } from './requestImagery';

/** Creates the tile source for self-hosted imagery at a `{z}/{x}/{y}` URL template. */
export function createXyzSource({ urlTemplate, attribution, maxZoom }, transport) {
  const getTileRequest = ({ zoom, x, y }) => ({
    uri: urlTemplate.replace('{z}', zoom).replace('{x}', x).replace('{y}', y),
  });

  return {
    maxZoom,
    attribution,
    getTileRequest,
    fetchTile: (tile) => requestImagery(transport, getTileRequest(tile), readImageBody),
    describeViewport: async () => ({ attribution, maxZoom }),
  };
}
