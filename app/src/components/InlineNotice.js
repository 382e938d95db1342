import { StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONE_ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message within a screen. `children` are buttons under the text. */
export function InlineNotice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  style,
  children,
}) {
  const { color, background } = useAppTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.md },
  body: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
