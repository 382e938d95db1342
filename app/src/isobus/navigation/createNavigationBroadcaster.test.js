import { createMemoryBus } from '@drawbar/testing/memoryBus';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { decodeName, FunctionCode } from '../network/isoName';
import { Pgn } from '../network/pgn';
import { createNavigationBroadcaster } from './createNavigationBroadcaster';

const FIX = {
  lat: 48.11,
  lon: -1.68,
  altM: 50,
  hdop: 0.8,
  fix: 'rtkFixed',
  speedKmh: 7.2,
  headingDeg: 90,
  dir: 'fwd',
};
const TRACTOR_ECU_CLAIM = '01002004008600a0';
const START_UP_MS = 5000;

function createFixture(fix = FIX) {
  const clock = createSimulatedClock();
  const bus = createMemoryBus(clock);
  const network = bus.addNetwork();
  createNavigationBroadcaster({ clock, network, getFix: () => fix });

  function recordOneSecond() {
    clock.advance(START_UP_MS);
    bus.clearFrames();
    clock.advance(1000);
  }
  return { clock, bus, network, recordOneSecond };
}

test('sends the position ten times a second in 1e-7 degrees', () => {
  const { bus, recordOneSecond } = createFixture();
  recordOneSecond();
  expect(bus.listHex({ pgn: Pgn.POSITION_RAPID_UPDATE })).toEqual(
    new Array(10).fill('e000ad1c00a7fffe'),
  );
});

test.each([
  ['fwd', 'fffc5c3dc800ffff'],
  ['rev', 'fffc14b8c800ffff'],
])('sends the course of travel and the speed in 0.01 m/s when dir is %s', (dir, expectedHex) => {
  const { bus, recordOneSecond } = createFixture({ ...FIX, dir });
  recordOneSecond();
  expect(bus.listHex({ pgn: Pgn.COURSE_AND_SPEED })).toEqual(new Array(4).fill(expectedHex));
});

test('sends the full fix as one fast packet of 43 bytes', () => {
  const { bus, recordOneSecond } = createFixture();
  recordOneSecond();
  const frames = bus.frames
    .filter(({ pgn }) => pgn === Pgn.GNSS_POSITION_DATA)
    .map(({ data }) => data);
  const payload = Uint8Array.from(frames.flatMap((data) => Array.from(data.subarray(1))));
  const view = new DataView(payload.buffer, 1);
  expect(frames.map((data) => data[0] & 0x1f)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(payload[0]).toBe(43);
  expect(Number(view.getBigInt64(15, true)) / 1e16).toBeCloseTo(-1.68, 9);
  expect(view.getUint8(31)).toBe(0x40);
});

test.each([Pgn.GROUND_SPEED, Pgn.WHEEL_SPEED])(
  'sends PGN %i in mm/s from a tractor ECU NAME',
  (pgn) => {
    const { bus, network, recordOneSecond } = createFixture();
    recordOneSecond();
    const { src } = bus.frames.find((frame) => frame.pgn === pgn);
    expect(decodeName(network.getName(src)).functionCode).toBe(FunctionCode.TRACTOR_ECU);
    expect(bus.listHex({ pgn })).toEqual(
      new Array(10).fill(expect.stringMatching(/^d007.{8}fff[5d]$/)),
    );
  },
);

test('claims no tractor ECU address when the tractor has one', () => {
  const { clock, bus } = createFixture();
  bus.sendHex(Pgn.ADDRESS_CLAIM, 240, 255, TRACTOR_ECU_CLAIM);
  clock.advance(START_UP_MS);
  expect(bus.listHex({ src: 245 })).toEqual([]);
});

test("does not take a sprayer's product level sensor, function 134, for a tractor ECU", () => {
  const { bus, recordOneSecond } = createFixture();
  bus.sendHex(Pgn.ADDRESS_CLAIM, 130, 255, '0100200400860ca0');
  recordOneSecond();
  expect(bus.listHex({ pgn: Pgn.GROUND_SPEED })).toHaveLength(10);
});

test('withdraws its tractor ECU when a real one joins', () => {
  const { clock, bus, recordOneSecond } = createFixture();
  clock.advance(START_UP_MS);
  bus.sendHex(Pgn.ADDRESS_CLAIM, 240, 255, TRACTOR_ECU_CLAIM);
  recordOneSecond();
  expect(bus.listHex({ pgn: Pgn.GROUND_SPEED })).toEqual([]);
});

test('sends no position until 3 s after the last one of another receiver', () => {
  const { clock, bus } = createFixture();
  clock.advance(START_UP_MS);
  bus.sendHex(Pgn.POSITION_RAPID_UPDATE, 28, 255, 'e000ad1c00a7fffe');
  bus.clearFrames();
  clock.advance(2999);
  expect(bus.listHex({ pgn: Pgn.POSITION_RAPID_UPDATE })).toEqual([]);
  clock.advance(100);
  expect(bus.listHex({ pgn: Pgn.POSITION_RAPID_UPDATE })).toHaveLength(1);
});

test('sends nothing without a fix', () => {
  const { bus, recordOneSecond } = createFixture(null);
  recordOneSecond();
  expect(bus.frames).toEqual([]);
});
