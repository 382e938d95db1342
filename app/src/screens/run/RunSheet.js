import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../components/navigation/useBackButton';
import { shadows, spacing } from '../../theme/theme';
import { PanelText, RunPanel } from './RunPanel';

/** A panel over the map. Unlike a dialog it leaves Stop and the master switch within reach. */
export function RunSheet({ title, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  useBackButton(() => {
    onClose();
    return true;
  });
  return (
    <View style={styles.host}>
      <RunPanel
        aria-label={title}
        role="dialog"
        style={[styles.sheet, isFullHeight && styles.fullHeight]}
      >
        <View style={styles.header}>
          <PanelText role="heading" style={styles.title} variant="title">
            {title}
          </PanelText>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content} style={styles.scroll}>
          {children}
        </ScrollView>
      </RunPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: { width: '100%', maxWidth: 400, maxHeight: '100%', ...shadows.floating },
  fullHeight: { height: '100%', justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
