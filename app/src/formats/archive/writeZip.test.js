import { extractZip } from '@drawbar/testing/farmDataFixtures';
import { createHash } from 'node:crypto';

import { writeZip } from './writeZip';

const INCOMPRESSIBLE_BYTES = new Uint8Array(
  createHash('shake256', { outputLength: 200_000 }).digest(),
);
const FILES = [
  { path: 'TLG00001.BIN', bytes: INCOMPRESSIBLE_BYTES },
  { path: 'TLG00002.BIN', bytes: new Uint8Array(0) },
];

const writeFiles = (yieldIfDue, onProgress) =>
  writeZip(FILES, { slicer: { yieldIfDue }, modifiedAt: new Date(2027, 3, 1), onProgress });

test('files are intact after a pause at every chunk', async () => {
  const bytes = await writeFiles(() => new Promise((resolve) => setTimeout(resolve, 0)));
  expect(Object.values(extractZip(bytes))).toEqual(FILES.map((file) => file.bytes));
});

test('a cancellation stops the compression inside a file', async () => {
  const cancellation = new Error('canceled');
  let progress = 0;
  const writing = writeFiles(
    () => (progress > 0 ? Promise.reject(cancellation) : Promise.resolve()),
    (fraction) => (progress = fraction),
  );
  await expect(writing).rejects.toBe(cancellation);
  expect(progress).toBeLessThan(1 / FILES.length);
});
