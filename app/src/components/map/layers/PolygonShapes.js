import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getPolygons } from '../../../domain/geometry/polygons';
import { useMapPlane, useMapRegion } from '../mapContext';
import { projectRing } from './projectPaths';

const STROKE_MARGIN_PX = 4;

function formatPath(rings) {
  const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return rings.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}

function computeFrame(points) {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  const left = Math.floor(minX) - STROKE_MARGIN_PX;
  const top = Math.floor(minY) - STROKE_MARGIN_PX;
  const width = Math.ceil(maxX) + STROKE_MARGIN_PX - left;
  const height = Math.ceil(maxY) + STROKE_MARGIN_PX - top;
  return { left, top, width, height };
}

/** Fills and strokes `{geometry, fill, stroke, strokeWidth}` shapes in one Svg cut to the view. */
export function PolygonShapes({ shapes }) {
  const { plane } = useMapPlane();
  const region = useMapRegion();
  const projectedShapes = shapes.map(({ geometry, ...paint }) => ({
    paint,
    rings: getPolygons(geometry)
      .flat()
      .map((ring) => projectRing(ring, plane, region))
      .filter((ring) => ring.length > 1),
  }));
  const points = projectedShapes.flatMap(({ rings }) => rings.flat());
  if (points.length === 0) return null;

  const { left, top, width, height } = computeFrame(points);
  return (
    <Svg
      height={height}
      style={[styles.canvas, { left, top }]}
      viewBox={`${left} ${top} ${width} ${height}`}
      width={width}
    >
      {projectedShapes.map(({ paint, rings }, index) => (
        <Path
          key={index}
          d={formatPath(rings)}
          fillRule="evenodd"
          strokeLinejoin="round"
          {...paint}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
});
