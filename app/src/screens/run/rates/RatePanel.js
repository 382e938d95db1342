import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../../components/Icon';
import { NumericText } from '../../../components/NumericText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, fonts, radius, spacing } from '../../../theme/theme';
import { formatSigned } from '../formatSigned';
import { PanelText, RunPanel } from '../RunPanel';

const COMPACT_MAX_WIDTH = 150;
const COMPACT_PADDING = 5;
const LARGE_MIN_SIZE = { width: 230, height: 104 };
const THOUSANDS_MIN_RATE = 10000;
const CHARACTER_WIDTH_EM = 0.66;
const LINE_HEIGHT_EM = 1.2;
const MAX_VALUE_SIZE = 48;

/** Returns the texts of one product's reading. Seed rates are shown in thousands. */
function describeRate(rate, { formatValue, formatPercent, getUnitLabel }, t) {
  if (!rate) return null;
  const { name, unit, target, actual, deviation, isAlarm, source } = rate;
  const divisor = unit === 'seeds/ha' && (target ?? actual) >= THOUSANDS_MIN_RATE ? 1000 : 1;
  const formatRate = (value) => formatValue(value === null ? null : value / divisor, unit);
  return {
    name: name ?? t('rates.product'),
    unit: divisor === 1 ? getUnitLabel(unit) : `×${divisor}/${getUnitLabel('ha')}`,
    isAlarm,
    source: source ?? 'unknown',
    target: formatRate(target),
    actual: formatRate(actual),
    deviation: deviation === null ? '' : formatSigned(deviation, formatPercent),
  };
}

/** Fits the longer value, or `minCharacterCount`, so that the size rarely changes with the rate. */
function fitValueSize({ target, actual }, { width, height, minCharacterCount }) {
  const measureText = (text) => text.length - (/[.,]/.test(text) ? 0.6 : 0);
  const characterCount = Math.max(minCharacterCount, measureText(target), measureText(actual));
  const sizeForWidth = width / (characterCount * CHARACTER_WIDTH_EM);
  return Math.floor(Math.min(MAX_VALUE_SIZE, sizeForWidth, height / LINE_HEIGHT_EM));
}

const getTextColors = ({ isAlarm }) =>
  isAlarm ? { color: 'onFill', mutedColor: 'onFill' } : { color: 'text', mutedColor: 'muted' };

function Deviation({ rate, variant }) {
  const styles = useStyles();
  const { color } = getTextColors(rate);
  return (
    <View style={styles.deviation}>
      {rate.isAlarm && <Icon color={color} name="alert" size={variant === 'label' ? 18 : 13} />}
      <PanelText color={color} style={styles.bold} testID="rate-deviation" variant={variant}>
        {rate.deviation}
      </PanelText>
    </View>
  );
}

function RateValues({ rate, size }) {
  const styles = useStyles();
  const { color } = getTextColors(rate);
  return (
    <View style={styles.pair}>
      <NumericText color={color} size={size} testID="rate-target" text={rate.target} />
      <NumericText color={color} size={size} testID="rate-actual" text={rate.actual} />
    </View>
  );
}

function FullContent({ rate, width, height }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { color, mutedColor } = getTextColors(rate);
  const isLarge = width >= LARGE_MIN_SIZE.width && height >= LARGE_MIN_SIZE.height;
  const variant = isLarge ? 'label' : 'small';
  const size = fitValueSize(rate, {
    width: width / 2 - spacing.md,
    height: height - 44,
    minCharacterCount: 4,
  });
  const captionProps = { color: mutedColor, style: !isLarge && styles.caption };
  return (
    <View style={isLarge ? styles.large : styles.full}>
      <View style={styles.line}>
        <PanelText color={color} style={[styles.bold, styles.name]} variant={variant}>
          {rate.name}
        </PanelText>
        <PanelText {...captionProps} style={[captionProps.style, styles.unit]}>
          {rate.unit}
        </PanelText>
        <Deviation rate={rate} variant={variant} />
      </View>
      <RateValues rate={rate} size={size} />
      <View style={styles.pair}>
        <PanelText {...captionProps}>{t(`rates.target.${rate.source}`)}</PanelText>
        <PanelText {...captionProps}>{t('rates.actual')}</PanelText>
      </View>
    </View>
  );
}

/** Half a column wide, the unit and the deviation move to a line of their own. */
function CompactContent({ rate, width, height }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { color, mutedColor } = getTextColors(rate);
  const size = fitValueSize(rate, {
    width: width / 2 - COMPACT_PADDING,
    height: height - 48,
    minCharacterCount: 3,
  });
  const captionProps = { color: mutedColor, allowFontScaling: false, style: styles.smallCaption };
  return (
    <View style={styles.compact}>
      <PanelText allowFontScaling={false} color={color} style={styles.bold}>
        {rate.name}
      </PanelText>
      <RateValues rate={rate} size={size} />
      <View style={styles.pair}>
        <PanelText {...captionProps}>{t(`rates.targetShort.${rate.source}`)}</PanelText>
        <PanelText {...captionProps}>{t('rates.actual')}</PanelText>
      </View>
      <View style={styles.pair}>
        <PanelText {...captionProps}>{rate.unit}</PanelText>
        <Deviation rate={rate} variant="small" />
      </View>
    </View>
  );
}

/** Target, actual rate and deviation of one product; red once the deviation has lasted. */
export const RatePanel = memo(function RatePanel({ productId, width, height, onPress }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const formatters = useFormatters();
  const rate = useServiceState(
    'control',
    useShallow(({ rates }) =>
      describeRate(
        rates.find((item) => item.productId === productId),
        formatters,
        t,
      ),
    ),
  );
  if (!rate) return null;

  const isCompact = width < COMPACT_MAX_WIDTH;
  const Content = isCompact ? CompactContent : FullContent;
  const summary = t('rates.summary', rate);
  return (
    <RunPanel
      accessibilityHint={t('rates.changeHint')}
      label={rate.isAlarm ? `${summary} ${t('rates.alarm', rate)}` : summary}
      style={[
        styles.panel,
        { width, height },
        isCompact && styles.compactPanel,
        rate.isAlarm && styles.alarm,
      ]}
      testID={rate.isAlarm ? 'rate-panel-alarm' : 'rate-panel'}
      onPress={() => onPress(productId)}
    >
      <Content height={height} rate={rate} width={width} />
    </RunPanel>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { justifyContent: 'center', pointerEvents: 'box-only' },
  compactPanel: { borderRadius: radius.md },
  alarm: { backgroundColor: colors.alarm },
  full: { paddingHorizontal: spacing.md },
  large: { gap: 2, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: COMPACT_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pair: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bold: { fontFamily: fonts.semibold },
  name: { flexShrink: 1 },
  unit: { flexShrink: 0 },
  deviation: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 1 },
  caption: { fontSize: 11, lineHeight: 14 },
  smallCaption: { flexShrink: 1, fontSize: 10, lineHeight: 14, letterSpacing: -0.2 },
}));
