import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/parseObjectPool';
import { serializeObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/serializeObjectPool';
import { createTerminalFixture } from '@drawbar/testing/virtualTerminalFixture';

import { inspectObjectPool } from '../inspectFile/inspectObjectPool';

const POOL_DIRECTORY = join(process.env.SAMPLES_DIRECTORY, 'pools');
/** A sample that is a second transfer, with the sample that must come first. */
const FIRST_TRANSFERS = { 'agisostack_window_mask_part.iop': 'agisostack_vt3_test.iop' };
const POOL_ACCEPTED = '12 00 ff ff ff ff 00';

const readPool = (fileName) => new Uint8Array(readFileSync(join(POOL_DIRECTORY, fileName)));

describe.each(readdirSync(POOL_DIRECTORY).filter((name) => name.endsWith('.iop')))(
  '%s',
  (fileName) => {
    const path = join(POOL_DIRECTORY, fileName);

    test('gives the expected objects and active mask', async () => {
      const expected = JSON.parse(readFileSync(path.replace(/\.iop$/, '.expected.json'), 'utf8'));
      expect(await inspectObjectPool(path)).toEqual({
        activeMaskId: expected.activeMask,
        objects: expected.objects,
      });
    });

    test('survives serialization', () => {
      const bytes = serializeObjectPool(parseObjectPool(readPool(fileName)));
      expect(Buffer.compare(serializeObjectPool(parseObjectPool(bytes)), bytes)).toBe(0);
    });

    test('is accepted by the VT', async () => {
      const client = createTerminalFixture().addClient();
      client.connect();
      if (fileName in FIRST_TRANSFERS) client.transfer(readPool(FIRST_TRANSFERS[fileName]));
      expect(await client.upload(readPool(fileName))).toBe(POOL_ACCEPTED);
    });
  },
);
