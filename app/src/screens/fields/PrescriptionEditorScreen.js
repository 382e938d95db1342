import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { MissingRecordScreen } from '../../components/farm/MissingRecordScreen';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { BoundaryLayer, PrescriptionLayer } from '../../components/map/FieldMap';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { Screen } from '../../components/Screen';
import { findZonesError, listZones } from '../../domain/fields/drawnZones';
import { computeAreaHa } from '../../domain/geometry/geodesicArea';
import { RATE_UNITS } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useField } from '../../stores/farmSelectors';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { DrawingMap } from './drawing/DrawingMap';
import { DrawingPanel } from './drawing/DrawingPanel';
import { AddRingButton, RingChooser } from './drawing/RingChooser';
import { useRingDraft } from './drawing/useRingDraft';

const MAX_NAME_LENGTH = 60;

const isValidRate = (rate) => rate !== null && rate >= 0;

function PrescriptionEditor({ field }) {
  const { t } = useTranslation('fields');
  const { prescriptions } = useServices();
  const { getUnitLabel, parseInput } = useFormatters();
  const leaveScreen = useLeaveScreen('Fields');
  const [draft, edits] = useRingDraft(() => [{ rateText: '', vertices: [] }]);
  const [unit, setUnit] = useState('kg/ha');
  const [isNaming, setIsNaming] = useState(false);
  const isSavedRef = useRef(false);

  const zones = useMemo(
    () => listZones(draft.rings, (text) => parseInput(text, unit)),
    [draft.rings, parseInput, unit],
  );
  const rateMap = useMemo(() => {
    const ratedZones = zones.filter(({ rate }) => isValidRate(rate));
    return ratedZones.length > 0 ? { zones: ratedZones } : null;
  }, [zones]);
  const error = findZonesError(zones);
  const { rateText } = draft.rings[draft.activeIndex];
  const hasRateError = rateText !== '' && !isValidRate(parseInput(rateText, unit));
  const isComplete = rateMap?.zones.length === draft.rings.length;
  const defaultName = t('prescription.defaultName', { name: field.name });

  async function savePrescription(name) {
    await prescriptions.createPrescription({
      fieldId: field.id,
      name: name.trim() || defaultName,
      productUnit: unit,
      source: 'manual',
      rateMap,
    });
    isSavedRef.current = true;
    leaveScreen();
  }

  const map = (
    <DrawingMap draft={draft} edits={edits} isInvalid={Boolean(error)} fitBbox={field.bbox}>
      <PrescriptionLayer rateMap={rateMap} />
      <BoundaryLayer boundary={field.boundary} />
    </DrawingMap>
  );
  return (
    <Screen title={t('prescription.title')} subtitle={field.name}>
      <MapSplitLayout map={map}>
        <DrawingPanel
          areaHa={zones.reduce((sum, { polygon }) => sum + computeAreaHa(polygon), 0)}
          error={error}
          hint={t(isComplete ? 'prescription.hintComplete' : 'prescription.hint')}
          canSave={isComplete && !error}
          onSave={() => setIsNaming(true)}
        >
          <RingChooser
            labels={draft.rings.map((_, index) => t('prescription.zone', { number: index + 1 }))}
            activeIndex={draft.activeIndex}
            canRemove={draft.rings.length > 1}
            edits={edits}
          >
            <AddRingButton
              label={t('prescription.addZone')}
              disabled={!isComplete}
              onPress={() => edits.addRing({ rateText: '' })}
            />
          </RingChooser>
          <View style={styles.row}>
            <TextField
              label={t('prescription.rate')}
              inputMode="decimal"
              value={rateText}
              onChangeText={(text) => edits.setRingProperties({ rateText: text })}
              error={hasRateError && t('prescription.rateError')}
              style={styles.cell}
            />
            <SelectField
              label={t('prescription.unit')}
              options={RATE_UNITS.map((value) => ({ value, label: getUnitLabel(value) }))}
              value={unit}
              onChange={setUnit}
              style={styles.cell}
            />
          </View>
        </DrawingPanel>
      </MapSplitLayout>
      {isNaming && (
        <TextPromptDialog
          title={t('prescription.nameTitle')}
          label={t('prescription.name')}
          initialText={defaultName}
          maxLength={MAX_NAME_LENGTH}
          confirmLabel={t('prescription.save')}
          onSubmit={savePrescription}
          onDismiss={() => setIsNaming(false)}
        />
      )}
      <DiscardGuard hasChanges={draft.undoSteps.length > 0} isSavedRef={isSavedRef} />
    </Screen>
  );
}

/** Creates a prescription from zones that the user draws. */
export function PrescriptionEditorScreen({ route }) {
  const { t } = useTranslation('fields');
  const field = useField(route.params?.fieldId);
  if (!field) return <MissingRecordScreen destination="Fields" message={t('detail.missing')} />;
  return <PrescriptionEditor field={field} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
