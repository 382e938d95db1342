import { LOOPBACK_HOST } from '@drawbar/dev/firebase/emulatorSettings';
import { ROOT_DIRECTORY, spawnExpo } from '@drawbar/dev/scripts/expoCli';
import express from 'express';
import { once } from 'node:events';
import path from 'node:path';

/**
 * Builds the dev entry point for the browser and serves it; resolves to `{url, close}`. With
 * DRAWBAR_PREVIEW_URL set, that running preview is used instead. `isDevelopmentBuild` keeps
 * React's warnings.
 */
export async function startPreview({ isDevelopmentBuild = false } = {}) {
  if (process.env.DRAWBAR_PREVIEW_URL)
    return { url: process.env.DRAWBAR_PREVIEW_URL, close: () => undefined };

  const outputDirectory = path.join(
    ROOT_DIRECTORY,
    'dev/dist',
    isDevelopmentBuild ? 'development' : 'production',
  );
  const modeOptions = isDevelopmentBuild ? ['--dev'] : [];
  const exporter = spawnExpo(
    'dev',
    ['export', '--platform', 'web', '--output-dir', outputDirectory, ...modeOptions],
    {
      environment: { CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`The preview's export exited with status ${exitCode}.`);

  const server = express()
    .use(express.static(outputDirectory))
    .use((request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, close: () => server.close() };
}
