import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';

/** The Drawbar mark: a hitch eye and a drawbar above three sections. */
export function BrandMark({ size = 40 }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.primary} />
      <Circle cx={50} cy={26} r={8.5} stroke={colors.boundary} strokeWidth={7} fill="none" />
      <Path
        d="M50 41 L29 61 H71 Z M18 61 H82"
        stroke={colors.onFill}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="M22 77 H32 M45 77 H55 M68 77 H78"
        stroke={colors.coverage[0]}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
