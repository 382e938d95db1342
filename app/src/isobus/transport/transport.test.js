import { CLAIM_DURATION_MS, createMemoryBus } from '@drawbar/testing/memoryBus';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import fc from 'fast-check';

import { encodeHex } from '../network/hex';
import { encodeName } from '../network/isoName';
import { Pgn } from '../network/pgn';

const ETP_REQUEST_2000_BYTES = '14 d0070000 00e700';
const TP_REQUEST_20_BYTES = '10 1400 03 ff 00e700';

const createPayload = (byteCount, seed = 0) =>
  Uint8Array.from({ length: byteCount }, (_, index) => (index * 31 + seed) % 251);

function createFixture(networkOptions) {
  const clock = createSimulatedClock();
  const bus = createMemoryBus(clock);
  function addDevice(address, options) {
    const name = encodeName({ identityNumber: address });
    const device = bus.addNetwork(options).addControlFunction({ name, preferredAddress: address });
    clock.advance(CLAIM_DURATION_MS);
    return device;
  }
  const terminal = addDevice(38, networkOptions);
  const messages = [];
  terminal.events.on('message', (message) => messages.push(message));
  bus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, '0200e0af008008a0');
  bus.clearFrames();
  return {
    clock,
    bus,
    terminal,
    messages,
    addDevice,
    sendHex: (pgn, ...frames) => frames.forEach((hex) => bus.sendHex(pgn, 128, 38, hex)),
    listResponses: () => bus.listHex({ src: 38, dst: 128 }),
  };
}

describe('receiving', () => {
  test('reassembles a TP message and acknowledges it', () => {
    const { sendHex, messages, listResponses } = createFixture();
    sendHex(Pgn.TP_CONTROL, '10 0900 02 ff 00e700');
    sendHex(Pgn.TP_DATA, '01 01020304050607', '02 0809ffffffffff');
    expect(encodeHex(messages[0].data)).toBe('010203040506070809');
    expect(listResponses()).toEqual(['110201ffff00e700', '13090002ff00e700']);
  });

  test('keeps a TP window within the limit of the request', () => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.TP_CONTROL, '10 9405 cc 10 00cb00');
    expect(listResponses()).toEqual(['111001ffff00cb00']);
  });

  test('reassembles a BAM without responding', () => {
    const { bus, messages } = createFixture();
    bus.sendHex(Pgn.TP_CONTROL, 128, 255, '20 0900 02 ff dafe00');
    bus.sendHex(Pgn.TP_DATA, 128, 255, '01 01020304050607');
    bus.sendHex(Pgn.TP_DATA, 128, 255, '02 0809ffffffffff');
    expect(messages).toMatchObject([{ pgn: 65242, dst: 255, data: { length: 9 } }]);
    expect(bus.listHex({ src: 38 })).toEqual([]);
  });

  test('accepts an ETP offset that announces fewer packets than were granted', () => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES, '16 02 000000 00e700');
    sendHex(Pgn.ETP_DATA, '01 00000000000000', '02 00000000000000');
    expect(listResponses()).toEqual(['15ff01000000e700', '15ff03000000e700']);
  });

  test('shrinks the window after each failed transfer', () => {
    const { clock, sendHex, listResponses } = createFixture();
    for (let attempt = 0; attempt < 3; attempt += 1) {
      sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES);
      clock.advance(1250);
    }
    const windows = listResponses().filter((hex) => hex.startsWith('15'));
    expect(windows).toEqual(['15ff01000000e700', '154001000000e700', '151001000000e700']);
  });

  test('shrinks the window after the sender aborts', () => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES, 'ff 03 ffffff 00e700', ETP_REQUEST_2000_BYTES);
    expect(listResponses()).toEqual(['15ff01000000e700', '154001000000e700']);
  });

  test('uses a configured window', () => {
    const { sendHex, listResponses } = createFixture({ windowSizes: [32] });
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES);
    expect(listResponses()).toEqual(['152001000000e700']);
  });

  test.each([
    ['an out-of-order packet', '03 00000000000000', 'ff07ffffff00e700'],
    ['a duplicate packet', '01 00000000000000', 'ff08ffffff00e700'],
    ['a truncated packet', '02 00', 'fffaffffff00e700'],
  ])('aborts at %s', (_, packet, expectedAbort) => {
    const { sendHex, listResponses, messages } = createFixture();
    sendHex(Pgn.TP_CONTROL, TP_REQUEST_20_BYTES);
    sendHex(Pgn.TP_DATA, '01 00000000000000', packet, '02 00000000000000', '03 00000000000000');
    expect(listResponses().slice(1)).toEqual([expectedAbort]);
    expect(messages).toEqual([]);
  });

  test.each([
    ['a wrong offset', '16 10 010000 00e700', 'ff0cffffff00e700'],
    ['an offset for no packets', '16 00 000000 00e700', 'ff0bffffff00e700'],
  ])('aborts ETP at %s', (_, offset, expectedAbort) => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES, offset);
    expect(listResponses()[1]).toBe(expectedAbort);
  });

  test('aborts ETP data that no offset announced', () => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES);
    sendHex(Pgn.ETP_DATA, '01 00000000000000');
    expect(listResponses()[1]).toBe('ff06ffffff00e700');
  });

  test('aborts 750 ms after the last packet of a transfer that stops halfway', () => {
    const { clock, sendHex, listResponses } = createFixture();
    sendHex(Pgn.TP_CONTROL, TP_REQUEST_20_BYTES);
    sendHex(Pgn.TP_DATA, '01 00000000000000');
    clock.advance(749);
    expect(listResponses()).toHaveLength(1);
    clock.advance(1);
    expect(listResponses()[1]).toBe('ff03ffffff00e700');
  });

  test('refuses a transfer above 16 MiB', () => {
    const { sendHex, listResponses } = createFixture();
    sendHex(Pgn.ETP_CONTROL, '14 01000001 00e700');
    expect(listResponses()).toEqual(['ff02ffffff00e700']);
  });

  test('completes concurrent transfers while a third one stalls', () => {
    const { clock, addDevice, sendHex, messages } = createFixture();
    const senders = [addDevice(129), addDevice(130)];
    sendHex(Pgn.ETP_CONTROL, ETP_REQUEST_2000_BYTES);
    senders.forEach((sender, seed) => {
      sender.sendMessage({ pgn: Pgn.ECU_TO_VT, dst: 38, data: createPayload(5000, seed) });
    });
    clock.advance(2000);
    expect(messages.map(({ data }) => data)).toEqual([
      createPayload(5000, 0),
      createPayload(5000, 1),
    ]);
  });
});

