import '@drawbar/testing/setUpNode';
import { extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { inspectDeviceDescriptor } from './inspectDeviceDescriptor';
import { inspectFarmData } from './inspectFarmData';
import { inspectObjectPool } from './inspectObjectPool';

const USAGE =
  'Usage: npm run -s inspect-file -- PATH [--rate-attribute NAME] [--position=LAT,LON]…';

function parsePosition(text) {
  const values = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  if (values.length !== 2 || !values.every(Number.isFinite)) {
    throw new Error(`--position must be LAT,LON in degrees, not "${text}"`);
  }
  return { lat: values[0], lon: values[1] };
}

async function inspectFile() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'rate-attribute': { type: 'string' },
      position: { type: 'string', multiple: true, default: [] },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const extension = extname(path).toLowerCase();
  if (extension === '.iop') return inspectObjectPool(path);
  if (extension === '.ddop') return inspectDeviceDescriptor(path);
  return inspectFarmData(path, {
    rateAttribute: values['rate-attribute'],
    positions: values.position.map(parsePosition),
  });
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function printResult(result) {
  console.log(JSON.stringify(result));
  const { errors = [], fields = [], prescriptions = [] } = result;
  const isUnreadable = errors.length > 0 && fields.length + prescriptions.length === 0;
  if (isUnreadable) reportFailure(errors.join('\n'));
}

inspectFile().then(printResult, (error) => reportFailure(error.message));
