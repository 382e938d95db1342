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
const ROOMY_MIN_SIZE = { width: 230, height: 104 };
const THOUSANDS_MIN_RATE = 10000;
const CHARACTER_WIDTH_EM = 0.66;
const MAX_VALUE_SIZE = 48;

/** Returns the texts of one product's reading. Seed rates are shown in thousands. */
function describeRate(rate, { formatValue, formatPercent }) {
  if (!rate) return null;
  const { name, unit, target, actual, deviation, isAlarm, source } = rate;
  const isInThousands = (target ?? actual) >= THOUSANDS_MIN_RATE;
  const formatRate = (value) =>
    formatValue(value !== null && isInThousands ? value / 1000 : value, unit);
  return {
    name,
    unit,
    isAlarm,
    isInThousands,
    source,
    target: formatRate(target),
    actual: formatRate(actual),
    deviation: deviation === null ? '' : formatSigned(deviation, formatPercent),
  };
}

function computeValueSize({ width, height, isCompact, target, actual }) {
  // Sized for four characters unless one is longer, so that the size does not change with the value.
  const characterCount = Math.max(isCompact ? 3.4 : 4, target.length - 0.6, actual.length - 0.6);
  const columnWidth = (width - (isCompact ? 14 : 24)) / 2;
  const sizeForWidth = columnWidth / (characterCount * CHARACTER_WIDTH_EM);
  return Math.floor(Math.min(MAX_VALUE_SIZE, sizeForWidth, (height - 44) / 1.2));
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
      ),
    ),
  );
  if (!rate) return null;

  const { target, actual, deviation, isAlarm, source } = rate;
  const name = rate.name ?? t('rates.product');
  const unitLabel = formatters.getUnitLabel(rate.unit);
  const unit = rate.isInThousands ? t('rates.thousands', { unit: unitLabel }) : unitLabel;
  const isCompact = width < COMPACT_MAX_WIDTH;
  const isRoomy = width >= ROOMY_MIN_SIZE.width && height >= ROOMY_MIN_SIZE.height;
  const size = computeValueSize({ width, height, isCompact, target, actual });
  const color = isAlarm ? 'onFill' : 'text';
  const captionProps = { color: isAlarm ? 'onFill' : 'muted', style: !isRoomy && styles.caption };
  const titleProps = { color, variant: isRoomy ? 'label' : 'small' };
  const unitText = (
    <PanelText {...captionProps} style={[captionProps.style, styles.unit]}>
      {unit}
    </PanelText>
  );
  const deviationText = (
    <View style={styles.deviation}>
      {isAlarm && <Icon color={color} name="alert" size={isCompact ? 12 : 16} />}
      <PanelText {...titleProps} style={styles.bold} testID="rate-deviation">
        {deviation}
      </PanelText>
    </View>
  );
  const summary = t('rates.summary', { name, target, actual, unit });

  return (
    <RunPanel
      label={isAlarm ? `${summary} ${t('rates.alarm', { deviation })}` : summary}
      accessibilityHint={t('rates.changeHint')}
      style={[
        styles.panel,
        { width, height },
        isCompact && styles.compact,
        isRoomy && styles.roomy,
        isAlarm && styles.alarm,
      ]}
      testID={isAlarm ? 'rate-panel-alarm' : 'rate-panel'}
      onPress={() => onPress(productId)}
    >
      <View style={styles.line}>
        <PanelText {...titleProps} style={[styles.bold, styles.name]}>
          {name}
        </PanelText>
        {!isCompact && unitText}
        {!isCompact && deviationText}
      </View>
      <View style={styles.values}>
        <View style={styles.targetColumn}>
          <NumericText color={color} size={size} testID="rate-target" text={target} />
          <PanelText {...captionProps}>
            {t(`rates.${isCompact ? 'targetShort' : 'target'}.${source ?? 'unknown'}`)}
          </PanelText>
        </View>
        <View style={styles.actualColumn}>
          <NumericText color={color} size={size} testID="rate-actual" text={actual} />
          <PanelText {...captionProps}>{t('rates.actual')}</PanelText>
        </View>
      </View>
      {isCompact && (
        <View style={styles.line}>
          {unitText}
          {deviationText}
        </View>
      )}
    </RunPanel>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { justifyContent: 'center', paddingHorizontal: spacing.md },
  compact: { paddingHorizontal: 6, borderRadius: radius.md },
  roomy: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  alarm: { backgroundColor: colors.alarm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bold: { fontFamily: fonts.semibold },
  name: { flexShrink: 1 },
  unit: { flexShrink: 0, maxWidth: 80 },
  deviation: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 2 },
  values: { flexDirection: 'row', justifyContent: 'space-between' },
  targetColumn: { flexShrink: 1 },
  actualColumn: { alignItems: 'flex-end' },
  caption: { fontSize: 11, lineHeight: 14 },
}));
