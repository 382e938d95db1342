import { createTerminalFixture, parseHex } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObject, createTestObjects, Id } from '@drawbar/testing/virtualTerminalTestPool';

import { MAX_POOL_BYTES, MAX_STORED_VERSION_COUNT } from '../capabilities';
import { serializeObjectPool } from '../objects/serializeObjectPool';
import { decodeString } from '../objects/strings';

const POOL_ACCEPTED = '12 00 ff ff ff ff 00';
const LABEL = '56 03 2f 00 2e 2e 31';
const BLANK_LABEL = '20'.repeat(7);
const createVersionResponse = (code, errorBits) => `${code} ff ff ff ff ${errorBits}`;
const createContainer = (id, ...childIds) => ({
  id,
  type: Id.CONTAINER,
  children: childIds.map((childId) => ({ id: childId, x: 0, y: 0 })),
});
const createChain = (length, repeatCount) =>
  Array.from({ length }, (_, index) =>
    createContainer(1000 + index, ...Array(repeatCount).fill(index ? 999 + index : Id.KEY)),
  );

let fixture;
let client;

function startTerminal(adapters) {
  fixture = createTerminalFixture(adapters);
  client = fixture.addClient();
  client.connect();
}

beforeEach(() => startTerminal());

describe('upload', () => {
  test('a pool may arrive in several transfers that refer forward', async () => {
    const objects = createTestObjects();
    client.transfer(objects.slice(0, 5));
    expect(await client.upload(objects.slice(5))).toBe(POOL_ACCEPTED);
  });

  test('progress counts against the size that Get Memory announced', () => {
    client.send('c0 ff e8030000');
    client.transfer(new Uint8Array(250));
    fixture.clock.advance(0);
    expect(client.getSummary()).toMatchObject({ state: 'loading', uploadProgress: 0.25 });
  });

  test('a run-time transfer replaces objects and keeps the others', async () => {
    await client.upload(createTestObjects());
    client.send('a7 0100 0c');
    expect(await client.upload(parseHex('1500 15 07000000'))).toBe(POOL_ACCEPTED);
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(7);
    expect(client.getObject(Id.DATA_MASK).backgroundColor).toBe(12);
  });

  test('a transfer that fits into one padded frame loads', async () => {
    await client.upload(createTestObjects());
    expect(await client.upload(parseHex('1b00 1b 0b00'))).toBe(POOL_ACCEPTED);
    expect(client.getObject(Id.OBJECT_POINTER).value).toBe(Id.OUTPUT_STRING);
  });

  test('a command sent during parsing is executed after it', async () => {
    client.transfer(createTestObjects());
    client.sendBytes(parseHex('12'));
    client.sendBytes(parseHex('a7 0100 0c'));
    await fixture.clock.advanceAsync(50);
    expect(client.drainMessages()).toEqual([POOL_ACCEPTED, 'a7 01 00 0c 00']);
  });

  test('a client that restarts during parsing gets no response and no pool', async () => {
    client.transfer(createTestObjects());
    client.send('12');
    client.connect();
    await fixture.clock.advanceAsync(50);
    expect(client.drainMessages()).toEqual([]);
    expect(client.getSummary().state).toBe('connecting');
  });

  test('a picture with surplus data loads', async () => {
    const picture = createTestObject(Id.PICTURE_GRAPHIC, { data: new Uint8Array(9) });
    expect(await client.upload([...createTestObjects(), picture])).toBe(POOL_ACCEPTED);
  });

  test('a UTF-16 string loads', async () => {
    client.transfer(createTestObjects());
    expect(await client.upload(parseHex('1600 16 0400 fffe1604'))).toBe(POOL_ACCEPTED);
    expect(decodeString(client.getObject(Id.STRING_VARIABLE).value)).toBe('Ж');
  });

  // prettier-ignore
  test.each([
    ['truncated', parseHex('6300 16 2000 41414141'), '12 01 ff ff 63 00 0c'],
    ['unknownType', parseHex('6300 c8 00'), '12 01 ff ff 63 00 09'],
    ['missingObject', [createContainer(0x63, 0x64)], '12 01 63 00 64 00 0a'],
    ['wrongType', [createTestObject(Id.DATA_MASK, { softKeyMaskId: Id.KEY })], '12 01 01 00 05 00 0c'],
    ['cycle', [createContainer(0x63, 0x64), createContainer(0x64, 0x63)], '12 01 64 00 63 00 0c'],
    ['invalidObject', [{ id: 0x63, type: Id.WORKING_SET }], '12 01 ff ff 63 00 0c'],
    ['tooComplex', createChain(100, 1), '12 01 ff ff 27 04 0c'],
    ['tooComplex', createChain(10, 10), '12 01 ff ff ec 03 0c'],
  ])('a pool with the fault %s is deleted and reported (%#)', async (code, faultyPart, expectedResponse) => {
    client.transfer(createTestObjects());
    expect(await client.upload(faultyPart)).toBe(expectedResponse);
    expect(client.getSummary()).toMatchObject({ state: 'error', error: { code } });
  });

  test('a pool without a working set object is refused', async () => {
    await client.upload([createTestObject(Id.KEY)]);
    expect(client.getSummary().error.code).toBe('noWorkingSet');
  });

  test('a run-time change of type deletes the whole pool', async () => {
    await client.upload(createTestObjects());
    expect(await client.upload(parseHex('0500 15 00000000'))).toBe('12 01 ff ff 05 00 0c');
    expect(fixture.terminal.getPool(client.name)).toBeNull();
  });

  test('a corrected pool loads after an error', async () => {
    await client.upload(serializeObjectPool(createTestObjects()).subarray(0, 50));
    await client.upload(createTestObjects());
    expect(client.getSummary()).toMatchObject({ state: 'ready', error: null });
  });
});

