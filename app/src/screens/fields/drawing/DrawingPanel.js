import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { InlineNotice } from '../../../components/InlineNotice';
import { useErrorDescription } from '../../../i18n/useErrorDescription';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, spacing } from '../../../theme/theme';
import { useKeyboardLayout } from '../../../theme/useKeyboardLayout';
import { useLayout } from '../../../theme/useLayout';

/** Fixed, so that the map above keeps its size when an error appears during a drag. */
const PORTRAIT_HEIGHT = 324;

/**
 * The controls beside a drawing, with the live area and Save. An `error` comes first, with the
 * button `errorAction` if there is one; otherwise the `hint` comes last.
 */
export function DrawingPanel({
  areaHa,
  error,
  errorAction,
  hint,
  canSave,
  isSaving,
  onSave,
  children,
}) {
  const { t } = useTranslation('fields');
  const styles = useStyles();
  const describeError = useErrorDescription();
  const { formatQuantity } = useFormatters();
  const { isCompact } = useKeyboardLayout();
  const { isLandscape } = useLayout();
  return (
    <View style={[styles.panel, !isLandscape && { height: PORTRAIT_HEIGHT }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {error && (
          <InlineNotice tone="danger" message={describeError(error)}>
            {errorAction}
          </InlineNotice>
        )}
        {children}
        {!error && hint && <InlineNotice icon="gesture-tap" message={hint} />}
      </ScrollView>
      <View style={[styles.footer, isCompact && styles.hidden]}>
        <View accessible style={styles.area}>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1.2}>
            {t('detail.area')}
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={1.2}>
            {formatQuantity(areaHa, 'ha', 2)}
          </AppText>
        </View>
        <AppButton
          label={t('common:actions.save')}
          disabled={!canSave}
          isLoading={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  area: { flexGrow: 1 },
  save: { flexShrink: 1, minWidth: 112 },
}));
