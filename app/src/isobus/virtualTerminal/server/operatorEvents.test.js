import { createTerminalFixture } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObject, Id } from '@drawbar/testing/virtualTerminalTestPool';

import { TouchState } from '../functionCode';
import { decodeString, encodeString } from '../objects/strings';

let fixture;
let terminal;
let client;

beforeEach(async () => {
  fixture = createTerminalFixture();
  terminal = fixture.terminal;
  client = await fixture.addReadyClient();
});

describe('keys', () => {
  test('a held soft key repeats every 200 ms with the data mask as its parent', () => {
    terminal.pressKey(client.name, Id.KEY);
    fixture.clock.advance(450);
    terminal.releaseKey(client.name, Id.KEY);
    fixture.clock.advance(450);
    expect(client.drainMessages()).toEqual(
      ['01', '02', '02', '00'].map((code) => `00 ${code} 05 00 01 00 07`),
    );
  });

  test.each([
    [5, '03'],
    [3, '00'],
  ])('a version %i client receives code %s for an abort', async (version, code) => {
    const other = await fixture.addReadyClient({ version });
    terminal.selectWorkingSet(other.name);
    terminal.pressKey(other.name, Id.BUTTON);
    terminal.abortKey(other.name, Id.BUTTON);
    expect(other.drainMessages()).toEqual(['01 01 06 00 01 00 09', `01 ${code} 06 00 01 00 09`]);
  });

  test('a latching button alternates and does not repeat', () => {
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      terminal.pressKey(client.name, Id.LATCHING_BUTTON);
      fixture.clock.advance(500);
      terminal.releaseKey(client.name, Id.LATCHING_BUTTON);
    }
    expect(client.drainMessages()).toEqual(['01 01 42 00 01 00 03', '01 00 42 00 01 00 03']);
  });

  test('a disabled button sends nothing', () => {
    client.send('a1 0600 00');
    terminal.pressKey(client.name, Id.BUTTON);
    expect(client.drainMessages()).toEqual([]);
  });

  test('a touch on a button of the mask that has just gone sends nothing', () => {
    client.send('ad 0000 4000');
    terminal.pressKey(client.name, Id.BUTTON);
    expect(client.drainMessages()).toEqual([]);
  });

  test.each([
    ['shares', [Id.CONTAINER], ['01 01 06 00 01 00 09', '01 02 06 00 01 00 09']],
    ['does not share', [], []],
  ])('a button that its owner %s with the displayed implement', async (_, itemIds, expected) => {
    const sharedWithClient = { options: 1, nameLow: 1, nameHigh: 0xa0000000, itemIds };
    const owner = await fixture.addReadyClient({
      objects: [createTestObject(Id.EXTERNAL_OBJECT_DEFINITION, sharedWithClient)],
    });
    terminal.pressKey(owner.name, Id.BUTTON);
    fixture.clock.advance(250);
    expect(owner.drainMessages()).toEqual(expected);
  });

  test('a button in a window mask names the window as its parent', () => {
    terminal.pressKey(client.name, Id.BUTTON, Id.WINDOW_MASK);
    expect(client.drainMessages()).toEqual(['01 01 06 00 22 00 09']);
  });

  test.each([
    ['the mask changes', () => client.send('ad 0000 4000')],
    ['its container is hidden', () => client.send('a0 0300 00')],
    ['it is disabled', () => client.send('a1 0600 00')],
    ['the screen closes', () => terminal.setVisible(false)],
    ['the app becomes inactive', () => fixture.appState.emit('inactive')],
    ['the link drops', () => fixture.gateway.events.emit('linkDown')],
    ['a device on the bus sends Stop', () => fixture.bus.events.emit('stop')],
    ['another implement raises an alarm', (other) => other.send('ad 0000 0200')],
    ['another implement is selected', (other) => terminal.selectWorkingSet(other.name)],
  ])('a held button is released when %s', async (_, interrupt) => {
    const other = await fixture.addReadyClient();
    terminal.pressKey(client.name, Id.BUTTON);
    client.drainMessages();
    interrupt(other);
    fixture.clock.advance(1000);
    expect(client.drainMessages()).toEqual(['01 00 06 00 01 00 09']);
  });

  test.each([
    [5, ['02 2c 01 14 00 01', '02 2c 01 14 00 00']],
    [3, ['02 2c 01 14 00']],
  ])('a version %i client receives its form of the pointing event', async (version, expected) => {
    const other = await fixture.addReadyClient({ version });
    terminal.sendPointingEvent(other.name, { x: 300.2, y: 20, touchState: TouchState.PRESSED });
    terminal.releaseAllKeys();
    expect(other.drainMessages()).toEqual(expected);
  });
});

