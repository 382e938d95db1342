import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { countLights, Lightbar } from '../../../components/machineControls/Lightbar';
import { SteeringError } from '../../../components/machineControls/SteeringError';
import { openDestination } from '../../../components/navigation/routes';
import { NumericText } from '../../../components/NumericText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServiceState } from '../../../stores/servicesContext';
import { fonts, spacing } from '../../../theme/theme';
import { formatSigned } from '../formatSigned';
import { PanelText, RunPanel } from '../RunPanel';
import { useRunLayout } from '../useRunLayout';

/** From here a second decimal would no longer fit in feet on a small phone. */
const COARSE_ERROR_MIN_M = 300;

function LiveLightbar({ height }) {
  const hasReading = useServiceState('guidance', (state) => Boolean(state.reading));
  const lightCount = useServiceState('guidance', (state) => countLights(state.reading));
  return <Lightbar height={height} isActive={hasReading} lightCount={lightCount} />;
}

function PassNumber({ size }) {
  const { t } = useTranslation('run');
  const passNumber = useServiceState('guidance', ({ reading }) => reading?.passNumber ?? null);
  const text = passNumber === null ? '–' : String(passNumber).replace('-', '−');
  return (
    <View>
      <PanelText color="muted">{t('guidance.pass')}</PanelText>
      <NumericText size={size} testID="pass-number" text={text} />
    </View>
  );
}

function CrossTrackError({ size }) {
  const { t } = useTranslation('run');
  const { formatQuantity } = useFormatters();
  const text = useServiceState('guidance', ({ reading }) =>
    reading
      ? formatSigned(reading.crossTrackErrorM, (errorM) =>
          formatQuantity(errorM, 'm', errorM < COARSE_ERROR_MIN_M ? 2 : 1),
        )
      : '–',
  );
  return (
    <View style={styles.crossTrack}>
      <PanelText color="muted">{t('guidance.fromLine')}</PanelText>
      <NumericText
        fontFamily={fonts.numericSemibold}
        size={size}
        testID="cross-track-error"
        text={text}
      />
    </View>
  );
}

/** The lightbar with the pass number and both errors, or the way to a line when none is active. */
export function GuidanceBar({ fieldId }) {
  const { t } = useTranslation('run');
  const navigation = useNavigation();
  const { steeringSize, isTablet } = useRunLayout();
  const hasLine = useServiceState('guidance', (state) => Boolean(state.activeLineId));

  if (!hasLine) {
    return (
      <RunPanel
        label={t('guidance.chooseLine')}
        style={styles.empty}
        onPress={() => openDestination(navigation, 'Guidance', fieldId ? { fieldId } : undefined)}
      >
        <Icon color="primaryText" name="road-variant" />
        <PanelText color="primaryText" style={styles.emptyText} variant="caption">
          {t('guidance.chooseLine')}
        </PanelText>
      </RunPanel>
    );
  }
  return (
    <RunPanel style={styles.bar} testID="guidance-bar">
      <LiveLightbar height={isTablet ? 12 : 9} />
      <View style={styles.values}>
        <View style={styles.side}>
          <PassNumber size={isTablet ? 28 : 20} />
        </View>
        <SteeringError size={steeringSize} />
        <View style={[styles.side, styles.rightSide]}>
          <CrossTrackError size={isTablet ? 17 : 13} />
        </View>
      </View>
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingTop: spacing.sm, paddingHorizontal: 10 },
  values: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  side: { flexGrow: 1, minWidth: 30 },
  rightSide: { minWidth: 68 },
  crossTrack: { alignItems: 'flex-end', gap: 3 },
  empty: {
    flexShrink: 1,
    alignSelf: 'flex-start',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  emptyText: { flexShrink: 1 },
});
