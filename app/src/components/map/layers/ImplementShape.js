import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../../domain/clamp';
import { useServiceState } from '../../../stores/servicesContext';
import { mapColors } from '../../../theme/mapColors';

const BOOM_DEPTH_M = 0.9;
const MIN_BOOM_DEPTH_PX = 7;
const MIN_OUTLINED_SECTION_PX = 9;
const TANK_WIDTH_M = 2.2;
const MAX_TANK_LENGTH_M = 3.4;
const DRAWBAR_WIDTH_M = 0.35;
const colors = mapColors.machine;

function getSectionColor(state) {
  if (state?.override) return colors.sectionOverride;
  return state?.isOn ? colors.sectionOn : colors.sectionOff;
}

/** Returns the layout of a box whose center is `forwardM` ahead and `rightM` right of the hitch. */
function computeBoxStyle({ forwardM, rightM = 0, widthPx, lengthPx, pixelsPerMeter }) {
  return {
    position: 'absolute',
    left: rightM * pixelsPerMeter - widthPx / 2,
    top: -forwardM * pixelsPerMeter - lengthPx / 2,
    width: widthPx,
    height: lengthPx,
  };
}

function ImplementBody({ implement, pixelsPerMeter }) {
  const boomOffsetM = implement.sections[0]?.offsetXM ?? implement.products[0]?.offsetXM ?? 0;
  const reachM = Math.abs(boomOffsetM);
  const isTrailed = implement.mounting === 'trailed';
  const tankLengthM = clamp(reachM * 0.6, 1.2, MAX_TANK_LENGTH_M);
  const direction = Math.sign(boomOffsetM) || (implement.mounting === 'front' ? 1 : -1);
  const tankCenterM = direction * Math.max(tankLengthM / 2, reachM - tankLengthM / 2 - 0.6);
  const computePartStyle = (forwardM, widthM, lengthM) =>
    computeBoxStyle({
      forwardM,
      widthPx: widthM * pixelsPerMeter,
      lengthPx: lengthM * pixelsPerMeter,
      pixelsPerMeter,
    });
  return (
    <>
      <View style={[computePartStyle(boomOffsetM / 2, DRAWBAR_WIDTH_M, reachM), styles.drawbar]} />
      {isTrailed && (
        <View style={[computePartStyle(tankCenterM, TANK_WIDTH_M + 1, 1.6), styles.wheels]} />
      )}
      <View
        style={[
          computePartStyle(tankCenterM, TANK_WIDTH_M, tankLengthM),
          styles.tank,
          { borderRadius: 0.7 * pixelsPerMeter },
        ]}
      />
    </>
  );
}

const Section = memo(function Section({ section, color, pixelsPerMeter }) {
  const widthPx = section.widthM * pixelsPerMeter;
  const layout = computeBoxStyle({
    forwardM: section.offsetXM,
    rightM: section.offsetM,
    widthPx,
    lengthPx: Math.max(MIN_BOOM_DEPTH_PX, BOOM_DEPTH_M * pixelsPerMeter),
    pixelsPerMeter,
  });
  return (
    <View
      style={[
        layout,
        styles.section,
        widthPx >= MIN_OUTLINED_SECTION_PX && styles.outlinedSection,
        { backgroundColor: color },
      ]}
    />
  );
});

function Sections({ implement, pixelsPerMeter }) {
  const states = useServiceState('control', (state) => state.sectionStates[implement.id]);
  return implement.sections.map((section) => (
    <Section
      key={section.index}
      color={getSectionColor(states?.[section.index])}
      pixelsPerMeter={pixelsPerMeter}
      section={section}
    />
  ));
}

/** Draws an implement to scale around its hitch, facing up, with the state of each section. */
export const ImplementShape = memo(function ImplementShape(props) {
  return (
    <>
      <ImplementBody {...props} />
      <Sections {...props} />
    </>
  );
});

const styles = StyleSheet.create({
  drawbar: { backgroundColor: colors.bodyShade },
  wheels: { backgroundColor: colors.tire, borderRadius: 2 },
  tank: { backgroundColor: colors.tank, borderWidth: 1, borderColor: colors.bodyShade },
  section: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: mapColors.outline },
  outlinedSection: { borderLeftWidth: 0.5, borderRightWidth: 0.5 },
});