describe('inputs', () => {
  test("a committed number is sent under its variable's id", () => {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    terminal.commitNumericValue(300);
    expect(client.drainMessages()).toEqual([
      '03 09 00 01 01',
      '05 15 00 ff 2c 01 00 00',
      '03 09 00 01 00',
    ]);
    expect(client.getObject(Id.NUMBER_VARIABLE).value).toBe(300);
  });

  test.each([9, 501, 10.5])('the raw value %d is refused and the input stays open', (value) => {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    expect(terminal.commitNumericValue(value)).toBe(false);
    expect(fixture.getState().openInput).toEqual({ name: client.name, objectId: Id.INPUT_NUMBER });
  });

  test('real-time editing sends the value and keeps the input open', () => {
    terminal.openInput(client.name, Id.INPUT_LIST);
    terminal.previewNumericValue(1);
    expect(client.drainMessages()).toEqual(['03 0a 00 01 01', '05 0a 00 ff 01 00 00 00']);
    expect(fixture.getState().openInput).not.toBeNull();
  });

  test('a committed string is padded to its length', () => {
    terminal.openInput(client.name, Id.INPUT_STRING);
    terminal.commitStringValue('é');
    expect(client.drainMessages()).toContain('08 08 00 04 e9 20 20 20');
  });

  test('a wide string stays wide', async () => {
    await client.upload([
      createTestObject(Id.INPUT_STRING, { value: encodeString('ab', { isWide: true }) }),
    ]);
    terminal.openInput(client.name, Id.INPUT_STRING);
    terminal.commitStringValue('Ж');
    expect(decodeString(client.getObject(Id.INPUT_STRING).value)).toBe('Ж ');
  });

  test('opening another input cancels and deselects the first', () => {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    client.drainMessages();
    terminal.openInput(client.name, Id.INPUT_STRING);
    expect(client.drainMessages()).toEqual([
      '04 09 00 00',
      '03 09 00 01 00',
      '03 09 00 00 00',
      '03 08 00 01 01',
    ]);
  });

  test('a mask change cancels the open input', () => {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    client.send('ad 0000 4000');
    expect(client.drainMessages()).toContain('04 09 00 00');
    expect(fixture.getState().openInput).toBeNull();
  });

  test('the implement can open an input and close it with ESC', () => {
    expect(client.send('a2 0900 00')).toBe('a2 09 00 02 00');
    expect(fixture.getState().openInput).not.toBeNull();
    expect(client.send('92')).toBe('92 09 00 00');
    expect(fixture.getState().openInput).toBeNull();
  });

  test('an input in a hidden container cannot be selected', () => {
    client.send('a0 0300 00');
    expect(client.send('a2 0900 ff')).toBe('a2 09 00 00 04');
  });

  test('an open input can be neither disabled nor left by the implement', () => {
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    expect(client.send('a1 0900 00')).toBe('a1 09 00 00 08');
    expect(client.send('a2 0800 ff')).toBe('a2 08 00 00 08');
  });
});