describe('sending', () => {
  const message = { pgn: Pgn.VT_TO_ECU, dst: 128, data: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9) };

  test('sends the packets that each TP window grants', () => {
    const { terminal, sendHex, listResponses } = createFixture();
    terminal.sendMessage(message);
    sendHex(Pgn.TP_CONTROL, '11 01 01 ffff 00e600', '11 01 02 ffff 00e600');
    expect(listResponses()).toEqual(['10090002ff00e600', '0101020304050607', '020809ffffffffff']);
  });

  test('aborts 1,050 ms after a hold', () => {
    const { clock, terminal, sendHex, listResponses } = createFixture();
    terminal.sendMessage(message);
    clock.advance(1000);
    sendHex(Pgn.TP_CONTROL, '11 00 ff ffff 00e600');
    clock.advance(1049);
    expect(listResponses()).toHaveLength(1);
    clock.advance(1);
    expect(listResponses()[1]).toBe('ff03ffffff00e600');
  });

  test('reports an abort and goes on with the queued message', () => {
    const { terminal, sendHex, listResponses } = createFixture();
    const onComplete = jest.fn();
    terminal.sendMessage({ ...message, onComplete });
    terminal.sendMessage({ ...message, data: [3] });
    expect(listResponses()).toHaveLength(1);
    sendHex(Pgn.TP_CONTROL, 'ff 01 ffffff 00e600');
    expect(onComplete).toHaveBeenCalledWith(false);
    expect(listResponses()[1]).toBe('03ffffffffffffff');
  });

  test('lets an urgent frame overtake a transfer', () => {
    const { terminal, listResponses } = createFixture();
    terminal.sendMessage(message);
    terminal.sendMessage({ ...message, data: [3], isUrgent: true });
    expect(listResponses()[1]).toBe('03ffffffffffffff');
  });

  test('spaces BAM packets by 50 ms', () => {
    const { clock, bus, terminal } = createFixture();
    terminal.sendMessage({ ...message, dst: 255 });
    clock.advance(99);
    expect(bus.listHex({ src: 38 })).toEqual(['20090002ff00e600', '0101020304050607']);
    clock.advance(1);
    expect(bus.listHex({ src: 38 })).toHaveLength(3);
  });

  test('delivers messages of any length unchanged and in order', () => {
    const lengthArbitrary = fc.oneof(
      fc.constantFrom(8, 9, 1785, 1786),
      fc.integer({ min: 8, max: 4000 }),
    );
    const property = fc.property(fc.array(lengthArbitrary, { maxLength: 4 }), (lengths) => {
      const { clock, addDevice, messages } = createFixture();
      const sender = addDevice(129);
      const payloads = lengths.map(createPayload);
      payloads.forEach((data) => sender.sendMessage({ pgn: Pgn.ECU_TO_VT, dst: 38, data }));
      clock.advance(100);
      expect(messages.map(({ data }) => encodeHex(data))).toEqual(payloads.map(encodeHex));
    });
    fc.assert(property, { seed: 11783, numRuns: 25 });
  });
});
