import { createTerminalFixture } from '@drawbar/testing/virtualTerminalFixture';
import { Id } from '@drawbar/testing/virtualTerminalTestPool';

import { MAX_DRAWING_OPERATION_COUNT } from '../capabilities';

let client;

const sendGraphics = (hex) => client.send(`b8 2400 ${hex}`);
const getContext = () => client.getObject(Id.GRAPHICS_CONTEXT);

beforeEach(async () => {
  client = await createTerminalFixture().addReadyClient();
  sendGraphics('00 0a00 1400');
});

// prettier-ignore
test.each([
  ['erase', '07 0400 0200', { x: 10, y: 20, width: 4, height: 2, color: 0 }, [13, 21]],
  ['point', '08 0100 ffff', { x: 11, y: 19, color: 12 }, [11, 19]],
  ['line', '09 0500 0600', { x: 10, y: 20, endX: 15, endY: 26, line: { color: 12 } }, [15, 26]],
  ['rectangle', '0a 0400 0200', { width: 4, height: 2, fill: null }, [13, 21]],
  ['ellipse', '0b 0400 0200', { width: 4, height: 2 }, [13, 21]],
  ['polygon', '0c 02 05000000 00000000', { points: [{ x: 10 }, { x: 15 }, { x: 10 }], isClosed: true }, [10, 20]],
  ['text', '0d 01 02 4869', { text: 'Hi', backgroundColor: null }, [21, 27]],
  ['object', '12 0b00', { x: 10, y: 20, objectId: 11 }, [109, 39]],
])('drawing a %s records it and moves the cursor', (kind, hex, expected, [cursorX, cursorY]) => {
  expect(sendGraphics(hex)).toBe(`b8 24 00 ${hex.slice(0, 2)} 00`);
  expect(getContext()).toMatchObject({ operations: [{ kind, ...expected }], cursorX, cursorY });
});

test.each([
  ['01 0100 0200', { cursorX: 11, cursorY: 22 }],
  ['02 05', { foregroundColor: 5 }],
  ['03 05', { backgroundColor: 5, canvasColor: 0 }],
  ['04 ffff', { lineAttributesId: 0xffff }],
  ['05 1900', { fillAttributesId: 25 }],
  ['06 ffff', { fontAttributesId: 0xffff }],
  ['0e 0100 feff', { viewportX: 1, viewportY: -2 }],
  ['0f 00000040', { viewportZoom: 2 }],
  ['10 0100 0200 00000040', { viewportX: 1, viewportY: 2, viewportZoom: 2 }],
  ['11 3200 2800', { viewportWidth: 50, viewportHeight: 40 }],
])('sub-command %s sets %j', (hex, expected) => {
  sendGraphics(hex);
  expect(getContext()).toMatchObject(expected);
});

test('a later change of the line attributes leaves the drawing as it is', () => {
  sendGraphics('09 0500 0600');
  client.send('ab 1800 00 09 ffff');
  expect(getContext().operations[0].line.lineWidth).toBe(0);
});

test('a picture keeps the canvas as it was when copied', () => {
  sendGraphics('08 0000 0000');
  sendGraphics('13 1400');
  sendGraphics('08 0100 0100');
  expect(client.getObject(Id.PICTURE_GRAPHIC).canvasCopy.context.operations).toHaveLength(1);
});

test('erasing the whole canvas discards the earlier operations', () => {
  sendGraphics('08 f6ff ecff');
  sendGraphics('07 6400 6400');
  expect(getContext().operations).toEqual([]);
});

test('the oldest operation is dropped at the limit', () => {
  for (let index = 0; index <= MAX_DRAWING_OPERATION_COUNT; index++) sendGraphics('08 0100 0000');
  expect(getContext().operations).toHaveLength(MAX_DRAWING_OPERATION_COUNT);
  expect(getContext().operations[0].x).toBe(12);
});
