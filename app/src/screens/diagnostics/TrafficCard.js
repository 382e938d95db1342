import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NumericText } from '../../components/NumericText';
import { StatGrid } from '../../components/StatGrid';
import { StatusPill } from '../../components/StatusPill';
import { useFormatters } from '../../i18n/useFormatters';
import {
  HISTORY_LENGTH,
  MAX_FRAMES_PER_SECOND,
} from '../../services/diagnostics/createDiagnosticsService';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, spacing } from '../../theme/theme';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;
const MIN_CHART_RANGE = 100;
const HIGH_LOAD_SHARE = 0.8;

function FrameRateChart() {
  const { t } = useTranslation('diagnostics');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const history = useServiceState('diagnostics', (state) => state.frameRateHistory);
  const peak = Math.max(0, ...history);
  const samples = [...new Array(HISTORY_LENGTH - history.length).fill(null), ...history];
  return (
    <View accessible style={styles.chart}>
      <View style={styles.bars}>
        {samples.map((rate, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              rate === null && styles.emptyBar,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (CHART_HEIGHT * rate) / Math.max(peak, MIN_CHART_RANGE),
                ),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="small" color="muted">
          {t('traffic.lastMinute')}
        </AppText>
        <AppText variant="small" color="muted">
          {t('traffic.peak', { rate: formatNumber(peak, 0) })}
        </AppText>
      </View>
    </View>
  );
}

/** The frame rate now and over the last minute, with the link's counters. */
export function TrafficCard() {
  const { t } = useTranslation('diagnostics');
  const { formatNumber, formatPercent } = useFormatters();
  const styles = useStyles();
  const { canFramesPerSecond, gnssFramesPerSecond, droppedFrameCount, linkLossCount } =
    useServiceState('diagnostics', (state) => state);
  const load = Math.min(1, canFramesPerSecond / MAX_FRAMES_PER_SECOND);
  return (
    <Card>
      <View style={styles.row}>
        <View>
          <NumericText text={formatNumber(canFramesPerSecond, 0)} size={30} />
          <AppText variant="caption" color="muted">
            {t('traffic.framesPerSecond')}
          </AppText>
        </View>
        <StatusPill
          icon="gauge"
          tone={load > HIGH_LOAD_SHARE ? 'warning' : 'info'}
          label={t('traffic.load', { percent: formatPercent(load) })}
        />
      </View>
      <FrameRateChart />
      <StatGrid
        minColumnWidth={80}
        stats={[
          { label: t('traffic.gnss'), value: `${formatNumber(gnssFramesPerSecond, 0)} Hz` },
          { label: t('traffic.dropped'), value: formatNumber(droppedFrameCount, 0) },
          { label: t('traffic.linkLosses'), value: formatNumber(linkLossCount, 0) },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { flex: 1, borderRadius: 1, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.border },
}));
