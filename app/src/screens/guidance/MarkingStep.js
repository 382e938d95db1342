import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';
import { InlineNotice } from '../../components/InlineNotice';
import { NumericText } from '../../components/NumericText';
import { PermissionNotice } from '../../components/PermissionNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { computeDistanceM } from '../../domain/geometry/localProjection';
import {
  hasMinDistanceFromA,
  MIN_AB_DISTANCE_M,
  toPosition,
} from '../../domain/guidance/guidanceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { selectCurrentFix } from '../../services/guidance/selectCurrentFix';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { DraftPanel } from './DraftPanel';
import { useLineTexts } from './useLineTexts';

const IMPRECISE_FIXES = ['gps', 'dgps'];

function PositionNotice({ kind }) {
  const { t } = useTranslation('guidance');
  const fixType = useServiceState('positioning', (state) => selectCurrentFix(state)?.fix);
  const isLocationDenied = useServiceState('positioning', (state) => state.isLocationDenied);
  if (IMPRECISE_FIXES.includes(fixType))
    return <InlineNotice tone="warning" message={t('editor.impreciseFix')} />;
  if (fixType) return null;
  if (isLocationDenied) return <PermissionNotice permission="location" />;
  return (
    <InlineNotice
      tone="warning"
      icon="crosshairs-question"
      message={t(kind === 'curve' ? 'editor.noPositionForCurve' : 'editor.noPosition')}
    />
  );
}

function DistanceReadout({ draft, distanceM, isTooShort }) {
  const { t } = useTranslation('guidance');
  const { formatQuantity } = useFormatters();
  const { formatLength } = useLineTexts();
  const isCurve = draft.kind === 'curve';
  const minimum = t('editor.minimum', { distance: formatQuantity(MIN_AB_DISTANCE_M, 'm', 0) });
  return (
    <>
      <View style={styles.readout}>
        <AppText variant="caption" color="muted" style={styles.fill}>
          {t(isCurve ? 'editor.recorded' : 'editor.fromA')}
        </AppText>
        <NumericText
          size={30}
          text={isCurve ? formatLength(draft.points) : formatQuantity(distanceM, 'm', 0)}
        />
      </View>
      {isTooShort && (
        <>
          <ProgressBar progress={distanceM / MIN_AB_DISTANCE_M} label={minimum} />
          <AppText variant="small" color="muted">
            {minimum}
          </AppText>
        </>
      )}
    </>
  );
}

/** Tells the driver where to go, and marks A or B at the tractor. */
export function MarkingStep({ draft, onMark }) {
  const { t } = useTranslation('guidance');
  const { kind, points } = draft;
  const step = points.length === 0 ? 'a' : 'b';
  const isRecording = kind === 'curve' && step === 'b';
  const hasPosition = useServiceState('positioning', (state) => selectCurrentFix(state) !== null);
  // Whole metres, so that the panel does not render for every fix.
  const distanceM = useServiceState('positioning', (state) => {
    const fix = selectCurrentFix(state);
    return fix && step === 'b' ? Math.floor(computeDistanceM(toPosition(points[0]), fix)) : null;
  });

  // A lap of the headland ends where it began.
  const hasLeftA = points.some((point) => hasMinDistanceFromA(points[0], point));
  const isTooShort = step === 'b' && distanceM < MIN_AB_DISTANCE_M && !hasLeftA;

  const buttonProps = {
    label: t(`editor.${step}.mark`),
    icon: 'map-marker-plus',
    disabled: !hasPosition || isTooShort,
    onPress: () => onMark(),
  };

  return (
    <DraftPanel canUndo={step === 'b'} buttonProps={buttonProps}>
      <PositionNotice kind={kind} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconChip
            icon={isRecording ? 'record-circle-outline' : `alpha-${step}-circle`}
            tone={isRecording ? 'danger' : 'info'}
            size={40}
          />
          <AppText variant="title" role="heading" style={styles.fill}>
            {t(isRecording ? 'editor.recording' : `editor.${step}.title`)}
          </AppText>
        </View>
        {distanceM === null ? (
          <AppText variant="caption" color="muted">
            {t(kind === 'curve' ? 'editor.curveHint' : `editor.${step}.hint`)}
          </AppText>
        ) : (
          <DistanceReadout draft={draft} distanceM={distanceM} isTooShort={isTooShort} />
        )}
      </Card>
    </DraftPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
