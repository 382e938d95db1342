import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme/useLayout';

const WIDE_PHONE_MIN_WIDTH = 760;

const PHONE_METRICS = {
  gap: 6,
  margin: 8,
  topRowHeight: 72,
  badgeWidth: 128,

  sideWidth: 188,
  sectionHeight: 48,
  visibleSectionRowCount: 2.4,
  valueSize: 28,
  steeringSize: 36,
  statusVariant: 'caption',
};
const WIDE_PHONE_METRICS = { ...PHONE_METRICS, badgeWidth: 136, sideWidth: 212, steeringSize: 40 };
const TABLET_METRICS = {
  gap: 10,
  margin: 12,
  topRowHeight: 96,
  badgeWidth: 164,

  sideWidth: 280,
  sectionHeight: 58,
  visibleSectionRowCount: 4.4,
  valueSize: 40,
  steeringSize: 54,
  statusVariant: 'label',
};

/** Returns the sizes of Run's panels for the window, and the `padding` that clears its edges. */
export function useRunLayout() {
  const { width, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isWide = width - insets.right * 2 >= WIDE_PHONE_MIN_WIDTH;
  const phoneMetrics = isWide ? WIDE_PHONE_METRICS : PHONE_METRICS;
  const metrics = isTablet ? TABLET_METRICS : phoneMetrics;
  const pad = (inset) => Math.max(metrics.margin, inset);
  return {
    ...metrics,
    isTablet,
    padding: {
      top: pad(insets.top),
      right: pad(insets.right),
      bottom: pad(insets.bottom),
      left: pad(insets.left),
    },
  };
}