describe('alarms', () => {
  const RAISE_MEDIUM_ALARM = 'ad 0000 0200';
  const RAISE_HIGH_ALARM = 'ad 0000 4100';
  const WITHDRAW_ALARM = 'ad 0000 0100';
  const getAlarm = () => fixture.getState().alarm;

  test('an alarm vibrates and sounds', () => {
    client.send(RAISE_MEDIUM_ALARM);
    expect(getAlarm()).toEqual({
      name: client.name,
      maskId: Id.ALARM_MASK,
      priority: 1,
      hasEnded: false,
    });
    expect(fixture.sound.calls.map(([method]) => method)).toEqual(['vibrate', 'playTone']);
  });

  test('an alarm interrupts an audio signal and blocks the next one', () => {
    client.send('a3 09 e803 e803 0000');
    client.send(RAISE_MEDIUM_ALARM);
    expect(client.drainMessages()).toEqual(['0a 01']);
    expect(client.send('a3 01 e803 e803 0000')).toBe('a3 01');
  });

  test('Acknowledge sends key code 0 with the null id, and the mask stays active', () => {
    client.send(RAISE_HIGH_ALARM);
    terminal.acknowledgeAlarm();
    expect(client.drainMessages()).toEqual(['00 01 ff ff 41 00 00', '00 00 ff ff 41 00 00']);
    expect(getAlarm()).toBeNull();
    expect(client.getSummary()).toMatchObject({ hasAlarm: true, activeMaskId: Id.SECOND_ALARM });
  });

  test('alarms come by priority, then by time', async () => {
    const [second, third] = [await fixture.addReadyClient(), await fixture.addReadyClient()];
    second.send(RAISE_MEDIUM_ALARM);
    client.send(RAISE_MEDIUM_ALARM);
    third.send(RAISE_HIGH_ALARM);
    const names = [];
    while (getAlarm()) {
      names.push(getAlarm().name);
      terminal.acknowledgeAlarm();
    }
    expect(names).toEqual([third.name, second.name, client.name]);
  });

  test('a withdrawn alarm stays as ended, and acknowledging it sends nothing', () => {
    client.send(RAISE_MEDIUM_ALARM);
    client.send(WITHDRAW_ALARM);
    expect(getAlarm().hasEnded).toBe(true);
    terminal.acknowledgeAlarm();
    expect(client.drainMessages()).toEqual([]);
    expect(getAlarm()).toBeNull();
  });

  test("one of the alarm's keys acknowledges it on release", () => {
    client.send(RAISE_MEDIUM_ALARM);
    terminal.pressKey(client.name, Id.KEY);
    expect(getAlarm()).not.toBeNull();
    terminal.releaseKey(client.name, Id.KEY);
    expect(getAlarm()).toBeNull();
  });

  test('an alarm withdrawn in answer to its key does not stay', () => {
    client.send(RAISE_MEDIUM_ALARM);
    terminal.pressKey(client.name, Id.KEY);
    client.send(WITHDRAW_ALARM);
    expect(getAlarm()).toBeNull();
  });

  test('a touch meant for the mask beneath neither reaches the implement nor acknowledges', () => {
    client.send(RAISE_HIGH_ALARM);
    terminal.pressKey(client.name, Id.BUTTON);
    terminal.releaseKey(client.name, Id.BUTTON);
    terminal.openInput(client.name, Id.INPUT_NUMBER);
    expect(client.drainMessages()).toEqual([]);
    expect(getAlarm()).not.toBeNull();
  });

  test('the keys of an ended alarm send nothing', () => {
    client.send(RAISE_MEDIUM_ALARM);
    client.send(WITHDRAW_ALARM);
    terminal.pressKey(client.name, Id.KEY);
    expect(client.drainMessages()).toEqual([]);
  });

  test.each([
    ['high', RAISE_HIGH_ALARM, 4],
    ['medium', RAISE_MEDIUM_ALARM, 2],
  ])('an alarm of %s priority keeps signalling', (_, command, expectedSignalCount) => {
    const vibrate = jest.spyOn(fixture.sound, 'vibrate');
    client.send(command);
    fixture.clock.advance(16000);
    expect(vibrate).toHaveBeenCalledTimes(expectedSignalCount);
  });

  test.each([
    ['it is acknowledged', () => terminal.acknowledgeAlarm()],
    ['it is withdrawn', () => client.send(WITHDRAW_ALARM)],
    ['its implement is lost', () => client.stopMaintenance()],
  ])('an alarm stops signalling when %s', (_, endAlarm) => {
    const vibrate = jest.spyOn(fixture.sound, 'vibrate');
    client.send(RAISE_HIGH_ALARM);
    endAlarm();
    fixture.clock.advance(16000);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('an alarm that is raised again appears again', () => {
    client.send(RAISE_MEDIUM_ALARM);
    terminal.acknowledgeAlarm();
    client.send(WITHDRAW_ALARM);
    client.send(RAISE_MEDIUM_ALARM);
    expect(getAlarm().hasEnded).toBe(false);
  });
});
