import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useOpenMenu } from '../../components/navigation/menuContext';
import { spacing, useAppTheme } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { FieldIllustration } from './FieldIllustration';

const FEATURE_ICONS = {
  terminal: 'monitor-dashboard',
  control: 'sprinkler-variant',
  offline: 'cloud-off-outline',
};

function FeatureList() {
  const { t } = useTranslation('license');
  return (
    <View style={styles.features}>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <View key={feature} style={styles.row}>
          <Icon name={icon} size={22} color="boundary" />
          <AppText color="onNavyMuted" style={styles.fill}>
            {t(`brand.features.${feature}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The name, promise and illustration beside the sign-in form, or above it in portrait. */
export function BrandPanel() {
  const { t } = useTranslation('license');
  const { colors } = useAppTheme();
  const { isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const openMenu = useOpenMenu();
  const padding = isTablet ? spacing.xxl + spacing.lg : spacing.lg;
  const textPadding = {
    paddingTop: insets.top + padding,
    paddingLeft: insets.left + padding + spacing.xs,
    paddingRight: padding - spacing.xs,
  };

  return (
    <LinearGradient colors={[colors.navy, colors.navyLight]} style={isLandscape && styles.fill}>
      {isLandscape && <FieldIllustration style={styles.backdrop} />}
      <View style={[textPadding, { gap: isTablet ? spacing.xl : spacing.sm }]}>
        <View style={styles.row}>
          <BrandMark size={isTablet ? 56 : 44} />
          <View style={styles.fill}>
            <AppText variant="headline" color="onFill" maxFontSizeMultiplier={1.2}>
              {t('common:appName')}
            </AppText>
            <AppText variant="small" color="onNavyMuted" maxFontSizeMultiplier={1.2}>
              {t('brand.product')}
            </AppText>
          </View>
          {openMenu && (
            <IconButton
              icon="menu"
              color="onFill"
              label={t('common:navigation.openMenu')}
              onPress={openMenu}
            />
          )}
        </View>
        {(isLandscape || isTablet) && (
          <AppText
            variant={isTablet ? 'display' : 'headline'}
            color="onFill"
            maxFontSizeMultiplier={1.1}
          >
            {t('brand.headline')}
          </AppText>
        )}
        {isTablet && isLandscape && <FeatureList />}
      </View>
      {!isLandscape && <FieldIllustration style={styles.banner} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  features: { gap: spacing.md },
  backdrop: { position: 'absolute', bottom: 0 },
  banner: { marginTop: -spacing.lg },
});
