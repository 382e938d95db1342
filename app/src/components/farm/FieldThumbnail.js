import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { toRadians } from '../../domain/geometry/angles';
import { getPolygons } from '../../domain/geometry/polygons';
import { useAppTheme } from '../../theme/theme';

const VIEW_SIZE = 100;
const SHAPE_SIZE = 70;
const MAX_RING_VERTEX_COUNT = 120;

function createPathData({ boundary, bbox: [west, south, east, north] }) {
  const lonScale = Math.cos(toRadians(south));
  const scale = SHAPE_SIZE / Math.max((east - west) * lonScale, north - south);
  const formatVertex = ([lon, lat]) => {
    const x = VIEW_SIZE / 2 + (lon - (west + east) / 2) * lonScale * scale;
    const y = VIEW_SIZE / 2 - (lat - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const formatRing = (ring) => {
    const step = Math.ceil(ring.length / MAX_RING_VERTEX_COUNT);
    return `M${ring
      .filter((_, index) => index % step === 0)
      .map(formatVertex)
      .join('L')}Z`;
  };
  return getPolygons(boundary).flat().map(formatRing).join('');
}

/** A field's outline on a tile of ground; `isActive` fills it with the coverage colour. */
export const FieldThumbnail = memo(function FieldThumbnail({ field, size = 72, isActive }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Rect width={VIEW_SIZE} height={VIEW_SIZE} rx={17} fill={colors.thumbnailGround} />
      <Path
        d={createPathData(field)}
        fill={isActive ? colors.coverage[0] : colors.onFill}
        fillOpacity={isActive ? 0.65 : 0.2}
        fillRule="evenodd"
        stroke={colors.boundary}
        strokeLinejoin="round"
        strokeWidth={3}
      />
    </Svg>
  );
});
