import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';

import { Color, getColorIndex } from './palette';

const BOLD = 1;

export const Font = {
  SMALL: { fontSize: 3, width: 12, height: 16, fontStyle: 0 },
  BODY: { fontSize: 5, width: 16, height: 24, fontStyle: 0 },
  STRONG: { fontSize: 5, width: 16, height: 24, fontStyle: BOLD },
  LARGE: { fontSize: 6, width: 24, height: 32, fontStyle: BOLD },
  DISPLAY: { fontSize: 9, width: 48, height: 64, fontStyle: BOLD },
};

const JUSTIFICATIONS = { left: 0, center: 1, right: 2 };
const VERTICALLY_CENTERED = 0x04;
const TextOption = { TRANSPARENT: 0x01, WRAP: 0x02 };

/** Returns the attributes that all text objects share: box, font and justification. */
export function createTextAttributes(pool, style) {
  const {
    font = Font.BODY,
    color = Color.BLACK,
    align = 'left',
    width,
    height = font.height,
  } = style;
  return {
    width,
    height,
    options: TextOption.TRANSPARENT,
    backgroundColor: getColorIndex(Color.WHITE),
    justification: JUSTIFICATIONS[align] | VERTICALLY_CENTERED,
    fontAttributesId: pool.addSharedObject(ObjectType.FONT_ATTRIBUTES, {
      color: getColorIndex(color),
      fontSize: font.fontSize,
      fontStyle: font.fontStyle,
    }),
  };
}

/** Adds a fixed text, by default exactly as wide as its characters. */
export function addText(pool, { x = 0, y = 0, text, ...style }) {
  const width = style.width ?? text.length * (style.font ?? Font.BODY).width;
  const id = pool.addSharedObject(ObjectType.OUTPUT_STRING, {
    ...createTextAttributes(pool, { ...style, width }),
    options: TextOption.TRANSPARENT | TextOption.WRAP,
    value: encodeString(text),
  });
  return { id, x, y };
}

/** Adds a small grey caption. */
export function addCaption(pool, attributes) {
  return addText(pool, { font: Font.SMALL, color: Color.DARK_GRAY, ...attributes });
}

/** Adds a number that shows `read()`. */
export function addNumber(pool, { x, y, read, decimalCount = 0, ...style }) {
  const id = pool.addObject(ObjectType.OUTPUT_NUMBER, {
    ...createTextAttributes(pool, style),
    decimalCount,
    scale: 10 ** -decimalCount,
    variableId: pool.addNumberVariable(() => read() * 10 ** decimalCount),
  });
  return { id, x, y };
}

/** Adds a right-aligned number of `digitCount` cells, followed by its `unit`. */
export function addQuantity(
  pool,
  { x, y, digitCount, unit, unitColor = Color.DARK_GRAY, ...number },
) {
  const { font = Font.STRONG } = number;
  const width = digitCount * font.width;
  const unitY = y + Math.round(0.9 * (font.height - Font.SMALL.height));
  return [
    addNumber(pool, { ...number, x, y, font, width, align: 'right' }),
    addCaption(pool, { x: x + width + 8, y: unitY, text: unit, color: unitColor }),
  ];
}
