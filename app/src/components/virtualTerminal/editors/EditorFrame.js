import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findObjectLabel } from '../../../isobus/virtualTerminal/presentation/objectText';
import { useServices } from '../../../stores/servicesContext';
import {
  createThemedStyles,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme/theme';
import { AppButton } from '../../AppButton';
import { AppText } from '../../AppText';
import { useBackButton } from '../../navigation/useBackButton';
import { usePool } from '../drawing/poolHooks';
import { FittedObject } from '../FittedObject';

const EDITOR_PADDING = spacing.md;
export const EDITOR_MAX_WIDTH = 560;
/** What the padding, the border and the top row take from an editor's height. */
export const EDITOR_CHROME_HEIGHT = 3 * EDITOR_PADDING + TOUCH_TARGET_SIZE + 2;
/** What the padding and the border take from an editor's width. */
export const EDITOR_CHROME_WIDTH = 2 * EDITOR_PADDING + 2;
const LABEL_GRAPHIC_SIZE = 40;

const renderPlainTitle = (title) => (
  <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.1}>
    {title}
  </AppText>
);

/** Covers the mask and its keys, but never Stop or the master switch, with an editor. */
export function EditorFrame({
  name,
  object,
  titleKey,
  onConfirm,
  canConfirm = true,
  renderTitle = renderPlainTitle,
  children,
}) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  const pool = usePool(name);
  const label = useMemo(() => findObjectLabel(pool, object.id), [pool, object.id]);
  const title = label.text || t(titleKey);

  useBackButton(() => {
    virtualTerminal.cancelInput();
    return true;
  });

  return (
    <View style={styles.backdrop}>
      <View role="dialog" aria-label={title} style={styles.card}>
        <View style={styles.header}>
          <FittedObject
            name={name}
            objectId={label.graphicId}
            maxWidth={LABEL_GRAPHIC_SIZE}
            maxHeight={LABEL_GRAPHIC_SIZE}
          />
          <View style={styles.title}>{renderTitle(title)}</View>
          <AppButton
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={() => virtualTerminal.cancelInput()}
          />
          {onConfirm && (
            <AppButton
              icon="check"
              label={t('editor.confirm')}
              disabled={!canConfirm}
              onPress={onConfirm}
              style={styles.confirm}
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.backdrop,
  },

  card: {
    width: '100%',
    maxWidth: EDITOR_MAX_WIDTH,
    maxHeight: '100%',
    gap: spacing.md,
    padding: EDITOR_PADDING,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  confirm: { minWidth: 96 },
}));
