import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/AppButton';
import { TextField } from '../../../components/forms/TextField';
import { InlineNotice } from '../../../components/InlineNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServiceState } from '../../../stores/servicesContext';
import { useBoundaryRecording } from './useBoundaryRecording';

const DEFAULT_OFFSET_M = 1.5;
const MAX_OFFSET_M = 50;
const SIDE_SIGNS = { left: -1, right: 1 };

function selectPositionProblem({ fix, isStale }) {
  if (!fix || isStale || fix.fix === 'none') return 'noPosition';
  return fix.fix === 'gps' ? 'lowAccuracy' : null;
}

/** Records the active ring by driving, with the boundary to the left or right of the antenna. */
export function RecordingControls({ edits, hasPoints, isRecording, onChangeRecording }) {
  const { t } = useTranslation('fields');
  const { formatInput, parseInput, formatQuantity, getUnitLabel } = useFormatters();
  const problem = useServiceState('positioning', selectPositionProblem);
  const [side, setSide] = useState('right');
  const [offsetText, setOffsetText] = useState(() => formatInput(DEFAULT_OFFSET_M, 'm'));
  const distanceM = parseInput(offsetText, 'm');
  const isValid = distanceM !== null && distanceM >= 0 && distanceM <= MAX_OFFSET_M;
  useBoundaryRecording({ isRecording, offsetM: SIDE_SIGNS[side] * distanceM, edits });

  const problemNotice = problem && (
    <InlineNotice tone="warning" message={t(`recording.${problem}`)} />
  );
  if (isRecording) {
    return (
      <>
        <AppButton
          isLarge
          variant="danger"
          icon="pause"
          label={t('recording.pause')}
          onPress={() => onChangeRecording(false)}
        />
        {problemNotice ?? (
          <InlineNotice
            icon="record-rec"
            message={t(`recording.hint.${side}`, { distance: formatQuantity(distanceM, 'm') })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <AppButton
        isLarge
        variant="success"
        icon="record-circle-outline"
        label={t(hasPoints ? 'recording.continue' : 'recording.start')}
        disabled={!isValid || problem === 'noPosition'}
        onPress={() => onChangeRecording(true)}
      />
      {problemNotice}
      <SegmentedControl
        label={t('recording.side')}
        options={Object.keys(SIDE_SIGNS).map((value) => ({
          value,
          label: t(`recording.sides.${value}`),
        }))}
        value={side}
        onChange={setSide}
      />
      <TextField
        label={t('recording.offset')}
        inputMode="decimal"
        unit={getUnitLabel('m')}
        value={offsetText}
        onChangeText={setOffsetText}
        error={
          !isValid && t('recording.offsetError', { maximum: formatQuantity(MAX_OFFSET_M, 'm') })
        }
      />
    </>
  );
}
