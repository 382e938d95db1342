import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme/theme';
import { ScreenHeader } from './navigation/ScreenHeader';

export const CONTENT_MAX_WIDTH = 820;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * A screen with the gradient header, clear of the safe areas and the keyboard. `footer` holds
 * buttons that stay under the content. The other props go to ScreenHeader.
 */
export function Screen({ footer, children, ...headerProps }) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const sidePadding = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={[styles.body, sidePadding, !footer && { paddingBottom: bottom }]}>
          <View style={styles.body}>{children}</View>
        </View>
        {footer && (
          <View style={[styles.footer, sidePadding, { paddingBottom: bottom }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

/** The scrolling, centred column of cards that most screens hold. */
export function ScrollContent({ maxWidth = CONTENT_MAX_WIDTH, style, contentStyle, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[styles.column, { maxWidth }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.lg, padding: spacing.lg },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
