import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme/theme';
import { useKeyboardLayout } from '../theme/useKeyboardLayout';
import { ScreenHeader } from './navigation/ScreenHeader';

const CONTENT_MAX_WIDTH = 820;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * A screen with the gradient header, clear of the safe areas and the keyboard. `footer` holds
 * buttons that stay under the content. The other props go to ScreenHeader. When the keyboard leaves
 * no room for them, the footer and a header without a search field make way for the edited field.
 */
export function Screen({ footer, children, ...headerProps }) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { keyboardTop, isCompact } = useKeyboardLayout();
  const hasHeader = !isCompact || Boolean(headerProps.accessory);
  const hasFooter = !isCompact && Boolean(footer);
  const bottomPadding = { paddingBottom: keyboardTop === null ? bottom : 0 };
  const sidePadding = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasHeader ? (
        <ScreenHeader {...headerProps} />
      ) : (
        <View style={[styles.statusBar, { height: top }]} />
      )}
      <SafeAreaInsetsContext value={NO_INSETS}>
        <View style={[styles.body, sidePadding, !hasFooter && bottomPadding]}>
          <View style={styles.body}>{children}</View>
        </View>
        {hasFooter && (
          <View style={[styles.footer, sidePadding, bottomPadding]}>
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
  statusBar: { backgroundColor: colors.navy },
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
