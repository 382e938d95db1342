const CUBE_START_INDEX = 16;
const CUBE_SIZE = 6;
const CUBE_STEP = 51;

export const Color = {
  BLACK: 0x000000,
  CHARCOAL: 0x333333,
  DARK_GRAY: 0x666666,
  GRAY: 0x999999,
  LIGHT_GRAY: 0xcccccc,
  WHITE: 0xffffff,
  NAVY: 0x003366,
  BLUE: 0x0066cc,
  SKY: 0x3399ff,
  PALE_BLUE: 0x99ccff,
  FOREST: 0x006633,
  GREEN: 0x009933,
  LIME: 0x99ff66,
  PALE_GREEN: 0x99cc99,
  AMBER: 0xffcc00,
  ORANGE: 0xff9900,
  RED: 0xcc0000,
};

/** Splits 0xRRGGBB into its components. */
export const splitColor = (rgb) => [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];

/** Returns the index of the nearest colour in the standard palette's colour cube. */
export function findNearestColorIndex(red, green, blue) {
  const toLevel = (component) => Math.round(component / CUBE_STEP);
  return CUBE_START_INDEX + (toLevel(red) * CUBE_SIZE + toLevel(green)) * CUBE_SIZE + toLevel(blue);
}

/** Returns the palette index of a 0xRRGGBB colour. */
export const getColorIndex = (rgb) => findNearestColorIndex(...splitColor(rgb));
