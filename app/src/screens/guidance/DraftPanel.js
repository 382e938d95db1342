import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../stores/servicesContext';
import { MASTER_SWITCH_HEIGHT, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';

/** The editor's panel: scrolling content above one large button, with Undo beside it. */
export function DraftPanel({ canUndo, buttonProps, children }) {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const { isLandscape } = useLayout();
  return (
    <View style={isLandscape ? styles.fill : styles.shrink}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.actions}>
        {canUndo && (
          <IconButton
            isFloating
            icon="undo"
            label={t('actions.undo')}
            style={styles.undo}
            onPress={guidance.undoDraftPoint}
          />
        )}
        <AppButton isLarge style={styles.button} {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  content: { padding: spacing.md, gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  undo: { width: 56, height: 'auto' },
  button: { flex: 1, minHeight: MASTER_SWITCH_HEIGHT },
});
