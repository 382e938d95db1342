import { CLAIM_DURATION_MS, createMemoryBus } from '@drawbar/testing/memoryBus';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import fc from 'fast-check';

import { decodeName, encodeName } from './isoName';
import { Pgn } from './pgn';

const TERMINAL_NAME = 'A0001D00AFE0000A';
const TERMINAL_CLAIM = '0a00e0af001d00a0';
const LOWER_CLAIM = '0100e0af001d00a0';
const SEEDER_NAME = 'A0088000AFE00002';
const SEEDER_CLAIM = '0200e0af008008a0';

function createFixture({ name = TERMINAL_NAME, isClaimed = true } = {}) {
  const clock = createSimulatedClock();
  const bus = createMemoryBus(clock);
  const network = bus.addNetwork();
  const terminal = network.addControlFunction({ name, preferredAddress: 38 });
  const messages = [];
  terminal.events.on('message', (message) => messages.push(message));
  if (isClaimed) {
    clock.advance(CLAIM_DURATION_MS);
    bus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, SEEDER_CLAIM);
    bus.clearFrames();
  }
  return { clock, bus, network, terminal, messages };
}

describe('ISO NAME', () => {
  const fields = { functionCode: 128, deviceClass: 4, manufacturerCode: 1407, identityNumber: 2 };

  test('encodes the fields of a recorded seeder', () => {
    expect(encodeName(fields)).toBe(SEEDER_NAME);
  });

  test('decodes the fields of a recorded seeder', () => {
    expect(decodeName(SEEDER_NAME)).toMatchObject({ ...fields, isSelfConfigurable: true });
  });
});

describe('address claim', () => {
  test('requests the claims, claims after 250 ms and is usable after 500 ms', () => {
    const { clock, bus, terminal } = createFixture({ isClaimed: false });
    clock.advance(249);
    expect(bus.listHex({})).toEqual(['00ee00']);
    clock.advance(250);
    expect(bus.listHex({ pgn: Pgn.ADDRESS_CLAIM, src: 38 })).toEqual([TERMINAL_CLAIM]);
    expect(terminal.getAddress()).toBeNull();
    clock.advance(1);
    expect(terminal.getAddress()).toBe(38);
  });

  test('sends no message before the address is claimed', () => {
    const { bus, terminal } = createFixture({ isClaimed: false });
    const onComplete = jest.fn();
    terminal.sendMessage({ pgn: Pgn.VT_TO_ECU, dst: 255, data: [0xfe], onComplete });
    expect(bus.listHex({ pgn: Pgn.VT_TO_ECU })).toEqual([]);
    expect(onComplete).toHaveBeenCalledWith(false);
  });

  test('leaves an occupied preferred address to its owner', () => {
    const { clock, bus, terminal } = createFixture({ isClaimed: false });
    bus.sendHex(Pgn.ADDRESS_CLAIM, 38, 255, SEEDER_CLAIM);
    clock.advance(CLAIM_DURATION_MS);
    expect(terminal.getAddress()).toBe(128);
  });

  test('defends its address against a higher NAME', () => {
    const { bus, terminal } = createFixture();
    bus.sendHex(Pgn.ADDRESS_CLAIM, 38, 255, SEEDER_CLAIM);
    expect(bus.listHex({ src: 38 })).toEqual([SEEDER_CLAIM, TERMINAL_CLAIM]);
    expect(terminal.getAddress()).toBe(38);
  });

  test('moves to the first free address when a lower NAME takes its own', () => {
    const { clock, bus, terminal } = createFixture();
    bus.sendHex(Pgn.ADDRESS_CLAIM, 38, 255, LOWER_CLAIM);
    expect(terminal.getAddress()).toBeNull();
    clock.advance(250);
    expect(terminal.getAddress()).toBe(129);
  });

  test('sends cannot-claim when it loses and is not self-configurable', () => {
    const { bus } = createFixture({ name: '20001D00AFE0000A' });
    bus.sendHex(Pgn.ADDRESS_CLAIM, 38, 255, '0100000000000020');
    expect(bus.listHex({ pgn: Pgn.ADDRESS_CLAIM, src: 254 })).toEqual(['0a00e0af001d0020']);
  });

  test('gives distinct addresses to devices that start at the same moment', () => {
    const clock = createSimulatedClock();
    const bus = createMemoryBus(clock);
    const devices = [5, 3, 8, 1].map((identityNumber) =>
      bus
        .addNetwork()
        .addControlFunction({ name: encodeName({ identityNumber }), preferredAddress: 128 }),
    );
    clock.advance(2000);
    expect(devices.map((device) => device.getAddress()).sort()).toEqual([128, 129, 130, 131]);
  });

  test('adds a later control function without another request', () => {
    const { clock, bus, network } = createFixture();
    const added = network.addControlFunction({ name: encodeName({}), preferredAddress: 128 });
    clock.advance(250);
    expect(added.getAddress()).toBe(129);
    expect(bus.listHex({ pgn: Pgn.REQUEST })).toEqual([]);
  });

  test('answers a request for the address claim', () => {
    const { bus } = createFixture();
    bus.sendHex(Pgn.REQUEST, 254, 255, '00ee00');
    expect(bus.listHex({ src: 38 })).toEqual([TERMINAL_CLAIM]);
  });

  test('repeats its claim when another device sends from its address', () => {
    const { bus } = createFixture();
    bus.sendHex(Pgn.VT_TO_ECU, 38, 255, 'feffffffffff00ff');
    expect(bus.listHex({ pgn: Pgn.ADDRESS_CLAIM })).toEqual([TERMINAL_CLAIM]);
  });

  test('asks an unclaimed sender for its claim once, and delivers nothing from it', () => {
    const { bus, messages } = createFixture();
    bus.sendHex(Pgn.ECU_TO_VT, 140, 38, 'ff0105ffffffffff');
    bus.sendHex(Pgn.ECU_TO_VT, 140, 38, 'ff0005ffffffffff');
    expect(bus.listHex({ pgn: Pgn.REQUEST, dst: 140 })).toEqual(['00ee00']);
    expect(messages).toEqual([]);
  });

  test('follows a device to its new address', () => {
    const { bus, network } = createFixture();
    bus.sendHex(Pgn.ADDRESS_CLAIM, 150, 255, SEEDER_CLAIM);
    expect(network.getAddress(SEEDER_NAME)).toBe(150);
    expect(network.getName(128)).toBeNull();
  });
});

