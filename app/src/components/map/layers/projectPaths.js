import lineclip from 'lineclip';
import simplify from 'simplify-js';

const SIMPLIFY_TOLERANCE_PX = 0.5;

function projectCoordinates(coordinates, plane) {
  return coordinates.map(([lon, lat]) => [plane.toPixelX(lon), plane.toPixelY(lat)]);
}

function simplifyPath(path) {
  return simplify(
    path.map(([x, y]) => ({ x, y })),
    SIMPLIFY_TOLERANCE_PX,
  );
}

/** Returns the parts of a GeoJSON line that lie in `region`, as simplified `{x, y}` paths. */
export function projectLine(coordinates, plane, region) {
  if (coordinates.length < 2) return [];
  return lineclip
    .polyline(coordinates, region.bbox)
    .map((part) => simplifyPath(projectCoordinates(part, plane)));
}

/** Returns a GeoJSON ring cut to `region`, as a simplified `{x, y}` path; empty if it is outside. */
export function projectRing(ring, plane, region) {
  return simplifyPath(projectCoordinates(lineclip.polygon(ring, region.bbox), plane));
}
