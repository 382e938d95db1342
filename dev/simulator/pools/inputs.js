import { SOFT_KEY_WIDTH_PX } from '@drawbar/app/src/isobus/virtualTerminal/capabilities';
import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';

import { addIcon, addRectangle } from './graphics';
import { Color, getColorIndex } from './palette';
import { Font, addText, createTextAttributes } from './text';

export const INPUT_HEIGHT = 52;

const INPUT_PADDING = 10;
const KEY_ICON_SIZE = 56;
const BUTTON_BORDER = 4;
const ENABLED = 1;
const VALID_CHARACTERS = 0;
const NAME_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 -%';

// An input shows and edits `model[key]`.
const bindProperty = ({ model, key }) => [
  () => model[key],
  (value) => Object.assign(model, { [key]: value }),
];

function addInputFrame(pool, id, { x, y, width, color }, padding = INPUT_PADDING) {
  const frame = addRectangle(pool, {
    x,
    y,
    width,
    height: INPUT_HEIGHT,
    stroke: color,
    strokeWidth: 2,
  });
  return [{ id, x: x + padding, y }, frame];
}

function createInputText(pool, { width, color }) {
  const box = { width: width - 2 * INPUT_PADDING, height: INPUT_HEIGHT };
  return createTextAttributes(pool, { ...box, font: Font.STRONG, color, align: 'right' });
}

/** Adds an input for a number between `min` and `max`. */
export function addNumberInput(pool, input) {
  const { model, key, min, max, decimalCount = 0 } = input;
  const countsPerUnit = 10 ** decimalCount;
  const id = pool.addObject(ObjectType.INPUT_NUMBER, {
    ...createInputText(pool, input),
    minValue: Math.round(min * countsPerUnit),
    maxValue: Math.round(max * countsPerUnit),
    scale: 1 / countsPerUnit,
    decimalCount,
    options2: ENABLED,
    variableId: pool.addNumberVariable(
      () => model[key] * countsPerUnit,
      (value) => Object.assign(model, { [key]: value / countsPerUnit }),
    ),
  });
  return addInputFrame(pool, id, input);
}

/** Adds an input for the index of one of `items`. */
export function addListInput(pool, input) {
  const box = { width: input.width - 2 * INPUT_PADDING, height: INPUT_HEIGHT };
  const style = { ...box, font: Font.STRONG, color: input.color, align: 'right' };
  const id = pool.addObject(ObjectType.INPUT_LIST, {
    ...box,
    options: ENABLED,
    itemIds: input.items.map((text) => addText(pool, { ...style, text }).id),
    variableId: pool.addNumberVariable(...bindProperty(input)),
  });
  return addInputFrame(pool, id, input);
}

/** Adds an input for a name of as many characters as fit. */
export function addStringInput(pool, input) {
  const length = Math.floor((input.width - 2 * INPUT_PADDING) / Font.STRONG.width);
  const id = pool.addObject(ObjectType.INPUT_STRING, {
    ...createInputText(pool, input),
    enabled: ENABLED,
    value: encodeString(' '.repeat(length)),
    variableId: pool.addStringVariable(length, ...bindProperty(input)),
    inputAttributesId: pool.addSharedObject(ObjectType.INPUT_ATTRIBUTES, {
      validationType: VALID_CHARACTERS,
      value: encodeString(NAME_CHARACTERS),
    }),
  });
  return addInputFrame(pool, id, input);
}

/** Adds a check box at the right end of the input's box. */
export function addBooleanInput(pool, input) {
  const { backgroundColor, fontAttributesId } = createInputText(pool, input);
  const id = pool.addObject(ObjectType.INPUT_BOOLEAN, {
    backgroundColor,
    fontAttributesId,
    width: INPUT_HEIGHT,
    enabled: ENABLED,
    variableId: pool.addNumberVariable(...bindProperty(input)),
  });
  return addInputFrame(
    pool,
    id,
    { ...input, x: input.x + input.width - INPUT_HEIGHT, width: INPUT_HEIGHT },
    0,
  );
}

/** Adds a button with a centred `text` that calls `run`. */
export function addButton(
  pool,
  { x, y, width, height = INPUT_HEIGHT, text, fill, color = Color.WHITE, run },
) {
  const face = { width: width - 2 * BUTTON_BORDER, height: height - 2 * BUTTON_BORDER };
  const attributes = {
    width,
    height,
    backgroundColor: getColorIndex(fill),
    borderColor: getColorIndex(fill),
    children: [addText(pool, { ...face, text, color, font: Font.STRONG, align: 'center' })],
  };
  return { id: pool.addControl(ObjectType.BUTTON, attributes, { run }), x, y };
}

/** Adds a soft key with an `icon` and returns its id; see `addControl` for `action`. */
export function addKey(pool, { icon, color, ...action }) {
  const inset = (SOFT_KEY_WIDTH_PX - KEY_ICON_SIZE) / 2;
  const attributes = {
    backgroundColor: getColorIndex(Color.WHITE),
    children: [addIcon(pool, { x: inset, y: inset, size: KEY_ICON_SIZE, path: icon, color })],
  };
  return pool.addControl(ObjectType.KEY, attributes, action);
}
