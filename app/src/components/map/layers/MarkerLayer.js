import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../../theme/mapColors';
import { radius } from '../../../theme/theme';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { MapAnchor } from './MapAnchor';

const BADGE_SIZE = 30;
const MAX_BADGE_TEXT_LENGTH = 2;

function Marker({ label, icon, color = mapColors.marker }) {
  const isBadgeText = !icon && label?.length <= MAX_BADGE_TEXT_LENGTH;
  const hasBadge = Boolean(icon) || isBadgeText || !label;
  const textProps = { allowFontScaling: false, color: mapColors.label, numberOfLines: 1 };
  return (
    <>
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: color }]}>
          {icon && <Icon color={mapColors.label} name={icon} size={18} />}
          {isBadgeText && (
            <AppText variant="label" {...textProps}>
              {label}
            </AppText>
          )}
        </View>
      )}
      {Boolean(label) && !isBadgeText && (
        <View style={[styles.label, hasBadge && styles.labelUnderBadge]}>
          <AppText variant="small" {...textProps}>
            {label}
          </AppText>
        </View>
      )}
    </>
  );
}

/**
 * Draws upright `markers` (`{id, position, label?, icon?, color?}`). An icon or a label of one or
 * two characters makes a round badge; a longer label is a caption.
 */
export function MarkerLayer({ markers }) {
  return markers.map(({ id, position, ...marker }, index) => (
    <MapAnchor key={id ?? index} position={position}>
      <Marker {...marker} />
    </MapAnchor>
  ));
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: mapColors.outline,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: mapColors.labelBackground,
  },
  labelUnderBadge: { position: 'absolute', top: '50%', marginTop: BADGE_SIZE / 2 + 3 },
});
