import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CENTIMETERS_PER_METER } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NumericText } from '../NumericText';

const MAX_CENTIMETERS = 999;
const TWO_DIGITS_EM = 1.34;
const ARROW_ICONS = { left: 'arrow-left-bold', right: 'arrow-right-bold' };

/** Returns the error's value and unit as texts. */
function formatError(errorCm, { formatValue, getUnitLabel }) {
  return errorCm > MAX_CENTIMETERS
    ? [formatValue(errorCm / CENTIMETERS_PER_METER, 'm', 0), getUnitLabel('m')]
    : [formatValue(errorCm, 'cm', 0), getUnitLabel('cm')];
}

/** The distance to the nearest pass, with an arrow for the way to steer. */
export function SteeringError({ size }) {
  const { t } = useTranslation('run');
  const formatters = useFormatters();
  const errorCm = useServiceState('guidance', ({ reading }) =>
    reading ? Math.round(Math.abs(reading.passErrorM) * CENTIMETERS_PER_METER) : null,
  );
  const [value, unit] = formatError(errorCm, formatters);
  const direction = useServiceState('guidance', ({ reading }) =>
    reading ? (reading.steerDirection ?? 'straight') : 'unknown',
  );

  const arrowSize = Math.round(size * 0.8);
  return (
    <View
      accessible
      aria-label={t(`guidance.steer.${direction}`, { distance: `${value} ${unit}` })}
      role="img"
      style={styles.row}
    >
      <View style={{ width: arrowSize }}>
        {direction !== 'unknown' && (
          <Icon
            color={direction === 'straight' ? 'success' : 'text'}
            name={ARROW_ICONS[direction] ?? 'arrow-up-bold'}
            size={arrowSize}
          />
        )}
      </View>
      <NumericText
        size={size}
        style={[styles.value, { minWidth: size * TWO_DIGITS_EM }]}
        text={value}
      />
      <AppText
        allowFontScaling={false}
        color="muted"
        style={{ marginTop: size * 0.4 }}
        variant="small"
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  value: { justifyContent: 'flex-end' },
});
