import { createTerminalFixture } from '@drawbar/testing/virtualTerminalFixture';
import { Id } from '@drawbar/testing/virtualTerminalTestPool';

import { encodeString } from '../objects/strings';
import { COMMAND_TABLE } from './commandTable';

let fixture;
let client;

beforeEach(async () => {
  fixture = createTerminalFixture();
  client = await fixture.addReadyClient();
});

test('the table holds 33 commands', () => {
  expect(Object.keys(COMMAND_TABLE)).toHaveLength(33);
});

// prettier-ignore
test.each([
  ['Hide/Show Object', 'a0 0300 00', 'a0 03 00 00 00', Id.CONTAINER, { hidden: 1 }],
  ['Enable/Disable Object on an input', 'a1 0900 00', 'a1 09 00 00 00', Id.INPUT_NUMBER, { options2: 0 }],
  ['Enable/Disable Object on a button', 'a1 0600 00', 'a1 06 00 00 00', Id.BUTTON, { options: 16 }],
  ['Change Child Location', 'a5 0300 0600 81 7e', 'a5 03 00 06 00 00', Id.CONTAINER, { children: [{ x: 12, y: -1 }, { x: 10, y: 20 }] }],
  ['Change Child Position', 'b4 0300 0900 feff 2c01', 'b4 03 00 09 00 00', Id.CONTAINER, { children: [{ x: 10 }, { x: -2, y: 300 }] }],
  ['Change Size', 'a6 0300 0500 0600', 'a6 03 00 00', Id.CONTAINER, { width: 5, height: 6 }],
  ['Change Background Colour', 'a7 0100 0c', 'a7 01 00 0c 00', Id.DATA_MASK, { backgroundColor: 12 }],
  ['Change Numeric Value', 'a8 1500 ff 01000080', 'a8 15 00 00 01 00 00 80', Id.NUMBER_VARIABLE, { value: 0x80000001 }],
  ['Change Numeric Value on a 16-bit value', 'a8 1100 ff 0501ffff', 'a8 11 00 00 05 01', Id.OUTPUT_METER, { value: 261 }],
  ['Change Numeric Value on a pointer', 'a8 1b00 ff 0b000000', 'a8 1b 00 00 0b 00 00 00', Id.OBJECT_POINTER, { value: 11 }],
  ['Change Numeric Value on an external pointer', 'a8 2b00 ff 2a00 0700', 'a8 2b 00 00 2a 00 07 00', Id.EXTERNAL_OBJECT_POINTER, { externalReferenceNameId: 42, externalObjectId: 7 }],
  ['Change End Point', 'a9 0d00 0500 0600 01', 'a9 0d 00 00', Id.OUTPUT_LINE, { width: 5, height: 6, lineDirection: 1 }],
  ['Change Font Attributes', 'aa 1700 0c 03 01 05', 'aa 17 00 00', Id.FONT_ATTRIBUTES, { color: 12, fontSize: 3, fontType: 1, fontStyle: 5 }],
  ['Change Line Attributes', 'ab 1800 0c 02 f0f0', 'ab 18 00 00', Id.LINE_ATTRIBUTES, { color: 12, lineWidth: 2, lineArt: 0xf0f0 }],
  ['Change Fill Attributes', 'ac 1900 03 0c 1400', 'ac 19 00 00', Id.FILL_ATTRIBUTES, { fillType: 3, color: 12, patternId: 20 }],
  ['Change Active Mask', 'ad 0000 4000', 'ad 40 00 00', Id.WORKING_SET, { activeMaskId: Id.SECOND_MASK }],
  ['Change Soft Key Mask', 'ae 01 0100 4300', 'ae 01 00 43 00 00', Id.DATA_MASK, { softKeyMaskId: 0x43 }],
  ['Change Attribute', 'af 0c00 08 0000803e', 'af 0c 00 08 00', Id.OUTPUT_NUMBER, { scale: 0.25 }],
  ['Change Attribute on run-length encoding', 'af 1400 02 05000000', 'af 14 00 02 00', Id.PICTURE_GRAPHIC, { options: 1 }],
  ['Change Priority', 'b0 0200 02', 'b0 02 00 02 00', Id.ALARM_MASK, { priority: 2 }],
  ['Change List Item', 'b1 0a00 01 0d00', 'b1 0a 00 01 0d 00 00', Id.INPUT_LIST, { itemIds: [11, 13] }],
  ['Change List Item on an animation', 'b1 2c00 00 0e00', 'b1 2c 00 00 0e 00 00', Id.ANIMATION, { children: [{ id: 14, x: 10 }] }],
  ['Change String Value with a longer string', 'b3 1600 0400 78797a21', 'b3 ff ff 16 00 00', Id.STRING_VARIABLE, { value: encodeString('xyz!') }],
  ['Change String Value', 'b3 0b00 0200 4869', 'b3 ff ff 0b 00 00', Id.OUTPUT_STRING, { value: encodeString('Hi   ') }],
  ['Change Object Label', 'b5 0900 1600 00 1400', 'b5 00', Id.OBJECT_LABEL_REFERENCE_LIST, { labels: [{ stringId: 22, graphicId: 20 }] }],
  ['Change Polygon Point', 'b6 1000 00 0500 0600', 'b6 10 00 00', Id.OUTPUT_POLYGON, { points: [{ x: 5, y: 6 }, { x: 100 }, { x: 50 }] }],
  ['Change Polygon Scale', 'b7 1000 3200 2800', 'b7 10 00 32 00 28 00 00', Id.OUTPUT_POLYGON, { width: 50, points: [{ x: 0 }, { x: 50 }, { x: 25, y: 40 }] }],
  ['Select Colour Map', 'ba 2700', 'ba 27 00 00', Id.WORKING_SET, { colorMapId: 39, colorPaletteId: 0xffff }],
  ['Select Colour Map on a palette', 'ba 2d00', 'ba 2d 00 00', Id.WORKING_SET, { colorMapId: 0xffff, colorPaletteId: 45 }],
  ['Execute Macro', 'be 1c', 'be 1c 00', Id.NUMBER_VARIABLE, { value: 42 }],
  ['Execute Extended Macro', 'bc 1c00', 'bc 1c 00 00', Id.NUMBER_VARIABLE, { value: 42 }],
])('%s takes effect', (_, command, expectedResponse, objectId, expectedAttributes) => {
  expect(client.send(command)).toBe(expectedResponse);
  expect(client.getObject(objectId)).toMatchObject(expectedAttributes);
});

