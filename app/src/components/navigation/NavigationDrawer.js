import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { createThemedStyles, shadows } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { NavigationMenu } from './NavigationMenu';
import { useBackButton } from './useBackButton';

const SLIDE_DISTANCE = 280;
const SLIDE_DURATION_MS = 160;

export function NavigationDrawer({ destination, onNavigate, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useLayout();
  const [translateX] = useState(() => new Animated.Value(-SLIDE_DISTANCE));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateX, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver,
    }).start();
  }, [translateX]);

  useBackButton(() => {
    onClose();
    return true;
  });

  return (
    <View aria-modal style={styles.overlay}>
      <Animated.View style={[styles.panel, { transform: [{ translateX }] }]}>
        <NavigationMenu
          destination={destination}
          hasColumns={isShort}
          onNavigate={onNavigate}
          onClose={isShort ? onClose : undefined}
        />
      </Animated.View>
      <Pressable
        role="button"
        aria-label={t('navigation.closeMenu')}
        onPress={onClose}
        style={styles.backdrop}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, flexDirection: 'row', backgroundColor: colors.backdrop },
  panel: { maxWidth: '100%', flexDirection: 'row', ...shadows.floating },
  backdrop: { flex: 1 },
}));
