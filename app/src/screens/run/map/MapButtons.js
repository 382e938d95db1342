import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useServiceState } from '../../../stores/servicesContext';
import { useAppTheme } from '../../../theme/theme';
import { useRunLayout } from '../useRunLayout';

function MapButton({ isHighlighted, ...props }) {
  const { colors } = useAppTheme();
  return (
    <IconButton
      isFloating
      color={isHighlighted ? 'onFill' : 'text'}
      style={isHighlighted && { backgroundColor: colors.primary }}
      {...props}
    />
  );
}

/** Zoom at the left of the map; orientation or recenter, layers, nudge and the VT at the right. */
export function MapButtons({
  mapRef,
  isFollowing,
  view,
  onChangeView,
  onOpenLayers,
  onToggleNudge,
}) {
  const { t } = useTranslation('run');
  const { gap, isTablet } = useRunLayout();
  const hasLine = useServiceState('guidance', (state) => Boolean(state.activeLineId));
  const { isHeadingUp, isTerminalShown } = view;
  return (
    <View style={styles.sides}>
      <View style={[styles.column, { gap }]}>
        <MapButton icon="minus" label={t('map:zoomOut')} onPress={() => mapRef.current.zoomOut()} />
        <MapButton icon="plus" label={t('map:zoomIn')} onPress={() => mapRef.current.zoomIn()} />
      </View>
      <View style={[styles.column, styles.rightColumn, { gap }]}>
        {isFollowing ? (
          <MapButton
            icon={isHeadingUp ? 'navigation' : 'alpha-n-circle-outline'}
            label={t(isHeadingUp ? 'view.northUp' : 'view.headingUp')}
            onPress={() => onChangeView({ isHeadingUp: !isHeadingUp })}
          />
        ) : (
          <MapButton
            isHighlighted
            icon="crosshairs-gps"
            label={t('map:recenter')}
            onPress={() => mapRef.current.recenter()}
          />
        )}
        <MapButton icon="layers-outline" label={t('layers.title')} onPress={onOpenLayers} />
        {hasLine && (
          <MapButton icon="arrow-left-right" label={t('nudge.title')} onPress={onToggleNudge} />
        )}
        {isTablet && (
          <MapButton
            icon="monitor-dashboard"
            isHighlighted={isTerminalShown}
            label={t(isTerminalShown ? 'view.hideTerminal' : 'view.showTerminal')}
            onPress={() => onChangeView({ isTerminalShown: !isTerminalShown })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  // Where the height runs out, the buttons continue in further columns.
  column: { flex: 1, flexDirection: 'column-reverse', flexWrap: 'wrap', pointerEvents: 'box-none' },
  rightColumn: { flexWrap: 'wrap-reverse' },
});
