import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, MASTER_SWITCH_HEIGHT, radius } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useAdditionalTouch } from './AdditionalTouchHost';

/** The ISOBUS shortcut button. It acts on touch, not on release, and for as long as it is held. */
export function StopButton({ style }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { bus } = useServices();
  const isActive = useServiceState(
    'bus',
    (state) => state.isStopActive || state.isRemoteStopActive,
  );
  const isHeldRef = useRef(false);

  useEffect(
    () => () => {
      if (isHeldRef.current) bus.releaseStop();
    },
    [bus],
  );

  function handlePressIn() {
    isHeldRef.current = true;
    bus.pressStop();
  }

  function handlePressOut() {
    isHeldRef.current = false;
    bus.releaseStop();
  }

  // A screen reader activates the button without a touch. After a touch, a second stop is harmless.
  function handlePress() {
    if (isHeldRef.current) return;
    bus.pressStop();
    bus.releaseStop();
  }

  const buttonRef = useRef(null);
  useAdditionalTouch(buttonRef, handlePress);

  const color = isActive ? 'onFill' : 'danger';
  return (
    <Touchable
      ref={buttonRef}
      label={t('controls.stop')}
      style={[styles.button, isActive && styles.active, style]}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
    >
      <Icon color={color} name="alert-octagon" size={22} />
      <AppText color={color} maxFontSizeMultiplier={1.1} numberOfLines={1} variant="label">
        {t('controls.stop')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: 60,
    height: MASTER_SWITCH_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.alarm,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.alarm },
}));
