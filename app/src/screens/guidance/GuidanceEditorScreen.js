import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { MissingRecordScreen } from '../../components/farm/MissingRecordScreen';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import {
  BoundaryLayer,
  FieldMap,
  MachineLayer,
  PolylineLayer,
} from '../../components/map/FieldMap';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { Screen } from '../../components/Screen';
import { useAction } from '../../components/useAction';
import { toPoint } from '../../domain/guidance/guidanceLines';
import { selectCurrentFix } from '../../services/guidance/selectCurrentFix';
import { useField } from '../../stores/farmSelectors';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { usePositionFallback } from '../../stores/usePositionFallback';
import { mapColors } from '../../theme/mapColors';
import { FieldPassLayer } from './FieldPassLayer';
import { LINE_KINDS } from './lineKinds';
import { MarkingStep } from './MarkingStep';
import { ReferenceLineLayer } from './ReferenceLineLayer';
import { ReviewStep } from './ReviewStep';

const FOLLOW_SPAN_M = 200;

/** Returns the first of "AB line 1", "AB line 2", … that the field does not have. */
function proposeName(lines, fieldId, createName) {
  const names = new Set(lines.filter((line) => line.fieldId === fieldId).map(({ name }) => name));
  let number = 1;
  while (names.has(createName(number))) number++;
  return createName(number);
}

/** A map layer that joins the last marked point to the tractor. */
function PendingSegmentLayer({ point }) {
  const fix = useServiceState('positioning', selectCurrentFix);
  return fix && <PolylineLayer points={[point, toPoint(fix)]} color={mapColors.referenceLine} />;
}

function DraftMap({ field, draft, widthM, onPress }) {
  const { kind, points, isComplete } = draft;
  // A phone on the kitchen table has a position too, but the field is what its user needs to see.
  const hasTractor = useServiceState('positioning', (state) => state.source === 'gateway');
  return (
    <FieldMap
      fitBbox={field.bbox}
      followMachine={hasTractor}
      followSpanM={FOLLOW_SPAN_M}
      onPress={kind === 'curve' ? undefined : onPress}
    >
      <BoundaryLayer boundary={field.boundary} />
      {isComplete && <FieldPassLayer field={field} line={{ points, widthM }} />}
      {points.length > 0 && !isComplete && (
        <PendingSegmentLayer point={points[points.length - 1]} />
      )}
      <MachineLayer />
      <ReferenceLineLayer points={points} hasPointB={isComplete && kind !== 'heading'} />
    </FieldMap>
  );
}

function LineEditor({ field, kind }) {
  const { t } = useTranslation('guidance');
  const { guidance } = useServices();
  const leaveScreen = useLeaveScreen('Guidance');
  const isSavedRef = useRef(false);
  const draft = useServiceState('guidance', (state) => state.draft);
  const savedKind = kind === 'curve' ? 'curve' : 'straight';
  const [details, setDetails] = useState(() => ({
    name: proposeName(guidance.store.getState().lines, field.id, (number) =>
      t(`editor.defaultName.${savedKind}`, { number }),
    ),
    widthM: null,
  }));
  const [markPoint] = useAction(guidance.markDraftPoint);
  usePositionFallback();

  useEffect(() => {
    guidance.startDraft(kind);
    return guidance.discardDraft;
  }, [guidance, kind]);

  async function saveLine() {
    const line = await guidance.createLine({
      ...details,
      fieldId: field.id,
      kind: savedKind,
      points: draft.points,
    });
    await guidance.activateLine(line.id);
    isSavedRef.current = true;
    leaveScreen();
  }

  return (
    <Screen title={t(`kinds.${kind}.title`)} subtitle={field.name}>
      {draft && (
        <MapSplitLayout
          map={<DraftMap field={field} draft={draft} widthM={details.widthM} onPress={markPoint} />}
        >
          {draft.isComplete ? (
            <ReviewStep
              draft={draft}
              details={details}
              onChangeDetails={setDetails}
              onSave={saveLine}
            />
          ) : (
            <MarkingStep draft={draft} onMark={markPoint} />
          )}
        </MapSplitLayout>
      )}
      <DiscardGuard hasChanges={draft?.points.length > 0} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function GuidanceEditorScreen({ route }) {
  const { t } = useTranslation('guidance');
  const { fieldId, kind } = route.params ?? {};
  const field = useField(fieldId);
  if (!field)
    return <MissingRecordScreen destination="Guidance" message={t('editor.missingField')} />;
  return <LineEditor field={field} kind={LINE_KINDS.includes(kind) ? kind : 'straight'} />;
}