describe('messages', () => {
  test('keeps the members when a master announces its working set again', () => {
    const { bus, network } = createFixture();
    bus.sendHex(Pgn.WORKING_SET_MASTER, 128, 255, '02ffffffffffffff');
    bus.sendHex(Pgn.WORKING_SET_MEMBER, 128, 255, '0300e0af008008a0');
    bus.sendHex(Pgn.WORKING_SET_MASTER, 128, 255, '02ffffffffffffff');
    expect(network.getWorkingSetMaster('A0088000AFE00003')).toBe(SEEDER_NAME);
  });

  test('ignores a message to another address', () => {
    const { bus, messages } = createFixture();
    bus.sendHex(Pgn.ECU_TO_VT, 128, 39, 'c0ffffffffffffff');
    expect(messages).toEqual([]);
  });

  test('refuses an unsupported request at the address of the requester', () => {
    const { bus } = createFixture();
    bus.sendHex(Pgn.REQUEST, 128, 38, 'dafe00');
    expect(bus.listHex({ pgn: Pgn.ACKNOWLEDGEMENT, dst: 128 })).toEqual(['01ffffff80dafe00']);
  });

  test('does not refuse an unsupported global request', () => {
    const { bus } = createFixture();
    bus.sendHex(Pgn.REQUEST, 128, 255, 'dafe00');
    expect(bus.listHex({ src: 38 })).toEqual([]);
  });

  test('never refuses a request that a handler answered', () => {
    const { bus, terminal } = createFixture();
    terminal.addRequestHandler(65242, () => terminal.sendMessage({ pgn: 65242, data: [1] }));
    bus.sendHex(Pgn.REQUEST, 128, 38, 'dafe00');
    expect(bus.listHex({ src: 38 })).toEqual(['01ffffffffffffff']);
  });

  test('reports a listener that throws as a protocol error', () => {
    const { bus, terminal } = createFixture();
    terminal.events.on('message', () => {
      throw new RangeError('objectId is out of range');
    });
    bus.sendHex(Pgn.ECU_TO_VT, 128, 38, 'c0ffffffffffffff');
    expect(bus.protocolErrors).toMatchObject([
      { code: 'messageRejected', sourceName: SEEDER_NAME },
    ]);
  });

  test('handles random network and transport frames without an exception', () => {
    const frameArbitrary = fc.record({
      pgn: fc.constantFrom(...Object.values(Pgn)),
      src: fc.constantFrom(38, 128, 129, 254, 255),
      dst: fc.constantFrom(38, 255),
      data: fc
        .tuple(fc.constantFrom(1, 16, 17, 19, 20, 21, 22, 32, 255), fc.uint8Array({ maxLength: 7 }))
        .map(([first, rest]) => Uint8Array.of(first, ...rest)),
    });
    const property = fc.property(fc.array(frameArbitrary, { minLength: 30 }), (frames) => {
      const { clock, bus, network } = createFixture();
      frames.forEach(network.receiveFrame);
      clock.advance(2000);
      expect(bus.protocolErrors.map(({ code }) => code)).not.toContain('messageRejected');
    });
    fc.assert(property, { seed: 11783 });
  });
});
