import { G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../../theme/theme';

/** Shapes are in metres with the nose up, so SVG y is minus the machine's x. */
function WheelPair({ y, trackM, widthM, lengthM }) {
  const { colors } = useAppTheme();
  return (
    <G fill={colors.sectionOff}>
      <Rect x={-trackM / 2} y={y - 0.08} width={trackM} height={0.16} />
      {[-1, 1].map((side) => (
        <Rect
          key={side}
          x={(side * trackM - widthM) / 2}
          y={y - lengthM / 2}
          width={widthM}
          height={lengthM}
          rx={0.18}
        />
      ))}
    </G>
  );
}

/** A tractor from above, with its rear axle at the origin. */
export function TractorShape() {
  const { colors } = useAppTheme();
  return (
    <G>
      <Path
        d="M-0.45 0.7L0 1.5L0.45 0.7M-0.35 -3L0 -3.5L0.35 -3"
        stroke={colors.sectionOff}
        strokeWidth={0.12}
        fill="none"
      />
      <WheelPair y={0} trackM={1.95} widthM={0.65} lengthM={1.9} />
      <WheelPair y={-2.4} trackM={1.85} widthM={0.5} lengthM={1.35} />
      <Rect x={-0.5} y={-3.2} width={1} height={2.6} rx={0.3} fill={colors.primary} />
      <Path
        d="M-0.18 -2.85v1.3M0.18 -2.85v1.3"
        stroke={colors.onFill}
        strokeOpacity={0.4}
        strokeWidth={0.07}
        strokeLinecap="round"
      />
      <Rect
        x={-0.78}
        y={-1.1}
        width={1.56}
        height={1.9}
        rx={0.3}
        fill={colors.navyLight}
        stroke={colors.primary}
        strokeWidth={0.06}
      />
      <Rect x={-0.6} y={-0.75} width={1.2} height={1.35} rx={0.2} fill={colors.onNavyMuted} />
    </G>
  );
}

/** An implement's frame and tank, with the hitch at the origin. */
export function ImplementShape({
  implement: { mounting, hitchToAxleM, offsetXM, lateralOffsetM },
}) {
  const { colors } = useAppTheme();
  const frame = {
    stroke: colors.sectionOff,
    strokeWidth: 0.16,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  };
  const tank = { fill: colors.tint, stroke: colors.primaryText, strokeWidth: 0.07, rx: 0.35 };
  const boomY = -offsetXM;

  if (mounting !== 'trailed') {
    const tankLengthM = Math.min(1.4, Math.abs(boomY) * 0.6);
    return (
      <G>
        <Path
          d={`M0 0L${lateralOffsetM - 0.7} ${boomY}M0 0L${lateralOffsetM + 0.7} ${boomY}`}
          {...frame}
        />
        <Rect
          x={lateralOffsetM / 2 - 1.1}
          y={(boomY - tankLengthM) / 2}
          width={2.2}
          height={tankLengthM}
          {...tank}
        />
      </G>
    );
  }
  const tankFrontY = Math.max(hitchToAxleM * 0.4, hitchToAxleM - 3);
  return (
    <G>
      <Path
        d={`M-0.55 ${tankFrontY}L0 0L0.55 ${tankFrontY}M0 ${hitchToAxleM}L${lateralOffsetM} ${boomY}`}
        {...frame}
      />
      <WheelPair y={hitchToAxleM} trackM={2.1} widthM={0.45} lengthM={1.5} />
      <Rect
        x={-0.8}
        y={tankFrontY}
        width={1.6}
        height={hitchToAxleM + 0.8 - tankFrontY}
        {...tank}
      />
    </G>
  );
}