// prettier-ignore
test.each([
  ['hiding a key', 'a0 0500 00', 'a0 05 00 00 02'],
  ['an undefined hide option', 'a0 0300 02', 'a0 03 00 02 04'],
  ['disabling a container', 'a1 0300 00', 'a1 03 00 00 02'],
  ['selecting an output', 'a2 0b00 ff', 'a2 0b 00 00 02'],
  ['opening a button', 'a2 0600 00', 'a2 06 00 00 20'],
  ['a volume above 100', 'a4 65', 'a4 10'],
  ['moving an object that is not a child', 'a5 0300 0500 7f7f', 'a5 03 00 05 00 01'],
  ['moving an unknown child', 'a5 0300 9900 7f7f', 'a5 03 00 99 00 02'],
  ['a short Change Child Position', 'b4 0300 0600 0000', 'b4 03 00 06 00 10'],
  ['resizing a variable', 'a6 1500 0100 0100', 'a6 15 00 01'],
  ['the background of a line', 'a7 0d00 01', 'a7 0d 00 01 01'],
  ['a number for a string', 'a8 0b00 ff 01000000', 'a8 0b 00 01 01 00 00 00'],
  ['a boolean of 2', 'a8 0700 ff 02000000', 'a8 07 00 02 02 00 00 00'],
  ['a pointer to an unknown object', 'a8 1b00 ff 99000000', 'a8 1b 00 02 99 00 00 00'],
  ['a pointer to its own parent', 'a8 1b00 ff 01000000', 'a8 1b 00 02 01 00 00 00'],
  ['an undefined line direction', 'a9 0d00 0100 0100 02', 'a9 0d 00 02'],
  ['an undefined font size', 'aa 1700 00 0f 00 00', 'aa 17 00 04'],
  ['an undefined font type', 'aa 1700 00 00 03 00', 'aa 17 00 08'],
  ['line attributes of a font', 'ab 1700 00 01 ffff', 'ab 17 00 01'],
  ['an undefined fill type', 'ac 1900 04 00 ffff', 'ac 19 00 02'],
  ['a fill pattern that is no picture', 'ac 1900 03 00 0500', 'ac 19 00 08'],
  ['the mask of another working set object', 'ad 0100 4000', 'ad 40 00 01'],
  ['a container as the active mask', 'ad 0000 0300', 'ad 03 00 02'],
  ['a key as the soft key mask', 'ae 01 0100 0500', 'ae 01 00 05 00 02'],
  ['an attribute of an unknown object', 'af 9900 01 00000000', 'af 99 00 01 01'],
  ['a read-only attribute', 'af 0300 03 01000000', 'af 03 00 03 02'],
  ['a scale that is not a number', 'af 0c00 08 0000c07f', 'af 0c 00 08 04'],
  ['a font reference to a key', 'af 0c00 04 05000000', 'af 0c 00 04 04'],
  ['an undefined priority', 'b0 0200 03', 'b0 02 00 03 02'],
  ['a list index past the end', 'b1 0a00 02 0b00', 'b1 0a 00 02 0b 00 02'],
  ['a list that contains itself', 'b1 0a00 00 0a00', 'b1 0a 00 00 0a 00 04'],
  ['a string for a number', 'b3 1500 0100 41', 'b3 ff ff 15 00 02'],
  ['a string that would grow beyond 255 bytes', `b3 1600 0001 ${'41'.repeat(256)}`, 'b3 ff ff 16 00 04'],
  ['a string shorter than its length field', 'b3 0b00 0500 41', 'b3 ff ff 0b 00 08'],
  ['a label for an unlisted object', 'b5 0800 ffff 00 ffff', 'b5 01'],
  ['a polygon point past the end', 'b6 1000 03 0000 0000', 'b6 10 00 02'],
  ['scaling a line', 'b7 0d00 0100 0100', 'b7 0d 00 01 00 01 00 01'],
  ['an undefined graphics sub-command', 'b8 2400 15', 'b8 24 00 15 02'],
  ['a truncated graphics polygon', 'b8 2400 0c 09', 'b8 24 00 0c 04'],
  ['a graphics context drawn into itself', 'b8 2400 12 2400', 'b8 24 00 12 04'],
  ['reading an unknown attribute', 'b9 0300 09', 'b9 ff ff 09 03 00 02'],
  ['a key as the colour map', 'ba 0500', 'ba 05 00 02'],
  ['running a key as a macro', 'be 05', 'be 05 02'],
  ['running an unknown macro', 'bc 9900', 'bc 99 00 01'],
  ['locking a hidden mask', 'bd 01 4000 0000', 'bd 01 01'],
  ['unlocking an unlocked mask', 'bd 00 0100 0000', 'bd 00 04'],
  ['ESC without an open input', '92', '92 ff ff 01'],
  ['selecting an unknown working set', '90 0000000000000000', '90 04'],
])('%s is refused and changes nothing', (_, command, expectedResponse) => {
  const objectsBefore = fixture.terminal.getPool(client.name).listObjects();
  expect(client.send(command)).toBe(expectedResponse);
  expect(fixture.terminal.getPool(client.name).listObjects()).toEqual(objectsBefore);
});

