import {
  createBoom,
  createProcessData,
  createProperty,
  createSetpoint,
  encodeDescriptor,
} from '@drawbar/testing/encodeDescriptor';
import { CLIENT_NAME, createTaskControllerFixture } from '@drawbar/testing/taskControllerFixture';

import { Pgn } from '../../isobus/network/pgn';

const WORKING_SET = { name: CLIENT_NAME, label: 'Baler', state: 'ready', objectPoolHash: 'a1' };
const createConnector = (type, offsetXMm) => ({
  type: 6,
  number: 1,
  data: [createProperty(157, type), createProperty(134, offsetXMm)],
});

async function connectDevice(...children) {
  const fixture = await createTaskControllerFixture();
  const client = fixture.addClient();
  client.connect(encodeDescriptor({ root: { children } }));
  return { ...fixture, client, getImplement: () => fixture.registry.getImplement(CLIENT_NAME) };
}

describe('geometry', () => {
  test('lays sections without offsets side by side', async () => {
    const { getImplement } = await connectDevice(createBoom({}));
    expect(getImplement().sections.map(({ offsetM }) => offsetM)).toEqual([-3, 0, 3]);
    expect(getImplement().workingWidthM).toBe(9);
  });

  test.each([
    [1, 4150, -1900, { mounting: 'trailed', hitchToAxleM: 4.15, offsetXM: -6.05 }],
    [3, 0, -1200, { mounting: 'rear', offsetXM: -1.2, hitchToAntenna: { x: 1.5, y: 0 } }],
    [3, 0, 800, { mounting: 'front', offsetXM: 0.8, hitchToAntenna: { x: -3.5, y: 0 } }],
  ])(
    'reads connector type %i at %i mm with the boom at %i mm',
    async (type, connectorXMm, boomXMm, expected) => {
      const { getImplement } = await connectDevice(
        createConnector(type, connectorXMm),
        createBoom({ data: [createProperty(134, boomXMm)] }),
      );
      expect(getImplement()).toMatchObject(expected);
    },
  );

  const reportingSection = { type: 4, number: 1, data: [createProcessData(67)] };

  test('is requested where it is process data, before the implement is ready', async () => {
    const { client, getImplement } = await connectDevice(reportingSection);
    expect(client.listReceived().pop()).toBe('12004300ffffffff');
    expect(getImplement().state).toBe('loading');
    client.sendHex('13004300 70170000');
    expect(getImplement()).toMatchObject({
      state: 'ready',
      workingWidthM: 6,
      isWidthEstimated: false,
    });
  });

  test('is marked as estimated when the implement does not answer', async () => {
    const { clock, getImplement } = await connectDevice(reportingSection);
    clock.advance(2000);
    expect(getImplement()).toMatchObject({ state: 'ready', isWidthEstimated: true });
  });

  test.each([
    ['follows a new width', '401f0000', 8],
    ['keeps the width of a section that reports zero while it is off', '00000000', 6],
  ])('%s', async (_, valueHex, expectedWidthM) => {
    const { clock, client, getImplement } = await connectDevice(reportingSection);
    client.sendHex('13004300 70170000', `13004300 ${valueHex}`);
    clock.advance(1000);
    expect(getImplement().workingWidthM).toBe(expectedWidthM);
  });
});

describe('products', () => {
  const createBin = (number, ddi) => ({
    type: 3,
    number,
    designator: `Bin ${number}`,
    data: [createSetpoint(ddi)],
  });

  test('belong to the boom that holds their bin', async () => {
    const { getImplement } = await connectDevice(
      createBoom({ number: 10, children: [createBin(19, 11)] }),
      createBoom({ number: 20, children: [createBin(29, 6)] }),
    );
    expect(getImplement().products).toMatchObject([
      { name: 'Bin 19', unit: 'seeds/ha', boomIndexes: [0] },
      { name: 'Bin 29', unit: 'kg/ha', boomIndexes: [1] },
    ]);
  });

  test('count a rate once when the sections repeat the setpoint of their boom', async () => {
    const { getImplement } = await connectDevice(
      createBoom({ data: [createSetpoint(6)], sectionData: [createSetpoint(6)] }),
    );
    expect(getImplement().products).toMatchObject([{ elementNumber: 2 }]);
  });

  test('take their default rate from the descriptor', async () => {
    const { getImplement } = await connectDevice(
      createBoom({ data: [createSetpoint(6), createProperty(8, 15000)] }),
    );
    expect(getImplement().products[0].defaultRate).toBe(150);
  });

  test('make an implement of a front tank without sections', async () => {
    const { getImplement } = await connectDevice(createBin(1, 6));
    expect(getImplement()).toMatchObject({
      state: 'ready',
      sectionCount: 0,
      products: [{ unit: 'kg/ha' }],
    });
  });
});

