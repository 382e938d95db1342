import {
  createBoom,
  createProcessData,
  createProperty,
  createSetpoint,
  encodeDescriptor,
} from '@drawbar/testing/encodeDescriptor';
import { CLIENT_NAME, createTaskControllerFixture } from '@drawbar/testing/taskControllerFixture';

import { encodeHex } from '../../isobus/network/hex';
import { Command, encodeProcessData } from '../../isobus/taskController/processDataMessages';

const MAX_INT32 = 0x7fffffff;
const FIRST_WIDTH_REQUEST = '12004300ffffffff';

const createReportingSections = (sectionCount) =>
  Array.from({ length: sectionCount }, (_, index) => ({
    type: 4,
    number: index + 1,
    data: [createProcessData(67, { triggerMethods: 0 })],
  }));

const encodeWidthHex = (elementNumber, widthMm) =>
  encodeHex(encodeProcessData(Command.VALUE, { elementNumber, ddi: 67 }, widthMm));

async function connectDevice(children) {
  const fixture = await createTaskControllerFixture();
  const client = fixture.addClient();
  client.connect(encodeDescriptor({ root: { children } }));
  return {
    ...fixture,
    client,
    getImplement: () => fixture.registry.getImplement(CLIENT_NAME),
    listWidthRequests: () => client.listReceived().filter((hex) => /^.2..4300/.test(hex)),
  };
}

describe('requests', () => {
  test('number 16 at most until the implement answers', async () => {
    const { client, listWidthRequests } = await connectDevice(createReportingSections(64));
    expect(listWidthRequests()).toHaveLength(16);
    client.sendHex(encodeWidthHex(1, 500));
    expect(listWidthRequests()).toHaveLength(17);
  });

  test('wait for a slow implement for as long as it answers', async () => {
    const { clock, client, getImplement } = await connectDevice(createReportingSections(8));
    for (let elementNumber = 1; elementNumber <= 8; elementNumber += 1) {
      clock.advance(600);
      expect(getImplement().state).toBe('loading');
      client.sendHex(encodeWidthHex(elementNumber, 500));
    }
    expect(getImplement()).toMatchObject({ state: 'ready', workingWidthM: 4 });
  });

  test.each([
    ['is not answered', []],
    ['is answered with zero', [encodeWidthHex(1, 0)]],
  ])('continue after the implement is ready if a width %s', async (_, answers) => {
    const { clock, memoryBus, client, listWidthRequests } = await connectDevice(
      createReportingSections(1),
    );
    client.sendHex(...answers);
    clock.advance(2000);
    memoryBus.clearFrames();
    clock.advance(5000);
    expect(listWidthRequests()).toEqual([FIRST_WIDTH_REQUEST]);
  });

  test('end when the implement refuses them', async () => {
    const { clock, client, listWidthRequests } = await connectDevice(createReportingSections(1));
    client.sendHex('1d004300 04f2ffff');
    clock.advance(20_000);
    expect(listWidthRequests()).toEqual([FIRST_WIDTH_REQUEST]);
  });
});

describe('a value outside the limits of the editor', () => {
  test('is not taken as a width', async () => {
    const { client, getImplement } = await connectDevice(createReportingSections(1));
    client.sendHex(encodeWidthHex(1, MAX_INT32));
    expect(getImplement()).toMatchObject({ workingWidthM: 3, isWidthEstimated: true });
  });

  test.each([
    ['an offset along travel', 134, { offsetXM: 0 }],
    ['a lateral offset', 135, { lateralOffsetM: 0 }],
    ['a delay', 205, { onDelayS: 0.5, onDelaySource: 'settings' }],
    ['a rate latency', 142, { products: [{ latencyS: null }] }],
  ])('is not taken as %s', async (_, ddi, expected) => {
    const { getImplement } = await connectDevice([
      createBoom({ data: [createSetpoint(1), createProperty(ddi, MAX_INT32)] }),
    ]);
    expect(getImplement()).toMatchObject(expected);
  });

  test('is not taken as the length of a drawbar', async () => {
    const connector = {
      type: 6,
      number: 1,
      data: [createProperty(157, 1), createProperty(134, 1)],
    };
    const { getImplement } = await connectDevice([connector, createBoom({})]);
    expect(getImplement()).toMatchObject({ mounting: 'trailed', hitchToAxleM: 4 });
  });
});
