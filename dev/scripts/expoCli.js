import { spawn } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Starts the Expo CLI in a workspace, without network access or telemetry. */
export function spawnExpo(workspaceName, cliArguments, { environment, ...spawnOptions } = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.join(ROOT_DIRECTORY, workspaceName),
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
    ...spawnOptions,
  });
}
