import { View } from 'react-native';

import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { countLights, Lightbar } from './Lightbar';
import { SteeringError } from './SteeringError';

/** A small lightbar with the steering error, for screens other than Run; absent without a reading. */
export function GuidanceChip({ style }) {
  const styles = useStyles();
  const hasReading = useServiceState('guidance', (state) => Boolean(state.reading));
  const lightCount = useServiceState('guidance', (state) => countLights(state.reading));
  if (!hasReading) return null;
  return (
    <View style={[styles.chip, style]}>
      <Lightbar height={6} lightCount={lightCount} />
      <SteeringError size={24} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: 104,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));
