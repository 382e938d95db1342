import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusPill({ label, icon, tone = 'neutral', style }) {
  const { color, background } = useAppTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="small" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { fontFamily: fonts.semibold, flexShrink: 1 },
});
