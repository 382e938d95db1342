import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseJson from '../../firebase.json';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorSettings';
import { ensureDevelopmentKeys } from './ensureDevelopmentKeys';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
// The CLI writes its debug logs to the working directory.
const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, '.firebase');
const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_FAILURE_MESSAGE = 'Failed to load function definition';
const START_TIMEOUT_MS = 180_000;

// The CLI has no option for the host, so another host needs another configuration file.
function resolveConfigPath(host) {
  if (host === LOOPBACK_HOST) return path.join(ROOT_DIRECTORY, 'firebase.json');
  const { auth, functions } = firebaseJson.emulators;
  const emulators = {
    ...firebaseJson.emulators,
    auth: { ...auth, host },
    functions: { ...functions, host },
  };
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.local.json');
  writeFileSync(configPath, JSON.stringify({ ...firebaseJson, emulators }));
  return configPath;
}

function spawnCli(host) {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const cliArguments = [
    'emulators:start',
    `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
    `--project=${EMULATOR_PROJECT_ID}`,
    `--config=${resolveConfigPath(host)}`,
  ];
  return spawn('firebase', cliArguments, {
    cwd: LOG_DIRECTORY,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT makes the CLI exit without stopping Java, so only `close` may signal it.
    detached: true,
  });
}

function waitUntilReady(cli) {
  return new Promise((resolve, reject) => {
    let output = '';
    const rejectWithOutput = (reason) => {
      const errorLine = output.match(/^.*(Error|Failed).*$/m)?.[0] ?? `see ${LOG_DIRECTORY}`;
      reject(new Error(`The Firebase emulators ${reason}: ${errorLine}`));
    };
    const readOutput = (chunk) => {
      output += chunk;
      if (output.includes(FUNCTIONS_FAILURE_MESSAGE)) rejectWithOutput('could not load functions/');
      else if (output.includes(READY_MESSAGE)) resolve();
    };
    cli.stdout.on('data', readOutput);
    cli.stderr.on('data', readOutput);
    cli.once('close', (exitCode) => rejectWithOutput(`exited with status ${exitCode}`));
    cli.once('error', (error) =>
      reject(new Error(`The "firebase" CLI must be installed and on PATH (${error.code}).`)),
    );
    setTimeout(() => rejectWithOutput('did not start in time'), START_TIMEOUT_MS).unref();
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators and resolves to `{close}` once they are
 * ready. `host` is the bind address of Auth and Functions; Firestore always stays on loopback.
 */
export async function startFirebaseEmulators({ host = LOOPBACK_HOST } = {}) {
  ensureDevelopmentKeys();
  const cli = spawnCli(host);
  const interruptCli = () => cli.kill('SIGINT');
  process.once('exit', interruptCli);

  async function close() {
    process.off('exit', interruptCli);
    const isRunning = cli.pid !== undefined && cli.exitCode === null && cli.signalCode === null;
    if (!isRunning) return;
    interruptCli();
    await once(cli, 'exit');
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
