import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconChip } from '../../components/IconChip';
import { createThemedStyles, spacing } from '../../theme/theme';

/** A setting's name and explanation above its control, as one row of a flush Card. */
export function SettingRow({ icon, title, description, hasDivider, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.header}>
        <IconChip icon={icon} size={40} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.md, padding: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
