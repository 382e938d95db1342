import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { mapColors } from '../../../theme/mapColors';

const TRACTOR_LENGTH_M = 5.6;
export const TRACTOR_WIDTH_M = 3.2;
/** Distance from the nose to the antenna on the cab roof. */
export const TRACTOR_NOSE_TO_ANTENNA_M = 3.7;

const { body, bodyShade, roof, tire } = mapColors.machine;
const OUTLINE = { stroke: mapColors.outline, strokeWidth: 1, strokeLinejoin: 'round' };

/** Draws a tractor from above, nose up; the view box is in decimeters. */
export const TractorShape = memo(function TractorShape({ pixelsPerMeter }) {
  return (
    <Svg
      height={TRACTOR_LENGTH_M * pixelsPerMeter}
      viewBox="0 0 32 56"
      width={TRACTOR_WIDTH_M * pixelsPerMeter}
    >
      <Rect fill={tire} height={3} width={22} x={5} y={12} />
      <Rect fill={tire} height={14} rx={2} width={6} x={2.5} y={6.5} />
      <Rect fill={tire} height={14} rx={2} width={6} x={23.5} y={6.5} />
      <Rect fill={tire} height={21} rx={2.5} width={8} x={0} y={32} />
      <Rect fill={tire} height={21} rx={2.5} width={8} x={24} y={32} />
      <Path d="M13 49h6l-2 7h-2z" fill={bodyShade} />
      <Path d="M13 1h6q2.5 0 2.7 3l.8 23h-13l.8-23q.2-3 2.7-3z" fill={body} {...OUTLINE} />
      <Path d="M16 5l3 7h-6z" fill={roof} />
      <Path d="M9 26h14l2 10h3v12h-24v-12h3z" fill={body} {...OUTLINE} />
      <Path d="M10 27.5h12l.6 3.5h-13.2z" fill={bodyShade} />
      <Rect fill={roof} height={14} rx={3} width={14} x={9} y={31} />
    </Svg>
  );
});
