import { parentPort } from 'node:worker_threads';

import { drawTile } from './drawTile';

const JPEG_QUALITY = 84;

parentPort.on('message', ({ key, tile }) => {
  parentPort.postMessage({ key, bytes: drawTile(tile).encodeSync('jpeg', JPEG_QUALITY) });
});
