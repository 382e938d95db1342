const CELL_SIZES = [
  [6, 8],
  [8, 8],
  [8, 12],
  [12, 16],
  [16, 16],
  [16, 24],
  [24, 32],
  [32, 32],
  [32, 48],
  [48, 64],
  [64, 64],
  [64, 96],
  [96, 128],
  [128, 128],
  [128, 192],
];
const MIN_PROPORTIONAL_HEIGHT = 8;
// A proportional font has no standard widths. Narrow cells keep its text inside the maker's box.
const PROPORTIONAL_ASPECT_RATIO = 0.5;

const FontStyle = {
  BOLD: 0x01,
  CROSSED_OUT: 0x02,
  UNDERLINED: 0x04,
  ITALIC: 0x08,
  INVERTED: 0x10,
  FLASHING_INVERTED: 0x20,
  FLASHING_HIDDEN: 0x40,
  PROPORTIONAL: 0x80,
};

const DEFAULT_FONT_ATTRIBUTES = { color: 0, fontSize: 0, fontStyle: 0 };

function getCellSize({ fontSize, fontStyle }) {
  if (fontStyle & FontStyle.PROPORTIONAL) {
    const height = Math.max(fontSize, MIN_PROPORTIONAL_HEIGHT);
    return [Math.round(height * PROPORTIONAL_ASPECT_RATIO), height];
  }
  return CELL_SIZES[fontSize] ?? CELL_SIZES[0];
}

/** Returns the cell size and style flags of a Font Attributes object, which may be missing. */
export function describeFont(fontAttributes) {
  const attributes = fontAttributes ?? DEFAULT_FONT_ATTRIBUTES;
  const [cellWidth, cellHeight] = getCellSize(attributes);
  const hasStyle = (flag) => (attributes.fontStyle & flag) !== 0;
  return {
    cellWidth,
    cellHeight,
    colorIndex: attributes.color,
    isBold: hasStyle(FontStyle.BOLD),
    isItalic: hasStyle(FontStyle.ITALIC),
    isCrossedOut: hasStyle(FontStyle.CROSSED_OUT),
    isUnderlined: hasStyle(FontStyle.UNDERLINED),
    isInverted: hasStyle(FontStyle.INVERTED),
    flashesInverted: hasStyle(FontStyle.FLASHING_INVERTED),
    flashesHidden: hasStyle(FontStyle.FLASHING_HIDDEN),
  };
}
