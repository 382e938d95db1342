import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';
import { useKeyboardLayout } from '../../theme/useKeyboardLayout';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconChip } from '../IconChip';
import { MasterControls } from '../machineControls/MasterControls';
import { useBackButton } from '../navigation/useBackButton';
import { useDialogRegistration } from './DialogHost';

const DEFAULT_MAX_WIDTH = 460;
const COMPACT_MAX_WIDTH = 680;

function DialogSurface({
  title,
  icon,
  tone,
  maxWidth = DEFAULT_MAX_WIDTH,
  actions,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort, isLandscape } = useLayout();
  const isMasterOn = useServiceState('control', (state) => state.isMasterOn);
  // The controls stay after a switch-off, so that the dialog does not move under the finger.
  const [hasControls] = useState(isMasterOn);
  const { keyboardTop, isCompact } = useKeyboardLayout();
  const padding = isShort ? spacing.md : 20;
  useDialogRegistration();
  useBackButton(() => {
    onDismiss();
    return true;
  });

  const margins = {
    marginTop: insets.top,
    marginBottom: keyboardTop === null ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const heightLimit = keyboardTop !== null && { maxHeight: keyboardTop - insets.top };
  return (
    <View style={styles.overlay}>
      <Pressable
        aria-label={t('actions.closeDialog')}
        role="button"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.frame,
          isLandscape && styles.landscapeFrame,
          margins,
          heightLimit,
          isCompact && styles.compactFrame,
        ]}
      >
        <View
          role="dialog"
          aria-modal={!hasControls}
          aria-label={title}
          style={[
            styles.dialog,
            { maxWidth, padding, gap: padding * 0.75 },
            isCompact && styles.compactDialog,
          ]}
        >
          <View style={[styles.header, isCompact && styles.hidden]}>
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
            style={isCompact ? styles.compactScroll : styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && (
            <View style={[styles.actions, isCompact && styles.compactActions]}>{actions}</View>
          )}
        </View>
        {hasControls && (
          <MasterControls isVertical={isLandscape} style={!isLandscape && styles.controlRow} />
        )}
      </View>
    </View>
  );
}

/**
 * A dialog with a scrolling body and a row of `actions`. It is drawn in the app's own view tree,
 * not in a native modal, so that alarms appear above it. Opened while the master switch is on, it
 * has Stop and that switch beside it.
 */
export function AppDialog({ visible = true, ...surfaceProps }) {
  // Runs before the portal's content mounts, so a field of the dialog can still take the focus.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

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
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  landscapeFrame: { flexDirection: 'row' },
  controlRow: { width: '100%', maxWidth: DEFAULT_MAX_WIDTH },
  dialog: {
    flexShrink: 1,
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
  // Above the keyboard of a phone in landscape, the actions move beside the body.
  compactFrame: { paddingVertical: spacing.xs },
  compactDialog: {
    maxWidth: COMPACT_MAX_WIDTH,
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  compactScroll: { flex: 1 },
  compactActions: { alignSelf: 'center', flexWrap: 'nowrap' },
  hidden: { display: 'none' },
}));
