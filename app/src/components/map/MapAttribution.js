import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';
import { AppText } from '../AppText';

export const ATTRIBUTION_HEIGHT = 14;

/** The imagery provider's copyright, which has to stay visible in full. */
export function MapAttribution({ style }) {
  const attribution = useServiceState('tiles', (state) => state.attribution);
  if (!attribution) return null;
  return (
    <View style={[styles.container, style]}>
      <AppText allowFontScaling={false} color={mapColors.label} style={styles.text} variant="small">
        {attribution}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'flex-start', pointerEvents: 'none' },
  text: {
    paddingHorizontal: 5,
    borderRadius: 4,
    fontSize: 9,
    lineHeight: ATTRIBUTION_HEIGHT,
    backgroundColor: mapColors.labelBackground,
  },
});
