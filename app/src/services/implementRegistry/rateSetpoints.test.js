import {
  createBoom,
  createProcessData,
  createSetpoint,
  encodeDescriptor,
} from '@drawbar/testing/encodeDescriptor';
import { CLIENT_NAME, createTaskControllerFixture } from '@drawbar/testing/taskControllerFixture';

const PRODUCT_ID = `${CLIENT_NAME}-2`;

async function connectBoom(boom) {
  const fixture = await createTaskControllerFixture();
  const client = fixture.addClient();
  client.connect(encodeDescriptor({ root: { children: [createBoom(boom)] } }));
  const setupMessages = client.listReceived();
  fixture.memoryBus.clearFrames();
  return { ...fixture, client, setupMessages };
}

describe('rates', () => {
  test.each([
    ['l/ha', 1, 150, '2300010060e31600'],
    ['kg/ha', 6, 150, '23000600983a0000'],
    ['seeds/ha', 11, 80000, '23000b00401f0000'],
  ])('are sent in the scale of %s', async (_, ddi, rate, expectedMessage) => {
    const { registry, client } = await connectBoom({ data: [createSetpoint(ddi)] });
    registry.setRateSetpoint(CLIENT_NAME, PRODUCT_ID, rate);
    expect(client.listReceived()).toEqual([expectedMessage]);
  });

  test('enable prescription control with the first setpoint and not before', async () => {
    const { registry, client, setupMessages } = await connectBoom({
      data: [createSetpoint(6), createSetpoint(158)],
    });
    registry.setRateSetpoint(CLIENT_NAME, PRODUCT_ID, 1);
    expect(setupMessages).not.toContain('23009e0001000000');
    expect(client.listReceived()).toEqual(['23009e0001000000', '2300060064000000']);
  });

  test('are marked as manual when the implement leaves prescription control', async () => {
    const { registry, client } = await connectBoom({
      data: [createSetpoint(6), createSetpoint(158)],
    });
    client.sendHex('23009e00 00000000');
    expect(registry.getImplement(CLIENT_NAME).isRateInManualMode).toBe(false);
    registry.setRateSetpoint(CLIENT_NAME, PRODUCT_ID, 1);
    client.sendHex('23009e00 00000000');
    expect(registry.getImplement(CLIENT_NAME).isRateInManualMode).toBe(true);
  });

  test('are sent at 5 Hz at most, ending with the latest', async () => {
    const { clock, registry, client } = await connectBoom({ data: [createSetpoint(6)] });
    for (let rate = 1; rate <= 100; rate += 1) {
      registry.setRateSetpoint(CLIENT_NAME, PRODUCT_ID, rate);
      clock.advance(10);
    }
    expect(client.listReceived()).toHaveLength(6);
    expect(client.listReceived().pop()).toBe('2300060010270000');
  });

  test.each([null, NaN, -1])('are not sent for %s', async (rate) => {
    const { registry, client } = await connectBoom({ data: [createSetpoint(6)] });
    registry.setRateSetpoint(CLIENT_NAME, PRODUCT_ID, rate);
    expect(client.listReceived()).toEqual([]);
  });

  test('are read back in the unit of the product', async () => {
    const { registry, client } = await connectBoom({
      data: [createSetpoint(6), createProcessData(7)],
    });
    client.sendHex('23000700 c8320000');
    expect(registry.getActualRate(CLIENT_NAME, PRODUCT_ID)).toBe(130);
  });
});
