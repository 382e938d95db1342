const BASIC_COLORS = [
  0x000000, 0xffffff, 0x009900, 0x009999, 0x990000, 0x990099, 0x999900, 0xcccccc, 0x999999,
  0x0000ff, 0x00ff00, 0x00ffff, 0xff0000, 0xff00ff, 0xffff00, 0x000099,
];
const COLOR_COUNT = 256;
const CUBE_SIZE = 6;
const CUBE_STEP = 51;
const FIRST_PROPRIETARY_INDEX = 232;
const OPAQUE = 255;

function computeStandardColor(index) {
  if (index < BASIC_COLORS.length) {
    const rgb = BASIC_COLORS[index];
    return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff, OPAQUE];
  }
  if (index >= FIRST_PROPRIETARY_INDEX) {
    // The standard leaves these indexes to the terminal. They are a grey ramp here.
    const level = 8 + (index - FIRST_PROPRIETARY_INDEX) * 10;
    return [level, level, level, OPAQUE];
  }
  const cubeIndex = index - BASIC_COLORS.length;
  const getComponent = (divisor) => (Math.floor(cubeIndex / divisor) % CUBE_SIZE) * CUBE_STEP;
  return [getComponent(CUBE_SIZE ** 2), getComponent(CUBE_SIZE), getComponent(1), OPAQUE];
}

const STANDARD_COLORS = Array.from({ length: COLOR_COUNT }, (_, index) =>
  computeStandardColor(index),
);

function formatColor(components) {
  const significant = components[3] === OPAQUE ? components.slice(0, 3) : components;
  return `#${significant.map((component) => component.toString(16).padStart(2, '0')).join('')}`;
}

/**
 * Resolves all 256 colour indexes. `mappedIndexes` (of a Colour Map) redirects indexes, and
 * `paletteColors` (`[red, green, blue, alpha]` entries of a Colour Palette) replaces colours.
 * `signature` is equal for equal tables.
 */
export function createColorTable({ mappedIndexes = [], paletteColors = [] } = {}) {
  const components = STANDARD_COLORS.map((_, index) => {
    const mappedIndex = mappedIndexes[index] ?? index;
    return paletteColors[mappedIndex] ?? STANDARD_COLORS[mappedIndex];
  });
  const styles = components.map(formatColor);
  return { components, styles, signature: styles.join('') };
}

export const STANDARD_COLOR_TABLE = createColorTable();
