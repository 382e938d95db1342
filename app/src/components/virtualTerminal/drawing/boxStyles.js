import { PixelRatio } from 'react-native';

/** Converts a length in pool pixels to points, as a whole number of device pixels. */
function scaleLength(length, scale) {
  return PixelRatio.roundToNearestPixel(length * scale);
}

/** Like a scaled length, but a line that the maker drew never vanishes on a small screen. */
export function scaleThickness(thickness, scale) {
  return thickness > 0 ? Math.max(1 / PixelRatio.get(), scaleLength(thickness, scale)) : 0;
}

/** Returns the style that places a box. Edges are rounded, so neighbours meet without a seam. */
export function createBoxStyle({ x, y, width, height }, scale) {
  const left = scaleLength(x, scale);
  const top = scaleLength(y, scale);
  const minLength = 1 / PixelRatio.get();
  return {
    position: 'absolute',
    left,
    top,
    width: Math.max(minLength, scaleLength(x + width, scale) - left),
    height: Math.max(minLength, scaleLength(y + height, scale) - top),
  };
}
