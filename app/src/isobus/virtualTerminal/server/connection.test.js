import { createTerminalFixture, formatMessage } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObject, createTestObjects, Id } from '@drawbar/testing/virtualTerminalTestPool';

import { GLOBAL_ADDRESS, Pgn } from '../../network/pgn';

let fixture;

const listStatuses = () => fixture.memoryBus.listHex({ pgn: Pgn.VT_TO_ECU, dst: GLOBAL_ADDRESS });
const listRefusals = () =>
  fixture.memoryBus.frames
    .filter(({ pgn }) => pgn === Pgn.ACKNOWLEDGEMENT)
    .map(({ dst, data }) => [dst, formatMessage(data)]);
const REFUSAL = [128, '01 ff ff ff 80 00 e7 00'];

beforeEach(() => {
  fixture = createTerminalFixture();
});

test('VT Status is broadcast every second while no working set is active', () => {
  fixture.memoryBus.clearFrames();
  fixture.clock.advance(3000);
  expect(listStatuses()).toEqual(Array(3).fill('feffffffffff00ff'));
});

test('VT Status names the active master and its masks', async () => {
  await fixture.addReadyClient();
  fixture.clock.advance(200);
  expect(listStatuses().pop()).toBe('fe800100040000ff');
});

test('VT Status follows changes at most five times a second', async () => {
  const client = await fixture.addReadyClient();
  fixture.memoryBus.clearFrames();
  for (let index = 0; index < 50; index++) {
    client.send(index % 2 ? 'ad 0000 0100' : 'ad 0000 4000');
    fixture.clock.advance(19);
  }
  expect(listStatuses().length).toBeGreaterThanOrEqual(4);
  expect(listStatuses().length).toBeLessThanOrEqual(5);
});

test.each([
  ['Get Memory', 'c0 ff 00008000', 'c0 05 00'],
  ['Get Memory above the limit', 'c0 ff 01000001', 'c0 05 01'],
  ['Get Supported Widechars', 'c1 00 7000 a500', 'c1 00 70 00 a5 00 00 02 70 00 7e 00 a0 00 a5 00'],
  ['Get Number of Soft Keys', 'c2', 'c2 00 ff ff 50 50 40 0c'],
  ['Get Text Font Data', 'c3', 'c3 ff ff ff ff 7f 7f 7f'],
  ['Get Window Mask Data', 'c4', 'c4 01 01'],
  ['Get Supported Objects', 'c5', expect.stringMatching(/^c5 2f 00 01 .* 1c 1f .* 30$/)],
  ['Get Hardware', 'c7', 'c7 ff 02 0d e0 01 e0 01'],
])('%s from a client that is not connected is answered and not refused', (_, query, expected) => {
  expect(fixture.addClient().send(query)).toEqual(expected);
  expect(listRefusals()).toEqual([]);
});

test('an unknown function code is answered with Unsupported VT Function', async () => {
  expect((await fixture.addReadyClient()).send('c6')).toBe('fd c6');
});

test("a client's echo of an activation gets no answer", async () => {
  expect((await fixture.addReadyClient()).send('00 01 0500 0100 07')).toBeUndefined();
});

test('a command from an unknown client is refused at its own address', () => {
  expect(fixture.addClient().send('a8 1500 ff 01000000')).toBeUndefined();
  expect(listRefusals()).toEqual([REFUSAL]);
});

test("an unknown client's upload is refused before it ends", () => {
  fixture.addClient().transfer(new Uint8Array(20000));
  fixture.clock.advance(0);
  const pgns = fixture.memoryBus.frames.map(({ pgn }) => pgn);
  expect(pgns.indexOf(Pgn.ACKNOWLEDGEMENT)).toBeGreaterThan(0);
  expect(pgns.indexOf(Pgn.ACKNOWLEDGEMENT)).toBeLessThan(pgns.lastIndexOf(Pgn.ETP_DATA) / 2);
});

test('three seconds of silence delete the pool and tell the operator', async () => {
  const client = await fixture.addReadyClient();
  client.stopMaintenance();
  fixture.clock.advance(2900);
  expect(client.getSummary().state).toBe('ready');
  fixture.clock.advance(400);
  expect(client.getSummary()).toMatchObject({ state: 'lost', label: 'Drill' });
  expect(fixture.terminal.getPool(client.name)).toBeNull();
  expect(fixture.notices.store.getState().notices).toMatchObject([
    { code: 'virtualTerminal.implementLost' },
  ]);
});

