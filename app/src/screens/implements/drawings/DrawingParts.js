import { G, Path, Rect, Text } from 'react-native-svg';

import { fonts, useAppTheme } from '../../../theme/theme';

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 7;
const TAG_HEIGHT = 20;
const TAG_PADDING = 6;
const TICK_LENGTH = 5;
/** From the middle of a capital letter to the baseline. */
const BASELINE_OFFSET_EM = 0.36;

/** Text whose vertical centre is at `y`. `color` is a theme colour's name. */
export function DrawingText({
  x,
  y,
  color = 'text',
  anchor = 'middle',
  size = FONT_SIZE,
  children,
}) {
  const { colors } = useAppTheme();
  return (
    <Text
      x={x}
      y={y + size * BASELINE_OFFSET_EM}
      fill={colors[color]}
      fontFamily={fonts.semibold}
      fontSize={size}
      textAnchor={anchor}
    >
      {children}
    </Text>
  );
}

export const measureTagWidth = (text) => text.length * CHARACTER_WIDTH + 2 * TAG_PADDING;

/** A value on a pill, centred on (x, y). */
export function Tag({ x, y, text }) {
  const { colors } = useAppTheme();
  const width = measureTagWidth(text);
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - TAG_HEIGHT / 2}
        width={width}
        height={TAG_HEIGHT}
        rx={TAG_HEIGHT / 2}
        fill={colors.surface}
        stroke={colors.borderStrong}
      />
      <DrawingText x={x} y={y}>
        {text}
      </DrawingText>
    </G>
  );
}

/** A horizontal or vertical dimension line with a tick at each end. */
export function DimensionLine({ x1, y1, x2, y2 }) {
  const { colors } = useAppTheme();
  const [tickX, tickY] = y1 === y2 ? [0, TICK_LENGTH] : [TICK_LENGTH, 0];
  const drawTick = (x, y) => `M${x - tickX} ${y - tickY}l${2 * tickX} ${2 * tickY}`;
  return (
    <Path
      d={`M${x1} ${y1}L${x2} ${y2}${drawTick(x1, y1)}${drawTick(x2, y2)}`}
      stroke={colors.muted}
      strokeWidth={1.25}
      fill="none"
    />
  );
}
