import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';

/** The label above a form control and the error or hint under it. */
export function FieldFrame({ label, error, hint, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText
          variant="small"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: spacing.xs },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
