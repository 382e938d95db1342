import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { countLights, Lightbar } from '../../components/machineControls/Lightbar';
import { SteeringError } from '../../components/machineControls/SteeringError';
import { NumericText } from '../../components/NumericText';
import { useAction } from '../../components/useAction';
import { CENTIMETERS_PER_METER } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, spacing } from '../../theme/theme';
import { LineMenu } from './LineMenu';
import { NudgeControls } from './NudgeControls';
import { useLineTexts } from './useLineTexts';

function LiveReading() {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const passNumber = useServiceState('guidance', (state) => state.reading?.passNumber ?? null);
  const lightCount = useServiceState('guidance', (state) => countLights(state.reading));
  if (passNumber === null) {
    return (
      <AppText variant="caption" color="muted">
        {t('active.noPosition')}
      </AppText>
    );
  }
  return (
    <View style={styles.reading}>
      <Lightbar lightCount={lightCount} />
      <View style={styles.row}>
        <View style={styles.pass}>
          <AppText variant="caption" color="muted">
            {t('active.pass')}
          </AppText>
          <NumericText size={22} text={String(passNumber).replace('-', '−')} />
        </View>
        <SteeringError size={30} />
      </View>
    </View>
  );
}

function NudgeSummary({ nudgeM }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  const [resetNudge] = useAction(useServices().guidance.resetNudge);
  const nudgeCm = Math.round(nudgeM * CENTIMETERS_PER_METER);
  if (nudgeCm === 0) return null;
  const distance = formatQuantity(Math.abs(nudgeCm), 'cm', 0);
  return (
    <View style={[styles.row, styles.summary]}>
      <AppText variant="caption" color="muted" style={styles.summaryText}>
        {t(nudgeCm < 0 ? 'nudge.shiftedLeft' : 'nudge.shiftedRight', { distance })}
      </AppText>
      <IconButton
        icon="restore"
        color="primaryText"
        label={t('nudge.reset')}
        onPress={() => resetNudge()}
      />
    </View>
  );
}

/** The line in use, with the live steering error and the nudge buttons. */
export function ActiveLineCard({ line }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { describeLine } = useLineTexts();
  return (
    <Card isFlush role="group" aria-label={t('active.title')} style={styles.card}>
      <ListRow
        icon="check-bold"
        tone="success"
        title={line.name}
        subtitle={describeLine(line)}
        action={<LineMenu line={line} isActive />}
      />
      <View style={styles.body}>
        <LiveReading />
        <NudgeControls />
        <NudgeSummary nudgeM={line.nudgeM} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 2, borderColor: colors.sectionOn },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  reading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pass: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { marginBottom: -spacing.sm, marginRight: -spacing.sm },
  summaryText: { flex: 1 },
}));
