import { createTerminalFixture } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObjects, Id } from '@drawbar/testing/virtualTerminalTestPool';
import fc from 'fast-check';

import { COMMAND_TABLE } from '../commands/commandTable';
import { FunctionCode } from '../functionCode';
import { runSteps } from '../objects/runSteps';
import { serializeObjectPool } from '../objects/serializeObjectPool';
import { buildObjectPoolInSteps } from '../pool/buildObjectPool';

const SEED = 11783;
const POOL_BYTES = serializeObjectPool(createTestObjects());

const byteArbitrary = fc.oneof(
  fc.constantFrom(0, 0, 0, 1, 0xff),
  fc.nat(Id.SECOND_SOFT_KEY_MASK),
  fc.nat(0xff),
);

const poolArbitrary = fc
  .tuple(
    fc.array(fc.tuple(fc.nat(POOL_BYTES.length - 1), byteArbitrary), { maxLength: 4 }),
    fc.option(fc.nat(POOL_BYTES.length), { freq: 2 }),
  )
  .map(([mutations, byteCount]) => {
    const bytes = POOL_BYTES.slice(0, byteCount ?? POOL_BYTES.length);
    for (const [index, byte] of mutations) bytes[index] = byte;
    return bytes;
  });

const COMMAND_CODES = Object.keys(COMMAND_TABLE)
  .map(Number)
  .filter((code) => code !== FunctionCode.DELETE_OBJECT_POOL);

const commandArbitrary = fc
  .tuple(
    fc.constantFrom(...COMMAND_CODES),
    fc.nat(Id.SECOND_SOFT_KEY_MASK),
    fc.array(byteArbitrary, { maxLength: 10 }),
  )
  .map(([code, objectId, parameters]) => Uint8Array.of(code, objectId, 0, ...parameters));

const listThrownErrors = ({ memoryBus }) =>
  memoryBus.protocolErrors.filter(
    ({ code, message }) => code === 'messageRejected' || /TypeError|RangeError/.test(message),
  );

test('a mutated pool is accepted or refused, and the other implement is not disturbed', async () => {
  const fixture = createTerminalFixture();
  const otherClient = await fixture.addReadyClient();
  const client = fixture.addClient();
  await fc.assert(
    fc.asyncProperty(poolArbitrary, async (bytes) => {
      client.connect();
      const response = await client.upload(bytes);
      expect(client.getSummary().state).toBe(response.startsWith('12 00') ? 'ready' : 'error');
      expect(otherClient.send('b9 1500 01')).toBe('b9 15 00 01 64 00 00 00');
    }),
    { seed: SEED, numRuns: 300 },
  );
  expect(listThrownErrors(fixture)).toEqual([]);
});

test('every mutated command is answered and leaves a pool that can be stored and loaded', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 150, maxLength: 200 }),
      async (commands) => {
        const fixture = createTerminalFixture();
        const client = await fixture.addReadyClient();
        for (const command of commands) {
          client.sendBytes(command);
          expect(
            client.drainMessages().map((message) => parseInt(message.slice(0, 2), 16)),
          ).toContain(command[0]);
        }
        const objects = fixture.terminal.getPool(client.name).listObjects();
        expect(runSteps(buildObjectPoolInSteps(serializeObjectPool(objects))).objects.size).toBe(
          objects.length,
        );
        expect(listThrownErrors(fixture)).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 30 },
  );
});

test('no command throws without a pool', () => {
  const fixture = createTerminalFixture();
  const client = fixture.addClient();
  client.connect();
  fc.assert(
    fc.property(commandArbitrary, (command) => {
      client.sendBytes(command);
      expect(client.drainMessages()).toHaveLength(1);
    }),
    { seed: SEED, numRuns: 500 },
  );
});
