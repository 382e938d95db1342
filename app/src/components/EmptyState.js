import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { IconChip } from './IconChip';

/** A full-area empty, loading or error state. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone, isLoading, title, message, children }) {
  const { colors } = useAppTheme();
  const { isShort } = useLayout();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {isLoading ? (
        <ActivityIndicator size="large" color={colors.primaryText} />
      ) : (
        <IconChip icon={icon} tone={tone} size={isShort ? 56 : 84} />
      )}
      <View style={styles.texts}>
        <AppText variant={isShort ? 'title' : 'headline'} align="center" role="heading">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { maxWidth: 420, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
