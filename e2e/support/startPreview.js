import { LOOPBACK_HOST } from '@drawbar/dev/firebase/emulatorSettings';
import { ROOT_DIRECTORY, spawnExpo } from '@drawbar/dev/scripts/expoCli';
import { assertPortsAreFree } from '@drawbar/dev/scripts/prerequisites';
import { startMetro } from '@drawbar/dev/scripts/startMetro';
import { DEVELOPMENT_PORTS } from '@drawbar/dev/serviceAddresses';
import express from 'express';
import { once } from 'node:events';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist/production');

async function serveProductionBuild() {
  const exporter = spawnExpo(
    'dev',
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    {
      environment: { CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`The preview's export exited with status ${exitCode}.`);

  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, close: () => server.close() };
}

// A development export would bundle the phone's adapters too; Metro leaves them until imported.
async function serveDevelopmentBuild() {
  const port = DEVELOPMENT_PORTS.preview;
  await assertPortsAreFree(LOOPBACK_HOST, { preview: port });
  const { ready, close } = startMetro({ host: LOOPBACK_HOST, port });
  await ready.catch(async (error) => {
    await close();
    throw error;
  });
  return { url: `http://${LOOPBACK_HOST}:${port}`, close };
}

/**
 * Builds the dev entry point for the browser and serves it; resolves to `{url, close}`. With
 * DRAWBAR_PREVIEW_URL set, that running preview is used instead. `isDevelopmentBuild` keeps
 * React's warnings.
 */
export async function startPreview({ isDevelopmentBuild = false } = {}) {
  const url = process.env.DRAWBAR_PREVIEW_URL;
  if (url) return { url, close: () => undefined };
  return isDevelopmentBuild ? serveDevelopmentBuild() : serveProductionBuild();
}
