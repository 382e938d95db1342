import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as colors } from '../../theme/illustrationColors';

const SECTION_WIDTH = 56;
const SECTION_COUNT = 8;
const ACTIVE_SECTION_COUNT = 6;
const BOOM_HALF_WIDTH = (SECTION_WIDTH * SECTION_COUNT) / 2;

const repeatPath = (count, createSegment) =>
  Array.from({ length: count }, (_, index) => createSegment(index)).join(' ');

const TREAD_PATH = repeatPath(6, (index) => `M40 ${-50 + index * 12} l12 -6 l12 6`);
const TRUSS_PATH = repeatPath(7, (index) => {
  const height = 17 - index * 1.9;
  return `M${28 + index * 28} 0 l14 ${-height} l14 ${height}`;
});
const SPRAY_PATH = repeatPath(
  ACTIVE_SECTION_COUNT * 2,
  (index) => `M${-BOOM_HALF_WIDTH + (index + 0.5) * (SECTION_WIDTH / 2)} 6 l15 24 h-30 Z`,
);

function Mirrored({ children }) {
  return (
    <>
      <G>{children}</G>
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function Tractor() {
  return (
    <>
      <Ellipse cx={0} cy={20} rx={84} ry={10} fill={colors.tire} opacity={0.35} />
      <Rect x={-42} y={-34} width={84} height={22} fill={colors.bodyShade} />
      <Path d="M-43 -62 V-116 q0 -7 -6 -9" stroke={colors.tire} strokeWidth={4} fill="none" />
      <Path d="M-36 -54 L-31 -112 H31 L36 -54 Z" fill={colors.bodyShade} />
      <Path d="M-30 -68 L-27 -107 H27 L30 -68 Z" fill={colors.glass} />
      <Path d="M6 -107 H18 L-4 -68 H-16 Z" fill={colors.white} opacity={0.35} />
      <Circle cx={0} cy={-93} r={6.5} fill={colors.bodyShade} />
      <Path d="M-13 -68 v-7 q0 -10 13 -10 t13 10 v7 Z" fill={colors.bodyShade} />
      <Path d="M-8 -120 a8 7 0 0 1 16 0 Z" fill={colors.sun} />
      <Rect x={-37} y={-121} width={74} height={11} rx={5} fill={colors.white} />
      <Mirrored>
        <Path d="M32 -103 h17" stroke={colors.bodyShade} strokeWidth={2} />
        <Rect x={48} y={-106} width={7} height={15} rx={2.5} fill={colors.bodyShade} />
        <Rect x={36} y={-62} width={32} height={84} rx={11} fill={colors.tire} />
        <Path d={TREAD_PATH} stroke={colors.tread} strokeWidth={3.5} fill="none" />
        <Path d="M30 -50 v-12 q0 -8 8 -8 h25 q8 0 8 8 v12 Z" fill={colors.body} />
        <Rect x={51} y={-61} width={14} height={5} rx={2.5} fill={colors.tailLight} />
      </Mirrored>
    </>
  );
}

function Sprayer() {
  return (
    <>
      <Rect x={-9} y={-67} width={18} height={8} rx={2} fill={colors.body} />
      <Rect x={-35} y={-62} width={70} height={56} rx={15} fill={colors.tankShade} />
      <Rect x={-35} y={-62} width={70} height={45} rx={15} fill={colors.white} />
      <Rect x={-35} y={-42} width={70} height={7} fill={colors.body} />
      <Path d={SPRAY_PATH} fill={colors.white} opacity={0.5} />
      <Mirrored>
        <G stroke={colors.sun} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={TRUSS_PATH} strokeWidth={1.6} />
          <Path d={`M0 -19 H28 L${BOOM_HALF_WIDTH} -4 V0 H0 M20 0 V-30`} strokeWidth={3} />
        </G>
      </Mirrored>
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <Rect
          key={index}
          x={-BOOM_HALF_WIDTH + index * SECTION_WIDTH + 2}
          y={2}
          width={SECTION_WIDTH - 4}
          height={5}
          rx={2.5}
          fill={index < ACTIVE_SECTION_COUNT ? colors.sectionOn : colors.sectionOff}
        />
      ))}
    </>
  );
}

/** A tractor and sprayer from behind, with the boom's centre at the origin and two sections off. */
export function SprayerDrawing() {
  return (
    <>
      <Tractor />
      <Sprayer />
    </>
  );
}
