import { Color } from './palette';

function traceRoundedRectangle(x, y, width, height, radius) {
  const formatArc = (deltaX, deltaY) => `a${radius} ${radius} 0 0 1 ${deltaX} ${deltaY}`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}h${innerWidth}${formatArc(radius, radius)}v${innerHeight}${formatArc(-radius, radius)}`,
    `h${-innerWidth}${formatArc(-radius, -radius)}v${-innerHeight}${formatArc(radius, -radius)}z`,
  ].join('');
}

const repeatPath = (positions, trace) => positions.map(trace).join('');

/** The sprayer from behind, without its boom. */
export const SPRAYER_BODY = {
  width: 128,
  height: 96,
  layers: [
    [repeatPath([2, 106], (x) => traceRoundedRectangle(x, 40, 20, 56, 6)), Color.CHARCOAL],
    [
      repeatPath([48, 58, 68, 78, 88], (y) => `M2 ${y}l9 -3v3l-9 3zM126 ${y}l-9 -3v3l9 3z`),
      Color.DARK_GRAY,
    ],
    ['M22 66h84v8h-84z', Color.DARK_GRAY],
    [traceRoundedRectangle(52, 0, 24, 10, 2), Color.CHARCOAL],
    [traceRoundedRectangle(22, 6, 84, 58, 20), Color.BLUE],
    [traceRoundedRectangle(34, 12, 60, 7, 3), Color.PALE_BLUE],
    ['M46 26h5v52h-5zM77 26h5v52h-5zM46 26h36v5h-36z', Color.NAVY],
    [repeatPath([26, 92], (x) => traceRoundedRectangle(x, 66, 10, 8, 2)), Color.RED],
  ],
};

/** The spreader from behind: hopper, frame and two discs. */
export const SPREADER_BODY = {
  width: 144,
  height: 80,
  layers: [
    ['M10 24h5v52h-5zM129 24h5v52h-5zM10 72h124v5h-124z', Color.DARK_GRAY],
    ['M4 14h136v12L112 56H94L72 36 50 56H32L4 26z', Color.GREEN],
    ['M4 26h136l-5 5H9z', Color.FOREST],
    ['M8 12Q72 -10 136 12z', Color.CHARCOAL],
    [traceRoundedRectangle(0, 11, 144, 6, 2), Color.FOREST],
    [repeatPath([41, 103], (x) => `M${x - 3} 56h6v16h-6z`), Color.DARK_GRAY],
    [repeatPath([41, 103], (x) => `M${x - 23} 61h46l-12 7h-22z`), Color.CHARCOAL],
    [repeatPath([10, 122], (x) => traceRoundedRectangle(x, 38, 12, 9, 2)), Color.RED],
  ],
};

/** Returns the SVG path of a lattice boom of `length` whose lower chord is at `height`. */
export function traceBoom(length, height, bayCount) {
  const bayLength = length / bayCount;
  const getTopY = (x) =>
    Math.max(0, Math.abs(x - length / 2) - length / 8) * ((height - 9) / (length * 0.375));
  const traceStrut = (startX, startY, endX, endY) =>
    `M${startX - 1} ${startY}h2L${endX + 1} ${endY}h-2z`;
  const struts = Array.from({ length: bayCount }, (_, index) => {
    const topX = (index + 0.5) * bayLength;
    return repeatPath([-0.5, 0.5], (side) =>
      traceStrut(topX, getTopY(topX), topX + side * bayLength, height),
    );
  });
  const chordXs = [0, length * 0.375, length * 0.625, length];
  const upperEdge = chordXs.map((x) => `${x} ${getTopY(x)}`);
  const lowerEdge = chordXs.map((x) => `${x} ${getTopY(x) + 3}`).reverse();
  const chords = `M${[...upperEdge, ...lowerEdge].join('L')}zM0 ${height - 4}h${length}v4H0z`;
  return struts.join('') + chords;
}
