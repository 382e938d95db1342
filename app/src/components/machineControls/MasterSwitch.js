import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, MASTER_SWITCH_HEIGHT, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useAdditionalTouch } from './AdditionalTouchHost';

const MAX_HEADLINE_LENGTH = 4;

/** The master switch of all sections. It cannot be switched on without a gateway. */
export function MasterSwitch({ style }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { control } = useServices();
  const isOn = useServiceState('control', (state) => state.isMasterOn);
  const isConnected = useServiceState('gateway', (state) => state.status === 'connected');
  const switchRef = useRef(null);
  // A stray second finger may switch off, but never on.
  useAdditionalTouch(switchRef, () => control.setMasterOn(false));

  // A press that began while the switch was on must not undo an "off" that came in the meantime.
  const wasOnAtPressInRef = useRef(false);
  function handlePress() {
    control.setMasterOn(!isOn && !wasOnAtPressInRef.current);
    wasOnAtPressInRef.current = false;
  }

  const [onText, offText] = [t('controls.on'), t('controls.off')];
  const isTextLong = Math.max(onText.length, offText.length) > MAX_HEADLINE_LENGTH;
  const textProps = { color: 'onFill', maxFontSizeMultiplier: 1.1, numberOfLines: 1 };
  return (
    <View style={[styles.backing, style]}>
      <Touchable
        ref={switchRef}
        aria-checked={isOn}
        disabled={!isOn && !isConnected}
        label={t('controls.masterSwitch')}
        role="switch"
        style={[styles.switch, isOn && styles.on]}
        onPress={handlePress}
        onPressIn={() => {
          wasOnAtPressInRef.current = isOn;
        }}
      >
        <Icon color="onFill" name="power" size={28} />
        <View>
          <AppText variant="caption" {...textProps}>
            {t('controls.master')}
          </AppText>
          <AppText style={styles.state} variant={isTextLong ? 'label' : 'headline'} {...textProps}>
            {isOn ? onText : offText}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Keeps the map from showing through while the switch is dimmed.
  backing: { minWidth: 104, borderRadius: radius.lg, backgroundColor: colors.surface },
  switch: {
    height: MASTER_SWITCH_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.sectionOff,
  },
  on: { backgroundColor: colors.sectionOn },
  state: { lineHeight: 26 },
}));
