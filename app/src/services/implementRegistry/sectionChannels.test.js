import {
  createBoom,
  createProcessData,
  createProperty,
  createSetpoint,
  encodeDescriptor,
} from '@drawbar/testing/encodeDescriptor';
import { CLIENT_NAME, createTaskControllerFixture } from '@drawbar/testing/taskControllerFixture';

const CONDENSED_STATES = [createSetpoint(290), createProcessData(161)];
const PRODUCT_ID = `${CLIENT_NAME}-2`;

async function connectDevice(root) {
  const fixture = await createTaskControllerFixture();
  const client = fixture.addClient();
  client.connect(encodeDescriptor({ root }));
  const setupMessages = client.listReceived();
  fixture.memoryBus.clearFrames();
  const getActualStates = () => Array.from(fixture.registry.getActualSectionStates(CLIENT_NAME));
  return { ...fixture, client, setupMessages, getActualStates };
}

const connectBoom = (boom, rootData) =>
  connectDevice({ data: rootData, children: [createBoom(boom)] });

describe('section setpoints', () => {
  test.each([
    [
      'DDI 290',
      { data: [...CONDENSED_STATES], sectionData: [createSetpoint(289)] },
      ['23002201d1ffffff'],
    ],
    [
      'settable DDI 161',
      { data: [createSetpoint(161)], sectionData: [createSetpoint(141)] },
      ['2300a100d1ffffff'],
    ],
    [
      'DDI 289 of each section',
      { data: [createProcessData(161)], sectionData: [createSetpoint(289), createSetpoint(141)] },
      ['3300210101000000', '5300210101000000'],
    ],
    [
      'settable DDI 141 of each section',
      { sectionData: [createSetpoint(141)] },
      ['33008d0001000000', '53008d0001000000'],
    ],
    ['nothing when no state is settable', { sectionData: [createProcessData(141)] }, []],
  ])('use %s', async (_, boom, expectedMessages) => {
    const { registry, client } = await connectBoom(boom);
    registry.setSectionStates(CLIENT_NAME, [1, 0, 1]);
    expect(client.listReceived()).toEqual(expectedMessages);
  });

  test('use one condensed DDI for each 16 sections', async () => {
    const { registry, client } = await connectBoom({
      sectionCount: 18,
      data: [createSetpoint(290), createSetpoint(291)],
    });
    registry.setSectionStates(CLIENT_NAME, new Uint8Array(18).fill(1));
    expect(client.listReceived()).toEqual(['2300220155555555', '23002301f5ffffff']);
  });

  test('address each boom at its own element number', async () => {
    const children = [2, 300].map((number) => createBoom({ number, data: CONDENSED_STATES }));
    const { registry, client } = await connectDevice({ children });
    registry.setSectionStates(CLIENT_NAME, [1, 0, 0, 0, 0, 1]);
    expect(client.listReceived()).toEqual(['23002201c1ffffff', 'c3122201d0ffffff']);
  });

  test('count from the left when the element numbers run from the right', async () => {
    const children = [3000, -3000].map((offsetMm, index) => ({
      type: 4,
      number: index + 1,
      data: [createProperty(135, offsetMm), createSetpoint(289)],
    }));
    const { registry, client } = await connectDevice({ children });
    registry.setSectionStates(CLIENT_NAME, [1, 0]);
    expect(client.listReceived()).toEqual(['2300210101000000']);
  });

  test('follow offsets that arrive after the implement is ready', async () => {
    const children = [1, 2].map((number) => ({
      type: 4,
      number,
      data: [createProcessData(135), createSetpoint(289)],
    }));
    const { clock, registry, client } = await connectDevice({ children });
    clock.advance(2000);
    client.sendHex('13008700 b80b0000', '23008700 48f4ffff');
    clock.advance(1000);
    registry.setSectionStates(CLIENT_NAME, [1, 0]);
    expect(client.listReceived().pop()).toBe('2300210101000000');
  });

  test('switch the work state of a parent on with its first section', async () => {
    const { registry, client } = await connectBoom({ data: CONDENSED_STATES }, [
      createSetpoint(289),
    ]);
    registry.setSectionStates(CLIENT_NAME, [1, 0, 0]);
    expect(client.listReceived()).toEqual(['0300210101000000', '23002201c1ffffff']);
  });

  test('are sent on change and once a second', async () => {
    const { clock, registry, client } = await connectBoom({ data: CONDENSED_STATES });
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    client.sendHex('2300a100 d5ffffff');
    clock.advance(1000);
    expect(client.listReceived()).toEqual(['23002201d5ffffff', '23002201d5ffffff']);
  });

  test('reach only the implement that they are for', async () => {
    const { addClient, registry, client, memoryBus } = await connectBoom({
      data: CONDENSED_STATES,
    });
    const otherClient = addClient({ name: 'A0088000AFE00003', address: 129 });
    otherClient.connect(
      encodeDescriptor({ root: { children: [createBoom({ data: CONDENSED_STATES })] } }),
    );
    memoryBus.clearFrames();
    registry.setSectionStates('A0088000AFE00003', [1, 1, 1]);
    expect([client.listReceived(), otherClient.listReceived()]).toEqual([[], ['23002201d5ffffff']]);
  });
});

