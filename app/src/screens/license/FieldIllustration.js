import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { illustrationColors as colors } from '../../theme/illustrationColors';
import { SprayerDrawing } from './SprayerDrawing';

const WIDTH = 600;
const HEIGHT = 340;
const HORIZON_Y = 118;
const VANISHING_Y = 84;
const BOOM_Y = 262;
const SPRAY_Y = 292;
const CROP_ROW_COUNT = 71;
const CROP_ROW_SPACING = 46;

/** Returns the point at `y` on the ground line that is `offset` from the centre at the spray. */
function projectPoint(offset, y) {
  return `${WIDTH / 2 + (offset * (y - VANISHING_Y)) / (SPRAY_Y - VANISHING_Y)} ${y}`;
}

function createStripPath(leftOffset, rightOffset, topY) {
  const corners = [
    projectPoint(leftOffset, topY),
    projectPoint(rightOffset, topY),
    projectPoint(rightOffset, HEIGHT),
    projectPoint(leftOffset, HEIGHT),
  ];
  return `M${corners.join(' L')} Z`;
}

const CROP_ROWS_PATH = Array.from({ length: CROP_ROW_COUNT }, (_, index) => {
  const offset = (index - (CROP_ROW_COUNT - 1) / 2) * CROP_ROW_SPACING;
  return createStripPath(offset - 6, offset + 6, HORIZON_Y);
}).join(' ');
const COVERAGE_PATH = `${createStripPath(-224, 112, SPRAY_Y)} ${createStripPath(112, 560, HORIZON_Y)}`;

function Skyline() {
  return (
    <>
      <Circle cx={452} cy={92} r={58} fill={colors.sun} opacity={0.1} />
      <Circle cx={452} cy={92} r={42} fill={colors.sun} opacity={0.18} />
      <Circle cx={452} cy={92} r={27} fill={colors.sun} />
      <Path d="M0 92 Q90 62 200 90 T410 100 T600 76 V120 H0 Z" fill={colors.farHill} />
      <Path d="M0 104 Q110 88 240 108 T470 108 T600 102 V120 H0 Z" fill={colors.nearHill} />
      <G fill={colors.skyline}>
        <Path d="M78 119 V102 l16 -11 l16 11 v4 h24 v13 Z M138 119 V92 a7 7 0 0 1 14 0 v27 Z" />
        <Circle cx={48} cy={108} r={13} />
        <Circle cx={31} cy={113} r={9} />
        <Circle cx={168} cy={113} r={8} />
        <Circle cx={532} cy={109} r={12} />
        <Circle cx={549} cy={113} r={9} />
        <Circle cx={516} cy={115} r={7} />
      </G>
      <Rect x={90} y={104} width={8} height={7} rx={1} fill={colors.sun} />
    </>
  );
}

/** A sprayer at work, switching off over the strip that it has already covered. */
export function FieldIllustration({ style }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.fieldFar} />
            <Stop offset="1" stopColor={colors.fieldNear} />
          </LinearGradient>
        </Defs>
        <Skyline />
        <Rect y={HORIZON_Y} width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Path d={CROP_ROWS_PATH} fill={colors.cropRow} opacity={0.4} />
        <Path d={COVERAGE_PATH} fill={colors.coverage} opacity={0.55} />
        <Path d={createStripPath(-3, 3, HORIZON_Y)} fill={colors.guidance} />
        <Path
          d="M290 127 a14 14 0 0 1 20 0 M283 120 a24 24 0 0 1 34 0 M276 113 a34 34 0 0 1 48 0"
          stroke={colors.signal}
          strokeWidth={2.5}
          strokeLinecap="round"
          fill="none"
        />
        <G transform={`translate(${WIDTH / 2} ${BOOM_Y})`}>
          <SprayerDrawing />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none' },
});