describe('edits', () => {
  const boom = createBoom({ data: [createProperty(205, 800), createSetpoint(1)] });

  test('delays come from the implement, else from Settings', async () => {
    const { getImplement, settings } = await connectDevice(boom);
    settings.store.setState({ lookAheadS: 1.2 });
    expect(getImplement()).toMatchObject({ onDelayS: 0.8, offDelayS: 1.2 });
  });

  test('win over the implement after a restart and a new upload', async () => {
    const { registry, recordStore } = await connectDevice(boom);
    await registry.updateImplement(CLIENT_NAME, { onDelayS: 0.2, sectionWidthsM: [2, 4, 2] });
    await registry.setDefaultRate(CLIENT_NAME, `${CLIENT_NAME}-2`, 120);
    const restarted = await createTaskControllerFixture({
      keyValueStore: recordStore.keyValueStore,
    });
    restarted.addClient().connect(encodeDescriptor({ root: { children: [boom] } }));
    expect(restarted.registry.getImplement(CLIENT_NAME)).toMatchObject({
      onDelayS: 0.2,
      sections: [{ offsetM: -3 }, { widthM: 4 }, { offsetM: 3 }],
      products: [{ defaultRate: 120 }],
    });
  });

  test('are removed by null', async () => {
    const { registry, getImplement } = await connectDevice(boom);
    await registry.updateImplement(CLIENT_NAME, { onDelayS: 0.2 });
    await registry.updateImplement(CLIENT_NAME, { onDelayS: null });
    expect(getImplement().onDelayS).toBe(0.8);
  });

  test('refuse a section width of zero', async () => {
    const { registry } = await connectDevice(boom);
    await expect(
      registry.updateImplement(CLIENT_NAME, { sectionWidthsM: [3, 0, 3] }),
    ).rejects.toThrow();
  });

  test('do not take effect when the write fails', async () => {
    const { registry, recordStore, getImplement } = await connectDevice(boom);
    recordStore.keyValueStore.beforeWrite = () => {
      throw new Error('The disk is full');
    };
    await expect(registry.updateImplement(CLIENT_NAME, { overlapPct: 90 })).rejects.toMatchObject({
      code: 'common.writeFailed',
    });
    expect(getImplement().overlapPct).toBe(50);
  });
});

describe('working sets', () => {
  test('an implement with only a VT is listed', async () => {
    const { registry, virtualTerminal } = await createTaskControllerFixture();
    virtualTerminal.store.setState({ workingSets: [WORKING_SET] });
    expect(registry.getImplement(CLIENT_NAME)).toMatchObject({
      label: 'Baler',
      state: 'ready',
      hasTaskController: false,
    });
  });

  test('an implement with only a VT gets one section from an entered width', async () => {
    const { registry, virtualTerminal } = await createTaskControllerFixture();
    virtualTerminal.store.setState({ workingSets: [WORKING_SET] });
    await registry.updateImplement(CLIENT_NAME, { sectionWidthsM: [2.4] });
    expect(registry.getImplement(CLIENT_NAME)).toMatchObject({
      sectionCount: 1,
      workingWidthM: 2.4,
    });
  });

  test('a TC client that is a member joins the entry of its master', async () => {
    const { registry, virtualTerminal, memoryBus, addClient } = await createTaskControllerFixture();
    memoryBus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, '0200e0af008008a0');
    memoryBus.sendHex(Pgn.WORKING_SET_MASTER, 128, 255, '02ffffffffffffff');
    memoryBus.sendHex(Pgn.WORKING_SET_MEMBER, 128, 255, '0300e0af008008a0');
    virtualTerminal.store.setState({ workingSets: [WORKING_SET] });
    addClient({ name: 'A0088000AFE00003', address: 129 }).connect(
      encodeDescriptor({ root: { children: [createBoom({})] } }),
    );
    expect(registry.store.getState().implementList).toMatchObject([
      { id: CLIENT_NAME, state: 'ready', hasVirtualTerminal: true, sectionCount: 3 },
    ]);
  });

  test('the list keeps its identity while nothing changes', async () => {
    const { registry, virtualTerminal } = await createTaskControllerFixture();
    virtualTerminal.store.setState({ workingSets: [WORKING_SET] });
    const { implementList } = registry.store.getState();
    virtualTerminal.store.setState({ workingSets: [{ ...WORKING_SET, activeMaskId: 2 }] });
    expect(registry.store.getState().implementList).toBe(implementList);
  });

  test('an offline implement can be removed', async () => {
    const { registry, dropLink } = await connectDevice(createBoom({}));
    dropLink();
    await registry.removeImplement(CLIENT_NAME);
    expect(registry.store.getState().implementList).toEqual([]);
  });

  test('a connected implement cannot be removed', async () => {
    const { registry } = await connectDevice(createBoom({}));
    await expect(registry.removeImplement(CLIENT_NAME)).rejects.toMatchObject({
      code: 'implements.stillConnected',
    });
  });
});