describe('actual section states', () => {
  test('are null until the implement reports them', async () => {
    const { registry } = await connectBoom({ data: CONDENSED_STATES });
    expect(registry.getActualSectionStates(CLIENT_NAME)).toBeNull();
  });

  test('include a state that arrives before the geometry', async () => {
    const { client, getActualStates } = await connectBoom({
      data: [...CONDENSED_STATES, createProcessData(134)],
    });
    client.sendHex('2300a100 d5ffffff', '23008600 00000000', '2300a100 d5ffffff');
    expect(getActualStates()).toEqual([1, 1, 1]);
  });

  test('treat the error state as off', async () => {
    const { client, getActualStates } = await connectBoom({ data: CONDENSED_STATES });
    client.sendHex('2300a100 d9ffffff');
    expect(getActualStates()).toEqual([1, 0, 1]);
  });

  test('are off while a parent is off', async () => {
    const { client, getActualStates } = await connectBoom({ data: CONDENSED_STATES }, [
      createProcessData(141),
    ]);
    client.sendHex('2300a100 d5ffffff', '03008d00 00000000');
    expect(getActualStates()).toEqual([0, 0, 0]);
  });

  test('ignore the work state of an element that is not a parent', async () => {
    const fertilizer = { type: 2, number: 9, data: [createProcessData(141)] };
    const boom = createBoom({ data: [...CONDENSED_STATES, createProcessData(141)] });
    const { client, getActualStates } = await connectDevice({ children: [boom, fertilizer] });
    client.sendHex('23008d00 01000000', '2300a100 d5ffffff', '93008d00 00000000');
    expect(getActualStates()).toEqual([1, 1, 1]);
  });

  test.each([
    ['are requested again while they differ from the setpoints', 'c0ffffff', 1],
    ['are not requested again once they equal the setpoints', 'd5ffffff', 0],
  ])('%s', async (_, reportedHex, expectedRequestCount) => {
    const { clock, client, registry } = await connectBoom({ data: CONDENSED_STATES });
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    client.sendHex(`2300a100 ${reportedHex}`);
    clock.advance(1000);
    expect(client.listReceived().filter((hex) => hex === '2200a100ffffffff')).toHaveLength(
      expectedRequestCount,
    );
  });

  test('follow the boom when its sections have no state of their own', async () => {
    const { client, getActualStates } = await connectBoom({ data: [createProcessData(141)] });
    client.sendHex('23008d00 01000000');
    expect(getActualStates()).toEqual([1, 1, 1]);
  });
});

describe('measurements', () => {
  test.each([
    ['a change threshold', 9, ['2800a10001000000']],
    ['a time interval', 1, ['2400a10064000000']],
    ['no trigger', 0, []],
  ])(
    'subscribe with %s according to the descriptor',
    async (_, triggerMethods, expectedMessages) => {
      const { setupMessages } = await connectBoom({
        data: [createProcessData(161, { triggerMethods })],
      });
      expect(setupMessages.filter((hex) => /^2[48]/.test(hex))).toEqual(expectedMessages);
    },
  );

  test('poll a state that has no trigger', async () => {
    const { clock, client } = await connectBoom({
      data: [createProcessData(161, { triggerMethods: 0 })],
    });
    clock.advance(1000);
    expect(client.listReceived()).toEqual(['2200a100ffffffff']);
  });

  test.each([true, false])(
    'are subscribed again after the status with task active %s',
    async (isActive) => {
      const { clock, registry, memoryBus } = await connectBoom({ data: CONDENSED_STATES });
      registry.setTaskActive(!isActive);
      clock.advance(300);
      memoryBus.clearFrames();
      registry.setTaskActive(isActive);
      const messages = memoryBus.listHex({ src: 247 });
      expect(messages[0]).toBe(`feffffff0${Number(isActive)}0000ff`);
      expect(messages).toContain('2800a10001000000');
    },
  );

  test('acknowledge a value that asks for it', async () => {
    const { client } = await connectBoom({ data: CONDENSED_STATES });
    client.sendHex('2a00a100 d5ffffff');
    expect(client.listReceived()).toEqual(['2d00a10000faffff']);
  });

  test('give the totals of the implement', async () => {
    const { client, registry } = await connectBoom({
      data: [createSetpoint(1), createProcessData(80), createProcessData(116)],
    });
    client.sendHex('23005000 2c010000', '23007400 204e0000');
    expect(registry.getReportedTotals(CLIENT_NAME)).toMatchObject({
      areaHa: 2,
      products: [{ productId: PRODUCT_ID, applied: 300 }],
    });
  });
});

describe('section control state', () => {
  const boom = { data: [...CONDENSED_STATES, createSetpoint(160)] };

  test('is set to automatic before it is subscribed to', async () => {
    const { setupMessages } = await connectBoom(boom);
    expect(setupMessages.filter((hex) => /^2[38]00a000/.test(hex))).toEqual([
      '2300a00001000000',
      '2800a00001000000',
    ]);
  });

  test('stays manual once the operator selects that on the implement', async () => {
    const { clock, client, registry } = await connectBoom(boom);
    client.sendHex('2300a000 00000000');
    clock.advance(3000);
    expect(registry.getImplement(CLIENT_NAME).isInManualMode).toBe(true);
    expect(client.listReceived()).not.toContain('2300a00001000000');
  });

  test('is not set for a boom that offers no control method', async () => {
    const { setupMessages } = await connectBoom({
      data: [createProcessData(141), createSetpoint(160)],
    });
    expect(setupMessages).not.toContain('2300a00001000000');
  });

  test('is not marked as manual for a boom that offers no control method', async () => {
    const { client, registry } = await connectBoom({
      data: [createProcessData(141), createSetpoint(160)],
    });
    client.sendHex('2300a000 00000000');
    expect(registry.getImplement(CLIENT_NAME).isInManualMode).toBe(false);
  });

  test('returns to automatic on request', async () => {
    const { client, registry } = await connectBoom(boom);
    client.sendHex('2300a000 00000000');
    registry.enableAutomaticControl(CLIENT_NAME);
    expect(client.listReceived()).toContain('2300a00001000000');
    expect(registry.getImplement(CLIENT_NAME).isInManualMode).toBe(false);
  });
});
