import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { createThemedStyles, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { BrandPanel } from './BrandPanel';

const FORM_MAX_WIDTH = 440;

/** The split layout of an unlicensed app. `children` stay mounted when the phone rotates. */
export function BrandedLayout({ title, subtitle, children }) {
  const styles = useStyles();
  const { isLandscape, isShort, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isLandscape && <BrandPanel />}
      <View style={isLandscape && isTablet ? styles.narrowPane : styles.pane}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, safePadding]}
        >
          {!isLandscape && <BrandPanel />}
          <View
            style={[
              styles.form,
              isShort && styles.compactForm,
              (isLandscape || isTablet) && styles.centeredForm,
            ]}
          >
            <View>
              <AppText variant={isTablet ? 'display' : 'headline'} role="heading">
                {title}
              </AppText>
              {subtitle && !isShort ? <AppText color="muted">{subtitle}</AppText> : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  pane: { flex: 1.1 },
  narrowPane: { flex: 0.8 },
  scrollContent: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: 20,
  },
  compactForm: { gap: spacing.sm, paddingVertical: spacing.sm },
  centeredForm: { justifyContent: 'center' },
}));
