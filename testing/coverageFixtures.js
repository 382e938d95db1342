import { convertLatToY, convertLonToX } from '@drawbar/app/src/domain/coverage/coverageGrid';
import { paintQuadrilateral } from '@drawbar/app/src/domain/coverage/paintQuadrilateral';

/** Paints one treatment of the convex quadrilateral with the four `{lat, lon}` corners. */
export function paintPositions(coverage, layer, positions, rates = []) {
  const corners = positions.flatMap(({ lat, lon }) => [convertLonToX(lon), convertLatToY(lat)]);
  paintQuadrilateral(coverage, layer, Float64Array.from(corners), Float64Array.from(rates));
}

/** Paints one treatment of `[west, south, east, north]`, given in pixel coordinates. */
export function paintPixelBox(coverage, layer, [west, south, east, north], rates = []) {
  const corners = Float64Array.of(west, south, east, south, east, north, west, north);
  paintQuadrilateral(coverage, layer, corners, Float64Array.from(rates));
}
