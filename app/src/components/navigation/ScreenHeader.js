import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useOpenMenu } from './menuContext';
import { openDestination, ROUTES } from './routes';
import { useHasWorkControls, WorkControls } from './WorkControls';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.25, numberOfLines: 1 };

function useLeadingAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const openMenu = useOpenMenu();
  const parent = ROUTES[route.name]?.parent;
  if (!isFirstRoute || parent) {
    const onPress = isFirstRoute
      ? () => openDestination(navigation, parent)
      : () => navigation.goBack();
    return { icon: 'arrow-left', label: t('actions.back'), onPress };
  }
  return openMenu && { icon: 'menu', label: t('navigation.openMenu'), onPress: openMenu };
}

/**
 * `actions` is `[{icon, label, onPress}]`. `accessory`, such as a search field, sits under the
 * title in portrait and beside it in landscape, as do the controls of a working machine.
 */
export function ScreenHeader({ title, subtitle, actions = [], accessory }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isShort, isLandscape } = useLayout();
  const leadingAction = useLeadingAction();
  const hasWorkControls = useHasWorkControls();
  const isCompact = isShort && hasWorkControls && Boolean(accessory);
  const verticalPadding = isShort ? spacing.xs : spacing.md;
  const padding = {
    paddingTop: insets.top + verticalPadding,
    paddingBottom: verticalPadding,
    paddingLeft: insets.left + spacing.xs,
    paddingRight: insets.right + spacing.xs,
  };
  return (
    <LinearGradient
      colors={[colors.navy, colors.navyLight]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={padding}
    >
      <View style={styles.row}>
        {leadingAction && <IconButton color="onFill" {...leadingAction} />}
        <View style={[styles.titles, !leadingAction && styles.indentedTitles]}>
          <AppText
            variant={isShort ? 'title' : 'headline'}
            color="onFill"
            role="heading"
            {...TEXT_PROPS}
          >
            {title}
          </AppText>
          {subtitle && !isCompact ? (
            <AppText variant="caption" color="onNavyMuted" {...TEXT_PROPS}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory && isLandscape && (
          <View style={[styles.inlineAccessory, hasWorkControls && styles.narrowAccessory]}>
            {accessory}
          </View>
        )}
        {actions.map((action) => (
          <IconButton key={action.label} color="onFill" {...action} />
        ))}
        {hasWorkControls && isLandscape && <WorkControls style={styles.inlineControls} />}
      </View>
      {hasWorkControls && !isLandscape && <WorkControls style={styles.accessory} />}
      {accessory && !isLandscape && <View style={styles.accessory}>{accessory}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  indentedTitles: { paddingLeft: spacing.md },
  accessory: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  inlineAccessory: { width: '42%', maxWidth: 360 },
  narrowAccessory: { width: '30%' },
  inlineControls: { marginRight: spacing.xs },
});
