import fc from 'fast-check';

import { decodeFrame, encodeFrame } from './frameCodec';

const CAN_JSON = { type: 'can', pgn: 59392, src: 38, dst: 255, data: '1F00ff' };

test('decodes a CAN frame with the default priority', () => {
  expect(decodeFrame(JSON.stringify(CAN_JSON))).toEqual({
    ...CAN_JSON,
    priority: 6,
    data: Uint8Array.of(31, 0, 255),
  });
});

test('decodes a GNSS frame whose optional values are absent', () => {
  const frame = decodeFrame(
    '{"type":"gnss","lat":48.11,"lon":-1.68,"fix":"rtkFixed","speed":7.2,"hdg":91.4}',
  );
  expect(frame).toMatchObject({
    lat: 48.11,
    lon: -1.68,
    speed: 7.2,
    hdg: 91.4,
    correctionAgeS: null,
  });
});

test('accepts a GNSS frame without a position only when the fix is none', () => {
  expect(decodeFrame('{"type":"gnss","fix":"none"}')).toMatchObject({ lat: null });
  expect(decodeFrame('{"type":"gnss","fix":"gps","lat":91,"lon":0}')).toBeNull();
});

test('does not count an unknown type as malformed', () => {
  expect(decodeFrame('{"type":"weather"}')).toEqual({ type: 'unknown' });
});

test.each(['', '{"type":', 'null', '[]', '7', '{}'])('refuses the text %j', (text) => {
  expect(decodeFrame(text)).toBeNull();
});

test.each([
  { data: '1g' },
  { data: '123' },
  { data: '00'.repeat(9) },
  { data: 12 },
  { pgn: -1 },
  { pgn: '59392' },
  { src: 256 },
  { dst: 1.5 },
  { priority: 8 },
])('refuses a CAN frame with %j', (changes) => {
  expect(decodeFrame(JSON.stringify({ ...CAN_JSON, ...changes }))).toBeNull();
});

test('decodes every CAN frame that it encodes', () => {
  const frameArbitrary = fc.record({
    type: fc.constant('can'),
    pgn: fc.nat(0x3ffff),
    src: fc.nat(255),
    dst: fc.nat(255),
    priority: fc.nat(7),
    data: fc.uint8Array({ maxLength: 8 }),
  });
  const property = fc.property(frameArbitrary, (frame) => {
    expect(decodeFrame(encodeFrame(frame))).toEqual(frame);
  });
  fc.assert(property, { seed: 11783 });
});
