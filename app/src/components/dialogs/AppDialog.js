import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconChip } from '../IconChip';
import { useBackButton } from '../navigation/useBackButton';

function DialogSurface({ title, icon, tone, maxWidth = 460, actions, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const padding = isShort ? spacing.md : 20;
  useBackButton(() => {
    onDismiss();
    return true;
  });

  const margins = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable
        aria-label={t('actions.closeDialog')}
        role="button"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.frame, margins]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.dialog, { maxWidth, padding, gap: padding * 0.75 }]}
        >
          <View style={styles.header}>
            {icon && <IconChip icon={icon} tone={tone} size={isShort ? 32 : 44} />}
            <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            {!actions && (
              <IconButton
                icon="close"
                color="muted"
                label={t('actions.close')}
                onPress={onDismiss}
              />
            )}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * A dialog with a scrolling body and a row of `actions`. It is drawn in the app's own view tree,
 * not in a native modal, so that alarms appear above it.
 */
export function AppDialog({ visible = true, ...surfaceProps }) {
  if (!visible) return null;
  return (
    <Portal>
      <DialogSurface {...surfaceProps} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, fontSize: 18, paddingLeft: spacing.xs },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
