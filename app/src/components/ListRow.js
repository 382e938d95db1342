import { View } from 'react-native';
import { createThemedStyles, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { Touchable } from './Touchable';

/**
 * One row of a flush Card. `trailing` replaces the chevron; `action` is a separate control beside
 * the pressable area.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  action,
  hasDivider,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconChip icon={icon} tone={tone} size={40} /> : leading}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && !action && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  return (
    <View style={[styles.container, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={subtitle || undefined}
          onPress={onPress}
          style={styles.row}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row} {...props}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { paddingRight: spacing.sm },
}));
