import { createDemoFixture } from '@drawbar/testing/createFieldFixture';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DESCRIPTOR_DIRECTORY = join(process.env.SAMPLES_DIRECTORY, 'ddop');
/** This drill reports its work states and offers no way to set them. */
const READ_ONLY_DESCRIPTOR_PATTERN = /^kuhn_espro/;
const readSample = (...segments) =>
  new Uint8Array(readFileSync(join(process.env.SAMPLES_DIRECTORY, ...segments)));
const formatUint16 = (value) => Buffer.from(Uint16Array.of(value).buffer).toString('hex');

test.each(['agisostack_seeder', 'agisostack_vt3_test'])(
  '%s.iop uploads over the fake bus, and its soft key sends the standard bytes',
  async (id) => {
    const poolParts = [readSample('pools', `${id}.iop`)];
    const expected = JSON.parse(Buffer.from(readSample('pools', `${id}.expected.json`)));
    const { clock, simulator, services } = await createDemoFixture({
      implementList: [{ kind: 'files', id, poolParts }],
    });
    const { virtualTerminal } = services;
    const [{ name, state, activeMaskId, softKeyMaskId }] =
      virtualTerminal.store.getState().workingSets;
    const pool = virtualTerminal.getPool(name);
    expect({ state, activeMaskId }).toEqual({ state: 'ready', activeMaskId: expected.activeMask });
    expect(pool.listObjects()).toHaveLength(expected.objects.length);

    const key = pool.getObject(pool.getObject(softKeyMaskId).itemIds[0]);
    virtualTerminal.pressKey(name, key.id);
    virtualTerminal.releaseKey(name, key.id);
    await clock.advanceAsync(100);

    const suffix = `${formatUint16(key.id)}${formatUint16(activeMaskId)}${key.keyCode.toString(16).padStart(2, '0')}ff`;
    const events = simulator.getImplement(id).listVirtualTerminalEvents();
    expect(events.map(({ hex }) => hex)).toEqual([`0001${suffix}`, `0000${suffix}`]);
  },
);

test.each(readdirSync(DESCRIPTOR_DIRECTORY).filter((fileName) => fileName.endsWith('.ddop')))(
  '%s activates over the fake bus, and its valves follow the master switch',
  async (fileName) => {
    const config = { kind: 'files', id: 'sample', descriptorBytes: readSample('ddop', fileName) };
    const { clock, simulator, services } = await createDemoFixture({ implementList: [config] });
    services.control.setMode('manual');
    services.control.setMasterOn(true);
    await clock.advanceAsync(2000);

    const { taskController, sectionStates } = simulator.getImplement('sample').getState();
    expect(taskController.connection).toBe('connected');
    const expectedState = READ_ONLY_DESCRIPTOR_PATTERN.test(fileName) ? 0 : 1;
    expect(sectionStates).toEqual(sectionStates.map(() => expectedState));
  },
);

test('replaying the recorded seeder makes it a working set and an implement', async () => {
  const { clock, simulator, services } = await createDemoFixture({ implementList: [] });
  simulator.player.start(Buffer.from(readSample('traces', 'seeder_websocket.jsonl')).toString());
  await clock.advanceUntil(() => !simulator.player.getState().isPlaying);

  expect(services.implementRegistry.store.getState().implementList).toMatchObject([
    { state: 'ready', hasVirtualTerminal: true, hasTaskController: true },
  ]);
});
