import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../theme/theme';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` and `label` it is a button; `isFlush` drops the padding. */
export function Card({ onPress, label, isFlush, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} label={label} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    ...shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
