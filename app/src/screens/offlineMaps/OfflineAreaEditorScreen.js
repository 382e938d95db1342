import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { SelectField } from '../../components/forms/SelectField';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../components/useAction';
import { mergeBoundingBoxes } from '../../domain/geometry/polygons';
import { computePixelsPerMeter } from '../../domain/geometry/webMercator';
import { addFieldMargin, estimateArea, listZoomChoices } from '../../domain/tiles/offlineAreaRules';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_AREA_NAME_LENGTH } from '../../storage/offlineAreaRepository';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { AreaSelectionMap } from './AreaSelectionMap';
import { DownloadFooter } from './DownloadFooter';
import { NoSourceState } from './NoSourceState';

const DEFAULT_ZOOM = 18;
const FRAME_EXTENT = 'frame';
const ALL_FIELDS_EXTENT = 'allFields';

const createNameSchema = (t) =>
  z.object({
    name: z
      .string()
      .trim()
      .max(MAX_AREA_NAME_LENGTH, t('editor.nameTooLong', { count: MAX_AREA_NAME_LENGTH })),
  });

/** Lists `{value, label, bbox}`: the map's frame, which has no fixed bbox, and then the fields. */
function listExtents(fields, t) {
  const fieldExtents = fields.map(({ id, name, bbox }) => ({
    value: id,
    label: name,
    bbox: addFieldMargin(bbox),
  }));
  const allFieldsExtent = {
    value: ALL_FIELDS_EXTENT,
    label: t('editor.allFields'),
    bbox: mergeBoundingBoxes(fieldExtents.map(({ bbox }) => bbox)),
  };
  return [
    { value: FRAME_EXTENT, label: t('editor.frame'), bbox: null },
    ...(fields.length > 1 ? [allFieldsExtent] : []),
    ...fieldExtents,
  ];
}

function ZoomField({ zoomChoices, zoomMax, bbox, onChange }) {
  const { t } = useTranslation('offlineMaps');
  const { formatQuantity } = useFormatters();
  const metersPerPixel = bbox && 1 / computePixelsPerMeter(zoomMax, bbox[1]);
  const hint =
    bbox && t('editor.resolution', { resolution: formatQuantity(metersPerPixel, 'm', 1) });
  return (
    <FieldFrame label={t('editor.zoom')} hint={hint}>
      <SegmentedControl
        label={t('editor.zoom')}
        options={zoomChoices.map((zoom) => ({ value: zoom, label: String(zoom) }))}
        value={zoomMax}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

function AreaEditor({ navigation, fieldId, zoomChoices }) {
  const { t } = useTranslation('offlineMaps');
  const { offlineAreas } = useServices();
  const fields = useServiceState('fields', (state) => state.fields);
  const areaCount = useServiceState('offlineAreas', ({ areas }) => areas.length);
  const extents = useMemo(() => listExtents(fields, t), [fields, t]);
  const [extentValue, setExtentValue] = useState(fieldId);
  const [frameBbox, setFrameBbox] = useState(null);
  const [zoomMax, setZoomMax] = useState(Math.min(DEFAULT_ZOOM, Math.max(...zoomChoices)));
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema(t)),
    defaultValues: { name: '' },
  });

  const extent = extents.find(({ value }) => value === extentValue) ?? extents[0];
  const bbox = extent.bbox ?? frameBbox;
  const defaultName = extent.bbox
    ? extent.label
    : t('editor.defaultName', { number: areaCount + 1 });
  const [startDownload, isPending] = useAction(async ({ name }) => {
    await offlineAreas.createArea({ name: name || defaultName, bbox, zoomMax });
    isSavedRef.current = true;
    navigation.popTo('OfflineMaps');
  });

  const map = (
    <AreaSelectionMap
      fields={fields}
      fitBbox={extent.bbox ?? extents[1]?.bbox}
      fixedBbox={extent.bbox}
      onFrameChange={setFrameBbox}
    />
  );
  const footer = (
    <DownloadFooter
      estimate={bbox && estimateArea({ bbox, zoomMax })}
      isPending={isPending}
      onPress={handleSubmit(startDownload)}
    />
  );
  return (
    <Screen title={t('editor.title')} footer={footer}>
      <MapSplitLayout map={map}>
        <ScrollContent contentStyle={styles.form}>
          <SelectField
            label={t('editor.extent')}
            hint={extent.bbox ? null : t('editor.frameHint')}
            options={extents}
            value={extent.value}
            onChange={setExtentValue}
          />
          <ZoomField
            zoomChoices={zoomChoices}
            zoomMax={zoomMax}
            bbox={bbox}
            onChange={setZoomMax}
          />
          <FormTextField
            control={control}
            name="name"
            label={t('editor.name')}
            placeholder={defaultName}
          />
        </ScrollContent>
      </MapSplitLayout>
      <DiscardGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

/** Chooses a field or a part of the map and a maximum zoom, and starts the download. */
export function OfflineAreaEditorScreen({ navigation, route }) {
  const { t } = useTranslation('offlineMaps');
  const { source } = useServices().tiles;
  if (!source) {
    return (
      <Screen title={t('editor.title')}>
        <NoSourceState />
      </Screen>
    );
  }
  return (
    <AreaEditor
      navigation={navigation}
      fieldId={route.params?.fieldId}
      zoomChoices={listZoomChoices(source.maxZoom)}
    />
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
