import {
  buildPool,
  defineNumber,
  defineText,
  encodeChangeActiveMask,
  FONT_ID,
  MASK_ID,
  WORKING_SET_ID,
} from '@drawbar/testing/poolImplements';
import { renderTerminal, touchDown } from '@drawbar/testing/renderTerminal';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ActivationCode, TouchState } from '../../isobus/virtualTerminal/functionCode';
import { NULL_OBJECT_ID, ObjectType } from '../../isobus/virtualTerminal/objects/objectType';
import { encodeString } from '../../isobus/virtualTerminal/objects/strings';

const { PRESSED, RELEASED, ABORTED } = ActivationCode;

const getButton = (name) => screen.getByRole('button', { name });
const pressButtons = (...names) => names.forEach((name) => fireEvent.press(getButton(name)));
const tapControl = (name) => touchDown(getButton(name)).lift();

function defineKeys(count) {
  const objects = Array.from({ length: count }, (_, index) => ({
    id: 100 + index,
    type: ObjectType.KEY,
    keyCode: index + 1,
  }));
  return { objects, keyIds: objects.map(({ id }) => id) };
}

describe('states', () => {
  test('without a gateway the screen leads to Connect', async () => {
    const { navigation } = await renderTerminal([], { isConnected: false });
    pressButtons('Find a gateway');
    expect(navigation.getCurrentRoute().name).toBe('Connect');
  });

  test('an empty bus asks for an implement', async () => {
    await renderTerminal([]);
    expect(screen.getByText('No implement found')).toBeOnTheScreen();
  });

  test('a pool error names the object and its parent', async () => {
    await renderTerminal([buildPool({ objects: [defineText(20, 'x', { fontAttributesId: 99 })] })]);
    expect(
      screen.getByText(/An object is missing.*object 99, used by object 20/),
    ).toBeOnTheScreen();
  });

  test('a lost implement replaces its mask with a notice', async () => {
    const { ecus, advance } = await renderTerminal([buildPool()]);
    ecus[0].dispose();
    await advance(4000);
    expect(screen.getByRole('heading', { name: 'Baler no longer answers' })).toBeOnTheScreen();
    expect(screen.queryByTestId('mask')).toBeNull();
  });

  test('a tab shows its own working set', async () => {
    const buildLabeledPool = (label) =>
      buildPool({ label, children: [{ id: 20 }], objects: [defineText(20, `${label} mask`)] });
    await renderTerminal(['Baler', 'Mower'].map(buildLabeledPool));
    fireEvent.press(screen.getByRole('tab', { name: 'Mower, Ready' }));
    expect(screen.getByLabelText('Mower mask')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Baler mask')).toBeNull();
  });
});

describe('keys', () => {
  async function holdFirstKey() {
    const terminal = await renderTerminal([buildPool(defineKeys(1))]);
    const receiveCodes = async () =>
      (await terminal.receiveEvents('softKey')).map((event) => event.activationCode);
    return { ...terminal, receiveCodes, finger: touchDown(getButton('Key 1')) };
  }

  test('a tap sends press and release', async () => {
    const { finger, receiveCodes } = await holdFirstKey();
    finger.lift();
    expect(await receiveCodes()).toEqual([PRESSED, RELEASED]);
  });

  test('sliding off aborts, and sliding back does not press again', async () => {
    const { finger, receiveCodes } = await holdFirstKey();
    finger.moveTo(200, 5);
    finger.moveTo(5, 5);
    finger.lift();
    expect(await receiveCodes()).toEqual([PRESSED, ABORTED]);
  });

  test('a second finger aborts the press', async () => {
    const { receiveCodes } = await holdFirstKey();
    fireEvent(getButton('Key 1'), 'responderStart', { nativeEvent: { touches: [{}, {}] } });
    expect(await receiveCodes()).toEqual([PRESSED, ABORTED]);
  });

  test('a second finger does not press a key', async () => {
    const { receiveEvents } = await renderTerminal([buildPool(defineKeys(1))]);
    touchDown(getButton('Key 1'), { fingerCount: 2 }).lift();
    expect(await receiveEvents('softKey')).toEqual([]);
  });

  test('closing the screen ends a held press', async () => {
    const { unmount, services, ecus } = await holdFirstKey();
    unmount();
    await services.device.clock.advanceAsync(1000);
    expect(ecus[0].listVirtualTerminalEvents().map((event) => event.activationCode)).toEqual([
      PRESSED,
      RELEASED,
    ]);
  });

  test('the last of 64 keys is on the sixth page', async () => {
    await renderTerminal([buildPool(defineKeys(64))]);
    expect(screen.getAllByRole('button', { name: /^Key / })).toHaveLength(12);
    pressButtons(...Array(5).fill(/More keys/));
    expect(getButton('Key 64')).toBeOnTheScreen();
  });

  test('a small phone continues with key 11 on the second page', async () => {
    await renderTerminal([buildPool(defineKeys(13))], { frameSize: { width: 575, height: 359 } });
    pressButtons(/More keys/);
    expect(screen.getAllByLabelText(/^Key /).map((key) => key.props['aria-label'])).toEqual([
      'Key 11',
      'Key 12',
      'Key 13',
    ]);
  });

  test('a touch on the bare mask is a pointing event in pool pixels', async () => {
    const { receiveEvents } = await renderTerminal([buildPool()]);
    touchDown(screen.getByTestId('pointing-surface'), { x: 94, y: 187 }).lift();
    expect(await receiveEvents('pointing')).toMatchObject([
      { x: 121, y: 241, touchState: TouchState.PRESSED },
      { x: 121, y: 241, touchState: TouchState.RELEASED },
    ]);
  });

  test('a key in a key group names the group as its parent', async () => {
    const { objects, keyIds } = defineKeys(1);
    const group = { id: 20, type: ObjectType.KEY_GROUP, options: 1, itemIds: keyIds };
    const { receiveEvents } = await renderTerminal([buildPool({ objects: [...objects, group] })]);
    fireEvent.press(screen.getByRole('tab', { name: /Overview/ }));
    tapControl('Key 1');
    expect((await receiveEvents('softKey'))[0]).toMatchObject({ objectId: 100, parentId: 20 });
  });
});

describe('inputs', () => {
  const renderInput = (...objects) =>
    renderTerminal([buildPool({ children: [{ id: 20 }], objects })]);
  const PRESSURE = defineNumber(20, {
    type: ObjectType.INPUT_NUMBER,
    value: 30,
    maxValue: 80,
    scale: 0.1,
    decimalCount: 1,
    options2: 1,
  });
  const NAME = [
    defineText(20, 'AB  ', { type: ObjectType.INPUT_STRING, enabled: 1, inputAttributesId: 21 }),
    { id: 21, type: ObjectType.INPUT_ATTRIBUTES, value: encodeString('ABC') },
  ];

  test('a typed number arrives as its raw value', async () => {
    const { receiveEvents } = await renderInput(PRESSURE);
    tapControl('Edit number');
    pressButtons('4', 'Decimal point', '3', 'OK');
    expect(await receiveEvents('numericValue')).toMatchObject([{ objectId: 20, value: 43 }]);
  });

  test('a number outside the range cannot be confirmed', async () => {
    await renderInput(PRESSURE);
    tapControl('Edit number');
    pressButtons('9');
    expect(screen.getByText('Must be from 0.0 to 8.0')).toBeOnTheScreen();
    expect(getButton('OK')).toBeDisabled();
  });

  test('a cleared number cannot be confirmed', async () => {
    await renderInput(PRESSURE);
    tapControl('Edit number');
    pressButtons('Clear');
    expect(getButton('OK')).toBeDisabled();
  });

  test('real-time editing sends a step but not a typed digit', async () => {
    const { receiveEvents } = await renderInput({ ...PRESSURE, options2: 3 });
    tapControl('Edit number');
    pressButtons('Increase', '7');
    expect(await receiveEvents('numericValue')).toMatchObject([{ value: 31 }]);
  });

  test('Cancel sends ESC', async () => {
    const { receiveEvents } = await renderInput(PRESSURE);
    tapControl('Edit number');
    pressButtons('Cancel');
    expect(await receiveEvents('escape')).toMatchObject([{ objectId: 20 }]);
  });

  test('a list keeps the indexes of the items after a null item', async () => {
    const list = {
      id: 20,
      type: ObjectType.INPUT_LIST,
      width: 99,
      height: 20,
      options: 1,
      itemIds: [21, NULL_OBJECT_ID, 22],
    };
    const { receiveEvents } = await renderInput(
      list,
      defineText(21, 'Hay'),
      defineText(22, 'Straw'),
    );
    tapControl('Choose from list');
    fireEvent.press(screen.getByRole('radio', { name: 'Straw' }));
    expect(await receiveEvents('numericValue')).toMatchObject([{ value: 2 }]);
  });

  test('a boolean toggles without an editor', async () => {
    const { receiveEvents } = await renderInput({
      id: 20,
      type: ObjectType.INPUT_BOOLEAN,
      width: 30,
      enabled: 1,
      fontAttributesId: FONT_ID,
    });
    touchDown(screen.getByRole('checkbox')).lift();
    expect(await receiveEvents('numericValue')).toMatchObject([{ value: 1 }]);
  });

  test('text is sent padded to its length', async () => {
    const { receiveEvents } = await renderInput(...NAME);
    tapControl('Edit text');
    pressButtons('Clear', 'C', 'A', 'B', 'OK');
    expect(await receiveEvents('stringValue')).toMatchObject([{ value: 'CAB ' }]);
  });

  test('the text keypad offers only what the input attributes allow', async () => {
    await renderInput(...NAME);
    tapControl('Edit text');
    expect(
      screen.getAllByLabelText(/^(.|Space)$/).map((key) => key.props.accessibilityLabel),
    ).toEqual(['A', 'B', 'C']);
  });

  test('text cannot grow beyond its length', async () => {
    const { receiveEvents } = await renderInput(...NAME);
    tapControl('Edit text');
    pressButtons('C', 'C', 'A', 'OK');
    expect(await receiveEvents('stringValue')).toMatchObject([{ value: 'ABCC' }]);
  });

  test('unrestricted text reaches small letters, accents and digits', async () => {
    const { receiveEvents } = await renderInput({ ...NAME[0], inputAttributesId: NULL_OBJECT_ID });
    tapControl('Edit text');
    pressButtons('Small letters', 'More characters', 'ö', 'Digits and symbols', '7', 'OK');
    expect(await receiveEvents('stringValue')).toMatchObject([{ value: 'ABö7' }]);
  });
});

describe('an alarm', () => {
  async function raiseAlarm() {
    const { objects, keyIds } = defineKeys(1);
    const alarmObjects = [
      {
        id: 20,
        type: ObjectType.ALARM_MASK,
        softKeyMaskId: 21,
        children: [{ id: 22, x: 0, y: 0 }],
      },
      { id: 21, type: ObjectType.SOFT_KEY_MASK, itemIds: keyIds },
      defineText(22, 'Twine broken'),
    ];
    const terminal = await renderTerminal([buildPool({ objects: [...objects, ...alarmObjects] })]);
    await terminal.sendCommands(encodeChangeActiveMask(WORKING_SET_ID, 20));
    return { ...terminal, overlay: within(screen.getByTestId('alarm-overlay')) };
  }

  test('shows its mask beside Stop and the master switch', async () => {
    const { overlay } = await raiseAlarm();
    expect(overlay.getByLabelText('Twine broken')).toBeOnTheScreen();
    expect(overlay.getByRole('button', { name: /Stop/ })).toBeOnTheScreen();
    expect(overlay.getByRole('switch')).toBeOnTheScreen();
  });

  test('is badged in the selector while it stays active after Acknowledge', async () => {
    const { overlay } = await raiseAlarm();
    fireEvent.press(overlay.getByRole('button', { name: 'Acknowledge' }));
    expect(screen.queryByTestId('alarm-overlay')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Baler, Alarm' })).toBeOnTheScreen();
  });

  test('stays with its keys disabled when the implement withdraws it', async () => {
    const { overlay, sendCommands } = await raiseAlarm();
    await sendCommands(encodeChangeActiveMask(WORKING_SET_ID, MASK_ID));
    expect(overlay.getByText('Ended')).toBeOnTheScreen();
    expect(overlay.queryByRole('button', { name: 'Key 1' })).toBeNull();
  });
});
