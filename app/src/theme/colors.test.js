import { DAY_COLORS, NIGHT_COLORS } from './colors';

const TEXT_ON_BACKGROUND = [
  ...['text', 'muted', 'primaryText', 'danger'].flatMap((text) =>
    ['page', 'surface', 'surfaceMuted', 'tint'].map((background) => [text, background]),
  ),
  ...['primary', 'sectionOn', 'sectionOff', 'alarm'].map((background) => ['onFill', background]),
  ...['success', 'warning', 'danger'].map((tone) => [tone, `${tone}Tint`]),
  ['onNavyMuted', 'navyLight'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ['day', DAY_COLORS],
  ['night', NIGHT_COLORS],
])('by %s, text has a contrast of 4.5 on its backgrounds', (_, colors) => {
  const weakPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
  );
  expect(weakPairs).toEqual([]);
});
