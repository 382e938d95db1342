import { memo, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useServiceState } from '../../../stores/servicesContext';
import {
  COMPOSITING_TRANSFORM,
  createAnimatedPlacement,
  interpolateDegrees,
} from '../camera/createAnimatedPlacement';
import { useMapPlane } from '../mapContext';
import { ImplementShape } from './ImplementShape';
import { computeImplementPlacement, computeTractorPlacement } from './machinePlacements';
import { TRACTOR_NOSE_TO_ANTENNA_M, TRACTOR_WIDTH_M, TractorShape } from './TractorShape';

// Below this scale the tractor is drawn larger than life, so that it can always be found.
const MIN_TRACTOR_PIXELS_PER_METER = 5;
const ATTACHED_STATES = ['ready', 'lost'];

function computePlacement(plane, snapshot, implementId) {
  return implementId
    ? computeImplementPlacement(plane, snapshot, implementId)
    : computeTractorPlacement(plane, snapshot);
}

/** Moves `children` with the tractor, or inside that view with `implementId`, without rendering. */
function PosedView({ implementId, children }) {
  const { plane, poseStore } = useMapPlane();
  const { style, update } = useMemo(() => {
    const placement = createAnimatedPlacement(
      computePlacement(plane, poseStore.getState().snapshot, implementId),
    );
    const { x, y, headingDeg, opacity } = placement.values;
    const transform = [
      COMPOSITING_TRANSFORM,
      { translateX: x },
      { translateY: y },
      { rotate: interpolateDegrees(headingDeg) },
    ];
    return { style: [styles.origin, { opacity, transform }], update: placement.update };
  }, [plane, poseStore, implementId]);

  useLayoutEffect(() => {
    const applyPose = ({ snapshot }) => update(computePlacement(plane, snapshot, implementId));
    applyPose(poseStore.getState());
    return poseStore.subscribe(applyPose);
  }, [plane, poseStore, implementId, update]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Draws the tractor and its implements at their live poses. */
export const MachineLayer = memo(function MachineLayer() {
  const { t } = useTranslation('map');
  const { pixelsPerMeter } = useMapPlane().plane;
  const implementList = useServiceState('implementRegistry', (state) => state.implementList);
  const tractorScale = Math.max(MIN_TRACTOR_PIXELS_PER_METER, pixelsPerMeter);
  const tractorOffset = {
    left: (-TRACTOR_WIDTH_M / 2) * tractorScale,
    top: -TRACTOR_NOSE_TO_ANTENNA_M * tractorScale,
    width: TRACTOR_WIDTH_M * tractorScale,
  };
  return (
    <PosedView>
      {implementList
        .filter((implement) => ATTACHED_STATES.includes(implement.state))
        .map((implement) => (
          <PosedView key={implement.id} implementId={implement.id}>
            <ImplementShape implement={implement} pixelsPerMeter={pixelsPerMeter} />
          </PosedView>
        ))}
      <View aria-label={t('tractor')} role="img" style={[styles.tractor, tractorOffset]}>
        <TractorShape pixelsPerMeter={tractorScale} />
      </View>
    </PosedView>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
  tractor: { position: 'absolute' },
});
