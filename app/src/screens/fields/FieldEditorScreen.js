import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import { BoundaryLayer, MachineLayer } from '../../components/map/FieldMap';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../components/useAction';
import { listBoundaryRings, MIN_VERTEX_COUNT } from '../../domain/fields/boundaryRings';
import { MERGEABLE_ERROR_CODES, mergeRings } from '../../domain/fields/mergeRings';
import { useField } from '../../stores/farmSelectors';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { usePositionFallback } from '../../stores/usePositionFallback';
import { DrawingMap } from './drawing/DrawingMap';
import { DrawingPanel } from './drawing/DrawingPanel';
import { RecordingControls } from './drawing/RecordingControls';
import { AddRingButton, RingChooser } from './drawing/RingChooser';
import { useBoundaryCheck } from './drawing/useBoundaryCheck';
import { useEditorCamera } from './drawing/useEditorCamera';
import { useRingDraft } from './drawing/useRingDraft';

function labelRings(rings, t) {
  return rings.map((ring, index) => {
    const number = rings.slice(0, index + 1).filter(({ isHole }) => isHole === ring.isHole).length;
    if (ring.isHole) return t('editor.hole', { number });
    return number === 1 ? t('editor.outline') : t('editor.part', { number });
  });
}

/** Creates a boundary by drawing or driving (`method`), or edits that of the field `fieldId`. */
export function FieldEditorScreen({ route }) {
  const { t } = useTranslation('fields');
  const { fields } = useServices();
  const leaveScreen = useLeaveScreen('Fields');
  const { fieldId, method = 'draw' } = route.params ?? {};
  const isDriving = method === 'drive';
  const field = useField(fieldId);
  const [otherFields] = useState(() =>
    fields.store.getState().fields.filter(({ id }) => id !== fieldId),
  );
  const isLocationDenied = useServiceState('positioning', (state) => state.isLocationDenied);
  const [draft, edits] = useRingDraft(() =>
    field ? listBoundaryRings(field.boundary) : [{ isHole: false, vertices: [] }],
  );
  const [isRecording, setIsRecording] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const isSavedRef = useRef(false);
  const camera = useEditorCamera({ field, otherFields, isDriving });
  usePositionFallback(!field);

  const { boundary, error, areaHa } = useBoundaryCheck(draft, isRecording);
  const { vertices } = draft.rings[draft.activeIndex];
  const hasIncompleteRing = draft.rings.some(
    (ring) => ring.vertices.length > 0 && ring.vertices.length < MIN_VERTEX_COUNT,
  );
  const hintKey = vertices.length < MIN_VERTEX_COUNT ? 'editor.hintStart' : 'editor.hintAdjust';

  async function saveField(name) {
    await (field
      ? fields.updateField(field.id, { boundary })
      : fields.createField({ name, boundary }));
    isSavedRef.current = true;
    leaveScreen();
  }
  const [saveBoundary, isSaving] = useAction(saveField);
  const [mergeDraftRings] = useAction(() => edits.replaceRings(mergeRings(boundary)));

  const mergeButton = MERGEABLE_ERROR_CODES.includes(error?.code) && (
    <AppButton
      variant="outline"
      label={t(error.code.replace('fields', 'editor.merge'))}
      onPress={mergeDraftRings}
    />
  );
  const map = (
    <DrawingMap
      draft={draft}
      edits={edits}
      isInvalid={Boolean(error)}
      isRecording={isRecording}
      canAddByTap={!isDriving}
      {...camera}
    >
      <BoundaryLayer fields={otherFields} isMuted />
      <MachineLayer />
    </DrawingMap>
  );
  return (
    <Screen
      title={field?.name ?? t('list.newField')}
      subtitle={t(field ? 'actions.editBoundary' : `create.${method}`)}
    >
      <MapSplitLayout map={map}>
        <DrawingPanel
          areaHa={areaHa}
          error={error}
          errorAction={mergeButton}
          hint={!isDriving && t(hintKey)}
          canSave={Boolean(boundary) && !error && !isRecording && !hasIncompleteRing}
          isSaving={isSaving}
          onSave={() => (field ? saveBoundary() : setIsNaming(true))}
        >
          {isLocationDenied && !field && <PermissionNotice permission="location" />}
          {isDriving && (
            <RecordingControls
              edits={edits}
              hasPoints={vertices.length > 0}
              isRecording={isRecording}
              onChangeRecording={setIsRecording}
            />
          )}
          {!isRecording && (
            <RingChooser
              labels={labelRings(draft.rings, t)}
              activeIndex={draft.activeIndex}
              canRemove={draft.rings.length > 1}
              edits={edits}
            >
              <AddRingButton
                label={t('editor.addHole')}
                disabled={!boundary}
                onPress={() => edits.addRing({ isHole: true })}
              />
              <AddRingButton
                label={t('editor.addPart')}
                disabled={!boundary}
                onPress={() => edits.addRing({ isHole: false })}
              />
            </RingChooser>
          )}
        </DrawingPanel>
      </MapSplitLayout>
      {isNaming && (
        <TextPromptDialog
          title={t('editor.nameTitle')}
          icon="vector-polygon"
          label={t('editor.name')}
          initialText={isDriving ? t('editor.defaultName', { number: otherFields.length + 1 }) : ''}
          confirmLabel={t('editor.saveField')}
          onSubmit={saveField}
          onDismiss={() => setIsNaming(false)}
        />
      )}
      <DiscardGuard hasChanges={draft.undoSteps.length > 0} isSavedRef={isSavedRef} />
    </Screen>
  );
}
