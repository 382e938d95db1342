import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { StopButton } from '../machineControls/StopButton';
import { Touchable } from '../Touchable';

const TEXT_PROPS = { color: 'onFill', maxFontSizeMultiplier: 1.1, numberOfLines: 1 };

/** Stop switches the master off, and must stay under the finger that holds it. */
export function useHasWorkControls() {
  const isMasterOn = useServiceState('control', (state) => state.isMasterOn);
  const isStopHeld = useServiceState('bus', (state) => state.isStopActive);
  return isMasterOn || isStopHeld;
}

/** Shows in a header that the machine is working, and stops it. Only Run and the VT switch it on. */
export function WorkControls({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useServices();
  const isMasterOn = useServiceState('control', (state) => state.isMasterOn);
  return (
    <View style={[styles.row, style]}>
      <StopButton style={styles.stop} />
      <Touchable
        label={t('navigation.switchMasterOff')}
        disabled={!isMasterOn}
        onPress={() => control.setMasterOn(false)}
        style={[styles.master, isMasterOn && styles.masterOn]}
      >
        <Icon name="power" color="onFill" />
        <View>
          <AppText variant="small" {...TEXT_PROPS}>
            {t('run:controls.master')}
          </AppText>
          <AppText variant="label" {...TEXT_PROPS}>
            {t(isMasterOn ? 'run:controls.on' : 'run:controls.off')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  stop: {
    flexGrow: 1,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  master: {
    flexGrow: 2,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.sectionOff,
  },
  masterOn: { backgroundColor: colors.sectionOn },
}));
