import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(command) {
  const directories = process.env.PATH.split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

/** Throws a one-line error unless the Firebase emulators can run. */
export function assertEmulatorPrerequisites() {
  if (!findOnPath('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH; install it with "npm install -g firebase-tools@14".',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH; the Firestore emulator needs Java 17 or later.');
  }
}

/** Returns the path of Chromium, from CHROMIUM_PATH or PATH. */
export function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Throws a one-line error for the first of `portsByName` that is in use on `host`. */
export async function assertPortsAreFree(host, portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    await new Promise((resolve, reject) => {
      const server = createServer();
      server.once('error', (error) => {
        const problem =
          error.code === 'EADDRINUSE'
            ? 'is in use; stop the program that holds it'
            : `cannot be opened on ${host} (${error.code})`;
        reject(new Error(`Port ${port} (${name}) ${problem}.`));
      });
      server.listen(port, host, () => server.close(resolve));
    });
  }
}