test.each([
  ['the type', 'b9 0300 00', 'b9 03 00 00 03 00 00 00'],
  ['a 16-bit value', 'b9 0300 01', 'b9 03 00 01 64 00 00 00'],
  ['the number of labels', 'b9 2800 01', 'b9 28 00 01 01 00 00 00'],
  ['a float', 'b9 0c00 08', 'b9 0c 00 08 00 00 00 3f'],
])('Get Attribute Value reads %s', (_, command, expectedResponse) => {
  expect(client.send(command)).toBe(expectedResponse);
});

test('Delete Object Pool keeps the session and removes the pool', () => {
  expect(client.send('b2')).toBe('b2 00');
  expect(client.getSummary().state).toBe('connecting');
  expect(client.send('a8 1500 ff 01000000')).toBe('a8 15 00 01 01 00 00 00');
});

test('Identify VT shows the identification for three seconds', () => {
  expect(client.send('bb')).toBe('bb');
  expect(fixture.getState().isIdentifying).toBe(true);
  fixture.clock.advance(3000);
  expect(fixture.getState().isIdentifying).toBe(false);
});

test('Select Active Working Set hands the display to another working set', async () => {
  const other = await fixture.addReadyClient();
  expect(client.send('90 02000000000000a0')).toBe('90 00');
  expect(fixture.getState().activeName).toBe(other.name);
});

test('Control Audio Signal sounds at the volume that Set Audio Volume chose', () => {
  expect(client.send('a4 32')).toBe('a4 00');
  expect(client.send('a3 02 e803 6400 3200')).toBe('a3 00');
  expect(fixture.sound.calls).toEqual([
    [
      'playTone',
      { repetitionCount: 2, frequencyHz: 1000, onTimeMs: 100, offTimeMs: 50, volume: 0.5 },
    ],
  ]);
});

describe('observers', () => {
  function observeObject(id) {
    const listener = jest.fn();
    fixture.terminal.getPool(client.name).subscribe(id, listener);
    return listener;
  }

  test('Change Numeric Value notifies only that object, and leaves the store alone', () => {
    const [variableListener, maskListener] = [Id.NUMBER_VARIABLE, Id.DATA_MASK].map(observeObject);
    const stateBefore = fixture.getState();
    client.send('a8 1500 ff 01000000');
    expect(variableListener).toHaveBeenCalledTimes(1);
    expect(maskListener).not.toHaveBeenCalled();
    expect(fixture.getState()).toBe(stateBefore);
  });

  test('a burst of changes gives one notification at once and one afterwards', () => {
    const listener = observeObject(Id.NUMBER_VARIABLE);
    for (let value = 1; value <= 9; value++) client.send(`a8 1500 ff 0${value}000000`);
    fixture.clock.advance(100);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a locked mask shows its changes only when it is unlocked', () => {
    const listener = observeObject(Id.NUMBER_VARIABLE);
    expect(client.send('bd 01 0100 0000')).toBe('bd 01 00');
    client.send('a8 1500 ff 01000000');
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(100);
    expect(client.send('bd 00 0100 0000')).toBe('bd 00 00');
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a lock ends at its timeout', () => {
    client.send('bd 01 0100 f401');
    fixture.clock.advance(500);
    expect(client.drainMessages()).toEqual(['bd 00 10']);
  });

  test('a lock ends when its mask is hidden', () => {
    client.send('bd 01 0100 0000');
    client.send('ad 0000 4000');
    expect(client.drainMessages()).toEqual(['bd 00 20']);
  });
});