describe('stored versions', () => {
  beforeEach(() => client.upload(createTestObjects()));

  test('a version survives a restart with its current values and its hash', async () => {
    const { objectPoolHash } = client.getSummary();
    client.send('a8 1500 ff 07000000');
    expect(await client.request(`d0 ${LABEL}`)).toBe(createVersionResponse('d0', '00'));
    startTerminal({ fileStore: fixture.fileStore });
    expect(await client.request('df')).toBe(`e0 01 ${LABEL}`);
    expect(await client.request(`d1 ${LABEL}`)).toBe(createVersionResponse('d1', '00'));
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(7);
    expect(client.getSummary().objectPoolHash).toBe(objectPoolHash);
  });

  test('a transfer after Load Version is answered with End of Object Pool', async () => {
    await client.request(`d0 ${LABEL}`);
    await client.request(`d1 ${LABEL}`);
    expect(await client.upload(parseHex('1500 15 07000000'))).toBe(POOL_ACCEPTED);
    expect(client.drainMessages()).toEqual([]);
  });

  test('a blank label loads the last stored version', async () => {
    await client.request(`d0 ${'42'.repeat(7)}`);
    client.send('a8 1500 ff 07000000');
    await client.request(`d0 ${'41'.repeat(7)}`);
    client.send('b2');
    await client.request(`d1 ${BLANK_LABEL}`);
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(7);
  });

  test('extended labels are listed apart from short ones', async () => {
    const label = Array(32).fill('41').join(' ');
    await client.request(`d4 ${label}`);
    expect(await client.request('d3')).toBe(`d3 01 ${label}`);
    expect(await client.request('df')).toBe('e0 00');
    expect(await client.request(`d5 ${label}`)).toBe(createVersionResponse('d5', '00'));
    expect(await client.request(`d6 ${label}`)).toBe(createVersionResponse('d6', '00'));
  });

  test('a deleted version is unknown', async () => {
    await client.request(`d0 ${LABEL}`);
    expect(await client.request(`d2 ${LABEL}`)).toBe(createVersionResponse('d2', '00'));
    expect(await client.request(`d1 ${LABEL}`)).toBe(createVersionResponse('d1', '02'));
  });

  test("another implement cannot load this one's version", async () => {
    await client.request(`d0 ${LABEL}`);
    const other = await fixture.addReadyClient();
    expect(await other.request(`d1 ${LABEL}`)).toBe(createVersionResponse('d1', '02'));
  });

  test('a damaged file is reported as corrupt', async () => {
    await client.request(`d0 ${LABEL}`);
    const [[path, file]] = fixture.fileStore.files;
    fixture.fileStore.files.set(path, file.subarray(0, 100));
    expect(await client.request(`d1 ${LABEL}`)).toBe(createVersionResponse('d1', '01'));
  });

  test('a failed write is reported and keeps the earlier version', async () => {
    await client.request(`d0 ${LABEL}`);
    fixture.fileStore.beforeWrite = () => {
      throw new Error('No space left on device');
    };
    expect(await client.request(`d0 ${LABEL}`)).toBe(createVersionResponse('d0', '04'));
    expect(await client.request(`d1 ${LABEL}`)).toBe(createVersionResponse('d1', '00'));
  });

  test('the oldest version is deleted beyond the limit', async () => {
    for (let index = 0; index <= MAX_STORED_VERSION_COUNT; index++) {
      await client.request(`d0 ${String(30 + index).repeat(7)}`);
    }
    expect(await client.request('df')).toMatch(/^e0 10 31 /);
  });
});

test('transfers beyond the size limit are answered with out of memory', async () => {
  const data = new Uint8Array(MAX_POOL_BYTES / 2 + 2).fill(0x11, 0, 1);
  client.deliverWithoutTransport(data);
  client.deliverWithoutTransport(data);
  expect(await client.request('12')).toBe('12 02 ff ff ff ff 0c');
});
