import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [directory, ...pathPatterns] = process.argv.slice(2);
const samplesDirectory = resolve(process.env.INIT_CWD ?? '.', directory ?? '');
if (!directory || !existsSync(samplesDirectory)) {
  console.error('Usage: npm run test:samples -- DIRECTORY [PATTERN]; DIRECTORY must exist.');
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), ...pathPatterns, '--selectProjects', 'samples'],
  { stdio: 'inherit', env: { ...process.env, SAMPLES_DIRECTORY: samplesDirectory } },
);
process.exit(status ?? 1);
