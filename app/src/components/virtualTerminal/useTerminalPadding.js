import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';

/** Returns a full-screen terminal's padding. An inset replaces the margin, to keep the mask large. */
export function useTerminalPadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const margin = useLayout().isTablet ? spacing.lg : spacing.sm;
  return {
    paddingTop: Math.max(top, margin),
    paddingRight: Math.max(right, margin),
    paddingBottom: Math.max(bottom, margin),
    paddingLeft: Math.max(left, margin),
  };
}
