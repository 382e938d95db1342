import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Theme colour names by variant. */
const VARIANTS = {
  primary: { fill: 'primary', content: 'onFill' },
  secondary: { fill: 'tint', content: 'primaryText' },
  outline: { fill: 'surface', content: 'text', border: 'borderStrong' },
  text: { content: 'primaryText' },
  success: { fill: 'sectionOn', content: 'onFill' },
  danger: { fill: 'alarm', content: 'onFill' },
  dangerOutline: { fill: 'surface', content: 'danger', border: 'danger' },
};

export function AppButton({
  label,
  icon,
  variant = 'primary',
  isLarge,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const { fill, content, border } = VARIANTS[variant];
  const variantStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, variantStyle, isLarge && styles.large, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 24 : 20} color={content} />}
      <AppText
        variant={isLarge ? 'title' : 'label'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  large: { minHeight: 56, borderRadius: radius.lg },
  label: { flexShrink: 1 },
});
