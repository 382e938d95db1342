import { createTerminalFixture, parseHex } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObject, Id } from '@drawbar/testing/virtualTerminalTestPool';

import { TouchState } from '../functionCode';
import { MacroEvent } from '../objects/objectType';
import { decodeString } from '../objects/strings';

const COUNTER_MACRO_ID = 0x1234;
const createMacro = (id, hex) => ({ id, type: Id.MACRO, commands: parseHex(hex) });
const attachMacro = (id, event, macroId = COUNTER_MACRO_ID) =>
  createTestObject(id, { macros: [{ event, macroId }] });

/** The counter macro moves the animation's only child one pixel to the right. */
async function setUp(...objects) {
  const fixture = createTerminalFixture();
  const client = await fixture.addReadyClient({
    objects: [createMacro(COUNTER_MACRO_ID, 'a5 2c00 0d00 80 7f ff'), ...objects],
  });
  return {
    ...fixture,
    fixture,
    client,
    getRunCount: () => client.getObject(Id.ANIMATION).children[0].x - 10,
  };
}

test.each([
  ['SHOW', Id.CONTAINER, 'a0 0300 01'],
  ['HIDE', Id.CONTAINER, 'a0 0300 00'],
  ['HIDE', Id.SOFT_KEY_MASK, 'ae 01 0100 4300'],
  ['ENABLE', Id.INPUT_NUMBER, 'a1 0900 01'],
  ['DISABLE', Id.INPUT_NUMBER, 'a1 0900 00'],
  ['CHANGE_SOFT_KEY_MASK', Id.DATA_MASK, 'ae 01 0100 4300'],
  ['CHANGE_ATTRIBUTE', Id.KEY, 'af 0500 01 02000000'],
  ['CHANGE_BACKGROUND_COLOR', Id.KEY, 'a7 0500 02'],
  ['CHANGE_FONT_ATTRIBUTES', Id.FONT_ATTRIBUTES, 'aa 1700 01 01 00 00'],
  ['CHANGE_LINE_ATTRIBUTES', Id.LINE_ATTRIBUTES, 'ab 1800 01 01 ffff'],
  ['CHANGE_FILL_ATTRIBUTES', Id.FILL_ATTRIBUTES, 'ac 1900 01 01 ffff'],
  ['CHANGE_CHILD_LOCATION', Id.CONTAINER, 'a5 0300 0600 80 80'],
  ['CHANGE_CHILD_POSITION', Id.CONTAINER, 'b4 0300 0600 0100 0100'],
  ['CHANGE_SIZE', Id.CONTAINER, 'a6 0300 0100 0100'],
  ['CHANGE_VALUE', Id.OUTPUT_NUMBER, 'a8 0c00 ff 01000000'],
  ['CHANGE_PRIORITY', Id.ALARM_MASK, 'b0 0200 00'],
  ['CHANGE_END_POINT', Id.OUTPUT_LINE, 'a9 0d00 0100 0100 00'],
  ['INPUT_SELECTION', Id.INPUT_NUMBER, 'a2 0900 ff'],
])(
  'the %s macro of object %i runs once for %s, with no response of its own',
  async (event, id, command) => {
    const { client, getRunCount } = await setUp(attachMacro(id, MacroEvent[event]));
    client.send(command);
    expect(getRunCount()).toBe(1);
    expect(client.drainMessages()).toEqual([]);
  },
);

test.each([
  ['KEY_PRESS', Id.KEY, 1],
  ['KEY_RELEASE', Id.KEY, 1],
  ['POINTING_PRESS', Id.DATA_MASK, 1],
  ['POINTING_RELEASE', Id.DATA_MASK, 1],
  ['ENTRY_OF_VALUE', Id.INPUT_NUMBER, 2],
  ['ENTRY_OF_NEW_VALUE', Id.INPUT_NUMBER, 1],
  ['INPUT_DESELECTION', Id.INPUT_NUMBER, 1],
  ['ESCAPE', Id.INPUT_STRING, 1],
])("the %s macro of object %i follows the operator's actions", async (event, id, expectedCount) => {
  const { terminal, client, getRunCount } = await setUp(attachMacro(id, MacroEvent[event]));
  terminal.pressKey(client.name, Id.KEY);
  terminal.releaseKey(client.name, Id.KEY);
  for (const touchState of [TouchState.PRESSED, TouchState.RELEASED]) {
    terminal.sendPointingEvent(client.name, { x: 1, y: 1, touchState });
  }
  for (const value of [200, 200]) {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    terminal.commitNumericValue(value);
  }
  terminal.openInput(client.name, Id.INPUT_STRING);
  terminal.cancelInput();
  expect(getRunCount()).toBe(expectedCount);
});

test.each([
  ['ACTIVATE', 2],
  ['DEACTIVATE', 1],
])('the %s macro follows the selector', async (event, expectedCount) => {
  const { fixture, terminal, client, getRunCount } = await setUp(
    attachMacro(Id.WORKING_SET, MacroEvent[event]),
  );
  terminal.selectWorkingSet((await fixture.addReadyClient()).name);
  terminal.selectWorkingSet(client.name);
  expect(getRunCount()).toBe(expectedCount);
});

test.each([
  ['HIDE', Id.DATA_MASK, 1],
  ['SHOW', Id.ALARM_MASK, 1],
  ['CHANGE_ACTIVE_MASK', Id.WORKING_SET, 2],
])(
  'repeating Change Active Mask runs the %s macro of object %i %i times',
  async (event, id, expectedCount) => {
    const { client, getRunCount } = await setUp(attachMacro(id, MacroEvent[event]));
    client.send('ad 0000 0200');
    client.send('ad 0000 0200');
    expect(getRunCount()).toBe(expectedCount);
  },
);

test.each([
  ['padded', 'ffff'],
  ['unpadded', ''],
])('a macro continues after a short %s string command', async (_, padding) => {
  const { client, getRunCount } = await setUp(
    createMacro(0x44, `b3 1600 0100 41 ${padding} bc 3412 ffffffffff`),
  );
  client.send('be 44');
  expect(decodeString(client.getObject(Id.STRING_VARIABLE).value)).toBe('A  ');
  expect(getRunCount()).toBe(1);
});

test('a macro that calls itself stops at the nesting limit', async () => {
  const { client, getRunCount } = await setUp(
    createMacro(Id.MACRO, 'bc 3412 ffffffffff be 1c ffffffffffff'),
  );
  client.send('be 1c');
  expect(getRunCount()).toBe(15);
});

test('a macro that calls itself three times stops at the command limit and reports it', async () => {
  const { client } = await setUp(createMacro(Id.MACRO, 'be 1c ffffffffffff'.repeat(3)));
  expect(client.send('be 1c')).toBe('be 1c 04');
});

test('show macros that keep switching masks end', async () => {
  const { client } = await setUp(
    createMacro(0x50, 'ad 0000 4000 ffffff'),
    createMacro(0x51, 'ad 0000 0100 ffffff'),
    attachMacro(Id.DATA_MASK, MacroEvent.SHOW, 0x50),
    { ...attachMacro(Id.DATA_MASK, MacroEvent.SHOW, 0x51), id: Id.SECOND_MASK },
  );
  expect(client.send('a7 0100 01')).toBe('a7 01 00 01 00');
});

test('a macro cannot delete its own pool', async () => {
  const { client } = await setUp(createMacro(Id.MACRO, 'b2 ffffffffffffff'));
  expect(client.send('be 1c')).toBe('be 1c 04');
  expect(client.getSummary().state).toBe('ready');
});
