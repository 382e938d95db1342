import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { EmptyState } from '../../components/EmptyState';
import {
  BoundaryLayer,
  FieldMap,
  MachineLayer,
  PolylineLayer,
} from '../../components/map/FieldMap';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../i18n/useFormatters';
import { useFieldLines } from '../../stores/farmSelectors';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { mapColors } from '../../theme/mapColors';
import { shadows, spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { FieldButton } from './FieldButton';
import { FieldPassLayer } from './FieldPassLayer';
import { KIND_ICONS, LINE_KINDS } from './lineKinds';
import { LinePanel } from './LinePanel';
import { ReferenceLineLayer } from './ReferenceLineLayer';

const PORTRAIT_MAP_SHARE = 0.42;
const MAP_INSETS = { top: 56, bottom: spacing.lg };

/** Prefers the field of the open task, then the one around the tractor, then the active line's. */
function findDefaultFieldId({ tasks, positioning, fields, guidance }) {
  const { tasks: taskList, openTaskId } = tasks.store.getState();
  const { lines, activeLineId } = guidance.store.getState();
  const pose = positioning.getPose();
  return (
    taskList.find(({ id }) => id === openTaskId)?.fieldId ??
    (pose && fields.findFieldAt(pose)?.id) ??
    lines.find(({ id }) => id === activeLineId)?.fieldId
  );
}

function NoFieldsState({ navigation }) {
  const { t } = useTranslation('guidance');
  return (
    <EmptyState icon="road-variant" title={t('noFields.title')} message={t('noFields.message')}>
      <AppButton
        icon="plus"
        label={t('noFields.create')}
        onPress={() => navigation.navigate('FieldEditor')}
      />
      <AppButton
        variant="outline"
        icon="file-import-outline"
        label={t('noFields.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

function LineMap({ field, lines, activeLine }) {
  return (
    <FieldMap key={field.id} fitBbox={field.bbox} insets={MAP_INSETS}>
      <BoundaryLayer boundary={field.boundary} />
      {activeLine && <FieldPassLayer field={field} line={activeLine} />}
      {lines
        .filter((line) => line !== activeLine)
        .map((line) => (
          <PolylineLayer
            key={line.id}
            points={line.points}
            color={mapColors.referenceLine}
            width={2}
          />
        ))}
      {activeLine && <ReferenceLineLayer points={activeLine.points} />}
      <MachineLayer />
    </FieldMap>
  );
}

function FieldLines({ field, fields, onSelectField, onCreate }) {
  const { t } = useTranslation('guidance');
  const { height } = useLayout();
  const { formatArea } = useFormatters();
  const lines = useFieldLines(field.id);
  const activeLineId = useServiceState('guidance', (state) => state.activeLineId);
  const activeLine = lines.find(({ id }) => id === activeLineId);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const map = (
    <>
      <LineMap field={field} lines={lines} activeLine={activeLine} />
      <View style={styles.toolbar}>
        <FieldButton name={field.name} onPress={() => setOpenDialog('field')} />
        <AppButton
          icon="plus"
          label={t('newLine')}
          style={shadows.floating}
          onPress={() => setOpenDialog('kind')}
        />
      </View>
    </>
  );

  return (
    <MapSplitLayout map={map} mapHeight={height * PORTRAIT_MAP_SHARE}>
      <LinePanel lines={lines} activeLine={activeLine} onCreate={onCreate} />
      <OptionDialog
        visible={openDialog === 'field'}
        title={t('field')}
        value={field.id}
        options={fields.map(({ id, name, areaHa }) => ({
          value: id,
          label: name,
          description: formatArea(areaHa),
        }))}
        onSelect={onSelectField}
        onDismiss={closeDialog}
      />
      <OptionDialog
        visible={openDialog === 'kind'}
        title={t('newLine')}
        options={LINE_KINDS.map((kind) => ({
          value: kind,
          icon: KIND_ICONS[kind],
          label: t(`kinds.${kind}.title`),
          description: t(`kinds.${kind}.description`),
        }))}
        onSelect={onCreate}
        onDismiss={closeDialog}
      />
    </MapSplitLayout>
  );
}

export function GuidanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const services = useServices();
  const fields = useServiceState('fields', (state) => state.fields);
  const [defaultFieldId] = useState(() => findDefaultFieldId(services));
  const fieldId = route.params?.fieldId ?? defaultFieldId;
  const field = fields.find(({ id }) => id === fieldId) ?? fields[0];
  return (
    <Screen title={t('navigation.routes.Guidance')}>
      {field ? (
        <FieldLines
          field={field}
          fields={fields}
          onSelectField={(id) => navigation.setParams({ fieldId: id })}
          onCreate={(kind) => navigation.navigate('GuidanceEditor', { fieldId: field.id, kind })}
        />
      ) : (
        <NoFieldsState navigation={navigation} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
