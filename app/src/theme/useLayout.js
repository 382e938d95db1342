import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const SHORT_MAX_HEIGHT = 480;

/** Classifies the window. `isShort` is a phone in landscape. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
