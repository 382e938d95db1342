import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { IconChip } from '../../components/IconChip';
import { spacing, useAppTheme } from '../../theme/theme';
import { PanelText, RunPanel } from './RunPanel';

/** Says what keeps Run from working, with the button that leads on. */
export function RunPrompt({ icon, tone, isBusy, title, message, actionLabel, onAction }) {
  const { colors } = useAppTheme();
  return (
    <RunPanel role="status" style={styles.prompt}>
      {isBusy ? (
        <ActivityIndicator color={colors.primaryText} size="large" />
      ) : (
        <IconChip icon={icon} size={40} tone={tone} />
      )}
      <View style={styles.texts}>
        <PanelText numberOfLines={2} variant="label">
          {title}
        </PanelText>
        <PanelText color="muted" numberOfLines={4}>
          {message}
        </PanelText>
      </View>
      {onAction && <AppButton label={actionLabel} onPress={onAction} />}
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
