import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNetwork } from '@drawbar/app/src/isobus/network/createNetwork';
import { decodeHex, encodeHex } from '@drawbar/app/src/isobus/network/hex';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { parseDeviceDescriptor } from '@drawbar/app/src/isobus/taskController/parseDeviceDescriptor';
import {
  Command,
  decodeProcessData,
} from '@drawbar/app/src/isobus/taskController/processDataMessages';
import { decodeFrame } from '@drawbar/app/src/services/gateway/frameCodec';
import { CLAIM_DURATION_MS } from '@drawbar/testing/memoryBus';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { CLIENT_NAME, createTaskControllerFixture } from '@drawbar/testing/taskControllerFixture';

const SECTION_ELEMENT_TYPE = 4;
const SETTABLE_PROPERTY = 2;
const SEEDER_ADDRESS = 128;
const GEOMETRY_TIMEOUT_MS = 2000;

const readSample = (...path) => readFileSync(join(process.env.SAMPLES_DIRECTORY, ...path));

describe('the recorded seeder trace', () => {
  function replayTrace() {
    const clock = createSimulatedClock();
    const network = createNetwork({ clock, sendFrame: () => undefined });
    const messages = [];
    [38, 247].forEach((preferredAddress, index) => {
      const server = network.addControlFunction({
        name: `A00000000000000${index}`,
        preferredAddress,
      });
      server.events.on('message', (message) => messages.push(message));
    });
    network.start();
    clock.advance(CLAIM_DURATION_MS);
    for (const line of readSample('traces', 'seeder_websocket.jsonl')
      .toString()
      .trim()
      .split('\n')) {
      clock.advance(JSON.parse(line).t + CLAIM_DURATION_MS - clock.getMonotonicMs());
      const frame = decodeFrame(line);
      if (frame.src === SEEDER_ADDRESS) network.receiveFrame(frame);
    }
    return messages;
  }

  test.each([
    ['pools', 'agisostack_seeder.iop', Pgn.ECU_TO_VT, 0x11],
    ['ddop', 'agisostack_seeder_captured.ddop', Pgn.PROCESS_DATA, 0x61],
  ])('reassembles to %s/%s byte for byte', (directory, fileName, expectedPgn, functionCode) => {
    const transfers = replayTrace().filter(
      ({ pgn, data }) => pgn === expectedPgn && data[0] === functionCode,
    );
    expect(transfers.map(({ data }) => encodeHex(data.subarray(1)))).toEqual([
      encodeHex(readSample(directory, fileName)),
    ]);
  });
});

/** Derives, from the reference parser's objects alone, the variables that switch the sections. */
function listExpectedTargets({ objects }) {
  const elements = objects.filter(({ table }) => table === 'DET');
  const sections = elements.filter(({ elementType }) => elementType === SECTION_ELEMENT_TYPE);
  const findTargets = (owners, firstDdi, ddiCount, requiresSettable) =>
    owners.flatMap(({ elementNumber, children }) =>
      objects
        .filter(({ table, id }) => table === 'DPD' && children.includes(id))
        .filter(({ ddi }) => ddi >= firstDdi && ddi < firstDdi + ddiCount)
        .filter(({ properties }) => !requiresSettable || properties & SETTABLE_PROPERTY)
        .map(({ ddi }) => `${elementNumber}/${ddi}`),
    );
  const blockCount = Math.ceil(sections.length / 16);
  const candidates = [
    findTargets(elements, 290, blockCount, false),
    findTargets(elements, 161, blockCount, true),
    findTargets(sections, 289, 1, false),
    findTargets(sections, 141, 1, true),
  ];
  return candidates.find((targets) => targets.length > 0) ?? [];
}

const countStatesOn = (value) =>
  Array.from({ length: 16 }).filter((_, index) => ((value >>> (2 * index)) & 3) === 1).length;

const descriptorNames = readdirSync(join(process.env.SAMPLES_DIRECTORY, 'ddop'))
  .filter((fileName) => fileName.endsWith('.ddop'))
  .map((fileName) => fileName.replace('.ddop', ''));

describe.each(descriptorNames)('the descriptor %s', (name) => {
  const bytes = readSample('ddop', `${name}.ddop`);
  const expected = JSON.parse(readSample('ddop', `${name}.expected.json`));

  async function uploadDescriptor() {
    const fixture = await createTaskControllerFixture();
    const client = fixture.addClient();
    client.connect(bytes, expected.tcVersion);
    fixture.clock.advance(GEOMETRY_TIMEOUT_MS);
    return { ...fixture, client };
  }

  test('has the expected objects', () => {
    const { device, elements, processData, properties, presentations } = parseDeviceDescriptor(
      bytes,
      expected.tcVersion,
    );
    const objects = [device, ...elements, ...processData, ...properties, ...presentations];
    expect(objects.map(({ id, tag, ddi }) => `${id}/${tag}/${ddi}`).sort()).toEqual(
      expected.objects.map(({ id, table, ddi }) => `${id}/${table}/${ddi}`).sort(),
    );
  });

  test('activates with the expected section count', async () => {
    const { client, registry } = await uploadDescriptor();
    expect(client.listReceived()).toContain('9100ffffffff00ff');
    expect(registry.getImplement(CLIENT_NAME)?.sectionCount ?? 0).toBe(expected.sectionCount);
  });

  test('switches every section by the method that it offers', async () => {
    const { client, registry, memoryBus } = await uploadDescriptor();
    memoryBus.clearFrames();
    registry.setSectionStates(CLIENT_NAME, new Uint8Array(expected.sectionCount).fill(1));
    const expectedTargets = listExpectedTargets(expected);
    const commands = client
      .listReceived()
      .map((hex) => decodeProcessData(decodeHex(hex)))
      .filter(
        ({ command, elementNumber, ddi }) =>
          command === Command.VALUE && expectedTargets.includes(`${elementNumber}/${ddi}`),
      );
    expect(commands).toHaveLength(expectedTargets.length);
    expect(commands.reduce((sum, { value }) => sum + countStatesOn(value), 0)).toBe(
      expectedTargets.length > 0 ? expected.sectionCount : 0,
    );
  });
});
