import { EMULATOR_PORTS, LOOPBACK_HOST } from '@drawbar/dev/firebase/emulatorSettings';
import { seedAccounts } from '@drawbar/dev/firebase/seedAccounts';
import { startFirebaseEmulators } from '@drawbar/dev/firebase/startFirebaseEmulators';
import {
  assertEmulatorPrerequisites,
  assertPortsAreFree,
  findChromium,
} from '@drawbar/dev/scripts/prerequisites';
import { runWithCleanup } from '@drawbar/dev/scripts/runWithCleanup';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPreview } from './support/startPreview';

async function runTestCommand(modulePath, commandArguments, environment) {
  const child = spawn(process.execPath, [require.resolve(modulePath), ...commandArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) process.exitCode = 1;
}

runWithCleanup(async (addResource) => {
  assertEmulatorPrerequisites();
  findChromium();
  await assertPortsAreFree(LOOPBACK_HOST, EMULATOR_PORTS);

  console.log('Starting the Firebase emulators and building the preview…');
  const [preview] = await Promise.all([
    addResource(startPreview()),
    addResource(startFirebaseEmulators()),
  ]);
  await runTestCommand('jest/bin/jest', ['--runInBand', '--selectProjects', 'emulator']);
  await seedAccounts();
  await runTestCommand('@playwright/test/cli', ['test', ...process.argv.slice(2)], {
    DRAWBAR_PREVIEW_URL: preview.url,
  });
});
