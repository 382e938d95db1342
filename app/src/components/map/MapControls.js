import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { IconButton } from '../IconButton';

/** The zoom buttons, and a button that returns to the machine or the fitted area. */
export function MapControls({ onZoomIn, onZoomOut, onRecenter, style }) {
  const { t } = useTranslation('map');
  return (
    <View style={[styles.column, style]}>
      {onRecenter && (
        <IconButton isFloating icon="crosshairs-gps" label={t('recenter')} onPress={onRecenter} />
      )}
      <IconButton isFloating icon="plus" label={t('zoomIn')} onPress={onZoomIn} />
      <IconButton isFloating icon="minus" label={t('zoomOut')} onPress={onZoomOut} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm, pointerEvents: 'box-none' } });
