import { derivePublicKey, generatePrivateKey } from '@drawbar/functions/src/licenseToken';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../firebase/emulatorSettings';
import { ensureDevelopmentKeys } from '../firebase/ensureDevelopmentKeys';
import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from '../firebase/testLogins';
import { ROOT_DIRECTORY, spawnExpo } from './expoCli';
import { runWithCleanup } from './runWithCleanup';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|functions|testing)\//;

async function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // hermesc has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const exporter = spawnExpo(
    'app',
    ['export', '--source-maps', ...platformOptions, ...bytecodeOptions],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      environment: {
        CI: '1',
        DRAWBAR_APPLICATION_ID: 'example.drawbar',
        DRAWBAR_FIREBASE_API_KEY: 'example',
        DRAWBAR_FIREBASE_PROJECT_ID: 'example',
        DRAWBAR_FUNCTIONS_URL: 'https://functions.example',
        DRAWBAR_LICENSE_PUBLIC_KEY: derivePublicKey(generatePrivateKey(), 'release'),
      },
    },
  );
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) throw new Error(`The release export exited with status ${exitCode}.`);
}

function listForbiddenTexts() {
  const { privateKey, publicKey } = ensureDevelopmentKeys();
  return [
    ...Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]),
    ...Object.values(EMULATOR_PORTS).map((port) => `127.0.0.1:${port}`),
    DEMO_GATEWAY_SERIAL,
    EMULATOR_PROJECT_ID,
    privateKey,
    publicKey,
  ];
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundle = readFileSync(path.join(directory, bundleName));
  const { sources } = JSON.parse(readFileSync(path.join(directory, `${bundleName}.map`), 'utf8'));
  if (!sources.includes('/app/src/App.js'))
    throw new Error(`The ${platform} source map does not list /app/src/App.js.`);

  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...listForbiddenTexts().filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0)
    throw new Error(`The ${platform} release contains ${findings.join(', ')}.`);
  console.log(
    `${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, nothing from development`,
  );
}

runWithCleanup(async () => {
  await exportBundles();
  PLATFORMS.forEach(checkBundle);
});
