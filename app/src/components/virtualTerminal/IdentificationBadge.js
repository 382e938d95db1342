import { StyleSheet, View } from 'react-native';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';

const TERMINAL_LABEL = 'VT 1';

/** Shows the terminal's number while a device on the bus asks all terminals to identify. */
export function IdentificationBadge() {
  const styles = useStyles();
  if (!useServiceState('virtualTerminal', (state) => state.isIdentifying)) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.badge}>
        <AppText variant="display" color="onFill">
          {TERMINAL_LABEL}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: { padding: spacing.xxl, borderRadius: radius.xl, backgroundColor: colors.navy },
}));
