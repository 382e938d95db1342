import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../stores/servicesContext';
import { radius, useAppTheme } from '../../../theme/theme';
import { PanelText } from '../RunPanel';

export const SECTION_GAP = 2;

/** `fill` is a theme color; the icon tells the states apart without color. */
export const SECTION_APPEARANCES = {
  on: { fill: 'sectionOn', icon: 'water' },
  off: { fill: 'sectionOff', icon: null },
  forcedOff: { fill: 'alarm', icon: 'hand-back-right-off' },
  forcedOn: { fill: 'alarm', icon: 'water-plus' },
};
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress' }];

/** Returns the key of SECTION_APPEARANCES for a section's state in the control store. */
export function getSectionAppearance(state) {
  if (state?.override) return state.override === 'on' ? 'forcedOn' : 'forcedOff';
  return state?.isOn ? 'on' : 'off';
}

/** One section. A tap forces it off or clears its override; a long press forces it on. */
export const SectionButton = memo(function SectionButton(props) {
  const { implementId, implementLabel, index, appearance, height, isUnderTag, onOperate } = props;
  const { t } = useTranslation('run');
  const { colors } = useAppTheme();
  const { control } = useServices();
  const { fill, icon } = SECTION_APPEARANCES[appearance];

  function toggleForcedOff() {
    control.toggleSectionForcedOff(implementId, index);
    onOperate?.();
  }

  function forceOn() {
    control.forceSectionOn(implementId, index);
    onOperate?.();
  }

  return (
    <Touchable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      accessibilityHint={t('sections.hint')}
      hitSlop={SECTION_GAP / 2}
      label={t('sections.label', {
        implement: implementLabel,
        number: index + 1,
        state: t(`sections.states.${appearance}`),
      })}
      style={[
        styles.button,
        { height, backgroundColor: colors[fill] },
        isUnderTag && styles.underTag,
      ]}
      onAccessibilityAction={forceOn}
      onLongPress={forceOn}
      onPress={toggleForcedOff}
    >
      <PanelText allowFontScaling={false} color="onFill" variant="label">
        {index + 1}
      </PanelText>
      {icon && <Icon color="onFill" name={icon} size={fill === 'alarm' ? 18 : 14} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sm,
    // The icon unmounts when the state changes, and a touch that began on it would be lost.
    pointerEvents: 'box-only',
  },
  underTag: { paddingTop: 12 },
});
