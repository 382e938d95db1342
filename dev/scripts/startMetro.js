import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../firebase/emulatorSettings';
import { spawnExpo } from './expoCli';

const POLL_INTERVAL_MS = 500;
const SCRIPT_SOURCE_PATTERN = /<script src="([^"]+)"/;

const isRunning = (child) => child.exitCode === null && child.signalCode === null;

async function waitForPage(metro, url) {
  while (isRunning(metro)) {
    // The request is refused until Metro listens.
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro exited with status ${metro.exitCode}.`);
}

/** Starts Metro for the dev entry point. `ready` resolves once the preview's bundle is built. */
export function startMetro({ host, port, environment }) {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = spawnExpo('dev', ['start', '--dev-client', hostOption, '--port', String(port)], {
    environment: {
      ...environment,
      // Without this, "localhost" can resolve to ::1 only, and 127.0.0.1 would be refused.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });

  async function buildPreview() {
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const [, bundlePath] = SCRIPT_SOURCE_PATTERN.exec(await waitForPage(metro, url));
    const response = await fetch(new URL(bundlePath, url));
    await response.arrayBuffer();
    if (!response.ok)
      throw new Error(`Metro could not build the preview (status ${response.status}).`);
  }

  return {
    ready: buildPreview(),
    async close() {
      if (!isRunning(metro)) return;
      metro.kill('SIGTERM');
      await once(metro, 'exit');
    },
  };
}
