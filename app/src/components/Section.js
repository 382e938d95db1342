import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { AppText } from './AppText';

/** A titled group of cards, with an optional `action` control beside the title. */
export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { minHeight: 32, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  title: { flex: 1 },
});
