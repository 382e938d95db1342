import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ATTRIBUTION_HEIGHT } from '../../components/map/MapAttribution';
import { useLayout } from '../../theme/useLayout';

const WIDE_PHONE_MIN_WIDTH = 760;
const NARROW_PHONE_MAX_WIDTH = 650;

const PHONE_METRICS = {
  // Any wider, and eight sections would get less than 48 dp each on a phone 667 dp wide.
  gap: 4,
  margin: 4,
  topRowHeight: 72,
  badgeWidth: 128,
  sideWidth: 188,
  sectionHeight: 48,
  visibleSectionRowCount: 2.4,
  valueSize: 28,
  steeringSize: 36,
  statusVariant: 'caption',
};
const NARROW_PHONE_METRICS = {
  ...PHONE_METRICS,
  badgeWidth: 112,
  sideWidth: 176,
  valueSize: 24,
  steeringSize: 26,
};
const WIDE_PHONE_METRICS = {
  ...PHONE_METRICS,
  gap: 5,
  margin: 6,
  topRowHeight: 70,
  badgeWidth: 136,
  sideWidth: 212,
  steeringSize: 40,
};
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

function selectPhoneMetrics(usableWidth) {
  if (usableWidth >= WIDE_PHONE_MIN_WIDTH) return WIDE_PHONE_METRICS;
  return usableWidth <= NARROW_PHONE_MAX_WIDTH ? NARROW_PHONE_METRICS : PHONE_METRICS;
}

/**
 * Returns the sizes of Run's panels for the window, and the `padding` that clears its edges. The
 * bottom padding holds the imagery's attribution.
 */
export function useRunLayout() {
  const { width, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const phoneMetrics = selectPhoneMetrics(width - insets.right * 2);
  const metrics = isTablet ? TABLET_METRICS : phoneMetrics;
  const computePadding = (inset) => Math.max(metrics.margin, inset);
  return {
    ...metrics,
    isTablet,
    padding: {
      top: computePadding(insets.top),
      right: computePadding(insets.right),
      bottom: Math.max(ATTRIBUTION_HEIGHT, insets.bottom),
      left: computePadding(insets.left),
    },
  };
}