test('a client that sends commands but no maintenance stays connected', async () => {
  const client = await fixture.addReadyClient();
  client.stopMaintenance();
  for (let second = 0; second < 6; second++) {
    client.send('a7 0100 01');
    fixture.clock.advance(1000);
  }
  expect(client.getSummary().state).toBe('ready');
});

test('a lost client is refused until it announces itself again', async () => {
  const client = await fixture.addReadyClient();
  client.stopMaintenance();
  fixture.clock.advance(4000);
  client.send('ff 00 05');
  expect(listRefusals()).toEqual([REFUSAL]);
  client.connect();
  await client.upload(createTestObjects());
  expect(fixture.getState().workingSets).toMatchObject([{ state: 'ready' }]);
});

test('a second initiating message deletes the pool', async () => {
  const client = await fixture.addReadyClient();
  client.connect();
  expect(client.getSummary().state).toBe('connecting');
});

test.each([2, 3, 6])('a version %i client stays connected', async (version) => {
  const client = await fixture.addReadyClient({ version });
  fixture.clock.advance(10000);
  expect(client.getSummary().state).toBe('ready');
});

test('closing the link loses every working set without a notice for each', async () => {
  const client = await fixture.addReadyClient();
  fixture.network.stop();
  expect(client.getSummary().state).toBe('lost');
  expect(fixture.notices.store.getState().notices).toEqual([]);
});

test('dismissing a lost working set selects the next one', async () => {
  const first = await fixture.addReadyClient();
  const second = await fixture.addReadyClient();
  first.stopMaintenance();
  fixture.clock.advance(4000);
  expect(fixture.getState().activeName).toBe(first.name);
  fixture.terminal.dismissWorkingSet(first.name);
  expect(fixture.getState()).toMatchObject({
    activeName: second.name,
    workingSets: [{ name: second.name }],
  });
});

test('eight working sets with the same object ids share no state', async () => {
  const clients = [];
  while (clients.length < 8) clients.push(await fixture.addReadyClient());
  clients.forEach((client, index) => client.send(`a8 1500 ff 0${index}000000`));
  expect(clients.map((client) => client.getObject(Id.NUMBER_VARIABLE).value)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7,
  ]);
});

test.each([
  ['no units', '22 00', '22 00'],
  ['a known function', '22 01 0102030405060708 0100 01 1f00 0100', '22 00'],
  ['an unknown function', '22 01 0102030405060708 0100 01 0500 0100', '22 02 05 00'],
  ['a missing unit', '22 02 0102030405060708 0100 00', '22 10'],
])('Preferred Assignment with %s is answered', async (_, command, expected) => {
  expect((await fixture.addReadyClient()).send(command)).toBe(expected);
});

test.each([
  ['resolves an object that its owner shares', [Id.BUTTON], true],
  ['does not resolve an object that is not shared', [Id.KEY], false],
])('an external pointer %s', async (_, itemIds, isResolved) => {
  const createName = (nameLow) => ({ options: 1, nameLow, nameHigh: 0xa0000000 });
  const owner = await fixture.addReadyClient({
    objects: [createTestObject(Id.EXTERNAL_OBJECT_DEFINITION, { ...createName(2), itemIds })],
  });
  const client = await fixture.addReadyClient({
    objects: [createTestObject(Id.EXTERNAL_REFERENCE_NAME, createName(1))],
  });
  const pointer = {
    externalReferenceNameId: Id.EXTERNAL_REFERENCE_NAME,
    externalObjectId: Id.BUTTON,
  };
  expect(fixture.terminal.resolveExternalObject(client.name, pointer)).toEqual(
    isResolved ? { name: owner.name, objectId: Id.BUTTON } : null,
  );
});

test("a working set member commands its master's pool", async () => {
  const master = await fixture.addReadyClient();
  const member = fixture.addClient();
  fixture.memoryBus.sendHex(Pgn.WORKING_SET_MASTER, 128, GLOBAL_ADDRESS, '02ffffffffffffff');
  fixture.memoryBus.sendHex(Pgn.WORKING_SET_MEMBER, 128, GLOBAL_ADDRESS, '02000000000000a0');
  expect(member.send('a7 0100 0c')).toBe('a7 01 00 0c 00');
  expect(master.getObject(Id.DATA_MASK).backgroundColor).toBe(12);
});

test("the notice of a lost implement prefers the operator's label to the designator", async () => {
  const client = await fixture.addReadyClient();
  fixture.terminal.setLabelLookup((name) => name === client.name && 'Front tank');
  client.connect();
  expect(fixture.notices.store.getState().notices[0].details).toEqual({ label: 'Front tank' });
});
