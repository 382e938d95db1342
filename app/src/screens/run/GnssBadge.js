import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../components/Icon';
import { NumericText } from '../../components/NumericText';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { PanelText, RunPanel } from './RunPanel';
import { useRunLayout } from './useRunLayout';

const QUALITY_STYLES = {
  rtkFixed: { icon: 'satellite-variant', color: 'success' },
  rtkFloat: { icon: 'satellite-variant', color: 'primaryText' },
  dgps: { icon: 'alert', color: 'warning' },
  gps: { icon: 'alert', color: 'warning' },
  phone: { icon: 'cellphone-marker', color: 'warning' },
  none: { icon: 'crosshairs-off', color: 'danger' },
};

function selectQuality({ fix, source, isStale }) {
  if (!fix || isStale) return 'none';
  return source === 'phone' ? 'phone' : fix.fix;
}

function Speed({ size }) {
  const { t } = useTranslation('run');
  const { formatValue, getUnitLabel } = useFormatters();
  const [speedText, isReversing] = useServiceState(
    'positioning',
    useShallow((state) => {
      const fix = selectQuality(state) === 'none' ? null : state.fix;
      return [formatValue(fix?.speedKmh ?? null, 'km/h', 1), fix?.dir === 'rev'];
    }),
  );
  return (
    <View style={styles.speed} testID="speed">
      <NumericText color={isReversing ? 'warning' : 'text'} size={size} text={speedText} />
      <View>
        {isReversing && (
          <PanelText aria-label={t('gnss.reversing')} color="warning">
            {t('gnss.reverseShort')}
          </PanelText>
        )}
        <PanelText color="muted" style={{ marginBottom: size * 0.14 }}>
          {getUnitLabel('km/h')}
        </PanelText>
      </View>
    </View>
  );
}

/** The fix type, the age of its correction and the speed. */
export function GnssBadge() {
  const { t } = useTranslation('run');
  const { badgeWidth, valueSize, isTablet } = useRunLayout();
  const quality = useServiceState('positioning', selectQuality);
  const ageS = useServiceState('positioning', ({ fix }) =>
    Number.isFinite(fix?.correctionAgeS) ? Math.round(fix.correctionAgeS) : null,
  );
  const { icon, color } = QUALITY_STYLES[quality];
  const hasCorrection = quality !== 'none' && quality !== 'phone';
  const ageText = ageS === null ? '–' : t('gnss.seconds', { seconds: ageS });
  return (
    <RunPanel
      style={[styles.badge, { width: badgeWidth }, isTablet && styles.large]}
      testID="gnss-badge"
    >
      <View style={styles.fix}>
        <Icon color={color} name={icon} size={isTablet ? 20 : 16} />
        <PanelText color={color} style={styles.quality} variant={isTablet ? 'label' : 'caption'}>
          {t(`gnss.${quality}`)}
        </PanelText>
        {hasCorrection && (
          <PanelText aria-label={t('gnss.correctionAge', { age: ageText })} color="muted">
            {ageText}
          </PanelText>
        )}
      </View>
      <Speed size={valueSize} />
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', gap: 2, paddingHorizontal: spacing.sm + 1 },
  large: { paddingHorizontal: spacing.md },
  fix: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  quality: { flex: 1 },
  speed: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
});
