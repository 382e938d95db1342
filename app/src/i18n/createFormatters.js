import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseDecimal } from '../domain/units/parseDecimal';
import {
  BYTES_PER_MEGABYTE,
  convertFromDisplay,
  convertToDisplay,
  getDisplayUnit,
} from '../domain/units/units';

const ABSENT_VALUE = '–';
const MAX_INPUT_DIGITS = 3;
const GROUPED_THOUSANDS_PATTERN = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

function selectDateLocale(language, unitSystem) {
  if (language === 'en') return unitSystem === 'imperial' ? enUS : enGB;
  return { de, fr }[language];
}

/** Chooses decimals for about three significant digits. */
function chooseDigitCount(value) {
  if (Math.abs(value) >= 100) return 0;
  return Math.abs(value) >= 10 ? 1 : 2;
}

/** Creates the formatters for one language and unit system. Every input value is metric. */
export function createFormatters({ language, unitSystem, t }) {
  const numberFormats = new Map();
  const dateOptions = { locale: selectDateLocale(language, unitSystem) };

  function formatWithOptions(value, minimumFractionDigits, maximumFractionDigits, useGrouping) {
    const key = `${minimumFractionDigits}/${maximumFractionDigits}/${useGrouping}`;
    if (!numberFormats.has(key)) {
      const options = { minimumFractionDigits, maximumFractionDigits, useGrouping };
      numberFormats.set(key, new Intl.NumberFormat(language, options));
    }
    // Adding zero turns a rounded -0 into 0.
    return numberFormats.get(key).format(Number(value.toFixed(maximumFractionDigits)) + 0);
  }

  /** Without `digitCount`, gives about three significant digits and no trailing zeros. */
  function formatNumber(value, digitCount) {
    if (!Number.isFinite(value)) return ABSENT_VALUE;
    return formatWithOptions(value, digitCount ?? 0, digitCount ?? chooseDigitCount(value), true);
  }

  const getUnitLabel = (metricUnit) => {
    const unit = getDisplayUnit(metricUnit, unitSystem);
    return unit.replace('seeds', () => t('common:units.seeds'));
  };

  const formatValue = (value, metricUnit, digitCount) =>
    formatNumber(
      value === null ? null : convertToDisplay(value, metricUnit, unitSystem),
      digitCount,
    );

  const formatQuantity = (value, metricUnit, digitCount) =>
    `${formatValue(value, metricUnit, digitCount)} ${getUnitLabel(metricUnit)}`;

  const createDateFormatter = (pattern) => (date) =>
    date ? format(new Date(date), pattern, dateOptions) : ABSENT_VALUE;

  const decimalSeparator = formatNumber(0.5, 1)[1];

  return {
    unitSystem,
    decimalSeparator,
    formatNumber,
    getUnitLabel,
    formatValue,
    formatQuantity,
    formatRange: (minimum, maximum, metricUnit) =>
      (minimum === maximum ? '' : `${formatValue(minimum, metricUnit)}–`) +
      formatQuantity(maximum, metricUnit),
    formatArea: (areaHa) => formatQuantity(areaHa, 'ha', areaHa < 1 && areaHa > 0 ? 2 : 1),
    formatPercent: (fraction) =>
      t('common:units.percent', { value: formatNumber(fraction * 100, 0) }),
    formatBytes: (byteCount) =>
      t('common:units.megabytes', { value: formatNumber(byteCount / BYTES_PER_MEGABYTE) }),
    formatDate: createDateFormatter('PP'),
    formatTime: createDateFormatter('p'),
    formatDateTime: createDateFormatter('PPp'),

    formatDuration(durationMs) {
      const totalMinutes = Math.round(durationMs / millisecondsInMinute);
      const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      return t(values.hours > 0 ? 'common:units.hoursMinutes' : 'common:units.minutes', values);
    },

    /** Returns the text that an input field starts with; null gives an empty field. */
    formatInput: (value, metricUnit) =>
      value === null
        ? ''
        : formatWithOptions(
            convertToDisplay(value, metricUnit, unitSystem),
            0,
            MAX_INPUT_DIGITS,
            false,
          ),

    /**
     * Returns the metric value of typed text, or null when the text is not a number. Either decimal
     * separator is accepted, unless it could group thousands: in English, "80,000" is not 80.
     */
    parseInput(text, metricUnit) {
      if (GROUPED_THOUSANDS_PATTERN.test(text) && !text.includes(decimalSeparator)) return null;
      const value = parseDecimal(text);
      return value === null ? null : convertFromDisplay(value, metricUnit, unitSystem);
    },
  };
}
